import type { Feature } from '../../services/navigation';
import { SessionWatch } from './session-watch';

declare module '../../services/navigation' {
  interface Routes {
    SignUp: undefined;
    ResetPassword: undefined;
  }
}

export const signIn: Feature = {
  screens: {
    SignIn: { path: 'sign-in', load: () => import('./sign-in-screen') },
    SignUp: { path: 'sign-up', load: () => import('./sign-up-screen') },
    ResetPassword: { path: 'reset-password', load: () => import('./reset-password-screen') },
  },
  Background: SessionWatch,
};
