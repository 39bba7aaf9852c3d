import type { IdentityProof } from '@hanjeong/contract';
import { useForm } from 'react-hook-form';
import { CodeField } from '../../components/accounts/code-field';
import { PasswordField } from '../../components/accounts/credential-fields';
import { refusalsBeside } from '../../components/accounts/refusals-beside';
import { Button, Card, Text } from '../../components/kit';
import { useMyPageText } from '../../locales/my-page';
import { useSignInText } from '../../locales/sign-in';
import { useMe, useWrite } from '../../services/api';
import { toast } from '../../services/toast';
import { contactOf } from './contact';

/** Asks for the password again, or for a code if the account has none. Show it with `IdentityCheck`. */
export function useIdentityCheck() {
  const t = useMyPageText();
  const me = useMe().data;
  const { control, handleSubmit, setError, resetField } = useForm({
    defaultValues: { password: '', code: '' },
  });
  const codeRequest = useWrite('POST /me/confirmation-code', { onSuccess: () => resetField('code') });
  return {
    me,
    control,
    codeRequest,
    /** Goes on once the proof is filled in. */
    withProof(goOn: (proof: IdentityProof) => unknown) {
      if (!me?.hasPassword && !codeRequest.data) return toast.error(t('codeNeeded'));
      void handleSubmit(({ password, code }) => goOn(me?.hasPassword ? { password } : { code }))();
    },
    onError: refusalsBeside(setError, {
      wrong_password: 'password',
      wrong_code: 'code',
      code_expired: 'code',
    }),
  };
}

export function IdentityCheck({
  check,
  onSubmit,
}: {
  check: ReturnType<typeof useIdentityCheck>;
  onSubmit: () => void;
}) {
  const t = useMyPageText();
  const signInText = useSignInText();
  const { me, control, codeRequest } = check;
  if (!me) return null;
  const sendCode = () => codeRequest.mutate({});
  return (
    <Card>
      <Text variant="button" role="heading">
        {t('confirmIdentity')}
      </Text>
      {me.hasPassword ? (
        <PasswordField control={control} name="password" onSubmitEditing={onSubmit} />
      ) : codeRequest.data ? (
        <CodeField
          control={control}
          name="code"
          sentTo={contactOf(me)}
          expiresAt={codeRequest.data.expiresAt}
          onResend={sendCode}
          onSubmit={onSubmit}
        />
      ) : (
        <Button
          label={signInText('sendCode')}
          kind="tinted"
          busy={codeRequest.isPending}
          onPress={sendCode}
        />
      )}
    </Card>
  );
}
