import { OPEN_TRADE_STATUSES, type TradeStatus } from '@hanjeong/rules';

export const countOpen = (counts: Record<TradeStatus, number>): number =>
  OPEN_TRADE_STATUSES.reduce((sum, status) => sum + counts[status], 0);
