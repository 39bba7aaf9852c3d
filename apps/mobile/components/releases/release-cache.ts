import type { ReleaseEvent } from '@hanjeong/contract';
import { queryClient, refetch } from '../../services/api';

const READS = ['GET /releases', 'GET /releases/:id', 'GET /release-banners'] as const;

/** Shows the server's answer to a change wherever that release is listed. */
export function showEverywhere(release: ReleaseEvent): void {
  const swap = (shown: ReleaseEvent) => (shown.id === release.id ? release : shown);
  queryClient.setQueriesData<ReleaseEvent>(
    { queryKey: ['GET /releases/:id'] },
    (shown) => shown && swap(shown),
  );
  queryClient.setQueriesData<{ items: ReleaseEvent[] }>(
    { queryKey: ['GET /releases'] },
    (list) => list && { ...list, items: list.items.map(swap) },
  );
}

export async function reloadReleases(): Promise<void> {
  // A first load that is under way may predate the change, and a refetch would only join it.
  const firstLoads = READS.flatMap((read) => queryClient.getQueryCache().findAll({ queryKey: [read] }))
    .filter(({ state }) => state.data === undefined)
    .flatMap(({ promise }) => promise ?? []);
  await Promise.allSettled(firstLoads);
  await refetch(...READS);
}
