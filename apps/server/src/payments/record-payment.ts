import { after, SECOND } from '@hanjeong/rules';
import { sql, type RawBuilder } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Context } from '../platform/context.ts';
import { requireCard, type SavedCard } from './cards.ts';
import type { PaymentPurpose, PendingStatus } from './tables.ts';

/** The request that recorded an attempt gets this long to make the call, before a sweep takes an interest. */
const FIRST_CHECK = 15 * SECOND;

/** A gateway call that is on record, to be made once its transaction has committed. */
export interface Attempt {
  id: string;
  status: PendingStatus;
  amount: number;
  cardToken: string;
}

interface NewPayment {
  id: string;
  userId: string;
  card: SavedCard;
  purpose: PaymentPurpose;
  status: 'charging' | 'holding';
}

/** The insert alone, for a larger statement in which `amount` is a query giving one row or none. */
export function paymentInsert(
  ctx: Context,
  { id, userId, card, purpose, status }: NewPayment,
  amount: RawBuilder<unknown>,
) {
  const now = ctx.clock.now();
  return sql`
    insert into payments
      (id, user_id, purpose, amount, card_id, card_token, card_brand, card_last4, status, attempted_at, check_at)
    select ${id}, ${userId}, ${purpose}, amount, ${card.id}, ${card.token}, ${card.brand}, ${card.last4}, ${status},
      ${now}, ${after(now, FIRST_CHECK)}
    from (${amount}) as due(amount)`;
}

export async function recordPayment(
  ctx: Context,
  { amount, ...payment }: Omit<NewPayment, 'id'> & { amount: number },
): Promise<Attempt> {
  const id = newId();
  await paymentInsert(ctx, { ...payment, id }, sql`select ${amount}::int`).execute(ctx.db);
  return { id, status: payment.status, amount, cardToken: payment.card.token };
}

/** Records a one-off charge in the caller's transaction. `attemptCharge` makes it after the commit. */
export async function recordCharge(
  ctx: Context,
  { cardId, ...charge }: { userId: string; cardId?: string; amount: number; purpose: PaymentPurpose },
): Promise<string> {
  const card = await requireCard(ctx, charge.userId, cardId);
  return (await recordPayment(ctx, { ...charge, card, status: 'charging' })).id;
}

/** Records a fresh charge or hold on the card that an earlier payment used. */
export async function recordRepeat(
  ctx: Context,
  earlierId: string,
  payment: { amount: number; status: NewPayment['status'] },
): Promise<Attempt> {
  const { userId, purpose, ...card } = await ctx.db
    .selectFrom('payments')
    .select([
      'userId',
      'purpose',
      'cardId as id',
      'cardToken as token',
      'cardBrand as brand',
      'cardLast4 as last4',
    ])
    .where('id', '=', earlierId)
    .executeTakeFirstOrThrow();
  return recordPayment(ctx, { ...payment, userId, purpose, card });
}

/** Records the capture of a hold, or a fresh charge to its card if the hold has lapsed or was given up. */
export async function recordCapture(ctx: Context, holdId: string, amount: number): Promise<Attempt> {
  const now = ctx.clock.now();
  const hold = await ctx.db
    .updateTable('payments')
    .set({ status: 'capturing', amount, attemptedAt: now, checkAt: after(now, FIRST_CHECK) })
    .where('id', '=', holdId)
    .where('status', '=', 'held')
    .where('lapsesAt', '>', now)
    .returning('cardToken')
    .executeTakeFirst();
  return hold
    ? { ...hold, id: holdId, status: 'capturing', amount }
    : recordRepeat(ctx, holdId, { amount, status: 'charging' });
}
