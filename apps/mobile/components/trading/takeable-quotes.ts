import type { OwnQuote, Quote } from '@hanjeong/contract';
import { useRead } from '../../services/api';
import { useFollow } from '../../services/live-product';
import { useQuotes, useVersion } from '../../stores/known-products';
import { useUserId } from '../../stores/session';

export type TakeableQuote = Quote & Partial<OwnQuote>;

/** The prices that this user can trade at, which leave out their own orders. */
export function useTakeableQuotes(productId: string): TakeableQuote[] {
  const quotes = useQuotes(productId);
  const version = useVersion(productId);
  const own = useRead(
    'GET /products/:id/own-quotes',
    { params: { id: productId } },
    { enabled: useUserId() !== null, staleTime: 0 },
  );
  useFollow(own.data?.quotes.length ? version : null, own);
  return quotes.map((quote) => ({ ...quote, ...own.data?.quotes.find(({ size }) => size === quote.size) }));
}

/** The best price on each side of one size, or of all. */
export function bestOf(all: Quote[], size: string | undefined) {
  const quotes = all.filter((quote) => size === undefined || quote.size === size);
  const best = (side: 'lowestAsk' | 'fastAsk' | 'highestBid', pick: (...prices: number[]) => number) => {
    const prices = quotes.map((quote) => quote[side]).filter((price) => price !== null);
    return prices.length > 0 ? pick(...prices) : null;
  };
  return {
    lowestAsk: best('lowestAsk', Math.min),
    fastAsk: best('fastAsk', Math.min),
    highestBid: best('highestBid', Math.max),
  };
}
