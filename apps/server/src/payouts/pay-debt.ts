import { postEntries } from '../ledger/index.ts';
import {
  attemptCharge,
  recordCharge,
  refundPayment,
  settleAnswered,
  type FinalOutcome,
} from '../payments/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { answerRequest, beginRequest, replayRequest, type KeyedRequest } from '../platform/idempotency.ts';
import { Refusal } from '../platform/refusal.ts';
import { changeOwed, lockOwed } from './debts.ts';

/** A payout may have netted the debt during the card call. Whatever was paid beyond it goes back. */
async function applyPayment(
  ctx: Context,
  { paymentId, sellerId, amount }: { paymentId: string; sellerId: string; amount: number },
  owed: number,
) {
  const applied = Math.min(amount, owed);
  await changeOwed(ctx, { sellerId, amount: -applied, reason: 'card', refId: paymentId });
  await postEntries(ctx, {
    key: `debt:${paymentId}`,
    refId: paymentId,
    lines: { gateway: applied, seller_debt: -applied },
  });
  if (amount > applied)
    await refundPayment(ctx, { paymentId, amount: amount - applied, key: `debt:${paymentId}` });
  return { owed: owed - applied };
}

/** The request and the sweep may both get here. Whichever deletes the row settles it. */
function settle(ctx: Context, sellerId: string, paymentId: string, outcome: FinalOutcome): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const owed = await lockOwed(ctx, sellerId);
    const payment = await ctx.db
      .deleteFrom('debtPayments')
      .where('paymentId', '=', paymentId)
      .returningAll()
      .executeTakeFirst();
    if (!payment) return;
    const answer =
      outcome.state === 'approved'
        ? await applyPayment(ctx, payment, owed)
        : new Refusal('payment_declined', { reason: outcome.reason });
    await answerRequest(ctx, { userId: sellerId, key: payment.requestKey }, answer);
  });
}

export async function payDebt(
  ctx: Context,
  request: KeyedRequest,
  { amount, cardId }: { amount: number; cardId?: string },
) {
  const sellerId = request.userId;
  const paymentId = await inTransaction(ctx, async (ctx) => {
    await beginRequest(ctx, request);
    const owed = await lockOwed(ctx, sellerId);
    const underWay = await ctx.db
      .selectFrom('debtPayments')
      .select('paymentId')
      .where('sellerId', '=', sellerId)
      .executeTakeFirst();
    if (underWay) throw new Refusal('in_progress');
    if (owed !== amount) throw new Refusal('owed_changed', { owed });
    const paymentId = await recordCharge(ctx, { userId: sellerId, cardId, amount, purpose: 'debt' });
    await ctx.db
      .insertInto('debtPayments')
      .values({ paymentId, sellerId, amount, requestKey: request.key })
      .execute();
    return paymentId;
  });
  const outcome = await attemptCharge(ctx, paymentId);
  if (outcome.state !== 'pending') await settle(ctx, sellerId, paymentId, outcome);
  return replayRequest(ctx, request);
}

export async function settleDebtPayments(ctx: Context): Promise<void> {
  const payments = await ctx.db.selectFrom('debtPayments').select(['paymentId', 'sellerId']).execute();
  await settleAnswered(ctx, payments, ({ paymentId, sellerId }, outcome) =>
    settle(ctx, sellerId, paymentId, outcome),
  );
}
