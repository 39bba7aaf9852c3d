import type { ListedBrand } from '@hanjeong/contract';
import { Column, Inline, Loaded, Screen, Text, useColours } from '../../components/kit';
import { FollowBrandButton } from '../../components/releases/follow-brand-button';
import { useFormat } from '../../locales/format';
import { useShopText } from '../../locales/shop';
import { useRead } from '../../services/api';
import type { ScreenProps } from '../../services/navigation';
import { BrandLogo, otherNameOf } from './brand-parts';
import { ProductResults } from './product-results';

function BrandIntro({ brand }: { brand: ListedBrand }) {
  const t = useShopText();
  const format = useFormat();
  const name = format.name(brand);
  const count = t('products', { count: brand.productCount, number: format.number(brand.productCount) });
  return (
    <Column gap="m" pad="all" style={{ backgroundColor: useColours().card }}>
      <Inline gap="l">
        <BrandLogo brand={brand} size={72} />
        <Column grow>
          <Text variant="productName">{name}</Text>
          <Text colour="secondary">{[otherNameOf(brand, name), count].filter(Boolean).join(' · ')}</Text>
        </Column>
      </Inline>
      <FollowBrandButton brandId={brand.id} />
    </Column>
  );
}

export default function BrandScreen({ route }: ScreenProps<'Brand'>) {
  const t = useShopText();
  const format = useFormat();
  const brand = useRead('GET /brands/:id', { params: { id: route.params.brandId } });
  return (
    <Screen title={brand.data ? format.name(brand.data) : t('brand')} layout="fixed">
      <Loaded query={brand}>
        {(found) => <ProductResults fixed="brandId" intro={<BrandIntro brand={found} />} />}
      </Loaded>
    </Screen>
  );
}
