import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { GUTTER, MAX_APP_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { IconButton } from './button';
import { SCROLLS_BY_KEYBOARD } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { ToastHost } from './toast-host';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Leaves out the side padding, for rows. */
  flush?: boolean;
  children: ReactNode;
}

/** The library passes no label to its modal, which a browser then announces as a nameless dialog. */
function nameDialog(inside: unknown, title: string) {
  if (Platform.OS === 'web')
    (inside as Element | null)?.closest('[aria-modal]')?.setAttribute('aria-label', title);
}

export default function SheetPanel({ title, onClose, footer, flush, children }: SheetProps) {
  const t = useCommonText();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);
  return (
    <ActionSheet
      ref={sheet}
      onClose={onClose}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
      ExtraOverlayComponent={<ToastHost />}
      backdropProps={{ 'aria-label': t('close'), role: 'button' }}
    >
      <View ref={(header) => nameDialog(header, title)} style={styles.header}>
        <Text variant="section" role="heading" grow>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={() => sheet.current?.hide()} />
      </View>
      <ScrollView
        {...SCROLLS_BY_KEYBOARD}
        style={{ maxHeight: height * 0.62 }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !flush && styles.padded]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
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
