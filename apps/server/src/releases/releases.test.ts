import { once } from 'node:events';
import type { RequestOf } from '@hanjeong/contract';
import { after, DAY, HOUR, MINUTE } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import ICAL from 'ical.js';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { inTransaction } from '../platform/context.ts';
import { refusalOf, startTestServer } from '../testing/index.ts';
import { walkList } from '../testing/walk-list.ts';
import { openMarket } from '../testing/market.ts';
import { eraseReleasesData } from './index.ts';

type Terms = RequestOf<'POST /staff/releases'>['body'];

const server = await startTestServer();
afterAll(() => server.stop());
const editor = await server.staff('editor');

const fromNow = (milliseconds: number) => after(server.clock.now(), milliseconds).toISOString();
const deliver = () => server.sweep('release drafts', 'release notices');

async function pass(milliseconds: number) {
  server.clock.advance(milliseconds);
  await deliver();
}

async function publish(chosen: Partial<Terms> = {}) {
  const productId = chosen.productId ?? (await server.product());
  const body: Terms = {
    productId,
    retailerName: 'Corner Shop',
    drawType: 'online',
    startsAt: fromNow(2 * HOUR),
    ...chosen,
  };
  const release = await editor.api.call('POST /staff/releases', { body });
  const params = { id: release.id };
  return {
    ...release,
    params,
    edit: (changes: Partial<Terms> & { revision?: number }) =>
      editor.api.call('PUT /staff/releases/:id', { params, body: { ...body, ...changes } }),
    cancel: () => editor.api.call('POST /staff/releases/:id/cancel', { params }),
  };
}

const raffle = () =>
  publish({
    drawType: 'raffle',
    startsAt: fromNow(HOUR),
    closesAt: fromNow(3 * HOUR),
    resultsAt: fromNow(5 * HOUR),
  });

async function watcherOf({ params }: { params: { id: string } }) {
  const member = await server.member({ bare: true });
  await member.api.call('PUT /releases/:id/alert', { params });
  return member;
}

const inboxOf = async ({ api }: Member) => (await api.call('GET /notifications', {})).items.toReversed();
const kindsIn = async (member: Member) =>
  (await inboxOf(member)).map(({ kind }) => kind.replace('release_', ''));
const remindersOf = async ({ api }: Member) => (await api.call('GET /me/release-reminders')).items;

describe('the calendar', () => {
  test('a range is whole KST days, in order of start, with unannounced times last and across pages', async () => {
    const productId = await server.product();
    const starts = ['2026-06-01T00:00', '2026-06-07T23:59', '2026-05-31T23:59', '2026-06-08T00:00'];
    const [monday, sunday] = await Promise.all(
      starts.map((start) => publish({ productId, startsAt: `${start}:00+09:00` })),
    );
    const untimed = await Promise.all(
      ['A', 'B'].map((retailerName) =>
        publish({ productId, retailerName, startsAt: null, day: '2026-06-01' }),
      ),
    );
    const seen = await walkList((cursor) =>
      server.guest.call('GET /releases', {
        query: { from: '2026-06-01', to: '2026-06-07', limit: 1, cursor },
      }),
    );
    expect(seen).toEqual([monday?.id, ...untimed.map(({ id }) => id).sort(), sunday?.id]);
  });

  test('an alert counts once, and only its owner sees it as theirs', async () => {
    const release = await publish();
    const member = await watcherOf(release);
    const { params } = release;
    await Promise.all([1, 2].map(() => member.api.call('PUT /releases/:id/alert', { params })));
    expect(await member.api.call('GET /releases/:id', { params })).toMatchObject({
      alert: true,
      alertCount: 1,
      releasePrice: 139_000,
    });
    expect(await server.guest.call('GET /releases/:id', { params })).toMatchObject({
      alert: false,
      alertCount: 1,
    });
    await Promise.all([1, 2].map(() => member.api.call('DELETE /releases/:id/alert', { params })));
    expect(await member.api.call('GET /releases/:id', { params })).toMatchObject({
      alert: false,
      alertCount: 0,
    });
  });

  test('a list that was read before shows each later change, and nobody else’s alert', async () => {
    const market = await openMarket(server);
    const { productId } = market;
    const release = await publish({ productId });
    const listedFor = async (api = server.guest) =>
      (await api.call('GET /releases', { query: { productId, from: release.day } })).items[0];
    expect(await listedFor()).toMatchObject({ retailerName: 'Corner Shop', lowestAsk: null });

    await release.edit({ retailerName: '모퉁이 "가게" 🙂' });
    expect(await listedFor()).toMatchObject({ retailerName: '모퉁이 "가게" 🙂' });
    await market.ask(await server.member(), 200_000);
    await server.sweep('refresh listings');
    expect(await listedFor()).toMatchObject({ lowestAsk: 200_000 });
    await sql`update products set name_ko = '새 이름' where id = ${productId}`.execute(server.ctx.db);
    expect(await listedFor()).toMatchObject({ product: { name: '새 이름' } });
    expect(await listedFor((await watcherOf(release)).api)).toMatchObject({ alert: true, alertCount: 1 });
    expect(await listedFor()).toEqual(
      await server.guest.call('GET /releases/:id', { params: release.params }),
    );
  });

  test('a draft is hidden until its set time, when open apps hear of it', async () => {
    const { params, productId } = await publish({ publishAt: fromNow(10 * MINUTE) });
    const member = await server.member({ bare: true });
    expect(await refusalOf(server.guest.call('GET /releases/:id', { params }))).toMatchObject({
      code: 'not_found',
    });
    expect(await refusalOf(member.api.call('PUT /releases/:id/alert', { params }))).toMatchObject({
      code: 'not_found',
    });
    expect((await server.guest.call('GET /releases', { query: { productId } })).items).toEqual([]);
    const socket = server.socket();
    await socket.emitWithAck('watchReleases', {});
    const heard = once(socket as never, 'releases');
    await pass(10 * MINUTE);
    expect(await heard).toEqual([{ retimed: false }]);
    expect(await server.guest.call('GET /releases/:id', { params })).toMatchObject({
      status: 'published',
      publishedAt: fromNow(0),
    });
  });

  test('Home shows the chosen banners that are still ahead', async () => {
    const bannerIds = async () => (await server.guest.call('GET /release-banners')).items.map(({ id }) => id);
    await publish();
    const [chosen, cancelled] = [await publish({ banner: true }), await publish({ banner: true })];
    await publish({ banner: true, startsAt: fromNow(-2 * DAY) });
    await publish({ banner: true, draft: true });
    await cancelled.cancel();
    expect(await bannerIds()).toEqual([chosen.id]);
    await chosen.edit({ banner: false });
    expect((await bannerIds()).length).toBeGreaterThan(1);
  });
});

