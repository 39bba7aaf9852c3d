import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { allChecksMet, DAY, ONE_TIME_CODE } from '@hanjeong/rules';
import { TEST_PASSWORD, type Member } from '@hanjeong/testing';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { auditBooks } from '../operations/index.ts';
import { addSandboxCard } from '../payments/index.ts';
import { codeSentTo, signUpByPhone } from '../testing/codes.ts';
import { refusalOf, startTestServer, uploadPhoto } from '../testing/index.ts';
import { cardStatement, inboxOf, openMarket, passTime } from '../testing/market.ts';
import { matchTrade } from '../testing/trades.ts';
import { deleteAccount } from './delete-account.ts';

const server = await startTestServer();
afterAll(server.stop);
const staff = await server.staff();

const leave = ({ api }: Member, password = TEST_PASSWORD) => api.call('DELETE /me', { body: { password } });
const blockersOf = async ({ api }: Member) => (await api.call('GET /me/deletion')).blockers;
const TRACKING = { carrier: 'cj', number: '123456789012' } as const;

/** The tables in which any row, read whole as text, holds one of the words. */
async function tablesHolding(...words: string[]): Promise<string[]> {
  const { db } = server.ctx;
  const { rows: tables } = await sql<{
    tablename: string;
  }>`select tablename from pg_tables where schemaname = 'public' order by 1`.execute(db);
  const patterns = words.map((word) => `%${word}%`);
  const holding = [];
  for (const { tablename } of tables) {
    const { rows } =
      await sql`select from ${sql.table(tablename)} as whole where whole::text ilike any(${patterns}::text[]) limit 1`.execute(
        db,
      );
    if (rows.length > 0) holding.push(tablename);
  }
  return holding;
}

const filesOf = (photoIds: string[]) =>
  readdirSync(join(server.ctx.dataDir, 'media'), { recursive: true }).filter((name) =>
    photoIds.some((id) => name.includes(id)),
  );

const post = async (author: Member, caption: string, productIds: string[] = []) =>
  author.api.call('POST /posts', {
    key: randomUUID(),
    body: { photoUrls: [await uploadPhoto(author)], caption, productIds, termsAccepted: true },
  });

async function passAndDeliver(id: string) {
  const params = { id };
  await staff.api.call('POST /staff/trades/:id/receive', { params });
  await staff.api.call('POST /staff/trades/:id/inspection', {
    params,
    body: { result: 'pass', checklist: allChecksMet('sneakers'), photoUrls: [await uploadPhoto(staff)] },
  });
  await staff.api.call('POST /staff/trades/:id/ship', { params, body: TRACKING });
  await staff.api.call('POST /staff/trades/:id/deliver', { params });
}

