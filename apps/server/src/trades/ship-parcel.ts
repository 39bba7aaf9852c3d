import type { TrackingInput } from '@hanjeong/contract';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { assertMove, lockTradeAsStaff, moveTrade, updateTrade } from './move-trade.ts';
import { announce } from './notices.ts';

export function shipToBuyer(
  ctx: Context,
  staffId: string,
  tradeId: string,
  { carrier, number }: TrackingInput,
) {
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockTradeAsStaff(ctx, tradeId, staffId);
    const shipped = await moveTrade(ctx, trade, 'ship', {
      outboundCarrier: carrier,
      outboundTracking: number,
      shippedAt: trade.shippedAt ?? ctx.clock.now(),
    });
    await announce(ctx, shipped, trade.shippedAt ? {} : { buyer: 'shipped' });
  });
}

export function markDelivered(ctx: Context, staffId: string, tradeId: string) {
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockTradeAsStaff(ctx, tradeId, staffId);
    assertMove(trade, 'deliver');
    if (!trade.shippedAt) throw new Refusal('not_shipped');
    await announce(ctx, await moveTrade(ctx, trade, 'deliver', { endedAt: ctx.clock.now() }), {
      buyer: 'delivered',
    });
  });
}

export function shipToSeller(
  ctx: Context,
  staffId: string,
  tradeId: string,
  { carrier, number }: TrackingInput,
) {
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockTradeAsStaff(ctx, tradeId, staffId);
    if (!trade.returnStatus) throw new Refusal('wrong_state', { status: trade.status });
    const shipped = await updateTrade(ctx, trade, {
      returnStatus: 'shipped',
      returnCarrier: carrier,
      returnTracking: number,
    });
    await announce(ctx, shipped, trade.returnStatus === 'due' ? { seller: 'returned' } : {});
  });
}
