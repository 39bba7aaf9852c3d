import type { Notification } from '@hanjeong/contract';
import { api, refetch, showFailure } from '../../services/api';
import { openLink } from '../../services/open-link';

export const refetchInbox = () => refetch('GET /notifications', 'GET /notifications/unread');

export function markRead({ id, read }: Notification): void {
  if (!read) api.call('POST /notifications/:id/read', { params: { id } }).then(refetchInbox, showFailure);
}

export function openNotification(notification: Notification): void {
  markRead(notification);
  void openLink(notification.link);
}
