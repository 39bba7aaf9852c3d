import type { PostTag } from '@hanjeong/contract';
import { FIT_NAMES } from '@hanjeong/rules';
import { Badge, Icon, Inline, ProductLine, Text } from '../../../components/kit';
import { useCommonText } from '../../../locales/common';
import { useFormat } from '../../../locales/format';
import { useStyleText } from '../../../locales/style';
import { useOpenProduct } from '../../../components/shop/open-product';

export function PurchaseMarks({ purchase: { size, fit } }: { purchase: NonNullable<PostTag['purchase']> }) {
  const t = useStyleText();
  const { language } = useFormat();
  return (
    <Inline gap="xs" wrap>
      <Badge label={t('verifiedPurchase')} tone="green" icon="shield-checkmark" />
      <Badge label={fit ? `${size} · ${FIT_NAMES[fit][language]}` : size} />
    </Inline>
  );
}

export function TagRow({ tag: { product, lowestAsk, purchase } }: { tag: PostTag }) {
  const common = useCommonText();
  const format = useFormat();
  const openProduct = useOpenProduct();
  return (
    <ProductLine
      product={product}
      onPress={() => openProduct(product)}
      trailing={<Icon name="chevron-forward" size={18} colour="secondary" />}
    >
      <Inline gap="xs" align="baseline" wrap>
        {lowestAsk !== null && (
          <Text variant="button" figures>
            {format.won(lowestAsk)}
          </Text>
        )}
        <Text variant="caption" colour="secondary">
          {common(lowestAsk === null ? 'noAsk' : 'buyNowPrice')}
        </Text>
      </Inline>
      {purchase && <PurchaseMarks purchase={purchase} />}
    </ProductLine>
  );
}
