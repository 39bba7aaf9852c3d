import type { Feature } from '../../services/navigation';
import { UnconfirmedRequests } from './unconfirmed-requests';

declare module '../../services/navigation' {
  interface Routes {
    /** It takes its order from Buy and never from a link, which could skip the inspection notice. */
    Payment: undefined;
  }
}

export const buy: Feature = {
  screens: {
    Buy: { path: 'buy/:productId', load: () => import('./buy-screen'), membersOnly: true },
    Payment: { path: 'payment', load: () => import('./payment-screen'), membersOnly: true },
  },
  Background: UnconfirmedRequests,
};
