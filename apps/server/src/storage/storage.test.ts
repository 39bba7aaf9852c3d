import { randomUUID } from 'node:crypto';
import { allChecksMet, DAY, HOUR, MINUTE } from '@hanjeong/rules';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { auditBooks } from '../operations/index.ts';
import { addSandboxCard } from '../payments/index.ts';
import { onPostgres, refusalOf, startTestServer, uploadPhoto } from '../testing/index.ts';
import { walkList } from '../testing/walk-list.ts';

const server = await startTestServer();
afterAll(server.stop);

const PASS = { result: 'pass', checklist: allChecksMet('sneakers'), location: 'A-01' };
const TRACKING = { carrier: 'cj', number: '1234-5678-9012' };
const size = '270';
let staff, seller, productId;

beforeEach(async () => {
  server.clock.set('2027-03-10T14:00:00+09:00');
  [staff, seller, productId] = await Promise.all([server.staff(), server.member(), server.product()]);
});
afterEach(async () => expect(await auditBooks(server.ctx)).toEqual([]));

const onId = (who, operation, id, body?) =>
  who.api.call(operation, { params: { id }, body, key: randomUUID() });
const unitOf = (id) => onId(seller, 'GET /storage-units/:id', id);
const announce = (quantity = 1, key = randomUUID()) =>
  seller.api.call('POST /storage-requests', { key, body: { items: [{ productId, size, quantity }] } });
const inbox = async (who) => (await who.api.call('GET /notifications')).items;

async function arrive(quantity) {
  const { id } = await announce(quantity);
  await onId(staff, 'POST /staff/storage-requests/:id/receive', id);
  return (await onId(staff, 'GET /staff/storage-requests/:id', id)).units.map((unit) => unit.id);
}

async function store(quantity = 1) {
  const ids = await arrive(quantity);
  for (const id of ids) await onId(staff, 'POST /staff/storage-units/:id/inspection', id, PASS);
  return ids;
}

const list = (storageUnitId, price) =>
  seller.api.call('POST /asks', {
    key: randomUUID(),
    body: { productId, size, price, expiresInDays: 90, storageUnitId },
  });
const buy = (buyer, price) =>
  buyer.api.call('POST /trades', {
    key: randomUUID(),
    body: { action: 'buy', productId, size, price, noticeAccepted: true, fast: true },
  });

test('the inventory pages through its states in one order, and through some of them', async () => {
  const older = await store(2);
  const arrived = await arrive(2);
  const newer = await store(1);
  const walk = (query) =>
    walkList((cursor) => seller.api.call('GET /storage-units', { query: { ...query, cursor, limit: 2 } }));
  expect(await walk({})).toEqual([...older, ...arrived, ...newer].reverse());
  expect(await walk({ status: ['stored', 'stored', 'listed'], productId, size })).toEqual(
    [...older, ...newer].reverse(),
  );
  expect(await walk({ size: '250' })).toEqual([]);
});

test('acceptance check 5: a unit stored 35 days ago has no free days and a fee of 500', async () => {
  await store(2);
  const start = server.clock.now().getTime();
  const seen = [];
  for (const age of [0, 30 * DAY, 31 * DAY - 1, 31 * DAY, 35 * DAY]) {
    server.clock.set(new Date(start + age));
    const { items, accruedFee } = await seller.api.call('GET /storage-units');
    seen.push([items[0].daysStored, items[0].freeDaysLeft, items[0].accruedFee, accruedFee]);
  }
  expect(seen).toEqual([
    [0, 30, 0, 0],
    [30, 0, 0, 0],
    [30, 0, 0, 0],
    [31, 0, 100, 200],
    [35, 0, 500, 1000],
  ]);
});

test('acceptance check 6: a stored unit bought at 14:00 on a weekday ships today and arrives tomorrow', async () => {
  const [unitId] = await store();
  await list(unitId, 150_000);
  const trade = await buy(await server.member(), 150_000);
  expect(trade).toMatchObject({
    status: 'shipping_to_buyer',
    fastDelivery: true,
    promisedDate: '2027-03-11',
    inspection: { result: 'pass' },
  });
  expect(await onId(seller, 'GET /trades/:id', trade.id)).toMatchObject({
    sellerFee: 5_200,
    payout: { amount: 144_800 },
  });
  expect((await unitOf(unitId)).status).toBe('sold');

  const picks = async () =>
    (await staff.api.call('GET /staff/pick-list')).items.filter(({ id }) => id === trade.id);
  expect(await picks()).toMatchObject([{ location: 'A-01', size, address: { postcode: '04524' } }]);
  await onId(staff, 'POST /staff/trades/:id/ship', trade.id, TRACKING);
  expect(await picks()).toEqual([]);
});

