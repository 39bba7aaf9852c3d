import { addDays, kstDay, startOfKstDay } from '@hanjeong/rules';
import { sql } from 'kysely';
import { lockCatalog } from '../catalog/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { lockListings } from './refresh-listings.ts';

const HALF_LIFE_DAYS = 7;
const WINDOW_DAYS = 60;
const WISHES_PER_SALE = 3;
const BATCH = 500;

/**
 * A sale or wish counts half as much as one made a week later. The score is the logarithm of their sum, measured
 * from a fixed day, so time alone changes no row and moves no cursor.
 */
export async function refreshPopularity(ctx: Context): Promise<void> {
  const since = addDays(kstDay(ctx.clock.now()), -WINDOW_DAYS);
  const halfLife = sql.lit(HALF_LIFE_DAYS);
  // Summing takes a second on a large catalog, so it is done before the lock that list prices wait for.
  const { rows: changes } = await sql<{ id: string; score: number }>`
    with events as (
      select product_id, day, sales * ${sql.lit(WISHES_PER_SALE)} weight from price_days where day >= ${since}::date and sales > 0
      union all
      select product_id, (created_at at time zone interval '9 hours')::date, 1 from wishes
      where created_at >= ${startOfKstDay(since)}),
    scores as (
      select product_id, round(1e4 * (
        (${since}::date - date '1970-01-01')::float8 / ${halfLife}
        + ln(sum(weight * power(2, (day - ${since}::date)::float8 / ${halfLife}))) / ln(2))) / 1e4 score
      from events group by 1)
    select product_id id, coalesce(score, 0) score
    from scores full join (select product_id, popularity from product_listings where popularity > 0) scored using (product_id)
    where score is distinct from popularity order by hashtext(product_id::text) /* replan */`.execute(ctx.db);
  // Short, so that list prices hardly wait, and scattered, so that each page of search rows has room for its change.
  for (let done = 0; done < changes.length; done += BATCH)
    await inTransaction(ctx, async (ctx) => {
      // Popularity is copied to the search rows, which catalog writers change too.
      await lockCatalog(ctx);
      await lockListings(ctx);
      await sql`
        with moved as (
          update product_listings set popularity = score
          from json_to_recordset(${asJson(changes.slice(done, done + BATCH))}) as changes (id uuid, score float8)
          where product_id = id returning 1)
        update popularity_version set version = version + 1 where exists (select from moved) /* replan */`.execute(
        ctx.db,
      );
    });
}
