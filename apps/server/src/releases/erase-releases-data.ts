import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';

export async function eraseReleasesData(ctx: Context, userId: string): Promise<void> {
  await sql`
    with removed as (delete from release_alerts where user_id = ${userId} returning release_event_id),
    held as (
      select id from release_events where id in (select release_event_id from removed) order by id for no key update
    )
    update release_events set alert_count = alert_count - 1 where id in (select id from held)`.execute(
    ctx.db,
  );
  for (const table of ['raffleEntries', 'sentReminders', 'brandFollows', 'releaseCalendars'] as const)
    await ctx.db.deleteFrom(table).where('userId', '=', userId).execute();
}
