export * from './codes.ts';
export * from './credentials.ts';
export * from './phones.ts';
export * from './profile.ts';
