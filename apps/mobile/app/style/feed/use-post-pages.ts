import { isRefusal } from '@hanjeong/client';
import { useEffect } from 'react';
import { reloadFeeds, type FeedQuery } from '../../../components/style/post-cache';
import { usePages } from '../../../services/api';

/** A feed that changes only when asked to, so that it never moves under the reader. */
export function usePostPages(query: FeedQuery, enabled = true) {
  const pages = usePages('GET /posts', { query }, { staleTime: Infinity, gcTime: 0, enabled });
  const identity = JSON.stringify(query);
  const refetch = () => reloadFeeds((other) => JSON.stringify(other) === identity);
  const isExpired = isRefusal(pages.error, 'feed_expired');

  useEffect(() => {
    if (isExpired) void reloadFeeds((other) => JSON.stringify(other) === identity);
  }, [isExpired, identity]);

  return { ...pages, refetch };
}
