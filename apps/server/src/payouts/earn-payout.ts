import { netPayout } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { postEntries } from '../ledger/index.ts';
import type { Context } from '../platform/context.ts';
import { changeOwed, lockOwed } from './debts.ts';

interface Sale {
  id: string;
  sellerId: string;
  price: number;
  buyerFee: number;
  shippingFee: number;
  sellerFee: number;
  storageFee: number;
}

const sharesOf = ({ price, buyerFee, shippingFee, sellerFee, storageFee }: Sale) => ({
  total: price + buyerFee + shippingFee,
  fees: buyerFee + sellerFee + storageFee,
});

/** Shares out the buyer's money: our fees, what the seller owes, and the rest as a payout that is due. */
export async function earnPayout(ctx: Context, sale: Sale): Promise<void> {
  const { id: refId, sellerId } = sale;
  const now = ctx.clock.now();
  const owed = await lockOwed(ctx, sellerId);
  const { payout: amount, stillOwed } = netPayout({ ...sale, owed });
  const owedDeducted = owed - stillOwed;
  await ctx.db
    .insertInto('payouts')
    .values({
      id: newId(),
      tradeId: refId,
      sellerId,
      amount,
      owedDeducted,
      createdAt: now,
      ...(amount > 0 ? { status: 'due' } : { status: 'paid', paidAt: now }),
    })
    .execute();
  await changeOwed(ctx, {
    sellerId,
    refId,
    amount: -owedDeducted,
    reason: owedDeducted > 0 ? 'netted' : 'storage_fee',
  });
  const { total, fees } = sharesOf(sale);
  await postEntries(ctx, {
    key: `earn:${refId}`,
    refId,
    lines: {
      escrow: total,
      fees: -fees,
      shipping: -sale.shippingFee,
      seller_debt: -owedDeducted,
      payouts_due: -amount,
    },
  });
}

/**
 * Puts the buyer's money back in escrow. A payout that has left for the bank becomes a debt.
 * A storage fee that the sale left owing may have been paid since. That part stays paid, and is returned.
 */
export async function reversePayout(ctx: Context, sale: Sale): Promise<{ storageFeePaid: number }> {
  const { id: refId, sellerId } = sale;
  const owed = await lockOwed(ctx, sellerId);
  const payout = await ctx.db
    .selectFrom('payouts')
    .selectAll()
    .where('tradeId', '=', refId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const hasLeft = payout.amount > 0 && (payout.status === 'sent' || payout.status === 'paid');
  if (!hasLeft)
    await ctx.db.updateTable('payouts').set({ status: 'reversed' }).where('id', '=', payout.id).execute();
  const takenBack = payout.owedDeducted + (hasLeft ? payout.amount : 0);
  const debt = Math.max(takenBack, -owed);
  const storageFeePaid = debt - takenBack;
  await changeOwed(ctx, { sellerId, refId, amount: debt, reason: 'reversed_payout' });
  const { total, fees } = sharesOf(sale);
  await postEntries(ctx, {
    key: `reverse:${refId}`,
    refId,
    lines: {
      escrow: -total,
      fees: fees - storageFeePaid,
      shipping: sale.shippingFee,
      seller_debt: debt,
      payouts_due: hasLeft ? 0 : payout.amount,
    },
  });
  return { storageFeePaid };
}

export const hasPayout = async (ctx: Context, tradeId: string): Promise<boolean> =>
  (await ctx.db.selectFrom('payouts').select('id').where('tradeId', '=', tradeId).executeTakeFirst()) !==
  undefined;
