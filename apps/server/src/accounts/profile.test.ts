import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DAY, MAX_ADDRESSES } from '@hanjeong/rules';
import { clientOf, HANJEONG, TEST_PASSWORD } from '@hanjeong/testing';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { signUpByPhone } from '../testing/codes.ts';
import { refusalOf, scratchStore, startTestServer, uploadPhoto } from '../testing/index.ts';
import { walkList } from '../testing/walk-list.ts';
import { openMarket } from '../testing/market.ts';
import { createAdmin } from './create-admin.ts';

const server = await startTestServer();
afterAll(server.stop);

const HOME = { recipient: '김한정', phone: '01012345678', postcode: '04524', line1: '서울 중구\n예시로 1' };
const statusOf = async (path: string) => (await fetch(server.url + path)).status;

test('the nickname, bio and photo change, and a replaced photo stops being served', async () => {
  const [member, other] = [await server.member(), await server.member()];
  const change = (body) => member.api.call('PATCH /me', { body });
  const [first, second] = [await uploadPhoto(member), await uploadPhoto(member)];
  await change({ nickname: ' 새이름 ', bio: '<b>bio</b>', photoUrl: first });
  await change({});
  expect(await member.api.call('GET /me')).toMatchObject({
    nickname: '새이름',
    bio: '<b>bio</b>',
    photoUrl: first,
  });
  expect(
    await server.guest.call('GET /users/nickname-available', { query: { nickname: member.nickname } }),
  ).toEqual({ available: true });

  expect(await refusalOf(change({ nickname: other.nickname.toUpperCase(), photoUrl: second }))).toMatchObject(
    { code: 'nickname_taken' },
  );
  for (const photoUrl of [await uploadPhoto(other), 'https://example.com/a.png', ''])
    expect(await refusalOf(change({ photoUrl }))).toMatchObject({ code: 'photo_unavailable' });
  expect(await statusOf(first)).toBe(200);
  await change({ photoUrl: second });
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  expect(await change({ photoUrl: null, roles: ['admin'] })).toMatchObject({ photoUrl: null, roles: [] });
});

test('the overview counts open bids and asks', async () => {
  const member = await server.member();
  const market = await openMarket(server);
  await market.bid(member, 100_000);
  await market.bid(member, 101_000, { expiresInDays: 1 });
  await market.ask(member, 200_000);
  expect(await member.api.call('GET /me/overview')).toEqual({ bids: 2, asks: 1, wishes: 0, storedUnits: 0 });
  server.clock.advance(DAY);
  expect(await member.api.call('GET /me/overview')).toMatchObject({ bids: 1 });
});

describe('addresses', () => {
  test('there is always exactly one default', async () => {
    const { api } = await server.member({ bare: true });
    const add = (body = {}) => api.call('POST /addresses', { body: { ...HOME, ...body } });
    const defaults = async () =>
      (await api.call('GET /addresses')).items.filter((one) => one.isDefault).map(({ id }) => id);
    const first = await add();
    expect(first).toMatchObject({
      phone: '010-1234-5678',
      line1: '서울 중구 예시로 1',
      line2: '',
      isDefault: true,
    });
    const second = await add({ isDefault: true });
    expect(await defaults()).toEqual([second.id]);
    await api.call('PUT /addresses/:id', {
      params: second,
      body: { ...HOME, line2: '2층', isDefault: false },
    });
    expect(await defaults()).toEqual([second.id]);
    await api.call('DELETE /addresses/:id', { params: second });
    expect(await defaults()).toEqual([first.id]);

    const together = await Promise.allSettled(
      Array.from({ length: MAX_ADDRESSES + 2 }, () => add({ isDefault: true })),
    );
    expect(together.flatMap((one) => (one.status === 'rejected' ? one.reason.code : []))).toEqual(
      Array(3).fill('too_many_addresses'),
    );
    expect(await defaults()).toHaveLength(1);
  });

  test('bad fields and other people’s addresses are refused', async () => {
    const [owner, other] = [await server.member(), await server.member()];
    const { problems } = await refusalOf(
      other.api.call('POST /addresses', {
        body: { recipient: ' ', phone: '12', postcode: '123-456', line1: '' },
      }),
    );
    expect(problems).toMatchObject(['recipient', 'phone', 'postcode', 'line1'].map((field) => ({ field })));
    const before = await owner.api.call('GET /addresses');
    const params = { id: before.items[0].id };
    expect(await refusalOf(other.api.call('PUT /addresses/:id', { params, body: HOME }))).toMatchObject({
      code: 'not_found',
    });
    expect(await refusalOf(other.api.call('DELETE /addresses/:id', { params }))).toMatchObject({
      code: 'not_found',
    });
    expect(await owner.api.call('GET /addresses')).toEqual(before);
  });
});

