import { Button, Group, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import { say } from './language.ts';

/** False leaves it out. `main` fills its button. */
type RowAction = [label: string, run: () => void, look?: 'main'] | false;

export interface TableLayout<Item> {
  columns: [heading: string, cell: (item: Item) => ReactNode][];
  /** The buttons of a row, in a last column. */
  actions?: (item: Item) => RowAction[];
}

function RowButtons({ actions }: { actions: RowAction[] }) {
  return (
    <Group gap="xs" wrap="nowrap" w="max-content">
      {actions
        .filter((action) => action !== false)
        .map(([label, run, look]) => (
          <Button key={label} size="xs" variant={look ? 'filled' : 'default'} onClick={run}>
            {label}
          </Button>
        ))}
    </Group>
  );
}

export function DataTable<Item extends { id: string }>({
  items,
  columns,
  actions,
}: TableLayout<Item> & { items: Item[] }) {
  return (
    <Table striped withTableBorder style={{ wordBreak: 'keep-all' }}>
      <Table.Thead>
        <Table.Tr>
          {columns.map(([heading], index) => (
            <Table.Th key={index}>{heading}</Table.Th>
          ))}
          {actions && <Table.Th>{say('작업', 'Actions')}</Table.Th>}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {items.map((item) => (
          <Table.Tr key={item.id}>
            {columns.map(([, cell], index) => (
              <Table.Td key={index}>{cell(item)}</Table.Td>
            ))}
            {actions && (
              <Table.Td>
                <RowButtons actions={actions(item)} />
              </Table.Td>
            )}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
