import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, SECOND } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { followUpPayments } from '../payments/follow-up-payments.ts';
import { SandboxGateway } from '../payments/sandbox-gateway.ts';
import { refusalOf, startTestServer } from '../testing/index.ts';
import {
  cancel,
  cardStatement,
  inboxOf,
  marketProblems,
  memberPayingWith,
  openMarket,
  orderNow,
  pauseGateway,
  passTime,
  reprice,
} from '../testing/market.ts';
import { settleCheckout } from './checkout.ts';
import * as matching from './matching.ts';
import { finishBid } from './place-bid.ts';

const server = await startTestServer();
const gateway = SandboxGateway.prototype;
let market: Awaited<ReturnType<typeof openMarket>>;
let buyer: Member, seller: Member, rival: Member;
let key: string;

afterAll(() => server.stop());
beforeEach(async () => {
  key = randomUUID();
  market = await openMarket(server);
  [buyer, seller, rival] = await Promise.all([server.member(), server.member(), server.member()]);
});
afterEach(async () => {
  vi.restoreAllMocks();
  expect(await marketProblems(server)).toEqual([]);
});

const codeOf = async (request: Promise<unknown>) => (await refusalOf(request)).code;
const tradesOf = async ({ api }: Member) => (await api.call('GET /trades', {})).items;

test.each([
  ['declines', 'card_declined'],
  ['lacksFunds', 'insufficient_funds'],
] as const)(
  'a card that %s gives its reason, makes no trade, and the ask keeps its place',
  async (card, reason) => {
    const ask = await market.ask(seller, 200_000);
    await market.ask(rival, 200_000);
    const payer = await memberPayingWith(server, card);
    const declined = { httpStatus: 402, code: 'payment_declined', reason };

    expect(await refusalOf(market.buy(payer, 200_000, { key }))).toMatchObject(declined);
    expect(await refusalOf(market.buy(payer, 200_000, { key }))).toMatchObject(declined);
    expect(await refusalOf(market.bid(payer, 100_000))).toMatchObject(declined);

    expect(await cardStatement(server, payer)).toEqual(['declined 203000', 'declined 103000']);
    expect(await tradesOf(payer)).toEqual([]);
    expect((await market.buy(buyer, 200_000)).askId).toBe(ask.id);
  },
);

test('a charge whose answer is lost becomes one trade, which the retry receives', async () => {
  await market.ask(seller, 200_000);
  const payer = await memberPayingWith(server, 'timesOutAfter');
  expect(await codeOf(market.buy(payer, 200_000, { key }))).toBe('in_progress');
  expect(await codeOf(market.buy(payer, 200_000, { key }))).toBe('in_progress');

  await server.sweep();

  expect(await market.buy(payer, 200_000, { key })).toMatchObject({ status: 'awaiting_shipment' });
  expect(await tradesOf(payer)).toHaveLength(1);
  expect(await cardStatement(server, payer)).toEqual(['charged 203000']);
});

test('a claimed ask is out of quotes, cannot be changed or crossed, and comes back after three silent minutes', async () => {
  const ask = await market.ask(seller, 200_000);
  const payer = await memberPayingWith(server, 'timesOutBefore');
  await refusalOf(market.buy(payer, 200_000, { key }));

  await passTime(server, 3 * MINUTE - 30 * SECOND);
  const bidKey = randomUUID();
  expect(await market.quote()).toMatchObject({ lowestAsk: null });
  expect(await orderNow(seller, ask)).toMatchObject({ status: 'active', inCheckout: true });
  expect(await codeOf(cancel(seller, ask))).toBe('book_busy');
  expect(await codeOf(reprice(seller, ask, 300_000))).toBe('book_busy');
  expect(await codeOf(market.bid(rival, 200_000, { key: bidKey }))).toBe('book_busy');

  await passTime(server, 30 * SECOND);
  expect(await refusalOf(market.buy(payer, 200_000, { key }))).toMatchObject({ reason: 'no_answer' });
  expect(await market.quote()).toMatchObject({ lowestAsk: 200_000 });
  expect(await codeOf(market.bid(rival, 200_000, { key: bidKey }))).toBe('crosses_book');
});

test('a charge that lands after its attempt was abandoned is refunded', async () => {
  await market.ask(seller, 200_000);
  const payer = await memberPayingWith(server, 'landsLate');
  await refusalOf(market.buy(payer, 200_000));
  await passTime(server, 3 * MINUTE);
  await market.buy(buyer, 200_000);

  await passTime(server, 3 * MINUTE);

  expect(await cardStatement(server, payer)).toEqual(['charged 203000 refunded 203000']);
  expect(await tradesOf(payer)).toEqual([]);
});

