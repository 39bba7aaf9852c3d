import type { Feature } from '../../services/navigation';
import type { FilterParams } from './filters';

declare module '../../services/navigation' {
  interface TabRoutes {
    /** `typing` opens it with the cursor in the search field. */
    Shop: (FilterParams & { typing?: 'yes' }) | undefined;
  }
  interface Routes {
    Brands: undefined;
    MySizes: undefined;
  }
}

export const shop: Feature = {
  tabs: { Shop: { path: 'shop', load: () => import('./shop-screen') } },
  screens: {
    Brands: { path: 'brands', load: () => import('./brands-screen') },
    Brand: { path: 'brands/:brandId', load: () => import('./brand-screen') },
    Category: { path: 'categories/:category', load: () => import('./category-screen') },
    Wishlist: { path: 'wishlist', load: () => import('./wishlist-screen'), membersOnly: true },
    MySizes: { path: 'my-sizes', load: () => import('./my-sizes-screen') },
  },
};
