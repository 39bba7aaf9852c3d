import { sql } from 'kysely';
import { postEntries } from '../ledger/index.ts';
import { notice, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { emitTo, userRoom } from '../platform/live/sockets.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { changeOwed, lockOwed } from './debts.ts';
import { payoutFailed, payoutPaid } from './notices.ts';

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

/**
 * A trade cancelled while its payout was at the bank left that payout as a debt. If the money comes back,
 * the two cancel out. A seller who has paid some of the debt meanwhile is paid in full instead.
 */
async function writeOffAgainstDebt(
  ctx: Context,
  { sellerId, tradeId: refId, amount }: { sellerId: string; tradeId: string; amount: number },
): Promise<boolean> {
  const owed = await lockOwed(ctx, sellerId);
  const reversal = await ctx.db
    .selectFrom('debts')
    .select('id')
    .where((eb) => eb.and({ sellerId, refId, reason: 'reversed_payout' }))
    .executeTakeFirst();
  if (!reversal || owed < amount) return false;
  await changeOwed(ctx, { sellerId, refId, amount: -amount, reason: 'netted' });
  await postEntries(ctx, {
    key: `write_off:${refId}`,
    refId,
    lines: { payouts_due: amount, seller_debt: -amount },
  });
  return true;
}

export function markTransferFailed(
  ctx: Context,
  staffId: string,
  transferId: string,
  reason: string,
): Promise<void> {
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
    const payout = await ctx.db
      .selectFrom('payouts')
      .selectAll()
      .where('id', '=', payoutId)
      .executeTakeFirstOrThrow();
    const { sellerId, tradeId, amount } = payout;
    if (sellerId === staffId) throw new Refusal('own_case');
    const isWrittenOff = await writeOffAgainstDebt(ctx, payout);
    // The seller may have moved to another account since the export. The row's lock makes its verification wait.
    const account = await ctx.db
      .updateTable('payoutAccounts')
      .set({ verified: sql`verified and id <> ${accountId}` })
      .where('userId', '=', sellerId)
      .returning('verified')
      .executeTakeFirst();
    const next = isWrittenOff ? 'reversed' : account?.verified ? 'due' : 'failed';
    await ctx.db
      .updateTable('payouts')
      .set({ status: next, failureReason: next === 'failed' ? reason : null })
      .where('id', '=', payoutId)
      .execute();
    if (next === 'failed')
      await notify(ctx, [notice(payoutFailed, { userId: sellerId, refId: tradeId, data: { amount } })]);
    emitTo(ctx, userRoom(sellerId), 'trade', { tradeId });
  });
}