test('nothing personal is left in any table or file, outside the retained trade records', async () => {
  const [leaver, friend] = [
    await server.member({ bare: true, withPassword: true, nickname: '떠나는사람' }),
    await server.member(),
  ];
  const { api } = leaver;
  const address = {
    recipient: '홍떠남',
    phone: '010-7777-8888',
    postcode: '06236',
    line1: '떠나는길 77',
    line2: '비밀동 7호',
  };
  await api.call('POST /addresses', { body: address });
  await addSandboxCard(server.ctx, leaver.id);
  await api.call('PUT /me/payout-account', {
    body: { bankCode: '004', accountNumber: '11022233344455', holderName: '홍예금' },
  });
  const [avatar, unused] = [await uploadPhoto(leaver), await uploadPhoto(leaver)];
  await api.call('PATCH /me', { body: { bio: '사라질 소개', photoUrl: avatar } });
  await fetch(`${server.url}${avatar}?w=160`);

  const market = await openMarket(server);
  const { productId } = market;
  await market.ask(friend, 150_000);
  const trade = await market.buy(leaver, 150_000);
  await passAndDeliver(trade.id);
  await market.bid(leaver, 100_000);
  await market.ask(leaver, 300_000);
  await api.call('DELETE /bids/:id', { params: await market.bid(leaver, 90_000) });
  const request = await api.call('POST /storage-requests', {
    key: randomUUID(),
    body: { items: [{ productId, size: '270', quantity: 1 }] },
  });
  await api.call('POST /storage-requests/:id/cancel', { params: { id: request.id } });
  await api.call('PUT /me/wishes', { body: { productId } });
  await api.call('PUT /notification-settings/:type', { params: { type: 'release' }, body: { on: false } });

  const [own, theirs] = [await post(leaver, '사라질 글', [productId]), await post(friend, '남는 글')];
  await api.call('PUT /posts/:id/like', { params: { id: theirs.id } });
  await api.call('POST /posts/:id/comments', {
    key: randomUUID(),
    params: { id: theirs.id },
    body: { text: '사라질 댓글' },
  });
  await api.call('PUT /users/:id/follow', { params: { id: friend.id } });
  await friend.api.call('POST /reports', { body: { subject: 'post', subjectId: own.id, reason: 'spam' } });
  await sql`insert into sellers (user_id, penalty_points) values (${leaver.id}, 1) on conflict (user_id) do update set penalty_points = 1`.execute(
    server.ctx.db,
  );
  await staff.api.call('POST /staff/sellers/:id/waive-point', {
    params: { id: leaver.id },
    body: { reason: `${leaver.email} 문의` },
  });
  await server.sweep();

  const photoIds = [avatar, unused, ...own.photoUrls].map((url) => url.replace('/media/', ''));
  const profile = [leaver.email, leaver.nickname, '사라질', '홍예금', ...photoIds];
  const delivery = [address.recipient, address.phone, address.line1, address.line2];
  expect(await tablesHolding(...profile, ...delivery)).toEqual(
    expect.arrayContaining([
      'users',
      'addresses',
      'notifications',
      'orders',
      'photos',
      'posts',
      'request_keys',
      'staff_actions',
    ]),
  );
  expect(filesOf(photoIds).length).toBeGreaterThan(photoIds.length);

  await leave(leaver);
  await server.sweep();

  expect(await tablesHolding(...profile)).toEqual([]);
  expect(await tablesHolding(...delivery)).toEqual(['trades']);
  expect(filesOf(photoIds)).toEqual([]);
  expect(await market.quote()).toMatchObject({ lowestAsk: null, highestBid: null, lastSale: 150_000 });
  await expect
    .poll(() => cardStatement(server, leaver))
    .toEqual(['charged 153000', 'voided 103000', 'voided 93000']);
  expect((await server.guest.call('GET /posts', { query: { feed: 'newest' } })).items).toMatchObject([
    { id: theirs.id, likeCount: 0, commentCount: 0 },
  ]);
  expect(await friend.api.call('GET /trades/:id', { params: { id: trade.id } })).toMatchObject({
    status: 'delivered',
  });
  expect((await inboxOf(friend)).map(({ type }) => type)).not.toContain('style');
  expect(await auditBooks(server.ctx)).toEqual([]);

  for (const { accessToken, refreshToken } of [leaver.tokens, leaver.deviceTokens]) {
    expect(
      (await fetch(`${server.url}/me`, { headers: { authorization: `Bearer ${accessToken}` } })).status,
    ).toBe(401);
    expect(
      await refusalOf(server.guest.call('POST /auth/refresh', { body: { refreshToken } })),
    ).toMatchObject({ code: 'refresh_rejected' });
  }
  const again = await server.guest.call('POST /auth/signup', {
    body: { email: leaver.email, nickname: leaver.nickname, password: TEST_PASSWORD },
  });
  expect(again.userId).not.toBe(leaver.id);
});

test('an account without a password confirms with a code made for that purpose, and its number is gone', async () => {
  const phone = '+821060001000';
  const { api } = await signUpByPhone(server, phone, '문자탈퇴');
  server.clock.advance(ONE_TIME_CODE.resendAfter);
  await server.guest.call('POST /auth/otp/request', { body: { phone } });
  expect(
    await refusalOf(api.call('DELETE /me', { body: { code: codeSentTo(server, phone) } })),
  ).toMatchObject({ code: 'code_expired' });
  expect(await refusalOf(api.call('DELETE /me', { body: { password: '' } }))).toMatchObject({
    code: 'wrong_password',
  });
  expect(await refusalOf(api.call('DELETE /me', { body: {} }))).toMatchObject({ code: 'invalid_input' });
  await api.call('POST /me/confirmation-code');
  await api.call('DELETE /me', { body: { code: codeSentTo(server, phone) } });
  expect(await tablesHolding('1060001000', '6000-1000', '문자탈퇴')).toEqual([]);
});

test('whatever is still open is listed, blocks the deletion and stays as it was', async () => {
  const [seller, buyer] = [
    await server.member({ withPassword: true }),
    await server.member({ withPassword: true }),
  ];
  const market = await openMarket(server);
  await market.ask(seller, 150_000);
  await market.ask(seller, 160_000);
  const trade = await market.buy(buyer, 150_000);
  await seller.api.call('POST /storage-requests', {
    key: randomUUID(),
    body: { items: [{ productId: market.productId, size: '270', quantity: 2 }] },
  });
  expect(await refusalOf(leave(buyer, 'not it'))).toMatchObject({ code: 'wrong_password' });
  expect(await refusalOf(leave(buyer))).toMatchObject({
    code: 'deletion_blocked',
    blockers: [{ code: 'open_trades', count: 1 }],
  });

  await passAndDeliver(trade.id);
  const blockers = [
    { code: 'units_in_transit', count: 2 },
    { code: 'payouts_due', count: 1 },
  ];
  expect(await blockersOf(seller)).toEqual(blockers);
  expect(await refusalOf(leave(seller))).toMatchObject({ code: 'deletion_blocked', blockers });
  expect(await market.quote()).toMatchObject({ lowestAsk: 160_000 });
  expect(await blockersOf(staff)).toEqual([{ code: 'staff_roles', count: 1 }]);
  await leave(buyer);
});

