import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { usePages, useWrite } from '../kit/api.ts';
import { say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';

export function WordFilter() {
  const [word, setWord] = useState('');
  const words = usePages('GET /staff/blocked-words', { query: { limit: 100 } });
  const add = useWrite('POST /staff/blocked-words', {
    refetches: ['GET /staff/blocked-words'],
    onSuccess: () => setWord(''),
  });
  const remove = useWrite('DELETE /staff/blocked-words/:id', { refetches: ['GET /staff/blocked-words'] });
  return (
    <Stack maw={560}>
      <Text size="sm">
        {say(
          '이 단어는 게시물, 댓글, 닉네임, 소개에 새로 쓸 수 없습니다. 한글은 단어의 일부여도, 영문은 단어 전체가 같을 때 걸러집니다.',
          'New captions, comments, nicknames and bios may not hold these. A Korean word counts inside other words; a Latin one only as a whole word.',
        )}
      </Text>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          add.mutate({ body: { word } });
        }}
      >
        <Group align="flex-end">
          <TextInput
            label={say('단어', 'Word')}
            required
            maxLength={40}
            flex={1}
            value={word}
            onChange={(event) => setWord(event.currentTarget.value)}
          />
          <Button type="submit" loading={add.isPending}>
            {say('추가', 'Add')}
          </Button>
        </Group>
      </form>
      <PagedTable
        pages={words}
        columns={[[say('단어', 'Word'), (listed) => listed.word]]}
        actions={({ id }) => [[say('삭제', 'Remove'), () => remove.mutate({ params: { id } })]]}
      />
    </Stack>
  );
}
