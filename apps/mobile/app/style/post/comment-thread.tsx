import type { PostComment } from '@hanjeong/contract';
import { ActivityIndicator, View } from 'react-native';
import {
  Avatar,
  Badge,
  Column,
  confirm,
  Inline,
  Text,
  TextButton,
  themedStyles,
  Touchable,
} from '../../../components/kit';
import { GUTTER, RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/theme';
import { useCommonText } from '../../../locales/common';
import { useFormat } from '../../../locales/format';
import { useStyleText } from '../../../locales/style';
import { useSafetyText } from '../../../locales/style-safety';
import { usePages, useWrite } from '../../../services/api';
import { useAppNavigation } from '../../../services/navigation';
import { useUserId } from '../../../stores/session';

export const COMMENT_READS = [
  'GET /posts/:id',
  'GET /posts/:id/comments',
  'GET /comments/:id/replies',
] as const;

interface CommentProps {
  comment: PostComment;
  postAuthorId: string;
  onReply: (comment: PostComment) => void;
}

function Bubble({ comment, postAuthorId, onReply }: CommentProps) {
  const t = useStyleText();
  const common = useCommonText();
  const safety = useSafetyText();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const remove = useWrite('DELETE /comments/:id', { refetches: [...COMMENT_READS] });
  const { id, author } = comment;

  async function askToDelete() {
    const text = comment.replyCount > 0 ? t('deleteCommentText') : undefined;
    if (
      await confirm({ title: t('deleteCommentTitle'), text, confirmLabel: common('delete'), tone: 'danger' })
    )
      remove.mutate({ params: { id } });
  }

  return (
    <Inline gap="xs" align="flex-start">
      <Touchable
        aria-label={author.nickname}
        onPress={() => navigation.push('Profile', { userId: author.id })}
        style={styles.avatar}
      >
        <Avatar url={author.photoUrl} size={comment.parentId ? 28 : 36} />
      </Touchable>
      <Column grow align="flex-start">
        <View style={styles.bubble}>
          <Inline gap="xs" wrap>
            <Text variant="chip">{author.nickname}</Text>
            {author.id === postAuthorId && <Badge label={t('author')} tone="green" />}
            <Text variant="caption" colour="secondary">
              {format.ago(comment.createdAt)}
            </Text>
          </Inline>
          <Text>{comment.text}</Text>
        </View>
        <Inline gap="m" style={styles.actions}>
          <TextButton label={t('reply')} colour="secondary" onPress={() => onReply(comment)} />
          {(userId === author.id || userId === postAuthorId) && (
            <TextButton label={common('delete')} colour="secondary" onPress={() => void askToDelete()} />
          )}
          {userId !== author.id && (
            <TextButton
              label={safety('report')}
              colour="secondary"
              onPress={() => navigation.navigate('Report', { subject: 'comment', subjectId: id })}
            />
          )}
        </Inline>
      </Column>
    </Inline>
  );
}

function Replies({ comment, ...rest }: CommentProps) {
  const t = useStyleText();
  const common = useCommonText();
  const replies = usePages('GET /comments/:id/replies', { params: { id: comment.id } });
  return (
    <>
      {replies.items.map((reply) => (
        <Bubble key={reply.id} comment={reply} {...rest} />
      ))}
      {(replies.isPending || replies.isFetchingNextPage) && (
        <ActivityIndicator aria-label={common('loading')} />
      )}
      {replies.error && <TextButton label={common('retry')} onPress={() => void replies.refetch()} />}
      {replies.hasNextPage && <TextButton label={t('moreReplies')} onPress={replies.loadMore} />}
    </>
  );
}

export function CommentThread({
  open,
  onOpen,
  ...props
}: CommentProps & { open: boolean; onOpen: () => void }) {
  const t = useStyleText();
  const styles = useStyles();
  const count = props.comment.replyCount;
  return (
    <View style={styles.thread}>
      <Bubble {...props} />
      {count > 0 && (
        <View style={styles.replies}>
          {open ? (
            <Replies {...props} />
          ) : (
            <TextButton label={t('showReplies', { count })} onPress={onOpen} style={styles.opener} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  thread: { paddingLeft: SPACE.m, paddingRight: GUTTER },
  avatar: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  bubble: {
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.panel,
    backgroundColor: colours.card,
  },
  actions: { marginTop: -SPACE.xs, marginLeft: SPACE.xs },
  replies: {
    marginLeft: SPACE.xl,
    marginBottom: SPACE.s,
    paddingLeft: SPACE.m,
    borderLeftWidth: 2,
    borderLeftColor: colours.divider,
  },
  opener: { alignSelf: 'flex-start', paddingLeft: SPACE.m },
}));
