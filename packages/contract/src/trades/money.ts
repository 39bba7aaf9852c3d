import { z } from 'zod';
import { Day, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

const Stuck = z.enum([
  'unsettled_charges',
  'late_refunds',
  'late_voids',
  'failed_payouts',
  'unverified_payouts',
  'unsettled_transfers',
]);

export const DayOfMoney = z.object({
  day: z.string(),
  /** What moved on that KST day. */
  moved: z.object({ charged: Won, refunded: Won, fees: Won, shipping: Won, paidOut: Won, losses: Won }),
  /** What stands now. `held` is buyers' money for trades not yet passed; `cardHolds` backs open bids. */
  standing: z.object({ held: Won, cardHolds: Won, refundsDue: Won, payoutsDue: Won, owedBySellers: Won }),
  stuck: z.array(z.object({ kind: Stuck, count: z.int(), amount: Won })),
});
export type DayOfMoney = Wire<typeof DayOfMoney>;

export const moneyEndpoints = {
  'GET /staff/money': {
    summary: 'The money of one day, today unless named, and anything stuck',
    access: ['finance'],
    query: z.object({ day: Day.optional() }),
    response: DayOfMoney,
  },
} as const satisfies Endpoints;
