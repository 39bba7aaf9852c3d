import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACE, toneColours, TOUCH_TARGET, type Palette, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useColours } from './theme';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped. It dims while pressed and when disabled. */
export function Touchable({ style, disabled, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

interface ButtonProps extends TouchableProps {
  label: string;
  /** A second, smaller line, such as a price. */
  detail?: string;
  /** The width left for `detail`, where buttons share a row. */
  detailWithin?: number;
  icon?: IconName;
  tone?: Tone;
  kind?: 'filled' | 'tinted' | 'outlined';
  compact?: boolean;
  busy?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  detail,
  detailWithin,
  icon,
  tone = 'green',
  kind = 'filled',
  compact,
  busy,
  grow,
  style,
  onPress,
  ...rest
}: ButtonProps) {
  const colours = useColours();
  const { strong, tint } = toneColours(colours, tone);
  const isFilled = kind === 'filled' && tone !== 'neutral';
  const ink = isFilled ? 'onAccent' : tone === 'neutral' ? 'text' : tone;
  const surface =
    kind === 'outlined'
      ? { borderWidth: 1, borderColor: strong }
      : { backgroundColor: isFilled ? strong : tint };
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[styles.button, compact && styles.compact, grow && styles.grow, surface, style]}
    >
      {busy ? (
        <ActivityIndicator color={colours[ink]} aria-hidden />
      ) : (
        <>
          {icon && <Icon name={icon} colour={ink} size={compact ? 16 : 20} />}
          <View style={styles.words}>
            <Text variant={compact ? 'cardTitle' : 'button'} colour={ink} align="center" confined={grow}>
              {label}
            </Text>
            {detail ? (
              <Text variant="chip" colour={ink} align="center" figures within={detailWithin}>
                {detail}
              </Text>
            ) : null}
          </View>
        </>
      )}
    </Touchable>
  );
}

export function TextButton({
  label,
  colour = 'green',
  style,
  ...rest
}: TouchableProps & { label: string; colour?: keyof Palette }) {
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      <Text variant="cardTitle" colour={colour} align="center" confined>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  colour?: keyof Palette;
  size?: number;
  /** A count in a red dot, shown when above zero. */
  count?: number;
}

export function IconButton({ icon, label, colour, size = 24, count = 0, style, ...rest }: IconButtonProps) {
  const colours = useColours();
  return (
    <Touchable aria-label={count > 0 ? `${label}, ${count}` : label} {...rest} style={[styles.target, style]}>
      <Icon name={icon} size={size} colour={colour} />
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colours.danger }]}>
          <Text variant="badge" colour="onAccent" maxFontSizeMultiplier={1}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
  button: {
    minHeight: 52,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    flexDirection: 'row',
    maxWidth: '100%',
    gap: SPACE.s,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { minHeight: TOUCH_TARGET, borderRadius: RADIUS.field, paddingHorizontal: SPACE.m, gap: SPACE.xs },
  grow: { flex: 1 },
  words: { flexShrink: 1 },
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'absolute',
    top: 4,
    right: 2,
    minWidth: 17,
    height: 17,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
