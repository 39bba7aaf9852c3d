import type { ReportSubject } from '@hanjeong/contract';
import type { Feature } from '../../services/navigation';
import { onAccountCleared } from '../../stores/device-store';

declare module '../../services/navigation' {
  interface Routes {
    EditPost: { postId: string };
    ProductPosts: { productId: string };
    Hashtag: { hashtag: string };
    SavedPosts: undefined;
    Follows: { userId: string; side: 'followers' | 'following' };
    StyleSearch: undefined;
    Report: { subject: ReportSubject; subjectId: string };
    CommunityRules: undefined;
  }
}

// A draft's photos must leave with the account even if Compose was never opened in this run.
onAccountCleared(async () => (await import('../../services/photo-files')).dropKeptPhotos());

export const style: Feature = {
  tabs: { Style: { path: 'style', load: () => import('./feed/style-screen') } },
  screens: {
    StyleSearch: { path: 'style/search', load: () => import('./people/search-screen') },
    Hashtag: { path: 'hashtags/:hashtag', load: () => import('./feed/hashtag-screen') },
    ProductPosts: { path: 'products/:productId/posts', load: () => import('./feed/product-posts-screen') },
    SavedPosts: { path: 'saved-posts', load: () => import('./feed/saved-screen'), membersOnly: true },
    Post: { path: 'posts/:postId', load: () => import('./post/post-screen') },
    EditPost: {
      path: 'posts/:postId/edit',
      load: () => import('./compose/edit-post-screen'),
      membersOnly: true,
    },
    Compose: { path: 'compose', load: () => import('./compose/compose-screen'), membersOnly: true },
    Profile: { path: 'people/:userId', load: () => import('./people/profile-screen') },
    Follows: { path: 'people/:userId/:side', load: () => import('./people/follows-screen') },
    Report: {
      path: 'report/:subject/:subjectId',
      load: () => import('./safety/report-screen'),
      membersOnly: true,
    },
    BlockedUsers: { path: 'blocked-users', load: () => import('./safety/blocked-screen'), membersOnly: true },
    CommunityRules: { path: 'community-rules', load: () => import('./safety/rules-screen') },
  },
};
