import { MIN_PRICE } from '@hanjeong/rules';
import { eligibleOrders } from './auditor.ts';
import { keepRecent, workOnOne, type Book, type Person, type World } from './world.ts';

/** Asks lean above the fair price and bids below, with enough overlap to cross now and then. */
export const priceNear = ({ random }: World, { fairPrice }: Book, side: 'ask' | 'bid') =>
  Math.max(MIN_PRICE, fairPrice + (side === 'ask' ? 1 : -1) * random.int(-2, 8) * 1_000);

interface Who {
  person?: Person;
  book?: Book;
  storageUnitId?: string;
  /** The seller's own ask, which a Sell now takes the place of. */
  askId?: string;
}

export async function placeOrder(world: World, side: 'ask' | 'bid', who: Who = {}) {
  const { random } = world;
  const { person: owner = world.anyone(), book = random.pick(world.books), storageUnitId } = who;
  const terms = {
    productId: book.productId,
    size: book.size,
    price: priceNear(world, book, side),
    expiresInDays: random.pick([1, 3, 7, 30, 90] as const),
  };
  const remember = ({ id }: { id: string }) =>
    keepRecent(world.orders, { id, side, owner, book }, 4 * world.books.length);
  if (side === 'ask')
    await world.callKeyed(owner, 'POST /asks', { body: { ...terms, storageUnitId } }, remember);
  else
    await world.callKeyed(
      owner,
      'POST /bids',
      { body: { ...terms, noticeAccepted: true, cardId: world.cardOf(owner) } },
      remember,
    );
}

export const changeOrder = (world: World) =>
  workOnOne(world, world.orders, async ({ id, side, owner, book }) => {
    const params = { id };
    if (world.random.chance(0.5)) {
      await world.call(owner, `DELETE /${side}s/:id`, { params });
      return 'finished';
    }
    const { body } = await world.callKeyed(owner, `PATCH /${side}s/:id`, {
      params,
      body: { price: priceNear(world, book, side) },
    });
    if (body?.code === 'crosses_book' && side === 'ask')
      await takeOrder(world, 'bid', { person: owner, book, askId: id });
    return body?.code === 'wrong_state' && 'finished';
  });

/** Buys or sells now, and checks that the server claimed the order that the auditor ranks first. */
export async function takeOrder(world: World, side: 'ask' | 'bid', who: Who = {}) {
  const { random, database, server } = world;
  const { person = world.anyone(), book = random.pick(world.books), storageUnitId } = who;
  const { productId, size } = book;
  const fast = side === 'ask' && random.chance(0.1);
  const line = await eligibleOrders(
    database,
    { side, productId, size, takerId: person.id, fastOnly: fast },
    server.clock.now(),
  );
  const [best] = line;
  const isStale = random.chance(0.05);
  const price = Math.max(
    MIN_PRICE,
    (best?.price ?? book.fairPrice) + (isStale ? (side === 'ask' ? -1_000 : 1_000) : 0),
  );
  const body =
    side === 'ask'
      ? {
          action: 'buy' as const,
          productId,
          size,
          price,
          fast,
          noticeAccepted: true as const,
          cardId: world.cardOf(person),
        }
      : { action: 'sell' as const, productId, size, price, storageUnitId, askId: who.askId };
  const answer = await world.callKeyed(
    person,
    'POST /trades',
    { body },
    ({ id }) => void world.trades.push(id),
  );

  const isTaken = answer.status === 200 || answer.body?.code === 'in_progress';
  if (!isTaken && answer.body?.code !== 'price_changed') return;
  const after = await world.rows<{ id: string; taken: boolean; open: boolean }>(
    `select id, claimed or status = 'matched' as taken, status = 'active' as open from orders where id = any($1) order by array_position($1, id)`,
    line.map(({ id }) => id),
  );
  // Bids whose card failed on the way were cancelled, and rightly passed over.
  const first = after.findIndex(({ taken, open }) => taken || open);
  const meetsPrice = line[first]?.price === price;
  if (isTaken ? !(after[first]?.taken && meetsPrice) : meetsPrice) {
    throw new Error(`Not the best eligible order: ${JSON.stringify({ body, answer, line, after })}`);
  }
}
