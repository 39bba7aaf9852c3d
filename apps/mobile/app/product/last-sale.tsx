import { changePercent } from '@hanjeong/rules';
import type { ReactNode } from 'react';
import { ChangeBadge, Column, Inline, Text } from '../../components/kit';
import { useSizeText } from '../../components/trading/size-text';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { useLastSale, type ProductFacts } from '../../stores/known-products';

interface LastSaleProps {
  product: ProductFacts;
  size: string | undefined;
  trailing: ReactNode;
}

export function LastSale({ product, size, trailing }: LastSaleProps) {
  const t = useProductText();
  const format = useFormat();
  const sizeText = useSizeText();
  const sale = useLastSale(product.id, size);
  const premium =
    sale?.lastSale && product.releasePrice ? changePercent(product.releasePrice, sale.lastSale) : null;
  const namesSize = size === undefined && product.sizes.length > 1;
  const caption = [
    t('lastSale'),
    namesSize && sale && sizeText(sale.size),
    sale?.lastSaleAt && format.date(sale.lastSaleAt),
  ];
  return (
    <Column>
      <Inline>
        <Text variant="caption" colour="secondary" figures grow>
          {caption.filter(Boolean).join(' · ')}
        </Text>
        {trailing}
      </Inline>
      {sale ? (
        <Inline wrap>
          <Text variant="bigPrice" figures>
            {format.won(sale.lastSale)}
          </Text>
          {sale.changePercent !== null && <ChangeBadge percent={sale.changePercent} />}
        </Inline>
      ) : (
        <Text variant="section">{t('noSales')}</Text>
      )}
      {premium !== null && (
        <Text colour="secondary" figures>
          {t(premium > 0 ? 'aboveRelease' : premium < 0 ? 'belowRelease' : 'atRelease', {
            percent: format.number(Math.abs(premium)),
          })}
        </Text>
      )}
    </Column>
  );
}
