import type { ListingCard } from '@hanjeong/contract';
import { MAX_QUERY_LENGTH } from '@hanjeong/rules';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useProductsText } from '../../locales/products';
import { usePages } from '../../services/api';
import { Button, Column, EmptyState, ErrorState, ProductLine, SearchField, SkeletonRows, Text } from '../kit';
import { Sheet } from '../kit/sheet';
import { useDebounced } from './use-debounced';

interface ProductPickerProps {
  title: string;
  /** The caller closes the picker, by no longer rendering it. */
  onPick: (product: ListingCard) => void;
  onClose: () => void;
}

/** A sheet that searches the catalog, and offers popular products until something is typed. */
export function ProductPicker({ title, onPick, onClose }: ProductPickerProps) {
  const t = useProductsText();
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const pages = usePages('GET /products', { query: q ? { q } : { sort: 'popular' } }, { keepPrevious: true });

  function whenEmpty() {
    if (pages.error) return <ErrorState error={pages.error} onRetry={pages.refetch} />;
    if (pages.isPending) return <SkeletonRows />;
    return <EmptyState icon="search-outline" title={t('nothingFound')} hint={t('tryOtherWords')} />;
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField label={t('search')} value={typed} onChangeText={setTyped} maxLength={MAX_QUERY_LENGTH} />
      {/* A floor on the height keeps the field still while results come and go. */}
      <Column gap="m" style={{ minHeight: height / 2 }}>
        {!q && (
          <Text variant="cardTitle" colour="secondary" role="heading">
            {t('popular')}
          </Text>
        )}
        {pages.items.map((product) => (
          <ProductLine
            key={product.id}
            product={product}
            detail={product.modelNumber ?? undefined}
            onPress={() => onPick(product)}
          />
        ))}
        {pages.items.length === 0 && whenEmpty()}
        {pages.hasNextPage && (
          <Button
            label={t('showMore')}
            tone="neutral"
            compact
            busy={pages.isFetchingNextPage}
            onPress={pages.loadMore}
          />
        )}
      </Column>
    </Sheet>
  );
}
