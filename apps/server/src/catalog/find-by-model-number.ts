import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { modelToken } from './search/index-products.ts';
import { compact } from './search/words.ts';

/** The ids of the products on sale that carry each model number in any spelling, oldest first. */
export async function findByModelNumber(
  { db }: Context,
  modelNumbers: string[],
): Promise<Map<string, string[]>> {
  const wanted = [...new Set(modelNumbers)].filter(compact);
  const { rows } = await sql<{ model: string; ids: string[] }>`
    select model, array_agg(product_id order by product_id) ids
    from unnest(${wanted}::text[], ${wanted.map(modelToken)}::text[]) wanted (model, token),
      lateral (select product_id from product_search where tokens @@ token::tsquery offset 0) hit
    group by model /* replan */`.execute(db);
  return new Map(rows.map(({ model, ids }) => [model, ids]));
}
