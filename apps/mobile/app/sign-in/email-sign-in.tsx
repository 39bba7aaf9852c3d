import { useForm } from 'react-hook-form';
import { EmailField, PasswordField } from '../../components/accounts/credential-fields';
import { refusalsBeside } from '../../components/accounts/refusals-beside';
import { Button, Column, TextButton } from '../../components/kit';
import { useSignInText } from '../../locales/sign-in';
import { useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { useEnter } from './sign-in-frame';

export function EmailSignIn({ canReset }: { canReset: boolean }) {
  const t = useSignInText();
  const navigation = useAppNavigation();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { email: '', password: '' },
  });
  const logIn = useWrite('POST /auth/login', {
    onSuccess: useEnter(),
    onError: refusalsBeside(setError, { wrong_credentials: 'password', rate_limited: 'password' }),
  });
  const submit = () => void handleSubmit((body) => logIn.mutate({ body }))();
  return (
    <>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} name="password" returnKeyType="go" onSubmitEditing={submit} />
      <Column gap="s">
        <Button label={t('signIn')} busy={logIn.isPending} onPress={submit} />
        <Button label={t('signUp')} kind="outlined" onPress={() => navigation.navigate('SignUp')} />
        {canReset && (
          <TextButton
            label={t('forgot')}
            colour="secondary"
            onPress={() => navigation.navigate('ResetPassword')}
          />
        )}
      </Column>
    </>
  );
}
