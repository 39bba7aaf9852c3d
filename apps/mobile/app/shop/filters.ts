import {
  CATEGORIES,
  MAX_PRICE,
  MAX_QUERY_LENGTH,
  PRODUCT_LIMITS,
  PRODUCT_SORTS,
  type Category,
  type ProductSort,
} from '@hanjeong/rules';
import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';

/** The server takes no more values than this for one filter. */
export const MAX_CHOICES = 50;

export interface Filters {
  q?: string;
  verbatim?: boolean;
  category?: Category[];
  brandId?: string[];
  size?: string;
  minPrice?: number;
  maxPrice?: number;
  fast?: boolean;
  belowRelease?: boolean;
  sort?: ProductSort;
}

/** Filters as a link holds them: lists joined by commas, and `yes` for a switch that is on. */
export type FilterParams = Partial<Record<keyof Filters, string>>;

/** The filters that a screen is about, which it neither offers nor clears. */
export type FixedFilter = 'category' | 'brandId';

const NARROWING = ['category', 'brandId', 'size', 'minPrice', 'maxPrice', 'fast', 'belowRelease'] as const;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** A link may have been edited or cut short, so whatever makes no sense is left out. */
function readFilters(params: FilterParams = {}): Filters {
  const text = (key: keyof Filters) => String(params[key] ?? '').trim();
  const list = (key: keyof Filters) => text(key).split(',');
  const some = <Item>(items: Item[]) => (items.length > 0 ? items.slice(0, MAX_CHOICES) : undefined);
  const price = (key: keyof Filters) =>
    /^\d+$/.test(text(key)) ? Math.min(Number(text(key)), MAX_PRICE) : undefined;
  const flag = (key: keyof Filters) => text(key) === 'yes' || undefined;
  return {
    q: [...text('q')].slice(0, MAX_QUERY_LENGTH).join('') || undefined,
    verbatim: flag('verbatim'),
    category: some(CATEGORIES.filter((category) => list('category').includes(category))),
    brandId: some(list('brandId').filter((id) => UUID.test(id))),
    size: text('size').slice(0, PRODUCT_LIMITS.size) || undefined,
    minPrice: price('minPrice'),
    maxPrice: price('maxPrice'),
    fast: flag('fast'),
    belowRelease: flag('belowRelease'),
    sort: PRODUCT_SORTS.find((sort) => sort === text('sort')),
  };
}

function toParam(value: Filters[keyof Filters]): string | undefined {
  if (typeof value === 'boolean') return value ? 'yes' : undefined;
  return String(value ?? '') || undefined;
}

/** The filters of the current screen. They live in its params, and so in its link. */
export function useFilters(): [Filters, (changes: Filters) => void] {
  const navigation = useNavigation<NavigationProp<Record<string, FilterParams>>>();
  const filters = readFilters(useRoute().params);
  const change = (changes: Filters) =>
    navigation.setParams(
      Object.fromEntries(
        (Object.keys(changes) as (keyof Filters)[]).map((key) => [key, toParam(changes[key])]),
      ),
    );
  return [filters, change];
}

export const isNarrowed = (filters: Filters, fixed?: FixedFilter): boolean =>
  NARROWING.some((key) => key !== fixed && filters[key] !== undefined);

/** The change that takes these filters off. */
export const without = (keys: readonly (keyof Filters)[]): Filters =>
  Object.fromEntries(keys.map((key) => [key, undefined]));

export const clearedFilters = (fixed?: FixedFilter): Filters =>
  without(NARROWING.filter((key) => key !== fixed));
