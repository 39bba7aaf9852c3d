import { MAX_PRICE, MAX_QUERY_LENGTH, MAX_REQUEST_LENGTH, PRODUCT_SORTS } from '@hanjeong/rules';
import { z } from 'zod';
import { Brand } from '../catalog/index.ts';
import {
  ById,
  Category,
  Flag,
  Id,
  Moment,
  page,
  PageQuery,
  ProductBrief,
  repeated,
  Size,
  text,
  Won,
  type Wire,
} from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

/** A product in a grid or rail. Its prices are the best over all sizes, or those of the size asked for. */
export const ListingCard = ProductBrief.extend({
  brandId: Id,
  sizes: z.array(z.string()),
  releasePrice: Won.nullable(),
  releaseDate: z.string().nullable(),
  lowestAsk: Won.nullable(),
  fastAsk: Won.nullable(),
  highestBid: Won.nullable(),
});
export type ListingCard = Wire<typeof ListingCard>;

const PriceBound = z.coerce.number<number>().int().min(0).max(MAX_PRICE);

/** With `fast`, the price that is filtered and sorted is the fast ask. */
export const ProductFilters = z.object({
  q: text(0, MAX_QUERY_LENGTH).optional(),
  /** Searches for `q` as typed, without correcting it. */
  verbatim: Flag.optional(),
  category: repeated(Category).optional(),
  brandId: repeated(Id).optional(),
  size: Size.optional(),
  minPrice: PriceBound.optional(),
  maxPrice: PriceBound.optional(),
  fast: Flag.optional(),
  belowRelease: Flag.optional(),
});

export const ProductQuery = ProductFilters.extend({
  ...PageQuery.shape,
  sort: z.enum(PRODUCT_SORTS).optional(),
});

/** Each count is what choosing that value would show, under the other filters. */
const Facets = z.object({
  categories: z.array(z.object({ category: Category, count: z.int() })),
  brands: z.array(Brand.extend({ count: z.int() })),
});

export const ListSummary = z.object({
  total: z.int(),
  correctedQuery: z.string().nullable(),
  facets: Facets,
});

export const ListedBrand = Brand.extend({ productCount: z.int() });
export type ListedBrand = Wire<typeof ListedBrand>;

const Demand = z.object({ id: Id, text: z.string(), count: z.int(), lastAt: Moment });
const DemandKind = z.object({ kind: z.enum(['search', 'request']) });

export const shopEndpoints = {
  'GET /products': {
    summary:
      'Search and browse. With `q` and no `sort`, best match first. `facets` has the 20 largest brands',
    access: 'public',
    query: ProductQuery,
    response: page(ListingCard).extend(ListSummary.shape),
  },
  'GET /product-facets': {
    summary: 'Counts for the filter sheets, with the 300 largest brands and the 200 commonest sizes',
    access: 'public',
    query: ProductFilters,
    response: Facets.extend({
      total: z.int(),
      sizes: z.array(z.object({ size: z.string(), count: z.int() })),
      fast: z.int(),
      belowRelease: z.int(),
    }),
  },
  'GET /search-suggestions': {
    summary: 'At most 8 brands and products for what has been typed so far',
    access: 'public',
    query: z.object({ q: text(1, MAX_QUERY_LENGTH) }),
    response: z.object({
      brands: z.array(Brand),
      products: z.array(ListingCard),
      correctedQuery: z.string().nullable(),
    }),
  },
  'GET /brands': {
    summary: 'Brands with products on sale, collaborations included, by name in `language` or largest first',
    access: 'public',
    query: PageQuery.extend({
      q: text(0, MAX_QUERY_LENGTH).optional(),
      category: Category.optional(),
      sort: z.enum(['name', 'products']).default('name'),
      language: z.enum(['ko', 'en']).default('ko'),
    }),
    response: page(ListedBrand).extend({ total: z.int() }),
  },
  'GET /brands/:id': {
    summary: 'A brand, with how many products it has in each category',
    access: 'public',
    params: ById,
    response: ListedBrand.extend({ categories: Facets.shape.categories }),
  },
  'POST /product-requests': {
    summary: 'Ask staff to add a product. Who asked is not kept',
    access: 'member',
    body: z.object({ text: text(2, MAX_REQUEST_LENGTH) }),
  },
  'GET /staff/demand': {
    summary: 'Searches that found nothing, or products that users asked for, commonest first',
    access: ['editor'],
    query: PageQuery.extend(DemandKind.shape),
    response: page(Demand),
  },
  'DELETE /staff/demand/:id': {
    summary: 'Clear a search or request that has been dealt with',
    access: ['editor'],
    params: ById,
  },
} as const satisfies Endpoints;
