import { MINUTE } from '@hanjeong/rules';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useNow } from '../../services/server-time';
import { Text } from '../kit';

/** The age of prices that are not live. `at` is by the server's clock. */
export function PricesAsOf({ at }: { at: number }) {
  const t = useCommonText();
  const format = useFormat();
  const now = useNow(MINUTE / 2);
  return (
    <Text variant="caption" colour="warning" align="center" confined>
      {t('pricesAsOf', { ago: format.ago(new Date(at), now) })}
    </Text>
  );
}
