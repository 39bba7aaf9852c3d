import { Children, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER, RADIUS, SPACE, TOUCH_TARGET, type Accent } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { Touchable } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { themedStyles, useColours } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  chosen?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Accent;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  chosen,
  icon,
  trailingIcon,
  tone = 'green',
  'aria-label': spoken = label,
}: ChipProps) {
  const styles = useStyles();
  const colours = useColours();
  const ink = chosen ? 'onAccent' : 'text';
  const press = () => {
    haptics.tap();
    onPress();
  };
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-checked={chosen}
      aria-label={spoken}
      onPress={press}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, chosen && { backgroundColor: colours[tone], borderColor: colours[tone] }]}>
        {icon && <Icon name={icon} size={14} colour={ink} />}
        <Text variant="chip" colour={ink} align="center" style={styles.chipLabel}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} colour={ink} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap: each as wide as its label, or with `columns` in an even grid. */
export function Chips({ columns, children }: { columns?: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {Children.map(
        children,
        (chip) =>
          chip && (
            <View
              style={[
                styles.chipCell,
                columns !== undefined && { minWidth: `${Math.floor(1000 / columns) / 10}%` },
              ]}
            >
              {chip}
            </View>
          ),
      )}
    </View>
  );
}

/** A row that scrolls sideways from edge to edge, for chips and rail cards. */
export function Rail({ children, gap = 's' }: { children: ReactNode; gap?: keyof typeof SPACE }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap: SPACE[gap] }}
    >
      {children}
    </ScrollView>
  );
}

interface OneOfProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  tone?: Accent;
}

export function UnderlineTabs<Value extends string | number>({
  options,
  value,
  onChange,
  tone = 'green',
}: OneOfProps<Value>) {
  const styles = useStyles();
  const colours = useColours();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, chosen && { borderBottomColor: colours[tone] }]}
          >
            <Text
              variant="cardTitle"
              colour={chosen ? tone : 'secondary'}
              weight={chosen ? 'bold' : undefined}
              align="center"
              confined
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** With a `tone`, the chosen segment is filled with it. */
export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  tone,
}: OneOfProps<Value>) {
  const styles = useStyles();
  const colours = useColours();
  const choose = (next: Value) => {
    haptics.tap();
    onChange(next);
  };
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => choose(option.value)}
            style={styles.segmentTarget}
          >
            <View
              style={[styles.segment, chosen && (tone ? { backgroundColor: colours[tone] } : styles.raised)]}
            >
              <Text
                variant="cardTitle"
                colour={chosen ? (tone ? 'onAccent' : 'text') : 'secondary'}
                align="center"
                confined
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  // A chip's target is taller than its pill, which already spaces the rows.
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  chipCell: { maxWidth: '100%', paddingHorizontal: SPACE.xs },
  chipLabel: { flexShrink: 1 },
  chipTarget: { maxWidth: '100%', minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.inset,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  rail: { flexGrow: 0, flexShrink: 0 },
  tabs: {
    flexDirection: 'row',
    backgroundColor: colours.card,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  tab: {
    flex: 1,
    minHeight: 46,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  track: { flexDirection: 'row', backgroundColor: colours.inset, borderRadius: RADIUS.field },
  segmentTarget: { flex: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segment: { flexGrow: 1, borderRadius: RADIUS.field - 2, justifyContent: 'center' },
  raised: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.outline },
}));
