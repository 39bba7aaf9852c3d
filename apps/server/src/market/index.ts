import { MINUTE, SECOND } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { cancelArchivedOrders, cancelBannedAsks, expireOrders } from './end-orders.ts';
import { followSales } from './last-sales.ts';
import { serveQuotes } from './live-quotes.ts';
import { renewHolds } from './renew-holds.ts';
import { routes } from './routes.ts';
import { settleCheckouts } from './settle-checkouts.ts';

export { auditMarket } from './audit-market.ts';
export { openBooks, requote } from './books.ts';
export { buyNow } from './buy-now.ts';
export { cancelOrdersOf, lockBooksOf, marketDeletionBlockers } from './close-account.ts';
export { cancelOrder } from './end-orders.ts';
export { followSales } from './last-sales.ts';
export { listInBulk } from './list-in-bulk.ts';
export { watchedProductIds } from './live-quotes.ts';
export { placeAsk } from './place-ask.ts';
export { placeBid } from './place-bid.ts';
export { sellNow } from './sell-now.ts';

export const marketModule: ServerModule = {
  routes,
  live: serveQuotes,
  sweeps: [
    { name: 'settle checkouts', everyMs: SECOND, run: settleCheckouts },
    { name: 'expire orders', everyMs: 2 * SECOND, run: expireOrders },
    { name: 'cancel banned sellers’ asks', everyMs: 3 * SECOND, run: cancelBannedAsks },
    { name: 'cancel archived products’ orders', everyMs: 5 * SECOND, run: cancelArchivedOrders },
    { name: 'follow sales', everyMs: SECOND, run: followSales },
    { name: 'renew holds', everyMs: MINUTE, run: renewHolds },
  ],
};