describe('staff', () => {
  test.each<[string, () => Partial<Terms>, object]>([
    ['a script link', () => ({ url: 'javascript:alert(1)' }), { code: 'invalid_input' }],
    ['no day', () => ({ startsAt: null }), { code: 'invalid_input' }],
    ['an unknown product', () => ({ productId: editor.id }), { code: 'invalid_input' }],
    ['closing before the start', () => ({ closesAt: fromNow(HOUR) }), { problem: 'closes_early' }],
    [
      'results before closing',
      () => ({ closesAt: fromNow(4 * HOUR), resultsAt: fromNow(3 * HOUR) }),
      { problem: 'results_early' },
    ],
    ['a start on another day', () => ({ day: '2030-01-01' }), { problem: 'day_differs' }],
  ])('%s is refused', async (_, terms, refusal) => {
    expect(await refusalOf(publish(terms()))).toMatchObject(refusal);
  });

  test('a repeat, a stale edit, unpublishing and another role are refused', async () => {
    const release = await publish();
    const { productId, params, revision } = release;
    expect(await refusalOf(publish({ productId, retailerName: 'corner shop' }))).toMatchObject({
      code: 'release_repeated',
    });
    await release.edit({ banner: false, url: 'https://example.com/a', revision });
    for (const request of [
      () => release.edit({ revision }),
      () => release.edit({ draft: true }),
      () => editor.api.call('DELETE /staff/releases/:id', { params }),
    ])
      expect(await refusalOf(request())).toMatchObject({ code: 'wrong_state' });
    const { api } = await server.staff('finance');
    expect(await refusalOf(api.call('POST /staff/releases/:id/cancel', { params }))).toMatchObject({
      code: 'forbidden',
    });
  });

  test('a draft is listed for staff, and can be deleted', async () => {
    const { id, params, productId, day } = await publish({ draft: true });
    const listed = async () =>
      (await editor.api.call('GET /staff/releases', { query: { from: day, productId, status: 'draft' } }))
        .items;
    expect(await listed()).toMatchObject([{ id }]);
    await editor.api.call('DELETE /staff/releases/:id', { params });
    expect(await listed()).toEqual([]);
  });
});

