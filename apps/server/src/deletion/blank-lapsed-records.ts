import { takeLapsedMembers } from '../accounts/index.ts';
import { blankPaymentCards } from '../payments/index.ts';
import { blankTransferAccounts } from '../payouts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { blankTradeAddresses } from '../trades/index.ts';

const MEMBERS_PER_RUN = 500;

/** The rows stay, since the ledger and the other side of each trade rest on them. What names the member goes. */
export function blankLapsedRecords(ctx: Context): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const userIds = await takeLapsedMembers(ctx, MEMBERS_PER_RUN);
    if (userIds.length === 0) return;
    for (const blank of [blankTradeAddresses, blankTransferAccounts, blankPaymentCards])
      await blank(ctx, userIds);
  });
}
