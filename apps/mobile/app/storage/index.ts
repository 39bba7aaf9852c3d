import type { Feature } from '../../services/navigation';

export const storage: Feature = {};