test.each([
  ['Friday', '2027-03-12T14:00:00', '2027-03-12', '2027-03-13'],
  ['Saturday', '2027-03-13T14:00:00', '2027-03-13', '2027-03-15'],
  ['Sunday', '2027-03-14T14:00:00', '2027-03-15', '2027-03-16'],
  ['23:58:59', '2027-03-10T23:58:59', '2027-03-10', '2027-03-11'],
  ['23:59:00', '2027-03-10T23:59:00', '2027-03-11', '2027-03-12'],
  ['the last working day before Seollal', '2027-02-05T14:00:00', '2027-02-05', '2027-02-10'],
  ['the eve of Seollal', '2027-02-06T14:00:00', '2027-02-10', '2027-02-11'],
  ['the last working day before Chuseok', '2027-09-13T14:00:00', '2027-09-13', '2027-09-17'],
  ['the eve of Chuseok', '2027-09-14T14:00:00', '2027-09-17', '2027-09-18'],
])('the date promised before and after paying on %s', async (_, paidAt, shipsOn, promisedDate) => {
  server.clock.set(`${paidAt}+09:00`);
  [staff, seller] = await Promise.all([server.staff(), server.member()]);
  await list((await store())[0], 150_000);
  expect(await server.guest.call('GET /fast-delivery')).toEqual({ shipsOn, promisedDate });
  expect(await buy(await server.member(), 150_000)).toMatchObject({ shipsOn, promisedDate });
});

test('a storage fee larger than the payout pays nothing and leaves the rest owed', async () => {
  const [unitId] = await store();
  server.clock.advance(100 * DAY);
  await list(unitId, 10_000);
  const { id } = await buy(await server.member(), 10_000);
  expect((await onId(seller, 'GET /trades/:id', id)).storageFee).toBe(7_000);
  expect(await seller.api.call('GET /me/selling')).toMatchObject({ pendingPayout: 0, owed: 2_000 });
  server.clock.advance(10 * DAY);
  expect((await unitOf(unitId)).accruedFee).toBe(7_000);
});

describe('a cancelled sale whose storage fee exceeded its payout charges each day once', () => {
  let unitId;
  const sell = async (price, id = unitId) => (await list(id, price), buy(await server.member(), price));
  const cancel = ({ id }) => onId(staff, 'POST /staff/trades/:id/cancel', id, { reason: 'Asked by support' });
  const owed = async () => (await seller.api.call('GET /me/selling')).owed;
  const payDebt = (amount) =>
    seller.api.call('POST /me/debts/payment', { key: randomUUID(), body: { amount } });
  const feesShown = async () => [
    (await unitOf(unitId)).accruedFee,
    (await seller.api.call('GET /storage-units')).accruedFee,
  ];

  beforeEach(async () => {
    [unitId] = await store();
    server.clock.advance(100 * DAY);
  });

  test('when the rest is still owed', async () => {
    await cancel(await sell(10_000));
    expect([await owed(), ...(await feesShown())]).toEqual([0, 7_000, 7_000]);
  });

  test('when the rest was paid by card, twice over, and the unit is then sold', async () => {
    const first = await sell(10_000);
    await payDebt(2_000);
    await cancel(first);
    expect([await owed(), ...(await feesShown())]).toEqual([0, 5_000, 5_000]);
    server.clock.advance(10 * DAY);
    const second = await sell(10_000);
    await payDebt(1_000);
    await cancel(second);
    const { id } = await sell(150_000);
    expect(await onId(seller, 'GET /trades/:id', id)).toMatchObject({
      storageFee: 8_000 - 3_000,
      payout: { amount: 139_800 },
    });
  });

  test('when the rest came off another payout, and the unit is then taken back', async () => {
    const trade = await sell(10_000);
    await sell(150_000, (await store())[0]);
    await cancel(trade);
    expect(await onId(seller, 'POST /storage-units/:id/return', unitId, { amount: 8_000 })).toMatchObject({
      charged: 5_000 + 3_000,
    });
  });

  test.each([0, 2_000])('when the unit has shipped, and %i was paid by card', async (paid) => {
    const trade = await sell(10_000);
    if (paid) await payDebt(paid);
    await onId(staff, 'POST /staff/trades/:id/ship', trade.id, TRACKING);
    await cancel(trade);
    expect(await owed()).toBe(7_000 + 3_000 - paid);
  });
});

