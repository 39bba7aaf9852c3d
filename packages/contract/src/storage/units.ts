import {
  MAX_REQUEST_LINES,
  MAX_REQUEST_UNITS,
  STORAGE_REQUEST_STATUSES,
  UNIT_STATUSES,
} from '@hanjeong/rules';
import { z } from 'zod';
import {
  ById,
  Id,
  Moment,
  page,
  PageQuery,
  ProductBrief,
  repeated,
  Size,
  Won,
  type Wire,
} from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { Inspection } from '../trades/inspection.ts';
import { TrackingInput } from '../trades/trade.ts';

export const UnitStatus = z.enum(UNIT_STATUSES);

export const StorageUnit = z.object({
  id: Id,
  requestId: Id,
  sellerId: Id,
  productId: Id,
  product: ProductBrief,
  size: z.string(),
  status: UnitStatus,
  storedAt: Moment.nullable(),
  freeUntil: Moment.nullable(),
  daysStored: z.int(),
  freeDaysLeft: z.int(),
  accruedFee: Won,
  ask: z.object({ id: Id, price: Won }).nullable(),
  lowestAsk: Won.nullable(),
  highestBid: Won.nullable(),
  lastSale: Won.nullable(),
  returnCarrier: TrackingInput.shape.carrier.nullable(),
  returnTrackingNumber: z.string().nullable(),
});
export type StorageUnit = Wire<typeof StorageUnit>;

export const StorageRequest = z.object({
  id: Id,
  label: z.string(),
  status: z.enum(STORAGE_REQUEST_STATUSES),
  carrier: TrackingInput.shape.carrier.nullable(),
  trackingNumber: z.string().nullable(),
  items: z.array(z.object({ product: ProductBrief, size: z.string(), quantity: z.int() })),
  lapsesAt: Moment,
  createdAt: Moment,
});
export type StorageRequest = Wire<typeof StorageRequest>;

export const unitEndpoints = {
  'POST /storage-requests': {
    summary: 'Announce items for the warehouse, and get a label number',
    access: 'member',
    keyed: true,
    body: z.object({
      items: z
        .array(z.object({ productId: Id, size: Size, quantity: z.int().min(1).max(MAX_REQUEST_UNITS) }))
        .min(1)
        .max(MAX_REQUEST_LINES)
        .refine(
          (items) => items.reduce((sum, { quantity }) => sum + quantity, 0) <= MAX_REQUEST_UNITS,
          `must be at most ${MAX_REQUEST_UNITS} units in all`,
        ),
    }),
    response: StorageRequest,
    refusals: ['address_needed', 'size_not_offered', 'trading_closed', 'selling_banned'],
  },
  'GET /storage-requests/:id': {
    summary: "One of the user's storage requests",
    access: 'member',
    params: ById,
    response: StorageRequest,
  },
  'POST /storage-requests/:id/cancel': {
    summary: 'Cancel a request that has not shipped',
    access: 'member',
    params: ById,
    response: StorageRequest,
  },
  'GET /storage-units': {
    summary: "The user's units, newest first, with totals over all of them",
    access: 'member',
    query: PageQuery.extend({
      status: repeated(UnitStatus).optional(),
      productId: Id.optional(),
      size: Size.optional(),
    }),
    response: page(StorageUnit).extend({ counts: z.partialRecord(UnitStatus, z.int()), accruedFee: Won }),
  },
  'PUT /storage-requests/:id/tracking': {
    summary: 'Enter the tracking of the parcel to the warehouse, or correct it until it is received',
    access: 'member',
    params: ById,
    body: TrackingInput,
    response: StorageRequest,
  },
  'GET /storage-units/:id': {
    summary: 'One of the user’s units, with its intake inspection',
    access: 'member',
    params: ById,
    response: StorageUnit.extend({ inspection: Inspection.nullable() }),
  },
  'POST /storage-units/:id/return': {
    summary: 'Have a stored unit sent back. `amount` is the fee and shipping that the user saw',
    access: 'member',
    keyed: true,
    params: ById,
    body: z.object({ amount: Won.min(0), cardId: Id.optional(), addressId: Id.optional() }),
    response: z.object({ id: Id, charged: Won }),
    refusals: ['unit_unavailable', 'return_fee_changed', 'address_needed', 'card_needed', 'payment_declined'],
  },
} as const satisfies Endpoints;
