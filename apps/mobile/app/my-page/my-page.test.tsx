import { TEST_PASSWORD, type Member } from '@hanjeong/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { navigationRef } from '../../services/navigation';
import { openLink } from '../../services/open-link';
import { useCheckoutChoice } from '../../stores/checkout-choice';
import { useSession } from '../../stores/session';
import { closeApp, openApp, press, serverForTests, typeInto } from '../../testing';
import { phone } from '../../testing/fake-notifications';

type Answer = 'granted' | 'denied';

/** A system permission: undetermined until it is asked for, and then as the user answers. */
function fakePermission() {
  const permission = {
    status: 'undetermined',
    answer: 'granted' as Answer,
    requests: 0,
    canAskAgain: false,
    get: () =>
      Promise.resolve({
        status: permission.status,
        granted: permission.status === 'granted',
        canAskAgain: permission.canAskAgain,
      }),
    request() {
      permission.requests++;
      permission.status = permission.answer;
      return permission.get();
    },
  };
  return permission;
}

let mockCamera = fakePermission();
let mockLibrary = fakePermission();

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  class CameraView extends Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = () => Promise.resolve({ uri: 'file:///taken.jpg' });
    render = () => null;
  }
  return {
    CameraView,

    Camera: {
      getCameraPermissionsAsync: () => mockCamera.get(),
      requestCameraPermissionsAsync: () => mockCamera.request(),
    },
  };
});
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: () => mockLibrary.get(),
  requestMediaLibraryPermissionsAsync: () => mockLibrary.request(),
  launchImageLibraryAsync: () => Promise.resolve({ assets: [{ uri: 'file:///picked.jpg' }] }),
  getPendingResultAsync: () => Promise.resolve(null),
}));
// The phone's files and image codec: every address holds a one-pixel PNG.
jest.mock('../../services/photo-files', () => {
  const { Blob, Buffer } = jest.requireActual('node:buffer');
  const png =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
  return {
    preparePhoto: (uri: string) => Promise.resolve({ uri }),
    formPartOf: () => Promise.resolve(new Blob([Buffer.from(png, 'base64')])),
    dropKeptPhotos: () => Promise.resolve(),
  };
});

const server = serverForTests();
beforeEach(() => {
  [mockCamera, mockLibrary] = [fakePermission(), fakePermission()];
});

const see = async (text: string | RegExp) => expect(await screen.findByText(text)).toBeOnTheScreen();
const isAt = (name: string) => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
const photoOf = async ({ api }: Member) => (await api.call('GET /me')).photoUrl;
const bid = async ({ api }: Member) =>
  api.call('POST /bids', {
    key: 'bid',
    body: {
      productId: await server().product(),
      size: '270',
      price: 100_000,
      expiresInDays: 30,
      noticeAccepted: true,
    },
  });

