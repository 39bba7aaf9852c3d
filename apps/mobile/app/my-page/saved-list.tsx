import { Fragment, type ReactNode } from 'react';
import { Button, EmptyState, Loaded, Screen, type EmptyStateProps } from '../../components/kit';

interface SavedListProps<Item> {
  title: string;
  query: { data: { items: Item[] } | undefined; error: Error | null; refetch: () => Promise<unknown> };
  /** Offered until there are `limit`. */
  add: { label: string; onPress: () => void };
  limit: number;
  empty: EmptyStateProps;
  children: (item: Item) => ReactNode;
}

/** The screen of a member's addresses or cards. */
export function SavedList<Item extends { id: string }>({
  title,
  query,
  add,
  limit,
  empty,
  children,
}: SavedListProps<Item>) {
  const hasRoom = (query.data?.items.length ?? 0) < limit;
  return (
    <Screen title={title} onRefresh={query.refetch} footer={hasRoom && <Button icon="add" {...add} />}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState {...empty} />
          ) : (
            items.map((item) => <Fragment key={item.id}>{children(item)}</Fragment>)
          )
        }
      </Loaded>
    </Screen>
  );
}
