import { randomUUID } from 'node:crypto';
import { stallFor } from '@hanjeong/testing';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import type { Component } from 'react';
import { Modal, Text, type TextProps } from 'react-native';
import { api, queryClient } from '../../services/api';
import { navigationRef } from '../../services/navigation';
import { openLink } from '../../services/open-link';
import { toast } from '../../services/toast';
import { closeApp, leaveAnd, openApp, press, serverForTests, typeInto } from '../../testing';

const server = serverForTests();
const SEARCH = 'Brand, product or model number';
let courtId: string;

beforeAll(async () => {
  courtId = await server().product();
  await server().product({ nameKo: '노스필드 코트 로우 블랙', nameEn: 'Northfield Court Low Black' });
  await server().product({
    brand: { nameKo: '모닥', nameEn: 'Modak' },
    nameKo: '모닥 돔 텐트',
    nameEn: 'Modak Dome Tent',
    category: 'camping',
    sizes: ['ONE SIZE'],
  });
  const seller = await server().member();
  for (const [size, price] of [
    ['250', 120_000],
    ['270', 180_000],
  ] as const)
    await seller.api.call('POST /asks', {
      key: randomUUID(),
      body: { productId: courtId, size, price, expiresInDays: 30 },
    });
  await server().sweep();
});

afterEach(() => jest.restoreAllMocks());

async function search(query: string) {
  await typeInto(SEARCH, query);
  fireEvent(screen.getByLabelText(SEARCH), 'submitEditing');
}

test('Home shows real savings, and leads to a category and a brand', async () => {
  await openApp();
  expect(await screen.findByText('13% under retail')).toBeOnTheScreen();
  expect(screen.queryByText('Fast delivery')).toBeNull();
  await press('Camping');
  expect(await screen.findByText('1 product')).toBeOnTheScreen();
  fireEvent.press(await screen.findByLabelText('Modak'));
  expect(await screen.findByText('모닥 · 1 product')).toBeOnTheScreen();
});

test('Home renews old prices as soon as it is in view again', async () => {
  await openApp();
  await screen.findByText('13% under retail');
  await press('Shop', 'tab');
  const queryKey = ['GET /home', {}];
  const aMinuteAgo = Date.now() - 60_000;
  act(
    () =>
      void queryClient.setQueryData(queryKey, queryClient.getQueryData(queryKey), { updatedAt: aMinuteAgo }),
  );
  expect(queryClient.isFetching({ queryKey })).toBe(0);
  await press('Home', 'tab');
  expect(queryClient.isFetching({ queryKey })).toBe(1);
});

test('after a start offline Home shows its last lists with their age, until the server answers', async () => {
  await openApp();
  await screen.findByText('13% under retail');
  closeApp();
  server.disconnect();
  await openApp();
  expect(await screen.findByText('Prices as of just now')).toBeOnTheScreen();
  expect(screen.getByText('13% under retail')).toBeOnTheScreen();
  server.reconnect();
  await waitFor(() => expect(screen.queryByText(/^Prices as of/)).toBeNull());
});

test("with a size chosen, the price is that size's", async () => {
  await openApp({ path: '/shop' });
  await search('court');
  expect(await screen.findByText('₩120,000')).toBeOnTheScreen();
  await press('Size');
  await press(/^270,/, 'radio');
  await press('Show 2 products');
  expect(await screen.findByText('₩180,000')).toBeOnTheScreen();
  expect(screen.queryByText('₩120,000')).toBeNull();
  expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ q: 'court', size: '270' });
});

test('a link carries filters, its nonsense is ignored, and the empty state clears them', async () => {
  await openApp({ path: '/shop?q=court&category=camping,boats&minPrice=cheap&brandId=7&sort=up' });
  await press('Clear filters');
  expect(await screen.findByText('2 products')).toBeOnTheScreen();
});

test('a corrected query says so, and what is missing can be asked for', async () => {
  await openApp({ as: await server().member(), path: '/shop' });
  await search('northfeild');
  expect(await screen.findByText('Showing results for “northfield”.')).toBeOnTheScreen();
  await press('Search for “northfeild” instead');
  await press('Ask us to add it');
  await typeInto('Brand and name, or model number', 'northfeild high');
  await leaveAnd('Keep editing', 'Close');
  await press('Send request');
  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  const { items } = await (
    await server().staff()
  ).api.call('GET /staff/demand', { query: { kind: 'request' } });
  expect(items).toMatchObject([{ text: 'northfeild high' }]);

  await press('Leave the results');
  expect(await screen.findByRole('button', { name: 'northfeild' })).toBeOnTheScreen();
});

