import { Id, MomentInput, type TradeRole } from '@hanjeong/contract';
import { TRADE_STATUSES, type TradeStatus } from '@hanjeong/rules';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/database/tables.ts';
import { decodeCursor, mergedPage, toPage } from '../platform/paging.ts';
import { presentTrade, selectTrades } from './read-trade.ts';

export interface Paging {
  limit: number;
  cursor?: string;
}

const Position = z.tuple([MomentInput, Id]);
const COLUMNS = { buyer: 'buyerId', seller: 'sellerId' } as const;

function comesAfter(cursor: string | undefined, direction: 'asc' | 'desc') {
  const last = decodeCursor(cursor, Position);
  return last
    ? sql<boolean>`(trades.created_at, trades.id) ${sql.raw(direction === 'asc' ? '>' : '<')} (${last[0]}, ${last[1]})`
    : sql<boolean>`true`;
}

/** Whether a trade is on this page of a member's own, newest first. */
export function isOnPageOf(
  userId: string,
  roles: TradeRole[],
  statuses: readonly TradeStatus[],
  { limit, cursor }: Paging,
) {
  const pages = roles.map((role) => {
    const where = sql`${sql.ref(COLUMNS[role])} = ${userId} and ${comesAfter(cursor, 'desc')}`;
    return mergedPage(
      { table: 'trades', where, among: ['status', statuses], order: ['createdAt', 'id'] },
      limit,
    );
  });
  return sql<boolean>`trades.id = any(${sql.join(pages, sql` || `)})`;
}

export async function pageOfTrades<Row extends { id: string; createdAt: Date }>(
  trades: SelectQueryBuilder<Tables, 'trades', Row>,
  direction: 'asc' | 'desc',
  { limit, cursor }: Paging,
) {
  const rows: Row[] = await trades
    .where(comesAfter(cursor, direction))
    .orderBy('trades.createdAt', direction)
    .orderBy('trades.id', direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function listTrades(
  ctx: Context,
  userId: string,
  { role, status, ...paging }: Paging & { role: TradeRole; status?: TradeStatus[] },
) {
  const trades = selectTrades(ctx).where(isOnPageOf(userId, [role], status ?? TRADE_STATUSES, paging));
  const { items, nextCursor } = await pageOfTrades(trades, 'desc', paging);
  return { items: items.map((trade) => presentTrade(ctx, trade, role)), nextCursor };
}

export async function countTrades(ctx: Context, userId: string, role: TradeRole) {
  const rows = await ctx.db
    .selectFrom('trades')
    .select((eb) => ['status', eb.fn.countAll<number>().as('count')])
    .where(COLUMNS[role], '=', userId)
    .groupBy('status')
    .execute();
  const counts = new Map(rows.map(({ status, count }) => [status, count]));
  return Object.fromEntries(TRADE_STATUSES.map((status) => [status, counts.get(status) ?? 0])) as Record<
    TradeStatus,
    number
  >;
}
