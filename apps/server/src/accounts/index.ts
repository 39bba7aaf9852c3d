import { HOUR } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { routes } from './routes.ts';
import { dropEndedSessions } from './sessions.ts';

export { addAddress, findAddress, type AddressFields } from './addresses.ts';
export { confirmIdentity } from './confirm-identity.ts';
export { holdAccount } from './hold-account.ts';
export { createUser } from './create-user.ts';
export { authenticate, startSession } from './sessions.ts';

export const accountsModule: ServerModule = {
  routes,
  sweeps: [{ name: 'drop ended sessions', everyMs: HOUR, run: dropEndedSessions }],
};
