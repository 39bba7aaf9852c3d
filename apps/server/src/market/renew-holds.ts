import { after, buyerTotal, HOUR } from '@hanjeong/rules';
import { sql } from 'kysely';
import { recordRepeat, voidHolds } from '../payments/index.ts';
import type { Context } from '../platform/context.ts';
import { withBook } from './books.ts';
import { callCard, recordCheckout, type Finish } from './checkout.ts';
import { endOrders } from './end-orders.ts';
import { isOpen } from './open-orders.ts';
import { holdFields } from './write-orders.ts';

const RETRY_AFTER = HOUR;
const BATCH = 8;

export const finishRenewal: Finish<'renew', null> = async (ctx, checkout, outcome) => {
  const { orderId, bookId, paymentId, intent } = checkout;
  const unchanged = sql<boolean>`orders.id = ${orderId} and orders.payment_id = ${intent.holdId}`;
  if (outcome.state === 'approved') {
    const renewed = await ctx.db
      .updateTable('orders')
      .set(holdFields(ctx, paymentId, outcome.lapsesAt))
      .where(sql<boolean>`${unchanged} and ${isOpen(ctx.clock.now())}`)
      .returning('id')
      .executeTakeFirst();
    await voidHolds(ctx, [renewed ? intent.holdId : paymentId]);
  } else if (outcome.reason !== 'no_answer') {
    await endOrders(ctx, [bookId], unchanged, 'card_declined');
  }
  return { answer: null };
};

const isDue = (now: Date) => sql<boolean>`orders.renew_at <= ${now} and ${isOpen(now)}`;

async function renewHold(ctx: Context, { id, bookId }: { id: string; bookId: number }) {
  const started = await withBook(ctx, bookId, async (ctx) => {
    const now = ctx.clock.now();
    const bid = await ctx.db
      .updateTable('orders')
      .set({ renewAt: after(now, RETRY_AFTER) })
      .where('id', '=', id)
      .where(isDue(now))
      .returning(['userId', 'price', 'paymentId'])
      .executeTakeFirst();
    if (!bid?.paymentId) return null;
    const attempt = await recordRepeat(ctx, bid.paymentId, {
      amount: buyerTotal(bid.price),
      status: 'holding',
    });
    return recordCheckout<'renew'>(ctx, attempt, {
      bookId,
      orderId: id,
      userId: bid.userId,
      requestKey: null,
      intent: { kind: 'renew', holdId: bid.paymentId },
    });
  });
  if (started) await callCard(ctx, started, finishRenewal);
}

/** A hold lasts about a week and a bid up to 90 days, so a bid takes a new hold before its old one lapses. */
export async function renewHolds(ctx: Context): Promise<void> {
  for (;;) {
    const due = await ctx.db
      .selectFrom('orders')
      .select(['id', 'bookId'])
      .where(isDue(ctx.clock.now()))
      .orderBy('renewAt')
      .limit(sql.lit(BATCH))
      .execute();
    await Promise.all(due.map((bid) => renewHold(ctx, bid)));
    if (due.length < BATCH) return;
  }
}
