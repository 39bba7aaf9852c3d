import type { Accent } from '../../constants/theme';

export type TradeAction = 'buy' | 'sell';

export const TONES = { buy: 'orange', sell: 'green' } as const satisfies Record<TradeAction, Accent>;
