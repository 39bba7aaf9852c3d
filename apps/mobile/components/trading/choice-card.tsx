import type { ReactNode } from 'react';
import { RADIUS, SPACE, type Accent } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { Column, Icon, Inline, Text, themedStyles, Touchable, useColours } from '../kit';

interface ChoiceCardProps {
  title: string;
  hint?: string;
  value?: string;
  badge?: ReactNode;
  tone: Accent;
  chosen: boolean;
  onPress: () => void;
}

/** One of a few options that each need a line of explanation. */
export function ChoiceCard({ title, hint, value, badge, tone, chosen, onPress }: ChoiceCardProps) {
  const styles = useStyles();
  const colours = useColours();
  const press = () => {
    haptics.tap();
    onPress();
  };
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={[title, value, hint].filter(Boolean).join(', ')}
      onPress={press}
      style={[styles.card, chosen && { borderColor: colours[tone] }]}
    >
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        colour={chosen ? tone : 'outline'}
      />
      <Column grow gap="xs">
        <Inline wrap justify="space-between" gap="xs">
          <Inline gap="xs" style={styles.title}>
            <Text variant="body" weight="semibold">
              {title}
            </Text>
            {badge}
          </Inline>
          {value ? (
            <Text variant="button" figures>
              {value}
            </Text>
          ) : null}
        </Inline>
        {hint ? <Text colour="secondary">{hint}</Text> : null}
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  title: { flexShrink: 1 },
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colours.divider,
    backgroundColor: colours.card,
  },
}));
