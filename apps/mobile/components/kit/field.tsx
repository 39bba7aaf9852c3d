import { formatNumber } from '@hanjeong/rules';
import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { FONTS, RADIUS, SPACE, TYPE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useLanguage } from '../../stores/settings';
import { IconButton } from './button';
import { Icon } from './icon';
import { Column, Inline } from './layout';
import { Text } from './text';
import { CONFINED_GROWTH, growsUpTo } from './text-growth';
import { themedStyles, useColours } from './theme';

export interface FieldProps extends TextInputProps {
  label: string;
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  /** Shown under the field's right edge, such as "12/500". */
  counter?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  error,
  hint,
  counter,
  leading,
  trailing,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const t = useCommonText();
  const styles = useStyles();
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Column gap="xs">
      {!hideLabel && <Text variant="cardTitle">{label}</Text>}
      <Inline style={[styles.box, focused && styles.focused, Boolean(error) && styles.wrong]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.secondary}
          secureTextEntry={secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...growsUpTo(CONFINED_GROWTH)}
          {...input}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            colour="secondary"
            label={t(revealed ? 'conceal' : 'reveal')}
            onPress={() => setRevealed(!revealed)}
            style={styles.atEdge}
          />
        )}
        {trailing}
      </Inline>
      {error || hint || counter ? (
        <Inline align="flex-start">
          <Text
            variant="caption"
            colour={error ? 'danger' : 'secondary'}
            role={error ? 'alert' : undefined}
            grow
          >
            {error || hint}
          </Text>
          {counter ? (
            <Text variant="caption" colour="secondary" figures>
              {counter}
            </Text>
          ) : null}
        </Inline>
      ) : null}
    </Column>
  );
}

type WonFieldProps = Omit<FieldProps, 'value' | 'onChange'> & {
  value: number | null;
  onChange: (won: number | null) => void;
  large?: boolean;
};

/** An amount of won, grouped as it is typed. */
export function WonField({ value, onChange, large, ...field }: WonFieldProps) {
  const styles = useStyles();
  const isKorean = useLanguage() === 'ko';
  const unit = (
    <Text variant={large ? 'section' : 'body'} colour="secondary" maxFontSizeMultiplier={1}>
      {isKorean ? '원' : '₩'}
    </Text>
  );
  const read = (typed: string) => {
    const digits = typed.replace(/\D/g, '').slice(0, 10);
    onChange(digits ? Number(digits) : null);
  };
  return (
    <Field
      inputMode="numeric"
      value={value === null ? '' : formatNumber(value)}
      onChangeText={read}
      leading={!isKorean && unit}
      trailing={isKorean && unit}
      style={[isKorean && styles.right, large && styles.large]}
      {...field}
    />
  );
}

export function SearchField({
  label,
  value,
  onChangeText,
  ...input
}: TextInputProps & { label: string; ref?: Ref<TextInput> }) {
  const t = useCommonText();
  const styles = useStyles();
  const colours = useColours();
  return (
    <View style={styles.search}>
      <Icon name="search" colour="secondary" />
      <TextInput
        role="searchbox"
        {...growsUpTo(CONFINED_GROWTH)}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        {...input}
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={20}
          colour="secondary"
          label={t('clear')}
          onPress={() => onChangeText?.('')}
          style={styles.atEdge}
        />
      ) : null}
    </View>
  );
}

// The box shows focus, so the browser's own ring would be a second one.
const noRing = Platform.select({ web: { outlineStyle: 'none' } as unknown as TextStyle });

const useStyles = themedStyles((colours) => ({
  box: {
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.field,
    backgroundColor: colours.card,
    paddingHorizontal: SPACE.m,
  },
  focused: { borderColor: colours.green, boxShadow: `0 0 0 1px ${colours.green}` },
  wrong: { borderColor: colours.danger, boxShadow: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: TYPE.body.fontSize,
    fontFamily: FONTS.regular,
    color: colours.text,
    ...noRing,
  },
  multiline: { minHeight: 112, paddingVertical: SPACE.m, textAlignVertical: 'top' },
  right: { textAlign: 'right' },
  large: { minHeight: 60, fontSize: TYPE.bigPrice.fontSize, fontFamily: FONTS.bold },
  atEdge: { marginRight: -SPACE.m },
  search: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: colours.inset,
  },
}));
