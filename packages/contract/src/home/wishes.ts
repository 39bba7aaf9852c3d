import { z } from 'zod';
import { ById, Id, Moment, page, PageQuery, Price, Size, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { ListingCard } from '../shop/index.ts';

/** A null `size` is any size. The product's prices are those of the size. */
export const Wish = z.object({
  id: Id,
  productId: Id,
  size: z.string().nullable(),
  targetPrice: Won.nullable(),
  product: ListingCard,
  archived: z.boolean(),
  createdAt: Moment,
});
export type Wish = Wire<typeof Wish>;

export const wishEndpoints = {
  'GET /me/wishes': {
    summary: 'The wishlist, newest first',
    access: 'member',
    query: PageQuery.extend({ productId: Id.optional() }),
    response: page(Wish),
  },
  'PUT /me/wishes': {
    summary: 'Wish for a product or one size of it, or change the target price of that wish',
    access: 'member',
    body: z.object({
      productId: Id,
      size: Size.nullable().default(null),
      targetPrice: Price.nullable().default(null),
    }),
    response: Wish,
    refusals: ['wishlist_full'],
  },
  'DELETE /me/wishes/:id': { summary: 'Remove a wish, if it is still there', access: 'member', params: ById },
} as const satisfies Endpoints;
