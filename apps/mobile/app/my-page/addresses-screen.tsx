import { MAX_ADDRESSES, writtenPhone } from '@hanjeong/rules';
import { postalAddress } from '../../components/trading/address-text';
import { useDetailsText } from '../../locales/checkout-details';
import { useRead, useWrite } from '../../services/api';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { dropChoice } from '../../stores/checkout-choice';
import { SavedChoice } from './saved-choice';
import { SavedList } from './saved-list';

export default function AddressesScreen({ route }: ScreenProps<'Addresses'>) {
  const t = useDetailsText();
  const { navigate } = useAppNavigation();
  const picking = route.params?.pick === 'yes';
  const addresses = useRead('GET /addresses', {});
  const change = useWrite('PUT /addresses/:id', { refetches: ['GET /addresses'] });
  const remove = useWrite('DELETE /addresses/:id', {
    refetches: ['GET /addresses'],
    onSuccess: (_, { params }) => dropChoice('addressId', params.id),
  });
  return (
    <SavedList
      title={t(picking ? 'pickAddress' : 'addresses')}
      query={addresses}
      add={{ label: t('addAddress'), onPress: () => navigate('AddressForm') }}
      limit={MAX_ADDRESSES}
      empty={{ icon: 'location-outline', title: t('noAddresses'), hint: t('noAddressesHint') }}
    >
      {(address) => (
        <SavedChoice
          slot="addressId"
          item={address}
          icon="location"
          title={address.recipient}
          lines={[postalAddress(address), writtenPhone(address.phone) ?? address.phone]}
          spokenName={address.line1}
          picking={picking}
          removal={{ title: t('removeAddress'), text: t('keepsAddress') }}
          onMakeDefault={() =>
            change.mutate({ params: { id: address.id }, body: { ...address, isDefault: true } })
          }
          onEdit={() => navigate('AddressForm', { addressId: address.id })}
          onRemove={() => remove.mutate({ params: { id: address.id } })}
        />
      )}
    </SavedList>
  );
}
