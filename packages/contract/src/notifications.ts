import { z } from 'zod';
import { Id, Moment, page, PageQuery, type Wire } from './common.ts';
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

export const notificationEndpoints = {
  'GET /notifications': {
    summary: 'The inbox, newest first, worded in the language of Accept-Language',
    access: 'member',
    query: PageQuery.extend({ type: NotificationType.optional() }),
    response: page(Notification),
  },
} as const satisfies Endpoints;
