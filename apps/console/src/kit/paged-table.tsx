import type { Pages } from '@hanjeong/client/query';
import { Button, Stack, Text } from '@mantine/core';
import { DataTable, type TableLayout } from './data-table.tsx';
import { say } from './language.ts';
import { ReadState } from './read-state.tsx';

interface PagedTableProps<Item> extends TableLayout<Item> {
  pages: Pages<Item>;

  empty?: string;
}

export function PagedTable<Item extends { id: string }>({
  pages,
  empty = say('항목이 없습니다.', 'Nothing here.'),
  ...layout
}: PagedTableProps<Item>) {
  const { items, error, isPending } = pages;
  return (
    <Stack>
      <DataTable items={items} {...layout} />
      <ReadState error={error} pending={isPending} />
      {!isPending && !error && items.length === 0 && <Text>{empty}</Text>}
      {pages.hasNextPage && (
        <Button variant="default" loading={pages.isFetchingNextPage} onClick={pages.loadMore}>
          {say('더 보기', 'Load more')}
        </Button>
      )}
    </Stack>
  );
}
