import type { Feature } from '../../services/navigation';

declare module '../../services/navigation' {
  interface Routes {
    PriceTables: { productId: string; table?: string; size?: string };
  }
}

export const product: Feature = {
  screens: {
    Product: { path: 'products/:productId', load: () => import('./product-screen') },
    PriceTables: { path: 'products/:productId/prices', load: () => import('./price-tables-screen') },
  },
};
