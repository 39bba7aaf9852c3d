import type { Client } from '@hanjeong/client';
import type { UnitStatus } from '@hanjeong/rules';
import { press, typeInto } from '../support/browser.ts';
import type { Shot } from './shot.ts';

async function unitThatIs(api: Client, status: UnitStatus) {
  const [unit] = (await api.call('GET /storage-units', { query: { status: [status] } })).items;
  if (!unit) throw new Error(`The demo seller has no ${status} unit`);
  return unit;
}

const newRequest = async (api: Client) => {
  const { productId, size } = await unitThatIs(api, 'stored');
  return `/storage/new?productId=${productId}&size=${encodeURIComponent(size)}`;
};

const selectAll: Shot['prepare'] = async (page, say) => {
  await press(page, say('일괄 등록', 'Bulk list'));
  await press(page, say('전체 선택', 'Select all'));
};

const priceAll: Shot['prepare'] = async (page, say) => {
  await selectAll(page, say);
  await press(page, new RegExp(say('가격 정하기', 'Set prices')));
};

export default [
  { name: 'storage-inventory', as: 'seller', path: '/storage' },
  { name: 'storage-selecting', as: 'seller', path: '/storage', prepare: selectAll },
  {
    name: 'storage-pricing',
    as: 'seller',
    path: '/storage',
    async prepare(page, say) {
      await priceAll(page, say);
      await typeInto(page, new RegExp(say('판매가$', '^Price of')), '100000000');
    },
  },
  {
    name: 'storage-far-prices',
    as: 'seller',
    path: '/storage',
    async prepare(page, say) {
      await priceAll(page, say);
      const fields = page.getByLabel(new RegExp(say('판매가$', '^Price of')));
      await fields.first().waitFor();
      for (const field of await fields.all()) await field.fill('20000');
      await press(page, new RegExp(say('^\\d+개 등록', '^List \\d')));
    },
  },
  {
    name: 'storage-return',
    as: 'seller',
    path: async (api) => `/storage/units/${(await unitThatIs(api, 'stored')).id}/return`,
  },
  {
    name: 'storage-rejected',
    as: 'seller',
    path: async (api) => `/storage/units/${(await unitThatIs(api, 'rejected')).id}`,
  },
  { name: 'storage-empty', as: 'buyer', path: '/storage' },
  { name: 'storage-request', as: 'seller', path: newRequest },
  {
    name: 'storage-terms',
    as: 'seller',
    path: newRequest,
    prepare: (page, say) => press(page, new RegExp(say('^다음', '^Next'))),
  },
  {
    name: 'storage-shipment',
    as: 'seller',
    path: async (api) => `/storage/requests/${(await unitThatIs(api, 'requested')).requestId}`,
  },
  {
    name: 'console-intake',
    as: 'staff',
    path: async (api) =>
      `/intake/${(await api.call('GET /staff/storage-requests', { query: { status: 'received' } })).items[0]?.id}`,
  },
  { name: 'console-pick-list', as: 'staff', path: '/pick-list' },
  { name: 'console-warehouse-returns', as: 'staff', path: '/warehouse-returns' },
  { name: 'console-holidays', as: 'staff', path: '/holidays' },
] satisfies Shot[];
