import type { Feature } from '../../services/navigation';
import { ReleaseWatcher } from './release-watcher';

declare module '../../services/navigation' {
  interface Routes {
    ReleaseSettings: undefined;
  }
}

export const releases: Feature = {
  tabs: { Releases: { path: 'releases', load: () => import('./releases-screen') } },
  screens: {
    Release: { path: 'releases/:releaseId', load: () => import('./release-screen') },
    ReleaseSettings: { path: 'release-settings', load: () => import('./settings-screen'), membersOnly: true },
  },
  Background: ReleaseWatcher,
};
