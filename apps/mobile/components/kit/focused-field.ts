import { useRef, type RefObject } from 'react';
import { Platform, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '../../constants/theme';

/**
 * Props for a ScrollView that the keyboard shrinks, to keep the field being typed in above its lower edge.
 * Android and browsers do that themselves; iOS leaves a multiline field behind the keyboard.
 */
export function useFocusedFieldInView(): ScrollViewProps & { ref?: RefObject<ScrollView | null> } {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolledTo = useRef(0);
  if (Platform.OS !== 'ios') return {};
  return {
    ref: scroller,
    innerViewRef: content as RefObject<View>,
    onScroll: ({ nativeEvent }) => void (scrolledTo.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !content.current) return;
      field.measureLayout(content.current, (_left, top, _width, height) => {
        // The margin leaves room for the field's hint or error.
        const y = top + height + SPACE.xxl - layout.height;
        if (y > scrolledTo.current) scroller.current?.scrollTo({ y });
      });
    },
  };
}
