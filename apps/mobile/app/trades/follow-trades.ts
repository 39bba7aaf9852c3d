import { useEffect } from 'react';
import { refetch } from '../../services/api';
import { socket, useLiveEvent } from '../../services/live';

export const refetchTrades = (): void =>
  void refetch(
    'GET /trades/:id',
    'GET /trades',
    'GET /me/trade-counts',
    'GET /me/selling',
    'GET /me/payouts',
    'GET /me/debts',
    'GET /me',
  );

/** Reloads what shows a trade when one changes, and after a reconnect, which may have missed a change. */
export function FollowTrades(): null {
  useLiveEvent('trade', refetchTrades);
  useEffect(() => {
    socket.io.on('reconnect', refetchTrades);
    return () => void socket.io.off('reconnect', refetchTrades);
  }, []);
  return null;
}
