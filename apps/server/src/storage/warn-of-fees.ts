import { sql } from 'kysely';
import { notice, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';
import { freeStorageEnding } from './notices.ts';

/** A parcel's units are shelved over hours, so one that falls due takes along those due within the day. */
export function warnOfFees(ctx: Context): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const now = ctx.clock.now();
    const { rows } = await sql<{ sellerId: string; units: number }>`
      with due as (
        select id from storage_units
        where notice_due_at < ${now}::timestamptz + interval '24 hours'
          and request_id in (select request_id from storage_units where notice_due_at <= ${now} limit 500)
        for no key update skip locked
      ), warned as (
        update storage_units set notice_due_at = null where id in (select id from due) returning seller_id, status
      )
      select seller_id, count(*) as units from warned where status in ('stored', 'listed') group by seller_id`.execute(
      ctx.db,
    );
    await notify(
      ctx,
      rows.map(({ sellerId, units }) =>
        notice(freeStorageEnding, { userId: sellerId, refId: sellerId, data: { units } }),
      ),
    );
  });
}
