import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { PENDING_STATUSES } from './tables.ts';

export async function paymentsDeletionBlockers(ctx: Context, userId: string) {
  const { count } = await ctx.db
    .selectFrom('payments')
    .select(sql<number>`count(*)`.as('count'))
    .where('userId', '=', userId)
    .where((eb) =>
      eb.or([
        eb('status', 'in', PENDING_STATUSES),
        sql<boolean>`id in (select payment_id from refunds where due_at is not null)`,
      ]),
    )
    .executeTakeFirstOrThrow();
  return count > 0 ? [{ code: 'unsettled_payments' as const, count }] : [];
}

/** Payment records stay, as the law asks, without the means to charge again. */
export async function erasePaymentsData(ctx: Context, userId: string): Promise<void> {
  await ctx.db.deleteFrom('cards').where('userId', '=', userId).execute();
  await ctx.db.updateTable('payments').set({ cardToken: '' }).where('userId', '=', userId).execute();
}

export async function blankPaymentCards({ db }: Context, userIds: string[]): Promise<void> {
  await sql`update payments set card_brand = '', card_last4 = '' where user_id = any(${userIds}::uuid[])`.execute(
    db,
  );
}
