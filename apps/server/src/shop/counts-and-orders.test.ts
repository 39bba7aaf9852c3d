import type { RequestOf } from '@hanjeong/contract';
import type { Category } from '@hanjeong/rules';
import fc from 'fast-check';
import type { Selectable } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { addProducts, productImporter, runImport } from '../catalog/index.ts';
import { setProductArchived } from '../catalog/upkeep/save-product.ts';
import type { Tables } from '../platform/database/tables.ts';
import { startTestServer } from '../testing/index.ts';
import { walkList } from '../testing/walk-list.ts';
import { refreshListings } from './refresh-listings.ts';
import { refreshPopularity } from './refresh-popularity.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { guest, ctx } = server;

type Filters = NonNullable<RequestOf<'GET /product-facets'>['query']> & {
  category?: Category;
  brandId?: string;
};

const SIZES = ['S', 'M', 'L'];
const CATEGORIES = ['apparel', 'goods'] as const;
const ids = await addProducts(
  ctx,
  Array.from({ length: 30 }, (_, index) => ({
    brand: { nameEn: index % 3 ? 'Alder' : 'Birch' },
    collaborators: index % 7 ? [] : [{ nameEn: 'Birch' }],
    nameEn: `${index % 4 ? 'Wool' : 'Silk'} ${index}`,
    category: CATEGORIES[index % 2] as Category,
    sizes: index % 5 ? SIZES : ['M'],
    releasePrice: index % 6 ? 30_000 : undefined,
  })),
);
const brandIds = (await guest.call('GET /brands')).items.map(({ id }) => id);

/** Works out each product's prices from the products and books alone. */
async function readTruth() {
  const products = await ctx.db.selectFrom('products').selectAll().where('archivedAt', 'is', null).execute();
  const booksOf = new Map(products.map(({ id }) => [id, [] as Selectable<Tables['books']>[]]));
  for (const book of await ctx.db.selectFrom('books').selectAll().execute())
    booksOf.get(book.productId)?.push(book);
  return ({ q, category, brandId, size, minPrice, maxPrice, fast, belowRelease }: Filters) =>
    products
      .map((product) => {
        const own = (booksOf.get(product.id) ?? []).filter((book) => !size || book.size === size);
        const ask = Math.min(...own.map((book) => (fast ? book.fastAsk : book.lowestAsk) ?? Infinity));
        return { ...product, ask, bid: Math.max(0, ...own.map(({ highestBid }) => highestBid ?? 0)) };
      })
      .filter(
        ({ ask, ...product }) =>
          (!q || product.nameEn?.startsWith(q)) &&
          (!category || product.category === category) &&
          (!brandId || product.brandIds.includes(brandId)) &&
          (!size || product.sizes.includes(size)) &&
          (!(fast ?? minPrice ?? maxPrice) || (ask >= (minPrice ?? 0) && ask <= (maxPrice ?? 1e9))) &&
          (!belowRelease || ask < (product.releasePrice ?? 0)),
      );
}

const maybe = <T>(...values: T[]) => fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });
const PRICES = [10_000, 20_000, 30_000, 40_000, 50_000];
const someFilters = fc.record({
  q: maybe('Wool'),
  category: maybe<Category>(...CATEGORIES),
  brandId: maybe(...brandIds),
  size: maybe(...SIZES),
  minPrice: maybe(20_000, 25_000),
  maxPrice: maybe(10_000, 40_000),
  fast: maybe(true),
  belowRelease: maybe(true),
});
const someBook = fc.record({
  productId: fc.constantFrom(...ids),
  size: fc.constantFrom(...SIZES),
  lowestAsk: fc.constantFrom(null, ...PRICES),
  fastAsk: fc.constantFrom(null, 50_000),
  highestBid: fc.constantFrom(null, 8000, 9000),
});

async function changeEverything(round: number) {
  for (const book of fc.sample(someBook, { seed: round, numRuns: 40 })) {
    if (ids.indexOf(book.productId) % 5 === 0) book.size = 'M';
    book.fastAsk = book.lowestAsk && book.fastAsk;
    await ctx.db
      .insertInto('books')
      .values(book)
      .onConflict((conflict) => conflict.columns(['productId', 'size']).doUpdateSet(book))
      .execute();
  }
  const moved = ids.slice(round * 3, round * 3 + 6).map((id) => `${id},goods,Birch,45000`);
  await runImport(ctx, productImporter, Buffer.from(['id,category,brand,releasePrice', ...moved].join('\n')));
  for (const [index, id] of ids.slice(0, 9).entries()) await setProductArchived(ctx, id, index % 3 === round);
  await refreshListings(ctx);
}

const everyPage = (query: RequestOf<'GET /products'>['query'], enough?: number) =>
  walkList((cursor) => guest.call('GET /products', { query: { ...query, limit: 7, cursor } }), enough);

