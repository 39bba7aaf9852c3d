import { CATEGORY_NAMES } from '@hanjeong/rules';
import { Column, Screen, useColours } from '../../components/kit';
import { SPACE } from '../../constants/theme';
import { useShopText } from '../../locales/shop';
import { useRead } from '../../services/api';
import { useLanguage } from '../../stores/settings';
import { BrandRail } from './brand-parts';
import { useFilters } from './filters';
import { ProductResults } from './product-results';

export default function CategoryScreen() {
  const t = useShopText();
  const language = useLanguage();
  const { card } = useColours();
  const category = useFilters()[0].category?.[0];
  const brands = useRead('GET /brands', { query: { category, sort: 'products' } }).data?.items ?? [];
  return (
    <Screen title={category ? CATEGORY_NAMES[category][language] : t('allProducts')} layout="fixed">
      <ProductResults
        fixed="category"
        intro={
          <Column style={{ backgroundColor: card, paddingTop: brands.length > 0 ? SPACE.l : 0 }}>
            <BrandRail brands={brands} />
          </Column>
        }
      />
    </Screen>
  );
}
