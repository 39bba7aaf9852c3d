import {
  CANCEL_CAUSES,
  CARRIER_CODES,
  cleanTrackingNumber,
  isTrackingNumber,
  PAYOUT_STATUSES,
  TRADE_STATUSES,
} from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Id, Moment, page, PageQuery, ProductBrief, repeated, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { Inspection } from './inspection.ts';

declare module '../live.ts' {
  interface ServerEvents {
    /** One of the signed-in user's trades was opened or changed. */
    trade: (change: { tradeId: string }) => void;
  }
}

const Status = z.enum(TRADE_STATUSES);
const Carrier = z.enum(CARRIER_CODES);

export const TradeRole = z.enum(['buyer', 'seller']);
export type TradeRole = Wire<typeof TradeRole>;

export const TrackingInput = z.object({
  carrier: Carrier,
  number: z
    .string()
    .max(100)
    .overwrite(cleanTrackingNumber)
    .refine(isTrackingNumber, 'must be 1 to 40 letters and digits'),
});
export type TrackingInput = Wire<typeof TrackingInput>;

export const ShippingAddress = z.object({
  recipient: z.string(),
  phone: z.string(),
  postcode: z.string(),
  line1: z.string(),
  line2: z.string(),
});

/** Each side gets null for the other's address, money and tracking; a carrier's page would show who they are. */
export const Trade = z.object({
  id: Id,
  /** Written on the parcel, and quoted to support. */
  number: z.string(),
  role: TradeRole,
  status: Status,
  productId: Id,
  product: ProductBrief,
  size: z.string(),
  askId: Id.nullable(),
  bidId: Id.nullable(),
  price: Won,
  buyerFee: Won,
  sellerFee: Won,
  /** In thousandths. */
  sellerRate: z.int(),
  shippingFee: Won,
  fastDelivery: z.boolean(),
  shipsOn: z.string().nullable(),
  promisedDate: z.string().nullable(),
  sellerShipDeadline: Moment.nullable(),
  inspection: Inspection.nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  cancelReason: z.string().nullable(),

  addressId: Id.nullable(),
  address: ShippingAddress.nullable(),
  outboundCarrier: Carrier.nullable(),
  outboundTracking: z.string().nullable(),
  refund: Won.nullable(),

  inboundCarrier: Carrier.nullable(),
  inboundTracking: z.string().nullable(),
  storageFee: Won.nullable(),
  payout: z.object({ amount: Won, owedDeducted: Won, status: z.enum(PAYOUT_STATUSES) }).nullable(),
  penalized: z.boolean().nullable(),
  returnStatus: z.enum(['due', 'shipped']).nullable(),
  returnCarrier: Carrier.nullable(),
  returnTracking: z.string().nullable(),

  createdAt: Moment,
  trackedAt: Moment.nullable(),
  receivedAt: Moment.nullable(),
  shippedAt: Moment.nullable(),
  /** When it was delivered, failed or was cancelled. */
  endedAt: Moment.nullable(),
  updatedAt: Moment,
});
export type Trade = Wire<typeof Trade>;

const StatusCounts = z.record(Status, z.int());

export const memberTradeEndpoints = {
  'GET /trades': {
    summary: 'Your purchases or sales, newest first',
    access: 'member',
    query: PageQuery.extend({ role: TradeRole.default('buyer'), status: repeated(Status).optional() }),
    response: page(Trade),
  },
  'GET /me/trade-counts': {
    summary: 'How many of your purchases and sales have each status',
    access: 'member',
    response: z.object({ buyer: StatusCounts, seller: StatusCounts }),
  },
  'GET /trades/:id': { summary: 'One of your trades', access: 'member', params: ById, response: Trade },
  'PUT /trades/:id/tracking': {
    summary:
      'As the seller, enter the tracking of the parcel to the centre, or correct it until it is received',
    access: 'member',
    params: ById,
    body: TrackingInput,
    response: Trade,
    refusals: ['deadline_passed', 'wrong_state'],
  },
  'POST /trades/:id/cancel': {
    summary: 'As the buyer, cancel before the seller ships, for a 5% fee. Repeating it changes nothing',
    access: 'member',
    params: ById,
    response: Trade,
    refusals: ['wrong_state'],
  },
  'GET /me/sales.csv': {
    summary: 'Your sales of one year with their fees and payouts; this year unless named',
    access: 'member',
    query: z.object({ year: z.coerce.number<number>().int().min(2000).max(2199).optional() }),
    download: 'text/csv; charset=utf-8',
  },
} as const satisfies Endpoints;
