import { usePricesAreLive } from '../../services/live-product';
import { useKnownProducts } from '../../stores/known-products';
import { PricesAsOf } from './prices-as-of';

/** Says how old a product's prices are, while they are not live. */
export function PriceAge({ productId }: { productId: string }) {
  const isLive = usePricesAreLive(productId);
  const confirmedAt = useKnownProducts((known) => (isLive ? undefined : known[productId]?.confirmedAt));
  return confirmedAt === undefined ? null : <PricesAsOf at={confirmedAt} />;
}
