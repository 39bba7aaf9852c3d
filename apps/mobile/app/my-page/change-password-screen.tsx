import { useForm } from 'react-hook-form';
import { NewPasswordField, PasswordField } from '../../components/accounts/credential-fields';
import { refusalsBeside } from '../../components/accounts/refusals-beside';
import { Button, Notice, Screen } from '../../components/kit';
import { useDiscardGuard } from '../../components/kit/form';
import { useCommonText } from '../../locales/common';
import { useMyPageText } from '../../locales/my-page';
import { useWrite } from '../../services/api';
import { toast } from '../../services/toast';

export default function ChangePasswordScreen() {
  const t = useMyPageText();
  const common = useCommonText();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { currentPassword: '', password: '' },
  });
  const { leave } = useDiscardGuard(formState.isDirty);
  const change = useWrite('PUT /me/password', {
    onError: refusalsBeside(setError, { wrong_password: 'currentPassword', rate_limited: 'currentPassword' }),
    onSuccess() {
      toast.success(t('passwordChanged'));
      leave();
    },
  });
  const submit = () => void handleSubmit((body) => change.mutate({ body }))();
  return (
    <Screen
      title={t('changePassword')}
      footer={<Button label={common('save')} busy={change.isPending} onPress={submit} />}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('currentPassword')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
      <Notice text={t('changePasswordHint')} />
    </Screen>
  );
}
