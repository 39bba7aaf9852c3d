import type { Read } from '@hanjeong/client/query';
import { CommonActions, type NavigationState } from '@react-navigation/native';
import { afterSaving, type Routes } from '../../services/navigation';

/** What placing, changing or filling an order makes out of date. */
export const ORDER_READS: Read[] = [
  'GET /me/asks',
  'GET /me/bids',
  'GET /asks/:id',
  'GET /bids/:id',
  'GET /products/:id/own-quotes',
  'GET /trades',
  'GET /me/trade-counts',
  'GET /me/selling',
  'GET /me/cards',
  'GET /storage-units',
];

const FORMS = ['Buy', 'Payment', 'Sell'];

/** A navigation action that opens the result of an order and drops its forms, so that Back cannot repeat it. */
export const showResult =
  <Name extends 'Trade' | 'Orders'>(name: Name, params: Routes[Name]) =>
  ({ routes }: NavigationState) => {
    const kept = routes.filter((route) => !FORMS.includes(route.name) && route.name !== name);
    return afterSaving(
      CommonActions.reset({
        index: kept.length,
        routes: [...kept, { name, params }] as { name: string }[],
      }),
    );
  };
