import type { ProductQuery } from '@hanjeong/contract';
import type { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { countProducts } from './count-products.ts';
import { recordDemand } from './demand.ts';
import { pageOfCards } from './page-of-cards.ts';
import type { Paging } from './places.ts';
import { rankMatches } from './rank-matches.ts';
import { searchWith, unpricedMemo, type Filters, type Search } from './selection.ts';
import { quoteSorted } from './sort-products.ts';
import { isEmpty, tallyShelves } from './tally.ts';
import { onCurrentVersions, type Versions } from './versions.ts';

const BRANDS_IN_LIST = 20;

async function bestMatches(ctx: Context, versions: Versions, filters: Filters, paging: Paging) {
  const { search, found } = await searchWith(
    ctx,
    versions,
    filters,
    (search) => rankMatches(ctx, search, paging),
    isEmpty,
  );
  return { search, quotes: found.quotes, counts: countProducts(search, found, BRANDS_IN_LIST) };
}

const rememberedCounts = unpricedMemo<ReturnType<typeof countProducts>>();

async function sorted(ctx: Context, versions: Versions, filters: Filters, paging: Paging) {
  const count = (search: Search) =>
    rememberedCounts(ctx, search, '', async () =>
      countProducts(search, await tallyShelves(ctx, search), BRANDS_IN_LIST),
    );
  const { search, found: counts } = await searchWith(
    ctx,
    versions,
    filters,
    count,
    ({ total }) => total === 0,
  );
  return { search, quotes: await quoteSorted(ctx, search, paging), counts };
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
