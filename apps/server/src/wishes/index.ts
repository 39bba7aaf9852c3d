import { SECOND } from '@hanjeong/rules';
import { route } from '../platform/http/route.ts';
import type { ServerModule } from '../platform/module.ts';
import { announceReachedTargets } from './announce-reached-targets.ts';
import { listWishes } from './list-wishes.ts';
import { removeWish } from './remove-wishes.ts';
import { saveWish } from './save-wish.ts';

export { eraseWishesData } from './remove-wishes.ts';
export { saveWish } from './save-wish.ts';

export const wishesModule: ServerModule = {
  sweeps: [{ name: 'announce reached targets', everyMs: 5 * SECOND, run: announceReachedTargets }],
  routes: [
    route('GET /me/wishes', ({ ctx, user, query }) => listWishes(ctx, user.id, query)),
    route('PUT /me/wishes', ({ ctx, user, body }) => saveWish(ctx, user.id, body)),
    route('DELETE /me/wishes/:id', ({ ctx, user, params }) => removeWish(ctx, user.id, params.id)),
  ],
};
