import {
  addDays,
  kstDay,
  MAX_DEVICE_REMINDERS,
  OUTCOMES_THAT_SILENCE,
  remindersOf,
  type Language,
} from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { hasMutedReleases, wordReminder } from './send-reminder.ts';
import { selectReleases, showReleases } from './show-releases.ts';

const MAX_WATCHED = 1_000;
const DAYS_BACK = 60;

/** The releases that a member has alerts on, from two months ago on. */
export async function watchedReleases(ctx: Context, userId: string) {
  const rows = await selectReleases(ctx, userId)
    .where(
      sql<boolean>`id = any(array(select release_event_id from release_alerts where user_id = ${userId}))`,
    )
    .where('day', '>=', addDays(kstDay(ctx.clock.now()), -DAYS_BACK))
    .orderBy('day')
    .limit(MAX_WATCHED)
    .execute();
  return showReleases(ctx, rows);
}

export async function listReminders(ctx: Context, userId: string, language: Language) {
  const releases = (await hasMutedReleases(ctx, userId)) ? [] : await watchedReleases(ctx, userId);
  const now = ctx.clock.now();
  const items = releases
    .flatMap((release) => remindersOf(release).map((reminder) => ({ release, reminder })))
    .filter(
      ({ release: { outcome }, reminder: { at, kind } }) =>
        at > now && !(outcome && OUTCOMES_THAT_SILENCE[kind].includes(outcome)),
    )
    .sort((one, other) => one.reminder.at.getTime() - other.reminder.at.getTime())
    .slice(0, MAX_DEVICE_REMINDERS)
    .map(({ release, reminder }) => wordReminder(release, reminder, language));
  return { now, items };
}
