import { explain } from '@hanjeong/client';
import type { Pages } from '@hanjeong/client/query';
import { Alert, Button, Loader, Stack, Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { language, say } from './language.ts';

interface PagedTableProps<Item> {
  pages: Pages<Item>;
  columns: [heading: string, cell: (item: Item) => ReactNode][];
  empty?: string;
}

export function PagedTable<Item extends { id: string }>({
  pages,
  columns,
  empty = say('항목이 없습니다.', 'Nothing here.'),
}: PagedTableProps<Item>) {
  const { items, error, isPending } = pages;
  return (
    <Stack>
      <Table striped withTableBorder>
        <Table.Thead>
          <Table.Tr>
            {columns.map(([heading], index) => (
              <Table.Th key={index}>{heading}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {items.map((item) => (
            <Table.Tr key={item.id}>
              {columns.map(([, cell], index) => (
                <Table.Td key={index}>{cell(item)}</Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {error && <Alert color="red">{explain(error, language)}</Alert>}
      {isPending && <Loader />}
      {!isPending && !error && items.length === 0 && <Text>{empty}</Text>}
      {pages.hasNextPage && (
        <Button variant="default" loading={pages.isFetchingNextPage} onClick={pages.loadMore}>
          {say('더 보기', 'Load more')}
        </Button>
      )}
    </Stack>
  );
}
