import { SECOND } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { settleDebtPayments } from './pay-debt.ts';
import { routes } from './routes.ts';

export { auditPayouts } from './audit-payouts.ts';
export { exportBatch, IS_PAYABLE, readyForBatch } from './batches.ts';
export { addDebt } from './debts.ts';
export { blankTransferAccounts, erasePayoutsData, payoutsDeletionBlockers } from './deletion.ts';
export { earnPayout, hasPayout, reversePayout } from './earn-payout.ts';
export { readStanding } from './read-payouts.ts';
export { assertPayoutAccount, savePayoutAccount } from './payout-accounts.ts';
export { markBatchPaid } from './settle-transfers.ts';
export { toCsv } from './to-csv.ts';

export const payoutsModule: ServerModule = {
  routes,
  sweeps: [{ name: 'settle debt payments', everyMs: 2 * SECOND, run: settleDebtPayments }],
};
