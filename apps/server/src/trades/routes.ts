import type { Context } from '../platform/context.ts';
import { route, type Caller } from '../platform/http/route.ts';
import { cancelAsStaff } from './cancel-as-staff.ts';
import { cancelPurchase } from './cancel-purchase.ts';
import { enterTracking } from './enter-tracking.ts';
import { exportSales } from './export-sales.ts';
import { countTrades, listTrades } from './list-trades.ts';
import { listSales, readChart } from './read-sales.ts';
import { readTrade } from './read-trade.ts';
import { receiveParcel } from './receive-parcel.ts';
import { recordInspection } from './record-inspection.ts';
import { markDelivered, shipToBuyer, shipToSeller } from './ship-parcel.ts';
import { countQueues, findTrades, listQueue, readAsStaff } from './staff-reads.ts';

/** Runs a staff action on a trade and answers with the trade as it then stands. */
const staffAction =
  <Body>(act: (ctx: Context, staffId: string, tradeId: string, body: Body) => Promise<void>) =>
  async ({ ctx, user, params, body }: { ctx: Context; user: Caller; params: { id: string }; body: Body }) => {
    await act(ctx, user.id, params.id, body);
    return readAsStaff(ctx, user, params.id);
  };

export const routes = [
  route('GET /products/:id/sales', ({ ctx, params, query }) => listSales(ctx, params.id, query)),
  route('GET /products/:id/chart', ({ ctx, params, query }) => readChart(ctx, params.id, query)),

  route('GET /trades', ({ ctx, user, query }) => listTrades(ctx, user.id, query)),
  route('GET /trades/:id', ({ ctx, user, params }) => readTrade(ctx, user.id, params.id)),
  route('GET /me/trade-counts', async ({ ctx, user }) => ({
    buyer: await countTrades(ctx, user.id, 'buyer'),
    seller: await countTrades(ctx, user.id, 'seller'),
  })),
  route('GET /me/sales.csv', ({ ctx, user, query, language }) =>
    exportSales(ctx, user.id, language, query.year),
  ),
  route('PUT /trades/:id/tracking', async ({ ctx, user, params, body }) => {
    await enterTracking(ctx, user.id, params.id, body);
    return readTrade(ctx, user.id, params.id);
  }),
  route('POST /trades/:id/cancel', async ({ ctx, user, params }) => {
    await cancelPurchase(ctx, user.id, params.id);
    return readTrade(ctx, user.id, params.id);
  }),

  route('GET /staff/trade-queues', ({ ctx }) => countQueues(ctx)),
  route('GET /staff/trade-queues/:queue', ({ ctx, user, params, query }) =>
    listQueue(ctx, user, params.queue, query),
  ),
  route('GET /staff/trades', ({ ctx, user, query }) => findTrades(ctx, user, query)),
  route('GET /staff/trades/:id', ({ ctx, user, params }) => readAsStaff(ctx, user, params.id)),
  route('POST /staff/trades/:id/receive', staffAction(receiveParcel)),
  route('POST /staff/trades/:id/inspection', staffAction(recordInspection)),
  route('POST /staff/trades/:id/ship', staffAction(shipToBuyer)),
  route('POST /staff/trades/:id/deliver', staffAction(markDelivered)),
  route('POST /staff/trades/:id/return', staffAction(shipToSeller)),
  route('POST /staff/trades/:id/cancel', staffAction(cancelAsStaff)),
];
