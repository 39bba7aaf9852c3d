import { STAFF_ROLES } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Flag, Moment, page, PageQuery, text } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { User } from './sign-in.ts';

const Member = User.extend({ deletedAt: Moment.nullable() });

export const memberEndpoints = {
  'GET /staff/members': {
    summary: 'Members, newest first. `q` is an id, a phone number, or the start of a nickname or an email',
    access: ['operations', 'finance'],
    query: PageQuery.extend({ q: text(0, 254).optional(), staffOnly: Flag.optional() }),
    response: page(Member),
  },
  'GET /staff/members/:id': {
    summary: 'One member',
    access: ['operations', 'finance'],
    params: ById,
    response: Member,
  },
  'PUT /staff/members/:id/roles': {
    summary: "Replace a member's staff roles",
    access: ['admin'],
    params: ById,
    body: z.object({ roles: z.array(z.enum(STAFF_ROLES)).max(STAFF_ROLES.length) }),
    response: Member,
    refusals: ['last_admin', 'account_deleted'],
  },
} as const satisfies Endpoints;
