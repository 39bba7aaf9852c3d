import { DAY } from '@hanjeong/rules';
import { route } from '../platform/http/route.ts';
import { once } from '../platform/idempotency.ts';
import { limitRate } from '../platform/rate-limit.ts';
import { cancelRequest, enterRequestTracking } from './change-request.ts';
import { readInventory, readUnit } from './read-inventory.ts';
import { readOwnRequest } from './read-requests.ts';
import { findRequests, readIntake, readPickList, readReturns } from './read-warehouse.ts';
import { requestStorage } from './request-storage.ts';
import { returnUnit } from './return-unit.ts';
import { sendUnitBack } from './send-unit-back.ts';
import { inspectUnit, markUnitMissing, receiveRequest } from './take-in.ts';

const REQUESTS_PER_DAY = 50;

export const routes = [
  route('POST /storage-requests', ({ ctx, user, body, keyed }) =>
    once(ctx, keyed, async (ctx) => {
      await limitRate(ctx, `storage request:${user.id}`, REQUESTS_PER_DAY, DAY);
      return requestStorage(ctx, user.id, body.items);
    }),
  ),
  route('GET /storage-requests/:id', ({ ctx, user, params }) => readOwnRequest(ctx, user.id, params.id)),
  route('PUT /storage-requests/:id/tracking', ({ ctx, user, params, body }) =>
    enterRequestTracking(ctx, user.id, params.id, body),
  ),
  route('POST /storage-requests/:id/cancel', ({ ctx, user, params }) =>
    cancelRequest(ctx, user.id, params.id),
  ),
  route('GET /storage-units', ({ ctx, user, query }) => readInventory(ctx, user.id, query)),
  route('GET /storage-units/:id', ({ ctx, user, params }) => readUnit(ctx, user.id, params.id)),
  route('POST /storage-units/:id/return', ({ ctx, keyed, params, body }) =>
    returnUnit(ctx, keyed, params.id, body),
  ),

  route('GET /staff/storage-requests', ({ ctx, query }) => findRequests(ctx, query)),
  route('GET /staff/storage-requests/:id', ({ ctx, params }) => readIntake(ctx, params.id)),
  route('POST /staff/storage-requests/:id/receive', ({ ctx, user, params }) =>
    receiveRequest(ctx, user.id, params.id),
  ),
  route('POST /staff/storage-units/:id/inspection', ({ ctx, user, params, body }) =>
    inspectUnit(ctx, user.id, params.id, body),
  ),
  route('POST /staff/storage-units/:id/missing', ({ ctx, user, params }) =>
    markUnitMissing(ctx, user.id, params.id),
  ),
  route('GET /staff/storage-returns', ({ ctx, query }) => readReturns(ctx, query)),
  route('POST /staff/storage-units/:id/send-back', ({ ctx, user, params, body }) =>
    sendUnitBack(ctx, user.id, params.id, body),
  ),
  route('GET /staff/pick-list', ({ ctx, query }) => readPickList(ctx, query)),
];
