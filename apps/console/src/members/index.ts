import { say } from '../kit/language.ts';
import type { ConsolePage } from '../kit/page.ts';
import { MemberDetail } from './member-detail.tsx';
import { MemberList } from './member-list.tsx';
import { UnverifiedAccounts } from './payout-accounts.tsx';

const roles = ['operations', 'finance'] as const;

export const membersPages: ConsolePage[] = [
  { path: '/members', title: say('회원', 'Members'), roles, Component: MemberList },
  { path: '/members/:id', title: say('회원', 'Member'), roles, Component: MemberDetail },
  {
    path: '/payout-accounts',
    title: say('계좌 인증', 'Payout accounts'),
    roles,
    Component: UnverifiedAccounts,
  },
];
