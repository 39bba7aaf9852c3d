import { isRefusal, type ApiError } from '@hanjeong/client';
import { DECLINE_REASONS } from '@hanjeong/rules';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { Notice } from '../kit';

export interface RefusedOrder {
  refusal: ApiError;
  /** The price that was sent. */
  price: number;
  fast?: boolean;
}

export function RefusalNotice({ refusal, price, fast }: RefusedOrder) {
  const t = useTradingText();
  const format = useFormat();
  if (isRefusal(refusal, 'price_changed')) {
    const prices = { old: format.won(price), price: format.won(refusal.data.price) };
    const text = t(
      refusal.data.price === null ? (fast ? 'fastGone' : 'priceGone') : 'priceChangedTo',
      prices,
    );
    return <Notice tone="danger" icon="swap-vertical" title={t('priceChanged')} text={text} />;
  }
  const reason = isRefusal(refusal, 'payment_declined') ? DECLINE_REASONS[refusal.data.reason] : undefined;
  return reason ? (
    <Notice tone="danger" icon="card" title={t('declined')} text={reason[format.language]} />
  ) : (
    <Notice tone="danger" title={t('refused')} text={format.error(refusal)} />
  );
}
