export const mechanics = {} as const;
