import type { OrderSide } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';

// These fragments speak of a table named `orders`. Sides and statuses are literals, or partial indexes go unused.

export const rankOf = (side: OrderSide, price: number): number => (side === 'ask' ? price : -price);

export const onSide = (side: OrderSide) => sql<boolean>`orders.side = ${sql.lit(side)}`;

export const sellerIsBanned = (now: Date) => sql<boolean>`
  (orders.side = 'ask' and (select banned_until > ${now} from sellers where user_id = orders.user_id) is true)`;

const isInForce = (now: Date) => sql<boolean>`orders.status = 'active' and orders.expires_at > ${now}`;

/** Whether an order shows in quotes and can be taken. */
export const isOpen = (now: Date) =>
  sql<boolean>`(${isInForce(now)} and not orders.claimed and not ${sellerIsBanned(now)})`;

export const IS_STORED = sql<boolean>`orders.storage_unit_id is not null`;

/** The first in line on one side of a book. */
export const bestOrder = (
  side: OrderSide,
  bookId: number | RawBuilder<unknown>,
  now: Date,
  condition: RawBuilder<boolean> = sql`true`,
) => sql`
  select id, price, rank, expires_at, payment_id from orders
  where orders.book_id = ${bookId} and ${onSide(side)} and ${isOpen(now)} and ${condition}
  order by rank, turn limit 1`;

export interface Crossing {
  code: 'crosses_own_order' | 'crosses_book' | 'book_busy';
  price: number;
}

interface Proposal<Value> {
  side: OrderSide;
  userId: string;
  bookId: Value;
  price: Value;
}

/** Selects the Crossing that an order would run into, if any. A claimed order counts, since it may come back. */
export function crossingOf(
  { side, userId, bookId, price }: Proposal<number | RawBuilder<unknown>>,
  now: Date,
) {
  const [otherSide, reach] =
    side === 'bid' ? (['ask', sql`${price}`] as const) : (['bid', sql`-(${price}::int)`] as const);
  return sql<Crossing>`
    select orders.price, case
      when orders.user_id = ${userId} then 'crosses_own_order' when ${isOpen(now)} then 'crosses_book' else 'book_busy'
    end as code
    from orders where orders.book_id = ${bookId} and ${onSide(otherSide)} and ${isInForce(now)} and rank <= ${reach}
    order by orders.user_id = ${userId} desc, ${isOpen(now)} desc, rank limit 1`;
}

/** Call it under the book's lock. */
export async function refuseCrossing(ctx: Context, proposal: Proposal<number>): Promise<void> {
  const [crossing] = (await crossingOf(proposal, ctx.clock.now()).execute(ctx.db)).rows;
  if (!crossing) return;
  const { code, price } = crossing;
  throw code === 'book_busy' ? new Refusal(code) : new Refusal(code, { price });
}
