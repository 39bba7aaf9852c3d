import { create } from 'zustand';
import { onAccountCleared } from './device-store';

/** The address and card picked for the next order. Null means the account's default. */
export const useCheckoutChoice = create<{ addressId: string | null; cardId: string | null }>(() => ({
  addressId: null,
  cardId: null,
}));

onAccountCleared(() => useCheckoutChoice.setState(useCheckoutChoice.getInitialState()));

/** A removed address or card gives way to the default. */
export const dropChoice = (slot: 'addressId' | 'cardId', id: string): void =>
  useCheckoutChoice.setState((choice) => (choice[slot] === id ? { [slot]: null } : choice));
