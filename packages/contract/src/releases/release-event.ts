import { DRAW_TYPES, RAFFLE_OUTCOMES, RELEASE_STATUSES } from '@hanjeong/rules';
import { z } from 'zod';
import { Id, ProductBrief, Won, type Wire } from '../common.ts';

/** Already ISO 8601 on the server, since a week's list writes hundreds of them. */
const IsoMoment = z.string().meta({ format: 'date-time' });

export const ReleaseEvent = z.object({
  id: Id,
  productId: Id,
  product: ProductBrief,
  collaboration: z.boolean(),
  retailerName: z.string(),
  drawType: z.enum(DRAW_TYPES),
  status: z.enum(RELEASE_STATUSES),
  /** In KST. */
  day: z.string().meta({ format: 'date' }),
  /** Null while only the day is announced. */
  startsAt: IsoMoment.nullable(),
  closesAt: IsoMoment.nullable(),
  resultsAt: IsoMoment.nullable(),
  url: z.string().nullable(),
  publishedAt: IsoMoment.nullable(),
  /** When its times last changed, and where it started before. */
  moved: z.object({ at: IsoMoment, day: z.string(), startsAt: IsoMoment.nullable() }).nullable(),
  releasePrice: Won.nullable(),
  lowestAsk: Won.nullable(),
  highestBid: Won.nullable(),
  alertCount: z.int(),
  /** The caller's own. False and null for a guest. */
  alert: z.boolean(),
  outcome: z.enum(RAFFLE_OUTCOMES).nullable(),
});
export type ReleaseEvent = Wire<typeof ReleaseEvent>;
