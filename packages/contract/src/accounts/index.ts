import { addressEndpoints } from './addresses.ts';
import { identityEndpoints } from './identity.ts';
import { signInEndpoints } from './sign-in.ts';

export * from './addresses.ts';
export * from './identity.ts';
export * from './sign-in.ts';

export const accountEndpoints = { ...signInEndpoints, ...identityEndpoints, ...addressEndpoints };
