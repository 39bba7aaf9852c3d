import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY, isCardNumber, MINUTE, TEST_CARD_DETAILS, TEST_CARDS } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { inTransaction, type Context } from '../platform/context.ts';
import { testCardGateway } from '../testing/card-gateway-contract.ts';
import { refusalOf, startTestServer } from '../testing/index.ts';
import { cardStatement, memberPayingWith, passTime } from '../testing/market.ts';
import { callGateway, loadAdapter } from './choose-gateway.ts';
import { attemptCharge, auditPayments, readOutcomes, recordCharge, refundPayment } from './index.ts';
import { SandboxGateway } from './sandbox-gateway.ts';

const server = await startTestServer();
const { ctx } = server;
afterAll(() => server.stop());
afterEach(() => void vi.restoreAllMocks());

const cardOf = (number: string) => ({ ...TEST_CARD_DETAILS, number });

describe('saved cards', () => {
  const save = ({ api }: Member, number: string, extra = {}) =>
    api.call('POST /me/cards', { body: { ...cardOf(number), ...extra } });
  const wallet = async ({ api }: Member) =>
    (await api.call('GET /me/cards')).items.map(
      ({ last4, isDefault }) => last4 + (isDefault ? ' default' : ''),
    );

  test('keep a token, the brand and four digits, and one of them is the default', async () => {
    const member = await server.member({ bare: true });
    const first = await save(member, '5555 5555-5555 4444');
    const second = await save(member, '4111111111111111');
    expect(first).toMatchObject({ brand: 'Mastercard', last4: '4444', isDefault: true });
    expect(
      JSON.stringify([await ctx.db.selectFrom('cards').selectAll().execute(), server.logLines]),
    ).not.toContain('5555555555554444');

    await member.api.call('PUT /me/cards/:id/default', { params: second });
    expect(await wallet(member)).toEqual(['1111 default', '4444']);
    await member.api.call('DELETE /me/cards/:id', { params: second });
    expect(await wallet(member)).toEqual(['4444 default']);
  });

  test('refuse a mistyped or expired card, an eleventh, and someone else’s', async () => {
    const [member, other] = await Promise.all([server.member({ bare: true }), server.member()]);
    const { number } = TEST_CARDS.approves;
    expect(await refusalOf(save(member, '4242424242424241'))).toMatchObject({ code: 'invalid_input' });
    expect(await refusalOf(save(member, number, { expiry: '02/27' }))).toMatchObject({
      reason: 'card_expired',
    });
    const card = await save(member, number, { expiry: '03/27' });
    for (let count = 1; count < 10; count++) await save(member, number);
    expect(await refusalOf(save(member, number))).toMatchObject({ code: 'too_many_cards' });
    for (const operation of ['DELETE /me/cards/:id', 'PUT /me/cards/:id/default'] as const)
      expect(await refusalOf(other.api.call(operation, { params: card }))).toMatchObject({
        code: 'not_found',
      });
    expect(await wallet(other)).toEqual(['4242 default']);
  });

  test('every test card has a valid number', () => {
    expect(Object.values(TEST_CARDS).filter(({ number }) => !isCardNumber(number))).toEqual([]);
  });
});

