import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@hanjeong/rules';
import { TEST_PASSWORD, type Member } from '@hanjeong/testing';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { postEntries } from '../ledger/index.ts';
import { auditBooks } from '../operations/index.ts';
import { readDayOfMoney } from '../operations/read-day-of-money.ts';
import { addSandboxCard } from '../payments/index.ts';
import { inTransaction } from '../platform/context.ts';
import { refusalOf, startTestServer, type TestServer } from '../testing/index.ts';
import { cardStatement, inboxOf, openMarket } from '../testing/market.ts';
import { matchTrade } from '../testing/trades.ts';
import { savePayoutAccount } from './index.ts';

const ACCOUNT = { bankCode: '088', accountNumber: '010-2345-678901', holderName: '김한정' } as const;

let server: TestServer;
let finance: Member;
beforeAll(async () => {
  server = await startTestServer();
  finance = await server.staff('finance');
});
afterEach(async () => expect(await auditBooks(server.ctx)).toEqual([]));
afterAll(() => server.stop());

const readCsv = (bytes: ArrayBuffer) =>
  Papa.parse<Record<string, string>>(new TextDecoder().decode(bytes), { header: true, skipEmptyLines: true })
    .data;

const exportDue = () => finance.api.call('POST /staff/payout-batches', {});
const markPaid = ({ id }: { id: string }) =>
  finance.api.call('POST /staff/payout-batches/:id/paid', { params: { id } });
const fileOf = ({ id }: { id: string }) =>
  finance.api.download('GET /staff/payout-batches/:id/file', { params: { id } });
const replaceAccount = ({ api }: Member, changes = {}) =>
  api.call('PUT /me/payout-account', {
    body: { ...ACCOUNT, ...changes, proof: { password: TEST_PASSWORD } },
  });

async function passedTrade(options?: Parameters<typeof matchTrade>[1]) {
  const trade = await matchTrade(server, options);
  await trade.through('pass');
  return trade;
}

/** A seller who owes 3,000 for a return. */
async function failedTrade(options?: Parameters<typeof matchTrade>[1]) {
  const trade = await matchTrade(server, options);
  await trade.through('receive');
  await trade.fail();
  return trade;
}

describe('a payout account', () => {
  test('is stored encrypted and shown masked, and only a first one needs no proof', async () => {
    const member = await server.member({ bare: true, withPassword: true });
    const save = (changes = {}) =>
      member.api.call('PUT /me/payout-account', { body: { ...ACCOUNT, ...changes } });
    expect(await refusalOf(save({ accountNumber: '12-34' }))).toMatchObject({ code: 'invalid_input' });
    expect(await save()).toMatchObject({ accountNumberMasked: '*********8901', verified: true });
    const stored = await server.ctx.db.selectFrom('payoutAccounts').selectAll().execute();
    expect(JSON.stringify([stored, server.logLines])).not.toMatch(/010-?2345-?678901/);

    expect(await refusalOf(save({ holderName: 'Someone else' }))).toMatchObject({ code: 'proof_required' });
    expect(await refusalOf(save({ proof: { password: 'a wrong password' } }))).toMatchObject({
      code: 'wrong_password',
    });
    expect((await member.api.call('GET /me/selling', {})).payoutAccount).toMatchObject({
      holderName: '김한정',
    });
    expect(await replaceAccount(member, { bankCode: '090' })).toMatchObject({ bankCode: '090' });
    expect(await inboxOf(member)).toMatchObject([{ kind: 'payout_account_changed' }]);
  });

  test('in live mode waits for staff, who verify only the account that they saw', async () => {
    const member = await server.member({ withPassword: true });
    const saveLive = () =>
      savePayoutAccount({ ...server.ctx, mode: 'live' }, member.id, {
        ...ACCOUNT,
        accountNumber: '1002003004',
        proof: { password: TEST_PASSWORD },
      });
    const verify = ({ id }: { id: string }) =>
      finance.api.call('POST /staff/payout-accounts/:id/verify', { params: { id } });
    const [seen, current] = [await saveLive(), await saveLive()];
    const market = await openMarket(server);
    expect(await refusalOf(market.ask(member, 100_000))).toMatchObject({ code: 'payout_account_required' });
    expect((await finance.api.call('GET /staff/payout-accounts', {})).items).toMatchObject([
      { id: current.id, nickname: member.nickname },
    ]);
    expect(await refusalOf(verify(seen))).toMatchObject({ code: 'not_found' });
    await verify(current);
    expect(await market.ask(member, 100_000)).toMatchObject({ status: 'active' });
  });
});

