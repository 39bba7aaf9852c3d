import type { Feature } from '../../services/navigation';

export const signIn: Feature = {};
