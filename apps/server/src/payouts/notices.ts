import { formatWon } from '@hanjeong/rules';
import { notificationKind } from '../notifications/index.ts';

export const accountChanged = notificationKind<object>({
  kind: 'payout_account_changed',
  type: 'trade',
  urgent: true,
  link: () => '/my/payout-account',
  word: {
    ko: () => ['정산 계좌가 변경됐어요', '직접 변경하지 않았다면 바로 고객센터에 알려 주세요.'],
    en: () => ['Your payout account was changed', 'If you did not change it, contact support at once.'],
  },
});

export const accountVerified = notificationKind<object>({
  kind: 'payout_account_verified',
  type: 'trade',
  link: () => '/my/payout-account',
  word: {
    ko: () => ['정산 계좌가 인증됐어요', '이제 판매하고 정산받을 수 있어요.'],
    en: () => ['Your payout account is verified', 'You can now sell and be paid.'],
  },
});

export const payoutPaid = notificationKind<{ amount: number }>({
  kind: 'payout_paid',
  type: 'trade',
  link: (tradeId) => `/trades/${tradeId}`,
  word: {
    ko: ({ amount }) => ['정산이 완료됐어요', `${formatWon(amount, 'ko')}을 정산 계좌로 보냈어요.`],
    en: ({ amount }) => ['You were paid', `${formatWon(amount, 'en')} went to your payout account.`],
  },
});

export const payoutFailed = notificationKind<{ amount: number }>({
  kind: 'payout_failed',
  type: 'trade',
  urgent: true,
  link: () => '/my/payout-account',
  word: {
    ko: ({ amount }) => [
      '정산금을 보내지 못했어요',
      `정산 계좌를 확인해 주세요. 다시 인증되면 ${formatWon(amount, 'ko')}을 보내 드려요.`,
    ],
    en: ({ amount }) => [
      'A payout did not go through',
      `Check your payout account. ${formatWon(amount, 'en')} is sent once it is verified again.`,
    ],
  },
});
