import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, PALETTES, SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useAppNavigation } from '../../services/navigation';
import { useOnline } from '../../stores/connection';
import { IconButton } from './button';
import { useFocusedFieldInView } from './focused-field';
import { Icon } from './icon';
import { Inline, SCROLLS_BY_KEYBOARD } from './layout';
import { usePullToRefresh } from './pull-to-refresh';
import { Text } from './text';
import { themedStyles, useColours } from './theme';

interface ScreenProps {
  /** A string gets the standard style. Leave it out for a tab that draws its own header. */
  title?: ReactNode;
  /** A tab's root: a large title, no back button, and the tab bar keeps the bottom clear. */
  tab?: boolean;
  actions?: ReactNode;
  /** `padded` scrolls with the gutter and gaps, `bleed` scrolls edge to edge, and `fixed` is for a list that scrolls itself. */
  layout?: 'padded' | 'bleed' | 'fixed';
  /** Pinned under the content, above the keyboard and the home bar. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

function BackButton() {
  const t = useCommonText();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('back')}
      onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'))}
    />
  );
}

function OfflineBanner() {
  const t = useCommonText();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Inline role="alert" justify="center" style={styles.offline}>
      <Icon name="cloud-offline-outline" size={16} colour="warning" />
      <Text variant="chip" colour="warning" confined style={styles.shrink}>
        {t('offline')}
      </Text>
    </Inline>
  );
}

export function Screen({ title, tab, actions, layout = 'padded', footer, onRefresh, children }: ScreenProps) {
  const styles = useStyles();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const refreshControl = usePullToRefresh(onRefresh);
  const followField = useFocusedFieldInView();
  const bottom = tab ? 0 : insets.bottom;
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isFocused && <StatusBar style={colours === PALETTES.light ? 'dark' : 'light'} />}
      {(title !== undefined || !tab) && (
        <View style={[colours !== PALETTES.navy && styles.headerGround, { paddingTop: insets.top }]}>
          <Inline gap="xs" style={[styles.header, tab && styles.tabHeader]}>
            {!tab && <BackButton />}
            {typeof title === 'string' ? (
              <Text variant={tab ? 'tabTitle' : 'header'} role="heading" numberOfLines={1} grow confined>
                {title}
              </Text>
            ) : (
              <View style={[styles.fill, !actions && styles.lastInHeader]}>{title}</View>
            )}
            {actions}
          </Inline>
        </View>
      )}
      <OfflineBanner />
      {layout === 'fixed' ? (
        <View style={[styles.fill, !footer && { paddingBottom: bottom }]}>{children}</View>
      ) : (
        <ScrollView
          {...SCROLLS_BY_KEYBOARD}
          {...followField}
          style={styles.fill}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            layout === 'padded' && styles.padded,
            { paddingBottom: SPACE.xxl + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={[styles.footer, { paddingBottom: SPACE.m + bottom }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  headerGround: { backgroundColor: colours.card, borderBottomWidth: 1, borderBottomColor: colours.divider },
  header: { minHeight: 60, paddingHorizontal: SPACE.s },
  tabHeader: { paddingLeft: GUTTER },
  shrink: { flexShrink: 1 },
  lastInHeader: { marginRight: GUTTER - SPACE.s },
  offline: { backgroundColor: colours.warningTint, padding: SPACE.s },
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: GUTTER, paddingTop: GUTTER, gap: SPACE.m },
  footer: {
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.m,
    gap: SPACE.s,
  },
}));
