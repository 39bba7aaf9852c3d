import { SECOND } from '@hanjeong/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRead } from '../../services/api';
import { useConnection, useOnline } from '../../stores/connection';
import { useHydrated } from '../../stores/device-store';
import { useLastHome } from '../../stores/last-home';

const PRICES_REFRESH_MS = 30 * SECOND;

/** Home's lists. While they cannot be read, the last ones stand in, and `staleSince` gives their time. */
export function useHome() {
  const { data, dataUpdatedAt, error, errorUpdatedAt, refetch } = useRead(
    'GET /home',
    {},
    { enabled: useIsFocused(), refetchInterval: PRICES_REFRESH_MS },
  );
  const canRemember = useHydrated(useLastHome);
  useEffect(() => {
    if (!data || !canRemember) return;
    const at = dataUpdatedAt + useConnection.getState().clockOffset;
    void useLastHome.setState({ last: { lists: data, at } });
  }, [data, dataUpdatedAt, canRemember]);

  const isCutOff = !useOnline() || errorUpdatedAt > dataUpdatedAt;
  const kept = useLastHome(({ last }) => (isCutOff ? last : null));
  return { data: data ?? kept?.lists, staleSince: kept?.at, error, refetch };
}
