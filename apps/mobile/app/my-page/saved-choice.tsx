import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  Column,
  confirm,
  Divider,
  Icon,
  IconCircle,
  Inline,
  Text,
  TextButton,
  Touchable,
  type IconName,
} from '../../components/kit';
import { GUTTER, SPACE } from '../../constants/theme';
import { useDetailsText } from '../../locales/checkout-details';
import { useCommonText } from '../../locales/common';
import { useAppNavigation } from '../../services/navigation';
import { useCheckoutChoice } from '../../stores/checkout-choice';

interface SavedChoiceProps {
  /** The part of the next order's choice that it can fill. */
  slot: 'addressId' | 'cardId';
  item: { id: string; isDefault: boolean };
  icon: IconName;
  title: string;
  lines: string[];
  /** Tells its buttons from the others' for a screen reader. */
  spokenName: string;
  /** The user is choosing one for an order. */
  picking: boolean;
  removal: { title: string; text?: string };
  onMakeDefault: () => void;
  onEdit?: () => void;
  onRemove: () => void;
}

function Actions({ item, spokenName, removal, onMakeDefault, onEdit, onRemove }: SavedChoiceProps) {
  const t = useDetailsText();
  const common = useCommonText();
  const named = { what: spokenName };
  const askToRemove = async () => {
    if (await confirm({ ...removal, confirmLabel: t('remove'), tone: 'danger' })) onRemove();
  };
  return (
    <Inline gap="l" justify="flex-end" pad="sides" wrap>
      {!item.isDefault && (
        <TextButton
          label={t('makeDefault')}
          aria-label={t('makeNamedDefault', named)}
          onPress={onMakeDefault}
        />
      )}
      {onEdit && (
        <TextButton
          label={common('edit')}
          aria-label={t('editNamed', named)}
          colour="text"
          onPress={onEdit}
        />
      )}
      <TextButton
        label={t('remove')}
        aria-label={t('removeNamed', named)}
        colour="danger"
        onPress={askToRemove}
      />
    </Inline>
  );
}

/** A saved address or card. */
export function SavedChoice(props: SavedChoiceProps) {
  const {
    slot,
    item: { id, isDefault },
    icon,
    title,
    lines,
    picking,
  } = props;
  const t = useDetailsText();
  const navigation = useAppNavigation();
  const chosenId = useCheckoutChoice((choice) => choice[slot]);
  const chosen = chosenId ? chosenId === id : isDefault;
  const choose = () => {
    useCheckoutChoice.setState({ [slot]: id });
    navigation.goBack();
  };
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
      {picking && (
        <Icon
          name={chosen ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          colour={chosen ? 'green' : 'outline'}
        />
      )}
    </>
  );
  return (
    <Card flush>
      {picking ? (
        <Touchable role="radio" aria-checked={chosen} onPress={choose} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      <Divider />
      <Actions {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: GUTTER },
  title: { flexShrink: 1 },
});
