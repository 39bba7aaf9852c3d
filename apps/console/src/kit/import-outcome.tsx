import type { ImportReport } from '@hanjeong/contract';
import { formatNumber } from '@hanjeong/rules';
import { Alert, List, Paper, ScrollArea, SimpleGrid, Stack, Table, Text } from '@mantine/core';
import { say } from './language.ts';

export function ImportOutcome({ report }: { report: ImportReport }) {
  const { added, updated, unchanged, refused, refusals, notes } = report;
  const counts = [
    [say('추가', 'Added'), added],
    [say('수정', 'Updated'), updated],
    [say('변경 없음', 'Unchanged'), unchanged],
    [say('거부', 'Refused'), refused],
  ] as const;
  return (
    <Stack>
      <SimpleGrid cols={4}>
        {counts.map(([label, count]) => (
          <Paper key={label} withBorder p="sm" role="group" aria-label={label}>
            <Text size="sm">{label}</Text>
            <Text size="xl" fw={700}>
              {formatNumber(count)}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
      {notes.length > 0 && (
        <Alert color="blue">
          <ScrollArea.Autosize mah={140} type="auto">
            <List size="sm">
              {notes.map((note) => (
                <List.Item key={note}>{note}</List.Item>
              ))}
            </List>
          </ScrollArea.Autosize>
        </Alert>
      )}
      {refusals.length > 0 && (
        <ScrollArea.Autosize mah={280} type="auto">
          <Table
            striped
            withTableBorder
            data={{
              head: [say('행', 'Row'), say('거부 사유', 'Why it is refused')],
              body: refusals.map(({ row, cause }) => [row, cause]),
            }}
          />
        </ScrollArea.Autosize>
      )}
      {refused > refusals.length && (
        <Text size="sm">
          {say(`처음 ${refusals.length}개만 표시합니다.`, `Only the first ${refusals.length} are listed.`)}
        </Text>
      )}
    </Stack>
  );
}
