import { addDays, after, kstDay, MINUTE, startOfKstDay, weekdayOf, type KstDay } from '../time.ts';
import type { DrawType, ReleaseStatus } from './terms.ts';

export const CLOSING_SOON = 30 * MINUTE;

/** A Date on the server, ISO 8601 in the apps. */
type Moment = Date | string;

export interface ReleaseTimes {
  day: KstDay;
  startsAt: Moment | null;
  closesAt: Moment | null;
  resultsAt: Moment | null;
}

export type TimedRelease = ReleaseTimes & { status: ReleaseStatus };

export type ReleasePhase =
  'unannounced' | 'upcoming' | 'open' | 'closing' | 'closed' | 'results' | 'cancelled';

/** The Monday of a day's week. */
export const weekStartOf = (day: KstDay): KstDay => addDays(day, -((weekdayOf(day) + 6) % 7));

/** Without a closing time, a release runs to the end of its day. */
export const closeOf = ({ day, closesAt }: ReleaseTimes): Date =>
  closesAt ? new Date(closesAt) : startOfKstDay(addDays(day, 1));

/** The last moment at which anything happens. */
export const endOf = (release: ReleaseTimes): Date =>
  release.resultsAt ? new Date(release.resultsAt) : closeOf(release);

export const isOver = (release: TimedRelease, now: Date): boolean =>
  release.status === 'cancelled' || now >= endOf(release);

export function phaseOf(release: TimedRelease, now: Date): ReleasePhase {
  const { status, startsAt, closesAt, resultsAt } = release;
  if (status === 'cancelled') return 'cancelled';
  if (resultsAt && now >= new Date(resultsAt)) return 'results';
  if (now >= closeOf(release)) return 'closed';
  if (!startsAt) return 'unannounced';
  if (now < new Date(startsAt)) return 'upcoming';
  return closesAt && after(now, CLOSING_SOON) >= new Date(closesAt) ? 'closing' : 'open';
}

export type TimesProblem = 'day_differs' | 'no_start' | 'closes_early' | 'results_early';

export function timesProblem({ day, startsAt, closesAt, resultsAt }: ReleaseTimes): TimesProblem | null {
  if (!startsAt) return closesAt || resultsAt ? 'no_start' : null;
  if (kstDay(new Date(startsAt)) !== day) return 'day_differs';
  if (closesAt && new Date(closesAt) <= new Date(startsAt)) return 'closes_early';
  return resultsAt && new Date(resultsAt) < new Date(closesAt ?? startsAt) ? 'results_early' : null;
}

/** Entered, won and lost make sense once a raffle has opened. */
export const canMarkRaffle = (release: TimedRelease & { drawType: DrawType }, now: Date): boolean =>
  release.drawType === 'raffle' && !['unannounced', 'upcoming', 'cancelled'].includes(phaseOf(release, now));
