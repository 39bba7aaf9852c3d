import { confirm, Loaded, Panel, Row, Screen } from '../../components/kit';
import { useMyPageText } from '../../locales/my-page';
import { useMe, useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { contactOf } from './contact';
import { leaveAccount } from './leave-account';

export default function SecurityScreen() {
  const t = useMyPageText();
  const navigation = useAppNavigation();
  const signOut = useWrite('POST /auth/logout-everywhere', { onSuccess: leaveAccount });
  const askToSignOut = async () => {
    if (
      await confirm({
        title: t('signOutEverywhereQuestion'),
        text: t('signOutHint'),
        confirmLabel: t('signOut'),
        tone: 'danger',
        icon: 'log-out',
      })
    )
      signOut.mutate({});
  };
  return (
    <Screen title={t('security')}>
      <Loaded query={useMe()}>
        {(me) => (
          <>
            <Panel>
              <Row icon={me.phone ? 'call' : 'mail'} label={t('signedInWith')} detail={contactOf(me)} />
              {me.hasPassword && (
                <Row
                  icon="key"
                  label={t('changePassword')}
                  onPress={() => navigation.navigate('ChangePassword')}
                />
              )}
              <Row icon="log-out" label={t('signOutEverywhere')} onPress={askToSignOut} />
            </Panel>
            <Panel>
              <Row
                icon="trash"
                tone="danger"
                label={t('deleteAccount')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </Panel>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
