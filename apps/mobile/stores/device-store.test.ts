import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { openLink } from '../services/open-link';
import { closeApp, openApp, press } from '../testing';
import { useConnection } from './connection';
import * as deviceStore from './device-store';
import { usePendingRequests } from './pending-requests';
import { useSession } from './session';
import { useSettings } from './settings';
import { useWelcome } from './welcome';
// The stores that the app loads only with their screens.
import '../app/style/feed/style-screen';
import './known-products';
import './last-home';
import './my-size';
import './recent-searches';
import './recently-viewed';
import './seen-weeks';

// Lists every store that is made, so that a test can load them all again as a launch does.
jest.mock('./device-store', () => {
  const real = jest.requireActual<typeof deviceStore>('./device-store');
  return { ...real, createDeviceStore: jest.fn(real.createDeviceStore) };
});
type Fakes = typeof import('../testing/fake-photos');
jest.mock('expo-image-picker', () => jest.requireActual<Fakes>('../testing/fake-photos').picker);
jest.mock('expo-file-system', () => jest.requireActual<Fakes>('../testing/fake-photos').fileSystem);

const { clearAccountState, createDeviceStore, whenHydrated } = deviceStore;
const RELEASED = join(__dirname, 'released');

const see = async (text: string | RegExp) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** Puts a release's entries on the device, and gives the keys that no store reads. */
async function install(kept: object): Promise<string[]> {
  const stores = jest
    .mocked(createDeviceStore)
    .mock.results.map(({ value }) => value as ReturnType<typeof createDeviceStore>);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(kept).map(([key, value]) => [key, JSON.stringify(value)]));
  for (const { persist } of stores) await persist.rehydrate();
  return Object.keys(kept).filter((key) => !stores.some(({ persist }) => persist.getOptions().name === key));
}

afterEach(closeApp);

// No server runs here, so everything on screen comes from the device.
test.each(readdirSync(RELEASED))('what release %s left on a device opens whole', async (file) => {
  const text = readFileSync(join(RELEASED, file), 'utf8');
  const keptValue = (field: string) => new RegExp(`"${field}": "(.+)"`).exec(text)?.[1];
  expect(await install(JSON.parse(text) as object)).toEqual([]);
  expect(useSession.getState()).toMatchObject({
    ownerId: keptValue('ownerId'),
    refreshToken: keptValue('refreshToken'),
  });
  expect(useSettings.getState()).toMatchObject({ theme: 'dark', language: 'en' });
  expect(useWelcome.getState().seen).toBe(true);
  expect(usePendingRequests.getState().byIntent.buy?.key).toBe(keptValue('key'));

  useConnection.setState({ clockOffset: Date.parse('2031-03-11T09:00:00+09:00') - Date.now() });
  await openApp();
  await press('Check it');
  await see('No answer yet');
  expect(screen.getAllByText('₩203,000')).not.toHaveLength(0);

  await act(() => openLink('/shop'));
  await see('harbour');
  await press(/Harbour Runner/);
  await screen.findByRole('button', { name: 'Buy, ₩200,000', disabled: true });
  expect(screen.getAllByRole('button', { name: 'Size: 270' })).not.toHaveLength(0);

  await act(() => openLink('/releases'));
  await see('Corner Shop');

  await act(() => openLink('/style'));
  await screen.findByRole('button', { name: 'Show as cards' });
  await press('Post an outfit');
  await screen.findByDisplayValue('First wear');
  await see('1/10');
  await see('On photo 1');
});

test('state stored by an older version goes through each later migration', async () => {
  await AsyncStorage.setItem('device/steps', JSON.stringify({ version: 1, state: { steps: ['stored'] } }));
  const migrations = ['to 1', 'to 2', 'to 3'].map((step) => ({ steps }) => ({ steps: [...steps, step] }));
  const store = createDeviceStore({ name: 'steps', belongsTo: 'device', initial: { steps: [] }, migrations });
  await whenHydrated(store);
  expect(store.getState()).toEqual({ steps: ['stored', 'to 2', 'to 3'] });
});

test('clearing an account removes its state, also of stores that were never loaded, and keeps the device’s', async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([
    ['account/unopened', '{}'],
    ['device/kept', '{}'],
  ]);
  const draft = createDeviceStore({ name: 'draft', belongsTo: 'account', initial: { text: '' } });
  await whenHydrated(draft);
  await draft.setState({ text: 'private' });
  await clearAccountState();
  expect(draft.getState()).toEqual({ text: '' });
  expect(await AsyncStorage.getAllKeys()).toEqual(['device/kept']);
});

test('an entry that cannot be read leaves its store loaded and empty', async () => {
  await AsyncStorage.setItem('device/cut-off', '{"state":{"te');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  for (const name of ['too-big', 'cut-off']) {
    const store = createDeviceStore({ name, belongsTo: 'device', initial: { text: '' } });
    await whenHydrated(store);
    expect(store.getState()).toEqual({ text: '' });
  }
});
