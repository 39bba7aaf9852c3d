import { MAX_PRICE, PRICE_STEP, priceProblem, RECENT_SALES_DAYS, type OrderSide } from '@hanjeong/rules';
import { useState } from 'react';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { useRead } from '../../services/api';
import { useFollow } from '../../services/live-product';
import { useVersion } from '../../stores/known-products';
import { Column, Icon, Inline, Text, WonField } from '../kit';
import { usePriceProblem } from './price-problem';

export const isPrice = (price: number | null): price is number =>
  price !== null && priceProblem(price) === null;

/** A price from a link, if it is one. */
export const priceFromParam = (param: string | undefined): number | null =>
  isPrice(Number(param)) ? Number(param) : null;

interface Placing {
  side: OrderSide;
  productId: string;
  size: string;
  /** The order being repriced. */
  orderId?: string;
}

function Outlook({ productId, ...query }: Placing & { price: number }) {
  const t = useTradingText();
  const format = useFormat();
  const outlook = useRead(
    'GET /products/:id/outlook',
    { params: { id: productId }, query },
    { staleTime: 0 },
  );
  useFollow(useVersion(productId), outlook);
  if (!outlook.data) return null;
  const { placeInLine, recentSales, salesThatMeet } = outlook.data;
  const meets = query.side === 'bid' ? 'bidMeets' : 'askMeets';
  return (
    <Column gap="xs" aria-live="polite">
      <Inline>
        <Icon name="podium-outline" size={16} colour="blue" />
        <Text variant="cardTitle" colour="blue" grow>
          {placeInLine === 1 ? t('firstInLine') : t('placeInLine', { place: format.number(placeInLine) })}
        </Text>
      </Inline>
      <Inline>
        <Icon name="stats-chart-outline" size={16} colour="secondary" />
        <Text colour="secondary" grow>
          {t(recentSales > 0 ? meets : 'noRecentSales', {
            days: RECENT_SALES_DAYS,
            met: format.number(salesThatMeet),
            total: format.number(recentSales),
          })}
        </Text>
      </Inline>
    </Column>
  );
}

interface PriceEntryProps extends Placing {
  price: number | null;
  onChange: (price: number | null) => void;
  onDone?: () => void;
  /** The user has tried to go on, so a missing or half-typed price is now a fault. */
  submitted: boolean;
  /** Said in place of the outlook, for a price that would trade at once. */
  crossing?: string;
}

export function PriceEntry({ price, onChange, onDone, submitted, crossing, ...placing }: PriceEntryProps) {
  const t = useTradingText();
  const format = useFormat();
  const [typing, setTyping] = useState(false);
  const problem = usePriceProblem(price) ?? (submitted && price === null ? t('priceMissing') : null);
  const isFault = submitted || !typing || (price ?? 0) > MAX_PRICE;
  const finish = () => {
    setTyping(false);
    onDone?.();
  };
  return (
    <Column gap="m">
      <WonField
        large
        label={t(placing.side === 'bid' ? 'bidPrice' : 'askPrice')}
        value={price}
        onChange={onChange}
        onFocus={() => setTyping(true)}
        onBlur={finish}
        returnKeyType="done"
        hint={crossing ?? t('priceHint', { step: format.won(PRICE_STEP) })}
        error={isFault ? problem : null}
      />
      {isPrice(price) && !crossing && <Outlook {...placing} price={price} />}
    </Column>
  );
}
