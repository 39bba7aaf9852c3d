import type { Feature } from '../../services/navigation';

export const trades: Feature = {};
