import { after, DAY, HOUR, RAFFLE_OUTCOMES } from '@hanjeong/rules';
import { keepRecent, workOnOne, type Person, type World } from './world.ts';

const RELEASES_IN_VIEW = 20;

function releaseTerms({ random, books, server, archivedProducts }: World) {
  const startsAt = after(server.clock.now(), random.int(HOUR, 7 * DAY));
  return {
    productId: random.pick(books.filter(({ productId }) => !archivedProducts.includes(productId))).productId,
    retailerName: 'Corner Shop',
    drawType: 'raffle' as const,
    startsAt: startsAt.toISOString(),
    closesAt: after(startsAt, DAY).toISOString(),
    resultsAt: after(startsAt, 2 * DAY).toISOString(),
  };
}

export async function editCalendar(world: World) {
  const { random, staff } = world;
  if (world.releases.length === 0 || random.chance(0.7)) {
    const release = await world.call(staff, 'POST /staff/releases', { body: releaseTerms(world) });
    return release && keepRecent(world.releases, release, RELEASES_IN_VIEW);
  }
  return workOnOne(world, world.releases, async ({ id, productId }) => {
    if (random.chance(0.7))
      return world.call(staff, 'PUT /staff/releases/:id', {
        params: { id },
        body: { ...releaseTerms(world), productId },
      });
    await world.call(staff, 'POST /staff/releases/:id/cancel', { params: { id } });
    return 'finished';
  });
}

export const followRelease = (world: World, member: Person = world.anyone()) =>
  workOnOne(world, world.releases, ({ id }) => {
    const { random } = world;
    const params = { id };
    if (random.chance(0.8))
      return world.call(member, `${random.chance(0.8) ? 'PUT' : 'DELETE'} /releases/:id/alert`, { params });
    const body = { outcome: random.pick(RAFFLE_OUTCOMES) };
    return world.call(member, 'PUT /releases/:id/outcome', { params, body });
  });
