import type { ResponseOf } from '@hanjeong/contract';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';

export async function readOverview({ db, clock }: Context, userId: string) {
  const isOpen = sql`status = 'active' and expires_at > ${clock.now()}`;
  const { rows } = await sql<ResponseOf<'GET /me/overview'>>`
    select
      (select count(*) from bids where buyer_id = ${userId} and ${isOpen}) as bids,
      (select count(*) from asks where seller_id = ${userId} and ${isOpen}) as asks,
      (select count(*) from wishes where user_id = ${userId}) as wishes,
      (select count(*) from storage_units where seller_id = ${userId} and status in ('stored', 'listed')) as stored_units`.execute(
    db,
  );
  return found(rows[0]);
}
