import { useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Photo, Rail, Text, themedStyles, Touchable, useAppWidth } from '../../components/kit';
import { PhotoViewer } from '../../components/photo-viewer';
import { GUTTER, RADIUS, SPACE } from '../../constants/theme';
import { useProductText } from '../../locales/product';

const THUMBNAIL = 52;

export function Carousel({ urls }: { urls: string[] }) {
  const t = useProductText();
  const styles = useStyles();
  const width = useAppWidth();
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <View style={styles.ground}>
      <View>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setCurrent(
              Math.min(urls.length - 1, Math.max(0, Math.round(nativeEvent.contentOffset.x / width))),
            )
          }
        >
          {urls.map((url, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={t('photo', { number: index + 1, total: urls.length })}
              onPress={() => setEnlarged(true)}
            >
              <Photo url={url} width={width} fit="contain" />
            </Pressable>
          ))}
        </ScrollView>
        {urls.length > 1 && (
          <View style={styles.counter} aria-hidden>
            <Text variant="caption" colour="onScrim" figures>{`${current + 1}/${urls.length}`}</Text>
          </View>
        )}
      </View>
      {urls.length > 1 && (
        <View style={styles.thumbnails}>
          <Rail>
            {urls.map((url, index) => (
              <Touchable
                key={index}
                aria-label={t('thumbnail', { number: index + 1 })}
                onPress={() => pager.current?.scrollTo({ x: index * width })}
                style={[styles.thumbnail, index === current && styles.current]}
              >
                <Photo url={url} width={THUMBNAIL} fit="contain" />
              </Touchable>
            ))}
          </Rail>
        </View>
      )}
      {enlarged && <PhotoViewer urls={urls} startAt={current} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { backgroundColor: colours.card },
  counter: {
    position: 'absolute',
    right: GUTTER,
    bottom: SPACE.m,
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colours.scrim,
    pointerEvents: 'none',
  },
  thumbnails: { paddingTop: SPACE.m },
  thumbnail: { borderRadius: RADIUS.field, borderWidth: 2, borderColor: colours.card, overflow: 'hidden' },
  current: { borderColor: colours.green },
}));
