import { CATEGORIES, CATEGORY_NAMES, MAX_QUERY_LENGTH, type Category } from '@hanjeong/rules';
import { useState } from 'react';
import { Chip, Column, Rail, Screen, SearchField, themedStyles } from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import { useDebounced } from '../../components/shop/use-debounced';
import { SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useShopText } from '../../locales/shop';
import { usePages } from '../../services/api';
import { BrandRow } from './brand-parts';

export default function BrandsScreen() {
  const t = useShopText();
  const common = useCommonText();
  const styles = useStyles();
  const { language, number } = useFormat();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState<Category>();
  const q = useDebounced(typed.trim()) || undefined;
  const pages = usePages(
    'GET /brands',
    { query: { q, category, language, limit: 50 } },
    { keepPrevious: true },
  );
  return (
    <Screen title={t('brands')} layout="fixed">
      <Column grow gap="xs" style={styles.page}>
        <Column pad="sides">
          <SearchField
            label={t('findBrand')}
            value={typed}
            onChangeText={setTyped}
            maxLength={MAX_QUERY_LENGTH}
          />
        </Column>
        <Rail>
          {[undefined, ...CATEGORIES].map((option) => (
            <Chip
              key={option ?? 'all'}
              label={option ? CATEGORY_NAMES[option][language] : common('all')}
              chosen={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </Rail>
        <PagedList
          key={`${category} ${q}`}
          pages={pages}
          renderItem={(brand) => <BrandRow brand={brand} value={number(brand.productCount)} />}
          empty={{ icon: 'pricetags-outline', title: t('noBrands'), hint: t('noBrandsHint') }}
        />
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { backgroundColor: colours.card, paddingTop: SPACE.m },
}));
