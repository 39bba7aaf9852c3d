import { MINUTE } from '@hanjeong/rules';
import { clientOf } from '@hanjeong/testing';
import { afterAll, expect, test } from 'vitest';
import { refusalOf, startTestServer } from '../testing/index.ts';

const server = await startTestServer();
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
