import { useEffect, useState } from 'react';
import {
  Band,
  Column,
  IconButton,
  Loaded,
  Notice,
  Screen,
  Skeleton,
  useAppWidth,
} from '../../components/kit';
import { ProductReleases } from '../../components/releases/product-releases';
import { RelatedProducts } from '../../components/shop/related-products';
import { ProductPosts } from '../../components/style/product-posts';
import { SizePicker } from '../../components/trading/size-picker';
import type { TradeAction } from '../../components/trading/trade-action';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useProductText } from '../../locales/product';
import { showFailure } from '../../services/api';
import { useLiveProduct } from '../../services/live-product';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { shareLink } from '../../services/share';
import { useMySize } from '../../stores/my-size';
import { recallBrief } from '../../stores/product-briefs';
import { rememberViewed } from '../../stores/recently-viewed';
import { Carousel } from './carousel';
import { Details } from './details';
import { FastPrice } from './fast-price';
import { Heading } from './heading';
import { LastSale } from './last-sale';
import { PriceChart } from './price-chart';
import { PriceTables } from './price-tables';
import { SizeChip } from './size-chip';
import { SizePrices } from './size-prices';
import { TradeBar } from './trade-bar';

function PriceSkeleton() {
  const common = useCommonText();
  return (
    <Column gap="s" role="progressbar" aria-label={common('loading')}>
      <Skeleton width="30%" />
      <Skeleton width="55%" height={32} />
      <Skeleton width="45%" />
    </Column>
  );
}

/** It reads no price itself, so a change renders only the parts that show it. */
function ProductPage({ productId }: { productId: string }) {
  const t = useProductText();
  const common = useCommonText();
  const format = useFormat();
  const width = useAppWidth();
  const navigation = useAppNavigation();
  const live = useLiveProduct(productId);
  const product = live.data;
  const brief = product ?? recallBrief(productId);
  const [choice, setChoice] = useState<{ size: string | undefined }>();
  const [picker, setPicker] = useState<TradeAction | 'view'>();
  const mySize = useMySize(product?.category ?? 'sneakers', product?.sizes ?? []);
  const size = choice ? choice.size : mySize;
  useEffect(() => product && rememberViewed(product), [product]);
  const hasSizes = (product?.sizes.length ?? 0) > 1;
  const sizeChip = hasSizes && <SizeChip size={size} onPress={() => setPicker('view')} />;

  const trade = (action: TradeAction, picked: string | undefined, fast?: boolean) => {
    if (action === 'sell') navigation.push('Sell', { productId, size: picked });
    else navigation.push('Buy', { productId, size: picked, ...(fast && { fast: 'yes' }) });
  };
  const pick = (picked: string | undefined, fast?: boolean) => {
    setChoice({ size: picked });
    if (picker === 'buy' || picker === 'sell') trade(picker, picked, fast);
  };
  const share = () => brief && shareLink(format.name(brief), `/products/${productId}`).catch(showFailure);

  return (
    <Screen
      title={t('title')}
      layout="bleed"
      onRefresh={live.refetch}
      actions={brief && <IconButton icon="share-outline" label={common('share')} onPress={share} />}
      footer={
        product && (
          <TradeBar
            product={product}
            size={size}
            onTrade={(action) => (hasSizes ? setPicker(action) : trade(action, product.sizes[0]))}
          />
        )
      }
    >
      {brief ? (
        <Carousel urls={product?.imageUrls ?? [brief.imageUrl]} />
      ) : (
        !live.error && <Skeleton height={width} />
      )}
      <Band>
        {brief && <Heading product={brief} />}
        <Loaded query={live} skeleton={<PriceSkeleton />}>
          {(loaded) => (
            <>
              {loaded.archived && <Notice tone="warning" text={t('archived')} />}
              <LastSale product={loaded} size={size} trailing={sizeChip} />
              <FastPrice productId={productId} size={size} />
            </>
          )}
        </Loaded>
      </Band>
      {product && (
        <>
          <ProductReleases productId={productId} />
          {hasSizes && (
            <SizePrices product={product} size={size} onChoose={(next) => setChoice({ size: next })} />
          )}
          <Band bleed title={t('market')} trailing={sizeChip}>
            <PriceChart productId={productId} size={size} />
            <PriceTables productId={productId} size={size} />
          </Band>
          <Details product={product} />
          <ProductPosts productId={productId} />
          <RelatedProducts productId={productId} />
          {picker && (
            <SizePicker
              product={product}
              mode={picker}
              size={size}
              onPick={pick}
              onClose={() => setPicker(undefined)}
            />
          )}
        </>
      )}
    </Screen>
  );
}

export default function ProductScreen({ route: { params } }: ScreenProps<'Product'>) {
  // A link may point this screen at another product.
  return <ProductPage key={params.productId} productId={params.productId} />;
}
