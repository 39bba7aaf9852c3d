import { RAFFLE_OUTCOMES } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Day, Id, Moment, page, PageQuery, ProductBrief, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { ReleaseEvent } from './release-event.ts';

const MAX_RELEASES_PER_PAGE = 500;

/** A notification for a phone to schedule, under an id that lasts through moves. */
export const Reminder = z.object({
  id: z.string(),
  at: Moment,
  title: z.string(),
  body: z.string(),
  link: z.string(),
});
export type Reminder = Wire<typeof Reminder>;

const CalendarLink = z.object({ path: z.string().nullable() });
const BrandFollow = z.object({ following: z.boolean() });

export const releaseCalendarEndpoints = {
  'GET /releases': {
    summary: 'Releases from one KST day to another, both inclusive, by start. The default is this week',
    access: 'optional',
    query: PageQuery.extend({
      from: Day.optional(),
      to: Day.optional(),
      productId: Id.optional(),
      limit: z.coerce.number<number>().int().min(1).max(MAX_RELEASES_PER_PAGE).default(MAX_RELEASES_PER_PAGE),
    }),
    response: page(ReleaseEvent),
  },
  'GET /releases/:id': { summary: 'One release', access: 'optional', params: ById, response: ReleaseEvent },
  'GET /release-banners': {
    summary: 'The releases that staff chose for Home or, with none chosen, the next few',
    access: 'public',
    response: z.object({ items: z.array(ReleaseEvent) }),
  },
  'PUT /releases/:id/alert': {
    summary: 'Turn an alert on. `sentNow` is the reminder, if the start is under 30 minutes away',
    access: 'member',
    params: ById,
    response: z.object({ release: ReleaseEvent, sentNow: Reminder.nullable() }),
    refusals: ['release_over'],
  },
  'DELETE /releases/:id/alert': {
    summary: 'Turn an alert off',
    access: 'member',
    params: ById,
    response: z.object({ release: ReleaseEvent }),
  },
  'PUT /releases/:id/outcome': {
    summary: 'Mark a raffle as entered, won or lost, or clear the mark. Entering turns the alert on',
    access: 'member',
    params: ById,
    body: z.object({ outcome: z.enum(RAFFLE_OUTCOMES).nullable() }),
    response: ReleaseEvent,
    refusals: ['raffle_not_open'],
  },
  'GET /me/release-reminders': {
    summary: 'The soonest 60 reminders for a phone to schedule, worded in the language of Accept-Language',
    access: 'member',
    response: z.object({ now: Moment, items: z.array(Reminder) }),
  },
  'GET /me/release-calendar': {
    summary: 'The path of the private calendar subscription, if there is one',
    access: 'member',
    response: CalendarLink,
  },
  'PUT /me/release-calendar': {
    summary: 'Make a private calendar subscription, unless there is one',
    access: 'member',
    response: CalendarLink,
  },
  'DELETE /me/release-calendar': { summary: 'Revoke the calendar subscription', access: 'member' },
  'GET /calendars/:token/releases.ics': {
    summary: "One member's alerts as iCalendar. The token is the only credential",
    access: 'public',
    params: z.object({ token: z.string().max(200) }),
    download: 'text/calendar; charset=utf-8',
  },
  'GET /me/followed-brands': {
    summary: 'The brands whose new releases the caller is told of',
    access: 'member',
    query: PageQuery,
    response: page(ProductBrief.shape.brand),
  },
  'GET /me/followed-brands/:id': {
    summary: 'Whether the caller follows a brand',
    access: 'member',
    params: ById,
    response: BrandFollow,
  },
  'PUT /me/followed-brands/:id': {
    summary: 'Follow a brand, or stop',
    access: 'member',
    params: ById,
    body: BrandFollow,
    response: BrandFollow,
  },
} as const satisfies Endpoints;
