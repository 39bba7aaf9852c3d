import { HOUR, MINUTE } from '@hanjeong/rules';
import { route } from '../platform/http/route.ts';
import type { ServerModule } from '../platform/module.ts';
import { listBrands, readBrand } from './brands.ts';
import { countFacets } from './count-products.ts';
import { clearDemand, forgetOldSearches, listDemand, requestProduct } from './demand.ts';
import { listProducts } from './list-products.ts';
import { refreshListings } from './refresh-listings.ts';
import { refreshPopularity } from './refresh-popularity.ts';
import { suggest } from './suggest.ts';

export { listingCard } from './listing-card.ts';

export const shopModule: ServerModule = {
  sweeps: [
    { name: 'refresh listings', everyMs: 500, run: refreshListings },
    { name: 'refresh popularity', everyMs: 10 * MINUTE, run: refreshPopularity },
    { name: 'forget old searches', everyMs: HOUR, run: forgetOldSearches },
  ],
  routes: [
    route('GET /products', ({ ctx, query }) => listProducts(ctx, query)),
    route('GET /product-facets', ({ ctx, query }) => countFacets(ctx, query)),
    route('GET /search-suggestions', ({ ctx, query }) => suggest(ctx, query.q)),
    route('GET /brands', ({ ctx, query }) => listBrands(ctx, query)),
    route('GET /brands/:id', ({ ctx, params }) => readBrand(ctx, params.id)),
    route('POST /product-requests', ({ ctx, user, body }) => requestProduct(ctx, user.id, body.text)),
    route('GET /staff/demand', ({ ctx, query }) => listDemand(ctx, query)),
    route('DELETE /staff/demand/:id', ({ ctx, params }) => clearDemand(ctx, params.id)),
  ],
};
