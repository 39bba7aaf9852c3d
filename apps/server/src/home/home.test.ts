import { randomUUID } from 'node:crypto';
import { after, DAY } from '@hanjeong/rules';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { refusalOf, startTestServer } from '../testing/index.ts';
import { openMarket } from '../testing/market.ts';

const server = await startTestServer();
const { db } = server.ctx;
afterAll(() => server.stop());

const archive = (id?: string) =>
  db
    .updateTable('products')
    .set({ archivedAt: server.clock.now() })
    .$if(id !== undefined, (products) => products.where('id', '=', id ?? ''))
    .execute();
beforeEach(async () => void (await archive()));

const idsOf = (cards: { id: string }[]) => cards.map(({ id }) => id);

async function home() {
  await server.sweep();
  return server.guest.call('GET /home', {});
}

async function wishFor(productId: string, people: number) {
  for (let count = 0; count < people; count++)
    await (await server.member({ bare: true })).api.call('PUT /me/wishes', { body: { productId } });
}

async function soldBefore(sales: [size: string, price: number, daysAgo: number][]) {
  const productId = await server.product();
  await db
    .insertInto('priceTicks')
    .values(
      sales.map(([size, price, daysAgo]) => ({
        productId,
        size,
        price,
        tradedAt: after(server.clock.now(), -daysAgo * DAY),
      })),
    )
    .execute();
  return productId;
}
const thisWeek = (size: string, price: number): [string, number, number][] =>
  [0, 3, 6].map((daysAgo) => [size, price, daysAgo]);

test('an empty catalog has empty lists', async () => {
  expect(await home()).toEqual({ fast: [], rising: [], falling: [], belowRelease: [], popular: [] });
});

test('popular follows wishes, and leaves out what is archived', async () => {
  const [loved, liked, ignored, gone] = [
    await server.product(),
    await server.product(),
    await server.product(),
    await server.product(),
  ];
  await wishFor(loved, 2);
  await wishFor(liked, 1);
  await archive(gone);
  expect(idsOf((await home()).popular)).toEqual([loved, liked, ignored]);
});

test('below release price lists a product only while an ask is under it', async () => {
  const seller = await server.member();
  const [cheap, level] = [await openMarket(server), await openMarket(server)];
  await cheap.ask(seller, 138_000);
  await level.ask(seller, 139_000);
  expect((await home()).belowRelease).toMatchObject([{ id: cheap.productId, lowestAsk: 138_000 }]);
  await cheap.buy(await server.member(), 138_000);
  expect((await home()).belowRelease).toEqual([]);
});

test('the fast rail holds only stored stock, first where it is also the best price', async () => {
  const quoted = async (lowestAsk: number, fastAsk: number | null) => {
    const productId = await server.product();
    await db.insertInto('books').values({ productId, size: '270', lowestAsk, fastAsk }).execute();
    return productId;
  };
  const [best, undercut, direct] = [
    await quoted(150_000, 150_000),
    await quoted(140_000, 150_000),
    await quoted(140_000, null),
  ];
  await wishFor(undercut, 1);
  await wishFor(direct, 1);
  expect(idsOf((await home()).fast)).toEqual([best, undercut]);
});

test('movers compare a size with itself, and need three sales', async () => {
  const up = await soldBefore([['270', 100_000, 7], ['270', 500_000, 35], ...thisWeek('270', 110_000)]);
  const soaring = await soldBefore([['270', 100_000, 34], ...thisWeek('270', 150_000)]);
  const down = await soldBefore([['270', 200_000, 10], ...thisWeek('270', 150_000)]);
  await soldBefore([['250', 100_000, 10], ['280', 300_000, 10], ...thisWeek('280', 300_000)]);
  await soldBefore([['270', 100_000, 10], ...thisWeek('270', 900_000).slice(1)]);
  await soldBefore(thisWeek('270', 900_000));

  const { rising, falling } = await home();
  expect(rising).toMatchObject([
    { product: { id: soaring }, changePercent: 50, sales: 3 },
    { product: { id: up }, changePercent: 10 },
  ]);
  expect(falling).toMatchObject([{ product: { id: down }, changePercent: -25 }]);

  await db
    .updateTable('priceTicks')
    .set({ voided: true })
    .where('productId', '=', soaring)
    .where('price', '=', 100_000)
    .execute();
  expect((await home()).rising).toMatchObject([{ product: { id: up } }]);
});

test('colourways are the same model; related products are the brand and then the category', async () => {
  const named = (nameEn: string, more = {}) => server.product({ nameEn, nameKo: undefined, ...more });
  const white = await named('Northfield Court Low White');
  const black = await named('Northfield Court Low Black');
  const yellow = await named('Northfield Court Low Yellow');
  const high = await named('Northfield Court High White');
  const rival = await named('Velota Court Low Black', { brand: { nameEn: 'Velota' } });
  await named('Northfield Court Low Navy', { category: 'figure' });
  await archive(await named('Northfield Court Low Red'));

  const { colourways, related } = await server.guest.call('GET /products/:id/related', {
    params: { id: white },
  });
  expect(idsOf(colourways).sort()).toEqual([black, yellow].sort());
  expect(idsOf(related)).toEqual([high, rival]);
  expect(
    await refusalOf(server.guest.call('GET /products/:id/related', { params: { id: randomUUID() } })),
  ).toMatchObject({ code: 'not_found' });
});
