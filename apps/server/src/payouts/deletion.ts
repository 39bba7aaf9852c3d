import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

export async function payoutsDeletionBlockers(ctx: Context, userId: string) {
  const { rows } = await sql<{ code: 'payouts_due' | 'money_owed'; count: number }>`
    select 'payouts_due' as code, count(*) from payouts where seller_id = ${userId} and status in ('due', 'sent', 'failed')
    union all
    select 'money_owed', count(*) from seller_balances where seller_id = ${userId} and owed > 0`.execute(
    ctx.db,
  );
  return rows.filter(({ count }) => count > 0);
}

/** Past transfers keep their copy of the account: they are payment records. */
export async function erasePayoutsData(ctx: Context, userId: string): Promise<void> {
  await ctx.db.deleteFrom('payoutAccounts').where('userId', '=', userId).execute();
}

export async function blankTransferAccounts({ db }: Context, userIds: string[]): Promise<void> {
  await sql`
    update transfers set sealed_number = '', account_number_masked = '', holder_name = ''
    from payouts where payouts.id = payout_id and seller_id = any(${userIds}::uuid[])`.execute(db);
}
