import type { Member } from '@hanjeong/testing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { AppState, Linking } from 'react-native';
import { api, queryClient } from '../../services/api';
import { openLink } from '../../services/open-link';
import { preparePhoto, formPartOf } from '../../services/photo-files';
import { closeApp, openApp, press, serverForTests, typeInto } from '../../testing';
import { library, PhoneFormData } from '../../testing/fake-photos';
import { EMPTY_DRAFT, useDraft, usePublishing } from './compose/draft';

type Fakes = typeof import('../../testing/fake-photos');
jest.mock('expo-image-picker', () => jest.requireActual<Fakes>('../../testing/fake-photos').picker);
jest.mock('expo-image-manipulator', () => jest.requireActual<Fakes>('../../testing/fake-photos').manipulator);
jest.mock('expo-file-system', () => jest.requireActual<Fakes>('../../testing/fake-photos').fileSystem);
globalThis.FormData = PhoneFormData;

const server = serverForTests();
const realCall = api.call as (operation: string, request: unknown) => Promise<unknown>;

beforeEach(() => void Object.assign(library, { status: 'undetermined', answer: 'granted', requests: 0 }));
afterEach(() => void Object.assign(api, { call: realCall }));

const see = async (text: string | RegExp) => expect(await screen.findByText(text)).toBeOnTheScreen();
const postsOf = async ({ id }: Member) =>
  (await server().guest.call('GET /posts', { query: { authorId: id } })).items;
const uploadsOf = async ({ id }: Member) =>
  (await server().sql('select id from photos where owner_id = $1', id)).length;

/** Lets a test act around the app's real requests. */
const aroundCalls = (around: (operation: string, send: () => Promise<unknown>) => Promise<unknown>) =>
  Object.assign(api, {
    call: (operation: string, request: unknown) => around(operation, () => realCall(operation, request)),
  });

/** Only what is in the device's storage and document folder is left afterwards. */
async function killApp() {
  closeApp();
  const stored = await AsyncStorage.getItem('account/style-draft');
  await useDraft.setState(EMPTY_DRAFT);
  usePublishing.setState(usePublishing.getInitialState());
  for (const uri of library.files.keys()) if (uri.includes('/cache/')) library.files.delete(uri);
  await AsyncStorage.setItem('account/style-draft', stored ?? '');
  await useDraft.persist.rehydrate();
}

async function startDraft(author: Member, widths: number[]) {
  library.widths = widths;
  await openApp({ as: author, path: '/compose' });
  await press('Add photos');
  await see(`${widths.length}/10`);
  await press('I accept the community rules', 'checkbox');
}

async function postAs(author: Member, caption: string) {
  const form = new FormData();
  form.append('file', await formPartOf((await preparePhoto('file:///picked/100.heic')).uri));
  const { url } = await author.api.call('POST /media', { form });
  return author.api.call('POST /posts', {
    key: randomUUID(),
    body: { photoUrls: [url], caption, termsAccepted: true },
  });
}

