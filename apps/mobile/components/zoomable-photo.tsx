import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_MS } from '../constants/theme';
import { Photo } from './kit';

const STEP_SCALE = 2.5;
const MAX_SCALE = 5;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  width: number;
  height: number;
  zoomed: boolean;
  onZoom: (zoomed: boolean) => void;
}

function within(value: number, min: number, max: number) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Pinch or double-tap to zoom, and drag while zoomed. */
export function ZoomablePhoto({ url, label, width, height, zoomed, onZoom }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useEffect(() => {
    const ease = (to: number) => withTiming(to, { duration: MOTION_MS });
    if (zoomed && scale.get() > 1) return;
    scale.set(ease(zoomed ? STEP_SCALE : 1));
    x.set(ease(0));
    y.set(ease(0));
  }, [zoomed, scale, x, y]);

  const moveBy = (right: number, down: number) => {
    'worklet';
    const slack = (scale.get() - 1) / 2;
    x.set(within(x.get() + right, -width * slack, width * slack));
    y.set(within(y.get() + down, -height * slack, height * slack));
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const next = within(scale.get() * scaleChange, 1, MAX_SCALE);
      const growth = next / scale.get() - 1;
      scale.set(next);
      // The spot between the fingers stays under them.
      moveBy((width / 2 + x.get() - focalX) * growth, (height / 2 + y.get() - focalY) * growth);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onZoom, scale.get() > 1);
    });
  const drag = Gesture.Pan()
    .enabled(zoomed)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      moveBy(changeX, changeY);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(12)
    .onEnd((_, recognised) => {
      'worklet';
      if (recognised) scheduleOnRN(onZoom, !zoomed);
    });
  const placement = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() / STEP_SCALE }],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}
      touchAction={zoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={[styles.frame, { width, height }]}>
        {/* Laid out large and scaled down, so that it is decoded sharp enough to zoom into. */}
        <Animated.View style={[styles.photo, placement]}>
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
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { pointerEvents: 'none' },
});
