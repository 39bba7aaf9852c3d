import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { GUTTER, MAX_APP_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { Button, IconButton } from './button';
import { Inline, SCROLLS_BY_KEYBOARD } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { ToastHost } from './toast-host';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Leaves out the side padding, for rows. */
  flush?: boolean;
  /** Something typed is not saved yet, so closing asks first. */
  isDirty?: boolean;
  children: ReactNode;
}

/** The library passes no label to its modal, which a browser then announces as a nameless dialog. */
function nameDialog(inside: unknown, title: string) {
  if (Platform.OS === 'web')
    (inside as Element | null)?.closest('[aria-modal]')?.setAttribute('aria-label', title);
}

/** Asked in the sheet and not in a dialog, because iOS shows one modal at a time. */
function DiscardQuestion({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  const t = useCommonText();
  return (
    <>
      <Text variant="cardTitle" role="alert" align="center">
        {t('discardTitle')}
      </Text>
      <Inline align="stretch">
        <Button label={t('keepEditing')} tone="neutral" grow onPress={onKeep} />
        <Button label={t('discard')} tone="danger" grow onPress={onDiscard} />
      </Inline>
    </>
  );
}

export default function SheetPanel({ title, onClose, footer, flush, isDirty = false, children }: SheetProps) {
  const t = useCommonText();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);
  const hide = () => sheet.current?.hide();

  const [asking, setAsking] = useState(false);
  // The library holds on to its first `onRequestClose` for Android's Back.
  const mustAsk = useRef(isDirty);
  useEffect(() => void (mustAsk.current = isDirty), [isDirty]);
  const mayClose = () => {
    setAsking(mustAsk.current);
    return !mustAsk.current;
  };
  const pinned =
    asking && isDirty ? <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={hide} /> : footer;
  return (
    <ActionSheet
      ref={sheet}
      onClose={onClose}
      onRequestClose={mayClose}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
      ExtraOverlayComponent={<ToastHost />}
      backdropProps={{ 'aria-label': t('close'), role: 'button' }}
    >
      <View ref={(header) => nameDialog(header, title)} style={styles.header}>
        <Text variant="section" role="heading" grow>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={() => mayClose() && hide()} />
      </View>
      <ScrollView
        {...SCROLLS_BY_KEYBOARD}
        style={{ maxHeight: height * 0.62 }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !flush && styles.padded]}
      >
        {children}
      </ScrollView>
      {pinned ? <View style={styles.footer}>{pinned}</View> : null}
    </ActionSheet>
  );
}

const useStyles = themedStyles((colours) => ({
  sheet: {
    backgroundColor: colours.card,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
    maxWidth: MAX_APP_WIDTH,
    alignSelf: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: GUTTER,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.s,
  },
  content: { paddingBottom: GUTTER },
  padded: { paddingHorizontal: GUTTER, gap: SPACE.m },
  footer: {
    padding: GUTTER,
    paddingTop: SPACE.m,
    gap: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
}));
