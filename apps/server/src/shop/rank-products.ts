import { Id } from '@hanjeong/contract';
import type { ProductSort } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor, fetchSize } from '../platform/paging.ts';
import { selection, type Search } from './selection.ts';

export interface Paging {
  sort?: ProductSort;
  limit: number;
  cursor?: string;
}

type SortKey = [expression: RawBuilder<unknown>, type: 'int' | 'float8'];

const KEY_SHAPES = {
  int: z.int32(),
  float8: z.number().refine((value) => value === 0 || Math.abs(value) > 1e-9),
};

/** Each sort runs descending, with what has no price or date last. The expressions are those of the indexes. */
function sortKeys(search: Search, sort?: ProductSort): SortKey[] {
  const { ask, bid } = selection(search);
  const popularity: SortKey = [sql`listing.popularity`, 'float8'];
  if (!sort && search.reading)
    return [
      [search.reading.closeness(), 'int'],
      popularity,
      [sql`-coalesce(search.ko_length, search.en_length, 0)`, 'int'],
    ];
  const keys: Record<ProductSort, SortKey> = {
    popular: popularity,
    lowest_ask: [sql`-coalesce(${ask}, 2000000000)`, 'int'],
    highest_bid: [sql`coalesce(${bid}, 0)`, 'int'],
    newest: [sql`coalesce(listing.release_date - date '1900-01-01', -1)`, 'int'],
  };
  return [keys[sort ?? 'popular']];
}

/** A cursor holds this, so that it cannot be used with another sort. */
export const sortName = (sort?: ProductSort) => sort ?? 'default';

/** Selects `places`: a JSON array that holds `[product id, [its sort keys]]` for a page and at least one more. */
export function ranking(search: Search, { sort, limit, cursor }: Paging) {
  const { from, inCategory, ofBrand, isPriced } = selection(search);
  const keys = sortKeys(search, sort);
  const names = keys.map((_, index) => sql.raw(`key${index}`));
  const order = sql.join([...names, sql`product_id`].map((name) => sql`${name} desc`));
  const last = decodeCursor(
    cursor,
    z.tuple([
      z.literal(sortName(sort)),
      z.tuple(keys.map(([, type]) => KEY_SHAPES[type]) as [z.ZodNumber]),
      Id,
    ]),
  );
  const isAfterCursor = last
    ? sql`(${sql.join(keys.map(([key]) => key))}, listing.product_id)
        < (${sql.join(keys.map(([, type], index) => sql`${last[1][index]}::${sql.raw(type)}`))}, ${last[2]}::uuid)`
    : sql`true`;
  return sql<{ places: string }>`
    select coalesce(json_agg(json_build_array(product_id, json_build_array(${sql.join(names)})) order by ${order}), '[]')::text places
    from (
      select listing.product_id, ${sql.join(keys.map(([key], index) => sql`${key} ${names[index]}`))}
      from ${from} where ${inCategory} and ${ofBrand} and ${isPriced} and ${isAfterCursor}
      order by ${order} limit ${sql.lit(fetchSize(limit))}) ranked`;
}
