import type { RequestOf, Trade } from '@hanjeong/contract';
import { allChecksMet } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import { uploadPhoto, type TestServer } from './index.ts';
import { openMarket } from './market.ts';

export const TRACKING = { carrier: 'cj', number: '123456789012' } as const;

type Cancellation = RequestOf<'POST /staff/trades/:id/cancel'>['body'];

/** Short ways to act on a trade through the API, and to see it from each side. */
export function handle(
  { id }: Pick<Trade, 'id'>,
  { buyer, seller, staff }: Record<'buyer' | 'seller' | 'staff', Member>,
) {
  const params = { id };
  const actions = {
    track: (body: RequestOf<'PUT /trades/:id/tracking'>['body'] = TRACKING) =>
      seller.api.call('PUT /trades/:id/tracking', { params, body }),
    receive: () => staff.api.call('POST /staff/trades/:id/receive', { params }),
    pass: (photoUrls: string[] = []) =>
      staff.api.call('POST /staff/trades/:id/inspection', {
        params,
        body: { result: 'pass', checklist: allChecksMet('sneakers'), photoUrls },
      }),
    fail: async (reason = 'Glue stains on the heel') =>
      staff.api.call('POST /staff/trades/:id/inspection', {
        params,
        body: {
          result: 'fail',
          checklist: { construction: false },
          reason,
          photoUrls: [await uploadPhoto(staff)],
        },
      }),
    ship: () =>
      staff.api.call('POST /staff/trades/:id/ship', {
        params,
        body: { carrier: 'epost', number: '6000011112222' },
      }),
    deliver: () => staff.api.call('POST /staff/trades/:id/deliver', { params }),
  };
  return {
    ...actions,
    id,
    params,
    buyer,
    seller,
    staff,
    cancel: () => buyer.api.call('POST /trades/:id/cancel', { params }),
    cancelAsStaff: (terms: Partial<Cancellation> = {}) =>
      staff.api.call('POST /staff/trades/:id/cancel', {
        params,
        body: { reason: 'Asked by support', ...terms },
      }),
    asBuyer: () => buyer.api.call('GET /trades/:id', { params }),
    asSeller: () => seller.api.call('GET /trades/:id', { params }),
    standing: () => seller.api.call('GET /me/selling', {}),
    /** Takes a new direct trade through the usual steps, up to and including `last`. */
    async through(last: 'track' | 'receive' | 'pass' | 'ship' | 'deliver') {
      for (const step of ['track', 'receive', 'pass', 'ship', 'deliver'] as const) {
        await actions[step]();
        if (step === last) return;
      }
    },
  };
}

/** A direct trade of a new product. */
export async function matchTrade(
  server: TestServer,
  { price = 200_000, ...given }: { price?: number; buyer?: Member; seller?: Member } = {},
) {
  const market = await openMarket(server);
  const buyer = given.buyer ?? (await server.member());
  const seller = given.seller ?? (await server.member());
  await market.ask(seller, price);
  const trade = await market.buy(buyer, price);
  return { market, number: trade.number, ...handle(trade, { buyer, seller, staff: await server.staff() }) };
}
