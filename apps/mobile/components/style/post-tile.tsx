import type { StylePost } from '@hanjeong/contract';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useStyleText } from '../../locales/style';
import { useAppNavigation } from '../../services/navigation';
import { Avatar, Icon, Inline, Photo, Text, themedStyles, Touchable } from '../kit';
import { LikeButton } from './like-button';

export const TILE_RATIO = 4 / 5;

/** The price mark's icon, padding and distance from the edges. */
const PRICE_MARK_EXTRA = 36;

/** A post in a grid or a rail. */
export function PostTile({
  post,
  width,
  priced = true,
}: {
  post: StylePost;
  width: number;
  priced?: boolean;
}) {
  const t = useStyleText();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [cover] = post.photos;
  const price = priced ? post.tags.find(({ lowestAsk }) => lowestAsk !== null)?.lowestAsk : null;
  return (
    <View testID="post" style={{ width }}>
      <Touchable
        aria-label={[t('postBy', { nickname: post.author.nickname }), price && format.won(price)]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.push('Post', { postId: post.id })}
      >
        {cover && (
          <Photo
            url={cover.url}
            colour={cover.colour}
            width={width}
            height={width / TILE_RATIO}
            radius={RADIUS.card}
          />
        )}
        {post.photos.length > 1 && (
          <View style={[styles.mark, styles.several]}>
            <Icon name="copy" size={12} colour="onScrim" />
          </View>
        )}
        {price ? (
          <Inline gap="xs" style={[styles.mark, styles.price]}>
            <Icon name="pricetag" size={11} colour="onScrim" />
            <Text variant="badge" colour="onScrim" figures confined within={width - PRICE_MARK_EXTRA}>
              {format.won(price)}
            </Text>
          </Inline>
        ) : null}
      </Touchable>
      <Inline gap="xs">
        <Avatar url={post.author.photoUrl} size={20} />
        <Text variant="caption" weight="semibold" numberOfLines={1} grow>
          {post.author.nickname}
        </Text>
        <LikeButton post={post} small />
      </Inline>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  mark: {
    position: 'absolute',
    backgroundColor: colours.scrim,
    borderRadius: RADIUS.field,
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
  },
  several: { top: SPACE.s, right: SPACE.s },
  price: { bottom: SPACE.xs, left: SPACE.xs },
}));
