import { allChecksMet, type TradeStatus } from '@hanjeong/rules';
import { workOnOne, type World } from './world.ts';

export const TRACKING = { carrier: 'cj', number: '123456789012' } as const;

export async function verdictOf({ random, staff, uploadPhoto }: World) {
  if (random.chance(0.93)) return { result: 'pass' as const, checklist: allChecksMet('sneakers') };
  return { result: 'fail' as const, reason: 'Worn', photoUrls: [await uploadPhoto(staff)] };
}

export const advanceTrade = (world: World) =>
  workOnOne(world, world.trades, async (id) => {
    const { random, staff } = world;
    const [trade] = await world.rows<{
      status: TradeStatus;
      buyer: string;
      seller: string;
      shipped: boolean;
      going_back: boolean;
    }>(
      `select status, buyer_id as buyer, seller_id as seller, shipped_at is not null as shipped, return_status = 'due' as going_back from trades where id = $1`,
      id,
    );
    if (!trade) throw new Error(`The acknowledged trade ${id} is gone`);
    const params = { id };
    if (random.chance(0.02)) {
      const ourFault = random.chance(0.4);
      const body = {
        reason: ourFault ? 'lost by us' : 'complaint',
        ourFault,
        penalize: !ourFault && random.chance(0.3),
      };
      return world.call(staff, 'POST /staff/trades/:id/cancel', { params, body });
    }
    if (random.chance(0.05))
      return world.call(world.person(trade.buyer), 'POST /trades/:id/cancel', { params });
    switch (trade.status) {
      case 'awaiting_shipment':
        // Now and then a seller never ships.
        return random.chance(0.03)
          ? 'finished'
          : world.call(world.person(trade.seller), 'PUT /trades/:id/tracking', { params, body: TRACKING });
      case 'to_center':
        return world.call(staff, 'POST /staff/trades/:id/receive', { params });
      case 'inspecting':
        return world.call(staff, 'POST /staff/trades/:id/inspection', {
          params,
          body: await verdictOf(world),
        });
      case 'passed':
      case 'shipping_to_buyer':
        return trade.shipped
          ? world.call(staff, 'POST /staff/trades/:id/deliver', { params })
          : world.call(staff, 'POST /staff/trades/:id/ship', { params, body: TRACKING });
      default:
        if (trade.going_back)
          await world.call(staff, 'POST /staff/trades/:id/return', { params, body: TRACKING });
        return 'finished';
    }
  });

export async function sendPayouts(world: World) {
  const { random, staff } = world;
  const unverified = await world.call(staff, 'GET /staff/payout-accounts', {});
  for (const params of unverified?.items ?? [])
    await world.call(staff, 'POST /staff/payout-accounts/:id/verify', { params });
  // The last batch is settled only now, so that trades can be cancelled while their money is on its way.
  const [params] = (await world.call(staff, 'GET /staff/payout-batches', {}))?.items ?? [];
  await world.call(staff, 'POST /staff/payout-batches', {});
  if (!params) return;
  const [transfer] =
    (await world.call(staff, 'GET /staff/payout-batches/:id/transfers', { params }))?.items ?? [];
  if (transfer && random.chance(0.4))
    await world.call(staff, 'POST /staff/transfers/:id/failed', {
      params: transfer,
      body: { reason: 'Closed account' },
    });
  await world.call(staff, 'POST /staff/payout-batches/:id/paid', { params });
}

export async function payDebt(world: World) {
  const debtors = await world.rows<{ id: string; owed: string }>(
    'select seller_id as id, owed from seller_balances where owed > 0 order by seller_id',
  );
  if (debtors.length === 0) return;
  const { id, owed } = world.random.pick(debtors);
  const debtor = world.person(id);
  await world.callKeyed(debtor, 'POST /me/debts/payment', {
    body: { amount: Number(owed), cardId: world.cardOf(debtor) },
  });
}

export const waivePoint = (world: World) =>
  world.call(world.staff, 'POST /staff/sellers/:id/waive-point', {
    params: { id: world.anyone().id },
    body: { reason: 'Appeal' },
  });
