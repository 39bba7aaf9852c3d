import { isRefusal } from '@hanjeong/client';
import { mobileNumber, writtenPhone } from '@hanjeong/rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CodeField } from '../../components/accounts/code-field';
import { NicknameField } from '../../components/accounts/credential-fields';
import { refusalsBeside } from '../../components/accounts/refusals-beside';
import { Button, Notice, TextButton } from '../../components/kit';
import { FormField } from '../../components/kit/form';
import { useSignInText } from '../../locales/sign-in';
import { useWrite } from '../../services/api';
import { useEnter } from './sign-in-frame';

type Step = { at: 'phone' } | { at: 'code'; expiresAt: string } | { at: 'nickname'; ticket: string };

export function PhoneSignIn() {
  const t = useSignInText();
  const [step, setStep] = useState<Step>({ at: 'phone' });
  const enter = useEnter(step.at === 'nickname');
  const { control, handleSubmit, setError, resetField } = useForm({
    defaultValues: { phone: '', code: '', nickname: '' },
  });
  const phone = useWatch({ control, name: 'phone' });
  const showRefusal = refusalsBeside(setError, {
    wrong_code: 'code',
    code_expired: 'code',
    nickname_taken: 'nickname',
    blocked_word: 'nickname',
  });

  const request = useWrite('POST /auth/otp/request', {
    onSuccess({ expiresAt }) {
      resetField('code');
      setStep({ at: 'code', expiresAt });
    },
  });
  const verify = useWrite('POST /auth/otp/verify', {
    onSuccess: enter,
    onError: (error) =>
      isRefusal(error, 'nickname_needed')
        ? setStep({ at: 'nickname', ticket: error.data.ticket })
        : showRefusal(error),
  });
  const signUp = useWrite('POST /auth/otp/signup', {
    onSuccess: enter,
    onError(error) {
      if (!isRefusal(error, 'code_expired')) return showRefusal(error);
      setStep({ at: 'phone' });
      refusalsBeside(setError, { code_expired: 'phone' })(error);
    },
  });
  const submit = () =>
    void handleSubmit(({ code, nickname }) => {
      if (step.at === 'phone') request.mutate({ body: { phone } });
      else if (step.at === 'code') verify.mutate({ body: { phone, code } });
      else signUp.mutate({ body: { phone, nickname, ticket: step.ticket } });
    })();

  return (
    <>
      {step.at === 'phone' && (
        <FormField
          control={control}
          name="phone"
          label={t('phoneNumber')}
          hint={t('phoneHint')}
          rule={[(typed) => mobileNumber(typed) !== null, t('badPhone')]}
          placeholder="010-1234-5678"
          inputMode="tel"
          autoComplete="tel"
          maxLength={40}
          onSubmitEditing={submit}
        />
      )}
      {step.at === 'code' && (
        <CodeField
          control={control}
          name="code"
          sentTo={writtenPhone(phone) ?? phone}
          expiresAt={step.expiresAt}
          onResend={() => request.mutate({ body: { phone } })}
          onSubmit={submit}
        />
      )}
      {step.at === 'nickname' && (
        <>
          <Notice tone="green" text={t('chooseNickname')} />
          <NicknameField control={control} name="nickname" autoFocus onSubmitEditing={submit} />
        </>
      )}
      <Button
        label={t(({ phone: 'sendCode', code: 'verify', nickname: 'join' } as const)[step.at])}
        busy={request.isPending || verify.isPending || signUp.isPending}
        onPress={submit}
      />
      {step.at !== 'phone' && (
        <TextButton label={t('otherNumber')} colour="secondary" onPress={() => setStep({ at: 'phone' })} />
      )}
    </>
  );
}
