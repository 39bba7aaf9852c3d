import type { RequestOf } from '@hanjeong/contract';
import { HOUR, MINUTE } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../../services/navigation';
import { pushGateway } from '../../services/push-gateway';
import { deliverMessage } from '../../services/push-messages';
import { forgetAccount } from '../../stores/session';
import { closeApp, openApp, press, serverForTests } from '../../testing';
import { phone } from '../../testing/fake-notifications';

type Terms = RequestOf<'POST /staff/releases'>['body'];

const server = serverForTests();
const SWITCH = /^Notify me/;
let editor: Member;
let member: Member;
let productId: string;

beforeEach(async () => {
  phone.reset();
  await server().setClock(new Date());
  [editor, member, productId] = await Promise.all([
    server().staff('editor'),
    server().member({ bare: true }),
    server().product(),
  ]);
});

const iso = (time: number) => new Date(time).toISOString();
const scheduledTimes = () => phone.pending.map(({ at }) => at);
const inbox = async () => (await member.api.call('GET /notifications', {})).items.map(({ kind }) => kind);

async function publish(startsIn: number) {
  const start = Date.now() + startsIn;
  const body: Terms = { productId, retailerName: 'Corner Shop', drawType: 'online', startsAt: iso(start) };
  const { id } = await editor.api.call('POST /staff/releases', { body });
  const params = { id };
  const moveTo = (time: number) =>
    editor.api.call('PUT /staff/releases/:id', { params, body: { ...body, startsAt: iso(time) } });
  return { id, params, start, path: `/releases/${id}`, moveTo };
}

async function openAndWatch(startsIn: number) {
  const release = await publish(startsIn);
  await openApp({ as: member, path: release.path });
  await screen.findByRole('switch', { name: SWITCH });
  expect(phone.permissionRequests).toBe(0);
  await press(SWITCH, 'switch');
  await screen.findByText('1 alert set');
  await waitFor(() => expect(phone.permissionRequests).toBe(1));
  await pushGateway.reconcile();
  return release;
}

test('acceptance check 11: notify records an alert, and a push arrives 30 minutes before the start and opens the release', async () => {
  const { id, start } = await openAndWatch(2 * HOUR);
  expect(
    await server().sql('select release_event_id from release_alerts where user_id = $1', member.id),
  ).toEqual([{ releaseEventId: id }]);

  closeApp();
  await phone.reach(start - 30 * MINUTE - 1);
  expect(phone.shown).toEqual([]);
  await phone.reach(start - 30 * MINUTE);
  expect(phone.shown).toMatchObject([
    {
      banner: true,
      notification: { request: { content: { body: 'Northfield Court Low White · Corner Shop' } } },
    },
  ]);

  for (const { notification } of phone.shown) phone.tap(notification);
  await openApp();
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Release', params: { releaseId: id } }),
  );
});

test('the reminder follows a move, and goes with a cancellation', async () => {
  const { start, moveTo, params } = await openAndWatch(2 * HOUR);
  await moveTo(start + HOUR);
  await waitFor(() => expect(scheduledTimes()).toEqual([start + 30 * MINUTE]));
  expect(await screen.findByText('Moved')).toBeOnTheScreen();

  await editor.api.call('POST /staff/releases/:id/cancel', { params });
  await waitFor(() => expect(scheduledTimes()).toEqual([]));
  await waitFor(() => expect(screen.queryAllByRole('switch').length).toBe(0));
});

test('a move made while the phone was offline is caught up with', async () => {
  const { start, moveTo } = await openAndWatch(2 * HOUR);
  server.disconnect();
  await moveTo(start + HOUR);
  await pushGateway.reconcile();
  expect(scheduledTimes()).toEqual([start - 30 * MINUTE]);
  server.reconnect();
  await waitFor(() => expect(scheduledTimes()).toEqual([start + 30 * MINUTE]));
  expect(await screen.findByText('Moved')).toBeOnTheScreen();
});

test('under 30 minutes before the start it notifies at once, with a toast and no second banner', async () => {
  await openAndWatch(10 * MINUTE);
  expect(await screen.findByText(/^Release starts at/)).toBeOnTheScreen();
  await waitFor(() => expect(phone.shown).toMatchObject([{ banner: false }]));
  expect(phone.pending).toEqual([]);
});

test('with permission denied, the app says how to allow it and the alert reaches the inbox', async () => {
  phone.answer = 'denied';
  await openAndWatch(2 * HOUR);
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await press('Not now');
  expect(screen.getByRole('switch', { name: SWITCH, checked: true })).toBeOnTheScreen();
  expect(phone.pending).toEqual([]);
  await server().advanceClock(90 * MINUTE);
  await server().sweep();
  expect(await inbox()).toEqual(['release_starting']);
});

test('of 100 alerts the soonest 60 are scheduled, the next take their place, and sign-out clears them', async () => {
  phone.permission = 'granted';
  const due: number[] = [];
  for (let hours = 1; hours <= 100; hours++) {
    const { start, params } = await publish(hours * HOUR);
    await member.api.call('PUT /releases/:id/alert', { params });
    due.push(start - 30 * MINUTE);
  }
  await openApp({ as: member });
  await waitFor(() => expect(scheduledTimes()).toEqual(due.slice(0, 60)));

  await server().advanceClock(HOUR);
  await phone.reach(Date.now() + HOUR);
  await pushGateway.reconcile();
  // The phone's clock is now an hour behind the server's, and the triggers allow for it.
  const minutesOff = scheduledTimes().map((at, index) =>
    Math.abs(Math.round((at + HOUR - (due[index + 1] ?? 0)) / MINUTE)),
  );
  expect(minutesOff).toEqual(Array(60).fill(0));

  await act(forgetAccount);
  expect([phone.pending, phone.shown]).toEqual([[], []]);
});

test('an alert set on a second device is scheduled and shown on this one', async () => {
  phone.permission = 'granted';
  const { start, params, path } = await publish(2 * HOUR);
  await openApp({ as: member, path });
  await screen.findByRole('switch', { name: SWITCH, checked: false });
  await member.api.call('PUT /releases/:id/alert', { params });
  await screen.findByRole('switch', { name: SWITCH, checked: true });
  await waitFor(() => expect(scheduledTimes()).toEqual([start - 30 * MINUTE]));
  await member.api.call('DELETE /releases/:id/alert', { params });
  await waitFor(() => expect(scheduledTimes()).toEqual([]));
  expect(phone.permissionRequests).toBe(0);
});

test('an injected message reaches handlers, and a guest who taps notify is asked to sign in', async () => {
  const { path } = await publish(2 * HOUR);
  await openApp();
  const handler = jest.fn();
  const stop = pushGateway.onMessage(handler);
  deliverMessage({ type: 'opened', link: path });
  stop();
  expect(handler).toHaveBeenCalledWith({ type: 'opened', link: path });
  await press(SWITCH, 'switch');
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn'));
  expect(phone.permissionRequests).toBe(0);
});
