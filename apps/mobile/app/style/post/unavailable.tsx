import { EmptyState } from '../../../components/kit';
import { useStyleText } from '../../../locales/style';
import { useAppNavigation } from '../../../services/navigation';

/** Where a link leads once its post or profile is deleted, hidden or blocked. */
export function Unavailable({ title }: { title: string }) {
  const t = useStyleText();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={title}
      hint={t('goneHint')}
      action={{ label: t('toFeed'), onPress: () => navigation.popTo('Tabs', { screen: 'Style' }) }}
    />
  );
}
