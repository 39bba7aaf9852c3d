import type { PostPin, PostTag } from '@hanjeong/contract';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Column, Icon, Inline, Text, themedStyles, Touchable } from '../../../components/kit';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/theme';
import { useCommonText } from '../../../locales/common';
import { useFormat } from '../../../locales/format';
import { useOpenProduct } from '../../../components/shop/open-product';

const DOT = 14;
const PINNED_WIDTH = 116;
/** Between a pin and its tag, so that the tag does not cover what it names. */
const REACH = 44;

/** A product's name and lowest ask on a dark label over a photo. */
export function PriceTag({ tag, style }: { tag: PostTag; style: StyleProp<ViewStyle> }) {
  const common = useCommonText();
  const format = useFormat();
  const styles = useStyles();
  const openProduct = useOpenProduct();
  return (
    <Touchable onPress={() => openProduct(tag.product)} style={[styles.tag, style]}>
      <Column style={styles.words}>
        <Text variant="caption" colour="onScrim" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {format.name(tag.product)}
        </Text>
        <Inline gap="xs">
          {tag.purchase && <Icon name="shield-checkmark" size={12} colour="onScrim" />}
          <Text
            variant="chip"
            weight="bold"
            colour="onScrim"
            figures
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            within={PINNED_WIDTH - SPACE.xxxl}
          >
            {tag.lowestAsk === null ? common('noAsk') : format.won(tag.lowestAsk)}
          </Text>
        </Inline>
      </Column>
    </Touchable>
  );
}

export function PinDot({ x, y }: { x: number; y: number }) {
  return <View style={[useStyles().dot, { left: x - DOT / 2, top: y - DOT / 2 }]} />;
}

interface PinnedTagsProps {
  pinned: { tag: PostTag; pin: PostPin }[];
  /** Of the photo as drawn. */
  width: number;
  height: number;
}

/** Tags beside their spots, away from the middle where there is room. */
export function PinnedTags({ pinned, width, height }: PinnedTagsProps) {
  const styles = useStyles();
  return [...pinned]
    .sort((one, other) => one.pin.y - other.pin.y)
    .map(({ tag, pin }, index) => {
      const [x, y] = [pin.x * width, pin.y * height];
      const fitsOutward = Math.min(x, width - x) > PINNED_WIDTH + DOT;
      const onRight = Math.abs(pin.x - 0.5) < 0.02 ? index % 2 === 0 : pin.x > 0.5 === fitsOutward;
      const wanted = onRight ? x + REACH : x - REACH - PINNED_WIDTH;
      const left = Math.max(SPACE.xs, Math.min(width - PINNED_WIDTH - SPACE.xs, wanted));
      const top = Math.max(SPACE.xs, Math.min(height - TOUCH_TARGET - SPACE.xs, y - TOUCH_TARGET / 2));
      const lineFrom = onRight ? x : left + PINNED_WIDTH;
      return (
        <View key={tag.product.id} style={styles.layer}>
          <View
            style={[
              styles.line,
              { left: lineFrom, top: y, width: Math.max(0, (onRight ? left : x) - lineFrom) },
            ]}
          />
          <PinDot x={x} y={y} />
          <PriceTag tag={tag} style={{ left, top, width: PINNED_WIDTH }} />
        </View>
      );
    });
}

const useStyles = themedStyles((colours) => ({
  tag: {
    position: 'absolute',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.field,
    backgroundColor: colours.scrim,
  },
  words: { flexShrink: 1 },
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'box-none' },
  line: { position: 'absolute', height: 1, backgroundColor: colours.scrim },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 3,
    borderColor: colours.scrim,
    backgroundColor: colours.onScrim,
    pointerEvents: 'none',
  },
}));
