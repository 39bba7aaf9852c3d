import type { Mover } from '@hanjeong/contract';
import { useState } from 'react';
import { Band, ChangeBadge, Inline, ProductLine, Segmented, Text } from '../../components/kit';
import { useOpenProduct } from '../../components/shop/open-product';
import { useFormat } from '../../locales/format';
import { useHomeText } from '../../locales/home';

const DIRECTIONS = ['rising', 'falling'] as const;
type Direction = (typeof DIRECTIONS)[number];

export function Movers(lists: Record<Direction, Mover[]>) {
  const t = useHomeText();
  const format = useFormat();
  const open = useOpenProduct();
  const [chosen, setChosen] = useState<Direction>('rising');
  const offered = DIRECTIONS.filter((direction) => lists[direction].length > 0);
  const shown = offered.includes(chosen) ? chosen : offered[0];
  if (!shown) return null;
  return (
    <Band title={t('movers')} hint={t('moversHint')}>
      {offered.length > 1 && (
        <Segmented
          options={offered.map((value) => ({ value, label: t(value) }))}
          value={shown}
          onChange={setChosen}
        />
      )}
      {lists[shown].map(({ product, changePercent, sales }) => (
        <ProductLine key={product.id} product={product} photoSize={72} onPress={() => open(product)}>
          <Inline wrap style={{ rowGap: 0 }}>
            {product.lowestAsk !== null && (
              <Text variant="cardTitle" weight="bold" figures>
                {format.won(product.lowestAsk)}
              </Text>
            )}
            <ChangeBadge percent={changePercent} />
            <Text variant="caption" colour="secondary">
              {t('sales', { count: sales })}
            </Text>
          </Inline>
        </ProductLine>
      ))}
    </Band>
  );
}
