import { screen, waitFor } from '@testing-library/react-native';
import { openApp, serverForTests } from '../testing';

const server = serverForTests();
const BANNER = 'Offline — prices may be out of date';

test('the tab bar is worded in the chosen language', async () => {
  await openApp({ language: 'ko' });
  expect(await screen.findByRole('tab', { name: '홈', selected: true })).toBeOnTheScreen();
});

test('the offline banner follows the connection', async () => {
  await openApp({ as: await server().member() });
  server.disconnect();
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  server.reconnect();
  await waitFor(() => expect(screen.queryAllByText(BANNER).length).toBe(0));
});
