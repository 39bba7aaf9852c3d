import { randomUUID } from 'node:crypto';
import { allChecksMet, DAY } from '@hanjeong/rules';
import { describe, expect, test } from 'vitest';
import { refusalOf, type TestServer } from '../../testing/index.ts';
import { openMarket } from '../../testing/market.ts';
import { handle } from '../../testing/trades.ts';
import { isQueued } from './observe.ts';

/** A unit that was stored `days` ago, listed and bought now. */
async function matchFastTrade(server: TestServer, price: number, days: number) {
  const market = await openMarket(server);
  const [buyer, seller, staff] = [await server.member(), await server.member(), await server.staff()];
  const { productId, size } = market;
  const request = await seller.api.call('POST /storage-requests', {
    key: randomUUID(),
    body: { items: [{ productId, size, quantity: 1 }] },
  });
  await staff.api.call('POST /staff/storage-requests/:id/receive', { params: { id: request.id } });
  const unit = async () => (await seller.api.call('GET /storage-units', {})).items[0];
  const unitId = (await unit())?.id ?? '';
  await staff.api.call('POST /staff/storage-units/:id/inspection', {
    params: { id: unitId },
    body: { result: 'pass', checklist: allChecksMet('sneakers'), location: 'A-1' },
  });
  await server.ctx.db
    .updateTable('storageUnits')
    .set({ storedAt: new Date(+server.clock.now() - days * DAY) })
    .where('id', '=', unitId)
    .execute();
  await market.ask(seller, price, { storageUnitId: unitId });
  return { unit, ...handle(await market.buy(buyer, price, { fast: true }), { buyer, seller, staff }) };
}

export function testFastTrades(server: TestServer): void {
  describe('a fast trade', () => {
    test('shows the intake inspection, is paid out at the match less storage, and ships before it is delivered', async () => {
      const trade = await matchFastTrade(server, 150_000, 35);
      expect(await trade.asBuyer()).toMatchObject({
        status: 'shipping_to_buyer',
        fastDelivery: true,
        inspection: { result: 'pass' },
      });
      expect(await trade.asSeller()).toMatchObject({
        sellerFee: 5_200,
        storageFee: 500,
        payout: { amount: 144_300, status: 'due' },
      });
      expect(await refusalOf(trade.cancel())).toMatchObject({ code: 'wrong_state' });
      expect(await refusalOf(trade.deliver())).toMatchObject({ code: 'not_shipped' });
      expect(await isQueued(trade, 'to_ship')).toBe(true);
      await trade.ship();
      expect(await trade.deliver()).toMatchObject({ status: 'delivered' });
    });

    test('leaves a debt when storage cost more than the sale, and cancelling it puts the unit back', async () => {
      const trade = await matchFastTrade(server, 10_000, 100);
      expect(await trade.asSeller()).toMatchObject({ storageFee: 7_000, payout: { amount: 0 } });
      expect(await trade.standing()).toMatchObject({ owed: 2_000 });
      expect(await trade.cancelAsStaff()).toMatchObject({ returnStatus: null });
      expect(await trade.unit()).toMatchObject({ status: 'stored', accruedFee: 7_000 });
      expect(await trade.standing()).toMatchObject({ owed: 0 });
    });
  });
}
