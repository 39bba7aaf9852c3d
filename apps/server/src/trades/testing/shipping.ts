import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@hanjeong/rules';
import { describe, expect, test } from 'vitest';
import { refusalOf, type TestServer } from '../../testing/index.ts';
import { orderNow } from '../../testing/market.ts';
import { matchTrade, TRACKING } from '../../testing/trades.ts';
import { isQueued, kindsFor, statementOf } from './observe.ts';

export function testShipping(server: TestServer): void {
  describe('shipping to the centre', () => {
    test('acceptance check 3: a missed deadline cancels, refunds and adds a penalty point', async () => {
      const trade = await matchTrade(server);
      server.clock.advance(49 * HOUR);
      await Promise.all([server.sweep(), server.sweep()]);
      expect(await trade.asBuyer()).toMatchObject({
        status: 'cancelled',
        cancelCause: 'missed_deadline',
        refund: 203_000,
      });
      expect(await statementOf(server, trade)).toEqual(['charged 203000 refunded 203000']);
      expect(await trade.seller.api.call('GET /me', {})).toMatchObject({ penaltyPoints: 1 });
      expect(await trade.market.quote()).toMatchObject({ lastSale: null });
    });

    test('the seller is reminded at 24 and 42 hours, and refused at 48 before any sweep', async () => {
      const trade = await matchTrade(server);
      const reminders: number[] = [];
      for (const hours of [23, 1, 17, 1, 5]) {
        server.clock.advance(hours * HOUR);
        await server.sweep();
        reminders.push(
          (await kindsFor(trade.seller)).filter((kind) => kind === 'trade_ship_reminder').length,
        );
      }
      expect(reminders).toEqual([0, 1, 1, 2, 2]);
      server.clock.advance(HOUR);
      expect(await refusalOf(trade.track())).toMatchObject({ code: 'deadline_passed' });
      expect(await trade.cancel()).toMatchObject({ cancelCause: 'missed_deadline', refund: 203_000 });
    });

    test('tracking of any length is taken, can be corrected until the parcel is received, and finds it', async () => {
      const trade = await matchTrade(server);
      expect(await refusalOf(trade.track({ carrier: 'cj', number: ' - ' }))).toMatchObject({
        code: 'invalid_input',
      });
      await trade.track({ carrier: 'cj', number: '77' });
      server.clock.advance(3 * DAY);
      await trade.track({ carrier: 'logen', number: '998-877-66554' });
      for (const number of ['99887 766554', trade.number.toLowerCase()])
        expect((await trade.staff.api.call('GET /staff/trades', { query: { number } })).items).toMatchObject([
          { id: trade.id },
        ]);
      await trade.receive();
      expect(await refusalOf(trade.track())).toMatchObject({ code: 'wrong_state' });
    });

    test('a parcel is overdue five business days after its tracking was first entered', async () => {
      server.clock.set('2027-04-06T10:00:00+09:00');
      const trade = await matchTrade(server);
      await trade.track();
      server.clock.set('2027-04-12T09:59:00+09:00');
      await trade.track({ ...TRACKING, carrier: 'lotte' });
      expect(await isQueued(trade, 'overdue')).toBe(false);
      server.clock.set('2027-04-12T10:00:00+09:00');
      expect(await isQueued(trade, 'overdue')).toBe(true);
      expect((await trade.staff.api.call('GET /staff/trade-queues', {})).overdue).toBeGreaterThan(0);
    });
  });

  describe('penalties', () => {
    async function banSeller() {
      const first = await matchTrade(server);
      for (let more = 0; more < 2; more++) await matchTrade(server, first);
      const ask = await first.market.ask(first.seller, 300_000);
      server.clock.advance(48 * HOUR);
      await server.sweep();
      await server.sweep();
      return { ...first, ask };
    }

    test('the third point cancels asks and bars selling for 30 days, then three points come off', async () => {
      const { market, seller, buyer, ask, standing } = await banSeller();
      const until = new Date(+server.clock.now() + 30 * DAY).toISOString();
      expect(await orderNow(seller, ask)).toMatchObject({ status: 'cancelled' });
      expect(await refusalOf(market.ask(seller, 300_000))).toMatchObject({ code: 'selling_banned', until });
      expect(await kindsFor(seller)).toContain('selling_banned');
      await market.ask(buyer, 100_000);
      expect(await market.buy(seller, 100_000)).toMatchObject({ status: 'awaiting_shipment' });
      server.clock.advance(30 * DAY - 1);
      expect(await standing()).toMatchObject({ penaltyPoints: 3, bannedUntil: until });
      server.clock.advance(1);
      await server.sweep();
      expect(await standing()).toMatchObject({ penaltyPoints: 0, bannedUntil: null });
      expect(await market.ask(seller, 300_000)).toMatchObject({ status: 'active' });
    });

    test('a waiver that brings the points under three lifts the ban', async () => {
      const { market, seller, buyer, staff } = await banSeller();
      const waive = (id: string) =>
        staff.api.call('POST /staff/sellers/:id/waive-point', {
          params: { id },
          body: { reason: 'Carrier strike' },
        });
      expect(await waive(seller.id)).toMatchObject({ penaltyPoints: 2, bannedUntil: null });
      expect(await market.ask(seller, 300_000)).toMatchObject({ status: 'active' });
      expect(await refusalOf(waive(buyer.id))).toMatchObject({ code: 'no_points' });
      expect(await refusalOf(waive(staff.id))).toMatchObject({ code: 'own_case' });
      expect(await refusalOf(waive(randomUUID()))).toMatchObject({ code: 'not_found' });
    });
  });
}
