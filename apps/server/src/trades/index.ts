import { SECOND } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { routes } from './routes.ts';
import { watchDeadlines } from './watch-deadlines.ts';

export { auditTrades } from './audit-trades.ts';
export { cancelPurchase } from './cancel-purchase.ts';
export { blankTradeAddresses, tradesDeletionBlockers } from './deletion.ts';
export { enterTracking } from './enter-tracking.ts';
export { countTrades, pageOfTrades } from './list-trades.ts';
export type { Match } from './insert-trade.ts';
export { openTrade } from './open-trade.ts';
export { readTrade, type PresentedTrade } from './read-trade.ts';
export { receiveParcel } from './receive-parcel.ts';
export { recordInspection } from './record-inspection.ts';
export { markDelivered, shipToBuyer } from './ship-parcel.ts';

export const tradesModule: ServerModule = {
  routes,
  sweeps: [{ name: 'watch shipping deadlines', everyMs: 5 * SECOND, run: watchDeadlines }],
};
