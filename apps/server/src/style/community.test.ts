import type { ReportSubject } from '@hanjeong/contract';
import { HOUR } from '@hanjeong/rules';
import { TEST_PASSWORD, type Member } from '@hanjeong/testing';
import { afterAll, afterEach, expect, test } from 'vitest';
import { refusalOf, startTestServer } from '../testing/index.ts';
import { inboxOf, openMarket } from '../testing/market.ts';
import { about, comment, publish, walkFeed } from '../testing/style.ts';
import { auditStyle } from './index.ts';

const server = await startTestServer();
afterAll(server.stop);
afterEach(async () => expect(await auditStyle(server.ctx)).toEqual([]));
const { guest } = server;
const moderator = await server.staff('moderator');

const pair = async () => [await server.member(), await server.member()] as const;
const codeOf = async (request: Promise<unknown>) => (await refusalOf(request)).code;
const statusOf = async (url = '') => (await fetch(server.url + url)).status;
const commentCountOf = async (post: { id: string }) =>
  (await guest.call('GET /posts/:id', about(post))).commentCount;
const textsUnder = async (api: Member['api'], post: { id: string }) =>
  (await api.call('GET /posts/:id/comments', about(post))).items.map(({ text }) => text);
const decide = (subject: ReportSubject, target: { id: string }, hidden: boolean) =>
  moderator.api.call('PUT /staff/moderation/:id', { ...about(target), body: { subject, hidden } });
const caseOf = async (status: 'open' | 'hidden' | 'kept', { id }: { id: string }) =>
  (await moderator.api.call('GET /staff/moderation', { query: { status } })).items.find(
    (found) => found.id === id,
  );

test('comments page, replies stay one level deep, and only their writer or the post’s author removes them', async () => {
  const [[author, reader], stranger] = [await pair(), await server.member()];
  const post = await publish(author);
  const first = await comment(reader, post.id, '사이즈 어때요?');
  const answer = await comment(author, post.id, '정사이즈예요', first.id);
  expect(await comment(reader, post.id, '감사해요', answer.id)).toMatchObject({ parentId: first.id });
  await comment(stranger, post.id, '가'.repeat(300));
  expect(await codeOf(comment(reader, post.id, '가'.repeat(301)))).toBe('invalid_input');
  expect(await codeOf(comment(reader, (await publish(author)).id, '엉뚱한 글', first.id))).toBe('not_found');

  const top = await guest.call('GET /posts/:id/comments', { ...about(post), query: { limit: 1 } });
  const rest = await guest.call('GET /posts/:id/comments', {
    ...about(post),
    query: { cursor: top.nextCursor! },
  });
  expect(rest).toMatchObject({ items: [{ id: first.id, replyCount: 2 }], nextCursor: null });
  expect((await guest.call('GET /comments/:id/replies', about(first))).items.map(({ text }) => text)).toEqual(
    ['정사이즈예요', '감사해요'],
  );
  expect(await commentCountOf(post)).toBe(4);

  expect(await codeOf(stranger.api.call('DELETE /comments/:id', about(first)))).toBe('forbidden');
  await author.api.call('DELETE /comments/:id', about(first));
  expect(await commentCountOf(post)).toBe(1);
});

test('notifications merge, do not repeat for a toggled like, and obey the settings', async () => {
  const [author, first] = await pair();
  const second = await server.member({ nickname: 'second fan' });
  const post = await publish(author);
  for (const { api } of [author, first, first, second]) {
    await api.call('DELETE /posts/:id/like', about(post));
    await api.call('PUT /posts/:id/like', about(post));
  }
  await second.api.call('PUT /users/:id/follow', about(author));
  const asked = await comment(second, post.id, '어디 거예요?');
  await comment(author, post.id, '태그에 있어요', asked.id);
  expect((await inboxOf(author)).map(({ body }) => body).sort()).toEqual([
    'second fan and 1 other liked your post.',
    'second fan commented on your post.',
    'second fan started following you.',
  ]);
  expect(await inboxOf(second)).toMatchObject([{ kind: 'comment_replied', link: `/posts/${post.id}` }]);

  await server.ctx.db.insertInto('mutedNotifications').values({ userId: first.id, type: 'style' }).execute();
  await author.api.call('PUT /users/:id/follow', about(first));
  expect(await inboxOf(first)).toEqual([]);
});

