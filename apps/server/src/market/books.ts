import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { signal } from '../platform/live/sockets.ts';
import { inBookQueue } from './book-queue.ts';
import { bestOrder, IS_STORED } from './open-orders.ts';

declare module '../platform/live/signals.ts' {
  interface Topics {
    /** The id of a product whose orders or sales changed. */
    quotes: string;
  }
}

export interface BookName {
  productId: string;
  size: string;
}

/** A single id gets its own statement, whose plan PostgreSQL keeps. It plans `any` afresh each time. */
export const among = (bookIds: number[]) =>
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

export const booksLock = (which: RawBuilder<unknown>) =>
  sql`select from books where ${which} order by id for no key update`;

/** Read orders in a later statement: this one's snapshot is from before its wait. */
export async function lockBooks(ctx: Context, bookIds: number[]): Promise<void> {
  await booksLock(among(bookIds)).execute(ctx.db);
}

export const withBook = <T>(ctx: Context, bookId: number, work: (ctx: Context) => Promise<T>): Promise<T> =>
  inBookQueue(ctx, bookId, async (ctx) => {
    await lockBooks(ctx, [bookId]);
    return work(ctx);
  });

/** Selects what the quote columns of the row in `books` should hold. */
export function trueQuotes(now: Date, counted: RawBuilder<boolean> = sql`true`) {
  const book = sql`books.id`;
  return sql`
    select ask.price as lowest_ask, fast.price as fast_ask, bid.price as highest_bid,
      least(ask.expires_at, fast.expires_at, bid.expires_at) as quotes_expire_at
    from (select) one
    left join lateral (${bestOrder('ask', book, now, counted)}) ask on true
    left join lateral (${bestOrder('ask', book, now, sql`${IS_STORED} and ${counted}`)}) fast on true
    left join lateral (${bestOrder('bid', book, now, counted)}) bid on true`;
}

export function tellWatchers(ctx: Context, changed: { productId: string }[]): void {
  for (const productId of new Set(changed.map((row) => row.productId))) signal(ctx, 'quotes', productId);
}

/** The update alone, for a statement that also takes an order out and so must not count it. */
export const quotesUpdate = (ctx: Context, which: RawBuilder<unknown>, counted?: RawBuilder<boolean>) => sql<{
  productId: string;
}>`
  update books set version = version + 1,
    (lowest_ask, fast_ask, highest_bid, quotes_expire_at) = (${trueQuotes(ctx.clock.now(), counted)})
  where ${which} returning product_id`;

/** Brings locked books' quotes in line with their orders. */
export async function requote(ctx: Context, bookIds: number[]): Promise<void> {
  tellWatchers(ctx, (await quotesUpdate(ctx, among(bookIds)).execute(ctx.db)).rows);
}
