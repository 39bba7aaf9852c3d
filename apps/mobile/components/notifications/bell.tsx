import { useNotificationText } from '../../locales/notifications';
import { useRead } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { useUserId } from '../../stores/session';
import { IconButton } from '../kit';

export function Bell() {
  const t = useNotificationText();
  const navigation = useAppNavigation();
  const { data } = useRead('GET /notifications/unread', {}, { enabled: useUserId() !== null });
  return (
    <IconButton
      icon="notifications-outline"
      label={t('title')}
      count={data?.total}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
