import { isRefusal } from '@hanjeong/client';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { openLink } from '../../services/open-link';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column, Inline } from './layout';
import { Text } from './text';
import { useColours } from './theme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  return (
    <Column gap="s" align="center" justify="center" style={styles.empty}>
      <Icon name={icon} size={64} colour="outline" />
      <Text variant="section" align="center">
        {title}
      </Text>
      {hint ? (
        <Text colour="secondary" align="center">
          {hint}
        </Text>
      ) : null}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const t = useCommonText();
  const format = useFormat();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed')}
      hint={format.error(error)}
      action={{ label: t('retry'), onPress: () => void onRetry() }}
    />
  );
}

/** A link to something that was removed, or one cut short. Trying again would not help. */
export const isDeadLink = (error: unknown): boolean =>
  isRefusal(error, 'not_found') || isRefusal(error, 'invalid_input');

function DeadLink() {
  const t = useCommonText();
  return (
    <EmptyState
      icon="search-outline"
      title={t('deadLink')}
      hint={t('deadLinkHint')}
      action={{ label: t('goHome'), onPress: () => void openLink('/') }}
    />
  );
}

export function Skeleton({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }) {
  return (
    <View style={{ width, height, borderRadius: RADIUS.field, backgroundColor: useColours().divider }} />
  );
}

export function SkeletonRows({ count = 4 }: { count?: number }) {
  const t = useCommonText();
  return (
    <Column gap="l" pad="all" role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Inline key={index} gap="m">
          <Skeleton width={64} height={64} />
          <Column gap="s" grow>
            <Skeleton width="75%" />
            <Skeleton width="40%" />
          </Column>
        </Inline>
      ))}
    </Column>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows what a read has, even if old; otherwise its error with a retry, or a skeleton. */
export function Loaded<Data>({ query, skeleton = <SkeletonRows />, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (isDeadLink(query.error)) return <DeadLink />;
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: SPACE.xxl, paddingVertical: 48 },
  action: { marginTop: SPACE.m, minWidth: 160 },
});
