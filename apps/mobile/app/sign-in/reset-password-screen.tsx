import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CodeField } from '../../components/accounts/code-field';
import { EmailField, NewPasswordField } from '../../components/accounts/credential-fields';
import { refusalsBeside } from '../../components/accounts/refusals-beside';
import { Button, TextButton } from '../../components/kit';
import { useSignInText } from '../../locales/sign-in';
import { useWrite } from '../../services/api';
import { SignInFrame, useEnter } from './sign-in-frame';

export default function ResetPasswordScreen() {
  const t = useSignInText();
  const [expiresAt, setExpiresAt] = useState<string>();
  const { control, handleSubmit, setError, setFocus, resetField } = useForm({
    defaultValues: { email: '', code: '', password: '' },
  });
  const email = useWatch({ control, name: 'email' });
  const request = useWrite('POST /auth/password/request', {
    onSuccess(sent) {
      resetField('code');
      setExpiresAt(sent.expiresAt);
    },
  });
  const reset = useWrite('POST /auth/password/reset', {
    onSuccess: useEnter(expiresAt !== undefined),
    onError: refusalsBeside(setError, { wrong_code: 'code', code_expired: 'code' }),
  });
  const sendCode = () => request.mutate({ body: { email } });
  const submit = () => void handleSubmit((body) => (expiresAt ? reset.mutate({ body }) : sendCode()))();
  return (
    <SignInFrame title={t('resetTitle')} hint={t('resetHint')}>
      {expiresAt ? (
        <>
          <CodeField
            control={control}
            name="code"
            sentTo={email}
            expiresAt={expiresAt}
            onResend={sendCode}
            onSubmit={() => setFocus('password')}
          />
          <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
        </>
      ) : (
        <EmailField control={control} name="email" onSubmitEditing={submit} />
      )}
      <Button
        label={t(expiresAt ? 'setPassword' : 'sendCode')}
        busy={request.isPending || reset.isPending}
        onPress={submit}
      />
      {expiresAt && (
        <TextButton label={t('otherEmail')} colour="secondary" onPress={() => setExpiresAt(undefined)} />
      )}
    </SignInFrame>
  );
}
