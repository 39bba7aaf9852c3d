import { Animated, PanResponder, type GestureResponderEvent } from 'react-native';
import { MOTION_MS } from '../constants/theme';

export const DOUBLE_TAP_MS = 260;
export const STEP_SCALE = 2.5;
const MAX_SCALE = 5;
const TAP_SLOP = 10;

const within = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

function gripOf({ nativeEvent: { touches } }: GestureResponderEvent) {
  const [first, second = first] = touches;
  if (!first || !second) return null;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Pinch, drag and double-tap for something that fills the window. */
export function createZoom(width: number, height: number, onZoom: (zoomed: boolean) => void) {
  const scale = new Animated.Value(1);
  const offset = new Animated.ValueXY();
  const placed = { scale: 1, x: 0, y: 0 };
  let grip: ReturnType<typeof gripOf> = null;
  let lastTapAt = 0;
  let pinched = false;

  /** Scales about a spot of the window, which stays where it is, and keeps the edges from coming in. */
  function place(wanted: number, spot: { x: number; y: number }, shift = { x: 0, y: 0 }) {
    const next = within(wanted, 1, MAX_SCALE);
    const growth = next / placed.scale - 1;
    const along = (axis: 'x' | 'y', length: number) => {
      const slack = (length * (next - 1)) / 2;
      return within(
        placed[axis] + shift[axis] + (length / 2 + placed[axis] - spot[axis]) * growth,
        -slack,
        slack,
      );
    };
    Object.assign(placed, { scale: next, x: along('x', width), y: along('y', height) });
  }

  function setZoomed(zoomed: boolean, spot = { x: width / 2, y: height / 2 }) {
    if (zoomed === placed.scale > 1) return;
    place(zoomed ? STEP_SCALE : 1, spot);
    const eased = { duration: MOTION_MS, useNativeDriver: false };
    Animated.timing(scale, { ...eased, toValue: placed.scale }).start();
    Animated.timing(offset, { ...eased, toValue: { x: placed.x, y: placed.y } }).start();
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onShouldBlockNativeResponder: () => placed.scale > 1,
    onPanResponderGrant(event) {
      grip = gripOf(event);
      pinched = false;
    },
    onPanResponderMove(event) {
      const last = grip;
      grip = gripOf(event);
      if (!last || grip?.fingers !== last.fingers) return;
      const wasZoomed = placed.scale > 1;
      pinched ||= last.span > 0;
      place(placed.scale * (last.span > 0 ? grip.span / last.span : 1), grip, {
        x: grip.x - last.x,
        y: grip.y - last.y,
      });
      scale.setValue(placed.scale);
      offset.setValue({ x: placed.x, y: placed.y });
      if (wasZoomed !== placed.scale > 1) onZoom(!wasZoomed);
    },
    onPanResponderRelease(_, { dx, dy, x0, y0 }) {
      if (pinched || Math.hypot(dx, dy) > TAP_SLOP) return;
      const isSecond = Date.now() - lastTapAt < DOUBLE_TAP_MS;
      lastTapAt = isSecond ? 0 : Date.now();
      if (!isSecond) return;
      setZoomed(placed.scale === 1, { x: x0, y: y0 });
      onZoom(placed.scale > 1);
    },
  });

  return { scale, offset, panHandlers, setZoomed };
}
