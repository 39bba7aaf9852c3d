import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { createClient, tokensInMemory } from '@hanjeong/client';
import { DAY, MINUTE } from '@hanjeong/rules';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createUser } from '../accounts/index.ts';
import { notice, notificationKind, notify } from '../notifications/index.ts';
import { codeIn } from '../testing/codes.ts';
import { refusalOf, startTestServer } from '../testing/index.ts';
import { walkList } from '../testing/walk-list.ts';

const mails: { to: string[]; source: string }[] = [];
const texts: { to: string; text: string; authorization?: string }[] = [];
let sendersAreUp = true;

const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, { envelope }, done) =>
    void text(stream).then((source) => {
      if (sendersAreUp) mails.push({ to: envelope.rcptTo.map(({ address }) => address), source });
      done(sendersAreUp ? null : new Error(`Refused: ${source}`));
    }),
});
const sms = createServer(
  (request, response) =>
    void json(request).then((body) => {
      if (sendersAreUp) texts.push({ ...body, authorization: request.headers.authorization });
      response.writeHead(sendersAreUp ? 202 : 500).end(JSON.stringify(body));
    }),
);
const listeners = [smtp.listen(0, '127.0.0.1'), sms.listen(0, '127.0.0.1')];
await Promise.all(listeners.map((listener) => once(listener, 'listening')));
const [smtpPort, smsPort] = listeners.map((listener) => (listener.address() as AddressInfo).port);

const server = await startTestServer({
  mode: 'live',
  settings: {
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    SMS_URL: `http://127.0.0.1:${smsPort}/send`,
    SMS_TOKEN: 'sms-token',
    PUBLIC_URL: 'https://hanjeong.example',
    LOG_LEVEL: 'debug',
  },
});
afterAll(async () => {
  await server.stop();
  smtp.close();
  sms.close();
});
beforeEach(() => {
  mails.length = texts.length = 0;
  sendersAreUp = true;
});

const word = { ko: ({ what }) => ['한국어 제목', what], en: ({ what }) => ['English title', what] };
const urgent = notificationKind({
  kind: 'test_urgent',
  type: 'trade',
  urgent: true,
  link: (id) => `/trades/${id}`,
  word,
});
const ordinary = notificationKind({
  kind: 'test_ordinary',
  type: 'trade',
  link: (id) => `/trades/${id}`,
  word,
});
const social = notificationKind({ kind: 'test_social', type: 'style', link: (id) => `/posts/${id}`, word });

const tell = (userId: string, kind, what = 'news') =>
  notify(server.ctx, [notice(kind, { userId, refId: 'r1', data: { what } })]);
const sweep = () => server.sweep('send urgent notifications');
const member = () => server.member({ bare: true });

describe('codes', () => {
  test('go out by SMS and by SMTP, and never into a live log', async () => {
    const { email } = await member();
    await server.guest.call('POST /auth/otp/request', { body: { phone: '010-5000-1000' } });
    await server.guest.call('POST /auth/password/request', { body: { email } });
    expect(texts).toEqual([
      {
        to: '+821050001000',
        authorization: 'Bearer sms-token',
        text: expect.stringContaining('[Hanjeong] Sign-in code'),
      },
    ]);
    expect(mails).toEqual([
      { to: [email], source: expect.stringContaining('Subject: [Hanjeong] Password reset code') },
    ]);

    const [byPhone, byMail] = [codeIn(texts[0].text), codeIn(mails[0].source.split('\r\n\r\n')[1])];
    expect(
      await refusalOf(
        server.guest.call('POST /auth/otp/verify', { body: { phone: '01050001000', code: byPhone } }),
      ),
    ).toMatchObject({ code: 'nickname_needed' });
    await server.guest.call('POST /auth/password/reset', {
      body: { email, code: byMail, password: 'a brand new one' },
    });
    expect(server.logLines.join()).not.toMatch(new RegExp(`\\b(${byPhone}|${byMail})\\b|${email}|50001000`));
  });

  test('a failed send says so, logs nothing of the message, and can be tried again at once', async () => {
    const { email } = await member();
    const requests = () => [
      server.guest.call('POST /auth/otp/request', { body: { phone: '010-5000-2000' } }),
      server.guest.call('POST /auth/password/request', { body: { email } }),
    ];
    sendersAreUp = false;
    expect(await Promise.all(requests().map(refusalOf))).toMatchObject(
      Array(2).fill({ code: 'code_not_sent' }),
    );
    expect(server.logLines.join()).not.toMatch(new RegExp(`valid for|${email}|50002000`));
    sendersAreUp = true;
    await Promise.all(requests());
    expect([texts.length, mails.length]).toEqual([1, 1]);
  });

  test('a method with no sender is not offered', async () => {
    expect(await server.guest.call('GET /auth/methods')).toEqual({ phone: true, passwordReset: true });
    const bare = await startTestServer({ mode: 'live' });
    try {
      expect(await bare.guest.call('GET /auth/methods')).toEqual({ phone: false, passwordReset: false });
      const refusals = await Promise.all([
        refusalOf(bare.guest.call('POST /auth/otp/request', { body: { phone: '010-5000-3000' } })),
        refusalOf(bare.guest.call('POST /auth/password/request', { body: { email: 'a@test.example' } })),
      ]);
      expect(refusals).toMatchObject(Array(2).fill({ code: 'method_unavailable' }));
    } finally {
      await bare.stop();
    }
  });
});

