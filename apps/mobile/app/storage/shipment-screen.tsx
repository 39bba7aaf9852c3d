import type { StorageRequest } from '@hanjeong/contract';
import { STORAGE_REQUEST_STATUS_NAMES } from '@hanjeong/rules';
import {
  Badge,
  Button,
  Card,
  confirm,
  CopyRow,
  Loaded,
  Notice,
  ProductLine,
  Screen,
  SectionHeading,
} from '../../components/kit';
import { TrackingForm } from '../../components/trades/tracking-form';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';
import { queryClient, useRead, useSite, useWrite } from '../../services/api';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { toast } from '../../services/toast';
import { RequestSteps } from './request-steps';

function Shipment({ request }: { request: StorageRequest }) {
  const t = useStorageText();
  const format = useFormat();
  const site = useSite();
  const { id, status, carrier, trackingNumber } = request;
  const refetches = ['GET /storage-requests/:id' as const, 'GET /storage-units' as const];
  const track = useWrite('PUT /storage-requests/:id/tracking', {
    refetches,
    onSuccess(saved) {
      queryClient.setQueryData(['GET /storage-requests/:id', { params: { id } }], saved);
      toast.success(t('trackingSaved'));
    },
  });
  const cancel = useWrite('POST /storage-requests/:id/cancel', { refetches });
  const isOpen = status === 'requested' || status === 'in_transit';

  const askToCancel = async () => {
    if (
      await confirm({
        title: t('cancelRequestTitle'),
        confirmLabel: t('cancelRequest'),
        cancelLabel: t('keepRequest'),
        tone: 'danger',
      })
    )
      cancel.mutate({ params: { id } });
  };

  return (
    <>
      {status === 'requested' && (
        <Notice text={t('shipHint', { deadline: format.dayAndTime(request.lapsesAt) })} />
      )}
      <Card>
        <Badge
          label={STORAGE_REQUEST_STATUS_NAMES[status][format.language]}
          tone={isOpen ? 'blue' : 'neutral'}
        />
        <CopyRow label={t('label')} value={request.label} />
        {isOpen && site && <CopyRow label={t('warehouseAddress')} value={site.warehouseAddress} />}
      </Card>
      {isOpen && (
        <Card>
          <SectionHeading title={t('tracking')} />
          <TrackingForm
            initial={carrier && trackingNumber ? { carrier, number: trackingNumber } : undefined}
            busy={track.isPending}
            onSubmit={(body) => track.mutate({ params: { id }, body })}
          />
        </Card>
      )}
      <Card>
        {request.items.map(({ product, size, quantity }) => (
          <ProductLine
            key={product.id + size}
            product={product}
            detail={t('sizeAndCount', { size, count: quantity })}
          />
        ))}
      </Card>
      {status === 'requested' && (
        <Button
          label={t('cancelRequest')}
          tone="danger"
          kind="outlined"
          busy={cancel.isPending}
          onPress={askToCancel}
        />
      )}
    </>
  );
}

export default function ShipmentScreen({ route }: ScreenProps<'StorageShipment'>) {
  const t = useStorageText();
  const navigation = useAppNavigation();
  const query = useRead('GET /storage-requests/:id', { params: { id: route.params.requestId } });
  return (
    <Screen
      title={t('request')}
      onRefresh={query.refetch}
      footer={
        <Button label={t('toInventory')} kind="tinted" onPress={() => navigation.popTo('StorageInventory')} />
      }
    >
      <RequestSteps current="stepShip" />
      <Loaded query={query}>{(request) => <Shipment request={request} />}</Loaded>
    </Screen>
  );
}