test('an approval that arrives after its attempt was abandoned makes no trade, and is refunded', async () => {
  await market.ask(seller, 200_000);
  const stall = pauseGateway('authorize');
  const slow = refusalOf(market.buy(buyer, 200_000, { key }));
  await stall.reached;
  server.clock.advance(3 * MINUTE);
  // The payment is given up, and its checkout is still there when the approval comes.
  await followUpPayments.run(server.ctx);
  stall.resume();
  expect(await slow).toMatchObject({ code: 'in_progress' });

  await passTime(server, MINUTE);

  expect(await refusalOf(market.buy(buyer, 200_000, { key }))).toMatchObject({ reason: 'no_answer' });
  expect(await cardStatement(server, buyer)).toEqual(['charged 203000 refunded 203000']);
  expect(await market.quote()).toMatchObject({ lowestAsk: 200_000 });
});

test('a book whose orders cannot be ended holds up no other book’s expiry', async () => {
  const other = await openMarket(server);
  const stuck = await market.bid(rival, 150_000, { expiresInDays: 1 });
  const bid = await other.bid(buyer, 150_000, { expiresInDays: 1 });
  const alterOrders = (change: string) => sql.raw(`alter table orders ${change}`).execute(server.ctx.db);
  await alterOrders(`add constraint as_this_test_wishes check (id <> '${stuck.id}' or status = 'active')`);

  await passTime(server, DAY).finally(() => alterOrders('drop constraint as_this_test_wishes'));

  expect(await orderNow(buyer, bid)).toMatchObject({ status: 'expired' });
  await server.sweep();
  expect(await orderNow(rival, stuck)).toMatchObject({ status: 'expired' });
});

test('a failure between the charge and the trade is mended by a sweep', async () => {
  await market.ask(seller, 200_000);
  vi.spyOn(matching, 'matchOrder').mockRejectedValueOnce(
    new Error('Connection terminated, as this test wishes'),
  );
  expect(await codeOf(market.buy(buyer, 200_000, { key }))).toBe('unavailable');
  expect(await tradesOf(buyer)).toEqual([]);

  await passTime(server, 15 * SECOND);

  expect(await market.buy(buyer, 200_000, { key })).toMatchObject({ price: 200_000 });
  expect(await cardStatement(server, buyer)).toEqual(['charged 203000']);
});

test('a stalled card holds up nobody, and settles once even if a sweep gets there first', async () => {
  await market.ask(seller, 200_000);
  await market.ask(seller, 210_000);
  const stall = pauseGateway('authorize', 'after');
  const slow = market.buy(buyer, 200_000);
  await stall.reached;

  expect(await market.buy(rival, 210_000)).toMatchObject({ price: 210_000 });
  await passTime(server, 20 * SECOND);
  stall.resume();

  expect(await tradesOf(buyer)).toMatchObject([{ id: (await slow).id }]);
});

test('a request that is late to settle its hold leaves the capture of that hold alone', async () => {
  const holding = pauseGateway('authorize', 'after');
  const bid = market.bid(buyer, 150_000);
  await holding.reached;
  await passTime(server, 20 * SECOND);
  const capturing = pauseGateway('capture');
  const sale = market.sell(seller, 150_000);
  await capturing.reached;
  // The outcome as a slow sweep or request read it, before the capture began.
  const checkout = await server.ctx.db
    .selectFrom('checkouts')
    .selectAll()
    .where('userId', '=', seller.id)
    .executeTakeFirstOrThrow();
  const intent = { kind: 'bid', address: {} as never, price: 150_000, expiresInDays: 30 } as const;
  const approved = { state: 'approved', lapsesAt: null } as const;
  expect(await settleCheckout(server.ctx, { ...checkout, intent }, approved, finishBid)).toBeNull();

  holding.resume();
  const { id } = await bid;
  capturing.resume();
  expect(await sale).toMatchObject({ bidId: id });
});

test('an ask that expires while claimed is still sold if the charge succeeds', async () => {
  const ask = await market.ask(seller, 200_000, { expiresInDays: 1 });
  server.clock.advance(DAY - SECOND);
  const stall = pauseGateway('authorize');
  const slow = market.buy(buyer, 200_000);
  await stall.reached;
  await passTime(server, 2 * SECOND);
  stall.resume();
  expect(await slow).toMatchObject({ askId: ask.id });
});

test('a bid that crosses by the time its hold is approved is refused, and the hold voided', async () => {
  const stall = pauseGateway('authorize');
  const bid = refusalOf(market.bid(buyer, 200_000));
  await stall.reached;
  await market.ask(seller, 190_000);
  stall.resume();

  expect(await bid).toMatchObject({ code: 'crosses_book', price: 190_000 });
  await expect.poll(() => cardStatement(server, buyer)).toEqual(['voided 203000']);
});

