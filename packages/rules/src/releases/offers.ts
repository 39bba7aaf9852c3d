import { MAX_PRICE, MIN_PRICE, PRICE_STEP } from '../prices.ts';

interface Market {
  releasePrice: number | null;
  lowestAsk: number | null;
  highestBid: number | null;
}

const asPrice = (amount: number) =>
  Math.min(MAX_PRICE, Math.max(MIN_PRICE, Math.ceil(amount / PRICE_STEP) * PRICE_STEP));

/** For someone who lost a raffle: just over the highest bid, else the release price, and under the lowest ask. */
export function suggestedBid({ releasePrice, lowestAsk, highestBid }: Market): number | null {
  const wanted = highestBid === null ? (releasePrice ?? lowestAsk) : highestBid + PRICE_STEP;
  if (wanted === null) return null;
  return asPrice(lowestAsk === null ? wanted : Math.min(wanted, lowestAsk - PRICE_STEP));
}

/** For someone who won: just under the lowest ask, else the release price, and over the highest bid. */
export function suggestedAsk({ releasePrice, lowestAsk, highestBid }: Market): number | null {
  const wanted = lowestAsk === null ? (releasePrice ?? highestBid) : lowestAsk - PRICE_STEP;
  if (wanted === null) return null;
  return asPrice(highestBid === null ? wanted : Math.max(wanted, highestBid + PRICE_STEP));
}
