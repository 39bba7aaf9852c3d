import AsyncStorage from '@react-native-async-storage/async-storage';
import { TEST_PASSWORD } from '@hanjeong/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { socket } from '../../services/live';
import { navigationRef } from '../../services/navigation';
import { deliverMessage } from '../../services/push-messages';
import { useSession } from '../../stores/session';
import { useWelcome } from '../../stores/welcome';
import { leaveAnd, openApp, press, serverForTests, typeInto } from '../../testing';

const server = serverForTests({ LOG_LEVEL: 'warn' });

const isAt = (name: string) => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
const see = async (text: string | RegExp) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function codeSentTo(to: string): Promise<string> {
  const find = () =>
    server()
      .log()
      .split('\n')
      .findLast((line) => line.includes(`"to":"${to}"`))
      ?.match(/code: (\d{6})/)?.[1];
  await waitFor(() => expect(find()).toBeDefined());
  return find();
}

describe('the first launch', () => {
  test('offers sign-in once, and a guest can look around', async () => {
    await openApp({ firstLaunch: true });
    await press('Look around first');
    await isAt('Home');
    expect(useWelcome.getState().seen).toBe(true);
  });

  test('leaves a link alone', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('hanjeong://my/appearance');
    await openApp({ firstLaunch: true });
    await waitFor(() => expect(useWelcome.getState().seen).toBe(true));
    await see('Theme');
    await isAt('Appearance');
  });
});

test('a guest signs up by email and is back where they were', async () => {
  const taken = await server().member();
  await openApp({ path: '/my/addresses' });
  await press('Sign in');
  await press('Create account');
  await press('Join');
  await see('Check the email address.');
  await typeInto('Email', taken.email);
  await typeInto('Password', 'long enough');
  await leaveAnd('Keep editing');
  await typeInto('Nickname', taken.nickname.toUpperCase());
  await see('This nickname is taken.');
  await typeInto('Nickname', 'newcomer');
  await see('This nickname is available.');
  await press('Join');
  await see('This email already has an account.');
  await typeInto('Email', 'newcomer@test.example');
  await press('Join');
  await see('No addresses yet');
  await isAt('Addresses');
});

test('a new phone number is verified and chooses a nickname', async () => {
  await openApp({ path: '/my' });
  await press('Sign in');
  await press('Phone', 'tab');
  await typeInto('Mobile number', '+82 10 7000 1000');
  await press('Send code');
  const code = await codeSentTo('+821070001000');
  await typeInto('Code', code === '000000' ? '000001' : '000000');
  await press('Verify');
  await see('The code is not right. 4 tries left.');
  await typeInto('Code', code);
  await press('Verify');
  await typeInto('Nickname', '문자가입');
  await leaveAnd('Keep editing');
  await press('Join');
  await see('문자가입');
  await see('010-7000-1000');
});

test('a forgotten password is reset with the mailed code', async () => {
  const { email, nickname } = await server().member({ withPassword: true });
  await openApp({ path: '/my' });
  await press('Sign in');
  await press('Forgot password');
  await isAt('ResetPassword');
  await see('Reset password');
  await typeInto('Email', email);
  await press('Send code');
  await typeInto('Code', await codeSentTo(email));
  await typeInto('New password', 'a brand new one');
  await leaveAnd('Keep editing');
  await press('Set password and sign in');
  await see(nickname);
  await server().guest.call('POST /auth/login', { body: { email, password: 'a brand new one' } });
});

test('a network error keeps the sign-in; a rejected refresh returns to sign-in, and then to the same screen', async () => {
  const member = await server().member({ withPassword: true });
  // As after a restart: the refresh token is on the device, and the first request needs a refresh.
  useSession.setState({ ownerId: member.id, refreshToken: member.deviceTokens.refreshToken });
  server.disconnect();
  await openApp({ path: '/my/addresses' });
  await see('Could not load this');
  expect(useSession.getState().refreshToken).not.toBeNull();
  server.reconnect();
  await see('Default');

  await member.api.call('POST /auth/logout-everywhere');
  await isAt('SignIn');
  await see('Look around first');
  await typeInto('Email', member.email);
  await typeInto('Password', TEST_PASSWORD);
  await press('Sign in');
  await isAt('Addresses');
  await see('Default');
});

test('signing out ends the sign-in and leaves nothing of the account on the device', async () => {
  const member = await server().member();
  await AsyncStorage.setItem('account/unopened-draft', member.nickname);
  await openApp({ as: member, path: '/my' });
  await see(member.nickname);
  await press('Sign out');
  await see('Sign out?');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
  await see('Sign in to start trading');
  await waitFor(async () => {
    const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(stored).not.toMatch(
      new RegExp(`${member.id}|${member.nickname}|${member.deviceTokens.refreshToken.slice(0, 36)}`),
    );
  });
  await isAt('MyPage');
  await expect(server().guest.call('POST /auth/refresh', { body: member.deviceTokens })).rejects.toThrow(
    'refresh_rejected',
  );
});

describe('notifications', () => {
  async function sellerWithAsk() {
    const [seller, buyer, productId] = [
      await server().member(),
      await server().member(),
      await server().product(),
    ];
    const terms = { productId, size: '270', price: 150_000 };
    await seller.api.call('POST /asks', { key: 'ask', body: { ...terms, expiresInDays: 30 } });
    const sell = () =>
      buyer.api.call('POST /trades', { key: 'buy', body: { ...terms, action: 'buy', noticeAccepted: true } });
    const newest = async () => (await seller.api.call('GET /notifications', {})).items[0];
    return { seller, sell, newest };
  }

  test('one arrives live as a toast and a count, and opens its trade', async () => {
    const { seller, sell, newest } = await sellerWithAsk();
    await openApp({ as: seller, path: '/my' });
    await see(seller.nickname);
    await waitFor(() => expect(socket.connected).toBe(true));
    expect(await socket.emitWithAck('identify', seller.deviceTokens)).toBe(true);
    const trade = await sell();
    const { title } = await newest();
    await see(title);
    await press('Notifications, 1');
    await press(new RegExp(`^Unread, ${title}`));
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Trade', params: { tradeId: trade.id } }),
    );
    await waitFor(async () => expect(await newest()).toMatchObject({ read: true }));
  });

  test('the list is worded in Korean, follows the gateway, and is marked read at once', async () => {
    const { seller, sell, newest } = await sellerWithAsk();
    await openApp({ as: seller, path: '/notifications', language: 'ko' });
    await see('알림이 없어요');
    socket.disconnect();
    await sell();
    deliverMessage({ type: 'inbox', notificationId: (await newest()).id });
    expect(await screen.findByRole('button', { name: /^읽지 않음, .*48시간/ })).toBeOnTheScreen();
    await see('전체 1');
    await press('모두 읽음');
    await waitFor(() => expect(screen.queryAllByLabelText(/^읽지 않음/).length).toBe(0));

    await press('알림 설정');
    await press('스타일', 'switch');
    await waitFor(async () =>
      expect(await seller.api.call('GET /notification-settings')).toMatchObject({
        style: false,
        trade: true,
      }),
    );
  });
});