describe('alerts', () => {
  test('acceptance check 11: an alert is recorded, and notifies 30 minutes before the start, once', async () => {
    const release = await publish({ startsAt: fromNow(HOUR) });
    const member = await watcherOf(release);
    const records = server.ctx.db.selectFrom('releaseAlerts').selectAll().where('userId', '=', member.id);
    expect(await records.execute()).toEqual([
      { userId: member.id, releaseEventId: release.id, createdAt: server.clock.now() },
    ]);
    expect(await remindersOf(member)).toMatchObject([{ at: fromNow(30 * MINUTE) }]);
    await pass(30 * MINUTE - 1);
    expect(await kindsIn(member)).toEqual([]);
    server.clock.advance(1);
    await Promise.all([deliver(), deliver()]);
    await pass(MINUTE);
    expect(await inboxOf(member)).toMatchObject([
      { type: 'release', kind: 'release_starting', link: `/releases/${release.id}` },
    ]);
  });

  test('under 30 minutes before the start it notifies at once, and turning it off and on does not repeat that', async () => {
    const { params } = await publish({ startsAt: fromNow(10 * MINUTE) });
    const member = await server.member({ bare: true });
    expect((await member.api.call('PUT /releases/:id/alert', { params })).sentNow).not.toBeNull();
    await member.api.call('DELETE /releases/:id/alert', { params });
    expect((await member.api.call('PUT /releases/:id/alert', { params })).sentNow).toBeNull();
    await deliver();
    expect(await kindsIn(member)).toEqual(['starting']);
  });

  test('a move is told, and the reminder follows it even after the old one went out', async () => {
    const release = await publish({ startsAt: fromNow(HOUR) });
    const member = await watcherOf(release);
    await pass(40 * MINUTE);
    await release.edit({ startsAt: fromNow(3 * HOUR) });
    await pass(HOUR);
    expect(await kindsIn(member)).toEqual(['starting', 'moved']);
    expect(await member.api.call('GET /releases/:id', { params: release.params })).toMatchObject({
      moved: { startsAt: release.startsAt },
    });
    await pass(90 * MINUTE);
    expect(await kindsIn(member)).toEqual(['starting', 'moved', 'starting']);
  });

  test('an edit that keeps the times tells nobody, and an announced time does', async () => {
    const release = await publish({ startsAt: null, day: '2027-06-01' });
    const member = await watcherOf(release);
    await release.edit({ url: 'https://example.com/b' });
    await deliver();
    expect([await kindsIn(member), await remindersOf(member)]).toEqual([[], []]);
    await release.edit({ startsAt: '2027-06-01T11:00:00+09:00' });
    await deliver();
    expect((await inboxOf(member))[0]?.body).toContain('Starts Jun 1 11:00 KST');
    expect(await remindersOf(member)).toMatchObject([
      { at: '2027-06-01T01:30:00.000Z', title: 'Release starts at 11:00 KST' },
    ]);
  });

  test('a cancellation is told even to someone who muted releases, and nothing follows it', async () => {
    const release = await raffle();
    const [member, muted] = [await watcherOf(release), await watcherOf(release)];
    await server.ctx.db
      .insertInto('mutedNotifications')
      .values({ userId: muted.id, type: 'release' })
      .execute();
    expect(await remindersOf(muted)).toEqual([]);
    await release.cancel();
    expect(await remindersOf(member)).toEqual([]);
    for (const step of [0, 45 * MINUTE, 5 * HOUR]) await pass(step);
    expect([await kindsIn(member), await kindsIn(muted)]).toEqual([['cancelled'], ['cancelled']]);
    expect(await refusalOf(member.api.call('PUT /releases/:id/alert', release))).toMatchObject({
      code: 'release_over',
    });
  });

  test('a reminder that the server slept through is dropped', async () => {
    const member = await watcherOf(await publish());
    await pass(3 * HOUR);
    expect(await kindsIn(member)).toEqual([]);
  });

  test('an audience of several batches is each told once', async () => {
    const release = await publish({ startsAt: fromNow(HOUR) });
    await sql`
      with crowd as (
        insert into users (id, nickname, nickname_key, created_at)
        select gen_random_uuid(), 'crowd' || n, 'crowd' || n, now() from generate_series(1, 4100) n returning id
      ) insert into release_alerts select ${release.id}, id, now() from crowd`.execute(server.ctx.db);
    server.clock.advance(30 * MINUTE);
    await Promise.all([deliver(), deliver()]);
    const { rows } = await sql`
      select count(*) sent, count(distinct user_id) people from notifications where ref_id = ${release.id}`.execute(
      server.ctx.db,
    );
    expect(rows).toEqual([{ sent: 4100, people: 4100 }]);
  });
});

