import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PALETTES, RADIUS, SPACE } from '../constants/theme';
import { useCommonText } from '../locales/common';
import { usePhotoText } from '../locales/photos';
import { IconButton, Inline, SCROLLS_BY_KEYBOARD, Text } from './kit';
import { ZoomablePhoto } from './zoomable-photo';

interface PhotoViewerProps {
  urls: string[];
  startAt?: number;
  onClose: () => void;
}

/** Photos on the whole screen, to swipe and zoom. It is open for as long as it is mounted. */
export function PhotoViewer({ urls, startAt = 0, onClose }: PhotoViewerProps) {
  const t = usePhotoText();
  const common = useCommonText();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(startAt);
  const [zoomed, setZoomed] = useState(false);
  const labelOf = (index: number) => t('photoOf', { number: index + 1, total: urls.length });
  const turnTo = (index: number) => {
    setZoomed(false);
    setCurrent(index);
    pager.current?.scrollTo({ x: index * width, animated: false });
  };

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={labelOf(current)}
      onRequestClose={onClose}
    >
      <View style={styles.ground}>
        <ScrollView
          {...SCROLLS_BY_KEYBOARD}
          ref={pager}
          horizontal
          pagingEnabled
          scrollEnabled={!zoomed}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onContentSizeChange={() => turnTo(current)}
          onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {urls.map((url, index) => (
            <View key={index} aria-hidden={index !== current} style={{ width, height }}>
              {Math.abs(index - current) <= 1 && (
                <ZoomablePhoto
                  key={`${width}x${height}`}
                  url={url}
                  label={labelOf(index)}
                  width={width}
                  height={height}
                  zoomed={zoomed && index === current}
                  onZoom={setZoomed}
                />
              )}
            </View>
          ))}
        </ScrollView>
        <Inline style={[styles.controls, { top: insets.top + SPACE.s, right: SPACE.s }]}>
          <IconButton
            icon={zoomed ? 'contract-outline' : 'expand-outline'}
            colour="onScrim"
            label={t(zoomed ? 'zoomOut' : 'zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <IconButton icon="close" colour="onScrim" label={common('close')} onPress={onClose} />
        </Inline>
        {urls.length > 1 && (
          <Inline style={[styles.controls, { bottom: insets.bottom + SPACE.xl }]}>
            <IconButton
              icon="chevron-back"
              colour="onScrim"
              label={t('previous')}
              disabled={current === 0}
              onPress={() => turnTo(current - 1)}
            />
            <Text variant="cardTitle" colour="onScrim" figures>{`${current + 1} / ${urls.length}`}</Text>
            <IconButton
              icon="chevron-forward"
              colour="onScrim"
              label={t('next')}
              disabled={current === urls.length - 1}
              onPress={() => turnTo(current + 1)}
            />
          </Inline>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: PALETTES.dark.page },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.dark.scrim,
  },
});