test('follows count once, and people are listed, searched and suggested', async () => {
  const [author, reader] = [await server.member({ nickname: 'Seongsu_Fit' }), await server.member()];
  await publish(author);
  await server.sweep();
  const suggested = async () =>
    (await reader.api.call('GET /style/suggested-people')).items.map(({ id }) => id);
  expect(await suggested()).toContain(author.id);
  await Promise.all(Array.from({ length: 5 }, () => reader.api.call('PUT /users/:id/follow', about(author))));
  expect(await reader.api.call('GET /users/:id/profile', about(author))).toMatchObject({
    followed: true,
    followerCount: 1,
    postCount: 1,
  });
  expect((await guest.call('GET /users/:id/followers', about(author))).items).toMatchObject([
    { id: reader.id },
  ]);
  expect((await guest.call('GET /users/:id/following', about(reader))).items).toMatchObject([
    { id: author.id },
  ]);
  expect(await suggested()).not.toContain(author.id);

  const found = async (q: string) =>
    (await guest.call('GET /style/people', { query: { q } })).items.map(({ id }) => id);
  expect([await found('seongsu_'), await found('%')]).toEqual([[author.id], []]);
  expect(await codeOf(reader.api.call('PUT /users/:id/follow', about(reader)))).toBe('not_for_oneself');
  expect(await reader.api.call('DELETE /users/:id/follow', about(author))).toEqual({
    followed: false,
    followerCount: 0,
  });
});

test('a block works both ways, ends follows, and leaves trading alone', async () => {
  const [blocker, blocked] = await pair();
  const neutral = await publish(await server.member());
  const sides = [];
  for (const [self, other] of [
    [blocker, blocked],
    [blocked, blocker],
  ] as const) {
    await self.api.call('PUT /users/:id/follow', about(other));
    await comment(self, neutral.id, self.nickname);
    sides.push({ self, other, theirs: await publish(other) });
  }
  await blocker.api.call('PUT /users/:id/block', about(blocked));
  await server.sweep();

  for (const { self, other, theirs } of sides) {
    for (const feed of ['newest', 'popular', 'following'] as const)
      expect(await walkFeed(self.api, { feed })).not.toContain(theirs.id);
    expect(await textsUnder(self.api, neutral)).toEqual([self.nickname]);
    expect(await codeOf(self.api.call('GET /posts/:id', about(theirs)))).toBe('not_found');
    expect(await codeOf(self.api.call('PUT /posts/:id/like', about(theirs)))).toBe('not_found');
    expect(await codeOf(comment(self, theirs.id, '안녕'))).toBe('not_found');
    expect(await codeOf(self.api.call('PUT /users/:id/follow', about(other)))).toBe('not_found');
  }
  expect(await codeOf(blocked.api.call('GET /users/:id/profile', about(blocker)))).toBe('not_found');
  expect((await blocker.api.call('GET /me/blocks')).items).toMatchObject([{ id: blocked.id }]);

  const market = await openMarket(server);
  await market.ask(blocked, 100_000);
  expect(await market.buy(blocker, 100_000)).toMatchObject({ status: 'awaiting_shipment' });
  await blocker.api.call('DELETE /users/:id/block', about(blocked));
  expect(await walkFeed(blocked.api, { authorId: blocker.id })).toHaveLength(1);
});

test('a hidden post leaves every feed, count, link and product page, and comes back when restored', async () => {
  const [author, reader] = await pair();
  const productId = await server.product();
  const post = await publish(author, { caption: '#숨길글', productIds: [productId] });
  await reader.api.call('PUT /users/:id/follow', about(author));
  await reader.api.call('PUT /posts/:id/save', about(post));
  await server.sweep();
  const report = { body: { subject: 'post', subjectId: post.id, reason: 'spam', note: '광고' } } as const;
  for (let times = 0; times < 2; times++) await reader.api.call('POST /reports', report);
  expect(await caseOf('open', post)).toMatchObject({
    reportCount: 1,
    text: '#숨길글',
    latestReports: [{ note: '광고' }],
  });
  expect(await codeOf(reader.api.call('GET /staff/moderation'))).toBe('forbidden');

  async function sightings() {
    const queries = [
      { feed: 'newest' },
      { feed: 'popular' },
      { feed: 'following' },
      { feed: 'saved' },
      { productId },
      { hashtag: '숨길글' },
      { authorId: author.id },
    ] as const;
    const feeds = await Promise.all(queries.map((query) => walkFeed(reader.api, query)));
    return new Set([
      ...feeds.map((ids) => ids.includes(post.id)),
      (await guest.call('GET /users/:id/profile', about(author))).postCount === 1,
      (await guest.call('GET /style/hashtags', { query: { q: '숨길' } })).items.length === 1,
      (await statusOf(`/posts/${post.id}`)) === 200,
      (await statusOf(post.photoUrls[0])) === 200,
    ]);
  }
  await decide('post', post, true);
  expect(await sightings()).toEqual(new Set([false]));
  expect(await statusOf((await caseOf('hidden', post))?.photoUrls[0])).toBe(200);
  expect(await inboxOf(author)).toContainEqual(expect.objectContaining({ title: 'Your post was hidden' }));
  await decide('post', post, false);
  expect(await sightings()).toEqual(new Set([true]));

  await (await server.member()).api.call('POST /reports', report);
  expect(await caseOf('open', post)).toMatchObject({ reportCount: 2 });
});

