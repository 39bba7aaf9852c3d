import type { ResponseOf } from '@hanjeong/contract';
import { View } from 'react-native';
import { Band, Button, EmptyState, Inline } from '../../components/kit';
import { ProductCard, ProductRail, useGridCardWidth } from '../../components/shop/product-card';
import { useHomeText } from '../../locales/home';
import { useAppNavigation, type TabRoutes } from '../../services/navigation';
import { Movers } from './movers';

export function HomeLists({ fast, rising, falling, belowRelease, popular }: ResponseOf<'GET /home'>) {
  const t = useHomeText();
  const navigation = useAppNavigation();
  const cardWidth = useGridCardWidth();
  const toShop = (params: TabRoutes['Shop']) => () => navigation.navigate('Tabs', { screen: 'Shop', params });

  if (popular.length === 0)
    return <EmptyState icon="cube-outline" title={t('emptyTitle')} hint={t('emptyHint')} />;
  return (
    <>
      {fast.length > 0 && (
        <Band title={t('fast')} hint={t('fastHint')} onSeeAll={toShop({ fast: 'yes' })} bleed>
          <ProductRail products={fast} featured="fast" />
        </Band>
      )}
      <Movers rising={rising} falling={falling} />
      {belowRelease.length > 0 && (
        <Band title={t('belowRelease')} onSeeAll={toShop({ belowRelease: 'yes' })} bleed>
          <ProductRail products={belowRelease} featured="saving" />
        </Band>
      )}
      <Band title={t('popular')} hint={t('popularHint')}>
        <Inline gap="m" align="stretch" wrap>
          {popular.map((product) => (
            <View key={product.id}>
              <ProductCard product={product} width={cardWidth} />
            </View>
          ))}
        </Inline>
        <Button label={t('morePopular')} tone="neutral" onPress={toShop({ sort: 'popular' })} />
      </Band>
    </>
  );
}
