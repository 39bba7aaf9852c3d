import { useFormat } from '../../locales/format';
import { useShopText } from '../../locales/shop';
import type { Filters } from './filters';

/** Words a price range. Undefined when it has neither end. */
export function usePriceRangeName(): (range: Pick<Filters, 'minPrice' | 'maxPrice'>) => string | undefined {
  const t = useShopText();
  const format = useFormat();
  return ({ minPrice, maxPrice }) => {
    const ends = { min: format.won(minPrice), max: format.won(maxPrice) };
    if (maxPrice === undefined) return minPrice === undefined ? undefined : t('from', ends);
    return t(minPrice === undefined ? 'upTo' : 'between', ends);
  };
}
