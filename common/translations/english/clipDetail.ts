export const clipDetail = {} as const;
