import { HOUR } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { dropOldNotifications } from './drop-old-notifications.ts';
import { routes } from './routes.ts';

export { finishCopies, leaseDueCopies, type DueCopy } from './due-copies.ts';
export { eraseNotificationData } from './erase-notifications.ts';
export { notificationKind, wordNotification } from './kinds.ts';
export { notice, notify, type Notice } from './notify.ts';

export const notificationsModule: ServerModule = {
  routes,
  sweeps: [{ name: 'drop old notifications', everyMs: HOUR, run: dropOldNotifications }],
};
