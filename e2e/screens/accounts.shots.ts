import { randomInt } from 'node:crypto';
import { refusalStatus } from '@hanjeong/rules';
import type { Page } from 'playwright-core';
import { press, shown, typeInto } from '../support/browser.ts';
import type { Say, Shot } from './shot.ts';

const tapping =
  (...labels: [ko: string, en: string][]) =>
  async (page: Page, say: Say) => {
    for (const label of labels) await press(page, say(...label));
  };

async function requestCode(page: Page, say: Say) {
  await press(page, say('휴대폰', 'Phone'), 'tab');
  await typeInto(page, say('휴대폰 번호', 'Mobile number'), `010-0000-${randomInt(1000, 10_000)}`);
  await press(page, say('인증번호 받기', 'Send code'));
}

const shots: Shot[] = [
  { name: 'sign-in', path: '/sign-in' },
  { name: 'sign-in-code', path: '/sign-in', prepare: requestCode },
  {
    name: 'sign-in-nickname',
    path: '/sign-in',
    async prepare(page, say) {
      await page.route('**/auth/otp/verify', (route) =>
        route.fulfill({
          status: refusalStatus('nickname_needed'),
          json: { code: 'nickname_needed', ticket: 'unused' },
        }),
      );
      await requestCode(page, say);
      await page.locator('[autocomplete=one-time-code]').fill('123456');
      await page.keyboard.press('Enter');
      await typeInto(page, say('닉네임', 'Nickname'), '한정수집가');
    },
  },
  {
    name: 'sign-up',
    path: '/sign-up',
    async prepare(page, say) {
      await typeInto(page, say('닉네임', 'Nickname'), '한정수집가');
      await press(page, say('가입하기', 'Join'));
    },
  },
  { name: 'reset-password', path: '/reset-password' },
  { name: 'my-page-guest', path: '/my' },
  { name: 'my-page', as: 'seller', path: '/my' },
  {
    name: 'my-page-menus',
    as: 'seller',
    path: '/my',
    prepare: (page, say) => shown(page, say('로그아웃', 'Sign out')).scrollIntoViewIfNeeded(),
  },
  { name: 'edit-profile', as: 'buyer', path: '/my/profile' },
  { name: 'notifications', as: 'seller', path: '/notifications' },
  { name: 'notification-settings', as: 'buyer', path: '/notifications/settings' },
  { name: 'addresses', as: 'buyer', path: '/my/addresses?pick=yes' },
  { name: 'address-form', as: 'buyer', path: '/my/address', prepare: tapping(['저장', 'Save']) },
  { name: 'cards', as: 'buyer', path: '/my/cards', prepare: tapping(['삭제', 'Remove']) },
  { name: 'card-form', as: 'buyer', path: '/my/cards/new' },
  { name: 'payout-account', as: 'seller', path: '/my/payout-account' },
  {
    name: 'payout-account-form',
    as: 'seller',
    path: '/my/payout-account',
    prepare: tapping(['계좌 변경', 'Change account']),
  },
  {
    name: 'banks',
    as: 'seller',
    path: '/my/payout-account',
    prepare: tapping(['계좌 변경', 'Change account'], ['은행 선택', 'Choose a bank']),
  },
  { name: 'payouts', as: 'seller', path: '/my/payouts' },
  {
    name: 'sales-download',
    as: 'seller',
    path: '/my/payouts',
    prepare: tapping(['판매 내역 내려받기', 'Download sales']),
  },
  { name: 'appearance', path: '/my/appearance' },
  { name: 'security', as: 'buyer', path: '/my/security' },
  { name: 'change-password', as: 'buyer', path: '/my/password' },
  { name: 'delete-account', as: 'seller', path: '/my/delete-account' },
  {
    name: 'delete-account-unblocked',
    as: 'buyer',
    path: '/my/delete-account',
    async prepare(page) {
      await page.route('**/me/deletion', (route) => route.fulfill({ json: { blockers: [] } }));
      await page.reload();
    },
  },
  { name: 'console-members', as: 'staff', path: '/members' },
  {
    name: 'console-member',
    as: 'staff',
    async path(api) {
      const { items } = await api.call('GET /staff/members', { query: { q: 'seller@' } });
      return `/members/${items[0]?.id}`;
    },
  },
  { name: 'console-payout-accounts', as: 'staff', path: '/payout-accounts' },
];

export default shots;
