import type { Feature } from '../../services/navigation';
import { InboxWatch } from './inbox-watch';

declare module '../../services/navigation' {
  interface Routes {
    NotificationSettings: undefined;
  }
}

export const notifications: Feature = {
  screens: {
    Notifications: { path: 'notifications', load: () => import('./notifications-screen'), membersOnly: true },
    NotificationSettings: {
      path: 'notifications/settings',
      load: () => import('./settings-screen'),
      membersOnly: true,
    },
  },
  Background: InboxWatch,
};
