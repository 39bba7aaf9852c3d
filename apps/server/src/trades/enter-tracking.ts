import type { TrackingInput } from '@hanjeong/contract';
import { addBusinessDays, after, kstDay, OVERDUE_BUSINESS_DAYS, startOfKstDay } from '@hanjeong/rules';
import { readHolidays } from '../holidays/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { isPastDeadline, lockOwnTrade, moveTrade } from './move-trade.ts';
import { announce } from './notices.ts';

async function overdueAt(ctx: Context, trackedAt: Date): Promise<Date> {
  const day = kstDay(trackedAt);
  const lastDay = addBusinessDays(day, OVERDUE_BUSINESS_DAYS, await readHolidays(ctx));
  return after(startOfKstDay(lastDay), trackedAt.getTime() - startOfKstDay(day).getTime());
}

export function enterTracking(
  ctx: Context,
  sellerId: string,
  tradeId: string,
  { carrier, number }: TrackingInput,
) {
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockOwnTrade(ctx, tradeId, 'sellerId', sellerId);
    if (isPastDeadline(ctx, trade) || trade.cancelCause === 'missed_deadline')
      throw new Refusal('deadline_passed');
    const now = ctx.clock.now();
    // A correction does not restart the wait for the parcel.
    const isFirst = trade.trackedAt === null;
    const tracked = await moveTrade(ctx, trade, 'enterTracking', {
      inboundCarrier: carrier,
      inboundTracking: number,
      ...(isFirst && { trackedAt: now, overdueAt: await overdueAt(ctx, now) }),
    });
    await announce(ctx, tracked, isFirst ? { buyer: 'sellerShipped' } : {});
  });
}