test('a raffle reminds before closing unless entered, and at results unless the outcome is known', async () => {
  const release = await raffle();
  const { params } = release;
  const [idle, knowing, entrant] = [
    await watcherOf(release),
    await watcherOf(release),
    await server.member({ bare: true }),
  ];
  const mark = ({ api }: Member, outcome: 'entered' | 'lost' | null) =>
    api.call('PUT /releases/:id/outcome', { params, body: { outcome } });
  expect(await refusalOf(mark(entrant, 'entered'))).toMatchObject({ code: 'raffle_not_open' });
  await pass(30 * MINUTE);
  await pass(30 * MINUTE);
  expect(await mark(entrant, 'entered')).toMatchObject({ outcome: 'entered', alert: true });
  await mark(knowing, 'lost');
  expect((await remindersOf(entrant)).map(({ id }) => id)).toEqual([`${release.id}:results`]);
  await pass(90 * MINUTE);
  await pass(150 * MINUTE);
  expect(await Promise.all([idle, entrant, knowing].map(kindsIn))).toEqual([
    ['starting', 'closing', 'results'],
    ['results'],
    ['starting'],
  ]);
  expect(await mark(knowing, null)).toMatchObject({ outcome: null });
});

test("a followed brand's new releases, collaborations included, merge into one notification", async () => {
  const brand = { nameEn: 'Larkspur' };
  const first = await publish({ productId: await server.product({ brand }) });
  await deliver();
  const member = await server.member({ bare: true });
  const params = { id: first.product.brand.id };
  await member.api.call('PUT /me/followed-brands/:id', { params, body: { following: true } });
  expect((await member.api.call('GET /me/followed-brands', {})).items).toMatchObject([brand]);
  for (const retailerName of ['A', 'B']) await publish({ productId: first.productId, retailerName });
  await publish({ productId: first.productId, startsAt: fromNow(-3 * DAY) });
  await publish({ productId: first.productId, retailerName: 'Draft', draft: true });
  await publish();
  await deliver();
  expect(await inboxOf(member)).toMatchObject([{ title: '2 new releases from Larkspur' }]);
  expect(await publish({ productId: await server.product({ collaborators: [brand] }) })).toMatchObject({
    collaboration: true,
  });
  await deliver();
  expect(await inboxOf(member)).toHaveLength(2);
  await member.api.call('PUT /me/followed-brands/:id', { params, body: { following: false } });
  expect(await member.api.call('GET /me/followed-brands/:id', { params })).toEqual({ following: false });
});

test('the calendar subscription follows moves and cancellations, until it is revoked', async () => {
  const retailerName = 'Shop, "A"; B\nEND:VEVENT';
  const release = await publish({ retailerName });
  const untimed = await publish({ startsAt: null, day: '2027-07-01' });
  const { api } = await watcherOf(release);
  await api.call('PUT /releases/:id/alert', untimed);
  const { path } = await api.call('PUT /me/release-calendar');
  const read = async () => {
    const calendar = ICAL.Component.fromString(await (await fetch(server.url + path)).text());
    return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
  };
  const [before, allDay] = await read();
  expect([before?.startDate.toJSDate().toISOString(), before?.location]).toEqual([
    release.startsAt,
    retailerName,
  ]);
  expect(allDay?.startDate.toString()).toBe('2027-07-01');

  await release.edit({ startsAt: fromNow(DAY) });
  await untimed.cancel();
  const [moved, cancelled] = await read();
  expect([moved?.uid, moved?.sequence, moved?.startDate.toJSDate().toISOString()]).toEqual([
    before?.uid,
    1,
    fromNow(DAY),
  ]);
  expect(cancelled?.component.getFirstPropertyValue('status')).toBe('CANCELLED');

  expect((await fetch(server.url + String(path).replace(/\.[\w-]+\//, '.wrong/'))).status).toBe(404);
  await api.call('DELETE /me/release-calendar');
  expect((await api.call('PUT /me/release-calendar')).path).not.toBe(path);
  expect((await fetch(server.url + path)).status).toBe(404);
});

test("erasing a member's data takes their alerts out of the counts and ends their calendar", async () => {
  const release = await publish();
  const [member] = [await watcherOf(release), await watcherOf(release)];
  const { path } = await member.api.call('PUT /me/release-calendar');
  await inTransaction(server.ctx, (ctx) => eraseReleasesData(ctx, member.id));
  expect(await member.api.call('GET /releases/:id', { params: release.params })).toMatchObject({
    alert: false,
    alertCount: 1,
  });
  expect((await fetch(server.url + path)).status).toBe(404);
});
