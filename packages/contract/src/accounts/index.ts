import { signInEndpoints } from './sign-in.ts';

export * from './sign-in.ts';

export const accountEndpoints = { ...signInEndpoints };
