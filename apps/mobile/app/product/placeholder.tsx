import { ActivityIndicator } from 'react-native';
import { Column, Text, TextButton, useColours } from '../../components/kit';
import { useCommonText } from '../../locales/common';
import { useProductText } from '../../locales/product';
import { useOnline } from '../../stores/connection';

interface PlaceholderProps {
  height: number;
  query: { isPending: boolean; error: Error | null; refetch: () => unknown };
  whenEmpty: string;
}

/** Holds the place of the chart or a table that has nothing to show, so that the page does not jump. */
export function Placeholder({ height, query, whenEmpty }: PlaceholderProps) {
  const t = useProductText();
  const common = useCommonText();
  const colours = useColours();
  const online = useOnline();
  const words = !online ? t('needsConnection') : query.error ? common('loadFailed') : whenEmpty;
  return (
    <Column align="center" justify="center" pad="sides" style={{ minHeight: height }}>
      {online && query.isPending ? (
        <ActivityIndicator color={colours.green} aria-label={common('loading')} />
      ) : (
        <Text colour="secondary" align="center">
          {words}
        </Text>
      )}
      {online && query.error && <TextButton label={common('retry')} onPress={() => void query.refetch()} />}
    </Column>
  );
}
