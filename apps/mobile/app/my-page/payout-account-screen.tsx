import type { IdentityProof, PayoutAccount } from '@hanjeong/contract';
import { BANKS, isAccountNumber, MAX_HOLDER_NAME_LENGTH, type BankCode } from '@hanjeong/rules';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import {
  Badge,
  Button,
  Card,
  Figure,
  IconCircle,
  Inline,
  Loaded,
  Notice,
  Screen,
  Text,
} from '../../components/kit';
import { FormField, useDiscardGuard } from '../../components/kit/form';
import { useCommonText } from '../../locales/common';
import { usePayoutText } from '../../locales/payouts';
import { refetch, useRead, useWrite } from '../../services/api';
import { toast } from '../../services/toast';
import { useLanguage } from '../../stores/settings';
import { BankField } from './bank-field';
import { IdentityCheck, useIdentityCheck } from './identity-check';

interface Values {
  bankCode: BankCode;
  accountNumber: string;
  holderName: string;
}

function AccountForm({ replacing }: { replacing: boolean }) {
  const t = usePayoutText();
  const common = useCommonText();
  const identity = useIdentityCheck();
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: { bankCode: undefined, accountNumber: '', holderName: '' },
  });
  const { leave } = useDiscardGuard(formState.isDirty);
  const save = useWrite('PUT /me/payout-account', {
    onError: identity.onError,
    onSuccess({ verified }) {
      if (verified) toast.success(t('saved'));
      else toast.info(t('saved'), { detail: t('unverifiedHint') });
      leave();
      void refetch('GET /me/selling');
    },
  });
  const send = (values: Values, proof?: IdentityProof) => save.mutate({ body: { ...values, proof } });
  const submit = () =>
    void handleSubmit((values) =>
      replacing ? identity.withProof((proof) => send(values, proof)) : send(values),
    )();
  return (
    <Screen
      title={t(replacing ? 'change' : 'account')}
      footer={<Button label={common('save')} busy={save.isPending} onPress={submit} />}
    >
      <Notice text={t('accountHint')} />
      <Controller
        control={control}
        name="bankCode"
        rules={{ required: t('noBank') }}
        render={({ field, fieldState }) => (
          <BankField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <FormField
        control={control}
        name="accountNumber"
        label={t('number')}
        rule={[isAccountNumber, t('badNumber')]}
        inputMode="numeric"
        maxLength={30}
      />
      <FormField
        control={control}
        name="holderName"
        label={t('holder')}
        rule={[(typed) => typed.trim() !== '', t('badHolder')]}
        autoComplete="name"
        maxLength={MAX_HOLDER_NAME_LENGTH}
      />
      {replacing && <IdentityCheck check={identity} onSubmit={submit} />}
    </Screen>
  );
}

function SavedAccount({
  account: { bankCode, accountNumberMasked, holderName, verified },
}: {
  account: PayoutAccount;
}) {
  const t = usePayoutText();
  const language = useLanguage();
  return (
    <>
      <Card>
        <Inline gap="m">
          <IconCircle name="business" />
          <Text variant="button" grow>
            {BANKS[bankCode][language]}
          </Text>
          <Badge label={t(verified ? 'verified' : 'unverified')} tone={verified ? 'green' : 'warning'} />
        </Inline>
        <Figure label={t('number')} value={accountNumberMasked} />
        <Figure label={t('holder')} value={holderName} />
      </Card>
      {!verified && <Notice tone="warning" icon="time" text={t('unverifiedHint')} />}
    </>
  );
}

export default function PayoutAccountScreen() {
  const t = usePayoutText();
  const selling = useRead('GET /me/selling', {});
  const [editing, setEditing] = useState<'first' | 'replacement'>();
  // Once shown, the form stays while it slides away after the save.
  if (selling.data?.payoutAccount === null && !selling.isFetching && !editing) setEditing('first');
  if (editing) return <AccountForm replacing={editing === 'replacement'} />;
  return (
    <Screen
      title={t('account')}
      onRefresh={selling.refetch}
      footer={
        selling.data?.payoutAccount && (
          <Button label={t('change')} kind="tinted" onPress={() => setEditing('replacement')} />
        )
      }
    >
      <Loaded query={selling}>
        {({ payoutAccount }) => payoutAccount && <SavedAccount account={payoutAccount} />}
      </Loaded>
    </Screen>
  );
}
