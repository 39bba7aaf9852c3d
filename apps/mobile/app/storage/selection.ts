import type { StorageUnit } from '@hanjeong/contract';
import { create } from 'zustand';
import { onAccountCleared } from '../../stores/device-store';

/** The units that the pricing screen works on. Too many to pass in a link. */
export const useUnitsToPrice = create<{ units: StorageUnit[] }>(() => ({ units: [] }));

onAccountCleared(() => useUnitsToPrice.setState({ units: [] }));
