export const finds = {} as const;
