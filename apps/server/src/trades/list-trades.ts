import { Id, MomentInput, type TradeRole } from '@hanjeong/contract';
import { TRADE_STATUSES, type TradeStatus } from '@hanjeong/rules';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import type { Tables } from '../platform/database/tables.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { presentTrade, selectTrades } from './read-trade.ts';

export interface Paging {
  limit: number;
  cursor?: string;
}

const Position = z.tuple([MomentInput, Id]);
const COLUMNS = { buyer: 'buyerId', seller: 'sellerId' } as const;

export async function pageOfTrades<Row extends { id: string; createdAt: Date }>(
  trades: SelectQueryBuilder<Tables, 'trades', Row>,
  direction: 'asc' | 'desc',
  { limit, cursor }: Paging,
) {
  const last = decodeCursor(cursor, Position);
  const rest = last
    ? trades.where(
        sql<boolean>`(trades.created_at, trades.id) ${sql.raw(direction === 'asc' ? '>' : '<')} (${last[0]}, ${last[1]})`,
      )
    : trades;
  const rows: Row[] = await rest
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
  let trades = selectTrades(ctx).where(COLUMNS[role], '=', userId);
  if (status) trades = trades.where(sql<boolean>`trades.status = any(${status})`);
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
