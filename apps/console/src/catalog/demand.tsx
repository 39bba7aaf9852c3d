import { formatNumber } from '@hanjeong/rules';
import { Button, Group, SegmentedControl, Stack } from '@mantine/core';
import { useState } from 'react';
import { usePages, useWrite } from '../kit/api.ts';
import { dateTime, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { AliasDialog, type AliasDraft } from './alias-dialog.tsx';

export function Demand() {
  const [kind, setKind] = useState<'search' | 'request'>('search');
  const [alias, setAlias] = useState<AliasDraft>();
  const pages = usePages('GET /staff/demand', { query: { kind, limit: 50 } });
  const clear = useWrite('DELETE /staff/demand/:id', { refetches: ['GET /staff/demand'] });
  const actions = ({ id, text }: { id: string; text: string }) => (
    <Group gap="xs">
      <Button size="xs" variant="default" onClick={() => setAlias({ words: [text] })}>
        {say('별칭으로 추가', 'Add as alias')}
      </Button>
      <Button size="xs" variant="default" onClick={() => clear.mutate({ params: { id } })}>
        {say('처리 완료', 'Done')}
      </Button>
    </Group>
  );
  return (
    <Stack>
      <SegmentedControl
        w="fit-content"
        value={kind}
        onChange={(value) => setKind(value as typeof kind)}
        data={[
          { value: 'search', label: say('결과 없는 검색', 'Searches that found nothing') },
          { value: 'request', label: say('상품 등록 요청', 'Requested products') },
        ]}
      />
      <PagedTable
        pages={pages}
        columns={[
          [say('내용', 'Text'), ({ text }) => <span style={{ overflowWrap: 'anywhere' }}>{text}</span>],
          [say('횟수', 'Times'), ({ count }) => formatNumber(count)],
          [say('마지막', 'Last'), ({ lastAt }) => dateTime(lastAt)],
          [say('작업', 'Actions'), actions],
        ]}
      />
      {alias && <AliasDialog alias={alias} onClose={() => setAlias(undefined)} />}
    </Stack>
  );
}
