import { Band, Button, Screen } from '../../../components/kit';
import { FitSummary } from '../../../components/style/fit-summary';
import { useStyleText } from '../../../locales/style';
import { useAppNavigation, type ScreenProps } from '../../../services/navigation';
import { TagRow } from '../post/tag-row';
import { PostList } from './post-list';
import { usePostPages } from './use-post-pages';

export default function ProductPostsScreen({
  route: {
    params: { productId },
  },
}: ScreenProps<'ProductPosts'>) {
  const t = useStyleText();
  const navigation = useAppNavigation();
  const pages = usePostPages({ productId });
  const tag = pages.items[0]?.tags.find(({ product }) => product.id === productId);
  return (
    <Screen
      title={t('productPosts')}
      layout="fixed"
      footer={
        <Button
          label={t('compose')}
          icon="add"
          onPress={() => navigation.navigate('Compose', { productId })}
        />
      }
    >
      <PostList
        pages={pages}
        header={
          tag && (
            <Band>
              <TagRow tag={{ ...tag, purchase: null }} />
              <FitSummary productId={productId} />
            </Band>
          )
        }
      />
    </Screen>
  );
}
