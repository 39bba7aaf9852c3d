import { RETURN_SHIPPING_FEE } from '@hanjeong/rules';
import { useState } from 'react';
import { Button, Card, Figure, Loaded, Notice, Panel, Screen } from '../../components/kit';
import { AddressRow, CardRow, useChosenAddress, useChosenCard } from '../../components/trading/account-rows';
import { UnsettledRequest } from '../../components/unsettled-request';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';
import { useRead } from '../../services/api';
import { useKeyedSend } from '../../services/keyed-send';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { toast } from '../../services/toast';
import { useOnline } from '../../stores/connection';
import { UnitSummary } from './unit-summary';

export default function ReturnScreen({ route }: ScreenProps<'StorageReturn'>) {
  const t = useStorageText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const online = useOnline();
  const params = { id: route.params.unitId };
  const query = useRead('GET /storage-units/:id', { params }, { staleTime: 0 });
  const { address } = useChosenAddress();
  const { card } = useChosenCard();
  const [refusal, setRefusal] = useState<Error>();
  const keyed = useKeyedSend<'POST /storage-units/:id/return'>({
    intent: `return-unit-${params.id}`,
    link: `/storage/units/${params.id}/return`,
    refetches: ['GET /storage-units', 'GET /storage-units/:id'],
    onRefusal: setRefusal,
    onSuccess() {
      toast.success(t('returnRequested'));
      navigation.goBack();
    },
  });
  const amount = (query.data?.accruedFee ?? 0) + RETURN_SHIPPING_FEE;
  const pay = () => {
    setRefusal(undefined);
    keyed.send('POST /storage-units/:id/return', {
      params,
      body: { amount, addressId: address?.id, cardId: card?.id },
    });
  };
  const payButton = query.data && (
    <Button
      label={t('payAndReturn', { amount: format.won(amount) })}
      disabled={!online || !address || !card || query.data.status !== 'stored'}
      busy={keyed.busy}
      onPress={pay}
    />
  );
  return (
    <Screen
      title={t('returnTitle')}
      footer={keyed.unsettled ? <UnsettledRequest request={keyed.unsettled} /> : payButton}
    >
      {refusal && <Notice tone="danger" text={format.error(refusal)} />}
      <Loaded query={query}>
        {(unit) => (
          <>
            <Card>
              <UnitSummary unit={unit} />
            </Card>
            <Panel>
              <AddressRow label={t('returnAddress')} />
              <CardRow />
            </Panel>
            <Card edge="green">
              <Figure label={t('accruedFee')} value={format.won(unit.accruedFee)} />
              <Figure label={t('shipping')} value={format.won(RETURN_SHIPPING_FEE)} />
              <Figure total label={t('total')} value={format.won(amount)} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
