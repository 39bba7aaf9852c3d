import { addDays, kstDay, MINUTE, type KstDay } from '@hanjeong/rules';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../platform/context.ts';
import { signal } from '../platform/live/sockets.ts';

declare module '../platform/live/signals.ts' {
  interface Topics {
    saleVoided: { productId: string };
  }
}

const PRODUCTS_KEPT = 200;
/** Bounds how long history that was loaded straight into the table stays unseen. */
const KEPT_FOR = MINUTE;

export interface DayOfSales {
  day: KstDay;
  sales: number;
  turnover: number;
}

async function sumDays(
  ctx: Context,
  productId: string,
  only: { from?: KstDay; before?: KstDay; size?: string },
) {
  const { rows } = await sql<DayOfSales>`
    select day, sum(sales) as sales, sum(turnover) as turnover from price_days
    where product_id = ${productId} and sales > 0
      and day >= ${only.from ?? '-infinity'} and day < ${only.before ?? 'infinity'}
      ${only.size ? sql`and size = ${only.size}` : sql``}
    group by day order by day`.execute(ctx.db);
  return rows;
}

/**
 * Every viewer of a product reloads its chart at each sale, and summing all its sizes is thousands of rows.
 * Days before yesterday change only when a sale is voided, so they are kept until then.
 */
const pastDaysOf = perServer((ctx) => {
  const kept = new LRUCache<string, { before: KstDay; days: Promise<DayOfSales[]> }>({
    max: PRODUCTS_KEPT,
    ttl: KEPT_FOR,
  });
  ctx.signals.on('saleVoided', ({ productId }) => kept.delete(productId));
  ctx.signals.on('resync', () => kept.clear());
  return (productId: string, before: KstDay) => {
    const known = kept.get(productId);
    if (known?.before === before) return known.days;
    const days = sumDays(ctx, productId, { before });
    days.catch(() => kept.delete(productId));
    kept.set(productId, { before, days });
    return days;
  };
});

export const forgetPastDays = (ctx: Context, productId: string): void =>
  signal(ctx, 'saleVoided', { productId });

/** Oldest first. Call it outside a transaction. */
export async function daysOfSales(
  ctx: Context,
  productId: string,
  { from, size }: { from?: KstDay; size?: string },
): Promise<DayOfSales[]> {
  if (size) return sumDays(ctx, productId, { from, size });
  const yesterday = addDays(kstDay(ctx.clock.now()), -1);
  const past = await pastDaysOf(ctx)(productId.toLowerCase(), yesterday);
  return [
    ...past.filter(({ day }) => !from || day >= from),
    ...(await sumDays(ctx, productId, { from: yesterday })),
  ];
}
