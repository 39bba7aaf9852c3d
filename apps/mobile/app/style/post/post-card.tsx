import type { StylePost } from '@hanjeong/contract';
import { captionRuns } from '@hanjeong/rules';
import { View } from 'react-native';
import {
  Avatar,
  Column,
  Icon,
  IconButton,
  Inline,
  Text,
  themedStyles,
  Touchable,
} from '../../../components/kit';
import { LikeButton } from '../../../components/style/like-button';
import { useReaction } from '../../../components/style/reactions';
import { GUTTER, SPACE, TOUCH_TARGET } from '../../../constants/theme';
import { useCommonText } from '../../../locales/common';
import { useFormat } from '../../../locales/format';
import { useStyleText } from '../../../locales/style';
import { showFailure } from '../../../services/api';
import { useAppNavigation } from '../../../services/navigation';
import { shareLink } from '../../../services/share';
import { FollowButton } from '../people/person-row';
import { PostPhotos } from './post-photos';
import { PriceTag } from './price-tag';

function Byline({ post }: { post: StylePost }) {
  const t = useStyleText();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Inline pad="sides" style={styles.byline}>
      <Touchable
        onPress={() => navigation.push('Profile', { userId: post.authorId })}
        style={[styles.target, styles.author]}
      >
        <Avatar url={post.author.photoUrl} />
        <Column grow>
          <Text variant="cardTitle" numberOfLines={1}>
            {post.author.nickname}
          </Text>
          <Text variant="caption" colour="secondary">
            {format.ago(post.createdAt) + (post.edited ? ` · ${t('edited')}` : '')}
          </Text>
        </Column>
      </Touchable>
      <FollowButton person={post.author} kind="words" />
    </Inline>
  );
}

function Actions({ post, onComment }: { post: StylePost; onComment: () => void }) {
  const t = useStyleText();
  const common = useCommonText();
  const format = useFormat();
  const styles = useStyles();
  const save = useReaction('save', post.id, post.saved);
  const share = () =>
    void shareLink(t('postBy', { nickname: post.author.nickname }), `/posts/${post.id}`).catch(showFailure);
  return (
    <Inline gap="m" pad="sides">
      <LikeButton post={post} />
      <Touchable
        aria-label={t('commentCount', { count: post.commentCount })}
        onPress={onComment}
        style={styles.target}
      >
        <Icon name="chatbubble-outline" size={22} />
        <Text variant="cardTitle" figures>
          {format.number(post.commentCount)}
        </Text>
      </Touchable>
      <View style={styles.target}>
        <IconButton
          icon={save.on ? 'bookmark' : 'bookmark-outline'}
          size={22}
          colour={save.on ? 'green' : 'text'}
          role="checkbox"
          aria-checked={save.on}
          label={common('save')}
          onPress={save.toggle}
          style={styles.first}
        />
        <IconButton icon="share-outline" size={22} label={common('share')} onPress={share} />
      </View>
    </Inline>
  );
}

function Caption({ caption, lines }: { caption: string; lines?: number }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (!caption) return null;
  return (
    <Text numberOfLines={lines} style={styles.caption}>
      {captionRuns(caption).map(({ text, hashtag }, index) =>
        hashtag ? (
          <Text
            key={index}
            role="link"
            colour="blue"
            weight="semibold"
            onPress={() => navigation.push('Hashtag', { hashtag })}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

interface PostCardProps {
  post: StylePost;
  /** Given on the post's own screen, where it shows in full. */
  detail?: { onZoom: (index: number) => void; onComment: () => void };
}

export function PostCard({ post, detail }: PostCardProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const open = () => navigation.push('Post', { postId: post.id });
  const tag = post.tags.find(({ lowestAsk }) => lowestAsk !== null) ?? post.tags[0];
  return (
    <View testID="post" style={styles.card}>
      <Byline post={post} />
      <View>
        {/* Keyed, so that a recycled card starts at its first photo. */}
        <PostPhotos key={post.id} post={post} withPins={Boolean(detail)} onOpen={detail?.onZoom ?? open} />
        {tag && !detail && <PriceTag tag={tag} style={styles.priceTag} />}
      </View>
      <Actions post={post} onComment={detail?.onComment ?? open} />
      <Caption caption={post.caption} lines={detail ? undefined : 2} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  card: { backgroundColor: colours.card, marginBottom: SPACE.s },
  byline: { paddingVertical: SPACE.s },
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  author: { flex: 1, gap: 10 },
  first: { marginLeft: -SPACE.s },
  priceTag: { left: SPACE.m, bottom: SPACE.m, maxWidth: 124 },
  caption: { paddingHorizontal: GUTTER, marginBottom: SPACE.m },
}));
