import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Button, Column, confirm, Navy, Screen } from '../../components/kit';
import { useMyPageText } from '../../locales/my-page';
import { useWrite } from '../../services/api';
import { useUserId } from '../../stores/session';
import { Activity, refetchActivity } from './activity';
import { leaveAccount } from './leave-account';
import { MoneyMenu, SettingsMenu, StyleMenu } from './menus';
import { ProfileHeader, TitleBar } from './profile-header';

function SignOut() {
  const t = useMyPageText();
  // Without a connection the device still forgets the account, and with it the only copy of its tokens.
  const signOut = useWrite('POST /auth/logout', {
    onSuccess: leaveAccount,
    onError: () => void leaveAccount(),
  });
  const ask = async () => {
    if (
      await confirm({
        title: t('signOutQuestion'),
        text: t('signOutHint'),
        confirmLabel: t('signOut'),
        tone: 'danger',
        icon: 'log-out',
      })
    )
      signOut.mutate({});
  };
  return (
    <Button
      label={t('signOut')}
      icon="log-out-outline"
      tone="danger"
      kind="outlined"
      busy={signOut.isPending}
      onPress={ask}
    />
  );
}

export default function MyPageScreen() {
  const userId = useUserId();
  const isFocused = useIsFocused();
  return (
    <Column grow>
      <Navy>
        <TitleBar />
      </Navy>
      <Screen tab layout="bleed" onRefresh={userId ? refetchActivity : undefined}>
        <Navy>
          <ProfileHeader />
        </Navy>
        <Column gap="xl" pad="all">
          {userId && (
            <>
              <Activity />
              <MoneyMenu />
              <StyleMenu userId={userId} />
            </>
          )}
          <SettingsMenu isMember={userId !== null} />
          {userId && <SignOut />}
        </Column>
      </Screen>
      {/* After the screen's own, because the last one mounted wins. */}
      {isFocused && <StatusBar style="light" />}
    </Column>
  );
}
