import { StyleSheet } from 'react-native';
import { Button, Inline } from '../../components/kit';
import { WishButton } from '../../components/shop/wish-button';
import { PriceAge } from '../../components/trading/price-age';
import { TONES, type TradeAction } from '../../components/trading/trade-action';
import { bestOf } from '../../components/trading/takeable-quotes';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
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
  const isLive = usePricesAreLive(product.id);
  const price = useKnownProducts(
    (known) => bestOf(known[product.id]?.quotes ?? [], size)[SIDES[action].price],
  );
  return (
    <Button
      label={t(action)}
      detail={price === null ? t(SIDES[action].without) : format.won(price)}
      tone={TONES[action]}
      grow
      disabled={!isLive || product.archived}
      onPress={() => onTrade(action)}
      style={styles.button}
    />
  );
}

export function TradeBar(props: TradeBarProps) {
  return (
    <>
      <PriceAge productId={props.product.id} />
      <Inline>
        <WishButton product={props.product} sizes={props.product.sizes} size={props.size} />
        <TradeButton {...props} action="buy" />
        <TradeButton {...props} action="sell" />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.xs } });
