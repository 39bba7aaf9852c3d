import { z } from 'zod';
import { ById, Id, page, PageQuery, text, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { Verdict } from './inspection.ts';
import { Reason } from './payouts.ts';
import { ShippingAddress, TrackingInput, Trade } from './trade.ts';

export const TradeQueue = z.enum([
  'awaiting_shipment',
  'incoming',
  'overdue',
  'to_inspect',
  'to_ship',
  'to_deliver',
  'returns',
]);
export type TradeQueue = Wire<typeof TradeQueue>;

const Party = z.object({ id: Id, nickname: z.string() });

/** Both sides of a trade. Addresses are given to the operations role only. */
export const StaffTrade = Trade.omit({ role: true }).extend({
  buyer: Party,
  seller: Party,
  storageUnitId: Id.nullable(),
  returnAddress: ShippingAddress.nullable(),
});
export type StaffTrade = Wire<typeof StaffTrade>;

const readers = ['inspector', 'operations', 'finance'] as const;
const onTrade = { params: ById, response: StaffTrade, refusals: ['wrong_state', 'own_case'] } as const;

export const staffTradeEndpoints = {
  'GET /staff/trade-queues': {
    summary: 'How many trades wait in each queue',
    access: readers,
    response: z.record(TradeQueue, z.int()),
  },
  'GET /staff/trade-queues/:queue': {
    summary: 'The trades in a queue, longest waiting first',
    access: readers,
    params: z.object({ queue: TradeQueue }),
    query: PageQuery,
    response: page(StaffTrade),
  },
  'GET /staff/trades': {
    summary: 'Trades with a parcel or tracking number, or of one member, newest first',
    access: readers,
    query: PageQuery.extend({ number: text(1, 100).optional(), userId: Id.optional() }).refine(
      ({ number, userId }) => Boolean(number ?? userId),
      { path: ['number'], error: 'or userId is needed' },
    ),
    response: page(StaffTrade),
  },
  'GET /staff/trades/:id': {
    summary: 'A trade with both its sides',
    access: readers,
    params: ById,
    response: StaffTrade,
  },
  'POST /staff/trades/:id/receive': {
    ...onTrade,
    summary: 'Record that the parcel reached the centre. That of a cancelled trade joins the returns',
    access: ['inspector', 'operations'],
  },
  'POST /staff/trades/:id/inspection': {
    ...onTrade,
    summary: 'Record the verdict. A pass pays the seller out; a fail refunds the buyer in full',
    access: ['inspector'],
    body: Verdict,
    refusals: [...onTrade.refusals, 'verdict_incomplete', 'photo_unavailable'],
  },
  'POST /staff/trades/:id/ship': {
    ...onTrade,
    summary: 'Ship to the buyer from the centre or the warehouse, or correct that tracking',
    access: ['operations'],
    body: TrackingInput,
  },
  'POST /staff/trades/:id/deliver': {
    ...onTrade,
    summary: 'Record the delivery',
    access: ['operations'],
    refusals: [...onTrade.refusals, 'not_shipped'],
  },
  'POST /staff/trades/:id/return': {
    ...onTrade,
    summary: 'Ship the item back to its seller, or correct that tracking',
    access: ['operations'],
    body: TrackingInput,
  },
  'POST /staff/trades/:id/cancel': {
    ...onTrade,
    summary:
      'Cancel an undelivered trade with a full refund. With `ourFault` the seller is paid all the same',
    access: ['operations'],
    body: z
      .object({ reason: Reason, penalize: z.boolean().default(false), ourFault: z.boolean().default(false) })
      .refine(({ penalize, ourFault }) => !(penalize && ourFault), {
        path: ['penalize'],
        error: 'cannot go with ourFault',
      }),
    refusals: [...onTrade.refusals, 'not_shipped'],
  },
} as const satisfies Endpoints;
