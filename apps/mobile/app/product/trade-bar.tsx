import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button, Inline, Text, useAppWidth } from '../../components/kit';
import { WishButton } from '../../components/shop/wish-button';
import { PriceAge } from '../../components/trading/price-age';
import { TONES, type TradeAction } from '../../components/trading/trade-action';
import { bestOf } from '../../components/trading/takeable-quotes';
import { GUTTER, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { useTradingText } from '../../locales/trading';
import { usePricesAreLive } from '../../services/live-product';
import { useKnownProducts, type ProductFacts } from '../../stores/known-products';

interface TradeBarProps {
  product: ProductFacts;
  size: string | undefined;
  onTrade: (action: TradeAction) => void;
}

const SIDES = {
  buy: { price: 'lowestAsk', without: 'placeBid' },
  sell: { price: 'highestBid', without: 'placeAsk' },
} as const;

function TradeButton({ product, size, action, onTrade }: TradeBarProps & { action: TradeAction }) {
  const t = useTradingText();
  const format = useFormat();
  const width = (useAppWidth() - 2 * GUTTER - TOUCH_TARGET) / 2 - SPACE.s;
  const isLive = usePricesAreLive(product.id);
  const price = useKnownProducts(
    (known) => bestOf(known[product.id]?.quotes ?? [], size)[SIDES[action].price],
  );
  return (
    <Button
      label={t(action)}
      detail={price === null ? t(SIDES[action].without) : format.won(price)}
      detailWithin={width - 2 * SPACE.xs}
      tone={TONES[action]}
      grow
      disabled={!isLive || product.archived}
      onPress={() => onTrade(action)}
      style={styles.button}
    />
  );
}

/** One size's book never crosses, but the best prices of two sizes can, which would read as a sure profit. */
function CrossedSizes({ productId }: { productId: string }) {
  const t = useProductText();
  const sizes = useKnownProducts(
    useShallow((known) => {
      const quotes = known[productId]?.quotes ?? [];
      const { lowestAsk, highestBid } = bestOf(quotes, undefined);
      if (lowestAsk === null || highestBid === null || highestBid < lowestAsk) return undefined;
      return {
        buy: quotes.find((quote) => quote.lowestAsk === lowestAsk)?.size ?? '',
        sell: quotes.find((quote) => quote.highestBid === highestBid)?.size ?? '',
      };
    }),
  );
  if (!sizes) return null;
  return (
    <Text variant="caption" colour="secondary" align="center" confined>
      {t('crossedSizes', sizes)}
    </Text>
  );
}

export function TradeBar(props: TradeBarProps) {
  return (
    <>
      <PriceAge productId={props.product.id} />
      {props.size === undefined && <CrossedSizes productId={props.product.id} />}
      <Inline>
        <WishButton product={props.product} sizes={props.product.sizes} size={props.size} />
        <TradeButton {...props} action="buy" />
        <TradeButton {...props} action="sell" />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.xs } });
