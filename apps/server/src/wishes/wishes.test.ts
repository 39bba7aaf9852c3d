import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@hanjeong/contract';
import { MAX_WISHES } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import { afterAll, expect, test } from 'vitest';
import { refusalOf, startTestServer } from '../testing/index.ts';
import { inboxOf, openMarket } from '../testing/market.ts';
import { eraseWishesData } from './index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const wish = ({ api }: Member, body: RequestOf<'PUT /me/wishes'>['body']) =>
  api.call('PUT /me/wishes', { body });
const wishlistOf = async ({ api }: Member) => (await api.call('GET /me/wishes', {})).items;

async function alertsOf(member: Member) {
  await server.sweep();
  return (await inboxOf(member)).filter(({ kind }) => kind === 'wish_target_reached');
}

test("a wish shows its size's price, and saving it again changes it in place", async () => {
  const [buyer, seller, market] = [await server.member(), await server.member(), await openMarket(server)];
  const { productId } = market;
  await market.ask(seller, 200_000);
  await market.ask(seller, 170_000, { size: '250' });
  await Promise.all([wish(buyer, { productId }), wish(buyer, { productId })]);
  await wish(buyer, { productId, size: '270' });
  await wish(buyer, { productId, size: '270', targetPrice: 150_000 });
  expect(await wishlistOf(buyer)).toMatchObject([
    { size: '270', targetPrice: 150_000, product: { lowestAsk: 200_000 } },
    { size: null, targetPrice: null, product: { lowestAsk: 170_000 } },
  ]);

  const first = await buyer.api.call('GET /me/wishes', { query: { productId, limit: 1 } });
  const second = await buyer.api.call('GET /me/wishes', {
    query: { limit: 1, cursor: first.nextCursor ?? '' },
  });
  expect(second).toMatchObject({ items: [{ size: null }], nextCursor: null });
});

test('only its owner sees or removes a wish', async () => {
  const [owner, other] = [await server.member(), await server.member()];
  const { id } = await wish(owner, { productId: await server.product() });
  expect(await wishlistOf(other)).toEqual([]);
  await other.api.call('DELETE /me/wishes/:id', { params: { id } });
  await eraseWishesData(server.ctx, other.id);
  expect(await wishlistOf(owner)).toHaveLength(1);
  await owner.api.call('DELETE /me/wishes/:id', { params: { id } });
  expect(await wishlistOf(owner)).toEqual([]);
  expect(await refusalOf(server.guest.call('GET /me/wishes', {}))).toMatchObject({ httpStatus: 401 });
});

test('an unknown product or size and an impossible target are refused', async () => {
  const [member, productId] = [await server.member(), await server.product()];
  expect(await refusalOf(wish(member, { productId: randomUUID() }))).toMatchObject({ code: 'not_found' });
  for (const wrong of [{ size: 'XL' }, { size: '' }, { targetPrice: 9_000 }, { targetPrice: 150_500 }])
    expect(await refusalOf(wish(member, { productId, ...wrong }))).toMatchObject({ code: 'invalid_input' });
  expect(await wishlistOf(member)).toEqual([]);
});

test('an archived product stays on the list, marked, and takes no new wish', async () => {
  const [member, productId] = [await server.member(), await server.product()];
  await wish(member, { productId });
  await server.ctx.db
    .updateTable('products')
    .set({ archivedAt: server.clock.now() })
    .where('id', '=', productId)
    .execute();
  expect(await wishlistOf(member)).toMatchObject([{ archived: true }]);
  expect(await refusalOf(wish(member, { productId, size: '270' }))).toMatchObject({ code: 'not_found' });
});

test('a full wishlist refuses a new wish and still lets one be changed', async () => {
  const [member, productId] = [await server.member(), await server.product()];
  await wish(member, { productId });
  const filler = { userId: member.id, productId, createdAt: server.clock.now() };
  await server.ctx.db
    .insertInto('wishes')
    .values(
      Array.from({ length: MAX_WISHES - 2 }, (_, index) => ({
        ...filler,
        id: randomUUID(),
        size: `old ${index}`,
      })),
    )
    .execute();
  await wish(member, { productId, size: '260' });
  expect(await refusalOf(wish(member, { productId, size: '270' }))).toMatchObject({ code: 'wishlist_full' });
  expect(await wish(member, { productId, targetPrice: 99_000 })).toMatchObject({ targetPrice: 99_000 });
});

test('a target speaks once when an ask of its size reaches it, and again only when changed', async () => {
  const [buyer, seller, market] = [await server.member(), await server.member(), await openMarket(server)];
  const wanted = { productId: market.productId, size: '270', targetPrice: 150_000 };
  await wish(buyer, wanted);
  await market.ask(seller, 151_000);
  await market.ask(seller, 120_000, { size: '250' });
  await market.ask(buyer, 140_000);
  expect(await alertsOf(buyer)).toEqual([]);

  await market.ask(seller, 150_000);
  expect(await alertsOf(buyer)).toMatchObject([
    {
      link: `/products/${market.productId}`,
      body: 'Northfield Court Low White (270) is listed at ₩150,000.',
    },
  ]);

  await market.ask(seller, 130_000);
  await wish(buyer, wanted);
  expect(await alertsOf(buyer)).toHaveLength(1);
  await wish(buyer, { ...wanted, targetPrice: 130_000 });
  expect(await alertsOf(buyer)).toHaveLength(2);
});

test('a target for any size names the cheapest size, once, however many sweeps run', async () => {
  const [buyer, seller, market] = [await server.member(), await server.member(), await openMarket(server)];
  await market.ask(seller, 145_000);
  await market.ask(seller, 120_000, { size: '250' });
  await server.sweep();
  await wish(buyer, { productId: market.productId, targetPrice: 150_000 });
  await Promise.all([1, 2, 3].map(() => server.sweep('announce reached targets')));
  expect((await alertsOf(buyer)).map(({ body }) => body)).toEqual([
    'Northfield Court Low White (250) is listed at ₩120,000.',
  ]);
});
