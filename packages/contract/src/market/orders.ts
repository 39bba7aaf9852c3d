import {
  DEFAULT_EXPIRY_DAYS,
  EXPIRY_DAYS,
  MAX_BULK_ASKS,
  ORDER_CANCEL_REASONS,
  ORDER_SIDES,
  ORDER_STATUSES,
} from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Id, Moment, page, PageQuery, Price, ProductBrief, Size, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

/** A bid or an ask as its owner sees it. Relisting places a new one with the same fields. */
export const Order = z.object({
  id: Id,
  side: z.enum(ORDER_SIDES),
  productId: Id,
  product: ProductBrief,
  size: z.string(),
  price: Won,
  status: z.enum(ORDER_STATUSES),
  cancelReason: z.enum(ORDER_CANCEL_REASONS).nullable(),
  /** Someone is trading with it right now, so it cannot be changed or cancelled. */
  inCheckout: z.boolean(),
  tradeId: Id.nullable(),
  /** The quotes of its size now. */
  lowestAsk: Won.nullable(),
  highestBid: Won.nullable(),
  expiresInDays: z.int(),
  expiresAt: Moment,
  createdAt: Moment,
  // An ask's fields, null on a bid.
  sellerId: Id.nullable(),
  source: z.enum(['direct', 'storage']).nullable(),
  storageUnitId: Id.nullable(),
  // A bid's fields, null on an ask.
  buyerId: Id.nullable(),
  paymentAuthId: Id.nullable(),
  card: z.object({ brand: z.string(), last4: z.string() }).nullable(),
});
export type Order = Wire<typeof Order>;

export const BulkAskResult = z.object({
  storageUnitId: Id,
  outcome: z.enum([
    'listed',
    'repriced',
    'unchanged',
    'crosses_book',
    'crosses_own_order',
    'book_busy',
    'unavailable',
  ]),
  askId: Id.nullable(),
  /** The bid that this price would have met. Nothing was sold. */
  bidPrice: Won.nullable(),
});
export type BulkAskResult = Wire<typeof BulkAskResult>;

const ExpiryDays = z.literal(EXPIRY_DAYS);

/** The address and the card are the default ones unless named. */
export const OrderTerms = z.object({ productId: Id, size: Size, price: Price, addressId: Id.optional() });

const CROSSING = ['crosses_book', 'crosses_own_order', 'book_busy'] as const;
const PLACING = [...CROSSING, 'size_not_offered', 'trading_closed', 'address_needed'] as const;

const ownOrder = { access: 'member', params: ById, response: Order } as const;
const cancelling = { ...ownOrder, refusals: ['book_busy', 'wrong_state'] } as const;
const repricing = {
  ...ownOrder,
  keyed: true,
  /** `expiresInDays` counts from now; without it the expiry stays. */
  body: z.object({ price: Price, expiresInDays: ExpiryDays.optional() }),
} as const;
const ownOrders = {
  access: 'member',
  query: PageQuery.extend({ status: z.enum(ORDER_STATUSES).optional() }),
  response: page(Order).extend({ counts: z.record(z.enum(ORDER_STATUSES), z.int()) }),
} as const;

export const orderEndpoints = {
  'POST /asks': {
    summary: 'Place an ask, on an item to ship or on a stored unit',
    access: 'member',
    keyed: true,
    body: OrderTerms.extend({ expiresInDays: ExpiryDays, storageUnitId: Id.optional() }),
    response: Order,
    refusals: PLACING,
  },
  'POST /bids': {
    summary: 'Place a bid, with a hold on the card for its price and shipping',
    access: 'member',
    keyed: true,
    body: OrderTerms.extend({
      expiresInDays: ExpiryDays,
      noticeAccepted: z.literal(true),
      cardId: Id.optional(),
    }),
    response: Order,
    refusals: [...PLACING, 'card_needed', 'payment_declined'],
  },
  'POST /asks/bulk': {
    summary: 'List or reprice stored units, with a result for each row',
    access: 'member',
    keyed: true,
    body: z.object({
      items: z
        .array(z.object({ storageUnitId: Id.toLowerCase(), price: Price }))
        .min(1)
        .max(MAX_BULK_ASKS)
        .refine(
          (items) => new Set(items.map((item) => item.storageUnitId)).size === items.length,
          'must not name a unit twice',
        ),
      /** For new asks. A repriced one keeps its expiry. */
      expiresInDays: ExpiryDays.default(DEFAULT_EXPIRY_DAYS),
    }),
    response: z.object({ results: z.array(BulkAskResult) }),
    refusals: ['storage_sellers_only', 'address_needed'],
  },
  'GET /me/asks': { summary: 'The caller’s asks, newest first, with counts by status', ...ownOrders },
  'GET /me/bids': { summary: 'The caller’s bids, newest first, with counts by status', ...ownOrders },
  'GET /asks/:id': { summary: 'One of the caller’s asks', ...ownOrder },
  'GET /bids/:id': { summary: 'One of the caller’s bids', ...ownOrder },
  'PATCH /asks/:id': {
    summary: 'Change an ask’s price, which loses its place in line',
    ...repricing,
    refusals: [...CROSSING, 'wrong_state'],
  },
  'PATCH /bids/:id': {
    summary: 'Change a bid’s price, which loses its place in line. Raising it takes a new hold',
    ...repricing,
    refusals: [...CROSSING, 'wrong_state', 'payment_declined'],
  },
  'DELETE /asks/:id': { summary: 'Cancel an ask', ...cancelling },
  'DELETE /bids/:id': { summary: 'Cancel a bid and release its hold', ...cancelling },
} as const satisfies Endpoints;
