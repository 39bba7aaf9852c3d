import { isFinalAnswer } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import { accountHold } from '../accounts/index.ts';
import { askGateway, type Attempt, type FinalOutcome } from '../payments/index.ts';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import {
  answerRequest,
  forgetRequest,
  keyInsert,
  replayRequest,
  type KeyedRequest,
} from '../platform/idempotency.ts';
import { Refusal } from '../platform/refusal.ts';
import { inBookQueue, inSalesQueue } from './book-queue.ts';
import { among, booksLock, lockBooks } from './books.ts';
import type { Checkout, Intent } from './tables.ts';

/** A committed checkout, and the card call that it waits for. */
export interface Started<Kind> {
  checkout: Checkout<Kind>;
  attempt: Attempt;
}

export type Step<Kind, Answer> = { answer: Answer | Refusal } | { next: Started<Kind> };

/**
 * Acts on a card call's outcome. It returns a refusal, as a thrown one would undo its work.
 * It has the book's lock, except when it opens a trade: a claimed order is out of the book already.
 */
export type Finish<Kind, Answer> = (
  ctx: Context,
  checkout: Checkout<Kind>,
  outcome: FinalOutcome,
) => Promise<Step<Kind, Answer>>;

/**
 * Runs keyed work under a book's lock, with the user's account held.
 * Each step of the statement reads the one before, which sets the order: a repeat never waits for the book.
 */
export const underKeyAndBook = <T>(
  ctx: Context,
  request: KeyedRequest,
  bookId: number,
  work: (ctx: Context) => Promise<T>,
): Promise<T> =>
  inBookQueue(ctx, bookId, async (ctx) => {
    const { rows } = await sql<{ accountLives: boolean }>`
      with new_key as (${keyInsert(ctx, request)}),
      book as materialized (${booksLock(sql`${among([bookId])} and exists (select from new_key)`)})
      select exists ${accountHold(ctx, request.userId)} as account_lives from book`.execute(ctx.db);
    if (!rows[0]) return replayRequest(ctx, request);
    if (!rows[0].accountLives) throw new Refusal('account_deleted');
    return work(ctx);
  });

export async function recordCheckout<Kind extends Intent['kind']>(
  ctx: Context,
  attempt: Attempt,
  fields: Omit<Checkout<Kind>, 'paymentId'>,
): Promise<Started<Kind>> {
  const checkout = { ...fields, paymentId: attempt.id } as Checkout<Kind>;
  await ctx.db
    .insertInto('checkouts')
    .values({ ...checkout, intent: asJson(checkout.intent) })
    .execute();
  return { checkout, attempt };
}

/** The refusal of checks that write nothing, if they give one. */
export const refusalFrom = (checks: () => Promise<unknown>): Promise<Refusal | null> =>
  checks().then(
    () => null,
    (error: unknown) => {
      if (error instanceof Refusal) return error as Refusal;
      throw error;
    },
  );

/** An outcome that is fresh from the gateway comes with the update that stores it, so that both take one commit. */
type Heard = FinalOutcome & { store?: RawBuilder<unknown> };

/** Gives null if someone else has settled it, or has stored its payment's outcome first. */
function settleOnce<Kind, Answer>(
  ctx: Context,
  checkout: Checkout<Kind>,
  outcome: Heard,
  finish: Finish<Kind, Answer>,
): Promise<Step<Kind, Answer> | null> {
  const { paymentId, bookId, userId, requestKey: key, intent } = checkout;
  const opensTrade = outcome.state === 'approved' && (intent.kind === 'buy' || intent.kind === 'sell');
  return (opensTrade ? inSalesQueue : inBookQueue)(ctx, bookId, async (ctx) => {
    // A hold is checked out twice, when placed and when captured. A latecomer to the first must leave the second alone.
    const { numAffectedRows } = await sql`
      with stored as (${outcome.store ?? sql`select`})
      delete from checkouts
      where payment_id = ${paymentId} and intent ->> 'kind' = ${intent.kind} and exists (select from stored)`.execute(
      ctx.db,
    );
    if (!numAffectedRows) return null;
    if (!opensTrade) await lockBooks(ctx, [bookId]);
    const step = await finish(ctx, checkout, outcome);
    if (key !== null && 'answer' in step) {
      const { answer } = step;
      const mayRetry = answer instanceof Refusal && !isFinalAnswer(answer.status, answer.code as string);
      await (mayRetry ? forgetRequest(ctx, { userId, key }) : answerRequest(ctx, { userId, key }, answer));
    }
    return step;
  });
}

/** Settles a checkout and any that follows from it. Gives null while a sweep has the last word. */
export async function settleCheckout<Kind, Answer>(
  ctx: Context,
  checkout: Checkout<Kind>,
  outcome: Heard,
  finish: Finish<Kind, Answer>,
): Promise<{ answer: Answer | Refusal } | null> {
  const step = await settleOnce(ctx, checkout, outcome, finish);
  return step && 'next' in step ? callCard(ctx, step.next, finish) : step;
}

export async function callCard<Kind, Answer>(
  ctx: Context,
  { checkout, attempt }: Started<Kind>,
  finish: Finish<Kind, Answer>,
): Promise<{ answer: Answer | Refusal } | null> {
  const outcome = await askGateway(ctx, attempt);
  return outcome && settleCheckout(ctx, checkout, outcome, finish);
}

/** Takes a request from its committed checkout to its answer. */
export async function completeCheckout<Kind, Answer>(
  ctx: Context,
  request: KeyedRequest,
  started: Started<Kind>,
  finish: Finish<Kind, Answer>,
): Promise<Answer> {
  const settled = await callCard(ctx, started, finish);
  if (!settled) return replayRequest(ctx, request);
  if (settled.answer instanceof Refusal) throw settled.answer;
  return settled.answer;
}
