import type { Quote } from '@hanjeong/contract';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { FastBadge, Icon, Inline, Text, themedStyles, Touchable, useAppWidth, useColours } from '../kit';
import { TONES, type TradeAction } from './trade-action';

const COLUMNS = 3;

interface CellProps {
  quote: Quote;
  action: TradeAction;
  chosen: boolean;
  isMine: boolean;
  onPress: () => void;
}

export function SizeCell({ quote, action, chosen, isMine, onPress }: CellProps) {
  const t = useTradingText();
  const format = useFormat();
  const styles = useStyles();
  const colours = useColours();
  const width = Math.floor((useAppWidth() - 2 * SPACE.l - (COLUMNS - 1) * SPACE.s) / COLUMNS);
  const tone = TONES[action];
  const price = action === 'buy' ? quote.lowestAsk : quote.highestBid;
  const fastPrice = action === 'buy' ? quote.fastAsk : null;
  const priceText = price === null ? t(action === 'buy' ? 'placeBid' : 'placeAsk') : format.won(price);
  const spoken = [
    isMine && t('mySize'),
    quote.size,
    (fastPrice === null || fastPrice !== price) && priceText,
    fastPrice !== null && `${format.won(fastPrice)} (${t('fast')})`,
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        { width },
        chosen && { borderColor: colours[tone], backgroundColor: colours[`${tone}Tint`] },
      ]}
    >
      {isMine && (
        <Text variant="badge" colour="secondary">
          {t('mySize')}
        </Text>
      )}
      <Text variant="cardTitle" align="center" within={width - SPACE.s}>
        {quote.size}
      </Text>
      <Text
        variant="caption"
        weight={price === null ? undefined : 'semibold'}
        colour={price === null ? 'secondary' : tone}
        align="center"
        figures
        within={width - SPACE.s}
      >
        {priceText}
      </Text>
      {fastPrice !== null && fastPrice === price && <FastBadge />}
      {fastPrice !== null && fastPrice !== price && (
        <Inline wrap justify="center" style={styles.fastPrice}>
          <Icon name="flash" size={11} colour="blue" />
          <Text variant="badge" colour="blue" figures within={width - SPACE.xxl}>
            {format.won(fastPrice)}
          </Text>
        </Inline>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  cell: {
    minHeight: 64,
    paddingVertical: SPACE.s,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.divider,
  },
  fastPrice: {
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colours.blueTint,
  },
}));
