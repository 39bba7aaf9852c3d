import type { ListingCard } from '@hanjeong/contract';
import { MAX_QUERY_LENGTH } from '@hanjeong/rules';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useProductsText } from '../../locales/products';
import { usePages, useRead } from '../../services/api';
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
  // Half-typed words get suggestions, since staff are shown every full search that finds nothing.
  const [searched, setSearched] = useState('');
  const isSuggesting = q !== '' && q !== searched;
  const suggestions = useRead(
    'GET /search-suggestions',
    { query: { q } },
    { enabled: isSuggesting, keepPrevious: true },
  );
  const pages = usePages(
    'GET /products',
    { query: q ? { q } : { sort: 'popular' } },
    { enabled: !isSuggesting },
  );
  const source = isSuggesting ? suggestions : pages;
  const products = (isSuggesting || (q && pages.isPending) ? suggestions.data?.products : pages.items) ?? [];

  function whenEmpty() {
    if (source.error) return <ErrorState error={source.error} onRetry={source.refetch} />;
    if (source.isPending) return <SkeletonRows />;
    return <EmptyState icon="search-outline" title={t('nothingFound')} hint={t('tryOtherWords')} />;
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField
        label={t('search')}
        placeholder={t('searchHint')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => setSearched(typed.trim())}
        maxLength={MAX_QUERY_LENGTH}
      />
      {/* A floor on the height keeps the field still while results come and go. */}
      <Column gap="m" style={{ minHeight: height / 2 }}>
        {!q && (
          <Text variant="cardTitle" colour="secondary" role="heading">
            {t('popular')}
          </Text>
        )}
        {products.map((product) => (
          <ProductLine
            key={product.id}
            product={product}
            detail={product.modelNumber ?? undefined}
            onPress={() => onPick(product)}
          />
        ))}
        {products.length === 0 && whenEmpty()}
        {(isSuggesting ? products.length > 0 : pages.hasNextPage) && (
          <Button
            label={t('showMore')}
            tone="neutral"
            compact
            busy={pages.isFetchingNextPage}
            onPress={isSuggesting ? () => setSearched(q) : pages.loadMore}
          />
        )}
      </Column>
    </Sheet>
  );
}
