import { MINUTE } from '@hanjeong/rules';
import { route } from '../platform/http/route.ts';
import type { ServerModule } from '../platform/module.ts';
import { rankPriceMoves } from './rank-price-moves.ts';
import { readHome } from './read-home.ts';
import { readRelated } from './read-related.ts';

export const homeModule: ServerModule = {
  sweeps: [{ name: 'rank price moves', everyMs: 10 * MINUTE, run: rankPriceMoves }],
  routes: [
    route('GET /home', ({ ctx }) => readHome(ctx)),
    route('GET /products/:id/related', ({ ctx, params }) => readRelated(ctx, params.id)),
  ],
};
