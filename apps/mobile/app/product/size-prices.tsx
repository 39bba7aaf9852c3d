import { useState } from 'react';
import { Band, Column, Inline, TextButton, themedStyles, Touchable } from '../../components/kit';
import { GUTTER, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { useTradingText } from '../../locales/trading';
import { useQuote, type ProductFacts } from '../../stores/known-products';
import { Cell } from './table';

const FOLDED_ROWS = 5;

interface RowProps {
  productId: string;
  size: string;
  chosen: boolean;
  onPress: () => void;
}

function SizeRow({ productId, size, chosen, onPress }: RowProps) {
  const t = useTradingText();
  const format = useFormat();
  const styles = useStyles();
  const quote = useQuote(productId, size);
  const [ask, bid] = [format.won(quote?.lowestAsk), format.won(quote?.highestBid)];
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={`${size}, ${ask} / ${bid} (${t('lowestAsk')} / ${t('highestBid')})`}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <Cell first weight="semibold">
        {size}
      </Cell>
      <Cell fast={Boolean(quote?.fastAsk) && quote?.fastAsk === quote?.lowestAsk}>{ask}</Cell>
      <Cell>{bid}</Cell>
    </Touchable>
  );
}

interface SizePricesProps {
  product: ProductFacts;
  size: string | undefined;
  onChoose: (size: string | undefined) => void;
}

/** Folded, it shows the sizes around the one chosen at first, or else the middle of the run. */
export function SizePrices({ product: { id, sizes }, size, onChoose }: SizePricesProps) {
  const t = useProductText();
  const trading = useTradingText();
  const styles = useStyles();
  const [unfolded, setUnfolded] = useState(false);
  const [centre] = useState(size ? sizes.indexOf(size) : Math.floor(sizes.length / 2));
  const canFold = sizes.length > FOLDED_ROWS + 2;
  const start = Math.max(0, Math.min(centre - Math.floor(FOLDED_ROWS / 2), sizes.length - FOLDED_ROWS));
  return (
    <Band bleed title={t('pricesBySize')}>
      <Column>
        <Inline style={styles.head}>
          <Cell first heading>
            {t('size')}
          </Cell>
          <Cell heading>{trading('lowestAsk')}</Cell>
          <Cell heading>{trading('highestBid')}</Cell>
        </Inline>
        {(unfolded || !canFold ? sizes : sizes.slice(start, start + FOLDED_ROWS)).map((one) => (
          <SizeRow
            key={one}
            productId={id}
            size={one}
            chosen={one === size}
            onPress={() => onChoose(one === size ? undefined : one)}
          />
        ))}
        {canFold && (
          <TextButton
            label={unfolded ? t('fewerSizes') : t('everySize', { count: sizes.length })}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
            style={styles.fold}
          />
        )}
      </Column>
    </Band>
  );
}

const useStyles = themedStyles((colours) => ({
  head: { paddingHorizontal: GUTTER, paddingBottom: SPACE.s },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
  chosen: { backgroundColor: colours.greenTint },
  fold: { marginBottom: -SPACE.l, borderTopWidth: 1, borderTopColor: colours.divider },
}));
