import type { ProductBrief } from '@hanjeong/contract';
import { useSizeText } from './size-text';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { Card, Column, Divider, Inline, ProductLine, Text, TextButton } from '../kit';
import type { TakeableQuote } from './takeable-quotes';

interface OrderSubjectProps {
  product: ProductBrief;
  quote: TakeableQuote;
  onChangeSize?: () => void;
}

/** What is being traded, over the live prices of its size. */
export function OrderSubject({ product, quote, onChangeSize }: OrderSubjectProps) {
  const t = useTradingText();
  const format = useFormat();
  const sizeText = useSizeText();
  return (
    <Card>
      <ProductLine
        product={product}
        detail={sizeText(quote.size)}
        trailing={
          onChangeSize && (
            <TextButton label={t('change')} aria-label={t('changeSize')} onPress={onChangeSize} />
          )
        }
      />
      <Divider />
      <Inline wrap justify="space-around" gap="xs">
        {(['lowestAsk', 'highestBid', 'lastSale'] as const).map((figure) => (
          <Column key={figure} align="center">
            <Text variant="caption" colour="secondary">
              {t(figure)}
            </Text>
            <Text variant="cardTitle" figures>
              {format.won(quote[figure])}
            </Text>
          </Column>
        ))}
      </Inline>
    </Card>
  );
}
