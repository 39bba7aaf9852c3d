import { RETURN_SHIPPING_FEE } from '@hanjeong/rules';
import { findAddress, holdAccount } from '../accounts/index.ts';
import { postEntries } from '../ledger/index.ts';
import { attemptCharge, recordCharge, settleAnswered, type FinalOutcome } from '../payments/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { answerRequest, beginRequest, replayRequest, type KeyedRequest } from '../platform/idempotency.ts';
import { Refusal } from '../platform/refusal.ts';
import { claimUnit, feeOf, moveUnits, releaseUnit } from './move-units.ts';

interface ReturnTerms {
  amount: number;
  cardId?: string;
  addressId?: string;
}

function claimForReturn(
  ctx: Context,
  keyed: KeyedRequest,
  unitId: string,
  { amount, cardId, addressId }: ReturnTerms,
) {
  const { userId: sellerId, key: requestKey } = keyed;
  return inTransaction(ctx, async (ctx) => {
    await beginRequest(ctx, keyed);
    await holdAccount(ctx, sellerId);
    const requestedAt = ctx.clock.now();
    const storageFee = feeOf(await claimUnit(ctx, { unitId, sellerId }), requestedAt).accruedFee;
    const due = storageFee + RETURN_SHIPPING_FEE;
    if (amount !== due) throw new Refusal('return_fee_changed', { amount: due });
    const address = await findAddress(ctx, sellerId, addressId);
    if (!address) throw new Refusal('address_needed');
    const paymentId = await recordCharge(ctx, {
      userId: sellerId,
      cardId,
      amount,
      purpose: 'storage_return',
    });
    await ctx.db
      .insertInto('pendingReturns')
      .values({ paymentId, unitId, sellerId, requestKey, storageFee, address: asJson(address), requestedAt })
      .execute();
    return paymentId;
  });
}

/** Deleting the pending row is the guard, so a request and a sweep cannot both settle it. */
function settleReturn(ctx: Context, paymentId: string, outcome: FinalOutcome): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const pending = await ctx.db
      .deleteFrom('pendingReturns')
      .where('paymentId', '=', paymentId)
      .returningAll()
      .executeTakeFirst();
    if (!pending) return;
    const { unitId, storageFee } = pending;
    const request = { userId: pending.sellerId, key: pending.requestKey };
    if (outcome.state === 'declined') {
      await releaseUnit(ctx, unitId);
      return answerRequest(ctx, request, new Refusal('payment_declined', { reason: outcome.reason }));
    }
    const charged = storageFee + RETURN_SHIPPING_FEE;
    await moveUnits(ctx, 'requestReturn', {
      claimed: false,
      feeStoppedAt: pending.requestedAt,
      returnAddress: asJson(pending.address),
    })
      .where('id', '=', unitId)
      .executeTakeFirstOrThrow();
    await postEntries(ctx, {
      key: `storage return:${paymentId}`,
      refId: unitId,
      lines: { gateway: charged, fees: -storageFee, shipping: -RETURN_SHIPPING_FEE },
    });
    await answerRequest(ctx, request, { id: unitId, charged });
  });
}

/** The answer is whatever the key holds once the card call has ended, which is `in_progress` after silence. */
export async function returnUnit(
  ctx: Context,
  keyed: KeyedRequest,
  unitId: string,
  terms: ReturnTerms,
): Promise<never> {
  const paymentId = await claimForReturn(ctx, keyed, unitId, terms);
  const outcome = await attemptCharge(ctx, paymentId);
  if (outcome.state !== 'pending') await settleReturn(ctx, paymentId, outcome);
  return replayRequest(ctx, keyed);
}

export async function settlePendingReturns(ctx: Context): Promise<void> {
  const pending = await ctx.db
    .selectFrom('pendingReturns')
    .select('paymentId')
    .orderBy('requestedAt')
    .limit(200)
    .execute();
  await settleAnswered(ctx, pending, ({ paymentId }, outcome) => settleReturn(ctx, paymentId, outcome));
}
