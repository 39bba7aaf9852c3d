import { useMutation } from '@tanstack/react-query';
import { confirmUnusualPrices } from '../../components/trading/confirm-price';
import { useSizeText } from '../../components/trading/size-text';
import { useFormat } from '../../locales/format';
import { api, showFailure } from '../../services/api';
import type { PriceGroup } from './price-groups';

type Priced = PriceGroup & { price: number };

async function readQuotes(groups: Priced[]) {
  const ids = new Set(groups.map(({ first }) => first.productId));
  const products = await Promise.all([...ids].map((id) => api.call('GET /products/:id', { params: { id } })));
  return new Map(products.map(({ id, quotes }) => [id, quotes]));
}

/** Holds new prices against their last sales, and goes on unless one is far off and the seller takes it back. */
export function usePriceCheck() {
  const format = useFormat();
  const sizeText = useSizeText();
  const { mutate, isPending } = useMutation({ mutationFn: readQuotes, onError: showFailure });

  function check(groups: Priced[], goOn: () => void) {
    const changed = groups.filter(({ units, price }) => units.some(({ ask }) => ask?.price !== price));
    mutate(changed, {
      onSuccess(quotes) {
        const prices = changed.map(({ first: { product, size }, price }) => ({
          price,
          lastSale: quotes.get(product.id)?.find((quote) => quote.size === size)?.lastSale ?? null,
          subject: groups.length > 1 ? `${format.name(product)} · ${sizeText(size)}` : undefined,
        }));
        void confirmUnusualPrices(prices).then((agreed) => agreed && goOn());
      },
    });
  }
  return { check, busy: isPending };
}
