import {
  Platform,
  StyleSheet,
  Text as PlainText,
  type TextProps as PlainTextProps,
  type TextStyle,
} from 'react-native';
import { FONTS, TYPE, type Palette } from '../../constants/theme';
import { CONFINED_GROWTH, growsUpTo, LEAST_SCALE, MOST_GROWTH, scaleToFit } from './text-growth';
import { useColours } from './theme';

export interface TextProps extends PlainTextProps {
  variant?: keyof typeof TYPE;
  colour?: keyof Palette;
  weight?: keyof typeof FONTS;
  align?: 'center' | 'right';
  /** Tabular figures, for prices and clocks. */
  figures?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  /** Shares a row, so large text grows it by half at most. Titles, being large already, always do. */
  confined?: boolean;
  /** The width of its cell. It grows only while its longest word fits, and a long figure shrinks a little. */
  within?: number;
}

const TITLE_SIZE = TYPE.productName.fontSize;

export function Text({
  variant = 'small',
  colour = 'text',
  weight,
  align,
  figures,
  grow,
  style,
  confined,
  within,
  maxFontSizeMultiplier,
  ...rest
}: TextProps) {
  const colours = useColours();
  const { fontSize } = TYPE[variant];
  const fit = within === undefined ? MOST_GROWTH : scaleToFit(within, String(rest.children), fontSize);
  const growth = Math.min(
    maxFontSizeMultiplier ?? (confined || fontSize >= TITLE_SIZE ? CONFINED_GROWTH : MOST_GROWTH),
    Math.max(1, fit),
  );
  return (
    <PlainText
      lineBreakStrategyIOS="hangul-word"
      {...growsUpTo(growth)}
      {...rest}
      style={[
        styles.base,
        types[variant],
        { color: colours[colour], textAlign: align },
        fit < 1 && figures && { fontSize: fontSize * Math.max(LEAST_SCALE, fit) },
        weight && { fontFamily: FONTS[weight] },
        figures && styles.figures,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const types = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  // Korean breaks between words, not inside them.
  base: Platform.select({
    web: { wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle,
    default: {},
  }),
  figures: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
