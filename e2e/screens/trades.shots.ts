import type { Client } from '@hanjeong/client';
import type { TradeQueue, TradeRole } from '@hanjeong/contract';
import type { TradeStatus } from '@hanjeong/rules';
import type { Shot } from './shot.ts';
import { scrollTo } from './steps.ts';

function trade(role: TradeRole, status: TradeStatus, name: string, prepare?: Shot['prepare']): Shot {
  const path = async (api: Client) => {
    const { items } = await api.call('GET /trades', { query: { role, status } });
    return `/trades/${items.at(-1)?.id}`;
  };
  return { name: `trade-${name}`, as: role, path, prepare };
}

const firstIn = (queue: TradeQueue) => async (api: Client) =>
  `/trades/${(await api.call('GET /staff/trade-queues/:queue', { params: { queue } })).items[0]?.id}`;

export default [
  { name: 'purchases', as: 'buyer', path: '/trades?side=buy' },
  { name: 'sales', as: 'seller', path: '/trades?side=sell&status=open' },
  trade('seller', 'awaiting_shipment', 'to-ship'),
  trade('seller', 'awaiting_shipment', 'tracking-form', async (page, say) => {
    await page.getByLabel(say('운송장 번호', 'Tracking number')).fill('1234-5678');
    await scrollTo('운송장 입력', 'Enter tracking')(page, say);
  }),
  trade('seller', 'failed', 'return', scrollTo('반송', 'Return to you')),
  trade('seller', 'delivered', 'paid-out', scrollTo('검수 결과', 'Inspection')),
  trade('buyer', 'shipping_to_buyer', 'on-its-way'),
  trade('buyer', 'failed', 'failed'),
  trade('buyer', 'cancelled', 'cancelled'),
  trade('buyer', 'awaiting_shipment', 'cancel', (page, say) =>
    page.getByRole('button', { name: say('구매 취소', 'Cancel purchase') }).click(),
  ),
  { name: 'console-trades', as: 'staff', path: '/trades' },
  { name: 'console-inspect', as: 'staff', path: firstIn('to_inspect') },
  { name: 'console-return', as: 'staff', path: firstIn('returns') },
  { name: 'console-payouts', as: 'staff', path: '/payouts' },
  { name: 'console-audit-trail', as: 'staff', path: '/audit-trail' },
  { name: 'console-money', as: 'staff', path: '/money' },
] satisfies Shot[];
