// Stands in for expo-notifications, with the behaviour of its source and of the platforms under it.
import type * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

interface Pending {
  request: Expo.NotificationRequest;
  at: number;
}

const received = new Set<(notification: Expo.Notification) => void>();
const responded = new Set<(response: Expo.NotificationResponse) => void>();
let handler: Expo.NotificationHandler | null = null;

const newPhone = () => ({
  permission: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the user will answer when asked. */
  answer: 'granted' as 'granted' | 'denied',
  permissionRequests: 0,
  channels: [] as string[],
  pending: [] as Pending[],
  /** The notification centre. `banner` is whether it also popped up. */
  shown: [] as { notification: Expo.Notification; banner: boolean }[],
  lastResponse: null as Expo.NotificationResponse | null,
});

async function show(request: Expo.NotificationRequest, date: number) {
  if (phone.permission !== 'granted') return;
  const notification = { date, request };
  const appIsOpen = received.size > 0;
  // An open app shows only what its handler asks for.
  const behaviour = appIsOpen
    ? await handler?.handleNotification(notification)
    : { shouldShowBanner: true, shouldShowList: true };
  if (behaviour?.shouldShowBanner || behaviour?.shouldShowList)
    phone.shown.push({ notification, banner: behaviour.shouldShowBanner });
  for (const listener of received) listener(notification);
}

/** The test's side of the phone. */
export const phone = Object.assign(newPhone(), {
  reset: (): void => void Object.assign(phone, newPhone()),
  /** Sets off whatever is scheduled up to this time. */
  async reach(time: number): Promise<void> {
    const due = phone.pending.filter(({ at }) => at <= time);
    phone.pending = phone.pending.filter(({ at }) => at > time);
    for (const { request, at } of due) await show(request, at);
  },
  tap(notification: Expo.Notification): void {
    const response = { notification, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
    phone.lastResponse = response;
    for (const listener of responded) listener(response);
  },
});

export const AndroidImportance = { HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = () =>
  Promise.resolve({
    status: Platform.OS === 'android' && phone.permission === 'undetermined' ? 'denied' : phone.permission,
    granted: phone.permission === 'granted',
    canAskAgain: phone.permission !== 'denied',
    expires: 'never',
  });

export function requestPermissionsAsync() {
  phone.permissionRequests++;
  const canPrompt = Platform.OS !== 'android' || phone.channels.length > 0;
  if (phone.permission === 'undetermined' && canPrompt) phone.permission = phone.answer;
  return getPermissionsAsync();
}

export function setNotificationChannelAsync(id: string) {
  if (Platform.OS === 'android' && !phone.channels.includes(id)) phone.channels.push(id);
  return Promise.resolve(null);
}

export async function scheduleNotificationAsync(input: Expo.NotificationRequestInput): Promise<string> {
  const { identifier = String(Math.random()), content, trigger } = input;
  // What comes back has been through JSON, and its trigger is the platform's own.
  const request = JSON.parse(JSON.stringify({ identifier, content, trigger: null })) as Pending['request'];
  await cancelScheduledNotificationAsync(identifier);
  if (!trigger || !('date' in trigger)) {
    await show(request, Date.now());
    return identifier;
  }
  const at = new Date(trigger.date).getTime();
  if (Platform.OS === 'ios' && at <= Date.now()) throw new Error('time interval must be greater than 0');
  phone.pending = [...phone.pending, { request, at }]
    .sort((one, other) => one.at - other.at)
    .slice(0, Platform.OS === 'ios' ? IOS_PENDING_LIMIT : undefined);
  return identifier;
}

export const getAllScheduledNotificationsAsync = () =>
  Promise.resolve(phone.pending.map(({ request }) => request));

export function cancelScheduledNotificationAsync(identifier: string) {
  phone.pending = phone.pending.filter(({ request }) => request.identifier !== identifier);
  return Promise.resolve();
}

export const cancelAllScheduledNotificationsAsync = () => Promise.resolve(void (phone.pending = []));
export const dismissAllNotificationsAsync = () => Promise.resolve(void (phone.shown = []));

export const setNotificationHandler = (next: Expo.NotificationHandler | null) => void (handler = next);

const listenTo =
  <Listener>(listeners: Set<Listener>) =>
  (listener: Listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };

export const addNotificationReceivedListener = listenTo(received);
export const addNotificationResponseReceivedListener = listenTo(responded);

export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => void (phone.lastResponse = null);
