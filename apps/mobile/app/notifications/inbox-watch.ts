import debounce from 'lodash.debounce';
import { useEffect } from 'react';
import { api } from '../../services/api';
import { socket } from '../../services/live';
import { navigationRef } from '../../services/navigation';
import { pushGateway } from '../../services/push-gateway';
import { toast } from '../../services/toast';
import { openNotification, refetchInbox } from './inbox';

/** A burst, such as a hundred asks expiring together, makes one reload and one toast. */
const BURST = 200;

/** The list shows it by itself, and a screen about its subject shows the news in place. */
function isOnScreen(refId: string) {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return (
    route?.name === 'Notifications' ||
    (route?.name === 'Trade' && Object.values(route.params ?? {}).includes(refId))
  );
}

async function announce(id: string) {
  void refetchInbox();
  const notification = await api.call('GET /notifications/:id', { params: { id } }).catch(() => null);
  if (!notification || notification.read || isOnScreen(notification.refId)) return;
  toast.info(notification.title, {
    detail: notification.body,
    onPress: () => openNotification(notification),
  });
}

export function InboxWatch(): null {
  useEffect(() => {
    const announceLatest = debounce((id: string) => void announce(id), BURST, { maxWait: 10 * BURST });
    const stop = pushGateway.onMessage(
      (message) => void (message.type === 'inbox' && announceLatest(message.notificationId)),
    );
    const catchUp = () => void refetchInbox();
    socket.io.on('reconnect', catchUp);
    return () => {
      stop();
      announceLatest.cancel();
      socket.io.off('reconnect', catchUp);
    };
  }, []);
  return null;
}
