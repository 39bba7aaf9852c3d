import type { ServerModule } from '../platform/module.ts';

export { addDebt } from './debts.ts';
export { erasePayoutsData, payoutsDeletionBlockers } from './deletion.ts';
export { earnPayout, reversePayout } from './earn-payout.ts';
export { assertPayoutAccount, savePayoutAccount } from './payout-accounts.ts';

export const payoutsModule: ServerModule = {};
