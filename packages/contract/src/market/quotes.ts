import { ORDER_SIDES } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Id, Moment, page, PageQuery, Price, ProductBrief, Size, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

const BestPrices = z.object({
  size: z.string(),
  lowestAsk: Won.nullable(),
  /** The lowest ask on a stored unit. It is never below `lowestAsk`. */
  fastAsk: Won.nullable(),
  highestBid: Won.nullable(),
});

export const Quote = BestPrices.extend({
  lastSale: Won.nullable(),
  /** The latest among the sizes is the product's last sale. */
  lastSaleAt: Moment.nullable(),
  /** Against the previous sale of this size, in won and in percent. */
  change: Won.nullable(),
  changePercent: z.number().nullable(),
});
export type Quote = Wire<typeof Quote>;

export const ProductDetail = ProductBrief.extend({
  brandId: Id,
  modelNumbers: z.array(z.string()),
  releasePrice: Won.nullable(),
  releaseDate: z.string().nullable(),
  /** Never empty: a product without a photo has its category's drawing. */
  imageUrls: z.array(z.string()),
  sizes: z.array(z.string()),
  facts: z.record(z.string(), z.string()),
  archived: z.boolean(),
  /** Rises with every change to this product's orders or sales. */
  version: z.int(),
  /** One for each size, in the order of `sizes`. */
  quotes: z.array(Quote),
});
export type ProductDetail = Wire<typeof ProductDetail>;

export interface LiveQuotes {
  productId: string;
  version: number;
  quotes: Quote[];
}

export const PriceLevel = z.object({ size: z.string(), price: Won, quantity: z.int(), fast: z.boolean() });
export type PriceLevel = Wire<typeof PriceLevel>;

export const OwnQuote = BestPrices.extend({ ownLowestAsk: Won.nullable(), ownHighestBid: Won.nullable() });
export type OwnQuote = Wire<typeof OwnQuote>;

declare module '../live.ts' {
  interface ServerEvents {
    /** A snapshot after each `watch`, then every change. Drop one whose version is below the one shown. */
    quotes: (quotes: LiveQuotes) => void;
  }
  interface ClientEvents {
    /** A connection watches at most 20 products; one more ends its oldest watch. */
    watch: (request: { productId: string }) => void;
    unwatch: (request: { productId: string }) => void;
  }
}

const priceLevels = {
  access: 'public',
  params: ById,
  query: PageQuery.extend({ size: Size.optional() }),
  response: page(PriceLevel),
} as const;

export const quoteEndpoints = {
  'GET /products/:id': {
    summary: 'A product with the quotes of every size',
    access: 'public',
    params: ById,
    response: ProductDetail,
  },
  'GET /products/:id/asks': { summary: 'Open asks by price and size, lowest first', ...priceLevels },
  'GET /products/:id/bids': { summary: 'Open bids by price and size, highest first', ...priceLevels },
  'GET /products/:id/own-quotes': {
    summary:
      'For each size where the caller has open orders: the prices with those skipped, and their own best',
    access: 'member',
    params: ById,
    response: z.object({ quotes: z.array(OwnQuote) }),
  },
  'GET /products/:id/outlook': {
    summary:
      'Where an order at this price would stand, and how many of the last 30 days’ sales would have met it',
    access: 'public',
    params: ById,
    query: z.object({
      side: z.enum(ORDER_SIDES),
      size: Size,
      price: z.coerce.number<number>().pipe(Price),
      /** The order being repriced, which does not stand in its own way. */
      orderId: Id.optional(),
    }),
    response: z.object({ placeInLine: z.int(), recentSales: z.int(), salesThatMeet: z.int() }),
    refusals: ['size_not_offered', 'trading_closed'],
  },
} as const satisfies Endpoints;
