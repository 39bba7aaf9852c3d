import { sql, type RawBuilder } from 'kysely';
import type { z } from 'zod';
import { invalidInput } from './refusal.ts';

export const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function decodeCursor<Shape extends z.ZodType>(
  cursor: string | undefined,
  shape: Shape,
): z.output<Shape> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidInput('cursor', 'is not one that this list gave out');
  }
}

/** Makes a page of rows that were fetched with `limit + 1`. */
export function toPage<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown) {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit && last ? encodeCursor(positionOf(last)) : null };
}

const FETCH_SIZES = [21, 51, 101];

/**
 * How many rows to fetch for a page, where the number is written into the SQL. PostgreSQL then keeps the plan,
 * and with few sizes the statements stay few.
 */
export const fetchSize = (limit: number): number => FETCH_SIZES.find((size) => size > limit) ?? limit + 1;

interface Stretches {
  table: string;
  /** The rows of one owner that come after the cursor. */
  where: RawBuilder<unknown>;
  /** A text column, and those of its values that the page draws on. */
  among: [column: string, values: readonly string[]];
  /** The index must run by the owner, then by the column, then by these. */
  order: string[];
}

/** An array of the ids for a newest-first page, merged from one stretch of an index for each value. */
export function mergedPage({ table, where, among: [column, values], order }: Stretches, limit: number) {
  const keys = order.map((key) => sql.ref(key));
  const newest = sql`order by ${sql.join(keys.map((key) => sql`${key} desc`))} limit ${sql.lit(fetchSize(limit))}`;
  return sql<string[]>`array(
    select id from unnest(${[...new Set(values)]}::text[]) wanted (value), lateral (
      select ${sql.join(keys)} from ${sql.table(table)} where ${where} and ${sql.ref(column)} = wanted.value ${newest}) stretch
    ${newest})`;
}
