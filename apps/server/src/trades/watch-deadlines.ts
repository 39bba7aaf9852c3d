import { after, SHIP_REMINDERS } from '@hanjeong/rules';
import { inTransaction, type Context } from '../platform/context.ts';
import { penalize } from '../sellers/index.ts';
import { isPastDeadline, lockTrades, updateTrade, type LockedTrade } from './move-trade.ts';
import { announce } from './notices.ts';
import { undoSale } from './undo-sale.ts';

const BATCH = 500;

export async function missDeadline(ctx: Context, trade: LockedTrade): Promise<void> {
  const cancelled = await undoSale(ctx, trade, 'missDeadline', {
    cancelCause: 'missed_deadline',
    penalized: true,
  });
  await announce(ctx, cancelled, { buyer: 'refunded', seller: 'missedDeadline' });
  await penalize(ctx, trade.sellerId);
}

/** A late sweep sends one reminder, however many it missed. */
async function remind(ctx: Context, trade: LockedTrade) {
  const next = SHIP_REMINDERS.map((delay) => after(trade.createdAt, delay)).find(
    (time) => time > ctx.clock.now(),
  );
  await announce(ctx, await updateTrade(ctx, trade, { nextCheckAt: next ?? trade.sellerShipDeadline }), {
    seller: 'reminder',
  });
}

function check(ctx: Context, tradeId: string): Promise<boolean> {
  return inTransaction(ctx, async (ctx) => {
    const trade = await lockTrades(ctx)
      .skipLocked()
      .where('id', '=', tradeId)
      .where('nextCheckAt', '<=', ctx.clock.now())
      .executeTakeFirst();
    if (trade) await (isPastDeadline(ctx, trade) ? missDeadline : remind)(ctx, trade);
    return trade !== undefined;
  });
}

/** Each trade has its own transaction, so that one failure holds up no other refund. */
export async function watchDeadlines(ctx: Context): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const due = await ctx.db
      .selectFrom('trades')
      .select('id')
      .where('nextCheckAt', '<=', ctx.clock.now())
      .orderBy('nextCheckAt')
      .limit(BATCH)
      .execute();
    let progressed = false;
    for (const { id } of due) {
      const done = await check(ctx, id).catch((err: unknown) =>
        ctx.log.error({ err, tradeId: id }, 'deadline check failed'),
      );
      if (done) progressed = true;
    }
    hasMore = progressed && due.length === BATCH;
  }
}
