import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearAccountState, createDeviceStore, whenHydrated } from './device-store';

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
