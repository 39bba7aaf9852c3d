import { Button, Modal, Stack, TagsInput } from '@mantine/core';
import { useState } from 'react';
import { showSuccess, useWrite } from '../kit/api.ts';
import { say } from '../kit/language.ts';

export interface AliasDraft {
  id?: string;
  words: string[];
}

export function AliasDialog({
  alias: { id, words: initial },
  onClose,
}: {
  alias: AliasDraft;
  onClose: () => void;
}) {
  const [words, setWords] = useState(initial);
  function onSuccess() {
    showSuccess(say('별칭을 저장했습니다.', 'Alias saved.'));
    onClose();
  }
  const add = useWrite('POST /staff/aliases', { refetches: ['GET /staff/aliases'], onSuccess });
  const change = useWrite('PUT /staff/aliases/:id', { refetches: ['GET /staff/aliases'], onSuccess });
  return (
    <Modal opened closeOnClickOutside={false} onClose={onClose} title={say('검색 별칭', 'Search alias')}>
      <Stack>
        <TagsInput
          data-autofocus
          label={say('같은 뜻의 단어', 'Words that mean the same')}
          description={say(
            '두 개 이상. 상품명에 쓰이는 표기를 맨 앞에 두세요.',
            'Two or more. Put the spelling that product names use first.',
          )}
          placeholder={say('입력 후 Enter', 'Type, then Enter')}
          value={words}
          onChange={setWords}
        />
        <Button
          disabled={words.length < 2}
          loading={add.isPending || change.isPending}
          onClick={() =>
            id ? change.mutate({ params: { id }, body: { words } }) : add.mutate({ body: { words } })
          }
        >
          {say('저장', 'Save')}
        </Button>
      </Stack>
    </Modal>
  );
}
