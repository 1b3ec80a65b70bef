export const upgrade = {} as const;
