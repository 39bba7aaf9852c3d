import type { Feature } from '../../services/navigation';

export const sell: Feature = {};
