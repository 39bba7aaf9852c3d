import type { StylePost } from '@hanjeong/contract';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Pressable, ScrollView, View } from 'react-native';
import { Icon, Photo, Text, themedStyles, useAppWidth } from '../../../components/kit';
import { useReaction } from '../../../components/style/reactions';
import { DOUBLE_TAP_MS } from '../../../components/zoom';
import { MOTION_MS, RADIUS, SPACE } from '../../../constants/theme';
import { usePhotoText } from '../../../locales/photos';
import { PinnedTags } from './price-tag';

/** Width over height. A photo outside these is shown whole on its own colour, since a crop would cut off the shoes. */
const TALLEST = 3 / 4;
const WIDEST = 3 / 2;

/** A single tap waits to see whether a second follows. */
function useTaps(onSingle: (index: number) => void, onDouble: () => void) {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(waiting.current), []);
  return (index: number) => {
    const isSecond = waiting.current !== undefined;
    clearTimeout(waiting.current);
    waiting.current = undefined;
    if (isSecond) return onDouble();
    waiting.current = setTimeout(() => {
      waiting.current = undefined;
      onSingle(index);
    }, DOUBLE_TAP_MS);
  };
}

async function flash(heart: Animated.Value) {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  const to = (toValue: number, delay = 0) =>
    Animated.timing(heart, { toValue, delay, duration: MOTION_MS / 2, useNativeDriver: false });
  Animated.sequence([to(1), to(0, MOTION_MS)]).start();
}

/** A post's photos to swipe through. A double tap likes the post. */
export function PostPhotos({
  post,
  withPins,
  onOpen,
}: {
  post: StylePost;
  withPins?: boolean;
  onOpen: (index: number) => void;
}) {
  const t = usePhotoText();
  const styles = useStyles();
  const width = useAppWidth();
  const [current, setCurrent] = useState(0);
  const [heart] = useState(() => new Animated.Value(0));
  const like = useReaction('like', post.id, post.liked);
  const onTap = useTaps(onOpen, () => {
    like.turnOn();
    void flash(heart);
  });
  const { photos } = post;
  const [cover = { width: 1, height: 1 }] = photos;
  const height = Math.round(width / Math.min(WIDEST, Math.max(TALLEST, cover.width / cover.height)));

  return (
    <View style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={48}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photo, index) => {
          const scale = Math.min(width / photo.width, height / photo.height);
          const drawn = { width: photo.width * scale, height: photo.height * scale };
          const pinned = post.tags.flatMap((tag) =>
            withPins && tag.pin?.photo === index ? { tag, pin: tag.pin } : [],
          );
          return (
            <View key={photo.url} style={[styles.centred, { width, height, backgroundColor: photo.colour }]}>
              <View style={drawn}>
                <Pressable
                  role="button"
                  aria-label={t('photoOf', { number: index + 1, total: photos.length })}
                  onPress={() => onTap(index)}
                  style={drawn}
                >
                  {index <= current + 1 && <Photo url={photo.url} colour={photo.colour} {...drawn} />}
                </Pressable>
                <PinnedTags pinned={pinned} {...drawn} />
              </View>
            </View>
          );
        })}
      </ScrollView>
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="badge" colour="onScrim" figures>{`${current + 1}/${photos.length}`}</Text>
        </View>
      )}
      <Animated.View
        style={[styles.centred, styles.heart, { opacity: heart, transform: [{ scale: heart }] }]}
      >
        <Icon name="heart" size={96} colour="onScrim" />
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  centred: { alignItems: 'center', justifyContent: 'center' },
  heart: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    top: SPACE.m,
    right: SPACE.m,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.scrim,
  },
}));
