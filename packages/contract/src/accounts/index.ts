import { addressEndpoints } from './addresses.ts';
import { identityEndpoints } from './identity.ts';
import { memberEndpoints } from './members.ts';
import { profileEndpoints } from './profile.ts';
import { signInEndpoints } from './sign-in.ts';

export * from './addresses.ts';
export * from './identity.ts';
export * from './profile.ts';
export * from './sign-in.ts';

export const accountEndpoints = {
  ...signInEndpoints,
  ...identityEndpoints,
  ...profileEndpoints,
  ...addressEndpoints,
  ...memberEndpoints,
};
