import type { Context } from '../platform/context.ts';
import { brandsMatching } from './brands.ts';
import { cardsOf, quotePlaces } from './page-of-cards.ts';
import { rankSuggestions } from './rank-matches.ts';
import { searchWith, type Search } from './selection.ts';
import { onCurrentVersions } from './versions.ts';

const SUGGESTIONS = 8;
const BRAND_SUGGESTIONS = 2;

export async function suggest(ctx: Context, q: string) {
  const paging = { limit: SUGGESTIONS };
  const { search, quotes } = await onCurrentVersions(ctx, async (assumed) => {
    const rank = (search: Search) => rankSuggestions(ctx, search, paging);
    const { search, found } = await searchWith(
      ctx,
      assumed,
      { q },
      rank,
      ({ places }) => places.length === 0,
    );
    return { search, quotes: await quotePlaces(ctx, found.places) };
  });
  const correctedQuery = search.reading?.correctedQuery ?? null;
  const brands = (await brandsMatching(ctx, search.version, correctedQuery ?? q)).slice(0, BRAND_SUGGESTIONS);
  const products = await cardsOf(ctx, quotes.rows.slice(0, SUGGESTIONS - brands.length));
  return { brands, products, correctedQuery };
}
