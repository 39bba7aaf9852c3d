import { CATEGORY_NAMES, factsInOrder } from '@hanjeong/rules';
import { useState } from 'react';
import { Band, Card, Figure, Row } from '../../components/kit';
import { InspectionStandard } from '../../components/trading/inspection-standard';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import type { ProductFacts } from '../../stores/known-products';

export function Details({ product }: { product: ProductFacts }) {
  const t = useProductText();
  const format = useFormat();
  const [showingStandard, setShowingStandard] = useState(false);
  return (
    <Band title={t('details')}>
      <Figure label={t('modelNumber')} value={product.modelNumbers.join(' / ') || '-'} />
      <Figure label={t('releasePrice')} value={format.won(product.releasePrice)} />
      <Figure label={t('releaseDate')} value={product.releaseDate ? format.date(product.releaseDate) : '-'} />
      <Figure label={t('category')} value={CATEGORY_NAMES[product.category][format.language]} />
      {factsInOrder(product.category, product.facts).map(({ key, label, value }) => (
        <Figure key={key} label={label[format.language]} value={value} />
      ))}
      <Card flush>
        <Row
          icon="shield-checkmark"
          label={t('inspected')}
          detail={t('inspectedHint')}
          onPress={() => setShowingStandard(true)}
        />
      </Card>
      {showingStandard && (
        <InspectionStandard category={product.category} onClose={() => setShowingStandard(false)} />
      )}
    </Band>
  );
}
