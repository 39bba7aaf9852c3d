import type { ReleaseEvent } from '@hanjeong/contract';
import { socket } from './live';

export type PushMessage =
  /** The server's inbox gained or changed an entry. */
  | { type: 'inbox'; notificationId: string }
  /** A release reminder went off on this phone while the app was open. */
  | { type: 'reminder'; title: string; body: string; link: string }
  /** The user tapped a notification. */
  | { type: 'opened'; link: string };

/** The web has no device notifications, so there it is `unavailable`. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface PushGateway {
  /** Asks for permission to notify, if it was never asked. Call it only from a tap. */
  register(): Promise<PushPermission>;
  /** Returns how to stop listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Records the alert on the server, and schedules or cancels its reminders on this device. */
  setReleaseAlert(eventId: string, on: boolean): Promise<ReleaseEvent>;
  /** Never asks. */
  permission(): Promise<PushPermission>;
  /** Makes the device's scheduled reminders match the server's. Offline it leaves them as they are. */
  reconcile(): Promise<void>;
  /** Starts passing on the device's notifications, and the tap that launched the app. Returns how to stop. */
  watchDevice(): () => void;
}

const handlers = new Set<(message: PushMessage) => void>();

/** Hands a message to every `onMessage` handler. Tests inject theirs through it. */
export function deliverMessage(message: PushMessage): void {
  for (const handler of handlers) handler(message);
}

export const onMessage: PushGateway['onMessage'] = (handler) => {
  handlers.add(handler);
  return () => void handlers.delete(handler);
};

socket.on('inbox', ({ notificationId }) => deliverMessage({ type: 'inbox', notificationId }));
