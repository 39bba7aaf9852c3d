import type { RequestOf } from '@hanjeong/contract';
import { DAY, PRODUCT_SORTS } from '@hanjeong/rules';
import { afterAll, describe, expect, test } from 'vitest';
import { addProducts } from '../catalog/index.ts';
import { refusalOf, startTestServer, uploadPhoto } from '../testing/index.ts';
import { walkList } from '../testing/walk-list.ts';
import { openMarket, orderNow } from '../testing/market.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { guest, ctx } = server;
const [seller, buyer, editor] = [await server.member(), await server.member(), await server.staff('editor')];

type Query = NonNullable<RequestOf<'GET /products'>['query']>;
const list = (query: Query) => guest.call('GET /products', { query });
const names = async (query: Query) =>
  (await list({ q: 'range', ...query })).items.map(({ name }) => name.slice(6));

const [alder, birch] = [{ nameEn: 'Alder' }, { nameEn: 'Birch' }];
const sizes = ['260', '270'];
const [a = '', b = '', c = '', d = ''] = await addProducts(ctx, [
  {
    brand: alder,
    nameEn: 'Range A',
    category: 'sneakers',
    sizes,
    releasePrice: 150_000,
    releaseDate: '2025-01-01',
  },
  {
    brand: alder,
    collaborators: [birch],
    nameEn: 'Range B',
    category: 'sneakers',
    sizes,
    releaseDate: '2026-01-01',
  },
  {
    brand: birch,
    nameEn: 'Range C',
    category: 'apparel',
    sizes: ['M'],
    releasePrice: 50_000,
    releaseDate: '2024-01-01',
  },
  { brand: birch, nameEn: 'Range D', category: 'sneakers', sizes: ['270'] },
]);
await ctx.db
  .insertInto('books')
  .values([
    { productId: a, size: '260', lowestAsk: 100_000, highestBid: 60_000 },
    { productId: a, size: '270', lowestAsk: 300_000, fastAsk: 310_000 },
    { productId: b, size: '270', lowestAsk: 200_000, fastAsk: 200_000, highestBid: 180_000 },
    { productId: c, size: 'M', lowestAsk: 80_000, highestBid: 70_000 },
  ])
  .execute();
await server.sweep();
const [alderId = '', birchId = ''] = (await guest.call('GET /brands')).items.map(({ id }) => id);

describe('the shop', () => {
  test('sorts put what has no price or date last', async () => {
    expect(await names({ sort: 'lowest_ask' })).toEqual(['C', 'A', 'B', 'D']);
    expect(await names({ sort: 'highest_bid' })).toEqual(['B', 'C', 'A', 'D']);
    expect(await names({ sort: 'newest' })).toEqual(['B', 'A', 'C', 'D']);
  });

  test("with a size, the price shown, filtered and sorted is that size's", async () => {
    const { items } = await list({ size: '270', sort: 'lowest_ask' });
    expect(items.map(({ id, lowestAsk }) => [id, lowestAsk])).toEqual([
      [b, 200_000],
      [a, 300_000],
      [d, null],
    ]);
    expect(await names({ maxPrice: 250_000, minPrice: 90_000, sort: 'lowest_ask' })).toEqual(['A', 'B']);
    expect(await names({ maxPrice: 250_000, size: '270' })).toEqual(['B']);
    expect(await names({ belowRelease: true })).toEqual(['A']);
    expect(await names({ belowRelease: true, size: '270' })).toEqual([]);
  });

  test('with fast delivery, the price filtered and sorted is the fast ask', async () => {
    expect(await names({ fast: true, sort: 'lowest_ask' })).toEqual(['B', 'A']);
    expect(await names({ fast: true, maxPrice: 250_000 })).toEqual(['B']);
  });

  test('a collaboration appears under each brand', async () => {
    expect(await names({ brandId: birchId, sort: 'newest' })).toEqual(['B', 'C', 'D']);
    expect(await guest.call('GET /brands/:id', { params: { id: birchId } })).toMatchObject({
      productCount: 3,
      categories: [
        { category: 'sneakers', count: 2 },
        { category: 'apparel', count: 1 },
      ],
    });
    const first = await guest.call('GET /brands', { query: { sort: 'products', limit: 1 } });
    const second = await guest.call('GET /brands', {
      query: { sort: 'products', cursor: first.nextCursor ?? '' },
    });
    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual(['Birch', 'Alder']);
  });

  test.each<Query>([
    {},
    { category: 'sneakers', brandId: alderId },
    { size: '270', maxPrice: 250_000 },
    { q: 'range', fast: true },
  ])('each count is what choosing it shows, under %j', async (query) => {
    const facets = await guest.call('GET /product-facets', { query });
    const choices: [Query, number][] = [
      [{}, facets.total],
      [{ fast: true }, facets.fast],
      [{ belowRelease: true }, facets.belowRelease],
      ...facets.categories.map(({ category, count }): [Query, number] => [{ category }, count]),
      ...facets.brands.map(({ id, count }): [Query, number] => [{ brandId: id }, count]),
      ...facets.sizes.map(({ size, count }): [Query, number] => [{ size }, count]),
    ];
    expect(choices.length).toBeGreaterThan(5);
    for (const [choice, count] of choices) {
      const { items, total } = await list({ ...query, ...choice });
      expect([choice, items.length, total]).toEqual([choice, count, count]);
    }
  });

  test('recent sales and wishes make a product popular, and older ones count less', async () => {
    const sales = (productId: string, count: number, daysAgo: number) =>
      Array.from({ length: count }, () => ({
        productId,
        size: '270',
        price: 1e5,
        tradedAt: new Date(server.clock.now().getTime() - daysAgo * DAY),
      }));
    await ctx.db
      .insertInto('priceTicks')
      .values([...sales(a, 10, 21), ...sales(d, 2, 0), ...sales(b, 50, 100)])
      .execute();
    await ctx.db
      .insertInto('wishes')
      .values({ id: c, userId: buyer.id, productId: c, createdAt: server.clock.now() })
      .execute();
    await server.sweep();
    expect(await names({ sort: 'popular' })).toEqual(['D', 'A', 'C', 'B']);
    expect(await names({})).toEqual(['D', 'A', 'C', 'B']);
    expect((await names({ q: 'range b' }))[0]).toBe('B');
  });

  test.each([undefined, ...PRODUCT_SORTS])(
    'pages by %s miss and repeat nothing while products arrive',
    async (sort) => {
      const query = { q: 'range', sort };
      const expected = (await list(query)).items.map(({ id }) => id);
      const seen = await walkList(async (cursor) => {
        const page = await list({ ...query, limit: 2, cursor });
        if (!cursor) await server.product({ nameEn: `Range Late ${sort}`, releaseDate: '2027-01-01' });
        return page;
      });
      expect(seen.filter((id) => expected.includes(id))).toEqual(expected);
    },
  );

  test('a cursor of another sort is refused', async () => {
    const { nextCursor } = await list({ sort: 'newest', limit: 1 });
    expect(await refusalOf(list({ sort: 'popular', cursor: nextCursor ?? '' }))).toMatchObject({
      code: 'invalid_input',
    });
  });

  test('staff see and clear the products that users ask for', async () => {
    for (const { api } of [buyer, seller])
      await api.call('POST /product-requests', { body: { text: 'Range Z 2027' } });
    const requests = async () =>
      (await editor.api.call('GET /staff/demand', { query: { kind: 'request' } })).items;
    const [request] = await requests();
    expect(request).toMatchObject({ text: 'Range Z 2027', count: 2 });
    await editor.api.call('DELETE /staff/demand/:id', { params: { id: request?.id ?? '' } });
    expect(await requests()).toEqual([]);
  });
});

