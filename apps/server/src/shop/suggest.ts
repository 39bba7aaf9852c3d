import type { Context } from '../platform/context.ts';
import { brandsMatching } from './brands.ts';
import { pageOfProducts } from './list-products.ts';

const SUGGESTIONS = 8;
const BRAND_SUGGESTIONS = 2;

export async function suggest(ctx: Context, q: string) {
  const { search, items } = await pageOfProducts(ctx, { q }, { limit: SUGGESTIONS });
  const correctedQuery = search.reading?.correctedQuery ?? null;
  const brands = (await brandsMatching(ctx, search.version, correctedQuery ?? q)).slice(0, BRAND_SUGGESTIONS);
  return { brands, products: items.slice(0, SUGGESTIONS - brands.length), correctedQuery };
}