test('intake shelves, rejects and misses units, and the first stored one makes a storage seller', async () => {
  const [good, bad, absent] = await arrive(3);
  expect((await seller.api.call('GET /me')).isStorageSeller).toBe(false);
  const inspect = (id, verdict) => onId(staff, 'POST /staff/storage-units/:id/inspection', id, verdict);
  expect(await refusalOf(inspect(good, { ...PASS, location: undefined }))).toMatchObject({
    code: 'invalid_input',
  });
  await inspect(good, PASS);
  expect(await refusalOf(inspect(good, PASS))).toMatchObject({ code: 'wrong_state', status: 'stored' });
  await inspect(bad, { result: 'fail', reason: 'Worn soles', photoUrls: [await uploadPhoto(staff)] });
  await onId(staff, 'POST /staff/storage-units/:id/missing', absent);

  expect(await seller.api.call('GET /me/selling')).toMatchObject({ isStorageSeller: true, owed: 3_000 });
  expect((await seller.api.call('GET /storage-units')).counts).toEqual({
    stored: 1,
    rejected: 1,
    missing: 1,
  });
  const { requestId, inspection } = await unitOf(bad);
  expect(inspection).toMatchObject({
    reason: 'Worn soles',
    photoUrls: [expect.stringContaining('signature=')],
  });
  expect((await onId(seller, 'GET /storage-requests/:id', requestId)).status).toBe('done');

  await onId(staff, 'POST /staff/storage-units/:id/send-back', bad, TRACKING);
  expect(await unitOf(bad)).toMatchObject({ status: 'rejected', returnTrackingNumber: '123456789012' });
  expect(await refusalOf(onId(await server.member(), 'GET /storage-units/:id', good))).toMatchObject({
    code: 'not_found',
  });
});

test('staff cannot take in their own goods, and a request needs a real size and an address', async () => {
  seller = staff;
  expect(await refusalOf(arrive(1))).toMatchObject({ code: 'own_case' });
  const items = [{ productId, size: '999', quantity: 1 }];
  expect(
    await refusalOf(seller.api.call('POST /storage-requests', { key: randomUUID(), body: { items } })),
  ).toMatchObject({
    code: 'size_not_offered',
  });
  expect(await refusalOf(announce(201))).toMatchObject({ code: 'invalid_input' });
  seller = await server.member({ bare: true });
  expect(await refusalOf(announce())).toMatchObject({ code: 'address_needed' });
});

test('a request repeated under its key is made once, however often it comes', async () => {
  const key = randomUUID();
  // More copies than a day's limit of requests.
  const copies = await Promise.all(Array.from({ length: 51 }, () => announce(2, key)));
  expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
  expect((await seller.api.call('GET /storage-units')).counts).toEqual({ requested: 2 });
  expect(await refusalOf(announce(3, key))).toMatchObject({ code: 'key_reused' });
});

test('a request can be cancelled until it ships, lapses after 7 days, and is still taken in if it arrives', async () => {
  const [cancelled, shipped, forgotten] = [await announce(), await announce(), await announce()];
  await onId(seller, 'POST /storage-requests/:id/cancel', cancelled.id);
  await onId(seller, 'PUT /storage-requests/:id/tracking', shipped.id, TRACKING);
  expect(await refusalOf(onId(seller, 'POST /storage-requests/:id/cancel', shipped.id))).toMatchObject({
    status: 'in_transit',
  });
  server.clock.advance(7 * DAY);
  await server.sweep();
  expect((await seller.api.call('GET /storage-units')).counts).toEqual({ cancelled: 2, in_transit: 1 });
  expect(await inbox(seller)).toMatchObject([{ kind: 'storage_request_lapsed' }]);

  const { items } = await staff.api.call('GET /staff/storage-requests', {
    query: { number: ` ${forgotten.label.toLowerCase()}` },
  });
  expect(items).toMatchObject([{ id: forgotten.id, status: 'lapsed' }]);
  await onId(staff, 'POST /staff/storage-requests/:id/receive', forgotten.id);
  expect((await seller.api.call('GET /storage-units')).counts.inspecting).toBe(1);
});

