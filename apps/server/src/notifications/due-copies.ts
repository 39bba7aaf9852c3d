import type { Language } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

/** An urgent notification that is still to go by mail or SMS, and where to. */
export interface DueCopy {
  id: string;
  kind: string;
  refId: string;
  data: unknown;
  count: number;
  sendAttempts: number;
  email: string | null;
  phone: string | null;
  language: Language;
}

/** Takes copies by booking their next try, so that no lock is held while sending and a crash loses none. */
export async function leaseDueCopies({ db, clock }: Context, limit: number): Promise<DueCopy[]> {
  const now = clock.now();
  const { rows } = await sql<DueCopy>`
    with due as materialized (
      select id from notifications where send_due_at <= ${now} order by send_due_at limit ${limit} for update skip locked
    ), leased as (
      update notifications
      set send_attempts = send_attempts + 1, send_due_at = ${now}::timestamptz + interval '1 minute' * power(2, send_attempts)
      where id in (select id from due)
      returning id, user_id, kind, ref_id, data, count, send_attempts
    )
    select leased.*, email, phone, language from leased left join users on users.id = leased.user_id`.execute(
    db,
  );
  return rows;
}

export async function finishCopies({ db }: Context, ids: string[]): Promise<void> {
  await sql`update notifications set send_due_at = null where id = any(${ids}::uuid[])`.execute(db);
}
