import { randomUUID } from 'node:crypto';
import { allChecksMet } from '@hanjeong/rules';
import { uploadPhoto, type TestServer } from '../index.ts';
import { openMarket } from '../market.ts';

/** A member who owns one of everything, with the ids by the path that they go under. */
export async function memberWithBelongings(server: TestServer) {
  const [owner, other, staff] = await Promise.all([server.member(), server.member(), server.staff()]);
  const market = await openMarket(server);
  const { productId, size } = market;
  const { api } = owner;

  await market.ask(owner, 200_000);
  const sale = await market.buy(other, 200_000);
  await market.ask(other, 200_000);
  const purchase = await market.buy(owner, 200_000);
  const announce = () =>
    api.call('POST /storage-requests', {
      key: randomUUID(),
      body: { items: [{ productId, size, quantity: 1 }] },
    });
  const arrived = await announce();
  await staff.api.call('POST /staff/storage-requests/:id/receive', { params: arrived });
  const unit = (await api.call('GET /storage-units')).items[0] as { id: string };
  await staff.api.call('POST /staff/storage-units/:id/inspection', {
    params: unit,
    body: { result: 'pass', checklist: allChecksMet('sneakers'), location: 'A' },
  });
  const post = await api.call('POST /posts', {
    key: randomUUID(),
    body: {
      photoUrls: [await uploadPhoto(owner)],
      caption: '',
      productIds: [productId],
      termsAccepted: true,
    },
  });
  const comment = await api.call('POST /posts/:id/comments', {
    key: randomUUID(),
    params: post,
    body: { text: 'Mine' },
  });
  await api.call('PUT /me/wishes', { body: { productId } });

  const firstId = ({ items }: { items: { id: string }[] }) => items[0]?.id;
  const ids: Record<string, string | undefined> = {
    products: productId,
    brands: (await market.product()).brand.id,
    users: other.id,
    members: other.id,
    sellers: other.id,
    trades: sale.id,
    purchases: purchase.id,
    asks: (await market.ask(owner, 300_000)).id,
    bids: (await market.bid(owner, 100_000)).id,
    'storage-requests': (await announce()).id,
    'storage-units': unit.id,
    posts: post.id,
    comments: comment.id,
    addresses: firstId(await api.call('GET /addresses')),
    cards: firstId(await api.call('GET /me/cards')),
    wishes: firstId(await api.call('GET /me/wishes')),
    notifications: firstId(await api.call('GET /notifications')),
  };
  const idFor = (operation: string) =>
    ids[
      operation === 'POST /trades/:id/cancel' ? 'purchases' : (/([\w-]+)\/:id/.exec(operation)?.[1] ?? '')
    ] ?? randomUUID();
  return { owner, other, ids, idFor };
}
