import { hasPayout } from '../payouts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { lockTradeAsStaff, moveTrade, updateTrade } from './move-trade.ts';
import { announce } from './notices.ts';
import { sendBack } from './undo-sale.ts';

export function receiveParcel(ctx: Context, staffId: string, tradeId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockTradeAsStaff(ctx, tradeId, staffId);
    const receivedAt = ctx.clock.now();
    // A seller may ship although the trade was cancelled. If we paid for a parcel given up as lost, it is ours.
    const goesBack = trade.status === 'cancelled' && !trade.receivedAt && !(await hasPayout(ctx, tradeId));
    if (goesBack) return announce(ctx, await sendBack(ctx, await updateTrade(ctx, trade, { receivedAt })));
    await announce(ctx, await moveTrade(ctx, trade, 'receive', { receivedAt }), {
      buyer: 'received',
      seller: 'received',
    });
  });
}
