import type { Endpoints } from '../endpoint.ts';
import { moneyEndpoints } from './money.ts';
import { payoutEndpoints } from './payouts.ts';
import { saleEndpoints } from './sales.ts';
import { staffTradeEndpoints } from './staff.ts';
import { memberTradeEndpoints } from './trade.ts';

export * from './inspection.ts';
export { DayOfMoney } from './money.ts';
export { Payout, PayoutAccount, PayoutBatch, SellerStanding } from './payouts.ts';
export { Chart, Sale } from './sales.ts';
export { StaffTrade, TradeQueue } from './staff.ts';
export { Trade, TradeRole, TrackingInput } from './trade.ts';

export const tradeEndpoints = {
  ...memberTradeEndpoints,
  ...saleEndpoints,
  ...payoutEndpoints,
  ...staffTradeEndpoints,
  ...moneyEndpoints,
} as const satisfies Endpoints;
