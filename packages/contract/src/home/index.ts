import { z } from 'zod';
import { ById, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { ListingCard } from '../shop/index.ts';
import { drawingEndpoints } from './drawings.ts';
import { wishEndpoints } from './wishes.ts';

export { Wish } from './wishes.ts';

/** The last 7 days' sales against the 28 days before, size for size. */
export const Mover = z.object({ product: ListingCard, changePercent: z.number(), sales: z.int() });
export type Mover = Wire<typeof Mover>;

const Cards = z.array(ListingCard);

export const homeEndpoints = {
  'GET /home': {
    summary: 'The lists on Home',
    access: 'public',
    response: z.object({
      fast: Cards,
      rising: z.array(Mover),
      falling: z.array(Mover),
      belowRelease: Cards,
      popular: Cards,
    }),
  },
  'GET /products/:id/related': {
    summary: "A product's other colourways, and similar products",
    access: 'public',
    params: ById,
    response: z.object({ colourways: Cards, related: Cards }),
  },
  ...wishEndpoints,
  ...drawingEndpoints,
} as const satisfies Endpoints;
