import { CATEGORY_NAMES } from '@hanjeong/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, Rail, themedStyles } from '../../components/kit';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useShopText } from '../../locales/shop';
import { useRead } from '../../services/api';
import { FilterSheet, type FilterKind } from './filter-sheet';
import { clearedFilters, isNarrowed, useFilters, type FixedFilter } from './filters';
import { usePriceRangeName } from './price-range';

export function FilterBar({ fixed }: { fixed?: FixedFilter }) {
  const t = useShopText();
  const format = useFormat();
  const styles = useStyles();
  const nameRange = usePriceRangeName();
  const [filters, change] = useFilters();
  const [open, setOpen] = useState<FilterKind>();
  const { category = [], brandId = [], size, fast, belowRelease } = filters;
  const firstBrand = useRead(
    'GET /brands/:id',
    { params: { id: brandId[0] ?? '' } },
    { enabled: brandId.length > 0 },
  ).data;

  const several = (first: string | undefined, { length }: unknown[]) =>
    first && length > 1 ? t('andMore', { first, count: length - 1 }) : first;

  const sheetChip = (kind: FilterKind, value: string | undefined) => (
    <Chip
      label={value ?? t(kind)}
      aria-label={value ? `${t(kind)}: ${value}` : t(kind)}
      chosen={value ? true : undefined}
      trailingIcon="chevron-down"
      onPress={() => setOpen(kind)}
    />
  );

  return (
    <View style={styles.bar}>
      <Rail>
        {isNarrowed(filters, fixed) && (
          <Chip label={t('reset')} icon="refresh" onPress={() => change(clearedFilters(fixed))} />
        )}
        <Chip
          label={t('fast')}
          icon="flash"
          tone="blue"
          chosen={Boolean(fast)}
          onPress={() => change({ fast: !fast })}
        />
        {fixed !== 'category' &&
          sheetChip(
            'category',
            several(category[0] && CATEGORY_NAMES[category[0]][format.language], category),
          )}
        {fixed !== 'brandId' &&
          sheetChip(
            'brand',
            several(brandId[0] && (firstBrand ? format.name(firstBrand) : t('brand')), brandId),
          )}
        {sheetChip('size', size)}
        {sheetChip('price', nameRange(filters))}
        <Chip
          label={t('belowRelease')}
          chosen={Boolean(belowRelease)}
          onPress={() => change({ belowRelease: !belowRelease })}
        />
      </Rail>
      {open && (
        <FilterSheet kind={open} filters={filters} onApply={change} onClose={() => setOpen(undefined)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    backgroundColor: colours.card,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
}));
