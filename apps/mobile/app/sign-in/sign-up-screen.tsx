import { useForm } from 'react-hook-form';
import { EmailField, NewPasswordField, NicknameField } from '../../components/accounts/credential-fields';
import { refusalsBeside } from '../../components/accounts/refusals-beside';
import { Button } from '../../components/kit';
import { useSignInText } from '../../locales/sign-in';
import { useWrite } from '../../services/api';
import { SignInFrame, useEnter } from './sign-in-frame';

export default function SignUpScreen() {
  const t = useSignInText();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { email: '', password: '', nickname: '' },
  });
  const signUp = useWrite('POST /auth/signup', {
    onSuccess: useEnter(formState.isDirty),
    onError: refusalsBeside(setError, {
      email_taken: 'email',
      nickname_taken: 'nickname',
      blocked_word: 'nickname',
    }),
  });
  const submit = () => void handleSubmit((body) => signUp.mutate({ body }))();
  return (
    <SignInFrame title={t('signUp')} hint={t('signUpHint')}>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('password')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('nickname')}
      />
      <NicknameField control={control} name="nickname" returnKeyType="go" onSubmitEditing={submit} />
      <Button label={t('join')} busy={signUp.isPending} onPress={submit} />
    </SignInFrame>
  );
}
