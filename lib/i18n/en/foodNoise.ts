export const foodNoise = {} as const;
