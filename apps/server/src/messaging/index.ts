import { SECOND } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { sendUrgentNotifications } from './send-urgent-notifications.ts';

export { canReach, sendMessage, type Recipient } from './send-message.ts';
export { sendersOf } from './senders.ts';

export const messagingModule: ServerModule = {
  sweeps: [{ name: 'send urgent notifications', everyMs: 5 * SECOND, run: sendUrgentNotifications }],
};
