import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  Column,
  Divider,
  Icon,
  IconCircle,
  Inline,
  Text,
  Touchable,
  type IconName,
} from '../../components/kit';
import { GUTTER, SPACE } from '../../constants/theme';
import { useDetailsText } from '../../locales/checkout-details';

interface SavedChoiceProps {
  icon: IconName;
  title: string;
  lines: string[];
  isDefault: boolean;
  /** Given while the user is choosing one for an order. */
  pick?: { chosen: boolean; onPress: () => void };
  actions: ReactNode;
}

/** A saved address or card. */
export function SavedChoice({ icon, title, lines, isDefault, pick, actions }: SavedChoiceProps) {
  const t = useDetailsText();
  const content = (
    <>
      <IconCircle name={icon} />
      <Column grow>
        <Inline wrap>
          <Text variant="button" style={styles.title}>
            {title}
          </Text>
          {isDefault && <Badge label={t('default')} tone="green" />}
        </Inline>
        {lines.map((line) => (
          <Text key={line} colour="secondary">
            {line}
          </Text>
        ))}
      </Column>
      {pick && (
        <Icon
          name={pick.chosen ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          colour={pick.chosen ? 'green' : 'outline'}
        />
      )}
    </>
  );
  return (
    <Card flush>
      {pick ? (
        <Touchable role="radio" aria-checked={pick.chosen} onPress={pick.onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      <Divider />
      <Inline gap="l" justify="flex-end" pad="sides" wrap>
        {actions}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: GUTTER },
  title: { flexShrink: 1 },
});
