import type { ServerModule } from '../platform/module.ts';
import { routes } from './routes.ts';

export { notificationKind, wordNotification } from './kinds.ts';
export { notice, notify, type Notice } from './notify.ts';

export const notificationsModule: ServerModule = { routes };
