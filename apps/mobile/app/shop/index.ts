import type { Feature } from '../../services/navigation';

export const shop: Feature = {};
