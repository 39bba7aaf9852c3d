import { buyerCancellation } from '@hanjeong/rules';
import { inTransaction, type Context } from '../platform/context.ts';
import { isPastDeadline, lockOwnTrade } from './move-trade.ts';
import { announce } from './notices.ts';
import { undoSale } from './undo-sale.ts';
import { missDeadline } from './watch-deadlines.ts';

export function cancelPurchase(ctx: Context, buyerId: string, tradeId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockOwnTrade(ctx, tradeId, 'buyerId', buyerId);
    if (trade.status === 'cancelled') return;
    // The buyer pays no fee just because the sweep has not got here yet.
    if (isPastDeadline(ctx, trade)) return missDeadline(ctx, trade);
    const { fee } = buyerCancellation(trade.price);
    const cancelled = await undoSale(ctx, trade, 'buyerCancel', { cancelCause: 'buyer', fee });
    await announce(ctx, cancelled, { buyer: 'refunded', seller: 'doNotShip' });
  });
}