describe('staff', () => {
  test('find a member by nickname, email, phone or id', async () => {
    const { api } = await server.staff('operations');
    const byMail = await server.member({ nickname: 'Find_Me' });
    const byPhone = await signUpByPhone(server, '+821040001000', '전화회원');
    const find = async (q: string) =>
      (await api.call('GET /staff/members', { query: { q } })).items.map(({ id }) => id);
    for (const q of ['find_', byMail.email.toUpperCase(), byMail.id])
      expect(await find(q)).toEqual([byMail.id]);
    for (const q of ['전화', '010 4000 1000']) expect(await find(q)).toEqual([byPhone.id]);
    expect(await find('%')).toEqual([]);
    await sql`
      insert into users (id, nickname, nickname_key, created_at)
      select gen_random_uuid(), 'find_me' || n, 'find_me' || n, now() from generate_series(1, 600) n`.execute(
      server.ctx.db,
    );
    const alike = await walkList((cursor) =>
      api.call('GET /staff/members', { query: { q: 'find_me', limit: 100, cursor } }),
    );
    expect([alike.length, alike.includes(byMail.id)]).toEqual([500, true]);
    expect(await refusalOf(byMail.api.call('GET /staff/members', {}))).toMatchObject({ code: 'forbidden' });
  });

  test('only an admin grants roles, they apply at once, and the last admin stays', async () => {
    const [admin, member] = [await server.staff('admin'), await server.member()];
    const grant = ({ api }, { id }, roles) =>
      api.call('PUT /staff/members/:id/roles', { params: { id }, body: { roles } });
    await grant(admin, member, ['finance', 'finance']);
    expect(await member.api.call('GET /staff/members/:id', { params: { id: member.id } })).toMatchObject({
      roles: ['finance'],
    });
    expect(await refusalOf(grant(member, member, ['admin']))).toMatchObject({ code: 'forbidden' });
    expect(await refusalOf(grant(admin, admin, []))).toMatchObject({ code: 'last_admin' });

    await grant(admin, member, ['admin']);
    const both = await Promise.allSettled([grant(admin, admin, []), grant(member, member, [])]);
    expect(both.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('promoting an existing email locks out whoever had registered it', async () => {
    const { email, api } = await server.member({ withPassword: true });
    const password = await createAdmin(server.ctx, email, 'admin');
    const logIn = (password: string) => server.guest.call('POST /auth/login', { body: { email, password } });
    expect(await refusalOf(api.call('GET /me'))).toMatchObject({ httpStatus: 401 });
    expect(await refusalOf(logIn(TEST_PASSWORD))).toMatchObject({ code: 'wrong_credentials' });
    expect(await clientOf(server.url, await logIn(password)).call('GET /me')).toMatchObject({
      roles: ['admin'],
    });
  });

  test('hanjeong create-admin makes the first admin of a new store', async () => {
    const store = await scratchStore();
    const run = (email: string) =>
      promisify(execFile)(process.execPath, [HANJEONG, 'create-admin', email], {
        env: { ...process.env, DATABASE_URL: '', ...store.settings },
      });
    try {
      expect((await run('Boss@test.example')).stdout).toMatch(
        /^boss@test\.example is an admin, with the password \w{20}\n$/,
      );
    } finally {
      await store.remove();
    }
  });
});
