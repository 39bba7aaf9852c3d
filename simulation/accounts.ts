import { TEST_CARD_DETAILS, TEST_CARDS } from '@hanjeong/rules';
import { TEST_PASSWORD } from '@hanjeong/testing';
import { followRelease } from './releases.ts';
import { publishPost, reactToPost } from './style.ts';
import { placeOrder, priceNear } from './trading.ts';
import type { Person, World } from './world.ts';

const ADDRESS = { recipient: '받는 사람', phone: '010-1234-5678', postcode: '04524', isDefault: true };

/** Open bids and trades must keep the address and the card that they were made with. */
async function moveHouse(world: World, member: Person) {
  const [params] = (await world.call(member, 'GET /addresses', {}))?.items ?? [];
  const body = { ...ADDRESS, line1: `세종대로 ${world.random.int(1, 999)}` };
  if ((await world.call(member, 'POST /addresses', { body })) && params)
    await world.call(member, 'DELETE /addresses/:id', { params });
}

async function replaceCard(world: World, member: Person) {
  const params = (await world.call(member, 'GET /me/cards', {}))?.items.find(({ isDefault }) => isDefault);
  const body = { ...TEST_CARD_DETAILS, number: TEST_CARDS.approves.number, isDefault: true };
  if ((await world.call(member, 'POST /me/cards', { body })) && params)
    await world.call(member, 'DELETE /me/cards/:id', { params });
}

export function tendAccount(world: World) {
  const { random } = world;
  const member = world.anyone();
  const book = random.pick(world.books);
  const wish = { productId: book.productId, size: book.size, targetPrice: priceNear(world, book, 'bid') };
  return random.pick([
    () => moveHouse(world, member),
    () => replaceCard(world, member),
    () => world.call(member, 'PUT /me/wishes', { body: wish }),
    () => world.call(member, 'POST /notifications/read', {}),
  ])();
}

const leave = (world: World, member: Person) =>
  world.call(member, 'DELETE /me', { body: { password: TEST_PASSWORD } });

export async function deleteAccount(world: World) {
  const index = world.random.int(0, world.members.length - 1);
  if (await leave(world, world.members[index] as Person)) world.members[index] = await world.join();
}

/** A regular nearly always has a trade open, so most deletions that go through are of someone like this. */
export async function visitAndLeave(world: World) {
  const person = await world.join();
  await placeOrder(world, 'ask', { person });
  await placeOrder(world, 'bid', { person });
  await publishPost(world, person);
  await reactToPost(world, person);
  await followRelease(world, person);
  await leave(world, person);
}
