import { act, screen, waitFor } from '@testing-library/react-native';
import { openLink } from '../services/open-link';
import { openApp, press, serverForTests } from '../testing';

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

test('after a start offline My page says why it has no profile', async () => {
  const member = await server().member();
  server.disconnect();
  await openApp({ as: member, path: '/my' });
  expect(await screen.findByText('Your profile shows once you are back online.')).toBeOnTheScreen();
});

test('a link that was cut short says so, and leads to Home', async () => {
  await openApp({ path: '/products/01a2e9eb' });
  expect(await screen.findByText('This could not be found')).toBeOnTheScreen();
  await press('Go to Home');
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('a sheet does not cover the screen that a notification opens', async () => {
  await openApp({ as: await server().member(), path: `/buy/${await server().product()}` });
  const sheetTitle = () => screen.queryByRole('heading', { name: 'Choose a size', hidden: true });
  await waitFor(() => expect(sheetTitle()).toBeOnTheScreen());
  await act(() => openLink('/notifications'));
  await waitFor(() => expect(Boolean(sheetTitle())).toBe(false));
});
