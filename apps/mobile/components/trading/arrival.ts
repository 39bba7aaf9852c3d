import { addDays, kstDay, SECOND } from '@hanjeong/rules';
import { useIsFocused } from '@react-navigation/native';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { useRead } from '../../services/api';
import { useNow } from '../../services/server-time';
import { useOnline } from '../../stores/connection';

/** The promise moves at the nightly cut-off, also for a screen that was left open. */
const RENEW_EVERY = 20 * SECOND;

/** Words the day on which a stored item paid for now would arrive. */
export function useArrival(isFast: boolean): string | undefined {
  const t = useTradingText();
  const format = useFormat();
  const online = useOnline();
  const isFocused = useIsFocused();
  const tomorrow = addDays(kstDay(useNow(RENEW_EVERY)), 1);
  const { data } = useRead(
    'GET /fast-delivery',
    {},
    { enabled: isFast && isFocused, refetchInterval: RENEW_EVERY },
  );
  if (!isFast || !online || !data) return undefined;
  return t(data.promisedDate === tomorrow ? 'arrivesTomorrow' : 'arrives', {
    day: format.day(data.promisedDate),
  });
}
