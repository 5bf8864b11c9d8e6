export const instacart = {} as const;
