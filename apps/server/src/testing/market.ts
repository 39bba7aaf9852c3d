import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@hanjeong/contract';
import { MINUTE, type TestCard } from '@hanjeong/rules';
import type { Member } from '@hanjeong/testing';
import { vi } from 'vitest';
import { auditMarket } from '../market/index.ts';
import { addSandboxCard, auditPayments } from '../payments/index.ts';
import { SandboxGateway } from '../payments/sandbox-gateway.ts';
import type { TestServer } from './index.ts';

type Extra<Body> = Partial<Body> & { key?: string };
type TradeExtra = {
  key?: string;
  size?: string;
  fast?: boolean;
  storageUnitId?: string;
  askId?: string;
  cardId?: string;
};

/** A new product, and short ways to trade its size 270 through the API. */
export async function openMarket(server: TestServer) {
  const productId = await server.product();
  const terms = { productId, size: '270' };
  const product = () => server.guest.call('GET /products/:id', { params: { id: productId } });
  return {
    ...terms,
    product,
    quote: async (size = terms.size) => (await product()).quotes.find((quote) => quote.size === size),
    ask: (
      { api }: Member,
      price: number,
      { key = randomUUID(), ...extra }: Extra<RequestOf<'POST /asks'>['body']> = {},
    ) => api.call('POST /asks', { key, body: { ...terms, price, expiresInDays: 30, ...extra } }),
    bid: (
      { api }: Member,
      price: number,
      { key = randomUUID(), ...extra }: Extra<RequestOf<'POST /bids'>['body']> = {},
    ) =>
      api.call('POST /bids', {
        key,
        body: { ...terms, price, expiresInDays: 30, noticeAccepted: true, ...extra },
      }),
    buy: ({ api }: Member, price: number, { key = randomUUID(), ...extra }: TradeExtra = {}) =>
      api.call('POST /trades', {
        key,
        // The last of a crowd of buyers may wait longer than the app would.
        timeout: MINUTE,
        body: { action: 'buy', ...terms, price, noticeAccepted: true, ...extra },
      }),
    sell: ({ api }: Member, price: number, { key = randomUUID(), ...extra }: TradeExtra = {}) =>
      api.call('POST /trades', { key, body: { action: 'sell', ...terms, price, ...extra } }),
  };
}

export async function memberPayingWith(server: TestServer, testCard: TestCard): Promise<Member> {
  const member = await server.member();
  await addSandboxCard(server.ctx, member.id, testCard);
  return member;
}

export const orderNow = ({ api }: Member, { side, id }: { side: 'ask' | 'bid'; id: string }) =>
  api.call(`GET /${side}s/:id`, { params: { id } });

export const reprice = ({ api }: Member, { side, id }: { side: 'ask' | 'bid'; id: string }, price: number) =>
  api.call(`PATCH /${side}s/:id`, { key: randomUUID(), params: { id }, body: { price } });

export const cancel = ({ api }: Member, { side, id }: { side: 'ask' | 'bid'; id: string }) =>
  api.call(`DELETE /${side}s/:id`, { params: { id } });

export const inboxOf = async ({ api }: Member) => (await api.call('GET /notifications', {})).items;

/** What the card sandbox itself has on record for a member, oldest first. */
export async function cardStatement({ ctx }: TestServer, member: Member) {
  const records = await ctx.db
    .selectFrom('payments')
    .innerJoin('sandboxPayments', (join) =>
      join.on((eb) => eb('key', '=', eb.cast<string>('payments.id', 'text'))),
    )
    .select(['state', 'sandboxPayments.amount', 'refunds'])
    .where('userId', '=', member.id)
    .orderBy('payments.id')
    .execute();
  return records.map(({ state, amount, refunds }) =>
    [state, amount, ...Object.values(refunds).map((refund) => `refunded ${refund}`)].join(' '),
  );
}

export const marketProblems = async ({ ctx }: TestServer) => [
  ...(await auditMarket(ctx)),
  ...(await auditPayments(ctx)),
];

export async function passTime(server: TestServer, milliseconds: number): Promise<void> {
  server.clock.advance(milliseconds);
  await server.sweep();
}

/** Makes the next call of this kind wait, before or after the sandbox has acted on it. */
export function pauseGateway(method: 'authorize' | 'capture', when: 'before' | 'after' = 'before') {
  const real = SandboxGateway.prototype[method];
  let resume: () => void = () => undefined;
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  const reached = new Promise<void>((reach) => {
    vi.spyOn(SandboxGateway.prototype, method).mockImplementationOnce(async function (
      this: SandboxGateway,
      request: unknown,
    ) {
      const answer = when === 'after' ? await real.call(this, request as never) : null;
      reach();
      await resumed;
      return answer ?? real.call(this, request as never);
    });
  });
  return { reached, resume };
}
