import { ScrollView } from 'react-native';
import { Column, ProductLine, Row, useColours } from '../../components/kit';
import { useOpenProduct } from '../../components/shop/open-product';
import { useDebounced } from '../../components/shop/use-debounced';
import { useFormat } from '../../locales/format';
import { useShopText } from '../../locales/shop';
import { useRead } from '../../services/api';
import { rememberSearch } from '../../stores/recent-searches';
import { BrandRow } from './brand-parts';

export function Suggestions({ typed, onSearch }: { typed: string; onSearch: (query: string) => void }) {
  const t = useShopText();
  const format = useFormat();
  const colours = useColours();
  const open = useOpenProduct();
  const q = useDebounced(typed);
  const { data } = useRead('GET /search-suggestions', { query: { q } }, { keepPrevious: true });
  const queries = new Set([typed, data?.correctedQuery ?? typed]);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ backgroundColor: colours.card }}
    >
      {[...queries].map((query) => (
        <Row key={query} icon="search" label={t('searchFor', { query })} onPress={() => onSearch(query)} />
      ))}
      {data?.brands.map((brand) => (
        <BrandRow key={brand.id} brand={brand} value={t('brand')} />
      ))}
      <Column gap="m" pad="all">
        {data?.products.map((product) => (
          <ProductLine
            key={product.id}
            product={product}
            detail={product.lowestAsk === null ? undefined : format.won(product.lowestAsk)}
            onPress={() => {
              rememberSearch(data.correctedQuery ?? q);
              open(product);
            }}
          />
        ))}
      </Column>
    </ScrollView>
  );
}
