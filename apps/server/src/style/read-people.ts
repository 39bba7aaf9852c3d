import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';
import { startsWith } from './hashtags.ts';
import { findEdition } from './rank-popular.ts';
import {
  activePeople,
  findPerson,
  followedBy,
  seqBefore,
  visiblePeople,
  type ViewerId,
} from './visibility.ts';

const SUGGESTIONS = 10;

interface Paging {
  limit: number;
  cursor?: string;
}

const personColumns = (viewerId: ViewerId) =>
  [
    'users.id',
    'users.nickname',
    'users.photoUrl',
    'users.bio',
    followedBy(viewerId, 'users.id').as('followed'),
  ] as const;

const followCount = (own: string, other: string) => sql<number>`(
  select count(*) from follows where ${sql.ref(own)} = users.id
  and not exists (select from style_members where user_id = ${sql.ref(other)} and suspended))`;

export const followerCountOf = followCount('followeeId', 'followerId');

/** Whom the viewer has blocked stays readable, to be unblocked. Who has blocked the viewer does not. */
export async function readProfile(ctx: Context, viewerId: ViewerId, userId: string) {
  const profile = await activePeople(ctx)
    .select(personColumns(viewerId))
    .select([
      sql<number>`(select count(*) from posts where author_id = users.id and not hidden)`.as('postCount'),
      followerCountOf.as('followerCount'),
      followCount('followerId', 'followeeId').as('followingCount'),
      sql<boolean>`exists (select from blocks where blocker_id = ${viewerId} and blocked_id = users.id)`.as(
        'blocked',
      ),
    ])
    .where('users.id', '=', userId)
    .where(
      sql<boolean>`not exists (select from blocks where blocker_id = users.id and blocked_id = ${viewerId})`,
    )
    .executeTakeFirst();
  return found(profile);
}

export async function listFollows(
  ctx: Context,
  viewerId: ViewerId,
  userId: string,
  side: 'followers' | 'following',
  { limit, cursor }: Paging,
) {
  await findPerson(ctx, viewerId, userId);
  const [listed, own] =
    side === 'followers' ? (['followerId', 'followeeId'] as const) : (['followeeId', 'followerId'] as const);
  const rows = await visiblePeople(ctx, viewerId)
    .innerJoin('follows', `follows.${listed}`, 'users.id')
    .select([...personColumns(viewerId), 'follows.seq'])
    .where(`follows.${own}`, '=', userId)
    .where('follows.seq', '<', seqBefore(cursor))
    .orderBy('follows.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ seq }) => seq);
}

export async function listBlocked({ db }: Context, blockerId: string, { limit, cursor }: Paging) {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'nickname', 'photoUrl', 'seq'])
    .where('blockerId', '=', blockerId)
    .where('seq', '<', seqBefore(cursor))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ seq }) => seq);
}

export async function searchPeople(
  ctx: Context,
  viewerId: ViewerId,
  { q, limit, cursor }: Paging & { q: string },
) {
  const key = sql<string>`nickname_key collate "C"`;
  const rows = await visiblePeople(ctx, viewerId)
    .select([...personColumns(viewerId), 'nicknameKey'])
    .where(startsWith('nicknameKey', q.toLowerCase().replace(/\s+/g, ' ')))
    .where(key, '>', decodeCursor(cursor, z.string().regex(/^[^\0]+$/)) ?? '')
    .orderBy(key)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ nicknameKey }) => nicknameKey);
}

export async function suggestPeople(ctx: Context, viewerId: ViewerId) {
  const { postSeqs } = await findEdition(ctx);
  return visiblePeople(ctx, viewerId)
    .innerJoin('posts', 'posts.authorId', 'users.id')
    .select(personColumns(viewerId))
    .where(sql<boolean>`posts.seq = any(${postSeqs}::bigint[]) and not posts.hidden`)
    .where(sql<boolean>`users.id is distinct from ${viewerId} and not ${followedBy(viewerId, 'users.id')}`)
    .groupBy('users.id')
    .orderBy(sql`max(posts.heat)`, 'desc')
    .limit(SUGGESTIONS)
    .execute();
}
