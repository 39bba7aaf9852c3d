import type { Feature } from '../../services/navigation';

export const product: Feature = {};
