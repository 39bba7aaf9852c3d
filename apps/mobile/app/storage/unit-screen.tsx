import { CARRIERS, RETURN_SHIPPING_FEE } from '@hanjeong/rules';
import { Card, CopyRow, Figure, Loaded, Notice, Screen } from '../../components/kit';
import { useOpenProduct } from '../../components/shop/open-product';
import { InspectionCard } from '../../components/trades/inspection-card';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';
import { useRead, useSite } from '../../services/api';
import type { ScreenProps } from '../../services/navigation';
import { UnitActions } from './unit-actions';
import { UnitSummary } from './unit-summary';

export default function UnitScreen({ route }: ScreenProps<'StorageUnit'>) {
  const t = useStorageText();
  const format = useFormat();
  const openProduct = useOpenProduct();
  const site = useSite();
  const query = useRead('GET /storage-units/:id', { params: { id: route.params.unitId } });
  return (
    <Screen title={t('unit')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {(unit) => (
          <>
            <Card>
              <UnitSummary unit={unit} onPress={() => openProduct(unit.product)} />
              {unit.storedAt && <Figure label={t('storedOn')} value={format.dayAndTime(unit.storedAt)} />}
              {unit.freeUntil && <Figure label={t('freeUntil')} value={format.dayAndTime(unit.freeUntil)} />}
              <UnitActions unit={unit} />
            </Card>
            {unit.status === 'missing' && (
              <Notice tone="warning" text={t('missingNote', { contact: site?.supportContact ?? '' })} />
            )}
            {unit.status === 'rejected' && (
              <Notice tone="warning" text={t('rejectedNote', { fee: format.won(RETURN_SHIPPING_FEE) })} />
            )}
            {unit.returnCarrier && unit.returnTrackingNumber && (
              <Card>
                <CopyRow
                  label={t('returnTracking', { carrier: CARRIERS[unit.returnCarrier].name[format.language] })}
                  value={unit.returnTrackingNumber}
                />
              </Card>
            )}
            {unit.inspection && <InspectionCard inspection={unit.inspection} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
