import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

/** Of the sizes that products would lose, those with an open order or with a unit in or on its way to the warehouse. */
export async function removedSizesInUse(
  { db }: Context,
  changes: { id: string; before: string[]; after: string[] }[],
): Promise<Map<string, string[]>> {
  const removed = changes.flatMap(({ id, before, after }) =>
    before.filter((size) => !after.includes(size)).map((size) => ({ id, size })),
  );
  if (removed.length === 0) return new Map();
  const { rows } = await sql<{ id: string; sizes: string[] }>`
    select id, array_agg(size order by size) sizes
    from unnest(${removed.map(({ id }) => id)}::uuid[], ${removed.map(({ size }) => size)}::text[]) removed (id, size)
    where exists (
        select from books join orders on orders.book_id = books.id
        where (books.product_id, books.size) = (removed.id, removed.size) and orders.status = 'active')
      or exists (
        select from storage_units unit where (unit.product_id, unit.size) = (removed.id, removed.size)
          and unit.status in ('requested', 'in_transit', 'inspecting', 'stored', 'listed'))
    group by id /* replan */`.execute(db);
  return new Map(rows.map(({ id, sizes }) => [id, sizes]));
}
