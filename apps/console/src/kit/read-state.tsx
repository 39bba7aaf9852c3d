import { explain, isRefusal } from '@hanjeong/client';
import { Alert, Loader } from '@mantine/core';
import { language, say } from './language.ts';

/** Why a request failed, or else a spinner while it is `pending`. */
export function ReadState({ error, pending }: { error: Error | null; pending?: boolean }) {
  if (error) return <Alert color="red">{explain(error, language)}</Alert>;
  return pending ? <Loader /> : null;
}

/** In place of a page whose address names its subject. */
export function PageState({ error }: { error: Error | null }) {
  if (!isRefusal(error, 'invalid_input')) return <ReadState error={error} pending />;
  return (
    <Alert color="red">
      {say(
        '링크가 올바르지 않습니다. 목록에서 다시 열어 주세요.',
        'This link is incomplete. Open it again from its list.',
      )}
    </Alert>
  );
}
