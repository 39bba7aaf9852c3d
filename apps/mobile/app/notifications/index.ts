import type { Feature } from '../../services/navigation';

export const notifications: Feature = {};
