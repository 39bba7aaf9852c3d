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