test('restoring a suspended user does not bring back what was hidden by itself', async () => {
  const [troll, host] = await pair();
  const [fine, bad, hosted] = [await publish(troll), await publish(troll), await publish(host)];
  const rude = await comment(troll, hosted.id, '무례한 말');
  await comment(host, hosted.id, '그만하세요', rude.id);
  await comment(troll, hosted.id, '평범한 말');
  await decide('post', bad, true);
  await decide('comment', rude, true);
  expect(await commentCountOf(hosted)).toBe(1);

  await decide('user', troll, true);
  expect([await walkFeed(guest, { authorId: troll.id }), await commentCountOf(hosted)]).toEqual([[], 0]);
  expect([await codeOf(publish(troll)), await codeOf(comment(troll, hosted.id, '또'))]).toEqual([
    'style_suspended',
    'style_suspended',
  ]);
  await decide('user', troll, false);
  expect(await walkFeed(guest, { authorId: troll.id })).toEqual([fine.id]);
  expect(await textsUnder(guest, hosted)).toEqual(['평범한 말']);
  expect(await statusOf(bad.photoUrls[0])).toBe(404);
});

test('the word filter reads new nicknames and bios, and leaves those that a member already has', async () => {
  const { api } = await server.member({ nickname: '되팔이왕' });
  const word = await moderator.api.call('POST /staff/blocked-words', { body: { word: '되팔이' } });
  const newcomer = { email: 'newcomer@example.com', password: TEST_PASSWORD, nickname: '되.팔.이' };
  expect(await codeOf(guest.call('POST /auth/signup', { body: newcomer }))).toBe('blocked_word');
  for (const body of [{ nickname: '되팔이2' }, { bio: '저는 되팔이예요' }])
    expect(await codeOf(api.call('PATCH /me', { body }))).toBe('blocked_word');
  expect(await api.call('PATCH /me', { body: { nickname: '되팔이왕', bio: '반가워요' } })).toMatchObject({
    bio: '반가워요',
  });
  await moderator.api.call('DELETE /staff/blocked-words/:id', about(word));
});

test('the word filter follows staff edits, and comments are rate-limited', async () => {
  const author = await server.member();
  const post = await publish(author);
  const word = await moderator.api.call('POST /staff/blocked-words', { body: { word: '직거래' } });
  expect(await refusalOf(comment(author, post.id, '직.거.래 하실 분'))).toMatchObject({
    code: 'blocked_word',
    word: '직거래',
  });
  expect(await codeOf(publish(author, { caption: '#직거래환영' }))).toBe('blocked_word');
  expect(
    await codeOf(author.api.call('PUT /posts/:id', { ...about(post), body: { caption: '직 거 래' } })),
  ).toBe('blocked_word');
  await moderator.api.call('DELETE /staff/blocked-words/:id', about(word));

  for (let count = 0; count < 120; count++) await comment(author, post.id, '직거래');
  expect(await codeOf(comment(author, post.id, '하나 더'))).toBe('rate_limited');
  server.clock.advance(HOUR);
  await comment(author, post.id, '하나 더');
  expect(await commentCountOf(post)).toBe(121);
});

test('deleting an account hides its posts and comments and takes back its likes and follows', async () => {
  const [leaver, host] = [await server.member({ withPassword: true }), await server.member()];
  const [own, hosted] = [await publish(leaver, { caption: '#떠남' }), await publish(host)];
  await comment(leaver, hosted.id, '안녕히');
  await leaver.api.call('PUT /posts/:id/like', about(hosted));
  await leaver.api.call('PUT /users/:id/follow', about(host));
  await leaver.api.call('DELETE /me', { body: { password: TEST_PASSWORD } });

  expect(await guest.call('GET /posts/:id', about(hosted))).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect(await guest.call('GET /users/:id/profile', about(host))).toMatchObject({ followerCount: 0 });
  expect([await statusOf(`/posts/${own.id}`), await statusOf(own.photoUrls[0])]).toEqual([404, 404]);
  expect(await codeOf(decide('user', leaver, false))).toBe('not_found');
});