test('acceptance check 7: with photos denied, Compose explains, the rest works, and it recovers on return', async () => {
  library.status = 'denied';
  await postAs(await server().member(), 'Still readable');
  await openApp({ as: await server().member(), path: '/style' });
  await press('Post an outfit');
  await see('Photo access is off');
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Back');
  await see('Still readable');
  await press('0 likes', 'checkbox');
  await screen.findByRole('checkbox', { name: '1 like', checked: true });

  await press('Post an outfit');
  await see('Photo access is off');
  library.status = 'granted';
  act(() => jest.mocked(AppState).addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await screen.findByRole('button', { name: 'Add photos' });
  expect(library.requests).toBe(0);
});

test('permission is asked on the tap, and a refusal brings the explainer', async () => {
  library.answer = 'denied';
  await openApp({ as: await server().member(), path: '/compose' });
  await screen.findByRole('button', { name: 'Add photos' });
  expect(library.requests).toBe(0);
  await press('Add photos');
  await see('Photo access is off');
});

test('an upload that fails at photo 7 of 10 goes on after a restart, and makes one post in order', async () => {
  const author = await server().member();
  await startDraft(author, [200, 100, 300, 400, 500, 600, 700, 800, 900, 1000]);
  await press('Photo 2');
  await press('Move earlier');
  await typeInto('Caption', 'Ten looks');
  let uploads = 0;
  aroundCalls((operation, send) => {
    if (operation === 'POST /media' && ++uploads === 7) server.disconnect();
    return send();
  });
  await press('Post');
  await see('Not posted yet');
  expect([await uploadsOf(author), await postsOf(author)]).toEqual([6, []]);

  await killApp();
  server.reconnect();
  await openApp({ path: '/style' });
  await press(/unfinished post/);
  await press('Try again');
  await see('Posted');
  const photos = Array.from({ length: 10 }, (_, index) => ({ width: 40 * (index + 1), height: 1600 }));
  expect(await postsOf(author)).toMatchObject([{ caption: 'Ten looks', photos }]);
  expect(await uploadsOf(author)).toBe(10);
  expect([...library.files.keys()].filter((uri) => uri.includes('draft-photos'))).toEqual([]);
});

test('a post whose answer was lost is not posted twice', async () => {
  const author = await server().member();
  await startDraft(author, [100]);
  aroundCalls(async (operation, send) => {
    if (operation !== 'POST /posts') return send();
    await send();
    server.disconnect();
    return send();
  });
  await press('Post');
  await see(/may have gone through/);
  Object.assign(api, { call: realCall });
  await killApp();
  server.reconnect();
  await openApp({ path: '/compose' });
  await press('Try again');
  await see('Posted');
  expect([(await postsOf(author)).length, await uploadsOf(author)]).toEqual([1, 1]);
});

test('a refused draft can be mended, and an upload that the server swept is sent again', async () => {
  const author = await server().member();
  await startDraft(author, [100]);
  await typeInto('Caption', 'fuck');
  await press('Post');
  await see(/This wording is not allowed/);
  await server().sql("update photos set visibility = 'discarded' where owner_id = $1", author.id);
  await typeInto('Caption', 'Mended');
  await press('Try again');
  await see('Posted');
  expect(await postsOf(author)).toMatchObject([{ caption: 'Mended' }]);
});

test('rapid taps on like and follow end in the right state, and a failed one rolls back', async () => {
  const [author, reader] = [await server().member(), await server().member()];
  const params = { id: (await postAs(author, 'Tap away')).id };
  await openApp({ as: reader, path: `/posts/${params.id}` });
  const like = await screen.findByRole('checkbox', { name: '0 likes' });
  const follow = await screen.findByRole('checkbox', { name: `Follow ${author.nickname}` });
  for (let taps = 0; taps < 7; taps++) for (const button of [like, follow]) fireEvent.press(button);
  await screen.findByRole('checkbox', { name: '1 like', checked: true });
  await waitFor(async () =>
    expect(await reader.api.call('GET /posts/:id', { params })).toMatchObject({
      likeCount: 1,
      author: { followed: true },
    }),
  );

  server.disconnect();
  fireEvent.press(like);
  expect(screen.getByRole('checkbox', { name: '0 likes', checked: false })).toBeOnTheScreen();
  await screen.findByRole('checkbox', { name: '1 like', checked: true });
});

test('a like, save and follow that another device undoes are undone here by the next read, but not by an older one', async () => {
  const [author, reader] = [await server().member(), await server().member()];
  const params = { id: (await postAs(author, 'Two phones')).id };
  await openApp({ as: reader, path: `/posts/${params.id}` });
  await screen.findByRole('checkbox', { name: '0 likes' });
  const reload = () => queryClient.refetchQueries({ queryKey: ['GET /posts/:id'] });
  const onServer = () => reader.api.call('GET /posts/:id', { params });
  const ticked = () => screen.queryAllByRole('checkbox', { checked: true });

  const stale = await onServer();
  let arrive: (post: unknown) => void = () => undefined;
  aroundCalls((operation, send) =>
    operation === 'GET /posts/:id' ? new Promise((resolve) => (arrive = resolve)) : send(),
  );
  const slowRead = reload();
  for (const name of ['0 likes', /^Save/, `Follow ${author.nickname}`]) await press(name, 'checkbox');
  await waitFor(async () =>
    expect(await onServer()).toMatchObject({ liked: true, saved: true, author: { followed: true } }),
  );
  arrive(stale);
  await act(() => slowRead);
  expect(ticked()).toHaveLength(3);

  Object.assign(api, { call: realCall });
  await reader.api.call('DELETE /posts/:id/like', { params });
  await reader.api.call('DELETE /posts/:id/save', { params });
  await reader.api.call('DELETE /users/:id/follow', { params: { id: author.id } });
  await act(reload);
  await waitFor(() => expect(ticked()).toHaveLength(0));
});

test('a reader double-taps to like, comments, replies, reports and blocks', async () => {
  const [author, reader] = [await server().member(), await server().member()];
  const { id } = await postAs(author, 'Talk to me');
  await openApp({ as: reader, path: `/posts/${id}` });
  const photo = await screen.findByRole('button', { name: 'Photo 1 of 1' });
  fireEvent.press(photo);
  fireEvent.press(photo);
  await screen.findByRole('checkbox', { name: '1 like', checked: true });

  await typeInto('Comment', 'Nice fit');
  await press('Send');
  await press('Reply');
  await typeInto('Comment', 'And the shoes');
  await press('Send');
  await see('And the shoes');
  await see('2 comments');

  await press('More options');
  await press(/Report post/);
  await press(/Spam/, 'radio');
  await press('Send report');
  await see('Report sent');
  await press('More options');
  await press(new RegExp(`Block ${author.nickname}`));
  await press('Block');
  await see('Blocked');
  await act(() => openLink('/blocked-users'));
  await press(`Unblock: ${author.nickname}`);
  await see('No blocked users');
});

test('new posts wait behind a pill, and an author edits and deletes their own', async () => {
  const author = await server().member();
  await postAs(author, 'Before');
  await openApp({ as: author, path: '/style' });
  await press('Newest', 'tab');
  await see('Before');
  const { id } = await postAs(author, 'Just in');
  await act(() => queryClient.invalidateQueries({ queryKey: ['latest post'] }));
  await screen.findByRole('button', { name: 'New posts' });
  expect(screen.queryByText('Just in')).toBeNull();
  await press('New posts');
  await see('Just in');

  await act(() => openLink(`/posts/${id}`));
  await press('More options');
  await press(/Edit post/);
  await typeInto('Caption', 'Reworded');
  await press('Save');
  await see('Reworded');
  await press('More options');
  await press(/Delete post/);
  await press('Delete');
  await see('Before');
  expect(screen.queryByText('Reworded')).toBeNull();
});
