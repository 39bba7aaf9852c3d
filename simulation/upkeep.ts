import { addDays, kstDay } from '@hanjeong/rules';
import { SIZES, type World } from './world.ts';

const setArchived = (world: World, id: string, archived: boolean) =>
  world.call(world.staff, 'PUT /staff/products/:id/archived', { params: { id }, body: { archived } });

/** Closes one product to trading, with whatever is under way in it, or opens that one again. */
export async function archiveOrRestore(world: World) {
  const archived = world.archivedProducts.pop();
  if (archived) return setArchived(world, archived, false);
  const { productId } = world.random.pick(world.books);
  world.archivedProducts.push(productId);
  return setArchived(world, productId, true);
}

/** Renames a product, and now and then tries to take away a size that is being traded. */
export async function editProduct(world: World) {
  const { random, staff } = world;
  const params = { id: random.pick(world.books).productId };
  const product = await world.call(staff, 'GET /products/:id', { params });
  if (!product) return;
  const { brandId, nameKo, category, modelNumbers } = product;
  const nameEn = `Northfield Court Low ${random.pick(['White', 'Sail', 'Pine'])}`;
  const body = { brandId, nameKo, nameEn, category, modelNumbers, sizes: SIZES };
  if (random.chance(0.2))
    await world.call(staff, 'PUT /staff/products/:id', { params, body: { ...body, sizes: SIZES.slice(1) } });
  await world.call(staff, 'PUT /staff/products/:id', { params, body });
}

export function editHoliday(world: World) {
  const params = { day: addDays(kstDay(world.server.clock.now()), world.random.int(1, 20)) };
  return world.random.chance(0.2)
    ? world.call(world.staff, 'PUT /staff/holidays/:day', { params, body: { name: 'Courier holiday' } })
    : world.call(world.staff, 'DELETE /staff/holidays/:day', { params });
}
