import { route } from '../platform/http/route.ts';
import { bankFile, exportBatch, readBatch } from './batches.ts';
import { payDebt } from './pay-debt.ts';
import { savePayoutAccount, verifyPayoutAccount } from './payout-accounts.ts';
import {
  listBatches,
  listDebts,
  listPayouts,
  listTransfers,
  listUnverifiedAccounts,
  readStanding,
} from './read-payouts.ts';
import { markBatchPaid, markTransferFailed } from './settle-transfers.ts';

export const routes = [
  route('GET /me/selling', ({ ctx, user }) => readStanding(ctx, user.id)),
  route('PUT /me/payout-account', ({ ctx, user, body }) => savePayoutAccount(ctx, user.id, body)),
  route('GET /me/payouts', ({ ctx, user, query }) => listPayouts(ctx, user.id, query)),
  route('GET /me/debts', ({ ctx, user, query }) => listDebts(ctx, user.id, query)),
  route('POST /me/debts/payment', ({ ctx, keyed, body }) => payDebt(ctx, keyed, body)),

  route('GET /staff/sellers/:id', ({ ctx, params }) => readStanding(ctx, params.id)),
  route('GET /staff/payout-accounts', ({ ctx, query }) => listUnverifiedAccounts(ctx, query)),
  route('POST /staff/payout-accounts/:id/verify', ({ ctx, user, params }) =>
    verifyPayoutAccount(ctx, user.id, params.id),
  ),

  route('GET /staff/payout-batches', ({ ctx, query }) => listBatches(ctx, query)),
  route('POST /staff/payout-batches', ({ ctx }) => exportBatch(ctx)),
  route('GET /staff/payout-batches/:id/transfers', ({ ctx, params, query }) =>
    listTransfers(ctx, params.id, query),
  ),
  route('GET /staff/payout-batches/:id/file', ({ ctx, params }) => bankFile(ctx, params.id)),
  route('POST /staff/payout-batches/:id/paid', async ({ ctx, params }) => {
    await markBatchPaid(ctx, params.id);
    return readBatch(ctx, params.id);
  }),
  route('POST /staff/transfers/:id/failed', ({ ctx, user, params, body }) =>
    markTransferFailed(ctx, user.id, params.id, body.reason),
  ),
];
