import { say } from '../kit/language.ts';
import type { ConsolePage } from '../kit/page.ts';
import { MoneyPage } from './money-page.tsx';
import { PayoutBatchPage } from './payout-batch-page.tsx';
import { PayoutsPage } from './payouts-page.tsx';
import { TradePage } from './trade-page.tsx';
import { TradesPage } from './trades-page.tsx';

const readers = ['inspector', 'operations', 'finance'] as const;

export const fulfilmentPages: ConsolePage[] = [
  { path: '/trades', title: say('거래·검수', 'Trades'), roles: readers, Component: TradesPage },
  { path: '/trades/:id', title: say('거래 상세', 'Trade'), roles: readers, Component: TradePage },
  { path: '/payouts', title: say('정산', 'Payouts'), roles: ['finance'], Component: PayoutsPage },
  {
    path: '/payouts/:id',
    title: say('정산 이체 내역', 'Payout transfers'),
    roles: ['finance'],
    Component: PayoutBatchPage,
  },
  { path: '/money', title: say('자금 현황', 'Money'), roles: ['finance'], Component: MoneyPage },
];
