import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';

export function refreshListings(ctx: Context): Promise<void> {
  return inTransaction(ctx, async ({ db }) => {
    // One refresher at a time, or an older reading could be written over a newer one.
    await sql`select pg_advisory_xact_lock(hashtext('refresh listings'))`.execute(db);
    await sql`
      with stale as (delete from stale_listings returning product_id)
      update product_listings listing
      set (lowest_ask, fast_ask, highest_bid) =
        (select min(lowest_ask), min(fast_ask), max(highest_bid) from books where product_id = listing.product_id)
      where product_id in (select product_id from stale)`.execute(db);
  });
}
