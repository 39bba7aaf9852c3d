import { Id } from '@hanjeong/contract';
import type { ProductSort } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor, fetchSize } from '../platform/paging.ts';

export interface Paging {
  sort?: ProductSort;
  limit: number;
  cursor?: string;
}

/** Every order runs descending over keys that are never null, and then over the product's id. */
export type SortKey = [expression: RawBuilder<unknown>, type: 'int' | 'float8'];

export type Place = [productId: string, keys: number[]];

const KEY_SHAPES = {
  int: z.int32(),
  float8: z.number().refine((value) => value === 0 || Math.abs(value) > 1e-9),
};

/** A cursor holds this, so that it cannot be used with another sort. */
export const sortName = (sort?: ProductSort) => sort ?? 'default';

/** The parts of a statement that pages through products in the order of `keys`. */
export function ordering(keys: SortKey[], { sort, limit, cursor }: Paging) {
  const names = keys.map((_, index) => sql.raw(`key${index}`));
  const order = sql.join([...names, sql`product_id`].map((name) => sql`${name} desc`));
  const size = sql.lit(fetchSize(limit));
  const [, lastKeys, lastId] =
    decodeCursor(
      cursor,
      z.tuple([
        z.literal(sortName(sort)),
        z.tuple(keys.map(([, type]) => KEY_SHAPES[type]) as [z.ZodNumber]),
        Id,
      ]),
    ) ?? [];
  // Seeing the values, the planner expects no rows among ties, such as all without a price, and takes any index.
  const isAfterCursor = lastKeys
    ? sql`(${sql.join(names)}, product_id)
        < (${sql.join(keys.map(([, type], index) => sql`(select ${lastKeys[index]}::${sql.raw(type)})`))}, ${lastId}::uuid)`
    : sql`true`;
  return {
    lastKeys,
    lastId,
    columns: sql`product_id, ${sql.join(keys.map(([key], index) => sql`${key} ${names[index]}`))}`,
    /** Of rows that have the `columns`, a page and at least one more. */
    pageOf: (rows: RawBuilder<unknown>, length = size) =>
      sql`(select * from (${rows}) keyed where ${isAfterCursor} order by ${order} limit ${length})`,
    /** A JSON array that holds the places. A later page is read only if the earlier leave room. */
    placesOf: (...pages: RawBuilder<unknown>[]) => sql<Place[]>`(
      select coalesce(json_agg(json_build_array(product_id, json_build_array(${sql.join(names)})) order by ${order}), '[]')
      from (select * from (${sql.join(pages, sql` union all `)}) pages limit ${size}) ranked)`,
  };
}
