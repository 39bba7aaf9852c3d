import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';

/**
 * One writer of listings at a time: an older reading could otherwise replace a newer one, and two writers of many
 * rows could deadlock. The trigger that lists changed products takes the same lock.
 */
export async function lockListings({ db }: Context): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('refresh listings'))`.execute(db);
}

export function refreshListings(ctx: Context): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockListings(ctx);
    await sql`
      with stale as (delete from stale_listings returning product_id)
      update product_listings listing
      set (lowest_ask, fast_ask, highest_bid) =
        (select min(lowest_ask), min(fast_ask), max(highest_bid) from books where product_id = listing.product_id)
      where product_id = any(array(select distinct product_id from stale))`.execute(ctx.db);
  });
}
