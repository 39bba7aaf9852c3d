import { randomUUID } from 'node:crypto';
import type { TradeQueue } from '@hanjeong/contract';
import { allChecksMet, DAY, HOUR } from '@hanjeong/rules';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { auditBooks } from '../operations/index.ts';
import { refusalOf, startTestServer, uploadPhoto, type TestServer } from '../testing/index.ts';
import { cardStatement, inboxOf, openMarket, orderNow } from '../testing/market.ts';
import { handle, matchTrade, TRACKING } from '../testing/trades.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(async () => expect(await auditBooks(server.ctx)).toEqual([]));
afterAll(() => server.stop());

type Handled = ReturnType<typeof handle>;

const kindsFor = async (member: Handled['buyer']) => (await inboxOf(member)).map(({ kind }) => kind);

async function statementOf({ buyer }: Handled) {
  await server.sweep();
  return cardStatement(server, buyer);
}

async function isQueued({ id, staff }: Handled, queue: TradeQueue) {
  const { items } = await staff.api.call('GET /staff/trade-queues/:queue', {
    params: { queue },
    query: { limit: 100 },
  });
  return items.some((trade) => trade.id === id);
}

/** A unit that was stored `days` ago, listed and bought now. */
async function matchFastTrade(price: number, days: number) {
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
    expect(await statementOf(trade)).toEqual(['charged 203000']);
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
    expect(await trade.asSeller()).toMatchObject({ address: null, addressId: null, outboundTracking: null });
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
    expect(await statementOf(trade)).toEqual(['charged 203000 refunded 203000']);
    expect(await trade.seller.api.call('GET /me', {})).toMatchObject({ penaltyPoints: 1 });
    expect(await trade.market.quote()).toMatchObject({ lastSale: null });
  });

  test('the seller is reminded at 24 and 42 hours, and refused at 48 before any sweep', async () => {
    const trade = await matchTrade(server);
    const reminders: number[] = [];
    for (const hours of [23, 1, 17, 1, 5]) {
      server.clock.advance(hours * HOUR);
      await server.sweep();
      reminders.push((await kindsFor(trade.seller)).filter((kind) => kind === 'trade_ship_reminder').length);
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

describe('inspection', () => {
  test('acceptance check 4: a fail refunds in full, shows the reason and photos, and pays nothing', async () => {
    const trade = await matchTrade(server);
    await trade.through('receive');
    await trade.fail('Glue stains on the heel');
    const seen = await trade.asBuyer();
    expect(seen).toMatchObject({
      status: 'failed',
      refund: 203_000,
      inspection: { result: 'fail', reason: 'Glue stains on the heel' },
    });
    const [photo = ''] = seen.inspection?.photoUrls ?? [];
    expect((await fetch(server.url + photo)).status).toBe(200);
    expect((await fetch(server.url + photo.replace(/\?.*/, ''))).ok).toBe(false);
    expect(await statementOf(trade)).toEqual(['charged 203000 refunded 203000']);
    expect((await trade.seller.api.call('GET /me/payouts', {})).items).toEqual([]);
    expect(await trade.standing()).toMatchObject({ owed: 3_000, pendingPayout: 0, penaltyPoints: 0 });

    expect(await isQueued(trade, 'returns')).toBe(true);
    await trade.staff.api.call('POST /staff/trades/:id/return', { params: trade.params, body: TRACKING });
    expect(await isQueued(trade, 'returns')).toBe(false);
    expect(await trade.asSeller()).toMatchObject({
      returnStatus: 'shipped',
      returnTracking: TRACKING.number,
    });
  });

  test('an incomplete verdict is refused and changes nothing', async () => {
    const trade = await matchTrade(server);
    await trade.through('receive');
    const photoUrls = [await uploadPhoto(trade.staff)];
    for (const [problem, body] of [
      ['checks_unmet', { result: 'pass', checklist: { ...allChecksMet('sneakers'), size: false } }],
      ['unknown_check', { result: 'pass', checklist: { ...allChecksMet('sneakers'), seal: true } }],
      ['reason_missing', { result: 'fail', reason: ' ', photoUrls }],
      ['photo_missing', { result: 'fail', reason: 'Worn' }],
    ] as const) {
      const refusal = await refusalOf(
        trade.staff.api.call('POST /staff/trades/:id/inspection', { params: trade.params, body }),
      );
      expect(refusal).toMatchObject({ code: 'verdict_incomplete', problem });
    }
    expect(await trade.asBuyer()).toMatchObject({ status: 'inspecting', inspection: null });
  });

  test('staff cannot handle their own trade', async () => {
    const seller = await server.staff();
    const trade = await matchTrade(server, { seller });
    await trade.through('receive');
    const own = handle(trade, { ...trade, staff: seller });
    for (const request of [own.pass, own.fail, own.cancelAsStaff])
      expect(await refusalOf(request())).toMatchObject({ code: 'own_case' });
  });

  test('of two verdicts at once, one counts', async () => {
    const trade = await matchTrade(server);
    await trade.through('receive');
    const outcomes = await Promise.allSettled([trade.pass(), trade.pass(), trade.fail()]);
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });
});

describe('cancellation by the buyer', () => {
  test('costs 5% once, tells the seller, and sends back a parcel that comes anyway', async () => {
    const trade = await matchTrade(server, { price: 101_000 });
    for (const answer of await Promise.all([trade.cancel(), trade.cancel()]))
      expect(answer).toMatchObject({ status: 'cancelled', refund: 99_000 });
    expect(await statementOf(trade)).toEqual(['charged 104000 refunded 99000']);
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
      expect(await refusalOf(trade.cancelAsStaff({ ourFault: true }))).toMatchObject({ code: 'not_shipped' });
      await trade.through(step);
      const before = await losses();
      expect(await trade.cancelAsStaff({ ourFault: true })).toMatchObject({
        payout: { amount: 190_000, status: 'due' },
        returnStatus: null,
      });
      expect(await statementOf(trade)).toEqual(['charged 203000 refunded 203000']);
      expect((await losses()) - before).toBe(203_000);
    },
  );

  test('is refused after delivery', async () => {
    const trade = await matchTrade(server);
    await trade.through('deliver');
    expect(await refusalOf(trade.cancelAsStaff())).toMatchObject({ code: 'wrong_state' });
  });
});

describe('a fast trade', () => {
  test('shows the intake inspection, is paid out at the match less storage, and ships before it is delivered', async () => {
    const trade = await matchFastTrade(150_000, 35);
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
    const trade = await matchFastTrade(10_000, 100);
    expect(await trade.asSeller()).toMatchObject({ storageFee: 7_000, payout: { amount: 0 } });
    expect(await trade.standing()).toMatchObject({ owed: 2_000 });
    expect(await trade.cancelAsStaff()).toMatchObject({ returnStatus: null });
    expect(await trade.unit()).toMatchObject({ status: 'stored', accruedFee: 7_000 });
    expect(await trade.standing()).toMatchObject({ owed: 0 });
  });
});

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