describe('permissions', () => {
  const TAKE = 'Take a photo';
  const CHOOSE = 'Choose from library';
  const offered = () => [TAKE, CHOOSE].filter((name) => screen.queryByRole('button', { name }));

  test('launching, every tab and the profile screen ask for none', async () => {
    await openApp({ as: await server().member() });
    for (const tab of ['Shop', 'Releases', 'Style', 'My']) await press(tab, 'tab');
    await press(/Edit profile/);
    await see(TAKE);
    expect(offered()).toEqual([TAKE, CHOOSE]);
    expect([mockCamera.requests, mockLibrary.requests, phone.permissionRequests]).toEqual([0, 0, 0]);
  });

  test.each<{ camera: Answer; library: Answer; left: string[] }>([
    { camera: 'granted', library: 'granted', left: [TAKE, CHOOSE] },
    { camera: 'denied', library: 'granted', left: [CHOOSE] },
    { camera: 'granted', library: 'denied', left: [TAKE] },
    { camera: 'denied', library: 'denied', left: [] },
  ])('camera $camera and library $library', async ({ camera, library, left }) => {
    [mockCamera.answer, mockLibrary.answer] = [camera, library];
    const member = await server().member();
    await openApp({ as: member, path: '/my/profile' });
    const settled = () => screen.findByRole('img', { name: 'Profile photo', busy: false });

    await press(TAKE);
    if (camera === 'granted') {
      await press('Take the photo');
      await see('Remove photo');
      await settled();
    }
    expect([mockCamera.requests, mockLibrary.requests]).toEqual([1, 0]);
    const taken = await photoOf(member);
    expect(taken !== null).toBe(camera === 'granted');

    await press(CHOOSE);
    await waitFor(() => expect(offered()).toEqual(left));
    await waitFor(async () => expect((await photoOf(member)) !== taken).toBe(library === 'granted'));
    expect([mockCamera.requests, mockLibrary.requests]).toEqual([1, 1]);

    expect(screen.queryByText(/allow the camera or photo library/) !== null).toBe(left.length === 0);
    if (left.length === 0) {
      await press('Open settings');
      expect(Linking.openSettings).toHaveBeenCalled();
    }
    await typeInto('Bio', 'Still works');
    await press('Save');
    await waitFor(async () => expect(await member.api.call('GET /me')).toMatchObject({ bio: 'Still works' }));
  });

  test('the camera is still offered after Android’s "Only this time" has lapsed', async () => {
    const member = await server().member();
    await openApp({ as: member, path: '/my/profile' });
    await press(TAKE);
    await press('Close');
    closeApp();

    Object.assign(mockCamera, { status: 'denied', canAskAgain: Platform.OS === 'android' });
    mockLibrary.status = 'denied';
    await openApp({ path: '/my/profile' });
    await screen.findByLabelText('Bio');
    await waitFor(() => expect(offered()).toEqual(Platform.OS === 'android' ? [TAKE] : []));
  });

  test('a photo that could not be sent is sent on a retry', async () => {
    const member = await server().member();
    await openApp({ as: member, path: '/my/profile' });
    await see(CHOOSE);
    server.disconnect();
    await press(CHOOSE);
    await see(/cannot be reached/);
    server.reconnect();
    await press('Try again');
    await see('Remove photo');
    expect(await photoOf(member)).toMatch(/^\/media\//);
  });
});

test('My page shows real counts, points and the end of a ban, and follows a change of language', async () => {
  const member = await server().member();
  await bid(member);
  await server().sql(
    `insert into sellers (user_id, penalty_points, banned_until) values ($1, 3, '2099-03-02T00:00:00Z')
     on conflict (user_id) do update set penalty_points = 3, banned_until = excluded.banned_until`,
    member.id,
  );
  await openApp({ as: member, path: '/my' });
  await see('3 penalty points');
  await see(/You cannot sell until Mon, Mar 2 09:00/);
  expect(await screen.findByRole('button', { name: 'Bids, 1' })).toBeOnTheScreen();
  const languageOnServer = (language: string) =>
    waitFor(async () => expect(await member.api.call('GET /me')).toMatchObject({ language }));
  await languageOnServer('en');
  await press('Language and theme');
  await press('한국어', 'tab');
  await see('언어와 테마');
  await languageOnServer('ko');
});

test('a second address is checked, saved and picked for an order', async () => {
  await openApp({ as: await server().member(), path: '/my/addresses?pick=yes' });
  await press('Add address');
  await typeInto('Recipient', 'Ara Kim');
  await typeInto('Phone', '0101234');
  await press('Save');
  await see('Enter a Korean phone number.');
  await press('Back');
  await press('Keep editing');
  await typeInto('Phone', '01012345678');
  await typeInto('Postcode', '06236');
  await typeInto('Street address', '테헤란로 1');
  await press('Save');
  await see('010-1234-5678');
  await press('Ara Kim', 'radio');
  await isAt('Home');
  expect(useCheckoutChoice.getState().addressId).not.toBeNull();
});

test('removing a card that a bid uses says so first', async () => {
  const member = await server().member();
  await bid(member);
  await openApp({ as: member, path: '/my/cards' });
  await press(/^Remove .*4242/);
  await see(/An active bid uses this card/);
  expect((await member.api.call('GET /me/cards')).items).toHaveLength(1);
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1));
  await see('No cards yet');
});

test('changing the payout account asks for the password again', async () => {
  const member = await server().member({ withPassword: true });
  await openApp({ as: member, path: '/my/payout-account' });
  await press('Change account');
  await press('Bank, Choose a bank');
  await press('Toss Bank');
  await typeInto('Account number', '1000-1234-9876');
  await typeInto('Account holder', 'Ara Kim');
  await typeInto('Password', 'not it');
  await press('Save');
  await see('The password is not right.');
  await typeInto('Password', TEST_PASSWORD);
  await press('Save');
  await isAt('Home');
  await act(() => openLink('/my/payout-account'));
  await see('********9876');
  await see('Verified');
});

test('what is owed blocks a deletion until it is paid by card', async () => {
  const member = await server().member({ withPassword: true });
  await server().sql('insert into seller_balances values ($1, 3000)', member.id);
  await openApp({ as: member, path: '/my/delete-account' });
  await see('You cannot delete your account yet');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await press('An amount that you owe');
  await press('Pay ₩3,000');
  await press(/^Pay$/);
  await see('Paid');
  await press('Back');

  await typeInto('Password', TEST_PASSWORD);
  await press('Delete my account');
  await press(/^Delete$/);
  await see('Your account is deleted');
  await isAt('Home');
  expect(useSession.getState()).toEqual({ ownerId: null, refreshToken: null });
  await expect(member.api.call('GET /me')).rejects.toThrow('unauthenticated');
});
