import { bestPrices } from './auditor.ts';
import type { World } from './world.ts';

/** Opens a product, whose prices must be those of its book at that instant, whenever the last sweep ran. */
export async function viewProduct(world: World) {
  const { productId } = world.random.pick(world.books);
  const product = await world.call(world.anyone(), 'GET /products/:id', { params: { id: productId } });
  if (!product || product.archived) return;
  for (const { size, lowestAsks, highestBid } of await bestPrices(
    world.database,
    productId,
    world.server.clock.now(),
  )) {
    const shown = product.quotes.find((quote) => quote.size === size);
    if (!shown || !lowestAsks.includes(shown.lowestAsk) || shown.highestBid !== highestBid)
      throw new Error(`A stale quote: ${JSON.stringify({ productId, shown, lowestAsks, highestBid })}`);
  }
}

export function lookAround(world: World) {
  const { random } = world;
  const reader = world.anyone();
  const params = { id: random.pick(world.books).productId };
  return random.pick([
    () =>
      world.call(reader, 'GET /products', { query: { q: random.pick(['코트', 'court low', 'northfield']) } }),
    () =>
      world.call(reader, 'GET /products', {
        query: { sort: random.pick(['popular', 'lowest_ask'] as const) },
      }),
    () => world.call(reader, 'GET /products/:id/chart', { params }),
    () => world.call(reader, 'GET /products/:id/sales', { params }),
    () => world.call(reader, 'GET /products/:id/asks', { params }),
    () => world.call(reader, 'GET /products/:id/bids', { params }),
    () => world.call(reader, 'GET /products/:id/own-quotes', { params }),
    () => world.call(reader, 'GET /trades', { query: { role: random.pick(['buyer', 'seller'] as const) } }),
    () => world.call(reader, 'GET /me/payouts', {}),
    () => world.call(reader, 'GET /notifications', {}),
    () => world.call(reader, 'GET /releases', {}),
    () =>
      world.call(reader, 'GET /posts', {
        query: { feed: random.pick(['newest', 'popular', 'following'] as const) },
      }),
  ])();
}
