import { randomUUID } from 'node:crypto';
import { Id, type Tokens } from '@hanjeong/contract';
import { after, DAY, MINUTE, SECOND } from '@hanjeong/rules';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import type { Caller } from '../platform/http/route.ts';
import { signal, userRoom, type LiveServer } from '../platform/live/sockets.ts';
import { Refusal } from '../platform/refusal.ts';
import { digest, randomToken } from '../platform/secrets.ts';
import { holdAccount } from './hold-account.ts';

declare module '../platform/live/signals.ts' {
  interface Topics {
    sessionsEnded: { userId: string };
  }
}

const ACCESS_LIFETIME = 15 * MINUTE;
const IDLE_LIFETIME = 180 * DAY;
const LOST_REPLY_GRACE = 60 * SECOND;

/** A refresh token names its session, so that a replayed one can end it. */
const newRefreshToken = (sessionId: string) => `${sessionId}.${randomToken()}`;

async function issueAccessToken(ctx: Context, sessionId: string): Promise<string> {
  const token = randomToken();
  await ctx.db
    .insertInto('accessTokens')
    .values({ digest: digest(token), sessionId, expiresAt: after(ctx.clock.now(), ACCESS_LIFETIME) })
    .execute();
  return token;
}

export async function startSession(ctx: Context, userId: string): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = newRefreshToken(id);
  return inTransaction(ctx, async (ctx) => {
    await holdAccount(ctx, userId);
    await ctx.db
      .insertInto('sessions')
      .values({ id, userId, refreshDigest: digest(refreshToken), rotatedAt: ctx.clock.now() })
      .execute();
    return { userId, refreshToken, accessToken: await issueAccessToken(ctx, id) };
  });
}

export async function endSession(ctx: Context, sessionId: string): Promise<void> {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('userId')
    .executeTakeFirst();
  if (ended) signal(ctx, 'sessionsEnded', ended);
}

export async function endSessionsOf(ctx: Context, userId: string, keptSessionId?: string): Promise<void> {
  const sessions = ctx.db.deleteFrom('sessions').where('userId', '=', userId);
  await (keptSessionId ? sessions.where('id', '!=', keptSessionId) : sessions).execute();
  signal(ctx, 'sessionsEnded', { userId });
}

/** The user's apps reconnect and show their tokens again, and those whose sign-in ended find that out at once. */
export function dropSocketsOfEndedSessions(io: LiveServer, ctx: Context): void {
  ctx.signals.on('sessionsEnded', ({ userId }) => {
    for (const id of [...(io.sockets.adapter.rooms.get(userRoom(userId)) ?? [])])
      io.sockets.sockets.get(id)?.conn.close();
  });
}

export async function refreshSession(ctx: Context, presented: string): Promise<Tokens> {
  const id = Id.safeParse(presented.split('.')[0]).data;
  const tokens = id && (await inTransaction(ctx, (ctx) => rotate(ctx, id, digest(presented))));
  if (!tokens) throw new Refusal('refresh_rejected');
  return tokens;
}

async function rotate(ctx: Context, id: string, presented: string): Promise<Tokens | null> {
  const session = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!session) return null;
  const now = ctx.clock.now();
  const isCurrent = presented === session.refreshDigest && now < after(session.rotatedAt, IDLE_LIFETIME);
  const isRetry =
    presented === session.previousRefreshDigest && now < after(session.rotatedAt, LOST_REPLY_GRACE);
  if (!isCurrent && !isRetry) {
    await endSession(ctx, id);
    return null;
  }
  const refreshToken = newRefreshToken(id);
  await ctx.db
    .updateTable('sessions')
    .set({
      refreshDigest: digest(refreshToken),
      previousRefreshDigest: presented,
      rotatedAt: isRetry ? session.rotatedAt : now,
    })
    .where('id', '=', id)
    .execute();
  return { userId: session.userId, refreshToken, accessToken: await issueAccessToken(ctx, id) };
}

const selectCaller = compileOnce<{ digest: string; now: Date }, Caller>(
  (slot) => sql`
    select users.id, sessions.id as session_id, users.roles
    from access_tokens join sessions on sessions.id = session_id join users on users.id = sessions.user_id
    where digest = ${slot('digest')} and expires_at > ${slot('now')}`,
);

export const authenticate = async (ctx: Context, accessToken: string): Promise<Caller | undefined> =>
  (await selectCaller(ctx, { digest: digest(accessToken), now: ctx.clock.now() }))[0];

export async function dropEndedSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('accessTokens').where('expiresAt', '<', clock.now()).execute();
  await db.deleteFrom('sessions').where('rotatedAt', '<', after(clock.now(), -IDLE_LIFETIME)).execute();
}
