import { Loaded, Panel, Row, Screen } from '../../components/kit';
import { useMyPageText } from '../../locales/my-page';
import { useMe } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { contactOf } from './contact';
import { useSignOut } from './use-sign-out';

export default function SecurityScreen() {
  const t = useMyPageText();
  const navigation = useAppNavigation();
  const signOut = useSignOut('every device');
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
              <Row icon="log-out" label={t('signOutEverywhere')} onPress={signOut.ask} />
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
