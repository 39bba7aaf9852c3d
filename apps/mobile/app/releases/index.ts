import type { Feature } from '../../services/navigation';

export const releases: Feature = {};
