import { sql } from 'kysely';
import { postEntries } from '../ledger/index.ts';
import { notice, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { emitTo, userRoom } from '../platform/live/sockets.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { payoutFailed, payoutPaid } from './notices.ts';
import { findPayoutAccount } from './payout-accounts.ts';

export function markBatchPaid(ctx: Context, batchId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { rows: paid } = await sql<{ tradeId: string; sellerId: string; amount: number }>`
      with settled as (update transfers set status = 'paid' where batch_id = ${batchId} and status = 'sent' returning payout_id)
      update payouts set status = 'paid', paid_at = ${ctx.clock.now()} from settled where id = payout_id
      returning trade_id, seller_id, amount`.execute(ctx.db);
    await postEntries(
      ctx,
      paid.map(({ tradeId, amount }) => ({
        key: `pay:${tradeId}`,
        refId: tradeId,
        lines: { payouts_due: amount, bank: -amount },
      })),
    );
    await notify(
      ctx,
      paid.map(({ tradeId, sellerId, amount }) =>
        notice(payoutPaid, { userId: sellerId, refId: tradeId, data: { amount } }),
      ),
    );
    for (const { tradeId, sellerId } of paid) emitTo(ctx, userRoom(sellerId), 'trade', { tradeId });
  });
}

export function markTransferFailed(ctx: Context, transferId: string, reason: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { status, payoutId, accountId } = found(
      await ctx.db
        .selectFrom('transfers')
        .selectAll()
        .where('id', '=', transferId)
        .forUpdate()
        .executeTakeFirst(),
    );
    if (status !== 'sent') throw new Refusal('wrong_state', { status });
    await ctx.db.updateTable('transfers').set({ status: 'failed' }).where('id', '=', transferId).execute();
    await ctx.db.updateTable('payoutAccounts').set({ verified: false }).where('id', '=', accountId).execute();
    const { sellerId, tradeId, amount } = await ctx.db
      .selectFrom('payouts')
      .selectAll()
      .where('id', '=', payoutId)
      .executeTakeFirstOrThrow();
    // The seller may have moved to another, verified account since the export.
    const canRetry = (await findPayoutAccount(ctx, sellerId))?.verified;
    await ctx.db
      .updateTable('payouts')
      .set(canRetry ? { status: 'due' } : { status: 'failed', failureReason: reason })
      .where('id', '=', payoutId)
      .execute();
    if (!canRetry)
      await notify(ctx, [notice(payoutFailed, { userId: sellerId, refId: tradeId, data: { amount } })]);
    emitTo(ctx, userRoom(sellerId), 'trade', { tradeId });
  });
}
