import { closeOf, endOf, isOver, remindersOf, type ReleaseTimes } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import type { NoticeKind, ReleaseRow } from './tables.ts';

export interface ReleaseChange {
  before?: ReleaseRow;
  next: ReleaseRow;
}

/** A notice to put in place of any pending one of its kind. Without `due`, the pending one is dropped. */
interface Plan {
  id: string;
  kind: NoticeKind;
  due?: Date;
  expires?: Date;
}

const REMINDER_KINDS = ['starting', 'closing', 'results'] as const;

const timesKey = ({ day, startsAt, closesAt, resultsAt }: ReleaseTimes) =>
  JSON.stringify([day, startsAt, closesAt, resultsAt]);

export const isRetimed = (before: ReleaseTimes, next: ReleaseTimes): boolean =>
  timesKey(before) !== timesKey(next);

function reminderPlans({ before, next }: ReleaseChange, now: Date): Plan[] {
  const [old, current] = [before ? remindersOf(before) : [], remindersOf(next)];
  return REMINDER_KINDS.flatMap((kind): Plan[] => {
    const [was, is] = [old, current].map((reminders) => reminders.find((one) => one.kind === kind));
    if (was?.at.getTime() === is?.at.getTime()) return [];
    return [
      is && is.until > now ? { id: next.id, kind, due: is.at, expires: is.until } : { id: next.id, kind },
    ];
  });
}

function newsPlans({ before, next }: ReleaseChange, now: Date): Plan[] {
  const { id } = next;
  if (before?.status !== 'published') {
    const isNews = next.status === 'published' && closeOf(next) > now;
    return isNews ? [{ id, kind: 'published', due: now, expires: closeOf(next) }] : [];
  }
  if (isOver(before, now) && isOver(next, now)) return [];
  const expires = new Date(Math.max(endOf(before).getTime(), endOf(next).getTime()));
  if (next.status === 'cancelled')
    return [
      { id, kind: 'published' },
      { id, kind: 'moved' },
      { id, kind: 'cancelled', due: now, expires },
    ];
  return isRetimed(before, next) ? [{ id, kind: 'moved', due: now, expires }] : [];
}

/** Writes down who must be told what and when. The caller holds the releases' locks. Returns whether anything changed. */
export async function planNotices(ctx: Context, changes: ReleaseChange[]): Promise<boolean> {
  const now = ctx.clock.now();
  const plans = changes.flatMap((change) => [...reminderPlans(change, now), ...newsPlans(change, now)]);
  if (plans.length === 0) return false;
  await sql`
    with plan as (
      select * from json_to_recordset(${asJson(plans)}) as plan(id uuid, kind text, due timestamptz, expires timestamptz)
    ), dropped as (
      delete from release_notices notice using plan
      where (notice.release_event_id, notice.kind) = (plan.id, plan.kind) and plan.due is null
    ), rearmed as (
      -- A reminder of the old time does not count for a time that is still ahead.
      delete from sent_reminders sent using plan
      where sent.release_event_id = any(array(select id from plan))
        and (sent.release_event_id, sent.kind) = (plan.id, plan.kind) and plan.due > ${now}
    )
    insert into release_notices (release_event_id, kind, due_at, expires_at)
    select id, kind, due, expires from plan where due is not null
    on conflict (release_event_id, kind) do update
      set due_at = excluded.due_at, expires_at = excluded.expires_at, reached_user_id = null
    /* replan */`.execute(ctx.db);
  return true;
}
