import { TradeQueue } from '@hanjeong/contract';
import { cleanTrackingNumber, holdsRole, TRADE_STATUSES } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { Caller } from '../platform/http/route.ts';
import { found } from '../platform/refusal.ts';
import { isOnPageOf, pageOfTrades, type Paging } from './list-trades.ts';
import { bothSidesOf, selectTrades, type FullTrade } from './read-trade.ts';

interface Party {
  id: string;
  nickname: string;
}

const party = (column: string) =>
  sql<Party>`(select json_build_object('id', users.id, 'nickname', nickname) from users where users.id = ${sql.ref(column)})`;

const selectForStaff = (ctx: Context) =>
  selectTrades(ctx).select([party('trades.buyerId').as('buyer'), party('trades.sellerId').as('seller')]);

/** Only those who ship see addresses. */
const presenterFor =
  (ctx: Context, staff: Caller) => (trade: FullTrade & { buyer: Party; seller: Party }) => ({
    ...bothSidesOf(ctx, trade),
    buyer: trade.buyer,
    seller: trade.seller,
    ...(!holdsRole(staff.roles, ['operations']) && { address: null, returnAddress: null }),
  });

/** Written out in SQL, so that each can use its partial index. */
function inQueue(ctx: Context, queue: TradeQueue) {
  const conditions = {
    awaiting_shipment: sql`ended_at is null and status = 'awaiting_shipment'`,
    incoming: sql`ended_at is null and status = 'to_center'`,
    overdue: sql`ended_at is null and status = 'to_center' and overdue_at <= ${ctx.clock.now()}`,
    to_inspect: sql`ended_at is null and status = 'inspecting'`,
    to_ship: sql`ended_at is null and status in ('passed', 'shipping_to_buyer') and shipped_at is null`,
    to_deliver: sql`ended_at is null and status = 'shipping_to_buyer' and shipped_at is not null`,
    returns: sql`return_status = 'due'`,
  };
  return conditions[queue].$castTo<boolean>();
}

export async function countQueues(ctx: Context) {
  const { rows } = await sql<{ queue: TradeQueue; count: number }>`${sql.join(
    TradeQueue.options.map(
      (queue) => sql`select ${sql.lit(queue)} as queue, count(*) from trades where ${inQueue(ctx, queue)}`,
    ),
    sql` union all `,
  )}`.execute(ctx.db);
  return Object.fromEntries(rows.map(({ queue, count }) => [queue, count])) as Record<TradeQueue, number>;
}

export async function listQueue(ctx: Context, staff: Caller, queue: TradeQueue, paging: Paging) {
  const { items, nextCursor } = await pageOfTrades(
    selectForStaff(ctx).where(inQueue(ctx, queue)),
    'asc',
    paging,
  );
  return { items: items.map(presenterFor(ctx, staff)), nextCursor };
}

export async function findTrades(
  ctx: Context,
  staff: Caller,
  { number: typed, userId, ...paging }: Paging & { number?: string; userId?: string },
) {
  let trades = selectForStaff(ctx);
  if (typed) {
    const number = cleanTrackingNumber(typed);
    trades = trades.where((eb) =>
      eb.or({ number, inboundTracking: number, outboundTracking: number, returnTracking: number }),
    );
  }
  if (userId) {
    trades = typed
      ? trades.where((eb) => eb.or({ buyerId: userId, sellerId: userId }))
      : trades.where(isOnPageOf(userId, ['buyer', 'seller'], TRADE_STATUSES, paging));
  }
  const { items, nextCursor } = await pageOfTrades(trades, 'desc', paging);
  return { items: items.map(presenterFor(ctx, staff)), nextCursor };
}

export const readAsStaff = async (ctx: Context, staff: Caller, tradeId: string) =>
  presenterFor(ctx, staff)(found(await selectForStaff(ctx).where('id', '=', tradeId).executeTakeFirst()));
