import { z } from 'zod';
import { Id, Moment, page, PageQuery } from './common.ts';
import type { Endpoints } from './endpoint.ts';

export const Mode = z.enum(['demo', 'sandbox', 'live']);

export const platformEndpoints = {
  'GET /health': {
    summary: 'Whether the process is up, and its clock',
    access: 'public',
    response: z.object({ status: z.literal('ok'), now: Moment }),
  },
  'GET /ready': {
    summary: 'Whether the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ready') }),
  },
  'GET /site': {
    summary: 'The mode of this server and how to reach its operator',
    access: 'public',
    response: z.object({
      mode: Mode,
      publicUrl: z.string(),
      supportContact: z.string(),
      centreAddress: z.string(),
      warehouseAddress: z.string(),
    }),
  },
  'GET /requests/:key': {
    summary: 'What became of the request sent with this idempotency key',
    access: 'member',
    params: z.object({ key: z.string().max(200) }),
    response: z.discriminatedUnion('state', [
      z.object({ state: z.enum(['unknown', 'in_progress']) }),
      z.object({ state: z.literal('answered'), status: z.int(), body: z.unknown() }),
    ]),
  },
  'GET /staff/actions': {
    summary: 'The audit trail of what staff changed, newest first',
    access: ['admin'],
    query: PageQuery.extend({ subjectId: Id.optional() }),
    response: page(
      z.object({
        id: Id,
        staffNickname: z.string().nullable(),
        action: z.string(),
        subjectId: z.string().nullable(),
        details: z.unknown(),
        createdAt: Moment,
      }),
    ),
  },
} as const satisfies Endpoints;
