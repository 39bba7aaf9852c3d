import { allChecksMet } from '@hanjeong/rules';
import { describe, expect, test } from 'vitest';
import { refusalOf, uploadPhoto, type TestServer } from '../../testing/index.ts';
import { openMarket } from '../../testing/market.ts';
import { handle, matchTrade } from '../../testing/trades.ts';
import { walkList } from '../../testing/walk-list.ts';
import { isQueued, kindsFor, statementOf } from './observe.ts';

export function testDirectTrades(server: TestServer): void {
  describe('a direct trade', () => {
    test('goes from the match to delivery, and pays out at the pass', async () => {
      const trade = await matchTrade(server);
      expect(await trade.track({ carrier: 'cj', number: ' 1234-5678 9012' })).toMatchObject({
        status: 'to_center',
        inboundTracking: '123456789012',
      });
      expect(await isQueued(trade, 'incoming')).toBe(true);
      expect(await trade.receive()).toMatchObject({ status: 'inspecting', payout: null });
      await trade.pass([await uploadPhoto(trade.staff)]);
      expect(await trade.asSeller()).toMatchObject({
        status: 'passed',
        sellerFee: 10_000,
        payout: { amount: 190_000, status: 'due' },
      });
      expect(await refusalOf(trade.deliver())).toMatchObject({ code: 'wrong_state' });
      await trade.ship();
      expect(await isQueued(trade, 'to_deliver')).toBe(true);
      await trade.deliver();
      expect(await trade.asBuyer()).toMatchObject({
        status: 'delivered',
        outboundTracking: '6000011112222',
        inspection: {
          result: 'pass',
          checklist: allChecksMet('sneakers'),
          photoUrls: [expect.stringContaining('signature=')],
        },
      });
      expect(await statementOf(server, trade)).toEqual(['charged 203000']);
      expect((await kindsFor(trade.buyer)).sort()).toEqual(
        [
          'trade_bought',
          'trade_seller_shipped',
          'trade_received',
          'trade_passed_buyer',
          'trade_shipped',
          'trade_delivered',
        ].sort(),
      );
    });

    test('shows neither side the other, and a stranger nothing', async () => {
      const trade = await matchTrade(server);
      await trade.through('ship');
      expect(await trade.asSeller()).toMatchObject({
        address: null,
        addressId: null,
        outboundTracking: null,
      });
      expect(await trade.asBuyer()).toMatchObject({
        inboundTracking: null,
        payout: null,
        address: { postcode: '04524' },
      });
      expect(JSON.stringify(await trade.asBuyer())).not.toContain(trade.seller.id);
      expect(JSON.stringify(await trade.asSeller())).not.toContain(trade.buyer.id);
      const stranger = await server.member();
      const asStranger = handle(trade, { buyer: stranger, seller: stranger, staff: stranger });
      for (const request of [asStranger.asBuyer, asStranger.cancel, asStranger.track])
        expect(await refusalOf(request())).toMatchObject({ code: 'not_found' });
      const swapped = handle(trade, { ...trade, buyer: trade.seller, seller: trade.buyer });
      for (const request of [swapped.cancel, swapped.track, asStranger.deliver])
        expect(await refusalOf(request())).toMatchObject({ code: 'forbidden' });
      const inspector = await server.staff('inspector');
      expect(await inspector.api.call('GET /staff/trades/:id', { params: trade.params })).toMatchObject({
        address: null,
        returnAddress: null,
      });
    });

    test('tells both sides of a change over the socket', async () => {
      const trade = await matchTrade(server);
      const heard: unknown[] = [];
      for (const { tokens } of [trade.buyer, trade.seller]) {
        const socket = server.socket().on('trade', (change) => heard.push(change));
        await socket.emitWithAck('identify', { accessToken: tokens.accessToken });
      }
      await trade.track();
      await expect.poll(() => heard).toEqual([{ tradeId: trade.id }, { tradeId: trade.id }]);
    });

    test('is answered at the match as it reads afterwards, to either side', async () => {
      const [buyer, seller, market] = [
        await server.member(),
        await server.member(),
        await openMarket(server),
      ];
      await market.ask(seller, 200_000);
      const bought = await market.buy(buyer, 200_000);
      await market.bid(buyer, 150_000);
      const sold = await market.sell(seller, 150_000);
      expect(await buyer.api.call('GET /trades/:id', { params: bought })).toEqual(bought);
      expect(await seller.api.call('GET /trades/:id', { params: sold })).toEqual(sold);
    });

    test('is listed for staff among all that a member bought and sold', async () => {
      const bought = await matchTrade(server);
      const sold = await matchTrade(server, { seller: bought.buyer });
      const last = await matchTrade(server, bought);
      await sold.track();
      const query = { userId: bought.buyer.id, limit: 2 };
      expect(
        await walkList((cursor) =>
          bought.staff.api.call('GET /staff/trades', { query: { ...query, cursor } }),
        ),
      ).toEqual([last.id, sold.id, bought.id]);
    });

    test('is listed and counted by side and status, a page at a time', async () => {
      const first = await matchTrade(server);
      const second = await matchTrade(server, first);
      await second.track();
      const { api } = first.buyer;
      const page = await api.call('GET /trades', { query: { limit: 1 } });
      const rest = await api.call('GET /trades', { query: { limit: 1, cursor: page.nextCursor ?? '' } });
      expect([...page.items, ...rest.items].map(({ id }) => id)).toEqual([second.id, first.id]);
      expect(rest.nextCursor).toBeNull();
      expect((await api.call('GET /trades', { query: { status: ['to_center'] } })).items).toMatchObject([
        { id: second.id },
      ]);
      expect((await api.call('GET /trades', { query: { role: 'seller' } })).items).toEqual([]);
      expect((await api.call('GET /me/trade-counts', {})).buyer).toMatchObject({
        awaiting_shipment: 1,
        to_center: 1,
        delivered: 0,
      });
    });
  });
}
