import { z } from 'zod';
import { Day, page, PageQuery, text } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

const ByDay = z.object({ day: Day });

export const holidayEndpoints = {
  'GET /fast-delivery': {
    summary: 'When a stored item paid for now would ship and arrive',
    access: 'public',
    response: z.object({ shipsOn: Day, promisedDate: Day }),
  },
  'GET /staff/holidays': {
    summary: 'The coming days without deliveries, and whether the table is about to run out',
    access: ['operations', 'inspector'],
    query: PageQuery,
    response: page(z.object({ id: Day, name: z.string() })).extend({
      lastDay: Day.nullable(),
      runningOut: z.boolean(),
    }),
  },
  'PUT /staff/holidays/:day': {
    summary: 'Add or rename a holiday',
    access: ['operations'],
    params: ByDay,
    body: z.object({ name: text(1, 50) }),
  },
  'DELETE /staff/holidays/:day': { summary: 'Remove a holiday', access: ['operations'], params: ByDay },
} as const satisfies Endpoints;
