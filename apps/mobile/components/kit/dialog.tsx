import { Modal, ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { MAX_APP_WIDTH, RADIUS, SPACE, type Accent } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { Button } from './button';
import { IconCircle, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';

interface Question {
  title: string;
  text?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  tone?: Accent;
  icon?: IconName;
}

const useOpenQuestion = create<{ open?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

/** Asks a yes-or-no question. Close any sheet first: iOS shows one modal at a time. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useOpenQuestion.setState({ open: undefined });
      resolve(yes);
    };
    useOpenQuestion.setState({ open: { ...question, answer } });
  });
}

export function DialogHost() {
  const t = useCommonText();
  const styles = useStyles();
  const { open } = useOpenQuestion();
  if (!open) return null;
  const { title, text, confirmLabel, cancelLabel, tone = 'green', icon, answer } = open;
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <IconCircle
            name={icon ?? (tone === 'danger' || tone === 'warning' ? 'alert' : 'help')}
            tone={tone}
            size={56}
          />
          <Text variant="section" role="heading" align="center">
            {title}
          </Text>
          {text ? (
            <Text colour="secondary" align="center">
              {text}
            </Text>
          ) : null}
          <Inline align="stretch" style={styles.buttons}>
            <Button
              label={cancelLabel ?? t('cancel')}
              tone="neutral"
              grow
              style={styles.button}
              onPress={() => answer(false)}
            />
            <Button
              label={confirmLabel ?? t('confirm')}
              tone={tone}
              grow
              style={styles.button}
              onPress={() => answer(true)}
            />
          </Inline>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)', alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flexGrow: 0,
    width: '85%',
    maxWidth: MAX_APP_WIDTH * 0.85,
    maxHeight: '85%',
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
  },
  content: { padding: SPACE.xl, gap: SPACE.m, alignItems: 'center' },
  button: { paddingHorizontal: SPACE.xs },
  buttons: { alignSelf: 'stretch', marginTop: SPACE.xs },
}));
