import { z } from 'zod';
import { ById, Id, Moment, page, PageQuery, type Wire } from './common.ts';
import type { Endpoints } from './endpoint.ts';

export const NotificationType = z.enum(['trade', 'match', 'release', 'style']);
export type NotificationType = Wire<typeof NotificationType>;

export const Notification = z.object({
  id: Id,
  type: NotificationType,
  kind: z.string(),
  refId: z.string(),
  title: z.string(),
  body: z.string(),
  /** The app path of its subject, such as `/trades/<id>`. */
  link: z.string(),
  read: z.boolean(),
  createdAt: Moment,
});
export type Notification = Wire<typeof Notification>;

/** Whether each type reaches the inbox. Urgent notifications always do. */
const NotificationSettings = z.record(NotificationType, z.boolean());

export const notificationEndpoints = {
  'GET /notifications': {
    summary: 'The inbox, newest first, worded in the language of Accept-Language',
    access: 'member',
    query: PageQuery.extend({ type: NotificationType.optional() }),
    response: page(Notification),
  },
  'GET /notifications/unread': {
    summary: 'How many notifications are unread, in all and by type',
    access: 'member',
    response: z.object({ total: z.int(), byType: z.partialRecord(NotificationType, z.int()) }),
  },
  'GET /notifications/:id': {
    summary: 'One notification',
    access: 'member',
    params: ById,
    response: Notification,
  },
  'POST /notifications/:id/read': { summary: 'Mark one notification read', access: 'member', params: ById },
  'POST /notifications/read': {
    summary: 'Mark every notification read, or those of one type',
    access: 'member',
    query: z.object({ type: NotificationType.optional() }),
  },
  'GET /notification-settings': {
    summary: 'Which types of notification are on',
    access: 'member',
    response: NotificationSettings,
  },
  'PUT /notification-settings/:type': {
    summary: 'Turn a type of notification on or off. Urgent ones arrive regardless',
    access: 'member',
    params: z.object({ type: NotificationType }),
    body: z.object({ on: z.boolean() }),
    response: NotificationSettings,
  },
} as const satisfies Endpoints;
