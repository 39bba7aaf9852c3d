import { create } from 'zustand';
import type { RefusedOrder } from '../../components/trading/refusal-notice';
import type { ExpiryDays } from '../../components/trading/expiry-choice';
import { onAccountCleared } from '../../stores/device-store';

export const BUY_INTENT = 'buy';

/** A purchase, or with an expiry a bid. */
export interface Purchase {
  productId: string;
  size: string;
  price: number;
  addressId?: string;
  fast?: boolean;
  expiresInDays?: ExpiryDays;
}

/** What Buy hands to Payment, and what comes back when it is refused. */
export const useCheckout = create<{ purchase?: Purchase; refused?: RefusedOrder & Purchase }>(() => ({}));

onAccountCleared(() => useCheckout.setState({}, true));
