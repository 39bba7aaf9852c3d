import { RETURN_SHIPPING_FEE } from '@hanjeong/rules';
import { TRACKING, verdictOf } from './fulfilment.ts';
import { placeOrder, priceNear, takeOrder } from './trading.ts';
import { workOnOne, type Book, type World } from './world.ts';

const STORING_SHARE = 0.2;

export async function requestStorage(world: World) {
  const { random, members } = world;
  const seller = random.pick(members.slice(0, members.length * STORING_SHARE));
  const { productId, size } = random.pick(world.books);
  const answer = await world.callKeyed(seller, 'POST /storage-requests', {
    body: { items: [{ productId, size, quantity: random.int(1, 4) }] },
  });
  // Some are never sent, and lapse.
  if (answer.status >= 400 || random.chance(0.05)) return;
  const params = { id: String(answer.body?.id) };
  if (random.chance(0.05)) return world.call(seller, 'POST /storage-requests/:id/cancel', { params });
  await world.call(seller, 'PUT /storage-requests/:id/tracking', { params, body: TRACKING });
  return world.requests.push(params.id);
}

export const takeInParcel = (world: World) =>
  workOnOne(world, world.requests, async (id) => {
    const { staff, random } = world;
    await world.call(staff, 'POST /staff/storage-requests/:id/receive', { params: { id } });
    for (const params of (await world.call(staff, 'GET /staff/storage-requests/:id', { params: { id } }))
      ?.units ?? []) {
      if (random.chance(0.03)) await world.call(staff, 'POST /staff/storage-units/:id/missing', { params });
      else
        await world.call(staff, 'POST /staff/storage-units/:id/inspection', {
          params,
          body: { ...(await verdictOf(world)), location: 'A-1' },
        });
      world.units.push(params.id);
    }
    return 'finished';
  });

export const manageUnit = (world: World) =>
  workOnOne(world, world.units, async (id) => {
    const { random } = world;
    const [owner] = await world.rows<{ id: string }>(
      'select seller_id as id from storage_units where id = $1',
      id,
    );
    const person = world.person(owner?.id ?? '');
    const params = { id };
    const unit = await world.call(person, 'GET /storage-units/:id', { params });
    if (unit?.status === 'returning' || unit?.status === 'rejected')
      await world.call(world.staff, 'POST /staff/storage-units/:id/send-back', { params, body: TRACKING });
    if (unit?.status !== 'stored' && unit?.status !== 'listed') return 'finished';

    const book = world.books.find(
      ({ productId, size }) => productId === unit.productId && size === unit.size,
    ) as Book;
    const who = { person, book, storageUnitId: id };
    return random.pick([
      () => placeOrder(world, 'ask', who),
      () => takeOrder(world, 'bid', who),
      () =>
        world.callKeyed(person, 'POST /asks/bulk', {
          body: { items: [{ storageUnitId: id, price: priceNear(world, book, 'ask') }] },
        }),
      () =>
        world.callKeyed(person, 'POST /storage-units/:id/return', {
          params,
          body: { amount: unit.accruedFee + RETURN_SHIPPING_FEE, cardId: world.cardOf(person) },
        }),
    ])();
  });
