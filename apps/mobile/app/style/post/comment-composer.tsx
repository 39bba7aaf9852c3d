import { ApiError } from '@hanjeong/client';
import type { PostComment } from '@hanjeong/contract';
import { cleanText, MAX_COMMENT_LENGTH, visibleLength } from '@hanjeong/rules';
import { randomUUID } from 'expo-crypto';
import { useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { Button, Column, Field, IconButton, Inline, Text } from '../../../components/kit';
import { useDiscardGuard } from '../../../components/kit/form';
import { useCommonText } from '../../../locales/common';
import { useFormat } from '../../../locales/format';
import { useStyleText } from '../../../locales/style';
import { useWrite } from '../../../services/api';
import { haptics } from '../../../services/haptics';
import { COMMENT_READS } from './comment-thread';

/** The counter appears only when the limit is near. */
const COUNTED_FROM = MAX_COMMENT_LENGTH - 50;

interface ComposerProps {
  postId: string;
  replyTo: PostComment | null;
  onCancelReply: () => void;
  onSent: (comment: PostComment) => void;
  ref: Ref<TextInput>;
}

export function CommentComposer({ postId, replyTo, onCancelReply, onSent, ref }: ComposerProps) {
  const t = useStyleText();
  const common = useCommonText();
  const format = useFormat();
  const [text, setText] = useState('');
  const length = visibleLength(cleanText(text));
  useDiscardGuard(length > 0);
  const write = useWrite('POST /posts/:id/comments', {
    refetches: [...COMMENT_READS],
    onSuccess(comment, { body }) {
      setText((typed) => (typed === body.text ? '' : typed));
      onSent(comment);
    },
    onError: haptics.error,
  });
  const last = write.variables;
  const failure = last?.body.text === text ? write.error : null;

  function send() {
    const body = { text, replyTo: replyTo?.id };
    // After silence the same words go under the same key, so that they cannot appear twice.
    const isRetry = failure instanceof ApiError && !failure.isFinal && last?.body.replyTo === body.replyTo;
    write.mutate({ params: { id: postId }, body, key: isRetry && last ? last.key : randomUUID() });
  }

  const isTooLong = length > MAX_COMMENT_LENGTH;
  const canSend = length > 0 && !isTooLong;
  return (
    <Column>
      {replyTo && (
        <Inline>
          <Text colour="secondary" numberOfLines={1} grow>
            {t('replyingTo', { nickname: replyTo.author.nickname })}
          </Text>
          <IconButton icon="close" size={20} label={common('cancel')} onPress={onCancelReply} />
        </Inline>
      )}
      <Inline align="flex-start">
        <Column grow>
          <Field
            ref={ref}
            label={t('comment')}
            hideLabel
            placeholder={t('commentPrompt')}
            value={text}
            onChangeText={setText}
            returnKeyType="send"
            onSubmitEditing={() => canSend && !write.isPending && send()}
            error={isTooLong ? t('tooLong', { count: MAX_COMMENT_LENGTH }) : failure && format.error(failure)}
            counter={length > COUNTED_FROM ? `${length}/${MAX_COMMENT_LENGTH}` : undefined}
          />
        </Column>
        <Button label={t('send')} disabled={!canSend} busy={write.isPending} onPress={send} />
      </Inline>
    </Column>
  );
}