describe('a one-off charge', () => {
  const record = ({ id }: Member) => recordCharge(ctx, { userId: id, amount: 3_500, purpose: 'debt' });
  const outcomeOf = async (id: string) => (await readOutcomes(ctx, [id])).get(id);
  afterEach(async () => expect(await auditPayments(ctx)).toEqual([]));

  test('is found by lookup when its answer is lost', async () => {
    const id = await record(await memberPayingWith(server, 'timesOutAfter'));
    expect(await attemptCharge(ctx, id)).toEqual({ state: 'pending' });
    await server.sweep();
    expect(await outcomeOf(id)).toMatchObject({ state: 'approved' });
  });

  test('that a crash kept from being sent is given up, and never sent afterwards', async () => {
    const member = await server.member();
    const id = await record(member);
    await passTime(server, 3 * MINUTE);
    expect(await attemptCharge(ctx, id)).toEqual({ state: 'declined', reason: 'no_answer' });
    expect(await cardStatement(server, member)).toEqual([]);
  });

  test('that was given up shows as stuck only while the gateway holds money for it', async () => {
    const { api } = await server.staff('finance');
    const stuck = async () => (await api.call('GET /staff/money', {})).stuck;
    await attemptCharge(ctx, await record(await memberPayingWith(server, 'timesOutBefore')));
    for (const minutes of [3, 20]) await passTime(server, minutes * MINUTE);
    expect(await stuck()).toEqual([]);

    const refund = vi
      .spyOn(SandboxGateway.prototype, 'refund')
      .mockRejectedValue(new Error('Gateway is down'));
    await attemptCharge(ctx, await record(await memberPayingWith(server, 'landsLate')));
    for (const minutes of [3, 3, 11]) await passTime(server, minutes * MINUTE);
    expect(await stuck()).toEqual([{ kind: 'late_voids', count: 1, amount: 3_500 }]);
    refund.mockRestore();
    await passTime(server, 10 * MINUTE);
    expect(await stuck()).toEqual([]);
  });

  test('is refunded only if the refund commits, once, and again after a failure', async () => {
    const member = await server.member();
    const paymentId = await record(member);
    await attemptCharge(ctx, paymentId);
    const undone = inTransaction(ctx, async (ctx) => {
      await refundPayment(ctx, { paymentId, amount: 500, key: `undone:${paymentId}` });
      throw new Error('rolled back');
    });
    await expect(undone).rejects.toThrow('rolled back');

    vi.spyOn(SandboxGateway.prototype, 'refund').mockRejectedValueOnce(
      new Error('card 4242424242424242 timed out'),
    );
    for (let count = 0; count < 2; count++)
      await refundPayment(ctx, { paymentId, amount: 3_000, key: paymentId });
    await server.sweep();
    expect(await cardStatement(server, member)).toEqual(['charged 3500']);
    await passTime(server, MINUTE);
    expect(await cardStatement(server, member)).toEqual(['charged 3500 refunded 3000']);
    expect(server.logLines.join()).not.toContain('4242424242424242');
  });
});

describe('choosing the gateway', () => {
  function configured(mode: Context['mode'], CARD_ADAPTER?: string): Context {
    const other = { ...ctx, mode, settings: { ...ctx.settings, CARD_ADAPTER } };
    other.root = other;
    return other;
  }
  const lookUp = (ctx: Context) => callGateway(ctx, (gateway) => gateway.lookUp('any'));

  test('live mode uses the adapter at the path given, and never the sandbox', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'adapter-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const [whole, partial] = [join(folder, 'whole.mjs'), join(folder, 'partial.mjs')];
    const others = 'saveCard() {}, authorize() {}, capture() {}, void() {}, refund() {}';
    await writeFile(whole, `export default () => ({ ${others}, lookUp: async () => ({ state: 'voided' }) })`);
    await writeFile(partial, `export default () => ({ ${others} })`);

    expect(await lookUp(configured('live', whole))).toEqual({ state: 'voided' });
    await expect(lookUp(configured('live'))).rejects.toThrow('never uses the card sandbox');
    await expect(loadAdapter(partial)).rejects.toThrow('lacks lookUp');
    await expect(loadAdapter(join(folder, 'missing.mjs'))).rejects.toThrow('cannot load');
  });
});

// Last, because these leave records at the sandbox that the audit would not recognise.
describe('the sandbox', () => {
  const sandbox = new SandboxGateway(ctx);
  testCardGateway(sandbox, {
    approves: cardOf(TEST_CARDS.approves.number),
    declines: cardOf(TEST_CARDS.declines.number),
  });

  test('lets a hold lapse after seven days', async () => {
    await sandbox.authorize({ key: 'lapsing', token: 'sandbox:approves', amount: 20_000, capture: false });
    server.clock.advance(7 * DAY);
    expect(await sandbox.capture({ key: 'lapsing', amount: 20_000 })).toEqual({
      state: 'declined',
      reason: 'hold_lapsed',
    });
  });

  test('records that Hanjeong does not know fail the audit', async () => {
    expect(await auditPayments(ctx)).toContainEqual(expect.stringContaining('lapsing is missing here'));
  });
});

const { CARD_ADAPTER, CARD_THAT_APPROVES = '', CARD_THAT_DECLINES = '' } = process.env;
if (CARD_ADAPTER) {
  const adapter = await loadAdapter(CARD_ADAPTER);
  describe('the adapter', () =>
    testCardGateway(adapter, { approves: cardOf(CARD_THAT_APPROVES), declines: cardOf(CARD_THAT_DECLINES) }));
}
