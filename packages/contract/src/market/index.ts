import { z } from 'zod';
import { Id } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { Trade } from '../trades/index.ts';
import { orderEndpoints, OrderTerms } from './orders.ts';
import { quoteEndpoints } from './quotes.ts';

export { BulkAskResult, Order } from './orders.ts';
export { OwnQuote, PriceLevel, ProductDetail, Quote, type LiveQuotes } from './quotes.ts';

export const marketEndpoints = {
  ...quoteEndpoints,
  ...orderEndpoints,
  'POST /trades': {
    summary: 'Buy now or Sell now, at the price given or a better one',
    access: 'member',
    keyed: true,
    body: z.discriminatedUnion('action', [
      OrderTerms.extend({
        action: z.literal('buy'),
        noticeAccepted: z.literal(true),
        /** Only a stored unit may fill it. */
        fast: z.boolean().optional(),
        cardId: Id.optional(),
      }),
      OrderTerms.extend({
        action: z.literal('sell'),
        storageUnitId: Id.optional(),
        /** An ask of the caller's whose item this sells. It stays as it is unless the sale is made. */
        askId: Id.optional(),
      }),
    ]),
    response: Trade,
    refusals: [
      'price_changed',
      'payment_declined',
      'size_not_offered',
      'trading_closed',
      'address_needed',
      'card_needed',
      'book_busy',
      'wrong_state',
    ],
  },
} as const satisfies Endpoints;
