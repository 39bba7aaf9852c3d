import { Button, Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { usePages, useWrite } from '../kit/api.ts';
import { say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { AliasDialog, type AliasDraft } from './alias-dialog.tsx';
import { SearchField } from './toolbar.tsx';

export function Aliases() {
  const [q, setQ] = useState('');
  const [editing, setEditing] = useState<AliasDraft>();
  const pages = usePages('GET /staff/aliases', { query: { q, limit: 50 } }, { keepPrevious: true });
  const remove = useWrite('DELETE /staff/aliases/:id', { refetches: ['GET /staff/aliases'] });

  return (
    <Stack>
      <Text>
        {say(
          '한 줄의 단어는 검색에서 서로 같게 취급됩니다. 상품 하나의 별명은 그 상품에서 수정하세요.',
          "Search takes the words of a row for one another. A single product's nickname belongs on that product.",
        )}
      </Text>
      <Group>
        <SearchField onSearch={setQ} />
        <Button onClick={() => setEditing({ words: [] })}>{say('별칭 추가', 'Add alias')}</Button>
      </Group>
      <PagedTable
        pages={pages}
        columns={[[say('같은 뜻의 단어', 'Words that mean the same'), ({ words }) => words.join(' = ')]]}
        actions={(alias) => [
          [say('수정', 'Edit'), () => setEditing(alias)],
          [say('삭제', 'Remove'), () => remove.mutate({ params: { id: alias.id } })],
        ]}
      />
      {editing && <AliasDialog alias={editing} onClose={() => setEditing(undefined)} />}
    </Stack>
  );
}
