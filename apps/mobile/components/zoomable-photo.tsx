import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Photo } from './kit';
import { createZoom, STEP_SCALE } from './zoom';

interface ZoomablePhotoProps {
  url: string;
  label: string;
  width: number;
  height: number;
  zoomed: boolean;
  onZoom: (zoomed: boolean) => void;
}

/** Its size is fixed while it is mounted. */
export function ZoomablePhoto({ url, label, width, height, zoomed, onZoom }: ZoomablePhotoProps) {
  const [{ scale, offset, panHandlers, setZoomed }] = useState(() => createZoom(width, height, onZoom));
  useEffect(() => setZoomed(zoomed), [zoomed, setZoomed]);
  const transform = [...offset.getTranslateTransform(), { scale }, { scale: 1 / STEP_SCALE }];
  return (
    <View {...panHandlers} style={[styles.frame, { width, height }, zoomed ? styles.held : styles.swipeable]}>
      {/* Laid out large and scaled down, so that it is decoded sharp enough to zoom into. */}
      <Animated.View style={[styles.photo, { transform }]}>
        <Photo
          url={url}
          label={label}
          width={width * STEP_SCALE}
          height={height * STEP_SCALE}
          fit="contain"
          colour="transparent"
        />
      </Animated.View>
    </View>
  );
}

const browserKeeps = (touchAction: string) =>
  Platform.select({ web: { touchAction } as ViewStyle, default: {} });

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  swipeable: browserKeeps('pan-x'),
  held: browserKeeps('none'),
  photo: { pointerEvents: 'none' },
});
