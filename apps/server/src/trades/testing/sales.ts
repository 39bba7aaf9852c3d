import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { refusalOf, type TestServer } from '../../testing/index.ts';
import { openMarket } from '../../testing/market.ts';
import { handle } from '../../testing/trades.ts';

export function testSales(server: TestServer): void {
  describe('sales and the chart', () => {
    test('follow period and size, leave out cancelled sales, and keep to KST days', async () => {
      const market = await openMarket(server);
      async function sell(time: string, size: string, price: number) {
        server.clock.set(time);
        const [buyer, seller] = [await server.member(), await server.member()];
        await market.ask(seller, price, { size });
        return handle(await market.buy(buyer, price, { size }), { buyer, seller, staff: seller });
      }
      const oldest = await sell('2028-01-10T12:00:00+09:00', '270', 90_000);
      await oldest.track();
      await (await sell('2029-03-01T23:59:00+09:00', '270', 100_000)).track();
      await (await sell('2029-03-02T00:00:00+09:00', '270', 110_000)).track();
      await (await sell('2029-03-02T09:00:00+09:00', '260', 125_000)).track();
      await (await sell('2029-03-02T10:00:00+09:00', '260', 900_000)).cancel();
      const params = { id: market.productId };
      const chart = (query: { period: '1M' | 'all'; size?: string }) =>
        server.guest.call('GET /products/:id/chart', { params, query });
      expect((await chart({ period: '1M' })).points).toEqual([
        { day: '2029-03-01', price: 100_000, sales: 1 },
        { day: '2029-03-02', price: 117_500, sales: 2 },
      ]);
      expect((await chart({ period: '1M', size: '260' })).points).toEqual([
        { day: '2029-03-02', price: 125_000, sales: 1 },
      ]);
      expect(await chart({ period: 'all' })).toEqual({
        daysPerPoint: 2,
        points: [
          { day: '2028-01-10', price: 90_000, sales: 1 },
          { day: '2029-03-01', price: 111_667, sales: 3 },
        ],
      });
      const page = await server.guest.call('GET /products/:id/sales', { params, query: { limit: 3 } });
      const rest = await server.guest.call('GET /products/:id/sales', {
        params,
        query: { cursor: page.nextCursor ?? '' },
      });
      expect([...page.items, ...rest.items].map(({ price }) => price)).toEqual([
        125_000, 110_000, 100_000, 90_000,
      ]);
      expect(
        await refusalOf(server.guest.call('GET /products/:id/chart', { params: { id: randomUUID() } })),
      ).toMatchObject({ code: 'not_found' });

      const staff = await server.staff();
      await handle(oldest, { ...oldest, staff }).cancelAsStaff();
      await sell('2029-03-02T11:00:00+09:00', '250', 140_000);
      expect((await chart({ period: 'all' })).points).toEqual([
        { day: '2029-03-01', price: 100_000, sales: 1 },
        { day: '2029-03-02', price: 125_000, sales: 3 },
      ]);
    });
  });
}
