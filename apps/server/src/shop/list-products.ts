import type { ProductQuery } from '@hanjeong/contract';
import type { z } from 'zod';
import { readAsTyped } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { countProducts } from './count-products.ts';
import { recordDemand } from './demand.ts';
import { pageOfCards, quoted, quotePlaces, type Quoted } from './page-of-cards.ts';
import type { Paging } from './places.ts';
import { rankMatches } from './rank-matches.ts';
import { runOn, startSearch, unpricedMemo, type Filters } from './selection.ts';
import { sortedPlaces } from './sort-products.ts';
import { tallyShelves } from './tally.ts';
import { onCurrentVersions, type Versions } from './versions.ts';

const BRANDS_IN_LIST = 20;

/** Most queries find something as typed, so the ranking itself is the test of that. */
async function bestMatches(ctx: Context, versions: Versions, filters: Filters, paging: Paging) {
  let search = await startSearch(ctx, versions, filters, readAsTyped);
  let ranked = await rankMatches(ctx, search, paging);
  if (ranked.counts.length === 0) {
    search = await startSearch(ctx, versions, filters);
    ranked = await rankMatches(ctx, search, paging);
  }
  const quotes = await quotePlaces(ctx, ranked.places, filters.size);
  return { search, quotes, counts: countProducts(search, ranked, BRANDS_IN_LIST) };
}

const rememberedCounts = unpricedMemo<ReturnType<typeof countProducts>>();

async function sorted(ctx: Context, versions: Versions, filters: Filters, paging: Paging) {
  const search = await startSearch(ctx, versions, filters);
  const counts = await rememberedCounts(ctx, search, '', async () =>
    countProducts(search, await tallyShelves(ctx, search), BRANDS_IN_LIST),
  );
  const rows = await runOn(ctx, search, ['sorted', paging], (slot) =>
    quoted(sortedPlaces(search, paging, slot), filters.size),
  );
  return { search, quotes: rows[0] as Quoted, counts };
}

export async function listProducts(
  ctx: Context,
  { sort, limit, cursor, ...filters }: z.output<typeof ProductQuery>,
) {
  const paging = { sort, limit, cursor };
  const find = filters.q && !sort ? bestMatches : sorted;
  const { search, quotes, counts } = await onCurrentVersions(ctx, (assumed) =>
    find(ctx, assumed, filters, paging),
  );
  const { items, nextCursor } = await pageOfCards(ctx, quotes, paging);
  const { total, categories, brands } = counts;
  if (filters.q && !filters.verbatim && !cursor && search.reading?.isMiss)
    await recordDemand(ctx, 'search', filters.q);
  const correctedQuery = search.reading?.correctedQuery ?? null;
  return { items, nextCursor, total, facets: { categories, brands }, correctedQuery };
}
