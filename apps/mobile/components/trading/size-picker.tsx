import { useState } from 'react';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { useTradingText } from '../../locales/trading';
import { haptics } from '../../services/haptics';
import { usePricesAreLive } from '../../services/live-product';
import type { ProductFacts } from '../../stores/known-products';
import { useMySize } from '../../stores/my-size';
import { Button, Column, Inline, ProductLine, Text, TextButton } from '../kit';
import { Sheet } from '../kit/sheet';
import { FitSummary } from '../style/fit-summary';
import { PriceAge } from './price-age';
import { SizeCell } from './size-cell';
import { SizeGuide } from './size-guide';
import { useTakeableQuotes } from './takeable-quotes';
import { TONES, type TradeAction } from './trade-action';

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
  const mySize = useMySize(product.category, product.sizes);
  const [showingGuide, setShowingGuide] = useState(false);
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
      {action === 'buy' && <FitSummary productId={product.id} />}
      <Column gap="xs">
        <Inline>
          <Text variant="cardTitle" colour="secondary" grow>
            {t(showingGuide ? 'sizeGuide' : action === 'buy' ? 'lowestAsk' : 'highestBid')}
          </Text>
          {product.category === 'sneakers' && (
            <TextButton
              label={t(showingGuide ? 'backToSizes' : 'sizeGuide')}
              colour="blue"
              onPress={() => setShowingGuide(!showingGuide)}
            />
          )}
        </Inline>
        {showingGuide ? (
          <SizeGuide productName={product.name} size={chosen?.size} />
        ) : (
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
        )}
      </Column>
    </Sheet>
  );
}
