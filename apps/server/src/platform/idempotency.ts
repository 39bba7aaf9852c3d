import { inTransaction, type Context } from './context.ts';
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

/**
 * Takes the request's key, or throws the answer for a repeat. With a `refusal`, that becomes its answer.
 * Whoever commits a key without an answer must see to `answerRequest` or `forgetRequest`, also after a crash.
 */
export async function beginRequest(ctx: Context, request: KeyedRequest, refusal?: Refusal): Promise<void> {
  const { userId, key, fingerprint } = request;
  const { numInsertedOrUpdatedRows } = await ctx.db
    .insertInto('requestKeys')
    .values({ userId, key, fingerprint, createdAt: ctx.clock.now(), ...(refusal && toAnswer(refusal)) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) await replayRequest(ctx, request);
}

/** Stores the final answer: a response body or a Refusal. Call it in the transaction that makes it true. */
export async function answerRequest(
  ctx: Context,
  { userId, key }: RequestKey,
  outcome: unknown,
): Promise<void> {
  await ctx.db
    .updateTable('requestKeys')
    .set(toAnswer(outcome))
    .where('userId', '=', userId)
    .where('key', '=', key)
    .where('status', 'is', null)
    .execute();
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
