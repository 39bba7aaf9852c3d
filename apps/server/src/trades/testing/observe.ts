import type { TradeQueue } from '@hanjeong/contract';
import type { TestServer } from '../../testing/index.ts';
import { cardStatement, inboxOf } from '../../testing/market.ts';
import type { handle } from '../../testing/trades.ts';

type Handled = ReturnType<typeof handle>;

export const kindsFor = async (member: Handled['buyer']) => (await inboxOf(member)).map(({ kind }) => kind);

export async function statementOf(server: TestServer, { buyer }: Handled) {
  await server.sweep();
  return cardStatement(server, buyer);
}

export async function isQueued({ id, staff }: Handled, queue: TradeQueue) {
  const { items } = await staff.api.call('GET /staff/trade-queues/:queue', {
    params: { queue },
    query: { limit: 100 },
  });
  return items.some((trade) => trade.id === id);
}
