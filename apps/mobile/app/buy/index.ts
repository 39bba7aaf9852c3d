import type { Feature } from '../../services/navigation';

export const buy: Feature = {};
