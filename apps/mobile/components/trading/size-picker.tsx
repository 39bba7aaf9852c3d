import type { Quote } from '@hanjeong/contract';
import { useState } from 'react';
import { RADIUS, SPACE, type Accent } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { useTradingText } from '../../locales/trading';
import { haptics } from '../../services/haptics';
import { usePricesAreLive } from '../../services/live-product';
import type { ProductFacts } from '../../stores/known-products';
import {
  Button,
  Column,
  FastBadge,
  Icon,
  Inline,
  ProductLine,
  Text,
  themedStyles,
  Touchable,
  useAppWidth,
  useColours,
} from '../kit';
import { Sheet } from '../kit/sheet';
import { PriceAge } from './price-age';
import { useTakeableQuotes } from './takeable-quotes';

export type TradeAction = 'buy' | 'sell';

export const TONES = { buy: 'orange', sell: 'green' } as const satisfies Record<TradeAction, Accent>;

const COLUMNS = 3;

interface CellProps {
  quote: Quote;
  action: TradeAction;
  chosen: boolean;
  isMine: boolean;
  onPress: () => void;
}

function SizeCell({ quote, action, chosen, isMine, onPress }: CellProps) {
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
    quote.size,
    priceText,
    fastPrice && `${t('fast')} ${format.won(fastPrice)}`,
    isMine && t('mySize'),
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
      <Text variant="cardTitle" align="center">
        {quote.size}
      </Text>
      <Text
        variant="caption"
        weight={price === null ? undefined : 'semibold'}
        colour={price === null ? 'secondary' : tone}
        align="center"
        figures
      >
        {priceText}
      </Text>
      {fastPrice !== null && fastPrice === price && <FastBadge />}
      {fastPrice !== null && fastPrice !== price && (
        <Inline wrap justify="center" style={styles.fastPrice}>
          <Icon name="flash" size={11} colour="blue" />
          <Text variant="badge" colour="blue" figures>
            {format.won(fastPrice)}
          </Text>
        </Inline>
      )}
    </Touchable>
  );
}

interface SizePickerProps {
  product: ProductFacts;
  /** `view` shows buying prices, takes a size at one tap, and offers all sizes. */
  mode: TradeAction | 'view';
  size: string | undefined;
  onPick: (size: string | undefined, fast?: boolean) => void;
  onClose: () => void;
}

export function SizePicker({ product, mode, size, onPick, onClose }: SizePickerProps) {
  const t = useTradingText();
  const productText = useProductText();
  const format = useFormat();
  const quotes = useTakeableQuotes(product.id);
  const isLive = usePricesAreLive(product.id);
  const mySize = undefined as string | undefined;
  const [tapped, setTapped] = useState<string>();
  const action = mode === 'view' ? 'buy' : mode;
  const chosen = quotes.find(
    (quote) => quote.size === (tapped ?? size ?? (mode === 'view' ? undefined : mySize)),
  );
  const price = (action === 'buy' ? chosen?.lowestAsk : chosen?.highestBid) ?? null;
  const dearerFast = action === 'buy' && chosen?.fastAsk !== price ? chosen?.fastAsk : null;

  const pick = (picked: string | undefined, fast?: boolean) => {
    onClose();
    onPick(picked, fast);
  };
  const tap = (next: string) => {
    haptics.tap();
    if (mode === 'view') pick(next);
    else setTapped(next);
  };

  const footer =
    mode === 'view' ? (
      <Button label={productText('allSizes')} tone="neutral" onPress={() => pick(undefined)} />
    ) : (
      <>
        <PriceAge productId={product.id} />
        <Inline align="stretch">
          {dearerFast ? (
            <Button
              label={t('fast')}
              detail={format.won(dearerFast)}
              tone="blue"
              grow
              disabled={!isLive}
              onPress={() => pick(chosen?.size, true)}
            />
          ) : null}
          <Button
            label={t(chosen ? 'continue' : 'chooseSize')}
            detail={chosen && [chosen.size, price && format.won(price)].filter(Boolean).join(' · ')}
            tone={TONES[action]}
            grow
            disabled={!chosen || !isLive}
            onPress={() => pick(chosen?.size)}
          />
        </Inline>
      </>
    );

  return (
    <Sheet title={t('chooseSize')} onClose={onClose} footer={footer}>
      <ProductLine product={product} photoSize={56} />
      <Column gap="s">
        <Text variant="cardTitle" colour="secondary">
          {t(action === 'buy' ? 'lowestAsk' : 'highestBid')}
        </Text>
        <Inline wrap align="stretch" role="radiogroup" aria-label={t('chooseSize')}>
          {quotes.map((quote) => (
            <SizeCell
              key={quote.size}
              quote={quote}
              action={action}
              chosen={quote === chosen}
              isMine={quote.size === mySize}
              onPress={() => tap(quote.size)}
            />
          ))}
        </Inline>
      </Column>
    </Sheet>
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
