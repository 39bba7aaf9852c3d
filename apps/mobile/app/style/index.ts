import type { Feature } from '../../services/navigation';

export const style: Feature = {};
