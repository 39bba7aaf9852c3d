import type { Wish } from '@hanjeong/contract';
import { useState } from 'react';
import {
  Badge,
  Button,
  Card,
  Column,
  FastBadge,
  IconButton,
  Inline,
  ProductLine,
  Screen,
  Text,
} from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import { useOpenProduct } from '../../components/shop/open-product';
import { WishSheet } from '../../components/shop/wish-sheet';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useProductsText } from '../../locales/products';
import { useShopText } from '../../locales/shop';
import { usePages, useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { toast } from '../../services/toast';

function WishCard({ wish, onEdit, onRemove }: { wish: Wish; onEdit: () => void; onRemove: () => void }) {
  const t = useShopText();
  const common = useCommonText();
  const anySize = useProductsText()('anySize');
  const format = useFormat();
  const open = useOpenProduct();
  const { product, size, targetPrice, archived } = wish;
  const { lowestAsk, fastAsk, sizes } = product;
  return (
    <Card>
      <ProductLine
        product={product}
        detail={size ?? (sizes.length > 1 ? anySize : sizes[0])}
        photoSize={72}
        onPress={archived ? undefined : () => open(product)}
        trailing={
          <IconButton
            icon="heart"
            colour="danger"
            label={t('removeNamed', { name: format.name(product) })}
            onPress={onRemove}
          />
        }
      >
        {!archived && lowestAsk !== null && lowestAsk <= (targetPrice ?? 0) && (
          <Badge label={t('targetReached')} tone="green" />
        )}
      </ProductLine>
      {archived ? (
        <Badge label={t('archived')} />
      ) : (
        <Inline justify="space-between" wrap>
          <Column>
            <Text variant="section" figures>
              {format.won(lowestAsk)}
            </Text>
            <Inline gap="xs" wrap>
              <Text variant="caption" colour="secondary">
                {common(lowestAsk === null ? 'noAsk' : 'buyNowPrice')}
              </Text>
              {lowestAsk !== null && lowestAsk === fastAsk && <FastBadge />}
            </Inline>
          </Column>
          <Button
            label={targetPrice === null ? t('setTarget') : t('target', { price: format.won(targetPrice) })}
            icon={targetPrice === null ? 'notifications-outline' : 'notifications'}
            tone={targetPrice === null ? 'neutral' : 'green'}
            kind="tinted"
            compact
            onPress={onEdit}
          />
        </Inline>
      )}
    </Card>
  );
}

export default function WishlistScreen() {
  const t = useShopText();
  const products = useProductsText();
  const navigation = useAppNavigation();
  const pages = usePages('GET /me/wishes', {});
  const [editing, setEditing] = useState<Wish>();
  const remove = useWrite('DELETE /me/wishes/:id', {
    refetches: ['GET /me/wishes'],
    onSuccess: () => toast.success(products('wishRemoved')),
  });
  return (
    <Screen title={t('wishlist')} layout="fixed">
      <PagedList
        pages={pages}
        spaced
        renderItem={(wish) => (
          <WishCard
            wish={wish}
            onEdit={() => setEditing(wish)}
            onRemove={() => remove.mutate({ params: { id: wish.id } })}
          />
        )}
        empty={{
          icon: 'heart-outline',
          title: t('noWishes'),
          hint: t('noWishesHint'),
          action: {
            label: t('browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Shop', params: { sort: 'popular' } }),
          },
        }}
      />
      {editing && (
        <WishSheet
          product={editing.product}
          sizes={editing.product.sizes}
          size={editing.size}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
