import { after, DAY, MINUTE } from '../time.ts';
import type { DrawType, RaffleOutcome } from './terms.ts';
import { CLOSING_SOON, type TimedRelease } from './timing.ts';

export const ALERT_LEAD = 30 * MINUTE;

/** iOS keeps 64 pending notifications for an app. */
export const MAX_DEVICE_REMINDERS = 60;

export type ReminderKind = 'starting' | 'closing' | 'results';

export interface ReminderTime {
  kind: ReminderKind;
  at: Date;
  /** Past this it is of no use, and is dropped unsent. */
  until: Date;
}

/** Who no longer needs a reminder, by what they marked. */
export const OUTCOMES_THAT_SILENCE: Record<ReminderKind, RaffleOutcome[]> = {
  starting: [],
  closing: ['entered', 'won', 'lost'],
  results: ['won', 'lost'],
};

export function remindersOf(release: TimedRelease & { drawType: DrawType }): ReminderTime[] {
  if (release.status !== 'published' || !release.startsAt) return [];
  const start = new Date(release.startsAt);
  const reminders: ReminderTime[] = [{ kind: 'starting', at: after(start, -ALERT_LEAD), until: start }];
  if (release.drawType !== 'raffle') return reminders;
  if (release.closesAt) {
    const close = new Date(release.closesAt);
    // A raffle shorter than an hour is reminded of halfway through.
    const lead = Math.min(CLOSING_SOON, (close.getTime() - start.getTime()) / 2);
    reminders.push({ kind: 'closing', at: after(close, -lead), until: close });
  }
  if (release.resultsAt) {
    const results = new Date(release.resultsAt);
    reminders.push({ kind: 'results', at: results, until: after(results, DAY) });
  }
  return reminders;
}
