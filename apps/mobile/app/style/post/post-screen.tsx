import type { PostComment, StylePost } from '@hanjeong/contract';
import { SECOND } from '@hanjeong/rules';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import {
  Band,
  Button,
  Column,
  isDeadLink,
  Loaded,
  Screen,
  SectionHeading,
  Text,
} from '../../../components/kit';
import { PagedList } from '../../../components/kit/paged-list';
import { PhotoViewer } from '../../../components/photo-viewer';
import { changeListedPosts, listedPost } from '../../../components/style/post-cache';
import { SPACE } from '../../../constants/theme';
import { useStyleText } from '../../../locales/style';
import { refetch, usePages, useRead } from '../../../services/api';
import { useAppNavigation, type ScreenProps } from '../../../services/navigation';
import { useUserId } from '../../../stores/session';
import { CommentComposer } from './comment-composer';
import { COMMENT_READS, CommentThread } from './comment-thread';
import { PostCard } from './post-card';
import { PostMenu } from './post-menu';
import { TagRow } from './tag-row';
import { Unavailable } from './unavailable';

const PRICES_RENEWED_EVERY = 10 * SECOND;

function PostWithComments({ post }: { post: StylePost }) {
  const t = useStyleText();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  // Renewed from here, so that a post that is gone is not asked for again and again.
  useRead(
    'GET /posts/:id',
    { params: { id: post.id } },
    { enabled: useIsFocused(), refetchInterval: PRICES_RENEWED_EVERY },
  );
  const comments = usePages('GET /posts/:id/comments', { params: { id: post.id } });
  const list = useRef<FlashListRef<PostComment>>(null);
  const input = useRef<TextInput>(null);
  const [zoomedAt, setZoomedAt] = useState<number | null>(null);
  const [replyTo, setReplyTo] = useState<PostComment | null>(null);
  const [openThreads, setOpenThreads] = useState<string[]>([]);

  const signIn = () => navigation.navigate('SignIn');
  const openThread = (id: string) => setOpenThreads((ids) => [...ids, id]);
  const showComments = () =>
    list.current?.scrollToOffset({ offset: list.current.getFirstItemOffset() - 56, animated: true });
  const reply = (comment: PostComment) => {
    if (isGuest) return signIn();
    setReplyTo(comment);
    input.current?.focus();
  };
  const onSent = ({ parentId }: PostComment) => {
    setReplyTo(null);
    if (parentId) openThread(parentId);
    else showComments();
  };

  return (
    <Screen
      title={t('post')}
      layout="fixed"
      actions={<PostMenu post={post} />}
      footer={
        isGuest ? (
          <Button label={t('signInToComment')} kind="tinted" onPress={signIn} />
        ) : (
          <CommentComposer
            ref={input}
            postId={post.id}
            replyTo={replyTo}
            onCancelReply={() => setReplyTo(null)}
            onSent={onSent}
          />
        )
      }
    >
      <PagedList
        ref={list}
        pages={{ ...comments, refetch: () => refetch(...COMMENT_READS) }}
        extraData={openThreads}
        header={
          <>
            <PostCard post={post} detail={{ onZoom: setZoomedAt, onComment: showComments }} />
            {post.tags.length > 0 && (
              <Band title={t('taggedProducts')}>
                {post.tags.map((tag) => (
                  <TagRow key={tag.product.id} tag={tag} />
                ))}
              </Band>
            )}
            <Column pad="sides" style={styles.heading}>
              <SectionHeading title={t('commentCount', { count: post.commentCount })} />
            </Column>
          </>
        }
        renderItem={(comment) => (
          <CommentThread
            comment={comment}
            postAuthorId={post.authorId}
            open={openThreads.includes(comment.id)}
            onOpen={() => openThread(comment.id)}
            onReply={reply}
          />
        )}
        empty={
          <Column pad="sides">
            <Text colour="secondary">{t('noComments')}</Text>
          </Column>
        }
      />
      {zoomedAt !== null && (
        <PhotoViewer urls={post.photoUrls} startAt={zoomedAt} onClose={() => setZoomedAt(null)} />
      )}
    </Screen>
  );
}

export default function PostScreen({
  route: {
    params: { postId },
  },
}: ScreenProps<'Post'>) {
  const t = useStyleText();
  const [placeholder] = useState(() => listedPost(postId));
  const query = useRead('GET /posts/:id', { params: { id: postId } }, { placeholder });
  const isGone = isDeadLink(query.error);
  // Offline, the copy from the feed stays on screen.
  const post = isGone ? null : (query.data ?? placeholder);

  useEffect(() => {
    if (post !== undefined) changeListedPosts((listed) => (listed.id === postId ? post : listed));
  }, [postId, post]);

  if (post) return <PostWithComments post={post} />;
  return (
    <Screen title={t('post')} layout="bleed">
      {isGone ? <Unavailable title={t('postGone')} /> : <Loaded query={query}>{() => null}</Loaded>}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.s, paddingBottom: SPACE.m } });
