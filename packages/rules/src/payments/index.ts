export * from './cards.ts';
export * from './test-cards.ts';