describe('upkeep by staff', () => {
  const { api } = editor;

  test('a brand and a product are added, changed and archived, with their photos', async () => {
    const [logoUrl, photo] = [await uploadPhoto(editor), await uploadPhoto(editor)];
    const brand = await api.call('POST /staff/brands', { body: { nameKo: null, nameEn: 'Cedar', logoUrl } });
    expect(
      await refusalOf(
        api.call('POST /staff/brands', { body: { nameKo: null, nameEn: 'CEDAR', logoUrl: null } }),
      ),
    ).toMatchObject({ code: 'brand_exists' });
    const body = {
      brandId: brand.id,
      nameKo: null,
      nameEn: 'Summit Stove',
      category: 'camping' as const,
      sizes: ['ONE SIZE'],
    };
    expect(await refusalOf(buyer.api.call('POST /staff/products', { body }))).toMatchObject({
      code: 'forbidden',
    });
    const params = await api.call('POST /staff/products', { body: { ...body, imageUrls: [photo] } });
    expect(await refusalOf(api.call('POST /staff/products', { body }))).toMatchObject({
      code: 'product_exists',
    });
    await api.call('PUT /staff/brands/:id', {
      params: brand,
      body: { nameKo: '시더', nameEn: 'Cedar', logoUrl },
    });
    expect(await list({ q: '시더 stove' })).toMatchObject({
      items: [{ imageUrl: photo }],
      facets: { brands: [{ logoUrl }] },
    });

    await api.call('PUT /staff/products/:id', { params, body: { ...body, nameEn: 'Summit Kettle' } });
    expect([(await list({ q: 'stove' })).total, (await list({ q: 'kettle' })).total]).toEqual([0, 1]);
    expect((await fetch(server.url + photo)).status).toBe(404);

    const archiveBrand = () =>
      api.call('PUT /staff/brands/:id/archived', { params: brand, body: { archived: true } });
    expect(await refusalOf(archiveBrand())).toMatchObject({ code: 'brand_in_use' });
    await api.call('PUT /staff/products/:id/archived', { params, body: { archived: true } });
    await archiveBrand();
    expect((await list({ q: 'kettle' })).total).toBe(0);
    expect(
      (await api.call('GET /staff/products', { query: { archived: true, q: 'kettle' } })).items,
    ).toMatchObject([params]);
    await api.call('PUT /staff/products/:id/archived', { params, body: { archived: false } });
    expect((await list({ q: 'kettle' })).total).toBe(1);
    expect(await guest.call('GET /brands/:id', { params: brand })).toMatchObject({ productCount: 1 });
  });

  test('a size with an open order stays, and archiving ends the order', async () => {
    const market = await openMarket(server);
    const ask = await market.ask(seller, 200_000);
    const params = { id: market.productId };
    const body = {
      brandId: alderId,
      nameKo: null,
      nameEn: 'Held',
      category: 'sneakers' as const,
      sizes: ['250'],
    };
    expect(await refusalOf(api.call('PUT /staff/products/:id', { params, body }))).toMatchObject({
      code: 'size_in_use',
      sizes: ['270'],
    });
    const form = new FormData();
    form.append('file', new Blob([`id,sizes\n${params.id},250`]));
    expect((await api.call('POST /staff/products/import', { form })).refusals).toMatchObject([{ row: 2 }]);
    await api.call('PUT /staff/products/:id/archived', { params, body: { archived: true } });
    await server.sweep();
    expect(await orderNow(seller, ask)).toMatchObject({ status: 'cancelled' });
  });
});
