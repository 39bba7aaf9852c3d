import { useState } from 'react';
import { Button, Inline, Loaded } from '../../components/kit';
import { Sheet } from '../../components/kit/sheet';
import { useDebounced } from '../../components/shop/use-debounced';
import { useFormat } from '../../locales/format';
import { useShopText } from '../../locales/shop';
import { useRead } from '../../services/api';
import { BrandOptions, CategoryOptions, isBackwards, PriceOptions, SizeOptions } from './filter-options';
import { without, type Filters } from './filters';

const KINDS = {
  category: { Options: CategoryOptions, keys: ['category'] },
  brand: { Options: BrandOptions, keys: ['brandId'] },
  size: { Options: SizeOptions, keys: ['size'] },
  price: { Options: PriceOptions, keys: ['minPrice', 'maxPrice'] },
} as const;

export type FilterKind = keyof typeof KINDS;

interface FilterSheetProps {
  kind: FilterKind;
  filters: Filters;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

/** Edits a draft of one filter. Its button tells how many products the draft would show. */
export function FilterSheet({ kind, filters, onApply, onClose }: FilterSheetProps) {
  const t = useShopText();
  const format = useFormat();
  const [draft, setDraft] = useState(filters);
  const counted = useDebounced(draft);
  const facets = useRead(
    'GET /product-facets',
    { query: { ...counted, ...without(['sort']) } },
    { keepPrevious: true },
  );
  const count = counted === draft && !facets.isPlaceholderData ? facets.data?.total : undefined;
  const { Options, keys } = KINDS[kind];
  const change = (changes: Filters) => setDraft({ ...draft, ...changes });

  return (
    <Sheet
      title={t(kind)}
      onClose={onClose}
      footer={
        <Inline>
          <Button label={t('reset')} tone="neutral" onPress={() => change(without(keys))} />
          <Button
            label={count === undefined ? t('apply') : t('show', { count, number: format.number(count) })}
            grow
            disabled={isBackwards(draft)}
            onPress={() => {
              onClose();
              onApply(draft);
            }}
          />
        </Inline>
      }
    >
      <Loaded query={facets}>
        {(counts) => <Options draft={draft} facets={counts} onChange={change} />}
      </Loaded>
    </Sheet>
  );
}
