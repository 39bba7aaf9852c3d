import { MAX_PRICE } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import type { Filters } from './selection.ts';

/** The size under which a product's best price over all sizes is counted. */
export const ALL_SIZES = '';

const askingUpTo = (price: number) => sql`coalesce(up_to[width_bucket(${price}::int, prices)], 0)`;

/** Selects `size`, `shelf_id` and the `count` of products that pass the price filter, by two binary searches each. */
export const pricedOnShelves = ({ minPrice = 0, maxPrice = MAX_PRICE, fast, belowRelease }: Filters) => sql`
  select size, shelf_id, greatest(${askingUpTo(maxPrice)} - ${askingUpTo(minPrice - 1)}, 0) count
  from price_counts where fast = ${!!fast} and below_release = ${!!belowRelease}`;

/** Takes the listings that changed into the counts. The caller holds the listings' lock. */
export async function recountPrices({ db }: Context): Promise<void> {
  const row = sql`fast, below_release, size, shelf_id`;
  await sql`
    with uncounted as (delete from uncounted_prices returning *),
    changes as (
      select ${row}, price, sum(change) count
      from uncounted, lateral (values (false, lowest_ask), (true, fast_ask)) ask (fast, price),
        unnest(array[false, true]) below_release
      where price is not null and (not below_release or price < release_price)
      group by ${row}, price having sum(change) <> 0),
    merged as (
      select ${row}, price, sum(count) count, sum(sum(count)) over (partition by ${row} order by price)::int up_to
      from (
        select * from changes
        union all
        select changed.*, held.* from (select distinct ${row} from changes) changed, lateral (
          select price, running - coalesce(lag(running) over (), 0)
          from price_counts, unnest(prices, up_to) step (price, running)
          where (${row}) = (changed.fast, changed.below_release, changed.size, changed.shelf_id)) held) both_sides
      group by ${row}, price)
    insert into price_counts
    select ${row}, coalesce(array_agg(price order by price) filter (where count > 0), '{}'),
      coalesce(array_agg(up_to order by price) filter (where count > 0), '{}')
    from merged group by ${row}
    on conflict (${row}) do update set (prices, up_to) = (excluded.prices, excluded.up_to)`.execute(db);
}
