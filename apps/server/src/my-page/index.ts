import { route } from '../platform/http/route.ts';
import type { ServerModule } from '../platform/module.ts';
import { readOverview } from './read-overview.ts';

export const myPageModule: ServerModule = {
  routes: [route('GET /me/overview', ({ ctx, user }) => readOverview(ctx, user.id))],
};
