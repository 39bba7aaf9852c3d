import type { NotificationType } from '@hanjeong/contract';
import type { Generated } from 'kysely';
import type { Json } from '../platform/database/tables.ts';

declare module '../platform/database/tables.ts' {
  interface Tables {
    notifications: {
      id: string;
      userId: string;
      type: NotificationType;
      kind: string;
      refId: string;
      data: Json<unknown>;
      mergeKey: string | null;
      count: Generated<number>;
      read: Generated<boolean>;
      /** Set while a copy by mail or SMS is still to be sent. */
      sendDueAt: Date | null;
      sendAttempts: Generated<number>;
      createdAt: Date;
    };
    mutedNotifications: { userId: string; type: NotificationType };
  }
}
