import type { Reminder, ReleaseEvent } from '@hanjeong/contract';
import { OUTCOMES_THAT_SILENCE, type Language, type ReminderKind, type ReminderTime } from '@hanjeong/rules';
import { sql } from 'kysely';
import { notice, notify } from '../notifications/index.ts';
import type { Context } from '../platform/context.ts';
import { about, NOTIFICATION_KINDS } from './notification-kinds.ts';

/** Reminds those of these users who still need it and were not reminded before. Returns how many. */
export async function sendReminder(
  ctx: Context,
  release: ReleaseEvent,
  kind: ReminderKind,
  userIds: string[],
) {
  const { rows } = await sql<{ userId: string }>`
    insert into sent_reminders (release_event_id, kind, user_id, sent_at)
    select ${release.id}, ${kind}, watcher, ${ctx.clock.now()} from unnest(${userIds}::uuid[]) watcher
    where not exists (select from raffle_entries
      where user_id = watcher and release_event_id = ${release.id} and outcome = any(${OUTCOMES_THAT_SILENCE[kind]}))
    on conflict do nothing
    returning user_id`.execute(ctx.db);
  const data = about(release);
  await notify(
    ctx,
    rows.map(({ userId }) => notice(NOTIFICATION_KINDS[kind], { userId, refId: release.id, data })),
  );
  return rows.length;
}

/** The same words as the inbox, for a phone to show. */
export function wordReminder(
  release: ReleaseEvent,
  { kind, at }: ReminderTime,
  language: Language,
): Reminder {
  const data = about(release);
  const declared = NOTIFICATION_KINDS[kind];
  const [title, body] = declared.word[language](data, 1);
  return {
    id: `${release.id}:${kind}`,
    at: at.toISOString(),
    title,
    body,
    link: declared.link(release.id, data),
  };
}

export async function hasMutedReleases(ctx: Context, userId: string): Promise<boolean> {
  const muted = ctx.db.selectFrom('mutedNotifications').select('type').where('userId', '=', userId);
  return (await muted.where('type', '=', 'release').executeTakeFirst()) !== undefined;
}
