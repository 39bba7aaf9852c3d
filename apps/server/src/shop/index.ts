import type { ServerModule } from '../platform/module.ts';
import { refreshListings } from './refresh-listings.ts';

export { listingCard } from './listing-card.ts';

export const shopModule: ServerModule = {
  sweeps: [{ name: 'refresh listings', everyMs: 500, run: refreshListings }],
};
