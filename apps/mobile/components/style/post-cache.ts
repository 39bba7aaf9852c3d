import type { RequestOf, ResponseOf, StylePost } from '@hanjeong/contract';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { queryClient } from '../../services/api';

export type FeedQuery = NonNullable<RequestOf<'GET /posts'>['query']>;
type Feed = InfiniteData<ResponseOf<'GET /posts'>>;

const FEEDS = { queryKey: ['GET /posts'] };

export const listedPost = (postId: string): StylePost | undefined =>
  queryClient
    .getQueriesData<Feed>(FEEDS)
    .flatMap(([, feed]) => feed?.pages.flatMap(({ items }) => items) ?? [])
    .find(({ id }) => id === postId);

/** Changes posts where they stand in every loaded feed, so that no list reshuffles. Null takes one out. */
export function changeListedPosts(change: (post: StylePost) => StylePost | null): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(FEEDS)) {
    queryClient.setQueryData<Feed>(
      queryKey,
      (feed) =>
        feed && {
          ...feed,
          pages: feed.pages.map((page) => ({
            ...page,
            items: page.items.flatMap((post) => change(post) ?? []),
          })),
        },
      { updatedAt: state.dataUpdatedAt },
    );
    // Writing to a feed must not cancel a reload that it is due.
    if (state.isInvalidated)
      void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

/** Starts the matching feeds again from their first page. */
export function reloadFeeds(matches: (query: FeedQuery) => boolean): Promise<void> {
  const feeds = {
    ...FEEDS,
    predicate: ({ queryKey }: Query) => matches((queryKey[1] as { query: FeedQuery }).query),
  };
  queryClient.setQueriesData<Feed>(
    feeds,
    (feed) => feed && { pages: feed.pages.slice(0, 1), pageParams: feed.pageParams.slice(0, 1) },
  );
  return queryClient.invalidateQueries(feeds);
}
