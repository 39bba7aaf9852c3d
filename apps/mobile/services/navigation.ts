import type { Category } from '@hanjeong/rules';
import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ComponentType } from 'react';

/** Params are what a link can hold: ids and short strings. Each feature adds its tab by declaration merging. */
export interface TabRoutes {
  Home: undefined;
  Releases: undefined;
  Style: undefined;
  MyPage: undefined;
}

/** The screens that features open in each other. A feature adds its private ones by declaration merging. */
export interface Routes {
  Tabs: NavigatorScreenParams<Params<TabRoutes>> | undefined;
  SignIn: undefined;
  Notifications: undefined;
  /** With `pick`, choosing one sets `useCheckoutChoice` and goes back. */
  Addresses: { pick?: 'yes' } | undefined;
  AddressForm: { addressId?: string } | undefined;
  Cards: { pick?: 'yes' } | undefined;
  CardForm: undefined;
  PayoutAccount: undefined;
  Payouts: undefined;
  Product: { productId: string };
  Brand: { brandId: string };
  Category: { category: Category };
  Wishlist: undefined;
  /** Without a size, the screen asks for one. */
  Buy: { productId: string; size?: string; mode?: 'now' | 'bid'; fast?: 'yes'; price?: string };
  Sell: { productId: string; size?: string; mode?: 'now' | 'ask'; price?: string; source?: 'storage' };
  Trade: { tradeId: string };
  Trades: { side: 'buy' | 'sell'; status?: string };
  Orders: { side: 'bids' | 'asks' };
  StorageRequest: { productId?: string; size?: string } | undefined;
  StorageInventory: undefined;
  Release: { releaseId: string };
  Post: { postId: string };
  Profile: { userId: string };
  Compose: { productId?: string } | undefined;
  BlockedUsers: undefined;
}

export type Params<List> = { [Name in keyof List]: List[Name] };

export interface ScreenProps<Name extends keyof (Routes & TabRoutes)> {
  route: { params: (Routes & TabRoutes)[Name] };
}

export interface ScreenEntry<Name extends keyof (Routes & TabRoutes)> {
  /** Its deep link, such as `products/:productId`. */
  path: string;
  /** On the web each screen loads when it is first opened. */
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>;
  /** A guest is asked to sign in, and then finds this screen. */
  membersOnly?: true;
}

export interface Feature {
  screens?: { [Name in keyof Routes]?: ScreenEntry<Name> };
  tabs?: { [Name in keyof TabRoutes]?: ScreenEntry<Name> };
  /** Mounted for as long as the app runs, outside the navigator. It loads at start, so keep it small. */
  Background?: ComponentType;
}

export const navigationRef = createNavigationContainerRef<Params<Routes>>();

/** Marks an action that follows a save, so that no form which it closes asks about its typed text. */
export const afterSaving = <Action extends object>(action: Action) => ({ ...action, followsSave: true });

export const followsSave = (action: object): boolean => 'followsSave' in action;

export const useAppNavigation = () => useNavigation<StackNavigationProp<Params<Routes>>>();
