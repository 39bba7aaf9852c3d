import { wordRefusal, type Language, type RefusalCode } from '@hanjeong/rules';
import { sql } from 'kysely';
import { inTransaction, type Context } from './context.ts';
import { compileOnce } from './database/compile-once.ts';
import { asJson } from './database/tables.ts';
import { Refusal } from './refusal.ts';

export interface RequestKey {
  userId: string;
  key: string;
}

export interface KeyedRequest extends RequestKey {
  /** A digest of the operation and its input. */
  fingerprint: string;
}

/** Thrown to answer a repeated request with what its first copy was told. */
export class Replay extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {
    super('replayed answer');
  }
}

const toAnswer = (outcome: unknown) =>
  outcome instanceof Refusal
    ? { status: outcome.status, body: asJson(outcome.toBody()) }
    : { status: 200, body: asJson(outcome ?? null) };

/** A stored answer's body. A refusal is worded afresh, for whoever asks now. */
export function storedBodyIn(
  language: Language,
  { status, body }: { status: number; body: unknown },
): unknown {
  if (status === 200) return body;
  const refusal = body as { code: RefusalCode };
  return { ...refusal, message: wordRefusal(language, refusal.code, refusal) };
}

export function findRequest(ctx: Context, { userId, key }: RequestKey) {
  return ctx.db
    .selectFrom('requestKeys')
    .select(['fingerprint', 'status', 'body'])
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
}

/** Throws whatever a request should be told when its key is already taken. */
export async function replayRequest(ctx: Context, request: KeyedRequest): Promise<never> {
  const first = await findRequest(ctx, request);
  if (first && first.fingerprint !== request.fingerprint) throw new Refusal('key_reused');
  if (!first || first.status === null) throw new Refusal('in_progress');
  throw new Replay(first.status, first.body);
}

/** Takes the key and returns a row, unless it is a repeat. For a larger statement, in place of `beginRequest`. */
export function keyInsert(ctx: Context, { userId, key, fingerprint }: KeyedRequest, refusal?: Refusal) {
  const answer = refusal && toAnswer(refusal);
  return sql`
    insert into request_keys (user_id, key, fingerprint, created_at, status, body)
    values (${userId}, ${key}, ${fingerprint}, ${ctx.clock.now()}, ${answer?.status ?? null}, ${answer?.body ?? null})
    on conflict do nothing returning key`;
}

/**
 * Takes the request's key, or throws the answer for a repeat. With a `refusal`, that becomes its answer.
 * Whoever commits a key without an answer must see to `answerRequest` or `forgetRequest`, also after a crash.
 */
export async function beginRequest(ctx: Context, request: KeyedRequest, refusal?: Refusal): Promise<void> {
  const { rows } = await keyInsert(ctx, request, refusal).execute(ctx.db);
  if (rows.length === 0) await replayRequest(ctx, request);
}

const storeAnswer = compileOnce<RequestKey & ReturnType<typeof toAnswer>, never>(
  (slot) => sql`
    update request_keys set status = ${slot('status')}, body = ${slot('body')}
    where user_id = ${slot('userId')} and key = ${slot('key')} and status is null`,
);

/** Stores the final answer: a response body or a Refusal. Call it in the transaction that makes it true. */
export async function answerRequest(
  ctx: Context,
  { userId, key }: RequestKey,
  outcome: unknown,
): Promise<void> {
  await storeAnswer(ctx, { userId, key, ...toAnswer(outcome) });
}

/** Frees an unanswered key, so that a retry starts afresh. */
export async function forgetRequest(ctx: Context, { userId, key }: RequestKey): Promise<void> {
  await ctx.db
    .deleteFrom('requestKeys')
    .where('userId', '=', userId)
    .where('key', '=', key)
    .where('status', 'is', null)
    .execute();
}

/** Runs keyed work that fits in one transaction. */
export function once<T>(ctx: Context, request: KeyedRequest, work: (ctx: Context) => Promise<T>): Promise<T> {
  return inTransaction(ctx, async (ctx) => {
    await beginRequest(ctx, request);
    const result = await work(ctx);
    await answerRequest(ctx, request, result);
    return result;
  });
}
