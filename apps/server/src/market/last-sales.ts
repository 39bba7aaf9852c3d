import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';
import { lockBooks, openBooks, tellWatchers } from './books.ts';

const BOOKS_PER_BATCH = 100;

/** Selects what the sale columns of the row in `books` should hold. */
export const TRUE_SALES = sql`
  select prices[1] as last_sale, latest as last_sale_at, prices[2] as previous_sale
  from (
    select array_agg(price order by traded_at desc, id desc) as prices, max(traded_at) as latest
    from (
      select id, price, traded_at from price_ticks
      where (product_id, size) = (books.product_id, books.size) and not voided
      order by traded_at desc, id desc limit 2) ticks) sales`;

/** A product read counts unquoted sales into its version, so taking them in adds as many to the book's. */
async function takeInSales(ctx: Context, bookIds: number[]) {
  await lockBooks(ctx, bookIds);
  const { rows } = await sql<{ productId: string }>`
    with taken as (
      delete from unquoted_sales sale using books
      where books.id = any(${bookIds}::bigint[]) and (books.product_id, books.size) = (sale.product_id, sale.size)
      returning books.id)
    update books set version = version + changes, (last_sale, last_sale_at, previous_sale) = (${TRUE_SALES})
    from (select id, count(*) as changes from taken group by id) changed
    where books.id = changed.id returning product_id`.execute(ctx.db);
  tellWatchers(ctx, rows);
}

/** Brings each book's last sale in line with the sales that were made or voided since. */
export async function followSales(ctx: Context): Promise<void> {
  const names = await ctx.db.selectFrom('unquotedSales').distinct().select(['productId', 'size']).execute();
  const bookIds = names.length > 0 ? (await openBooks(ctx, names)).map(({ id }) => id) : [];
  for (let from = 0; from < bookIds.length; from += BOOKS_PER_BATCH)
    await inTransaction(ctx, (ctx) => takeInSales(ctx, bookIds.slice(from, from + BOOKS_PER_BATCH)));
}
