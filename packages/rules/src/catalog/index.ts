export * from './facts.ts';
export * from './limits.ts';
export * from './shoe-guide.ts';
export * from './sizes.ts';
