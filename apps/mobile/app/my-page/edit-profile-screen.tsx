import type { User } from '@hanjeong/contract';
import { cleanText, MAX_BIO_LENGTH, visibleLength } from '@hanjeong/rules';
import { useForm, useWatch } from 'react-hook-form';
import { NicknameField } from '../../components/accounts/credential-fields';
import { refusalsBeside } from '../../components/accounts/refusals-beside';
import { Button, Loaded, Screen } from '../../components/kit';
import { FormField, useDiscardGuard } from '../../components/kit/form';
import { useCommonText } from '../../locales/common';
import { useMyPageText } from '../../locales/my-page';
import { queryClient, useMe, useWrite } from '../../services/api';
import { ProfilePhoto } from './profile-photo';

const lengthOf = (bio: string) => visibleLength(cleanText(bio));

function ProfileForm({ me }: { me: User }) {
  const t = useMyPageText();
  const common = useCommonText();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { nickname: me.nickname, bio: me.bio },
  });
  const bio = useWatch({ control, name: 'bio' });
  const { leave } = useDiscardGuard(formState.isDirty);
  const save = useWrite('PATCH /me', {
    onError: refusalsBeside(setError, { nickname_taken: 'nickname' }),
    onSuccess() {
      // Posts, comments and profiles all carry the nickname.
      void queryClient.invalidateQueries();
      leave();
    },
  });
  return (
    <Screen
      title={t('editProfile')}
      footer={
        <Button
          label={common('save')}
          busy={save.isPending}
          onPress={() => void handleSubmit((body) => save.mutate({ body }))()}
        />
      }
    >
      <ProfilePhoto url={me.photoUrl} />
      <NicknameField control={control} name="nickname" own={me.nickname} />
      <FormField
        control={control}
        name="bio"
        label={t('bio')}
        counter={`${lengthOf(bio)}/${MAX_BIO_LENGTH}`}
        rule={[(typed) => lengthOf(typed) <= MAX_BIO_LENGTH, t('longBio', { max: MAX_BIO_LENGTH })]}
        multiline
      />
    </Screen>
  );
}

export default function EditProfileScreen() {
  const t = useMyPageText();
  const me = useMe();
  if (me.data) return <ProfileForm me={me.data} />;
  return (
    <Screen title={t('editProfile')}>
      <Loaded query={me}>{() => null}</Loaded>
    </Screen>
  );
}
