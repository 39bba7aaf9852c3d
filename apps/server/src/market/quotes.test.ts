import { randomUUID } from 'node:crypto';
import type { LiveQuotes } from '@hanjeong/contract';
import { allChecksMet, DAY, MINUTE } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import { io, type Socket } from 'socket.io-client';
import { afterAll, afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../start-server.ts';
import { onPostgres, refusalOf, startTestServer } from '../testing/index.ts';
import { cancel, marketProblems, memberPayingWith, openMarket, orderNow } from '../testing/market.ts';
import { watchedProductIds } from './live-quotes.ts';

const server = await startTestServer();
let market: Awaited<ReturnType<typeof openMarket>>;
let buyer: Member, seller: Member;
let params: { id: string };

afterAll(() => server.stop());
beforeEach(async () => {
  [market, buyer, seller] = await Promise.all([openMarket(server), server.member(), server.member()]);
  params = { id: market.productId };
});
afterEach(async () => expect(await marketProblems(server)).toEqual([]));

async function sellAt(price: number, size = '270') {
  server.clock.advance(MINUTE);
  await market.ask(seller, price, { size });
  return market.buy(buyer, price, { size });
}

async function watch(socket: Socket = server.socket()) {
  const received: LiveQuotes[] = [];
  socket.on('quotes', (quotes: LiveQuotes) => received.push(quotes));
  await socket.emitWithAck('watch', { productId: market.productId });
  return { socket, received, latest: () => received.at(-1)?.quotes.find(({ size }) => size === '270') };
}

describe('a product', () => {
  test('has a quote for every size, in its own order', async () => {
    const { quotes, imageUrls, version } = await market.product();
    expect(quotes.map(({ size, lowestAsk }) => [size, lowestAsk])).toEqual(
      ['250', '260', '270', '280'].map((size) => [size, null]),
    );
    expect({ imageUrls, version }).toEqual({ imageUrls: ['/drawings/sneakers'], version: 0 });
    const unknown = server.guest.call('GET /products/:id', { params: { id: randomUUID() } });
    expect(await refusalOf(unknown)).toMatchObject({ httpStatus: 404 });
  });

  test('compares the last sale with the one before in its size, and forgets a cancelled one', async () => {
    await sellAt(200_000);
    await sellAt(500_000, '280');
    const second = await sellAt(210_000);
    const third = await sellAt(189_000);
    expect(await market.quote()).toMatchObject({ lastSale: 189_000, change: -21_000, changePercent: -10 });
    await server.sweep();
    const before = await market.product();

    await buyer.api.call('POST /trades/:id/cancel', { params: { id: third.id } } as never);

    const after = await market.product();
    expect(after.quotes[2]).toMatchObject({
      lastSale: 210_000,
      changePercent: 5,
      lastSaleAt: second.createdAt,
    });
    expect(after.version).toBeGreaterThan(before.version);
    await server.sweep();
    expect(await market.product()).toEqual(after);
  });

  test('lists its orders by price level, a page at a time', async () => {
    for (const [price, size] of [
      [210_000, '270'],
      [200_000, '280'],
      [200_000, '270'],
      [200_000, '270'],
    ] as const)
      await market.ask(seller, price, { size });
    for (const price of [100_000, 120_000]) await market.bid(buyer, price);
    const levels = (side: 'asks' | 'bids', query: object) =>
      server.guest.call(`GET /products/:id/${side}`, { params, query });

    const first = await levels('asks', { limit: 1 });
    const rest = await levels('asks', { cursor: first.nextCursor });
    expect([...first.items, ...rest.items]).toEqual([
      { size: '270', price: 200_000, quantity: 2, fast: false },
      { size: '280', price: 200_000, quantity: 1, fast: false },
      { size: '270', price: 210_000, quantity: 1, fast: false },
    ]);
    expect((await levels('asks', { size: '280' })).items).toHaveLength(1);
    expect((await levels('bids', {})).items.map(({ price }) => price)).toEqual([120_000, 100_000]);
  });

  test('tells a typed price its place in line and the recent sales that meet it', async () => {
    await sellAt(150_000);
    server.clock.advance(30 * DAY);
    for (const price of [180_000, 190_000, 200_000]) await sellAt(price);
    const oldest = await market.bid(buyer, 190_000);
    for (const price of [190_000, 195_000, 170_000]) await market.bid(buyer, price);
    const outlook = (side: 'ask' | 'bid', price: number, orderId?: string) =>
      server.guest.call('GET /products/:id/outlook', {
        params,
        query: { side, size: '270', price, orderId },
      });

    expect(await outlook('bid', 190_000)).toEqual({ placeInLine: 4, recentSales: 3, salesThatMeet: 2 });
    expect(await outlook('bid', 190_000, oldest.id)).toMatchObject({ placeInLine: 2 });
    expect(await outlook('bid', 180_000, oldest.id)).toMatchObject({ placeInLine: 3 });
    expect(await outlook('ask', 200_000)).toEqual({ placeInLine: 1, recentSales: 3, salesThatMeet: 1 });
  });
});

describe('a watcher', () => {
  test('gets a snapshot, then asks, bids and sales with versions that never fall', async () => {
    await market.ask(seller, 210_000);
    const { received, latest, socket } = await watch();
    expect(latest()).toMatchObject({ lowestAsk: 210_000 });

    await market.bid(buyer, 150_000);
    await sellAt(200_000);

    await expect.poll(latest).toMatchObject({ lowestAsk: 210_000, highestBid: 150_000, lastSale: 200_000 });
    const versions = received.map(({ version }) => version);
    expect(versions).toEqual(versions.toSorted((one, other) => one - other));
    await socket.emitWithAck('unwatch', { productId: market.productId });
    expect(watchedProductIds(server.ctx)).not.toContain(market.productId);
  });

  test('gets a burst as a few messages, ending in its final state', async () => {
    const { received, latest } = await watch();
    await market.ask(seller, 200_000);
    for (let count = 0; count < 500; count++) server.ctx.signals.send(['quotes', market.productId]);
    await market.ask(seller, 190_000);
    await expect.poll(latest).toMatchObject({ lowestAsk: 190_000 });
    expect(received.length).toBeLessThanOrEqual(5);
  });

  test('keeps its 20 newest watches, and none of unknown products', async () => {
    const { socket } = await watch();
    const unknown = randomUUID();
    socket.emit('watch', { productId: 42 });
    await socket.emitWithAck('watch', { productId: unknown });
    for (let count = 0; count < 19; count++)
      await socket.emitWithAck('watch', { productId: await server.product() });
    expect(watchedProductIds(server.ctx)).toContain(market.productId);
    await socket.emitWithAck('watch', { productId: await server.product() });
    expect(watchedProductIds(server.ctx)).not.toContain(market.productId);
    expect(watchedProductIds(server.ctx)).not.toContain(unknown);
  });

  test.runIf(onPostgres)('on another server hears the change', async () => {
    const settings = { ...server.ctx.settings, PORT: 0, LOG_LEVEL: 'error' as const };
    const other = await startServer({ settings, mode: 'sandbox', clock: server.clock, timedSweeps: false });
    const { socket, latest } = await watch(io(other.url, { transports: ['websocket'] }));
    onTestFinished(async () => void (socket.close(), await other.stop()));
    await market.ask(seller, 200_000);
    await expect.poll(latest).toMatchObject({ lowestAsk: 200_000 });
  });
});

describe('stored units', () => {
  async function store(quantity: number): Promise<string[]> {
    const { api } = await server.staff();
    const items = [{ productId: market.productId, size: '270', quantity }];
    const request = {
      params: await seller.api.call('POST /storage-requests', { key: randomUUID(), body: { items } }),
    };
    await api.call('POST /staff/storage-requests/:id/receive', request);
    const { units } = await api.call('GET /staff/storage-requests/:id', request);
    const body = { result: 'pass', checklist: allChecksMet('sneakers'), location: 'A-01' } as const;
    for (const { id } of units)
      await api.call('POST /staff/storage-units/:id/inspection', { params: { id }, body });
    return units.map(({ id }) => id);
  }
  const statusOf = async (id = '') =>
    (await seller.api.call('GET /storage-units/:id', { params: { id } })).status;
  const bulk = async (who: Member, items: { storageUnitId?: string; price: number }[]) =>
    (await who.api.call('POST /asks/bulk', { key: randomUUID(), body: { items: items as never } })).results;

  test('quote a fast price of their own, and only they fill a fast purchase', async () => {
    const [storageUnitId] = await store(1);
    await market.ask(seller, 190_000);
    const ask = await market.ask(seller, 200_000, { storageUnitId });
    expect(ask).toMatchObject({ source: 'storage', storageUnitId });
    expect(await market.quote()).toMatchObject({ lowestAsk: 190_000, fastAsk: 200_000 });
    expect(await refusalOf(market.ask(seller, 220_000, { storageUnitId }))).toMatchObject({
      code: 'unit_unavailable',
    });

    expect(await refusalOf(market.buy(buyer, 190_000, { fast: true }))).toMatchObject({ price: 200_000 });
    expect(await market.buy(buyer, 200_000, { fast: true })).toMatchObject({
      askId: ask.id,
      fastDelivery: true,
    });
    expect(await refusalOf(market.buy(buyer, 200_000, { fast: true }))).toMatchObject({ price: null });
  });

  test('go back on the shelf when their ask is cancelled or expires, and list only in their own size', async () => {
    const [storageUnitId] = await store(1);
    await cancel(seller, await market.ask(seller, 200_000, { storageUnitId }));
    await market.ask(seller, 200_000, { storageUnitId, expiresInDays: 1 });
    server.clock.advance(DAY);
    await server.sweep('expire orders');
    expect(await refusalOf(market.ask(seller, 200_000, { storageUnitId, size: '280' }))).toMatchObject({
      code: 'unit_unavailable',
    });
    expect(await statusOf(storageUnitId)).toBe('stored');
  });

  test('sell fast to a bid, listed or not, and stay as they were if the capture fails', async () => {
    const [listed, shelved] = await store(2);
    const ask = await market.ask(seller, 300_000, { storageUnitId: listed });
    const payer = await memberPayingWith(server, 'failsCapture');
    for (const storageUnitId of [listed, shelved]) {
      await market.bid(payer, 150_000);
      expect(await refusalOf(market.sell(seller, 150_000, { storageUnitId }))).toMatchObject({ price: null });
    }
    expect(await market.quote()).toMatchObject({ fastAsk: 300_000 });

    for (const storageUnitId of [listed, shelved]) {
      await market.bid(buyer, 150_000);
      const trade = await market.sell(seller, 150_000, { storageUnitId });
      expect(trade).toMatchObject({ status: 'shipping_to_buyer', fastDelivery: true, price: 150_000 });
      expect(await statusOf(storageUnitId)).toBe('sold');
    }
    expect(await orderNow(seller, ask)).toMatchObject({ status: 'matched', price: 150_000 });
  });

  test('are listed and repriced in bulk, and a row that would cross is reported, not sold', async () => {
    const [fresh, moved, same, crossing] = await store(4);
    await bulk(
      seller,
      [moved, same].map((storageUnitId) => ({ storageUnitId, price: 250_000 })),
    );
    await market.bid(buyer, 150_000);

    const results = await bulk(seller, [
      { storageUnitId: fresh, price: 210_000 },
      { storageUnitId: moved, price: 200_000 },
      { storageUnitId: same, price: 250_000 },
      { storageUnitId: crossing, price: 140_000 },
      { storageUnitId: randomUUID(), price: 200_000 },
    ]);

    expect(results.map(({ outcome, bidPrice }) => [outcome, bidPrice])).toEqual([
      ['listed', null],
      ['repriced', null],
      ['unchanged', null],
      ['crosses_book', 150_000],
      ['unavailable', null],
    ]);
    expect(await statusOf(crossing)).toBe('stored');
    expect(await market.quote()).toMatchObject({ fastAsk: 200_000, highestBid: 150_000 });
    expect((await market.buy(buyer, 200_000)).askId).toBe(results[1]?.askId);
    expect(await refusalOf(bulk(buyer, [{ storageUnitId: fresh, price: 200_000 }]))).toMatchObject({
      code: 'storage_sellers_only',
    });
  });
});
