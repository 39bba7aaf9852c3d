import { crosses, DEFAULT_EXPIRY_DAYS } from '@hanjeong/rules';
import { useState } from 'react';
import type { ExpiryDays } from '../../components/trading/expiry-choice';
import { isPrice, priceFromParam } from '../../components/trading/price-entry';
import type { TakeableQuote } from '../../components/trading/takeable-quotes';
import type { Routes } from '../../services/navigation';

type Mode = 'now' | 'ask';

/** What the seller has chosen and typed, and the price that follows from it and the live quote. */
export function useSellTerms({ highestBid }: TakeableQuote, params: Routes['Sell'], isLive: boolean) {
  const [chosenMode, setChosenMode] = useState(params.mode);
  const [linkedAsk] = useState(priceFromParam(params.price));
  const [ask, setAsk] = useState(linkedAsk);
  const [days, setDays] = useState<ExpiryDays>(DEFAULT_EXPIRY_DAYS);
  const [typing, setTyping] = useState(false);
  const [switched, setSwitched] = useState(false);
  const mode: Mode = (chosenMode ?? (highestBid === null ? 'ask' : 'now')) === 'ask' ? 'ask' : 'now';
  const crossing = isLive && mode === 'ask' && isPrice(ask) && crosses(highestBid, ask);

  // On the way to 250,000 an ask passes through 25,000, so it switches only once the typing is done.
  if (crossing && !typing) {
    setChosenMode('now');
    setAsk(null);
    setSwitched(true);
  }

  return {
    mode,
    ask,
    days,
    crossing,
    switched,
    isTyped: ask !== null && ask !== linkedAsk,
    /** Null while there is nothing valid to sell for. */
    price: mode === 'now' ? highestBid : isPrice(ask) ? ask : null,
    setDays,
    finishTyping: () => setTyping(false),
    setMode(next: Mode) {
      setChosenMode(next);
      setSwitched(false);
    },
    setAsk(next: number | null) {
      setChosenMode('ask');
      setTyping(true);
      setAsk(next);
    },
  };
}
