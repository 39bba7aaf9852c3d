import { useQuery } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';
import { Band, Button, Notice, Text } from '../../components/kit';
import { useCommonText } from '../../locales/common';
import { useReleasePartText } from '../../locales/release-parts';
import { useReleaseText } from '../../locales/releases';
import { pushGateway } from '../../services/push-gateway';

const ANDROID_12 = 31;

const openExactAlarmSetting = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());

export function PhonePermission() {
  const t = useReleaseText();
  const part = useReleasePartText();
  const common = useCommonText();
  // A query, so that it is read again on coming back from Settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification permission'],
    queryFn: () => pushGateway.permission(),
    staleTime: 0,
  });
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
          <Button label={common('openSettings')} kind="tinted" onPress={() => Linking.openSettings()} />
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
