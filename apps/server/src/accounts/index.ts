import { HOUR } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { addCreateAdminCommand } from './create-admin.ts';
import { dropExpiredCodes } from './one-time-codes.ts';
import { routes } from './routes.ts';
import { dropEndedSessions, dropSocketsOfEndedSessions } from './sessions.ts';

export { addAddress, findAddress, type AddressFields } from './addresses.ts';
export { confirmIdentity } from './confirm-identity.ts';
export { createUser } from './create-user.ts';
export { eraseAccountData, takeLapsedMembers } from './erase-account.ts';
export { accountHold, holdAccount, lockAccount } from './hold-account.ts';
export { readUser } from './read-user.ts';
export { authenticate, startSession } from './sessions.ts';

export const accountsModule: ServerModule = {
  routes,
  live: dropSocketsOfEndedSessions,
  commands: addCreateAdminCommand,
  sweeps: [
    { name: 'drop ended sessions', everyMs: HOUR, run: dropEndedSessions },
    { name: 'drop expired codes', everyMs: HOUR, run: dropExpiredCodes },
  ],
};
