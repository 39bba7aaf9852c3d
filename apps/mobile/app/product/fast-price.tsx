import { Column, FastBadge, Inline, Text, themedStyles } from '../../components/kit';
import { useArrival } from '../../components/trading/arrival';
import { bestOf } from '../../components/trading/takeable-quotes';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { useKnownProducts } from '../../stores/known-products';

export function FastPrice({ productId, size }: { productId: string; size: string | undefined }) {
  const t = useProductText();
  const format = useFormat();
  const styles = useStyles();
  const price = useKnownProducts((known) => bestOf(known[productId]?.quotes ?? [], size).fastAsk);
  const arrival = useArrival(price !== null);
  if (price === null) return null;
  return (
    <Column gap="xs" style={styles.panel}>
      <Inline wrap>
        <FastBadge />
        <Text variant="button" figures>
          {format.won(price)}
        </Text>
      </Inline>
      <Text colour="secondary">{[arrival, t('fastFrom')].filter(Boolean).join(' · ')}</Text>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  panel: { padding: SPACE.m, borderRadius: RADIUS.card, borderWidth: 1, borderColor: colours.divider },
}));
