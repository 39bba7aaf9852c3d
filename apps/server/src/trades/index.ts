import type { ServerModule } from '../platform/module.ts';

export { tradesDeletionBlockers } from './deletion.ts';
export { openTrade, type Match } from './open-trade.ts';
export { readTrade, type PresentedTrade } from './read-trade.ts';

export const tradesModule: ServerModule = {};