test('a raise whose bid is sold meanwhile is refused, and its spare hold voided', async () => {
  const bid = await market.bid(buyer, 150_000);
  const stall = pauseGateway('authorize');
  const raise = refusalOf(reprice(buyer, bid, 160_000));
  await stall.reached;
  await market.sell(seller, 150_000);
  stall.resume();

  expect(await raise).toMatchObject({ code: 'wrong_state', status: 'matched' });
  await expect.poll(() => cardStatement(server, buyer)).toEqual(['charged 153000', 'voided 163000']);
});

test('a declined raise leaves the bid and its hold as they were', async () => {
  const bid = await market.bid(buyer, 150_000);
  vi.spyOn(gateway, 'authorize').mockResolvedValueOnce({ state: 'declined', reason: 'insufficient_funds' });
  expect(await codeOf(reprice(buyer, bid, 160_000))).toBe('payment_declined');
  expect(await orderNow(buyer, bid)).toEqual(bid);
});

test('a failed capture cancels that bid and tries the next at the price, with no penalty', async () => {
  const payer = await memberPayingWith(server, 'failsCapture');
  const failing = await market.bid(payer, 150_000);
  const next = await market.bid(buyer, 150_000);
  expect(await market.sell(seller, 150_000)).toMatchObject({ bidId: next.id });
  expect(await orderNow(payer, failing)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'card_declined',
  });
  expect(await inboxOf(payer)).toMatchObject([{ kind: 'order_cancelled' }]);

  await market.bid(payer, 150_000);
  await market.bid(rival, 140_000);
  expect(await refusalOf(market.sell(seller, 150_000))).toMatchObject({
    code: 'price_changed',
    price: 140_000,
  });
  await server.sweep();
  expect(await cardStatement(server, payer)).toEqual(['voided 153000', 'voided 153000']);
  expect(await seller.api.call('GET /me')).toMatchObject({ penaltyPoints: 0 });
});

test('a hold and a capture whose answers are lost are both found by lookup', async () => {
  const payer = await memberPayingWith(server, 'timesOutAfter');
  expect(await codeOf(market.bid(payer, 150_000, { key }))).toBe('in_progress');
  await server.sweep();
  const bid = await market.bid(payer, 150_000, { key });

  expect(await codeOf(market.sell(seller, 150_000, { key }))).toBe('in_progress');
  await server.sweep();
  expect(await market.sell(seller, 150_000, { key })).toMatchObject({ bidId: bid.id });
  expect(await cardStatement(server, payer)).toEqual(['charged 153000']);
});

test('a capture that never arrives leaves the bid standing, on a new hold', async () => {
  const bid = await market.bid(buyer, 150_000);
  vi.spyOn(gateway, 'capture').mockRejectedValueOnce(new Error('timeout'));
  await refusalOf(market.sell(seller, 150_000, { key }));
  await passTime(server, 3 * MINUTE);

  expect(await refusalOf(market.sell(seller, 150_000, { key }))).toMatchObject({ reason: 'no_answer' });
  expect(await cardStatement(server, buyer)).toEqual(['voided 153000', 'held 153000']);
  expect(await market.sell(seller, 150_000)).toMatchObject({ bidId: bid.id });
});

test('a long bid outlives its holds, and only a definite decline of a renewal cancels it', async () => {
  const bid = await market.bid(buyer, 150_000, { expiresInDays: 90 });
  const failFor = (failure: () => ReturnType<typeof gateway.authorize>) => {
    vi.restoreAllMocks();
    const { authorize } = gateway;
    vi.spyOn(gateway, 'authorize').mockImplementation(function (this: SandboxGateway, request) {
      return request.amount === 153_000 ? failure() : authorize.call(this, request);
    });
  };
  await passTime(server, 6 * DAY);
  await expect.poll(() => cardStatement(server, buyer)).toEqual(['voided 153000', 'held 153000']);

  failFor(() => Promise.reject(new Error('timeout')));
  await passTime(server, 6 * DAY);
  await passTime(server, 3 * MINUTE);
  expect(await orderNow(buyer, bid)).toMatchObject({ status: 'active' });

  failFor(() => Promise.resolve({ state: 'declined', reason: 'card_expired' }));
  await passTime(server, HOUR);
  expect(await orderNow(buyer, bid)).toMatchObject({ status: 'cancelled', cancelReason: 'card_declined' });
  await expect.poll(() => cardStatement(server, buyer)).toEqual(['voided 153000', 'voided 153000']);
});

test('a bid whose hold lapsed unrenewed is charged afresh, to its own copy of a removed card', async () => {
  await market.bid(buyer, 150_000);
  const [card] = (await buyer.api.call('GET /me/cards')).items;
  expect(card).toMatchObject({ activeBids: 1 });
  await buyer.api.call('DELETE /me/cards/:id', { params: { id: card?.id ?? '' } });
  server.clock.advance(8 * DAY);

  expect(await market.sell(seller, 150_000)).toMatchObject({ price: 150_000 });
  expect((await cardStatement(server, buyer)).at(-1)).toBe('charged 153000');
});
