import type { Feature } from '../services/navigation';
import { buy } from './buy';
import { home } from './home';
import { myPage } from './my-page';
import { notifications } from './notifications';
import { product } from './product';
import { releases } from './releases';
import { sell } from './sell';
import { shop } from './shop';
import { signIn } from './sign-in';
import { storage } from './storage';
import { style } from './style';
import { trades } from './trades';

export const FEATURES: Feature[] = [
  buy,
  home,
  myPage,
  notifications,
  product,
  releases,
  sell,
  shop,
  signIn,
  storage,
  style,
  trades,
];
