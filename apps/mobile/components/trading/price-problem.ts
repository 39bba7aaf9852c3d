import { MAX_PRICE, MIN_PRICE, PRICE_STEP, priceProblem } from '@hanjeong/rules';
import { useFormat } from '../../locales/format';
import { useProductsText } from '../../locales/products';

/** Says what is wrong with a typed price. A good or empty one gives null. */
export function usePriceProblem(price: number | null): string | null {
  const t = useProductsText();
  const { won } = useFormat();
  const problem = price === null ? null : priceProblem(price);
  return problem && t(problem, { min: won(MIN_PRICE), max: won(MAX_PRICE), step: won(PRICE_STEP) });
}
