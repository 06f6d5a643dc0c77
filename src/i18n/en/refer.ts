export const refer = {} as const;
