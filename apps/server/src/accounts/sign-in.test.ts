import { once } from 'node:events';
import { createClient, tokensInMemory } from '@hanjeong/client';
import { DAY, HOUR, MINUTE } from '@hanjeong/rules';
import { clientOf, TEST_PASSWORD } from '@hanjeong/testing';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { codeSentTo, requestCode, signUpByPhone } from '../testing/codes.ts';
import { refusalOf, startTestServer } from '../testing/index.ts';

const server = await startTestServer({ settings: { TRUSTED_PROXIES: '127.0.0.1' } });
afterAll(server.stop);

const refresh = (refreshToken: string) => server.guest.call('POST /auth/refresh', { body: { refreshToken } });

test('signing up and in, with emails and nicknames unique ignoring case', async () => {
  const body = { email: 'Ara@Example.com', password: 'long enough', nickname: 'Ara킥스' };
  await server.guest.call('POST /auth/signup', { body });
  const tokens = await server.guest.call('POST /auth/login', {
    body: { ...body, email: ' ara@example.com' },
  });
  const me = await clientOf(server.url, tokens).call('GET /me');
  expect(me).toMatchObject({ nickname: 'Ara킥스', email: 'ara@example.com', penaltyPoints: 0, roles: [] });
  expect(me).not.toHaveProperty('passwordHash');

  const signUp = (changes) =>
    refusalOf(server.guest.call('POST /auth/signup', { body: { ...body, ...changes } }));
  expect(await signUp({ nickname: 'other' })).toMatchObject({ code: 'email_taken' });
  expect(await signUp({ email: 'b@example.com', nickname: 'ARA킥스'.normalize('NFD') })).toMatchObject({
    code: 'nickname_taken',
  });
  expect(await signUp({ nickname: 'x' })).toMatchObject({
    code: 'invalid_input',
    problems: [{ field: 'nickname' }],
  });
  expect(await signUp({ password: 'with a \0 inside' })).toMatchObject({ code: 'invalid_input' });
});

test('an expired access token is refreshed without the caller noticing', async () => {
  const member = await server.member();
  server.clock.advance(16 * MINUTE);
  const stale = await fetch(`${server.url}/me`, {
    headers: { authorization: `Bearer ${member.tokens.accessToken}` },
  });
  expect(stale.status).toBe(401);
  expect((await member.api.call('GET /me')).id).toBe(member.id);
});

test('a used refresh token works again only briefly, and after that ends the sign-in', async () => {
  const { tokens } = await server.member();
  await refresh(tokens.refreshToken);
  const retried = await refresh(tokens.refreshToken);
  server.clock.advance(2 * MINUTE);
  expect(await refusalOf(refresh(tokens.refreshToken))).toMatchObject({ code: 'refresh_rejected' });
  expect(await refusalOf(refresh(retried.refreshToken))).toMatchObject({ code: 'refresh_rejected' });
  expect(await refusalOf(clientOf(server.url, retried).call('GET /me'))).toMatchObject({ httpStatus: 401 });
});

const logIn = (email: string, password: string) =>
  server.guest.call('POST /auth/login', { body: { email, password } });
