import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { Card, Column, Text } from '../kit';

/** The price of Buy now or Sell now. */
export function InstantPrice({ label, price, hint }: { label: string; price: number; hint?: string }) {
  const format = useFormat();
  return (
    <Card>
      <Column>
        <Text colour="secondary">{label}</Text>
        <Text variant="bigPrice" figures aria-live="polite">
          {format.won(price)}
        </Text>
        {hint ? <Text colour="secondary">{hint}</Text> : null}
      </Column>
    </Card>
  );
}

export function OwnOrderSkipped({ price }: { price: number }) {
  const t = useTradingText();
  return (
    <Text variant="caption" colour="secondary">
      {t('ownSkipped', { price: useFormat().won(price) })}
    </Text>
  );
}
