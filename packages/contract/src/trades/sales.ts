import { CHART_PERIODS } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Moment, page, PageQuery, Size, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

export const Sale = z.object({ id: z.int(), size: z.string(), price: Won, tradedAt: Moment });
export type Sale = Wire<typeof Sale>;

export const Chart = z.object({
  /** The KST days that each point covers: 1, unless the history is longer than a year. */
  daysPerPoint: z.int(),
  /** Oldest first, and only where there were sales. `price` is their mean, to the nearest won. */
  points: z.array(z.object({ day: z.string(), price: Won, sales: z.int() })),
});
export type Chart = Wire<typeof Chart>;

export const saleEndpoints = {
  'GET /products/:id/sales': {
    summary: 'Sales of a product or of one size, newest first',
    access: 'public',
    params: ById,
    query: PageQuery.extend({ size: Size.optional() }),
    response: page(Sale),
  },
  'GET /products/:id/chart': {
    summary: 'The mean sale price by day, of a product or of one size',
    access: 'public',
    params: ById,
    query: z.object({ period: z.enum(CHART_PERIODS).default('3M'), size: Size.optional() }),
    response: Chart,
  },
} as const satisfies Endpoints;
