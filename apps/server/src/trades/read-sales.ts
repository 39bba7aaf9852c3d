import { MomentInput, type Chart } from '@hanjeong/contract';
import {
  addDays,
  CHART_DAYS,
  DAY,
  kstDay,
  MAX_CHART_POINTS,
  type ChartPeriod,
  type KstDay,
} from '@hanjeong/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';
import { daysOfSales, type DayOfSales } from './days-of-sales.ts';
import type { Paging } from './list-trades.ts';

const Position = z.tuple([MomentInput, z.int()]);

async function assertProduct(ctx: Context, productId: string) {
  found(await ctx.db.selectFrom('products').select('id').where('id', '=', productId).executeTakeFirst());
}

export async function listSales(
  ctx: Context,
  productId: string,
  { size, limit, cursor }: Paging & { size?: string },
) {
  const last = decodeCursor(cursor, Position);
  let sales = ctx.db
    .selectFrom('priceTicks')
    .select(['id', 'size', 'price', 'tradedAt'])
    .where('productId', '=', productId)
    .where(sql<boolean>`not voided`);
  if (size) sales = sales.where('size', '=', size);
  if (last) sales = sales.where(sql<boolean>`(traded_at, id) < (${last[0]}, ${last[1]})`);
  const rows = await sales
    .orderBy('tradedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  if (rows.length === 0) await assertProduct(ctx, productId);
  return toPage(rows, limit, ({ tradedAt, id }) => [tradedAt, id]);
}

const daysBetween = (from: KstDay, to: KstDay) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Joins days into equal spans, counted from the first sale. A span is dated by its first day. */
function joinDays(days: DayOfSales[], first: KstDay, daysPerPoint: number): DayOfSales[] {
  const spans = new Map<number, DayOfSales>();
  for (const { day, sales, turnover } of days) {
    const offset = Math.floor(daysBetween(first, day) / daysPerPoint) * daysPerPoint;
    const span = spans.get(offset) ?? { day: addDays(first, offset), sales: 0, turnover: 0 };
    spans.set(offset, { day: span.day, sales: span.sales + sales, turnover: span.turnover + turnover });
  }
  return [...spans.values()];
}

export async function readChart(
  ctx: Context,
  productId: string,
  { period, size }: { period: ChartPeriod; size?: string },
): Promise<Chart> {
  const length = CHART_DAYS[period];
  const from = length ? addDays(kstDay(ctx.clock.now()), 1 - length) : undefined;
  const days = await daysOfSales(ctx, productId, { from, size });
  const [first, last] = [days[0]?.day, days.at(-1)?.day];
  if (!first || !last) {
    await assertProduct(ctx, productId);
    return { daysPerPoint: 1, points: [] };
  }
  const daysPerPoint = Math.ceil((daysBetween(first, last) + 1) / MAX_CHART_POINTS);
  const spans = daysPerPoint > 1 ? joinDays(days, first, daysPerPoint) : days;
  return {
    daysPerPoint,
    points: spans.map(({ day, sales, turnover }) => ({ day, sales, price: Math.round(turnover / sales) })),
  };
}
