import { randomUUID } from 'node:crypto';
import { TEST_CARD_DETAILS, TEST_CARDS, type TestCard } from '@hanjeong/rules';
import type { LaunchedServer } from './launch-server.ts';
import type { Member } from './member.ts';

/** Trades one size of a product through the API, as the other users of an app or browser test. */
export function stallFor(productId: string, size: string) {
  const terms = (price: number) => ({ productId, size, price });
  return {
    productId,
    ask: ({ api }: Member, price: number) =>
      api.call('POST /asks', { key: randomUUID(), body: { ...terms(price), expiresInDays: 30 } }),
    bid: ({ api }: Member, price: number) =>
      api.call('POST /bids', {
        key: randomUUID(),
        body: { ...terms(price), expiresInDays: 30, noticeAccepted: true },
      }),
    buy: ({ api }: Member, price: number) =>
      api.call('POST /trades', {
        key: randomUUID(),
        body: { ...terms(price), action: 'buy', noticeAccepted: true },
      }),
  };
}

export const payWith = ({ api }: Member, card: TestCard) =>
  api.call('POST /me/cards', {
    body: { number: TEST_CARDS[card].number, ...TEST_CARD_DETAILS, isDefault: true },
  });

/** What the card sandbox itself has on record for a member, such as `charged 203000`, oldest first. */
export async function cardRecords(server: LaunchedServer, member: Member): Promise<string[]> {
  const records = await server.sql<{ state: string; amount: number }>(
    `select sandbox.state, sandbox.amount from payments join sandbox_payments sandbox on sandbox.key = payments.id::text
     where payments.user_id = $1 order by payments.attempted_at`,
    member.id,
  );
  return records.map(({ state, amount }) => `${state} ${amount}`);
}
