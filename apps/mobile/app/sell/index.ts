import type { Feature } from '../../services/navigation';

declare module '../../services/navigation' {
  interface Routes {
    Reprice: { side: 'bids' | 'asks'; orderId: string };
  }
}

export const sell: Feature = {
  screens: {
    Sell: { path: 'sell/:productId', load: () => import('./sell-screen'), membersOnly: true },
    Orders: { path: 'orders/:side', load: () => import('./orders-screen'), membersOnly: true },
    Reprice: { path: 'orders/:side/:orderId', load: () => import('./reprice-screen'), membersOnly: true },
  },
};