test.each([0, 1, 2])(
  'counts and price orders follow prices, moves and archiving: round %i',
  async (round) => {
    await changeEverything(round);
    const truth = await readTruth();
    const sampled = fc.sample(someFilters, { seed: round, numRuns: 8 });
    for (const query of [
      {},
      { size: 'L' },
      { maxPrice: 30_000 },
      { q: 'Wool', size: 'M' },
      ...sampled,
    ] as Filters[]) {
      const facet = <Name extends string>(name: Name, values: readonly string[], filter: string = name) =>
        values
          .map((value) => ({ [name]: value, count: truth({ ...query, [filter]: value }).length }))
          .filter(({ count }) => count > 0);
      const facets = await guest.call('GET /product-facets', { query });
      const sets = { categories: new Set(facets.categories), sizes: new Set(facets.sizes) };
      expect({
        query,
        ...facets,
        ...sets,
        brands: new Set(facets.brands.map(({ id, count }) => ({ id, count }))),
      }).toEqual({
        query,
        total: truth(query).length,
        fast: truth({ ...query, fast: true }).length,
        belowRelease: truth({ ...query, belowRelease: true }).length,
        categories: new Set(facet('category', CATEGORIES)),
        brands: new Set(facet('id', brandIds, 'brandId')),
        sizes: new Set(facet('size', SIZES)),
      });
      const inOrder = (key: (product: ReturnType<typeof truth>[number]) => number) =>
        truth(query)
          .sort((one, other) => key(one) - key(other) || other.id.localeCompare(one.id))
          .map(({ id }) => id);
      expect([query, await everyPage({ ...query, sort: 'lowest_ask' })]).toEqual([
        query,
        inOrder(({ ask }) => ask),
      ]);
      expect([query, await everyPage({ ...query, sort: 'highest_bid' })]).toEqual([
        query,
        inOrder(({ bid }) => -bid),
      ]);
      expect([query, new Set(await everyPage(query))]).toEqual([query, new Set(inOrder(() => 0))]);
    }
  },
);

describe('a list of more than a thousand', () => {
  let many: string[];
  beforeAll(async () => {
    many = await addProducts(
      ctx,
      Array.from({ length: 6200 }, (_, index) => ({
        brand: { nameEn: 'Cedar' },
        nameEn: `${index < 1100 ? 'Linen' : 'Denim'} Shirt ${1000 + index}`,
        category: 'apparel',
        sizes: SIZES,
        releasePrice: 30_000,
      })),
    );
    // The oldest are the cheapest, so a low price limit is met only at the far end of most orders.
    const books = many.map((productId, index) => ({
      productId,
      size: 'L',
      lowestAsk: 10_000 + Math.floor(index / 110) * 1000,
      fastAsk: index % 4 ? null : 90_000,
      highestBid: index % 9 ? index : null,
    }));
    await ctx.db.insertInto('books').values(books).execute();
    await refreshListings(ctx);
  });

  test('is sorted whether its matches lead the order or trail it', async () => {
    const newest = async (q: string) =>
      (await guest.call('GET /products', { query: { q, sort: 'newest' } })).items.map(({ id }) => id);
    expect(await newest('shirt')).toEqual(many.slice(-20).reverse());
    expect(await newest('linen')).toEqual(many.slice(1080, 1100).reverse());
  });

  test('is in order under each filter, near or far down the order', async () => {
    const truth = await readTruth();
    for (const query of [
      { maxPrice: 19_000 },
      { minPrice: 25_000, category: 'apparel' },
      { size: 'L', belowRelease: true },
      { size: 'L', category: 'apparel' },
      { size: 'L', brandId: brandIds[0] },
      { fast: true, minPrice: 20_000 },
      { q: 'Linen', size: 'L' },
      { q: 'Denim', maxPrice: 31_000 },
      { q: 'Denim', size: 'L', fast: true },
    ] as Filters[]) {
      const chosen = truth(query);
      for (const [sort, key] of [
        ['popular', () => 0],
        ['lowest_ask', ({ ask }) => ask],
        ['highest_bid', ({ bid }) => -bid],
      ] satisfies [string, (product: (typeof chosen)[number]) => number][]) {
        const first = chosen
          .toSorted((one, other) => key(one) - key(other) || (one.id < other.id ? 1 : -1))
          .slice(0, 14);
        expect([query, sort, await everyPage({ ...query, sort: sort as 'popular' }, 14)]).toEqual([
          query,
          sort,
          first.map(({ id }) => id),
        ]);
      }
      expect([query, (await guest.call('GET /products', { query })).total]).toEqual([query, chosen.length]);
    }
  });

  test('is paged for staff, newest first', async () => {
    const { api } = await server.staff('editor');
    const query = { q: 'linen', limit: 2 };
    const first = await api.call('GET /staff/products', { query });
    const second = await api.call('GET /staff/products', {
      query: { ...query, cursor: first.nextCursor ?? '' },
    });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(many.slice(1096, 1100).reverse());
  });

  test('suggests a popular match, though not every match is ranked', async () => {
    const productId = many[1050] as string;
    await ctx.db
      .insertInto('priceTicks')
      .values({ productId, size: 'M', price: 50_000, tradedAt: server.clock.now() })
      .execute();
    const first = async () =>
      (await guest.call('GET /search-suggestions', { query: { q: 'li' } })).products[0]?.id;
    expect(await first()).not.toBe(productId);
    await refreshPopularity(ctx);
    expect(await first()).toBe(productId);
  });
});