test('one notice comes three days before free storage ends', async () => {
  await store(3);
  const notices = async () => (await inbox(seller)).filter(({ kind }) => kind === 'free_storage_ending');
  server.clock.advance(27 * DAY - MINUTE);
  await server.sweep();
  expect(await notices()).toEqual([]);
  server.clock.advance(HOUR);
  await server.sweep();
  await server.sweep();
  expect(await notices()).toMatchObject([{ body: expect.stringContaining('3 items'), link: '/storage' }]);
});

test('a return charges the fee and shipping once, and a decline leaves the unit stored', async () => {
  const [unitId] = await store();
  server.clock.advance(35 * DAY);
  const takeBack = (amount, key = randomUUID()) =>
    seller.api.call('POST /storage-units/:id/return', { params: { id: unitId }, key, body: { amount } });
  expect(await refusalOf(takeBack(3_400))).toMatchObject({ code: 'return_fee_changed', amount: 3_500 });
  await addSandboxCard(server.ctx, seller.id, 'declines');
  expect(await refusalOf(takeBack(3_500))).toMatchObject({ code: 'payment_declined' });
  expect((await unitOf(unitId)).status).toBe('stored');

  await addSandboxCard(server.ctx, seller.id, 'timesOutAfter');
  expect(await refusalOf(takeBack(3_500, 'kept'))).toMatchObject({ code: 'in_progress' });
  expect(await refusalOf(list(unitId, 150_000))).toMatchObject({ code: 'unit_unavailable' });
  server.clock.advance(MINUTE);
  await server.sweep();
  expect(await takeBack(3_500, 'kept')).toEqual({ id: unitId, charged: 3_500 });

  server.clock.advance(5 * DAY);
  await onId(staff, 'POST /staff/storage-units/:id/send-back', unitId, TRACKING);
  expect(await unitOf(unitId)).toMatchObject({ status: 'returned', accruedFee: 500 });
});

test('staff edit the holidays, and are warned before the table runs out', async () => {
  const params = { day: '2027-03-11' };
  await staff.api.call('PUT /staff/holidays/:day', { params, body: { name: '임시공휴일' } });
  expect((await server.guest.call('GET /fast-delivery')).promisedDate).toBe('2027-03-12');
  await staff.api.call('DELETE /staff/holidays/:day', { params });
  const { runningOut, lastDay } = await staff.api.call('GET /staff/holidays');
  expect(runningOut).toBe(false);
  server.clock.set(new Date(Date.parse(lastDay) - 60 * DAY));
  expect((await (await server.staff()).api.call('GET /staff/holidays')).runningOut).toBe(true);
});

test.skipIf(!onPostgres)(
  'a purchase racing a return or a price change leaves the unit in one place',
  async () => {
    const buyer = await server.member();
    const endings = [];
    for (const [round, unitId] of (await store(24)).entries()) {
      const ask = await list(unitId, 150_000);
      const takeBack = async () => {
        await onId(seller, 'DELETE /asks/:id', ask.id);
        await onId(seller, 'POST /storage-units/:id/return', unitId, { amount: 3_000 });
      };
      const reprice = () => onId(seller, 'PATCH /asks/:id', ask.id, { price: 160_000 });
      const head = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));
      const [bought, changed] = await Promise.allSettled([
        head(round % 4).then(() => buy(buyer, 150_000)),
        head(2).then(round % 2 ? takeBack : reprice),
      ]);
      const { status } = await unitOf(unitId);
      endings.push([bought.status, changed.status, status].join());
      if (status === 'listed') await onId(seller, 'DELETE /asks/:id', ask.id);
    }
    const allowed = ['fulfilled,rejected,sold', 'rejected,fulfilled,returning', 'rejected,fulfilled,listed'];
    expect(endings.filter((ending) => !allowed.includes(ending))).toEqual([]);
  },
);
