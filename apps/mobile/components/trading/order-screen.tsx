import { useState, type ReactNode } from 'react';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { useLiveProduct } from '../../services/live-product';
import { useProductText } from '../../locales/product';
import type { ProductFacts } from '../../stores/known-products';
import { EmptyState, Loaded, Screen } from '../kit';
import { OrderSubject } from './order-subject';
import { SizePicker } from './size-picker';
import type { TradeAction } from './trade-action';
import { useTakeableQuotes, type TakeableQuote } from './takeable-quotes';

export interface OrderFormProps {
  product: ProductFacts;
  quote: TakeableQuote;
  /** The card of the product and its size, for the top of the form. */
  subject: ReactNode;
}

interface OrderScreenProps {
  title: string;
  action: TradeAction;
  productId: string;
  size: string | undefined;
  onPickSize: (size: string | undefined, fast?: boolean) => void;
  children: (form: OrderFormProps) => ReactNode;
}

/** Brings Buy or Sell to the point where it has a live product and a size, and then shows its form. */
export function OrderScreen({ title, action, productId, size, onPickSize, children }: OrderScreenProps) {
  const t = useTradingText();
  const productText = useProductText();
  const format = useFormat();
  const live = useLiveProduct(productId);
  const quotes = useTakeableQuotes(productId);
  const [picking, setPicking] = useState<boolean>();
  const product = live.data;
  const quote = quotes.length === 1 ? quotes[0] : quotes.find((one) => one.size === size);

  if (!product || product.archived) {
    return (
      <Screen title={title} layout="bleed">
        <Loaded query={live}>
          {(closed) => (
            <EmptyState icon="archive-outline" title={format.name(closed)} hint={productText('archived')} />
          )}
        </Loaded>
      </Screen>
    );
  }
  const openPicker = () => setPicking(true);
  return (
    <>
      {quote ? (
        children({
          product,
          quote,
          subject: (
            <OrderSubject
              product={product}
              quote={quote}
              onChangeSize={quotes.length > 1 ? openPicker : undefined}
            />
          ),
        })
      ) : (
        <Screen title={title} layout="bleed">
          <EmptyState
            icon="resize-outline"
            title={format.name(product)}
            hint={t('chooseSizeHint')}
            action={{ label: t('chooseSize'), onPress: openPicker }}
          />
        </Screen>
      )}
      {(picking ?? !quote) && (
        <SizePicker
          product={product}
          mode={action}
          size={quote?.size}
          onPick={onPickSize}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
