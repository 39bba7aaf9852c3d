import type { Context } from '../platform/context.ts';
import { brandsMatching } from './brands.ts';
import { pageOfProducts } from './list-products.ts';
import { startSearch } from './selection.ts';

const SUGGESTIONS = 8;
const BRAND_SUGGESTIONS = 2;

export async function suggest(ctx: Context, q: string) {
  const search = await startSearch(ctx, { q });
  const correctedQuery = search.reading?.correctedQuery ?? null;
  const brands = (await brandsMatching(ctx, search.version, correctedQuery ?? q)).slice(0, BRAND_SUGGESTIONS);
  const { items } = await pageOfProducts(ctx, search, { limit: SUGGESTIONS - brands.length });
  return { brands, products: items, correctedQuery };
}
