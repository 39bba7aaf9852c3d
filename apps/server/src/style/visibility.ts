import type { StyleAuthor } from '@hanjeong/contract';
import { sql, type Expression } from 'kysely';
import { z } from 'zod';
import type { Context } from '../platform/context.ts';
import { decodeCursor } from '../platform/paging.ts';
import { found } from '../platform/refusal.ts';

/** Null for a guest. */
export type ViewerId = string | null;

type Viewer = ViewerId | Expression<ViewerId>;

export const Seq = z.int().min(0);

/** Where a newest-first list goes on. The first page gets a bound too, so that all pages share one statement. */
export const seqBefore = (cursor: string | undefined): number =>
  decodeCursor(cursor, Seq) ?? Number.MAX_SAFE_INTEGER;

/** Neither the viewer nor the user in `column` has blocked the other. */
export const notBlocked = (viewerId: Viewer, column: string) => sql<boolean>`${sql.ref(column)} <> all(array(
  select blocked_id from blocks where blocker_id = ${viewerId}
  union all select blocker_id from blocks where blocked_id = ${viewerId}))`;

export const followedBy = (viewerId: Viewer, column: string) =>
  sql<boolean>`coalesce((select true from follows own
    where own.follower_id = ${viewerId} and own.followee_id = ${sql.ref(column)}), false)`;

export const authorBrief = (column: string) => sql<StyleAuthor>`(
  select json_build_object('id', author.id, 'nickname', author.nickname, 'photoUrl', author.photo_url)
  from users author where author.id = ${sql.ref(column)})`;

export const visiblePosts = ({ db }: Context, viewerId: Viewer) =>
  db
    .selectFrom('posts')
    .where(sql<boolean>`not posts.hidden`)
    .where(notBlocked(viewerId, 'posts.authorId'));

/** Neither deleted nor suspended. */
export const activePeople = ({ db }: Context) =>
  db
    .selectFrom('users')
    .where('users.deletedAt', 'is', null)
    .where(sql<boolean>`not exists (select from style_members where user_id = users.id and suspended)`);

export const visiblePeople = (ctx: Context, viewerId: ViewerId) =>
  activePeople(ctx).where(notBlocked(viewerId, 'users.id'));

const postQuery = (ctx: Context, viewerId: ViewerId, postId: string) =>
  visiblePosts(ctx, viewerId).select(['seq', 'id', 'authorId', 'photos']).where('id', '=', postId);

export const findPost = async (ctx: Context, viewerId: ViewerId, postId: string) =>
  found(await postQuery(ctx, viewerId, postId).executeTakeFirst());

/** Every change to a post or to its counts takes this lock first. */
export const lockPost = async (ctx: Context, viewerId: ViewerId, postId: string) =>
  found(await postQuery(ctx, viewerId, postId).forNoKeyUpdate().executeTakeFirst());

export const findPerson = async (ctx: Context, viewerId: ViewerId, userId: string) =>
  found(await visiblePeople(ctx, viewerId).select('id').where('id', '=', userId).executeTakeFirst());
