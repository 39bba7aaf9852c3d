import type { StorageUnit } from '@hanjeong/contract';
import { unitAllows } from '@hanjeong/rules';
import { Button, Inline } from '../../components/kit';
import { useStorageText } from '../../locales/storage';
import { useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { toast } from '../../services/toast';
import { useOnline } from '../../stores/connection';
import { useUnitsToPrice } from './selection';

export function UnitActions({ unit }: { unit: StorageUnit }) {
  const t = useStorageText();
  const navigation = useAppNavigation();
  const look = { kind: 'tinted', compact: true, grow: true, disabled: !useOnline() } as const;
  const unlist = useWrite('DELETE /asks/:id', {
    refetches: ['GET /storage-units', 'GET /storage-units/:id', 'GET /me/asks'],
    onSuccess: () => toast.success(t('unlisted')),
  });
  const setPrice = () => {
    useUnitsToPrice.setState({ units: [unit] });
    navigation.navigate('StoragePricing');
  };
  const { ask, status } = unit;
  if (ask) {
    return (
      <Inline>
        <Button {...look} label={t('changePrice')} onPress={setPrice} />
        <Button
          {...look}
          label={t('unlist')}
          tone="neutral"
          busy={unlist.isPending}
          onPress={() => unlist.mutate({ params: { id: ask.id } })}
        />
      </Inline>
    );
  }
  if (unitAllows(status, 'list')) {
    return (
      <Inline>
        <Button {...look} label={t('list')} onPress={setPrice} />
        <Button
          {...look}
          label={t('takeBack')}
          tone="neutral"
          onPress={() => navigation.navigate('StorageReturn', { unitId: unit.id })}
        />
      </Inline>
    );
  }
  if (status !== 'requested' && status !== 'in_transit') return null;
  return (
    <Button
      kind="tinted"
      compact
      tone="blue"
      label={t('shippingDetails')}
      onPress={() => navigation.navigate('StorageShipment', { requestId: unit.requestId })}
    />
  );
}
