import { Loaded, Notice, Panel, Row, Screen, TextButton, Toggle } from '../../components/kit';
import { useCommonText } from '../../locales/common';
import { useNotificationText } from '../../locales/notifications';
import { refetch, useRead, useWrite } from '../../services/api';
import { openSettings } from '../../services/permissions';
import { pushGateway } from '../../services/push-gateway';
import { usePushPermission } from '../../services/push-permission';
import { TYPE_LOOKS, TYPES } from './types';

export default function NotificationSettingsScreen() {
  const t = useNotificationText();
  const common = useCommonText();
  const settings = useRead('GET /notification-settings', {});
  const permission = usePushPermission();
  const change = useWrite('PUT /notification-settings/:type', {
    onSuccess() {
      // Reminders scheduled on this phone follow the release setting.
      void pushGateway.reconcile();
      return refetch('GET /notification-settings');
    },
  });
  const sending = change.isPending ? change.variables : undefined;
  return (
    <Screen title={t('settings')}>
      {permission.data === 'denied' && (
        <Notice tone="warning" text={t('deviceOff')}>
          <TextButton label={common('openSettings')} colour="warning" onPress={openSettings} />
        </Notice>
      )}
      <Loaded query={settings}>
        {(isOn) => (
          <Panel>
            {TYPES.map((type) => (
              <Row
                key={type}
                {...TYPE_LOOKS[type]}
                label={t(type)}
                detail={t(`${type}Hint`)}
                trailing={
                  <Toggle
                    label={t(type)}
                    value={sending?.params.type === type ? sending.body.on : isOn[type]}
                    onChange={(on) => change.mutate({ params: { type }, body: { on } })}
                  />
                }
              />
            ))}
          </Panel>
        )}
      </Loaded>
      <Notice text={t('urgent')} />
    </Screen>
  );
}
