import { Paper, Stack, Table, Title } from '@mantine/core';
import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Paper withBorder p="md">
      <Stack gap="sm">
        <Title order={2} size="h4">
          {title}
        </Title>
        {children}
      </Stack>
    </Paper>
  );
}

/** Labels and their values. A row without a value is left out. */
export function Facts({ rows, align }: { rows: [label: string, value: ReactNode][]; align?: 'right' }) {
  return (
    <Table>
      <Table.Tbody>
        {rows
          .filter(([, value]) => Boolean(value))
          .map(([label, value]) => (
            <Table.Tr key={label}>
              <Table.Th scope="row" fw={400} c="dimmed" w={align ? undefined : 130}>
                {label}
              </Table.Th>
              <Table.Td ta={align} style={{ overflowWrap: 'anywhere' }}>
                {value}
              </Table.Td>
            </Table.Tr>
          ))}
      </Table.Tbody>
    </Table>
  );
}
