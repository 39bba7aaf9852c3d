import type { Address } from '@hanjeong/contract';
import { isPostcode, MAX_ADDRESS_LINE_LENGTH, MAX_RECIPIENT_LENGTH, writtenPhone } from '@hanjeong/rules';
import { Controller, useForm } from 'react-hook-form';
import { Button, Checkbox, EmptyState, Loaded, Notice, Screen } from '../../components/kit';
import { FormField, useDiscardGuard } from '../../components/kit/form';
import { useDetailsText } from '../../locales/checkout-details';
import { useCommonText } from '../../locales/common';
import { refetch, useMe, useRead, useWrite } from '../../services/api';
import type { ScreenProps } from '../../services/navigation';

const isFilled = (typed: string) => typed.trim() !== '';

function AddressForm({ address, isFirst }: { address?: Address; isFirst: boolean }) {
  const t = useDetailsText();
  const common = useCommonText();
  const phone = writtenPhone(useMe().data?.phone ?? '') ?? '';
  const { control, handleSubmit, setFocus, formState } = useForm<Omit<Address, 'id'>>({
    defaultValues: address ?? { recipient: '', phone, postcode: '', line1: '', line2: '', isDefault: false },
  });
  const { leave } = useDiscardGuard(formState.isDirty);
  const onSuccess = () => refetch('GET /addresses').then(leave);
  const add = useWrite('POST /addresses', { onSuccess });
  const change = useWrite('PUT /addresses/:id', { onSuccess });
  const submit = () =>
    void handleSubmit((body) =>
      address ? change.mutate({ params: { id: address.id }, body }) : add.mutate({ body }),
    )();
  const leadsTo = (next: keyof Omit<Address, 'id'>) => ({
    control,
    returnKeyType: 'next' as const,
    onSubmitEditing: () => setFocus(next),
  });
  return (
    <Screen
      title={t(address ? 'editAddress' : 'addAddress')}
      footer={<Button label={common('save')} busy={add.isPending || change.isPending} onPress={submit} />}
    >
      <FormField
        name="recipient"
        label={t('recipient')}
        rule={[isFilled, t('badRecipient')]}
        autoComplete="name"
        maxLength={MAX_RECIPIENT_LENGTH}
        {...leadsTo('phone')}
      />
      <FormField
        name="phone"
        label={t('phone')}
        rule={[(typed) => writtenPhone(typed) !== null, t('badPhone')]}
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        maxLength={40}
        {...leadsTo('postcode')}
      />
      <FormField
        name="postcode"
        label={t('postcode')}
        rule={[isPostcode, t('badPostcode')]}
        inputMode="numeric"
        autoComplete="postal-code"
        maxLength={5}
        {...leadsTo('line1')}
      />
      <FormField
        name="line1"
        label={t('line1')}
        rule={[isFilled, t('badLine1')]}
        autoComplete="address-line1"
        maxLength={MAX_ADDRESS_LINE_LENGTH}
        {...leadsTo('line2')}
      />
      <FormField
        control={control}
        name="line2"
        label={t('line2')}
        autoComplete="address-line2"
        maxLength={MAX_ADDRESS_LINE_LENGTH}
      />
      {!isFirst && !address?.isDefault && (
        <Controller
          control={control}
          name="isDefault"
          render={({ field }) => (
            <Checkbox label={t('useAsDefault')} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      {address && <Notice text={t('keepsAddress')} />}
    </Screen>
  );
}

export default function AddressFormScreen({ route }: ScreenProps<'AddressForm'>) {
  const t = useDetailsText();
  const addresses = useRead('GET /addresses', {});
  const addressId = route.params?.addressId;
  const address = addresses.data?.items.find(({ id }) => id === addressId);
  if (!addressId || address) return <AddressForm address={address} isFirst={!addresses.data?.items.length} />;
  return (
    <Screen title={t('editAddress')}>
      <Loaded query={addresses}>
        {() => <EmptyState icon="location-outline" title={t('addressGone')} />}
      </Loaded>
    </Screen>
  );
}
