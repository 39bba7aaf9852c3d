import type { Feature } from '../../services/navigation';

export const myPage: Feature = {};
