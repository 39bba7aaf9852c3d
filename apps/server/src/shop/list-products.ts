import { ListSummary, type ProductQuery } from '@hanjeong/contract';
import type { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { serializerOf } from '../platform/http/encoded-page.ts';
import { countProducts } from './count-products.ts';
import { recordDemand } from './demand.ts';
import { pageOfCards } from './page-of-cards.ts';
import type { Paging } from './places.ts';
import { rankMatches } from './rank-matches.ts';
import { searchWith, unpricedMemo, type Filters, type Search } from './selection.ts';
import { quoteSorted } from './sort-products.ts';
import { isEmpty, tallyShelves, type Tally } from './tally.ts';
import { onCurrentVersions, type Versions } from './versions.ts';

const BRANDS_IN_LIST = 20;

const serializeSummary = serializerOf(ListSummary);

function summarize(search: Search, tally: Tally) {
  const { total, categories, brands } = countProducts(search, tally, BRANDS_IN_LIST);
  const correctedQuery = search.reading?.correctedQuery ?? null;
  return { total, json: serializeSummary({ total, correctedQuery, facets: { categories, brands } }) };
}

async function bestMatches(ctx: Context, versions: Versions, filters: Filters, paging: Paging) {
  const rank = (search: Search) => rankMatches(ctx, search, paging);
  const { search, found } = await searchWith(ctx, versions, filters, rank, isEmpty);
  return { search, quotes: found.quotes, summary: summarize(search, found) };
}

const rememberedSummaries = unpricedMemo<ReturnType<typeof summarize>>();

async function sorted(ctx: Context, versions: Versions, filters: Filters, paging: Paging) {
  const count = (search: Search) =>
    rememberedSummaries(ctx, search, '', async () => summarize(search, await tallyShelves(ctx, search)));
  const { search, found: summary } = await searchWith(
    ctx,
    versions,
    filters,
    count,
    ({ total }) => total === 0,
  );
  return { search, quotes: await quoteSorted(ctx, search, paging, summary.total), summary };
}

export async function listProducts(
  ctx: Context,
  { sort, limit, cursor, ...filters }: z.output<typeof ProductQuery>,
) {
  const paging = { sort, limit, cursor };
  const find = filters.q && !sort ? bestMatches : sorted;
  const { search, quotes, summary } = await onCurrentVersions(ctx, (assumed) =>
    find(ctx, assumed, filters, paging),
  );
  if (filters.q && !filters.verbatim && !cursor && search.reading?.isMiss)
    await recordDemand(ctx, 'search', filters.q);
  return pageOfCards(ctx, quotes, paging, summary.json);
}