describe('urgent notifications', () => {
  test('also go by SMS or mail, once, in the user’s language, even if their type is off', async () => {
    const byMail = await member();
    await byMail.api.call('PATCH /me', { body: { language: 'en' } });
    await byMail.api.call('PUT /notification-settings/:type', {
      params: { type: 'trade' },
      body: { on: false },
    });
    const byPhone = await createUser(server.ctx, {
      nickname: '문자회원',
      phone: '+821050004000',
      language: 'ko',
    });
    for (const userId of [byMail.id, byPhone])
      await Promise.all([tell(userId, urgent), tell(userId, ordinary)]);
    await Promise.all([sweep(), sweep()]);
    server.clock.advance(DAY);
    await sweep();
    expect(texts).toMatchObject([
      { to: '+821050004000', text: '[한정] 한국어 제목\nnews\nhttps://hanjeong.example/app/trades/r1' },
    ]);
    expect(mails).toEqual([
      { to: [byMail.email], source: expect.stringContaining('Subject: [Hanjeong] English title') },
    ]);
    expect((await byMail.api.call('GET /notifications', {})).items).toMatchObject([{ kind: 'test_urgent' }]);
  });

  test('wait longer after each failure, and are given up after ten', async () => {
    const { id } = await member();
    await tell(id, urgent);
    sendersAreUp = false;
    await sweep();
    server.clock.advance(MINUTE);
    await sweep();
    sendersAreUp = true;
    server.clock.advance(MINUTE);
    await sweep();
    expect(mails).toEqual([]);
    server.clock.advance(MINUTE);
    await sweep();
    expect(mails).toHaveLength(1);

    await tell(id, urgent);
    for (let attempt = 1; attempt <= 11; attempt++) {
      sendersAreUp = attempt > 10;
      await sweep();
      server.clock.advance(DAY);
    }
    expect(mails).toHaveLength(1);
  });
});

describe('the inbox', () => {
  test('counts what is unread, and marks one, one type or all', async () => {
    const [{ id, api }, other] = [await member(), await member()];
    for (const kind of [ordinary, ordinary, ordinary, social, social]) await tell(id, kind);
    await tell(other.id, social);
    expect(await api.call('GET /notifications/unread')).toEqual({ total: 5, byType: { trade: 3, style: 2 } });

    const [{ id: first }] = (await api.call('GET /notifications', { query: { type: 'trade' } })).items;
    for (const operation of ['GET /notifications/:id', 'POST /notifications/:id/read'] as const)
      expect(await refusalOf(other.api.call(operation, { params: { id: first } }))).toMatchObject({
        code: 'not_found',
      });
    await api.call('POST /notifications/:id/read', { params: { id: first } });
    await api.call('POST /notifications/read', { query: { type: 'style' } });
    expect(await api.call('GET /notifications/unread')).toEqual({ total: 2, byType: { trade: 2 } });
    await api.call('POST /notifications/read', {});
    expect(await api.call('GET /notifications/unread')).toMatchObject({ total: 0 });
    expect(await other.api.call('GET /notifications/unread')).toMatchObject({ total: 1 });
  });

  test('pages through every type in one order, and through one type alone', async () => {
    const { id, api } = await member();
    for (let index = 0; index < 46; index++) await tell(id, index % 23 ? ordinary : social);
    const stored = await server.ctx.db
      .selectFrom('notifications')
      .select(['id', 'type'])
      .where('userId', '=', id)
      .orderBy('id', 'desc')
      .execute();
    const walk = (type?: 'style') =>
      walkList((cursor) => api.call('GET /notifications', { query: { type, cursor, limit: type ? 1 : 20 } }));
    expect(stored).toHaveLength(46);
    expect(await walk()).toEqual(stored.map(({ id }) => id));
    expect(await walk('style')).toEqual(stored.filter(({ type }) => type === 'style').map(({ id }) => id));
  });

  test('keeps a notification for 90 days', async () => {
    const { id, api } = await member();
    await tell(id, ordinary, 'old');
    server.clock.advance(DAY);
    await tell(id, ordinary, 'kept');
    server.clock.advance(89 * DAY + MINUTE);
    await server.sweep();
    expect((await api.call('GET /notifications')).items).toMatchObject([{ body: 'kept' }]);
  });

  test('pages without loss, in the reader’s language, and leaves out a type while it is off', async () => {
    const { id, tokens } = await member();
    const api = createClient({ baseUrl: server.url, tokens: tokensInMemory(tokens), language: () => 'ko' });
    for (const [what, on] of [
      ['a', true],
      ['b', false],
      ['c', true],
      ['d', true],
    ] as const) {
      expect(
        await api.call('PUT /notification-settings/:type', { params: { type: 'style' }, body: { on } }),
      ).toMatchObject({ style: on, trade: true });
      await tell(id, social, what);
    }
    const first = await api.call('GET /notifications', { query: { limit: 2 } });
    const second = await api.call('GET /notifications', { query: { limit: 2, cursor: first.nextCursor } });
    expect([...first.items, ...second.items]).toMatchObject(
      ['d', 'c', 'a'].map((body) => ({ title: '한국어 제목', body, link: '/posts/r1' })),
    );
  });
});
