import { RETURN_SHIPPING_FEE, type TradeMove } from '@hanjeong/rules';
import { postEntries } from '../ledger/index.ts';
import { refundPayment } from '../payments/index.ts';
import { addDebt } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import { forgetPastDays } from './days-of-sales.ts';
import { moveTrade, updateTrade, type LockedTrade, type TradeChanges } from './move-trade.ts';

interface Terms extends TradeChanges {
  /** The part of the buyer's money that we keep. */
  fee?: number;
  /** `losses` when the seller is paid all the same. */
  paidFrom?: 'escrow' | 'losses';
}

/** Ends a trade without a delivery: the buyer is refunded, and the sale leaves the chart. */
export async function undoSale(
  ctx: Context,
  trade: LockedTrade,
  move: Extract<TradeMove, 'fail' | 'buyerCancel' | 'missDeadline' | 'staffCancel'>,
  { fee = 0, paidFrom = 'escrow', ...changes }: Terms = {},
): Promise<LockedTrade> {
  const { id, productId, size, createdAt, paymentId } = trade;
  const total = trade.price + trade.buyerFee + trade.shippingFee;
  const refund = total - fee;
  const ended = await moveTrade(ctx, trade, move, { ...changes, refund, endedAt: ctx.clock.now() });
  await refundPayment(ctx, { paymentId, amount: refund, key: `trade:${id}` });
  await postEntries(ctx, {
    key: `refund:${id}`,
    refId: id,
    lines: { [paidFrom]: total, gateway: -refund, fees: -fee },
  });
  await ctx.db
    .updateTable('priceTicks')
    .set({ voided: true })
    .where((eb) => eb.and({ productId, size, tradedAt: createdAt, tradeId: id }))
    .where((eb) => eb.not(eb.ref('voided')))
    .execute();
  forgetPastDays(ctx, productId);
  return ended;
}

/** Queues the item to go back to its seller, at the seller's cost. */
export async function sendBack(ctx: Context, trade: LockedTrade): Promise<LockedTrade> {
  await addDebt(ctx, {
    sellerId: trade.sellerId,
    amount: RETURN_SHIPPING_FEE,
    reason: 'return_shipping',
    refId: trade.id,
  });
  return updateTrade(ctx, trade, { returnStatus: 'due' });
}
