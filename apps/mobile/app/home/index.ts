import type { Feature } from '../../services/navigation';

export const home: Feature = { tabs: { Home: { path: '', load: () => import('./home-screen') } } };
