import { HOUR, SHIP_WITHIN } from '@hanjeong/rules';
import { Column, Icon, Notice } from '../../components/kit';
import { useArrival } from '../../components/trading/arrival';
import { ChoiceCard } from '../../components/trading/choice-card';
import { InstantPrice } from '../../components/trading/instant-price';
import type { TakeableQuote } from '../../components/trading/takeable-quotes';
import { useBuyText } from '../../locales/buy';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';

interface DeliveryChoiceProps {
  quote: TakeableQuote;
  fast: boolean;
  onChange: (fast: boolean) => void;
}

/** The price of Buy now. There is a choice only when fast delivery costs more than the lowest ask. */
export function DeliveryChoice({ quote: { lowestAsk, fastAsk }, fast, onChange }: DeliveryChoiceProps) {
  const t = useBuyText();
  const trading = useTradingText();
  const format = useFormat();
  const arrival = useArrival(fastAsk !== null);
  const standardHint = t('standardHint', { hours: SHIP_WITHIN / HOUR });
  if (lowestAsk === null) return <Notice text={t('noAsks')} />;
  if (fastAsk === null)
    return <InstantPrice label={trading('lowestAsk')} price={lowestAsk} hint={standardHint} />;
  return (
    <Column gap="s" role="radiogroup" aria-label={t('shipping')}>
      {fastAsk !== lowestAsk && (
        <ChoiceCard
          title={t('standard')}
          value={format.won(lowestAsk)}
          hint={standardHint}
          tone="orange"
          chosen={!fast}
          onPress={() => onChange(false)}
        />
      )}
      <ChoiceCard
        title={trading('fast')}
        badge={<Icon name="flash" size={14} colour="blue" />}
        value={format.won(fastAsk)}
        hint={[arrival, t('fastHint')].filter(Boolean).join('\n')}
        tone="blue"
        chosen={fast}
        onPress={() => onChange(true)}
      />
    </Column>
  );
}
