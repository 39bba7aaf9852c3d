import { route } from '../platform/http/route.ts';
import { markAllRead, markRead } from './mark-read.ts';
import { countUnread, readInbox, readNotification } from './read-inbox.ts';
import { readNotificationSettings, switchNotifications } from './settings.ts';

export const routes = [
  route('GET /notifications', ({ ctx, user, language, query }) => readInbox(ctx, user.id, language, query)),
  route('GET /notifications/unread', ({ ctx, user }) => countUnread(ctx, user.id)),
  route('GET /notifications/:id', ({ ctx, user, language, params }) =>
    readNotification(ctx, user.id, language, params.id),
  ),
  route('POST /notifications/:id/read', ({ ctx, user, params }) => markRead(ctx, user.id, params.id)),
  route('POST /notifications/read', ({ ctx, user, query }) => markAllRead(ctx, user.id, query.type)),
  route('GET /notification-settings', ({ ctx, user }) => readNotificationSettings(ctx, user.id)),
  route('PUT /notification-settings/:type', ({ ctx, user, params, body }) =>
    switchNotifications(ctx, user.id, params.type, body.on),
  ),
];