const verify = (phone: string, code: string) =>
  server.guest.call('POST /auth/otp/verify', { body: { phone, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('five requests that get a 401 together cause one refresh', async () => {
  const { id, tokens: first } = await server.member();
  const tokens = tokensInMemory(first);
  const saved = vi.spyOn(tokens, 'save');
  const api = createClient({ baseUrl: server.url, tokens });
  server.clock.advance(16 * MINUTE);
  const answers = await Promise.all(Array.from({ length: 5 }, () => api.call('GET /me')));
  expect(answers.map((me) => me.id)).toEqual(Array(5).fill(id));
  expect(saved).toHaveBeenCalledOnce();
  const issued = await server.ctx.db
    .selectFrom('accessTokens')
    .select('digest')
    .where('sessionId', '=', first.refreshToken.split('.')[0])
    .execute();
  expect(issued).toHaveLength(2);
});

test('signing out ends one sign-in; signing out everywhere ends all and drops their sockets', async () => {
  const one = await server.member();
  await one.api.call('POST /auth/logout');
  expect(await refusalOf(refresh(one.tokens.refreshToken))).toMatchObject({ code: 'refresh_rejected' });
  expect(await clientOf(server.url, one.deviceTokens).call('GET /me')).toMatchObject({ id: one.id });

  const all = await server.member();
  const socket = server.socket();
  expect(await socket.emitWithAck('identify', all.deviceTokens)).toBe(true);
  await Promise.all([once(socket, 'disconnect'), all.api.call('POST /auth/logout-everywhere')]);
  expect(await socket.emitWithAck('identify', all.deviceTokens)).toBe(false);
  expect(await refusalOf(refresh(all.deviceTokens.refreshToken))).toMatchObject({ code: 'refresh_rejected' });
});

describe('by phone', () => {
  test('a new number chooses a nickname once, and later signs in however it is typed', async () => {
    const phone = '+821020001000';
    const answer = await server.guest.call('POST /auth/otp/request', { body: { phone: '010-2000-1000' } });
    expect(Object.keys(answer)).toEqual(['expiresAt']);
    const { code, ticket } = await refusalOf(verify('01020001000', codeSentTo(server, phone)));
    expect(code).toBe('nickname_needed');

    const signUp = (body) =>
      server.guest.call('POST /auth/otp/signup', { body: { phone, ticket, nickname: '첫손님', ...body } });
    server.clock.advance(10 * MINUTE);
    expect(await refusalOf(signUp({ nickname: (await server.member()).nickname }))).toMatchObject({
      code: 'nickname_taken',
    });
    expect(await refusalOf(signUp({ phone: '010-2000-1001' }))).toMatchObject({ code: 'code_expired' });
    const tokens = await signUp({});
    expect(await clientOf(server.url, tokens).call('GET /me')).toMatchObject({
      phone,
      nickname: '첫손님',
      email: null,
      hasPassword: false,
    });
    expect(await refusalOf(signUp({}))).toMatchObject({ code: 'code_expired' });
    expect(await verify('+82 10 2000 1000', await requestCode(server, phone))).toMatchObject({
      userId: tokens.userId,
    });
  });

  test('a code lasts three minutes, five tries and one use', async () => {
    const phone = '+821020002000';
    await signUpByPhone(server, phone, '다섯번');
    const late = await requestCode(server, phone);
    server.clock.advance(3 * MINUTE);
    expect(await refusalOf(verify(phone, late))).toMatchObject({ code: 'code_expired' });

    const guessed = await requestCode(server, phone);
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => refusalOf(verify(phone, otherThan(guessed)))),
    );
    expect(guesses.flatMap(({ triesLeft }) => triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
    expect(await refusalOf(verify(phone, guessed))).toMatchObject({ code: 'code_expired' });

    const code = await requestCode(server, phone);
    const uses = await Promise.allSettled([verify(phone, code), verify(phone, code), verify(phone, code)]);
    expect(uses.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test('a number gets one code in 30 seconds and ten in a day, and a foreign one gets none', async () => {
    const phone = '+821020003000';
    const request = (phone: string) => server.guest.call('POST /auth/otp/request', { body: { phone } });
    await requestCode(server, phone);
    expect(await refusalOf(request(phone))).toMatchObject({ code: 'rate_limited', retryAfterSeconds: 30 });
    for (let sent = 1; sent < 10; sent++) await requestCode(server, phone);
    expect(await refusalOf(requestCode(server, phone))).toMatchObject({ code: 'rate_limited' });
    server.clock.advance(DAY);
    expect(await requestCode(server, phone)).toMatch(/^\d{6}$/);
    expect(await refusalOf(request('+1 415 555 0100'))).toMatchObject({ code: 'invalid_input' });
  });
});

describe('passwords', () => {
  test('a reset ends every sign-in and lifts the lockout, and does not tell who has an account', async () => {
    const { email, tokens } = await server.member({ withPassword: true });
    for (let tries = 0; tries < 10; tries++) await refusalOf(logIn(email, 'not it'));
    expect(await refusalOf(logIn(email, TEST_PASSWORD))).toMatchObject({ code: 'rate_limited' });

    const request = (email: string) => server.guest.call('POST /auth/password/request', { body: { email } });
    const reset = (email: string, code: string) =>
      server.guest.call('POST /auth/password/reset', { body: { email, code, password: 'a brand new one' } });
    expect(await request('nobody@test.example')).toEqual(await request(email));
    expect(codeSentTo(server, 'nobody@test.example')).toBe('no code');
    const code = codeSentTo(server, email);
    expect(await refusalOf(reset(email, otherThan(code)))).toMatchObject({
      code: 'wrong_code',
      triesLeft: 4,
    });
    await reset(email, code);

    expect(await refusalOf(refresh(tokens.refreshToken))).toMatchObject({ code: 'refresh_rejected' });
    expect(await refusalOf(logIn(email, TEST_PASSWORD))).toMatchObject({ code: 'wrong_credentials' });
    expect(await logIn(email, 'a brand new one')).toMatchObject({ userId: tokens.userId });
  });

  test('a change needs the current one, keeps this sign-in and ends the others', async () => {
    const { api, id, email, deviceTokens } = await server.member({ withPassword: true });
    const change = (currentPassword: string) =>
      api.call('PUT /me/password', {
        body: { currentPassword, password: '새로운 비밀번호입니다'.normalize('NFD') },
      });
    for (let tries = 0; tries < 5; tries++)
      expect(await refusalOf(change('not it'))).toMatchObject({ code: 'wrong_password' });
    expect(await refusalOf(change(TEST_PASSWORD))).toMatchObject({ code: 'rate_limited' });
    server.clock.advance(15 * MINUTE);
    await change(TEST_PASSWORD);
    expect(await api.call('GET /me')).toMatchObject({ id });
    expect(await refusalOf(refresh(deviceTokens.refreshToken))).toMatchObject({ code: 'refresh_rejected' });
    expect(await logIn(email, '새로운 비밀번호입니다')).toMatchObject({ userId: id });
  });
});

test('one client address, or one IPv6 subscriber, gets 30 codes an hour', async () => {
  let number = 0;
  const requestFrom = async (address: string) => {
    const body = JSON.stringify({ phone: `010-3000-${1000 + number++}` });
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
    return (await fetch(`${server.url}/auth/otp/request`, { method: 'POST', headers, body })).status;
  };
  for (let sent = 0; sent < 30; sent++) expect(await requestFrom(`2001:db8::${sent + 1}`)).toBe(200);
  expect(await requestFrom('2001:db8:0:0:1:2:3:4')).toBe(429);
  expect(await requestFrom('2001:db8:0:1::1')).toBe(200);
  expect(await requestFrom('192.0.2.7')).toBe(200);
  server.clock.advance(HOUR);
  expect(await requestFrom('2001:db8::1')).toBe(200);
});
