import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { announce } from './announce.ts';
import { followerCountOf } from './read-people.ts';
import { admit } from './standing.ts';
import { findPerson } from './visibility.ts';

const MAX_FOLLOWING = 5_000;

/** Keeps a follow from slipping in beside a block between the same two people. */
async function lockPair({ db }: Context, userId: string, otherId: string) {
  const pair = [userId, otherId.toLowerCase()].sort();
  if (pair[0] === pair[1]) throw new Refusal('not_for_oneself');
  await sql`select pg_advisory_xact_lock(hashtextextended(${pair.join()}, 0))`.execute(db);
}

const endFollow = ({ db }: Context, followerId: string, followeeId: string) =>
  db
    .deleteFrom('follows')
    .where('followerId', '=', followerId)
    .where('followeeId', '=', followeeId)
    .execute();

async function startFollow(ctx: Context, followerId: string, wantedId: string) {
  await admit(ctx, followerId, 'follow');
  await lockPair(ctx, followerId, wantedId);
  const { id: followeeId } = await findPerson(ctx, followerId, wantedId);
  const { others } = await ctx.db
    .selectFrom('follows')
    .select(sql<number>`count(*)`.as('others'))
    .where('followerId', '=', followerId)
    .where('followeeId', '!=', followeeId)
    .executeTakeFirstOrThrow();
  if (others >= MAX_FOLLOWING) throw new Refusal('follow_limit', { limit: MAX_FOLLOWING });
  const { numInsertedOrUpdatedRows: isNew } = await ctx.db
    .insertInto('follows')
    .values({ followerId, followeeId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (isNew)
    await announce(ctx, 'followed', { actorId: followerId, userId: followeeId, subjectId: followeeId });
}

export function setFollowed(ctx: Context, followerId: string, followeeId: string, followed: boolean) {
  return inTransaction(ctx, async (ctx) => {
    await (followed ? startFollow : endFollow)(ctx, followerId, followeeId);
    const counted = await ctx.db
      .selectFrom('users')
      .select(followerCountOf.as('followerCount'))
      .where('id', '=', followeeId)
      .executeTakeFirst();
    return { followed, ...found(counted) };
  });
}

export function blockPerson(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockPair(ctx, blockerId, blockedId);
    found(
      await ctx.db
        .selectFrom('users')
        .select('id')
        .where('id', '=', blockedId)
        .where('deletedAt', 'is', null)
        .executeTakeFirst(),
    );
    await ctx.db
      .insertInto('blocks')
      .values({ blockerId, blockedId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await endFollow(ctx, blockerId, blockedId);
    await endFollow(ctx, blockedId, blockerId);
  });
}

export async function unblockPerson({ db }: Context, blockerId: string, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