/** What a match is told after a deletion, by which of the account's parts it misses first. */
const TOO_LATE = [
  'price_changed',
  'unauthenticated',
  'account_deleted',
  'address_needed',
  'card_needed',
  'payout_account_required',
];

test.each([
  { leaver: 'the asker', side: 'ask', leaves: 'maker' },
  { leaver: 'the bidder', side: 'bid', leaves: 'maker' },
  { leaver: 'the buyer', side: 'ask', leaves: 'taker' },
  { leaver: 'the seller', side: 'bid', leaves: 'taker' },
] as const)('a deletion by $leaver racing a match ends in one of the two', async ({ side, leaves }) => {
  const outcomes = new Set<string>();
  // Head starts from none to a whole step make the deletion meet each stage of the checkout.
  for (const headStart of [-Infinity, -8, -3, 0, 2, 4, 7, 10, 15, 25, Infinity]) {
    const people = { maker: await server.member(), taker: await server.member() };
    const market = await openMarket(server);
    await market[side](people.maker, 150_000);
    const match = () => market[side === 'ask' ? 'buy' : 'sell'](people.taker, 150_000);
    const deletion = () => deleteAccount(server.ctx, people[leaves].id);
    const [first, second] = headStart < 0 ? [deletion, match] : [match, deletion];
    const started = Promise.allSettled([first()]);
    await (Number.isFinite(headStart) ? delay(Math.abs(headStart)) : started);
    const results = [...(await Promise.allSettled([second()])), ...(await started)];
    await server.sweep('settle checkouts');

    const { id } = people[leaves];
    const { rows } = await sql<{ deleted: boolean; traded: boolean }>`
      select deleted_at is not null as deleted, exists (select from trades where ${id} in (buyer_id, seller_id)) as traded
      from users where id = ${id}`.execute(server.ctx.db);
    expect(rows[0].deleted, `head start ${headStart}`).toBe(!rows[0].traded);
    const [refused, ...more] = results.flatMap((result) =>
      result.status === 'rejected' ? result.reason.code : [],
    );
    expect(more).toEqual([]);
    expect(rows[0].deleted ? TOO_LATE : ['deletion_blocked']).toContain(refused);
    outcomes.add(rows[0].deleted ? 'deleted' : 'traded');
  }
  expect(outcomes).toEqual(new Set(['deleted', 'traded']));
  expect(await auditBooks(server.ctx)).toEqual([]);
});

test('a parcel that arrives after its seller has left goes back without a debt that nobody can pay', async () => {
  const trade = await matchTrade(server, { seller: await server.member({ withPassword: true }) });
  await trade.cancel();
  await leave(trade.seller);
  expect(await trade.receive()).toMatchObject({ returnStatus: 'due' });
  expect(await staff.api.call('GET /staff/sellers/:id', { params: trade.seller })).toMatchObject({ owed: 0 });
});

test('five years on, the retained records lose address, card and bank account, and the books still hold', async () => {
  const [leaver, friend] = [await server.member({ withPassword: true }), await server.member()];
  const address = {
    recipient: '홍오년',
    phone: '010-5555-6666',
    postcode: '06236',
    line1: '오년길 5',
    line2: '',
  };
  await leaver.api.call('POST /addresses', { body: { ...address, isDefault: true } });
  await leaver.api.call('PUT /me/payout-account', {
    body: {
      bankCode: '004',
      accountNumber: '11022233344455',
      holderName: '홍오년',
      proof: { password: TEST_PASSWORD },
    },
  });
  const market = await openMarket(server);
  for (const [seller, buyer] of [
    [leaver, friend],
    [friend, leaver],
  ] as const) {
    await market.ask(seller, 150_000);
    await passAndDeliver((await market.buy(buyer, 150_000)).id);
  }
  const params = { id: (await staff.api.call('POST /staff/payout-batches', {})).id };
  await staff.api.call('POST /staff/payout-batches/:id/paid', { params });
  await leave(leaver);
  const cardOf = ({ id }: Member) =>
    server.ctx.db.selectFrom('payments').select('cardLast4').where('userId', '=', id).execute();

  await passTime(server, 5 * 365 * DAY);
  expect(await tablesHolding('홍오년')).toEqual(['trades', 'transfers']);
  await passTime(server, 3 * DAY);
  expect(await tablesHolding('홍오년', address.phone, address.line1)).toEqual([]);
  expect([await cardOf(leaver), await cardOf(friend)]).toEqual([
    [{ cardLast4: '' }],
    [{ cardLast4: '4242' }],
  ]);
  expect(await auditBooks(server.ctx)).toEqual([]);
  const { api } = await server.staff();
  const file = new TextDecoder().decode(await api.download('GET /staff/payout-batches/:id/file', { params }));
  expect(file).toContain('004,KB국민은행,,,142500');
});
