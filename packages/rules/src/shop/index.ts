export * from './colourways.ts';

export const MAX_WISHES = 1_000;
