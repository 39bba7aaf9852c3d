import { after, ALERT_LEAD, DRAW_TYPE_NAMES, HOUR, nameIn, SECOND } from '@hanjeong/rules';
import ical, { ICalAlarmType, ICalEventStatus } from 'ical-generator';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';
import { siteOf } from '../platform/site.ts';
import { calendarOfToken } from './calendar-link.ts';
import { watchedReleases } from './list-reminders.ts';

const NAME = { ko: '한정 발매 알림', en: 'Hanjeong releases' };
const REFRESH_EVERY = HOUR;
const LENGTH_WITHOUT_CLOSING = HOUR;

export async function writeCalendar(ctx: Context, token: string): Promise<string> {
  const { userId, language } = found(await calendarOfToken(ctx, token));
  const calendar = ical({
    name: NAME[language],
    prodId: { company: 'Hanjeong', product: 'Releases', language: language.toUpperCase() },
    ttl: REFRESH_EVERY / SECOND,
  });
  for (const release of await watchedReleases(ctx, userId)) {
    const { id, day, startsAt, closesAt, retailerName } = release;
    const isCancelled = release.status === 'cancelled';
    const times = startsAt
      ? {
          start: new Date(startsAt),
          end: closesAt ? new Date(closesAt) : after(new Date(startsAt), LENGTH_WITHOUT_CLOSING),
        }
      : { start: new Date(`${day}T00:00:00Z`), allDay: true };
    // The same UID with a higher SEQUENCE is how a calendar knows that an event moved.
    calendar.createEvent({
      ...times,
      id: `${id}@hanjeong`,
      sequence: release.revision,
      stamp: release.updatedAt,
      summary: `[${DRAW_TYPE_NAMES[release.drawType][language]}] ${nameIn(language, release.product)}`,
      location: retailerName,
      description: release.url,
      url: `${siteOf(ctx).publicUrl}/app/releases/${id}`,
      status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      alarms: startsAt && !isCancelled ? [{ type: ICalAlarmType.display, trigger: ALERT_LEAD / SECOND }] : [],
    });
  }
  return calendar.toString();
}
