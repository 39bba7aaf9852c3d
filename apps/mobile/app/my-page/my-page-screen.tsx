import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Button, Column, Navy, Screen } from '../../components/kit';
import { useMyPageText } from '../../locales/my-page';
import { useUserId } from '../../stores/session';
import { Activity, refetchActivity } from './activity';
import { MoneyMenu, SettingsMenu, StyleMenu } from './menus';
import { ProfileHeader, TitleBar } from './profile-header';
import { useSignOut } from './use-sign-out';

function SignOut() {
  const t = useMyPageText();
  const { ask, busy } = useSignOut('this device');
  return (
    <Button
      label={t('signOut')}
      icon="log-out-outline"
      tone="danger"
      kind="outlined"
      busy={busy}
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
