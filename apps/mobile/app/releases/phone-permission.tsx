import { Linking, Platform } from 'react-native';
import { Band, Button, Notice, Text } from '../../components/kit';
import { useCommonText } from '../../locales/common';
import { useReleasePartText } from '../../locales/release-parts';
import { useReleaseText } from '../../locales/releases';
import { openSettings } from '../../services/permissions';
import { pushGateway } from '../../services/push-gateway';
import { usePushPermission } from '../../services/push-permission';

const ANDROID_12 = 31;

const openExactAlarmSetting = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openSettings);

export function PhonePermission() {
  const t = useReleaseText();
  const part = useReleasePartText();
  const common = useCommonText();
  const { data: permission, refetch } = usePushPermission();
  if (!permission) return null;

  async function allow() {
    await pushGateway.register();
    await Promise.all([refetch(), pushGateway.reconcile()]);
  }

  return (
    <Band title={t('phone')}>
      {permission === 'denied' ? (
        <>
          <Notice tone="warning" title={part('blockedTitle')} text={part('blockedText')} />
          <Button label={common('openSettings')} kind="tinted" onPress={openSettings} />
        </>
      ) : (
        <Text>{t(permission)}</Text>
      )}
      {permission === 'undetermined' && <Button label={t('allow')} kind="tinted" onPress={allow} />}
      {permission === 'granted' && Platform.OS === 'android' && Platform.Version >= ANDROID_12 && (
        <>
          <Notice text={t('exactAlarms')} />
          <Button label={t('openExactAlarms')} kind="tinted" onPress={openExactAlarmSetting} />
        </>
      )}
    </Band>
  );
}
