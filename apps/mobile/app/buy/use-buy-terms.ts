import { crosses, DEFAULT_EXPIRY_DAYS } from '@hanjeong/rules';
import { useState } from 'react';
import type { ExpiryDays } from '../../components/trading/expiry-choice';
import { isPrice, priceFromParam } from '../../components/trading/price-entry';
import type { TakeableQuote } from '../../components/trading/takeable-quotes';
import type { Routes } from '../../services/navigation';

type Mode = 'now' | 'bid';

/** What the buyer has chosen and typed, and the price that follows from it and the live quote. */
export function useBuyTerms(quote: TakeableQuote, params: Routes['Buy'], isLive: boolean) {
  const { lowestAsk, fastAsk } = quote;
  const [chosenMode, setChosenMode] = useState(params.mode);
  const [linkedBid] = useState(priceFromParam(params.price));
  const [bid, setBid] = useState(linkedBid);
  const [days, setDays] = useState<ExpiryDays>(DEFAULT_EXPIRY_DAYS);
  const [switched, setSwitched] = useState(false);
  const mode: Mode = (chosenMode ?? (lowestAsk === null ? 'bid' : 'now')) === 'bid' ? 'bid' : 'now';

  // More digits only raise a bid, so it can switch as soon as it meets the ask, or the ask drops to it.
  if (isLive && mode === 'bid' && crosses(bid, lowestAsk)) {
    setChosenMode('now');
    setBid(null);
    setSwitched(true);
  }

  const fast =
    mode === 'now' && fastAsk !== null && (fastAsk === lowestAsk || (params.fast === 'yes' && !switched));
  const instantPrice = fast ? fastAsk : lowestAsk;
  return {
    mode,
    bid,
    days,
    fast,
    switched,
    isTyped: bid !== null && bid !== linkedBid,
    /** Null while there is nothing valid to pay for. */
    price: mode === 'now' ? instantPrice : isPrice(bid) ? bid : null,
    setDays,
    setMode(next: Mode) {
      setChosenMode(next);
      setSwitched(false);
    },
    setBid(next: number | null) {
      setChosenMode('bid');
      setBid(next);
    },
  };
}
