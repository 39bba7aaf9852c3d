import { isRefusal } from '@hanjeong/client';
import type { BulkAskResult, StorageUnit } from '@hanjeong/contract';
import { useState } from 'react';
import { Badge, Button, Card, confirm, ProductLine, Screen } from '../../components/kit';
import { useSizeText } from '../../components/trading/size-text';
import { UnsettledRequest } from '../../components/unsettled-request';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';
import { showFailure } from '../../services/api';
import { useKeyedSend } from '../../services/keyed-send';
import { useAppNavigation } from '../../services/navigation';
import { previewPayout } from './price-groups';

const WENT_THROUGH: BulkAskResult['outcome'][] = ['listed', 'repriced', 'unchanged'];

/** A row whose price met a bid. Nothing is sold until the seller confirms that row. */
function SellNow({ unit, bidPrice }: { unit: StorageUnit; bidPrice: number }) {
  const t = useStorageText();
  const format = useFormat();
  const [price, setPrice] = useState<number | null>(bidPrice);
  const [sold, setSold] = useState(false);
  const keyed = useKeyedSend<'POST /trades'>({
    intent: `sell-unit-${unit.id}`,
    link: `/storage/units/${unit.id}`,
    refetches: ['GET /storage-units', 'GET /storage-units/:id', 'GET /trades'],
    onSuccess: () => setSold(true),
    onRefusal(refusal) {
      if (isRefusal(refusal, 'price_changed')) setPrice(refusal.data.price);
      showFailure(refusal);
    },
  });
  if (sold) return <Badge label={t('sold')} tone="green" icon="checkmark" />;
  if (keyed.unsettled) return <UnsettledRequest request={keyed.unsettled} />;
  if (price === null) return <Badge label={t('unchanged')} />;

  const sell = async () => {
    const text = t('sellNowText', { payout: format.won(previewPayout([{ unit, price }]).payout) });
    if (
      !(await confirm({
        title: t('sellNowTitle', { price: format.won(price) }),
        text,
        confirmLabel: t('sellNow'),
      }))
    )
      return;
    keyed.send('POST /trades', {
      body: { action: 'sell', productId: unit.productId, size: unit.size, price, storageUnitId: unit.id },
    });
  };
  return (
    <>
      <Badge label={t('crosses_book')} tone="warning" />
      <Button compact label={t('sellNowAt', { price: format.won(price) })} busy={keyed.busy} onPress={sell} />
    </>
  );
}

export function PricingResults({ units, results }: { units: StorageUnit[]; results: BulkAskResult[] }) {
  const t = useStorageText();
  const sizeText = useSizeText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const rows = results
    .map((result) => ({
      ...result,
      unit: units.find(({ id }) => id === result.storageUnitId),
      isFine: WENT_THROUGH.includes(result.outcome),
    }))
    .sort((one, other) => Number(one.isFine) - Number(other.isFine));
  return (
    <Screen
      title={t('results')}
      footer={<Button label={common('done')} onPress={() => navigation.goBack()} />}
    >
      {rows.map(
        ({ unit, outcome, bidPrice, isFine }) =>
          unit && (
            <Card key={unit.id}>
              <ProductLine product={unit.product} photoSize={48} detail={sizeText(unit.size)} />
              {outcome === 'crosses_book' && bidPrice !== null ? (
                <SellNow unit={unit} bidPrice={bidPrice} />
              ) : (
                <Badge label={t(outcome)} tone={isFine ? 'green' : 'danger'} />
              )}
            </Card>
          ),
      )}
    </Screen>
  );
}
