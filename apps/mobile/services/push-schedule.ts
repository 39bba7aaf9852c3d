import type { Reminder } from '@hanjeong/contract';
import { SECOND } from '@hanjeong/rules';
import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  PermissionStatus,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import { currentUserId } from '../stores/session';
import { api } from './api';
import type { PushPermission } from './push-messages';

export const CHANNEL_ID = 'releases';

/** A smaller difference between the clocks is the network's delay. */
const IGNORED_SKEW = 10 * SECOND;
/** iOS refuses a trigger that is not in the future. */
const SHORTEST_WAIT = 2 * SECOND;

export async function permission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 says "denied" before it was ever asked, and also when it is granted but switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** The platforms give a trigger back in different shapes, so what was scheduled is compared by this. */
const stampOf = ({ at, title, body }: Reminder, skew: number) =>
  [at, Math.round(skew / IGNORED_SKEW), title, body].join('|');

function present({ id, title, body, link }: Reminder, later?: { date: number; stamp: string }) {
  return scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { link, stamp: later?.stamp ?? '' } },
    trigger: later
      ? { type: SchedulableTriggerInputTypes.DATE, date: later.date, channelId: CHANNEL_ID }
      : { channelId: CHANNEL_ID },
  });
}

async function matchServer() {
  const userId = currentUserId();
  if (!userId || (await permission()) !== 'granted') return;
  const { now, items } = await api.call('GET /me/release-reminders');
  if (currentUserId() !== userId) return;
  // Triggers follow the phone's clock, which may be wrong.
  const ahead = Date.parse(now) - Date.now();
  const skew = Math.abs(ahead) < IGNORED_SKEW ? 0 : ahead;
  const missing = new Map(items.map((reminder) => [reminder.id, reminder]));
  for (const { identifier, content } of await getAllScheduledNotificationsAsync()) {
    const wanted = missing.get(identifier);
    if (wanted && content.data?.stamp === stampOf(wanted, skew)) missing.delete(identifier);
    else await cancelScheduledNotificationAsync(identifier);
  }
  for (const reminder of missing.values()) {
    const date = Date.parse(reminder.at) - skew;
    if (date > Date.now() + SHORTEST_WAIT) await present(reminder, { date, stamp: stampOf(reminder, skew) });
  }
}

let lastInLine = Promise.resolve();
let waitingMatch: Promise<void> | null = null;

/** One change at a time, so that an old answer never overwrites a newer one. The next match mends a failure. */
const inTurn = (work: () => Promise<unknown>) =>
  (lastInLine = lastInLine.then(work).then(
    () => undefined,
    () => undefined,
  ));

export const reconcileReminders = (): Promise<void> =>
  (waitingMatch ??= inTurn(() => {
    waitingMatch = null;
    return matchServer();
  }));

export const presentNow = (reminder: Reminder): Promise<void> => inTurn(() => present(reminder));

export const clearReminders = (): Promise<void> =>
  inTurn(() => Promise.all([cancelAllScheduledNotificationsAsync(), dismissAllNotificationsAsync()]));
