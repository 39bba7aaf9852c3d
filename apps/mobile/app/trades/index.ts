import type { Feature } from '../../services/navigation';
import { FollowTrades } from './follow-trades';

export const trades: Feature = {
  screens: {
    Trades: { path: 'trades', load: () => import('./trades-screen'), membersOnly: true },
    Trade: { path: 'trades/:tradeId', load: () => import('./trade-screen'), membersOnly: true },
  },
  Background: FollowTrades,
};
