import { useStyleText } from '../../locales/style';
import { usePages } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { Band, Rail } from '../kit';
import { PostTile } from './post-tile';

const SHOWN = 8;
const TILE_WIDTH = 140;

/** The latest posts that tag a product. Nothing shows until there are some. */
export function ProductPosts({ productId }: { productId: string }) {
  const t = useStyleText();
  const navigation = useAppNavigation();
  const { items } = usePages('GET /posts', { query: { productId, limit: SHOWN } });
  if (items.length === 0) return null;
  return (
    <Band title={t('productPosts')} bleed onSeeAll={() => navigation.push('ProductPosts', { productId })}>
      <Rail gap="m">
        {items.map((post) => (
          <PostTile key={post.id} post={post} width={TILE_WIDTH} priced={false} />
        ))}
      </Rail>
    </Band>
  );
}
