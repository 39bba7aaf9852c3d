import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { useReleasePartText } from '../locales/release-parts';
import { onAccountCleared } from '../stores/device-store';
import { api } from './api';
import { socket } from './live';
import { deliverMessage, onMessage, type PushGateway, type PushPermission } from './push-messages';
import { CHANNEL_ID, clearReminders, permission, presentNow, reconcileReminders } from './push-schedule';

async function makeChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: useReleasePartText.now('channel'),
    importance: AndroidImportance.HIGH,
  });
}

async function register(): Promise<PushPermission> {
  // Android 13 shows its prompt only once a channel exists.
  await makeChannel();
  const known = await permission();
  if (known !== 'undetermined') return known;
  return (await requestPermissionsAsync()).granted ? 'granted' : 'denied';
}

async function setReleaseAlert(id: string, on: boolean) {
  if (!on) {
    const { release } = await api.call('DELETE /releases/:id/alert', { params: { id } });
    await reconcileReminders();
    return release;
  }
  const { release, sentNow } = await api.call('PUT /releases/:id/alert', { params: { id } });
  if ((await register()) === 'granted') {
    if (sentNow) await presentNow(sentNow);
    await reconcileReminders();
  }
  return release;
}

function readNotification({ request: { content } }: Notification) {
  const link = content.data?.link;
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    link: typeof link === 'string' ? link : '/',
  };
}

function passOnTap({ notification }: NotificationResponse) {
  // It would otherwise be found again by the next watcher.
  clearLastNotificationResponse();
  deliverMessage({ type: 'opened', link: readNotification(notification).link });
}

function watchDevice() {
  setNotificationHandler({
    // While connected, the inbox shows the same reminder as a toast.
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: !socket.connected,
        shouldShowList: true,
        shouldPlaySound: !socket.connected,
        shouldSetBadge: false,
      }),
  });
  const subscriptions = [
    addNotificationReceivedListener((notification) =>
      deliverMessage({ type: 'reminder', ...readNotification(notification) }),
    ),
    addNotificationResponseReceivedListener(passOnTap),
  ];
  const launchedBy = getLastNotificationResponse();
  if (launchedBy) passOnTap(launchedBy);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

onAccountCleared(clearReminders);

/** Local notifications only: no push service is involved. */
export const pushGateway: PushGateway = {
  register,
  onMessage,
  setReleaseAlert,
  permission,
  reconcile: reconcileReminders,
  watchDevice,
};
