import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { press, see, setStage, typeInto } from './support/stage.ts';

const { server, app, staffConsole } = await setStage({ LOG_LEVEL: 'warn' });

async function enterCode(page: Page, purpose: string) {
  const sent = () => new RegExp(`${purpose}: (\\d{6})`).exec(server.log())?.[1];
  await expect.poll(sent).toBeDefined();
  await typeInto(page, /^Code$/, sent() ?? '');
}

test('sign up by phone, set up to trade, bid, and delete the account: the hold is voided', async () => {
  const productId = await server.product();
  const page = await app({ firstLaunch: true });
  await press(page, 'Phone', 'tab');
  await typeInto(page, 'Mobile number', '010-8000-1000');
  await press(page, 'Send code');
  await enterCode(page, 'Sign-in code');
  await press(page, 'Verify');
  await typeInto(page, 'Nickname', '브라우저회원');
  await press(page, 'Join');

  await press(page, /^My$/, 'tab');
  await press(page, 'Payout account');
  await press(page, 'Bank, Choose a bank');
  await press(page, 'KakaoBank');
  await typeInto(page, 'Account number', '3333-01-2345678');
  await typeInto(page, 'Account holder', '김한정');
  await press(page, /^Save$/);
  await see(page, 'Payout account saved');

  // The forms open from Buy, which keeps what was typed.
  await page.goto(`${server.url}/app/buy/${productId}?size=270&mode=bid`);
  await typeInto(page, 'Your bid', '120000');
  await press(page, /Add an address/);
  await typeInto(page, 'Recipient', '김한정');
  await typeInto(page, 'Postcode', '04524');
  await typeInto(page, 'Street address', '서울 중구 예시로 1');
  await press(page, /^Save$/);
  await press(page, /Add a card/);
  await press(page, /^Approves$/, 'checkbox');
  await press(page, /^Save$/);
  await press(page, 'I have read the inspection notice', 'checkbox');
  await press(page, 'Continue to payment');
  await press(page, 'Hold ₩123,000 and bid');
  await see(page, 'Bid placed');
  const holds = () => server.sql('select state, amount from sandbox_payments');
  expect(await holds()).toEqual([{ state: 'held', amount: 123_000 }]);

  await page.goto(`${server.url}/app/my`);
  await press(page, 'Account and security');
  await press(page, 'Delete account');
  await press(page, 'Send code');
  await enterCode(page, 'Confirmation code');
  await press(page, 'Delete my account');
  await press(page, /^Delete$/);
  await see(page, 'Sign in to start trading');
  await expect.poll(holds).toEqual([{ state: 'voided', amount: 123_000 }]);
  expect(await server.sql('select status from bids')).toEqual([{ status: 'cancelled' }]);
  const stored = () => page.evaluate<string[][]>('Object.entries(localStorage)');
  await expect
    .poll(async () => (await stored()).filter((entry) => /^account\/|브라우저회원/.test(entry.join())), {
      timeout: 8_000,
    })
    .toEqual([]);
});

test('a profile photo is chosen from a file, and the sales CSV downloads', async () => {
  const member = await server.member();
  const page = await app({ as: member, path: '/my/profile' });
  const buffer = await sharp({ create: { width: 2400, height: 1800, channels: 3, background: '#B74D00' } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose from library')]);
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer });
  await see(page, 'Profile photo changed');
  const stored = await fetch(`${server.url}${(await member.api.call('GET /me')).photoUrl}`);
  expect(await sharp(await stored.arrayBuffer()).metadata()).toMatchObject({ width: 1600, height: 1200 });

  await page.goto(`${server.url}/app/my/payouts`);
  await press(page, 'Download sales');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, /Sales of \d{4}/)]);
  expect(download.suggestedFilename()).toMatch(/^hanjeong-sales-\d{4}\.csv$/);
  expect(readFileSync(await download.path())).toEqual(
    Buffer.from(await member.api.download('GET /me/sales.csv', {})),
  );
});

test('staff find a member, waive a point, verify their account and grant a role', async () => {
  const member = await server.member({ nickname: '도움이필요해' });
  await server.sql('update payout_accounts set verified = false where user_id = $1', member.id);
  await server.sql(
    `insert into sellers (user_id, penalty_points, banned_until) values ($1, 3, '2099-01-01')
     on conflict (user_id) do update set penalty_points = 3, banned_until = excluded.banned_until`,
    member.id,
  );
  const page = await staffConsole({ as: await server.staff(), path: '/members' });
  await typeInto(page, 'Nickname, email, phone or id', member.email);
  await press(page, member.nickname, 'link');
  await see(page, /Banned until/);
  await typeInto(page, 'Reason', 'The courier was on strike');
  await press(page, 'Waive a point');
  await see(page, 'Penalty points: 2');
  await press(page, 'Verify');
  await see(page, 'The account is verified.');
  await press(page, 'Moderator', 'checkbox');
  await press(page, 'Save roles');
  await see(page, 'The roles are saved.');
  expect(await member.api.call('GET /me')).toMatchObject({
    roles: ['moderator'],
    penaltyPoints: 2,
    bannedUntil: null,
  });
  expect(await member.api.call('GET /me/selling')).toMatchObject({ payoutAccount: { verified: true } });
});
