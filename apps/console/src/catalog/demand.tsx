import { formatNumber } from '@hanjeong/rules';
import { SegmentedControl, Stack } from '@mantine/core';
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
        ]}
        actions={({ id, text }) => [
          [say('별칭으로 추가', 'Add as alias'), () => setAlias({ words: [text] })],
          [say('처리 완료', 'Done'), () => clear.mutate({ params: { id } })],
        ]}
      />
      {alias && <AliasDialog alias={alias} onClose={() => setAlias(undefined)} />}
    </Stack>
  );
}
