import { randomUUID } from 'node:crypto';
import { ApiError } from '@hanjeong/client';
import type { Order } from '@hanjeong/contract';
import type { Member } from '@hanjeong/testing';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { seededRandom } from '../demo/random.ts';
import { auditBooks } from '../operations/index.ts';
import { onPostgres, startTestServer, type TestServer } from '../testing/index.ts';
import {
  cancel,
  cardStatement,
  marketProblems,
  memberPayingWith,
  openMarket,
  reprice,
} from '../testing/market.ts';

/** An answer, or the code of a refusal. A server error fails the test. */
const outcomeOf = <T>(request: Promise<T>) =>
  request.catch((error: unknown) => {
    if (error instanceof ApiError && error.status >= 400 && error.status < 500) return error.code;
    throw error;
  });

// The embedded store has one connection, so it cannot show a race.
describe.runIf(onPostgres)('on PostgreSQL', () => {
  let server: TestServer;
  const members = async (count: number) => {
    const made: Member[] = [];
    while (made.length < count)
      made.push(...(await Promise.all(Array.from({ length: 10 }, () => server.member()))));
    return made;
  };
  const statementsOf = async (payers: Member[]) =>
    (await Promise.all(payers.map((payer) => cardStatement(server, payer)))).flat().sort();

  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.stop());
  afterEach(async () => {
    await server.sweep();
    expect(server.logLines.filter((line) => line.includes('"level":50'))).toEqual([]);
    expect([...(await marketProblems(server)), ...(await auditBooks(server.ctx))]).toEqual([]);
  });

  test('200 buyers racing for 10 asks make 10 trades and 10 charges, at the lowest prices, oldest first', async () => {
    const [market, seller, buyers] = await Promise.all([openMarket(server), server.member(), members(200)]);
    const asks: Order[] = [];
    for (const thousands of [204, 200, 203, 200, 201, 204, 202, 201, 203, 202, 204, 300])
      asks.push(await market.ask(seller, thousands * 1000));
    await reprice(seller, asks[0] as Order, 205_000);
    const inLine = asks.slice(1, 11).sort((one, other) => one.price - other.price);

    const outcomes = await Promise.all(buyers.map((buyer) => outcomeOf(market.buy(buyer, 204_000))));

    const trades = outcomes.filter((outcome) => typeof outcome !== 'string');
    expect(trades.map(({ askId }) => askId).sort()).toEqual(inLine.map(({ id }) => id).sort());
    expect(outcomes.filter((outcome) => outcome === 'price_changed')).toHaveLength(190);
    expect(await statementsOf(buyers)).toEqual(inLine.map(({ price }) => `charged ${price + 3000}`));
  });

  test('fewer racing buyers than asks take exactly the front of the line', async () => {
    const [market, seller, buyers] = await Promise.all([openMarket(server), server.member(), members(10)]);
    const asks: Order[] = [];
    for (let index = 0; index < 24; index++)
      asks.push(await market.ask(seller, 200_000 + (index % 3) * 1000));
    const front = asks.sort((one, other) => one.price - other.price).slice(0, 10);

    const trades = await Promise.all(buyers.map((buyer) => market.buy(buyer, 300_000)));

    expect(trades.map(({ askId }) => askId).sort()).toEqual(front.map(({ id }) => id).sort());
  });

  test('20 concurrent copies of one request make one trade', async () => {
    const [market, seller, buyer] = await Promise.all([openMarket(server), server.member(), server.member()]);
    for (let count = 0; count < 3; count++) await market.ask(seller, 200_000);
    const key = randomUUID();

    const outcomes = await Promise.all(
      Array.from({ length: 20 }, () => outcomeOf(market.buy(buyer, 200_000, { key }))),
    );

    const trade = await market.buy(buyer, 200_000, { key });
    for (const outcome of outcomes) expect([trade, 'in_progress']).toContainEqual(outcome);
    expect((await buyer.api.call('GET /trades', {})).items).toHaveLength(1);
    expect(await cardStatement(server, buyer)).toEqual(['charged 203000']);
  });

  test('a crowd that bids, asks, reprices, cancels and trades at once never crosses the book', async () => {
    const market = await openMarket(server);
    const crowd = await members(10);
    for (const card of ['declines', 'failsCapture', 'timesOutAfter'] as const)
      crowd.push(await memberPayingWith(server, card));
    let trades = 0;

    await Promise.all(
      crowd.map(async (member, seed) => {
        const random = seededRandom(seed);
        const own: Order[] = [];
        for (let turn = 0; turn < 30; turn++) {
          const price = random.int(195, 205) * 1000;
          const order = own.at(-1);
          const action = random.pick<() => Promise<unknown>>([
            async () => own.push(await market.ask(member, price)),
            async () => own.push(await market.bid(member, price)),
            () => market.buy(member, price).then(() => trades++),
            () => market.sell(member, price).then(() => trades++),
            async () => order && reprice(member, order, price),
            async () => order && cancel(member, order),
            () => server.sweep('follow up payments', 'settle checkouts', 'follow sales'),
          ]);
          await outcomeOf(action());
          if (turn % 10 === 0) expect(await marketProblems(server)).toEqual([]);
        }
      }),
    );

    expect(trades).toBeGreaterThan(0);
  });
});
