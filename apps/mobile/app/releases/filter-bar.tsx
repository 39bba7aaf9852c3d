import type { ReleaseEvent } from '@hanjeong/contract';
import { CATEGORIES, CATEGORY_NAMES, DRAW_TYPE_NAMES, DRAW_TYPES } from '@hanjeong/rules';
import { useState } from 'react';
import { Button, Chip, Chips, Inline, Rail, Text } from '../../components/kit';
import { Sheet } from '../../components/kit/sheet';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useReleaseText } from '../../locales/releases';
import { useAppNavigation } from '../../services/navigation';
import { useUserId } from '../../stores/session';
import { applyFilters, type Filters } from './filters';

const GROUPS = ['categories', 'brands', 'drawTypes'] as const;
type Group = (typeof GROUPS)[number];

interface FilterBarProps {
  week: ReleaseEvent[];
  filters: Filters;
  onChange: (filters: Filters) => void;
}

function useOptions({ week, filters, onChange }: FilterBarProps) {
  const format = useFormat();
  const optionsOf = <Value,>(
    group: Group,
    all: readonly Value[],
    chosen: Value[],
    label: (value: Value) => string,
  ) =>
    all.map((value) => ({
      label: label(value),
      chosen: chosen.includes(value),
      onPress: () =>
        onChange({
          ...filters,
          [group]: chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
        }),
    }));
  // The chosen ones come last, so that they are the copies kept.
  const brandsById = new Map(
    [...week.map(({ product }) => product.brand), ...filters.brands].map((brand) => [brand.id, brand]),
  );
  const brands = [...brandsById.values()].sort((one, other) =>
    format.name(one).localeCompare(format.name(other)),
  );
  return {
    categories: optionsOf(
      'categories',
      CATEGORIES,
      filters.categories,
      (one) => CATEGORY_NAMES[one][format.language],
    ),
    brands: optionsOf('brands', brands, filters.brands, format.name),
    drawTypes: optionsOf(
      'drawTypes',
      DRAW_TYPES,
      filters.drawTypes,
      (one) => DRAW_TYPE_NAMES[one][format.language],
    ),
  };
}

export function FilterBar(props: FilterBarProps) {
  const { week, filters, onChange } = props;
  const t = useReleaseText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const options = useOptions(props);
  const [open, setOpen] = useState<Group | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      <Rail>
        <Chip
          label={t('myAlerts')}
          icon="notifications-outline"
          chosen={filters.mine}
          onPress={() =>
            isGuest && !filters.mine
              ? navigation.navigate('SignIn')
              : onChange({ ...filters, mine: !filters.mine })
          }
        />
        <Chip
          label={t('collaborations')}
          chosen={filters.collaborations}
          onPress={() => onChange({ ...filters, collaborations: !filters.collaborations })}
        />
        {GROUPS.map((group) => {
          const [first, ...more] = options[group].filter(({ chosen }) => chosen);
          return (
            <Chip
              key={group}
              label={first ? `${first.label}${more.length > 0 ? ` +${more.length}` : ''}` : t(group)}
              chosen={first && true}
              trailingIcon="chevron-down"
              onPress={() => setOpen(group)}
            />
          );
        })}
      </Rail>
      {open && (
        <Sheet
          title={t(open)}
          onClose={close}
          footer={
            <Inline>
              <Button
                label={common('clear')}
                tone="neutral"
                onPress={() => onChange({ ...filters, [open]: [] })}
              />
              <Button
                label={t('showCount', { count: applyFilters(week, filters).length })}
                grow
                onPress={close}
              />
            </Inline>
          }
        >
          {options[open].length === 0 && <Text colour="secondary">{t('noBrands')}</Text>}
          <Chips>
            {options[open].map((option) => (
              <Chip key={option.label} {...option} />
            ))}
          </Chips>
        </Sheet>
      )}
    </>
  );
}
