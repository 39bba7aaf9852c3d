import type { ResponseOf } from '@hanjeong/contract';
import { CATEGORIES, CATEGORY_NAMES, compareSizes, MAX_PRICE } from '@hanjeong/rules';
import { useState } from 'react';
import {
  Checkbox,
  Chip,
  Chips,
  Column,
  Inline,
  SearchField,
  Text,
  themedStyles,
  Touchable,
  useAppWidth,
  WonField,
} from '../../components/kit';
import { GUTTER, RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useShopText } from '../../locales/shop';
import { useMySizes } from '../../stores/my-size';
import { MAX_CHOICES, type Filters } from './filters';
import { usePriceRangeName } from './price-range';

export interface OptionsProps {
  draft: Filters;
  facets: ResponseOf<'GET /product-facets'>;
  onChange: (changes: Filters) => void;
}

function Checklist<Value extends string>({
  options,
  chosen = [],
  onChange,
}: {
  options: { value: Value; label: string; count: number }[];
  chosen?: Value[];
  onChange: (chosen: Value[]) => void;
}) {
  const t = useShopText();
  const format = useFormat();
  if (options.length === 0) return <Text colour="secondary">{t('noOptions')}</Text>;
  return (
    <Column>
      {options.map(({ value, label, count }) => (
        <Inline key={value}>
          <Column grow>
            <Checkbox
              label={label}
              value={chosen.includes(value)}
              disabled={!chosen.includes(value) && (count === 0 || chosen.length >= MAX_CHOICES)}
              onChange={(on) => onChange(on ? [...chosen, value] : chosen.filter((other) => other !== value))}
            />
          </Column>
          <Text colour="secondary" figures>
            {format.number(count)}
          </Text>
        </Inline>
      ))}
    </Column>
  );
}

export function CategoryOptions({ draft, facets, onChange }: OptionsProps) {
  const { language } = useFormat();
  const options = CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_NAMES[value][language],
    count: facets.categories.find(({ category }) => category === value)?.count ?? 0,
  }));
  return (
    <Checklist options={options} chosen={draft.category} onChange={(category) => onChange({ category })} />
  );
}

const squeezed = (text: string) => text.toLowerCase().replace(/\s/g, '');

export function BrandOptions({ draft, facets, onChange }: OptionsProps) {
  const t = useShopText();
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const options = facets.brands
    .filter(({ nameKo, nameEn }) =>
      [nameKo, nameEn].some((name) => squeezed(name ?? '').includes(squeezed(typed))),
    )
    .map((brand) => ({ value: brand.id, label: format.name(brand), count: brand.count }));
  return (
    <>
      <SearchField label={t('findBrand')} value={typed} onChangeText={setTyped} />
      <Checklist options={options} chosen={draft.brandId} onChange={(brandId) => onChange({ brandId })} />
    </>
  );
}

const SIZE_COLUMNS = 4;

export function SizeOptions({ draft, facets, onChange }: OptionsProps) {
  const t = useShopText();
  const format = useFormat();
  const styles = useStyles();
  const width = Math.floor((useAppWidth() - GUTTER * 2 - SPACE.s * (SIZE_COLUMNS - 1)) / SIZE_COLUMNS);
  const mine = Object.values(useMySizes());
  const sizes = [...facets.sizes].sort((one, other) => compareSizes(one.size, other.size));
  const choose = (size: string) => onChange({ size: size === draft.size ? undefined : size });
  return (
    <>
      <Text colour="secondary">{t(sizes.length > 0 ? 'sizeHint' : 'noOptions')}</Text>
      {sizes.some(({ size }) => mine.includes(size)) && (
        <Chips>
          {sizes
            .filter(({ size }) => mine.includes(size))
            .map(({ size }) => (
              <Chip
                key={size}
                icon="person"
                label={`${t('mySize')} ${size}`}
                chosen={size === draft.size}
                onPress={() => choose(size)}
              />
            ))}
        </Chips>
      )}
      <Inline wrap align="stretch" role="radiogroup" aria-label={t('size')}>
        {sizes.map(({ size, count }) => (
          <Touchable
            key={size}
            role="radio"
            aria-checked={size === draft.size}
            aria-label={`${size}, ${t('products', { count, number: format.number(count) })}`}
            onPress={() => choose(size)}
            style={[styles.size, { width }, size === draft.size && styles.chosenSize]}
          >
            <Text
              variant="cardTitle"
              align="center"
              colour={size === draft.size ? 'green' : 'text'}
              within={width - SPACE.m}
            >
              {size}
            </Text>
            <Text variant="caption" colour="secondary" figures>
              {format.number(count)}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </>
  );
}

const PRICE_STEPS = [undefined, 100_000, 200_000, 300_000, 500_000, 1_000_000];
const PRICE_RANGES = PRICE_STEPS.map((minPrice, index) => ({ minPrice, maxPrice: PRICE_STEPS[index + 1] }));

export const isBackwards = ({ minPrice = 0, maxPrice = MAX_PRICE }: Filters): boolean => minPrice > maxPrice;

export function PriceOptions({ draft, onChange }: OptionsProps) {
  const t = useShopText();
  const nameOf = usePriceRangeName();
  const bounded = (won: number | null) => (won === null ? undefined : Math.min(won, MAX_PRICE));
  return (
    <>
      <Inline align="flex-start">
        <Column grow>
          <WonField
            label={t('minPrice')}
            value={draft.minPrice ?? null}
            onChange={(won) => onChange({ minPrice: bounded(won) })}
          />
        </Column>
        <Column grow>
          <WonField
            label={t('maxPrice')}
            value={draft.maxPrice ?? null}
            onChange={(won) => onChange({ maxPrice: bounded(won) })}
            error={isBackwards(draft) ? t('priceOrder') : null}
          />
        </Column>
      </Inline>
      <Chips>
        {PRICE_RANGES.map((range) => (
          <Chip
            key={range.minPrice ?? 0}
            label={nameOf(range) ?? ''}
            chosen={range.minPrice === draft.minPrice && range.maxPrice === draft.maxPrice}
            onPress={() => onChange(range)}
          />
        ))}
      </Chips>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  size: {
    minHeight: 52,
    padding: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colours.divider,
  },
  chosenSize: { borderColor: colours.green, backgroundColor: colours.greenTint },
}));
