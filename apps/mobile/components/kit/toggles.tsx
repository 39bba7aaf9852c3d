import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE, TOUCH_TARGET, type Accent } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { haptics } from '../../services/haptics';
import { IconButton, Touchable, type TouchableProps } from './button';
import { Icon } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { useColours } from './theme';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** What a checkbox and a switch have in common. */
const flipping = ({ label, value, onChange, disabled }: ToggleProps): TouchableProps => ({
  'aria-checked': value,
  'aria-label': label,
  disabled,
  style: styles.target,
  onPress() {
    haptics.tap();
    onChange(!value);
  },
});

export function Checkbox({
  tone = 'green',
  hideLabel,
  ...props
}: ToggleProps & { tone?: Accent; hideLabel?: boolean }) {
  const { label, value } = props;
  return (
    <Touchable role="checkbox" {...flipping(props)}>
      <Icon name={value ? 'checkbox' : 'square-outline'} size={24} colour={value ? tone : 'outline'} />
      {!hideLabel && <Text grow>{label}</Text>}
    </Touchable>
  );
}

export function RadioRow({
  label,
  chosen,
  onPress,
}: {
  label: string;
  chosen: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      style={[styles.target, styles.radio]}
    >
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        colour={chosen ? 'green' : 'outline'}
      />
      <Text variant="body" grow>
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is spoken, not shown. The platform's own switch is smaller than a thumb on the web. */
export function Toggle(props: ToggleProps) {
  const { value } = props;
  const colours = useColours();
  return (
    <Touchable role="switch" {...flipping(props)}>
      <View
        style={[
          styles.track,
          {
            backgroundColor: value ? colours.green : colours.outline,
            alignItems: value ? 'flex-end' : 'flex-start',
          },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: colours.onScrim }]} />
      </View>
    </Touchable>
  );
}

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const t = useCommonText();
  return (
    <Inline gap="xs">
      <IconButton
        icon="remove-circle-outline"
        label={t('fewer', { what: label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="button" figures align="center" style={styles.count}>
        {value}
      </Text>
      <IconButton
        icon="add-circle-outline"
        label={t('more', { what: label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
  },
  radio: { minHeight: 52, gap: SPACE.m, paddingHorizontal: GUTTER },
  track: { width: 46, height: 28, borderRadius: 14, padding: 3 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
  count: { minWidth: 24 },
});
