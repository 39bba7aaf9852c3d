import {
  Platform,
  StyleSheet,
  Text as PlainText,
  type TextProps as PlainTextProps,
  type TextStyle,
} from 'react-native';
import { FONTS, TYPE, type Palette } from '../../constants/theme';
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
  /** Sits in a cell of fixed width, so large text grows it by half at most and a price stays in one piece. */
  confined?: boolean;
}

export function Text({
  variant = 'small',
  colour = 'text',
  weight,
  align,
  figures,
  grow,
  style,
  confined,
  maxFontSizeMultiplier = confined ? 1.5 : 2,
  ...rest
}: TextProps) {
  const colours = useColours();
  return (
    <PlainText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // The web has no such limit, so the large-text pictures read it from the page.
      {...(Platform.OS === 'web' && { dataSet: { maxScale: maxFontSizeMultiplier } })}
      {...rest}
      style={[
        styles.base,
        types[variant],
        { color: colours[colour], textAlign: align },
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
