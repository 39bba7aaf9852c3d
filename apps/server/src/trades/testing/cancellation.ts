import { describe, expect, test } from 'vitest';
import { refusalOf, type TestServer } from '../../testing/index.ts';
import { matchTrade } from '../../testing/trades.ts';
import { kindsFor, statementOf } from './observe.ts';

export function testCancellation(server: TestServer): void {
  describe('cancellation by the buyer', () => {
    test('costs 5% once, tells the seller, and sends back a parcel that comes anyway', async () => {
      const trade = await matchTrade(server, { price: 101_000 });
      for (const answer of await Promise.all([trade.cancel(), trade.cancel()]))
        expect(answer).toMatchObject({ status: 'cancelled', refund: 99_000 });
      expect(await statementOf(server, trade)).toEqual(['charged 104000 refunded 99000']);
      expect(await kindsFor(trade.seller)).toContain('trade_buyer_cancelled');
      expect(await trade.receive()).toMatchObject({
        status: 'cancelled',
        returnStatus: 'due',
        penalized: false,
      });
      expect(await refusalOf(trade.receive())).toMatchObject({ code: 'wrong_state' });
    });

    test('is refused once the seller has shipped', async () => {
      const trade = await matchTrade(server);
      await trade.track();
      expect(await refusalOf(trade.cancel())).toMatchObject({ code: 'wrong_state', status: 'to_center' });
    });
  });

  describe('cancellation by staff', () => {
    test('reverses a payout that is still due, and sends the item back', async () => {
      const trade = await matchTrade(server);
      await trade.through('pass');
      expect(await trade.cancelAsStaff({ penalize: true })).toMatchObject({
        refund: 203_000,
        payout: { status: 'reversed' },
        returnStatus: 'due',
      });
      expect(await trade.standing()).toMatchObject({ owed: 3_000, pendingPayout: 0, penaltyPoints: 1 });
      expect(await trade.asBuyer()).toMatchObject({ cancelReason: 'Asked by support' });
    });

    test('turns a payout that was already sent into a debt', async () => {
      const trade = await matchTrade(server);
      await trade.through('ship');
      await trade.staff.api.call('POST /staff/payout-batches', {});
      await trade.cancelAsStaff();
      expect(await trade.standing()).toMatchObject({ owed: 193_000 });
    });

    test.each(['receive', 'ship'] as const)(
      'pays the seller and books a loss when we lose it after %s',
      async (step) => {
        const trade = await matchTrade(server);
        const losses = async () => (await trade.staff.api.call('GET /staff/money', {})).moved.losses;
        expect(await refusalOf(trade.cancelAsStaff({ ourFault: true }))).toMatchObject({
          code: 'not_shipped',
        });
        await trade.through(step);
        const before = await losses();
        expect(await trade.cancelAsStaff({ ourFault: true })).toMatchObject({
          payout: { amount: 190_000, status: 'due' },
          returnStatus: null,
        });
        expect(await statementOf(server, trade)).toEqual(['charged 203000 refunded 203000']);
        expect((await losses()) - before).toBe(203_000);
      },
    );

    test('is refused after delivery', async () => {
      const trade = await matchTrade(server);
      await trade.through('deliver');
      expect(await refusalOf(trade.cancelAsStaff())).toMatchObject({ code: 'wrong_state' });
    });
  });
}
