import type { ServerModule } from '../platform/module.ts';

export { auditLedger } from './audit-ledger.ts';
export { entriesJson, postEntries, postingStatement } from './post-entries.ts';
export type { Account } from './tables.ts';

export const ledgerModule: ServerModule = {};
