import type { Address } from '@hanjeong/contract';
import { MAX_ADDRESSES, writtenPhone } from '@hanjeong/rules';
import { Button, confirm, EmptyState, Loaded, Screen, TextButton } from '../../components/kit';
import { useDetailsText } from '../../locales/checkout-details';
import { useCommonText } from '../../locales/common';
import { useRead, useWrite } from '../../services/api';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { useCheckoutChoice } from '../../stores/checkout-choice';
import { SavedChoice } from './saved-choice';

function SavedAddress({ address, picking }: { address: Address; picking: boolean }) {
  const t = useDetailsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const { id, recipient, phone, postcode, line1, line2, isDefault } = address;
  const chosenId = useCheckoutChoice(({ addressId }) => addressId);
  const change = useWrite('PUT /addresses/:id', { refetches: ['GET /addresses'] });
  const remove = useWrite('DELETE /addresses/:id', {
    refetches: ['GET /addresses'],
    onSuccess: () => chosenId === id && useCheckoutChoice.setState({ addressId: null }),
  });
  const askToRemove = async () => {
    if (
      await confirm({
        title: t('removeAddress'),
        text: t('keepsAddress'),
        confirmLabel: t('remove'),
        tone: 'danger',
      })
    )
      remove.mutate({ params: { id } });
  };
  const choose = () => {
    useCheckoutChoice.setState({ addressId: id });
    navigation.goBack();
  };
  const named = { what: line1 };
  return (
    <SavedChoice
      icon="location"
      title={recipient}
      lines={[`(${postcode}) ${line1} ${line2}`.trim(), writtenPhone(phone) ?? phone]}
      isDefault={isDefault}
      pick={picking ? { chosen: chosenId ? chosenId === id : isDefault, onPress: choose } : undefined}
      actions={
        <>
          {!isDefault && (
            <TextButton
              label={t('makeDefault')}
              aria-label={t('makeNamedDefault', named)}
              onPress={() => change.mutate({ params: { id }, body: { ...address, isDefault: true } })}
            />
          )}
          <TextButton
            label={common('edit')}
            aria-label={t('editNamed', named)}
            colour="text"
            onPress={() => navigation.navigate('AddressForm', { addressId: id })}
          />
          <TextButton
            label={t('remove')}
            aria-label={t('removeNamed', named)}
            colour="danger"
            onPress={askToRemove}
          />
        </>
      }
    />
  );
}

export default function AddressesScreen({ route }: ScreenProps<'Addresses'>) {
  const t = useDetailsText();
  const navigation = useAppNavigation();
  const addresses = useRead('GET /addresses', {});
  const picking = route.params?.pick === 'yes';
  const isFull = (addresses.data?.items.length ?? 0) >= MAX_ADDRESSES;
  return (
    <Screen
      title={t(picking ? 'pickAddress' : 'addresses')}
      onRefresh={addresses.refetch}
      footer={
        !isFull && (
          <Button label={t('addAddress')} icon="add" onPress={() => navigation.navigate('AddressForm')} />
        )
      }
    >
      <Loaded query={addresses}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="location-outline" title={t('noAddresses')} hint={t('noAddressesHint')} />
          ) : (
            items.map((address) => <SavedAddress key={address.id} address={address} picking={picking} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
