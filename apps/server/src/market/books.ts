import { Semaphore } from 'async-mutex';
import { sql } from 'kysely';
import { inTransaction, perServer, type Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { signal } from '../platform/live/sockets.ts';
import { bestOrder, IS_STORED } from './open-orders.ts';

declare module '../platform/live/signals.ts' {
  interface Topics {
    /** The id of a product whose orders or sales changed. */
    quotes: string;
  }
}

/** One holds the book's lock while the others get as far as asking for it. */
const CONNECTIONS_PER_BOOK = 3;

export interface BookName {
  productId: string;
  size: string;
}

/** A single id gets its own statement, whose plan PostgreSQL keeps. It plans `any` afresh each time. */
const among = (bookIds: number[]) =>
  bookIds.length === 1 ? sql`books.id = ${bookIds[0]}` : sql`books.id = any(${bookIds}::bigint[])`;

/** Finds books, making those that are missing. */
export async function openBooks(ctx: Context, names: BookName[]): Promise<(BookName & { id: number })[]> {
  const wanted = sql`
    select distinct "productId" as product_id, size
    from json_to_recordset(${asJson(names.map(({ productId, size }) => ({ productId, size })))})
      as name("productId" uuid, size text)`;
  await sql`
    insert into books (product_id, size) select * from (${wanted}) wanted
    where not exists (select from books where (product_id, size) = (wanted.product_id, wanted.size))
    order by 1, 2 on conflict do nothing`.execute(ctx.db);
  const { rows } = await sql<BookName & { id: number }>`
    select id, product_id, size from (${wanted}) wanted join books using (product_id, size)`.execute(ctx.db);
  return rows;
}

/** Read orders in a later statement: this one's snapshot is from before its wait. */
export async function lockBooks(ctx: Context, bookIds: number[]): Promise<void> {
  await sql`select from books where ${among(bookIds)} order by id for no key update`.execute(ctx.db);
}

const queuesOf = perServer(() => new Map<number, { turns: Semaphore; waiting: number }>());

/** Runs a transaction that will lock this book. Waiting here keeps a busy book from holding every connection. */
export async function inBookQueue<T>(
  ctx: Context,
  bookId: number,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  if (ctx.db.isTransaction) return work(ctx);
  const queues = queuesOf(ctx);
  const queue = queues.get(bookId) ?? { turns: new Semaphore(CONNECTIONS_PER_BOOK), waiting: 0 };
  queues.set(bookId, queue);
  queue.waiting += 1;
  try {
    return await queue.turns.runExclusive(() => inTransaction(ctx, work));
  } finally {
    if (--queue.waiting === 0) queues.delete(bookId);
  }
}

export const withBook = <T>(ctx: Context, bookId: number, work: (ctx: Context) => Promise<T>): Promise<T> =>
  inBookQueue(ctx, bookId, async (ctx) => {
    await lockBooks(ctx, [bookId]);
    return work(ctx);
  });

/** Selects what the quote columns of the row in `books` should hold. */
export function trueQuotes(now: Date) {
  const book = sql`books.id`;
  return sql`
    select ask.price as lowest_ask, fast.price as fast_ask, bid.price as highest_bid,
      least(ask.expires_at, fast.expires_at, bid.expires_at) as quotes_expire_at,
      sales.prices[1] as last_sale, sales.latest as last_sale_at, sales.prices[2] as previous_sale
    from (
      select array_agg(price order by traded_at desc, id desc) as prices, max(traded_at) as latest
      from (
        select id, price, traded_at from price_ticks
        where (product_id, size) = (books.product_id, books.size) and not voided
        order by traded_at desc, id desc limit 2) ticks) sales
    left join lateral (${bestOrder('ask', book, now)}) ask on true
    left join lateral (${bestOrder('ask', book, now, IS_STORED)}) fast on true
    left join lateral (${bestOrder('bid', book, now)}) bid on true`;
}

/** Brings locked books' quotes in line with their orders and sales, and tells watchers after the commit. */
export async function requote(ctx: Context, bookIds: number[]): Promise<void> {
  const { rows } = await sql<{ productId: string }>`
    update books set version = version + 1,
      (lowest_ask, fast_ask, highest_bid, quotes_expire_at, last_sale, last_sale_at, previous_sale) =
        (${trueQuotes(ctx.clock.now())})
    where ${among(bookIds)} returning product_id`.execute(ctx.db);
  for (const productId of new Set(rows.map((row) => row.productId))) signal(ctx, 'quotes', productId);
}

/** Requotes books that time or a voided sale has left behind. */
export async function catchUpBooks(ctx: Context, names: BookName[]): Promise<void> {
  if (names.length === 0) return;
  const bookIds = (await openBooks(ctx, names)).map(({ id }) => id);
  await inTransaction(ctx, async (ctx) => {
    await lockBooks(ctx, bookIds);
    await sql`
      delete from voided_sales voided using books
      where ${among(bookIds)} and (books.product_id, books.size) = (voided.product_id, voided.size)`.execute(
      ctx.db,
    );
    await requote(ctx, bookIds);
  });
}

export async function followVoidedSales(ctx: Context): Promise<void> {
  await catchUpBooks(ctx, await ctx.db.selectFrom('voidedSales').selectAll().limit(200).execute());
}
