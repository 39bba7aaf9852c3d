import { HOUR, MAX_CARDS, TEST_CARD_DETAILS, TEST_CARDS, type TestCard } from '@hanjeong/rules';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { holdAccount } from '../accounts/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { limitRate } from '../platform/rate-limit.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { callGateway, logGatewayFailure } from './choose-gateway.ts';
import type { CardDetails } from './gateway.ts';

const SAVES_PER_HOUR = 20;

export interface SavedCard {
  id: string;
  token: string;
  brand: string;
  last4: string;
}

/** The user's card with this id, or their default one. */
function findCard(ctx: Context, userId: string, cardId?: string): Promise<SavedCard | undefined> {
  const own = ctx.db
    .selectFrom('cards')
    .select(['id', 'token', 'brand', 'last4'])
    .where('userId', '=', userId);
  return (cardId ? own.where('id', '=', cardId) : own.where('isDefault', '=', true)).executeTakeFirst();
}

export async function requireCard(ctx: Context, userId: string, cardId?: string): Promise<SavedCard> {
  const card = await findCard(ctx, userId, cardId);
  if (!card) throw new Refusal('card_needed');
  return card;
}

export function listCards(ctx: Context, userId: string) {
  const activeBids = sql<number>`(
    select count(*) from bids
    where bids.buyer_id = cards.user_id and bids.status = 'active'
      and (select card_id from payments where payments.id = bids.payment_id) = cards.id)`;
  return ctx.db
    .selectFrom('cards')
    .select(['id', 'brand', 'last4', 'isDefault', activeBids.as('activeBids')])
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** One change to a user's cards at a time, which keeps their number bounded and one of them the default. */
function changeCards<T>(ctx: Context, userId: string, change: (ctx: Context) => Promise<T>): Promise<T> {
  return inTransaction(ctx, async (ctx) => {
    await holdAccount(ctx, userId);
    await sql`select pg_advisory_xact_lock(hashtext(${`cards ${userId}`}))`.execute(ctx.db);
    return change(ctx);
  });
}

async function moveDefault(ctx: Context, userId: string, cardId: string) {
  const own = ctx.db.updateTable('cards').where('userId', '=', userId);
  await own.set({ isDefault: false }).execute();
  found(await own.set({ isDefault: true }).where('id', '=', cardId).returning('id').executeTakeFirst());
}

async function storeCard(ctx: Context, userId: string, details: CardDetails, makeDefault: boolean) {
  const saved = await callGateway(ctx, (gateway) => gateway.saveCard(details)).catch((error: unknown) => {
    logGatewayFailure(ctx, error);
    throw new Refusal('unavailable');
  });
  if (saved.state === 'declined') throw new Refusal('card_rejected', { reason: saved.reason });
  return changeCards(ctx, userId, async (ctx) => {
    const others = await ctx.db.selectFrom('cards').select('id').where('userId', '=', userId).execute();
    if (others.length >= MAX_CARDS) throw new Refusal('too_many_cards');
    const isFirst = others.length === 0;
    const card = { id: newId(), brand: saved.brand, last4: details.number.slice(-4) };
    await ctx.db
      .insertInto('cards')
      .values({ ...card, userId, token: saved.token, isDefault: isFirst })
      .execute();
    if (makeDefault && !isFirst) await moveDefault(ctx, userId, card.id);
    return { ...card, isDefault: isFirst || makeDefault, activeBids: 0 };
  });
}

export async function saveCard(
  ctx: Context,
  userId: string,
  { isDefault, ...details }: CardDetails & { isDefault: boolean },
) {
  // Without a limit, this would be a free way to try stolen numbers.
  await limitRate(ctx, `save card:${userId}`, SAVES_PER_HOUR, HOUR);
  return storeCard(ctx, userId, details, isDefault);
}

/** Saves a test card as the user's default. */
export const addSandboxCard = (ctx: Context, userId: string, testCard: TestCard = 'approves') =>
  storeCard(ctx, userId, { ...TEST_CARD_DETAILS, number: TEST_CARDS[testCard].number }, true);

export const setDefaultCard = (ctx: Context, userId: string, cardId: string): Promise<void> =>
  changeCards(ctx, userId, (ctx) => moveDefault(ctx, userId, cardId));

export const removeCard = (ctx: Context, userId: string, cardId: string): Promise<void> =>
  changeCards(ctx, userId, async (ctx) => {
    const { isDefault } = found(
      await ctx.db
        .deleteFrom('cards')
        .where('id', '=', cardId)
        .where('userId', '=', userId)
        .returning('isDefault')
        .executeTakeFirst(),
    );
    const [newest] = isDefault ? await listCards(ctx, userId) : [];
    if (newest) await moveDefault(ctx, userId, newest.id);
  });
