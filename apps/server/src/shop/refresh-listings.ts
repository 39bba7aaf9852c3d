import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';
import { recountPrices } from './price-counts.ts';

/**
 * One writer of listings at a time: an older reading could otherwise replace a newer one, and two writers of many
 * rows could deadlock. The trigger that lists changed products takes the same lock.
 */
export async function lockListings({ db }: Context): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('refresh listings'))`.execute(db);
}

export async function refreshListings(ctx: Context): Promise<void> {
  const { rows: due } = await sql`
    select where exists (select from stale_listings) or exists (select from uncounted_prices)`.execute(
    ctx.db,
  );
  if (due.length === 0) return;
  await inTransaction(ctx, async (ctx) => {
    await lockListings(ctx);
    await sql`
      with stale as (delete from stale_listings returning product_id, size),
      sized as (
        insert into size_listings
        select quote.* from (select distinct * from stale) changed, lateral (
          select product_id, size, shelf_id, release_price, books.lowest_ask, books.fast_ask, books.highest_bid
          from books left join product_listings using (product_id)
          where (product_id, size) = (changed.product_id, changed.size) limit 1) quote
        on conflict (product_id, size) do update set (shelf_id, release_price, lowest_ask, fast_ask, highest_bid) =
          (excluded.shelf_id, excluded.release_price, excluded.lowest_ask, excluded.fast_ask, excluded.highest_bid))
      update product_listings listing
      set (lowest_ask, fast_ask, highest_bid) =
        (select min(lowest_ask), min(fast_ask), max(highest_bid) from books where product_id = listing.product_id)
      where product_id = any(array(select distinct product_id from stale))`.execute(ctx.db);
    await recountPrices(ctx);
  });
}