test('typing is debounced, and a slow suggestion never replaces a newer one', async () => {
  const asked: string[] = [];
  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  const call = api.call.bind(api) as (
    operation: string,
    request?: { query?: { q?: string } },
  ) => Promise<unknown>;
  const delayed: typeof call = async (operation, request) => {
    const answer = await call(operation, request);
    if (operation === 'GET /search-suggestions') asked.push(request?.query?.q ?? '');
    if (request?.query?.q === 'court') await held;
    return answer;
  };
  jest.spyOn(api, 'call').mockImplementation(delayed as typeof api.call);

  await openApp({ path: '/shop' });
  await typeInto(SEARCH, 'court');
  await waitFor(() => expect(asked).toEqual(['court']));
  const field = screen.getByLabelText(SEARCH);
  for (const typed of ['t', 'te', 'ten', 'tent']) fireEvent.changeText(field, typed);
  expect(await screen.findByText('Modak Dome Tent')).toBeOnTheScreen();
  await act(async () => {
    letThrough();
    await held;
  });
  expect(screen.queryByText('Northfield Court Low White')).toBeNull();
  expect(asked).toEqual(['court', 'tent']);
});

test('a wish starts on my size, takes a valid target, and can be removed', async () => {
  const member = await server().member();
  await openApp({ as: member, path: '/my-sizes' });
  await press('Sneakers 270', 'checkbox');
  await act(() => openLink(`/products/${courtId}`));
  expect(await screen.findByText('Other colourways')).toBeOnTheScreen();
  await press('Add to wishlist');
  expect(await screen.findByLabelText('Any size')).not.toBeChecked();
  await typeInto('Target price (optional)', '150500');
  await press('Save');
  expect(await screen.findByText('Use steps of ₩1,000.')).toBeOnTheScreen();
  await typeInto('Target price (optional)', '150000');
  await leaveAnd('Keep editing', 'Close');
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Edit saved item' })).toBeOnTheScreen();

  await act(() => openLink('/wishlist'));
  expect(await screen.findByText('Target ₩150,000')).toBeOnTheScreen();
  expect((await member.api.call('GET /me/wishes', {})).items).toMatchObject([{ size: '270' }]);
  await press('Remove Northfield Court Low White');
  await press('Browse products');
  await press('Leave the results');
  expect(await screen.findByText('Recently viewed')).toBeOnTheScreen();
});

test('a card opens its product with the photo and name that the list knew, before the server answers', async () => {
  const send = api.call as (operation: string, request: unknown) => Promise<unknown>;
  jest
    .spyOn(api, 'call')
    .mockImplementation(((operation: string, request: unknown) =>
      operation === 'GET /products/:id'
        ? new Promise(() => undefined)
        : send(operation, request)) as typeof api.call);
  await openApp({ path: '/categories/camping' });
  await press(/Modak Dome Tent/);
  expect(await screen.findByRole('heading', { name: 'Modak Dome Tent' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enlarge photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('a live price renders only the parts that show it, and two sizes whose prices cross are named', async () => {
  const [seller, buyer] = [await server().member(), await server().member()];
  const productId = await server().product({ sizes: ['250', '260', '270'] });
  const [small, large] = [stallFor(productId, '250'), stallFor(productId, '270')];
  await small.ask(seller, 210_000);
  await large.ask(seller, 200_000);
  await large.bid(buyer, 180_000);
  await openApp({ path: `/products/${productId}` });
  await screen.findByRole('button', { name: 'Buy, ₩200,000', disabled: false });
  for (const loaded of [
    'No sales in this period',
    'Nothing has sold yet',
    /^(Similar products|Other colourways)$/,
  ])
    await screen.findAllByText(loaded);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  // Jest's presets make Text a class.
  const renders = jest.spyOn(Text.prototype as Component<TextProps>, 'render');
  const calls = jest.spyOn(api, 'call');
  await large.ask(seller, 195_000);
  await screen.findByRole('button', { name: 'Buy, ₩195,000' });
  await waitFor(() => expect(calls).toHaveBeenCalledWith('GET /products/:id/sales', expect.anything()));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const rendered = (renders.mock.contexts as Component<TextProps>[]).map(({ props }) => props.children);
  expect(new Set(rendered)).toEqual(new Set(['Buy', '₩195,000', '270', '₩180,000']));

  await small.bid(buyer, 205_000);
  expect(await screen.findByText('Buy is for size 270, Sell for size 250')).toBeOnTheScreen();
  await press(/^250,/, 'checkbox');
  expect(screen.queryByText(/^Buy is for size/)).toBeNull();
});

test('a toast shows above an open sheet, and stays when the sheet closes', async () => {
  await openApp({ path: '/shop?category=sneakers' });
  await press(/^Sort/);
  const newest = await screen.findByRole('radio', { name: 'Newest' });
  act(() => toast.info('You were outbid'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('You were outbid')).toBeOnTheScreen();
  fireEvent.press(newest);
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByText('You were outbid')).toBeOnTheScreen();
});
