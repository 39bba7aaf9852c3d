import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColours } from './theme';

export function usePullToRefresh(onRefresh?: () => Promise<unknown>) {
  const { green } = useColours();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const refresh = () => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={green} colors={[green]} />;
}
