import { after, DAY } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

const KEPT_FOR = 90 * DAY;
const BATCH = 5_000;

export async function dropOldNotifications({ db, clock }: Context): Promise<void> {
  const dropBatch = sql`
    delete from notifications where id = any(array(
      select id from notifications where created_at < ${after(clock.now(), -KEPT_FOR)}
      order by created_at limit ${sql.lit(BATCH)} for update skip locked))`;
  let dropped = BATCH;
  while (dropped === BATCH) dropped = Number((await dropBatch.execute(db)).numAffectedRows);
}
