import { confirmUnusualPrices } from '../../components/trading/confirm-price';
import { useSizeText } from '../../components/trading/size-text';
import { useFormat } from '../../locales/format';
import type { PriceGroup } from './price-groups';

/** Holds new prices against their last sales. Resolves to false if one is far off and the seller takes it back. */
export function usePriceCheck() {
  const format = useFormat();
  const sizeText = useSizeText();
  return (groups: (PriceGroup & { price: number })[]) =>
    confirmUnusualPrices(
      groups
        .filter(({ units, price }) => units.some(({ ask }) => ask?.price !== price))
        .map(({ first: { product, size, lastSale }, price }) => ({
          price,
          lastSale,
          subject: groups.length > 1 ? `${format.name(product)} · ${sizeText(size)}` : undefined,
        })),
    );
}
