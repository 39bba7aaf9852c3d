import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { clientOf, HANJEONG, queryOnce, spawnServer, startCluster } from '@hanjeong/testing';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { migrations } from '../../migrations/index.ts';
import { auditBooks } from '../../operations/index.ts';
import { onPostgres, scratchStore, startTestServer } from '../index.ts';
import { openMarket } from '../market.ts';

describe.skipIf(!onPostgres)('three server processes on one PostgreSQL', () => {
  let cluster, store, servers, fixtures;
  beforeAll(async () => {
    cluster = await startCluster();
    store = await scratchStore(cluster.url);
    const settings = { ...store.settings, TRUSTED_PROXIES: '127.0.0.1', LOG_LEVEL: 'error' };
    servers = await Promise.all([1, 2, 3].map(() => spawnServer([HANJEONG, 'serve', '--sandbox'], settings)));
    fixtures = await startTestServer({ settings: store.settings });
    fixtures.clock.set(new Date());
  });
  afterAll(async () => {
    await Promise.all([fixtures, ...servers].map((server) => server.stop()));
    await store.remove();
    cluster.remove();
  });

  const rows = (text, ...values) => queryOnce(store.settings.DATABASE_URL, text, values);
  const via = (index, member) => ({ ...member, api: clientOf(servers[index % 3].url, member.tokens) });
  const memberOn = async (index) => via(index, await fixtures.member());

  function watchOn(index, productId) {
    const socket = io(servers[index].url, {
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: 1_000,
    });
    onTestFinished(() => void socket.close());
    let latest;
    socket
      .on('connect', () => socket.emit('watch', { productId }))
      .on('quotes', ({ quotes }) => (latest = quotes));
    return () => latest?.find(({ size }) => size === '270');
  }

  test('started together, they ran each migration once', async () => {
    expect((await rows('select name from kysely_migration order by name')).map(({ name }) => name)).toEqual(
      Object.keys(migrations),
    );
  });

  test('200 buyers racing for 10 asks make 10 trades, and 21 copies of a request make one', async () => {
    const market = await openMarket(fixtures);
    const seller = await memberOn(0);
    for (let count = 0; count < 10; count += 1) await market.ask(seller, 200_000);
    const buyers = await Promise.all(Array.from({ length: 200 }, (_, index) => memberOn(index)));
    const body = {
      action: 'buy',
      productId: market.productId,
      size: market.size,
      price: 200_000,
      noticeAccepted: true,
    };
    const buy = ({ api }, key = randomUUID()) =>
      api.call('POST /trades', { key, body, timeout: 60_000 }).then(
        () => 'bought',
        ({ code }) => code,
      );
    const outcomes = await Promise.all(buyers.map((buyer) => buy(buyer)));
    expect(outcomes.filter((outcome) => outcome !== 'price_changed')).toEqual(Array(10).fill('bought'));

    for (let count = 0; count < 2; count += 1) await market.ask(seller, 200_000);
    await Promise.all(Array.from({ length: 21 }, (_, index) => buy(via(index, buyers[0]), 'one-key')));
    expect(await rows('select from trades where product_id = $1', market.productId)).toHaveLength(11);
    expect(await rows(`select from sandbox_payments where state = 'charged'`)).toHaveLength(11);
    expect(await auditBooks(fixtures.ctx)).toEqual([]);
  });

  test('a watcher on one sees a trade made on the others', async () => {
    const market = await openMarket(fixtures);
    const quote = watchOn(0, market.productId);
    await expect.poll(quote).toMatchObject({ lowestAsk: null });
    await market.ask(await memberOn(1), 200_000);
    await expect.poll(quote).toMatchObject({ lowestAsk: 200_000 });
    await market.buy(await memberOn(2), 200_000);
    await expect.poll(quote).toMatchObject({ lowestAsk: null, lastSale: 200_000 });
  });

  test('work that falls due is done once', async () => {
    const market = await openMarket(fixtures);
    const [seller, buyer] = [await memberOn(0), await memberOn(1)];
    for (let count = 0; count < 2; count += 1) {
      await market.ask(seller, 200_000);
      await market.buy(buyer, 200_000);
    }
    for (let count = 0; count < 20; count += 1) await market.bid(buyer, 100_000);
    await rows(
      `update orders set expires_at = now() where product_id = $1 and status = 'active'`,
      market.productId,
    );
    await rows(
      `update trades set seller_ship_deadline = now() - interval '1 minute', next_check_at = now() where product_id = $1`,
      market.productId,
    );
    const done = async () => ({
      expiries: (
        await rows(
          `select sum(count)::int as count from notifications where user_id = $1 and kind like '%expired%'`,
          buyer.id,
        )
      )[0].count,
      refunds: (
        await rows(
          'select from refunds join trades using (payment_id) where product_id = $1',
          market.productId,
        )
      ).length,
      points: (await seller.api.call('GET /me')).penaltyPoints,
    });
    await expect.poll(done, { timeout: 90_000 }).toEqual({ expiries: 20, refunds: 2, points: 2 });
    await fixtures.sweep();
    expect(await done()).toEqual({ expiries: 20, refunds: 2, points: 2 });
  });

  test('a rate limit is shared, and counts the client that the trusted proxy names', async () => {
    const join = async (index, client) =>
      (
        await fetch(`${servers[index % 3].url}/sandbox/accounts`, {
          method: 'POST',
          headers: { 'x-forwarded-for': client },
        })
      ).status;
    const statuses = [];
    for (let index = 0; index < 32; index += 1) statuses.push(await join(index, '203.0.113.7'));
    expect(statuses).toEqual([...Array(30).fill(200), 429, 429]);
    expect(await join(0, '203.0.113.8')).toBe(200);
  });

  test('while PostgreSQL restarts under load they answer 503, then recover by themselves, live prices too', async () => {
    const market = await openMarket(fixtures);
    const quote = watchOn(0, market.productId);
    const sellers = await Promise.all([0, 1, 2, 3, 4, 5].map(memberOn));
    const answers = [];
    let running = true;
    const load = sellers.map(async (seller) => {
      for (let count = 0; running && count < 5_000; count += 1) {
        answers.push(
          await market.ask(seller, 300_000).then(
            () => 200,
            ({ status }) => status,
          ),
        );
        await sleep(10);
      }
    });
    await expect.poll(quote).toMatchObject({ lowestAsk: 300_000 });
    cluster.stop();
    await expect.poll(() => answers.at(-1)).toBe(503);
    expect((await fetch(`${servers[0].url}/ready`)).status).toBe(503);
    cluster.start();
    await expect.poll(() => answers.slice(-20)).toEqual(Array(20).fill(200));
    running = false;
    await Promise.all(load);
    expect([...new Set(answers)].sort()).toEqual([200, 503]);

    await market.ask(sellers[1], 250_000);
    await expect.poll(quote).toMatchObject({ lowestAsk: 250_000 });
    expect(await auditBooks(fixtures.ctx)).toEqual([]);
  });
});
