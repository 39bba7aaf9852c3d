import { STORAGE_REQUEST_STATUSES } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Day, Id, Moment, page, PageQuery, ProductBrief, text, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { Verdict } from '../trades/inspection.ts';
import { ShippingAddress, TrackingInput } from '../trades/trade.ts';
import { StorageRequest, UnitStatus } from './units.ts';

const Location = text(1, 30);

export const WarehouseUnit = z.object({
  id: Id,
  product: ProductBrief,
  size: z.string(),
  status: UnitStatus,
  location: z.string().nullable(),
});
export type WarehouseUnit = Wire<typeof WarehouseUnit>;

const Intake = StorageRequest.extend({ sellerNickname: z.string() });

const handlers = ['inspector', 'operations'] as const;
const onUnit = { params: ById, refusals: ['wrong_state', 'own_case'] } as const;

export const warehouseEndpoints = {
  'GET /staff/storage-requests': {
    summary: 'Storage requests with a label or tracking number, or else of a status, oldest first',
    access: handlers,
    query: PageQuery.extend({
      number: text(1, 100).optional(),
      status: z.enum(STORAGE_REQUEST_STATUSES).default('in_transit'),
    }),
    response: page(Intake),
  },
  'GET /staff/storage-requests/:id': {
    summary: 'A storage request with each of its units',
    access: handlers,
    params: ById,
    response: Intake.extend({ units: z.array(WarehouseUnit) }),
  },
  'POST /staff/storage-requests/:id/receive': {
    ...onUnit,
    summary: 'Record that the parcel reached the warehouse',
    access: handlers,
  },
  'POST /staff/storage-units/:id/inspection': {
    summary: 'Record the intake verdict. A pass shelves the unit at `location`; a fail sends it back',
    access: ['inspector'],
    params: ById,
    body: Verdict.extend({ location: Location.optional() }).refine(
      ({ result, location }) => result === 'fail' || Boolean(location),
      { path: ['location'], error: 'is needed for a pass' },
    ),
    refusals: [...onUnit.refusals, 'verdict_incomplete', 'photo_unavailable'],
  },
  'POST /staff/storage-units/:id/missing': {
    ...onUnit,
    summary: 'Record that an announced unit was not in the parcel',
    access: handlers,
  },
  'GET /staff/storage-returns': {
    summary: 'Rejected units and requested returns that are still to be sent, oldest first',
    access: ['operations'],
    query: PageQuery,
    response: page(WarehouseUnit.extend({ returnAddress: ShippingAddress.nullable() })),
  },
  'POST /staff/storage-units/:id/send-back': {
    ...onUnit,
    summary: 'Record the parcel that takes a unit back to its seller',
    access: ['operations'],
    body: TrackingInput,
  },
  'GET /staff/pick-list': {
    summary: 'Sold units that must leave the warehouse by today, in shelf order',
    access: ['operations'],
    query: PageQuery,
    response: page(
      z.object({
        id: Id,
        number: z.string(),
        product: ProductBrief,
        size: z.string(),
        location: z.string(),
        shipsOn: Day,
        address: ShippingAddress,
        createdAt: Moment,
      }),
    ),
  },
} as const satisfies Endpoints;
