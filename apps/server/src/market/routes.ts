import { ORDER_SIDES } from '@hanjeong/rules';
import { route } from '../platform/http/route.ts';
import { found } from '../platform/refusal.ts';
import { buyNow } from './buy-now.ts';
import { changePrice } from './change-price.ts';
import { cancelOrder } from './end-orders.ts';
import { listInBulk } from './list-in-bulk.ts';
import { placeAsk } from './place-ask.ts';
import { placeBid } from './place-bid.ts';
import { readOutlook, readOwnQuotes, readPriceLevels } from './read-book.ts';
import { listOrders, showOrder } from './read-orders.ts';
import { readProduct } from './read-product.ts';
import { sellNow } from './sell-now.ts';

export const routes = [
  route('GET /products/:id', async ({ ctx, params }) => found(await readProduct(ctx, params.id))),
  route('GET /products/:id/own-quotes', ({ ctx, params, user }) => readOwnQuotes(ctx, params.id, user.id)),
  route('GET /products/:id/outlook', ({ ctx, params, query }) => readOutlook(ctx, params.id, query)),
  route('POST /asks', ({ ctx, keyed, body }) => placeAsk(ctx, keyed, body)),
  route('POST /asks/bulk', ({ ctx, keyed, body }) => listInBulk(ctx, keyed, body)),
  route('POST /bids', ({ ctx, keyed, body }) => placeBid(ctx, keyed, body)),
  route('POST /trades', ({ ctx, keyed, body }) =>
    body.action === 'buy' ? buyNow(ctx, keyed, body) : sellNow(ctx, keyed, body),
  ),
  ...ORDER_SIDES.flatMap((side) => [
    route(`GET /products/:id/${side}s`, ({ ctx, params, query }) =>
      readPriceLevels(ctx, params.id, side, query),
    ),
    route(`GET /me/${side}s`, ({ ctx, user, query }) => listOrders(ctx, { userId: user.id, side }, query)),
    route(`GET /${side}s/:id`, ({ ctx, user, params }) =>
      showOrder(ctx, { ...params, userId: user.id, side }),
    ),
    route(`PATCH /${side}s/:id`, ({ ctx, keyed, params, body }) =>
      changePrice(ctx, keyed, { ...params, side }, body),
    ),
    route(`DELETE /${side}s/:id`, ({ ctx, user, params }) =>
      cancelOrder(ctx, { ...params, userId: user.id, side }),
    ),
  ]),
];
