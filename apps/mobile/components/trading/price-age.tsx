import { MINUTE } from '@hanjeong/rules';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { usePricesAreLive } from '../../services/live-product';
import { useNow } from '../../services/server-time';
import { useKnownProducts } from '../../stores/known-products';
import { Text } from '../kit';

function Age({ productId }: { productId: string }) {
  const t = useTradingText();
  const format = useFormat();
  const now = useNow(MINUTE / 2);
  const confirmedAt = useKnownProducts((known) => known[productId]?.confirmedAt);
  if (confirmedAt === undefined) return null;
  return (
    <Text variant="caption" colour="warning" align="center" confined>
      {t('pricesAsOf', { ago: format.ago(new Date(confirmedAt), now) })}
    </Text>
  );
}

/** Says how old the prices are, while they are not live. */
export function PriceAge({ productId }: { productId: string }) {
  return usePricesAreLive(productId) ? null : <Age productId={productId} />;
}
