import type { Trade } from '@hanjeong/contract';
import { queryClient } from '../../services/api';
import { refetchTrades } from './follow-trades';

/** Shows the answer of a write at once, and brings the lists up to date. */
export function showTrade(trade: Trade): void {
  queryClient.setQueryData(['GET /trades/:id', { params: { id: trade.id } }], trade);
  refetchTrades();
}
