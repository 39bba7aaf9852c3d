import { CATEGORIES, CATEGORY_NAMES, type Category } from '@hanjeong/rules';
import { ScrollView } from 'react-native';
import {
  Band,
  Button,
  Chip,
  Column,
  Inline,
  Photo,
  Rail,
  Text,
  TextButton,
  themedStyles,
  Touchable,
} from '../../components/kit';
import { ProductRail, useGridCardWidth } from '../../components/shop/product-card';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useProductsText } from '../../locales/products';
import { useShopText } from '../../locales/shop';
import { useRead } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { forgetSearches, useRecentSearches } from '../../stores/recent-searches';
import { forgetViewed, useRecentlyViewed } from '../../stores/recently-viewed';
import { BrandRail } from './brand-parts';
import { useFilters } from './filters';

/** The tile's padding and the longest category name take this much, and the picture the rest. */
const TILE_WORDS_WIDTH = 98;
const MAX_TILE_PHOTO = 68;

function CategoryTile({ category, count }: { category: Category; count?: number }) {
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  const width = useGridCardWidth();
  const photoWidth = Math.min(MAX_TILE_PHOTO, width - TILE_WORDS_WIDTH);
  return (
    <Touchable style={[styles.tile, { width }]} onPress={() => navigation.navigate('Category', { category })}>
      <Photo url={`/drawings/${category}`} width={photoWidth} radius={RADIUS.field} />
      <Column grow>
        <Text variant={width < 160 ? 'chip' : 'cardTitle'} confined within={width - photoWidth - SPACE.l}>
          {CATEGORY_NAMES[category][format.language]}
        </Text>
        {count !== undefined && (
          <Text variant="caption" colour="secondary" figures confined>
            {format.number(count)}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

function ClearButton({ what, onPress }: { what: string; onPress: () => unknown }) {
  const label = useShopText()('clearAll');
  return <TextButton label={label} aria-label={`${what}, ${label}`} colour="secondary" onPress={onPress} />;
}

/** What the Shop shows before a query or a filter. */
export function ShopStart({ onSearch }: { onSearch: (query: string) => void }) {
  const t = useShopText();
  const viewedTitle = useProductsText()('recentlyViewed');
  const navigation = useAppNavigation();
  const [, change] = useFilters();
  const { queries } = useRecentSearches();
  const { products } = useRecentlyViewed();
  const facets = useRead('GET /products', { query: { limit: 1 } }).data?.facets;
  const countOf = (wanted: Category) =>
    facets && (facets.categories.find(({ category }) => category === wanted)?.count ?? 0);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {queries.length > 0 && (
        <Band
          title={t('recentSearches')}
          trailing={<ClearButton what={t('recentSearches')} onPress={forgetSearches} />}
          bleed
        >
          <Rail>
            {queries.map((query) => (
              <Chip key={query} label={query} icon="time-outline" onPress={() => onSearch(query)} />
            ))}
          </Rail>
        </Band>
      )}
      {products.length > 0 && (
        <Band title={viewedTitle} trailing={<ClearButton what={viewedTitle} onPress={forgetViewed} />} bleed>
          <ProductRail products={products} />
        </Band>
      )}
      <Band title={t('categories')}>
        <Inline gap="m" align="stretch" wrap>
          {CATEGORIES.map((category) => (
            <CategoryTile key={category} category={category} count={countOf(category)} />
          ))}
        </Inline>
        <Button label={t('allProducts')} tone="neutral" compact onPress={() => change({ sort: 'popular' })} />
      </Band>
      {facets && facets.brands.length > 0 && (
        <Band title={t('brands')} onSeeAll={() => navigation.navigate('Brands')} bleed>
          <BrandRail brands={facets.brands} />
        </Band>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.divider,
  },
}));