describe('a batch', () => {
  test('takes each due payout once, gives the same safe file every time, and is marked paid', async () => {
    const seller = await server.member({ withPassword: true });
    await replaceAccount(seller, { holderName: '=1+1' });
    const trade = await passedTrade({ seller });
    const exports = await Promise.allSettled([exportDue(), exportDue()]);
    expect(exports.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    const { items, ready } = await finance.api.call('GET /staff/payout-batches', {});
    expect([items, ready]).toMatchObject([
      [{ number: 1, count: 1, total: 190_000, unsettled: 1 }],
      { count: 0 },
    ]);
    const batch = { id: items[0]?.id ?? '' };
    const stateTotal = (total: number) =>
      server.ctx.db.updateTable('payoutBatches').set({ total }).where('id', '=', batch.id).execute();
    await stateTotal(1);
    expect(await auditBooks(server.ctx)).toEqual([expect.stringContaining('Batch 1 states')]);
    await stateTotal(190_000);

    const file = readCsv(await fileOf(batch));
    expect(file).toMatchObject([
      {
        은행코드: '088',
        계좌번호: '010234-567890-1',
        예금주: "'=1+1",
        금액: '190000',
        거래번호: trade.number,
      },
    ]);
    await replaceAccount(seller, { accountNumber: '999999999999' });
    expect(readCsv(await fileOf(batch))).toEqual(file);
    const trail = await (
      await server.staff()
    ).api.call('GET /staff/actions', { query: { subjectId: batch.id } });
    const download = { action: 'GET /staff/payout-batches/:id/file', staffNickname: finance.nickname };
    expect(trail.items).toMatchObject([download, download, { action: 'POST /staff/payout-batches' }]);

    for (const paid of [await markPaid(batch), await markPaid(batch)])
      expect(paid).toMatchObject({ unsettled: 0 });
    expect((await seller.api.call('GET /me/payouts', {})).items).toMatchObject([
      { tradeId: trade.id, amount: 190_000, status: 'paid' },
    ]);
    expect(readCsv(await seller.api.download('GET /me/sales.csv', {}))).toMatchObject([
      {
        Number: trade.number,
        Price: '200000',
        Fee: '10000',
        Payout: '190000',
        'Payout status': 'Paid',
        'Paid on': '2027-03-10',
      },
    ]);
    expect(readCsv(await seller.api.download('GET /me/sales.csv', { query: { year: 2026 } }))).toEqual([]);
  });

  test('whose transfer fails pays it again only once the account is verified anew', async () => {
    const trade = await passedTrade();
    const batch = await exportDue();
    const [transfer] = (
      await finance.api.call('GET /staff/payout-batches/:id/transfers', { params: { id: batch.id } })
    ).items;
    const fail = () =>
      finance.api.call('POST /staff/transfers/:id/failed', {
        params: { id: transfer?.id ?? '' },
        body: { reason: 'Closed account' },
      });
    await fail();
    expect(await refusalOf(fail())).toMatchObject({ code: 'wrong_state' });
    await markPaid(batch);
    expect((await trade.seller.api.call('GET /me/payouts', {})).items).toMatchObject([
      { status: 'failed', failureReason: 'Closed account' },
    ]);
    expect(await refusalOf(exportDue())).toMatchObject({ code: 'no_payouts_due' });
    expect((await finance.api.call('GET /staff/money', {})).stuck).toEqual([
      { kind: 'failed_payouts', count: 1, amount: 190_000 },
    ]);

    const { payoutAccount } = await trade.standing();
    await finance.api.call('POST /staff/payout-accounts/:id/verify', {
      params: { id: payoutAccount?.id ?? '' },
    });
    expect(await markPaid(await exportDue())).toMatchObject({ number: batch.number + 1, total: 190_000 });
  });

  test('does not let staff fail their own transfer, and so be paid again', async () => {
    await passedTrade({ seller: finance });
    const batch = await exportDue();
    const { items } = await finance.api.call('GET /staff/payout-batches/:id/transfers', {
      params: { id: batch.id },
    });
    const failing = finance.api.call('POST /staff/transfers/:id/failed', {
      params: { id: items[0]?.id ?? '' },
      body: { reason: 'Closed account' },
    });
    expect(await refusalOf(failing)).toMatchObject({ code: 'own_case' });
    expect((await finance.api.call('GET /me/payouts', {})).items).toMatchObject([{ status: 'sent' }]);
    await markPaid(batch);
  });
});

describe('a transfer that fails after its trade was cancelled', () => {
  async function cancelAtTheBank() {
    const trade = await passedTrade();
    const { id } = await exportDue();
    const { items } = await finance.api.call('GET /staff/payout-batches/:id/transfers', { params: { id } });
    await trade.cancelAsStaff();
    expect(await trade.standing()).toMatchObject({ owed: 193_000 });
    const fail = () =>
      finance.api.call('POST /staff/transfers/:id/failed', {
        params: { id: items[0]?.id ?? '' },
        body: { reason: 'Closed account' },
      });
    return { trade, fail };
  }

  test('is not sent again, and no longer owed', async () => {
    const { trade, fail } = await cancelAtTheBank();
    await fail();
    expect((await trade.asSeller()).payout).toMatchObject({ status: 'reversed' });
    expect(await trade.standing()).toMatchObject({ owed: 3_000, pendingPayout: 0 });
  });

  test('stays the seller’s if they have paid it back', async () => {
    const { trade, fail } = await cancelAtTheBank();
    await trade.seller.api.call('POST /me/debts/payment', { key: randomUUID(), body: { amount: 193_000 } });
    await fail();
    expect((await trade.asSeller()).payout).toMatchObject({ status: 'failed', amount: 190_000 });
    expect(await trade.standing()).toMatchObject({ owed: 0 });
  });
});

describe('what a seller owes', () => {
  const pay = ({ api }: Member, amount: number, key = randomUUID()) =>
    api.call('POST /me/debts/payment', { key, body: { amount } });

  test('comes off payouts, never below zero, and only once when two pass together', async () => {
    const { seller, standing } = await failedTrade();
    await failedTrade({ seller });
    expect((await (await passedTrade({ seller, price: 10_000 })).asSeller()).payout).toEqual({
      amount: 0,
      owedDeducted: 5_000,
      status: 'paid',
    });
    const trades = [await matchTrade(server, { seller }), await matchTrade(server, { seller })];
    for (const trade of trades) await trade.through('receive');
    await Promise.all(trades.map((trade) => trade.pass()));
    expect(await standing()).toMatchObject({ owed: 0, pendingPayout: 379_000 });
    expect((await seller.api.call('GET /me/debts', {})).items.map(({ amount }) => amount)).toEqual([
      -1_000, -5_000, 3_000, 3_000,
    ]);
  });

  test('can be paid by card, once', async () => {
    const { seller, standing } = await failedTrade();
    expect(await refusalOf(pay(seller, 2_000))).toMatchObject({ code: 'owed_changed', owed: 3_000 });
    await addSandboxCard(server.ctx, seller.id, 'declines');
    expect(await refusalOf(pay(seller, 3_000))).toMatchObject({ code: 'payment_declined' });
    expect(await standing()).toMatchObject({ owed: 3_000 });
    await addSandboxCard(server.ctx, seller.id);
    const key = randomUUID();
    expect([await pay(seller, 3_000, key), await pay(seller, 3_000, key)]).toEqual([
      { owed: 0 },
      { owed: 0 },
    ]);
    expect(await cardStatement(server, seller)).toEqual(['declined 3000', 'charged 3000']);
  });

  test('is refunded when a payout netted it while the card was silent', async () => {
    const { seller } = await failedTrade();
    const next = await matchTrade(server, { seller });
    await next.through('receive');
    await addSandboxCard(server.ctx, seller.id, 'timesOutAfter');
    const key = randomUUID();
    expect(await refusalOf(pay(seller, 3_000, key))).toMatchObject({ code: 'in_progress' });
    expect(await refusalOf(pay(seller, 3_000))).toMatchObject({ code: 'in_progress' });
    await next.pass();
    server.clock.advance(MINUTE);
    await server.sweep();
    await server.sweep();
    expect(await pay(seller, 3_000, key)).toEqual({ owed: 0 });
    expect(await cardStatement(server, seller)).toEqual(['charged 3000 refunded 3000']);
  });
});

test('the day’s money adds up what moved that KST day', async () => {
  server.clock.advance(DAY);
  const read = async () => finance.api.call('GET /staff/money', {});
  const before = await read();
  await passedTrade();
  await (await matchTrade(server)).cancel();
  const open = await matchTrade(server, { price: 50_000 });
  await open.market.bid(open.buyer, 40_000);
  const { day, moved, standing } = await read();
  expect([day, moved]).toEqual([
    '2027-03-11',
    { charged: 459_000, refunded: 193_000, fees: 20_000, shipping: 3_000, paidOut: 0, losses: 0 },
  ]);
  expect(standing).toMatchObject({
    held: 53_000,
    cardHolds: 43_000,
    payoutsDue: before.standing.payoutsDue + 190_000,
  });
});

test('the day’s money reads no past payments', async () => {
  const [market, bidder] = [await openMarket(server), await server.member()];
  const bid = await market.bid(bidder, 40_000);
  const rowsRead = sql<{ rows: number }>`
    select seq_tup_read + idx_tup_fetch as rows from pg_stat_xact_user_tables where relname = 'payments'`;
  const undone = inTransaction(server.ctx, async (ctx) => {
    await sql`
      with copies as (
        insert into payments (id, user_id, purpose, amount, card_id, card_token, card_brand, card_last4, status, attempted_at)
        select gen_random_uuid(), user_id, purpose, amount, card_id, card_token, card_brand, card_last4,
          case when copy <= 1000 then 'held' else 'voided' end, attempted_at
        from payments, generate_series(1, 20000) copy where id = ${bid.paymentAuthId} returning id, status)
      insert into orders (id, side, user_id, book_id, product_id, size, price, payment_id, expires_in_days, expires_at, created_at)
      select copies.id, side, user_id, book_id, product_id, size, price, copies.id, 1, expires_at, created_at
      from orders, copies where orders.id = ${bid.id} and copies.status = 'held'`.execute(ctx.db);
    await sql`analyze payments, orders`.execute(ctx.db);
    const count = async () => (await rowsRead.execute(ctx.db)).rows[0]?.rows ?? NaN;
    const before = await count();
    await readDayOfMoney(ctx);
    expect((await count()) - before).toBeLessThan(2_000);
    throw new Error('roll back');
  });
  await expect(undone).rejects.toThrow('roll back');
});

describe('the books', () => {
  test('take only balanced postings, each key once, and no edits', async () => {
    const { id } = await matchTrade(server);
    await expect(postEntries(server.ctx, { key: 'odd', refId: id, lines: { fees: 1 } })).rejects.toThrow(
      'does not balance',
    );
    await expect(
      postEntries(server.ctx, { key: `charge:${id}`, refId: id, lines: { gateway: 1, escrow: -1 } }),
    ).rejects.toThrow('duplicate key');
    await expect(server.ctx.db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
  });

  test.each([
    ['payouts', 'amount', /not its price less its deductions/],
    ['trades', 'price', /was not charged its total/],
    ['refunds', 'amount', /The ledger has .* in gateway/],
    ['seller_balances', 'owed', /debts add up to/],
    ['price_days', 'sales', /differs from its sales/],
  ])('fail the audit when %s are tampered with', async (table, column, problem) => {
    const { seller } = await failedTrade();
    await passedTrade({ seller });
    const shift = (by: number) =>
      sql`update ${sql.table(table)} set ${sql.ref(column)} = ${sql.ref(column)} + ${by}`.execute(
        server.ctx.db,
      );
    await shift(100);
    const problems = await auditBooks(server.ctx);
    await shift(-100);
    expect(problems).toContainEqual(expect.stringMatching(problem));
  });
});
