export * from './hashtags.ts';
export * from './posts.ts';
export * from './spread-authors.ts';
export * from './word-filter.ts';
