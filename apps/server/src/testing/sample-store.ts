import { randomUUID } from 'node:crypto';
import type { Client } from '@hanjeong/client';
import { allChecksMet } from '@hanjeong/rules';
import { clientOf, TEST_PASSWORD } from '@hanjeong/testing';
import { sql } from 'kysely';
import { auditBooks } from '../operations/index.ts';
import { uploadPhoto, type TestServer } from './index.ts';

/** Puts a little of everything that people keep into a store, and returns who can read it back. */
export async function fillStore(server: TestServer) {
  const withPassword = true;
  const [seller, buyer, staff] = await Promise.all([
    server.member({ withPassword }),
    server.member({ withPassword }),
    server.member({ withPassword, roles: ['admin'] }),
  ]);
  const productId = await server.product();
  const terms = { productId, size: '270', price: 200_000 };
  const verdict = { result: 'pass', checklist: allChecksMet('sneakers') } as const;

  await seller.api.call('POST /asks', { key: randomUUID(), body: { ...terms, expiresInDays: 30 } });
  const params = await buyer.api.call('POST /trades', {
    key: randomUUID(),
    body: { ...terms, action: 'buy', noticeAccepted: true },
  });
  await staff.api.call('POST /staff/trades/:id/receive', { params });
  await staff.api.call('POST /staff/trades/:id/inspection', {
    params,
    body: { ...verdict, photoUrls: [await uploadPhoto(staff)] },
  });
  const batch = await staff.api.call('POST /staff/payout-batches');
  await buyer.api.call('POST /bids', {
    key: randomUUID(),
    body: { ...terms, price: 150_000, expiresInDays: 30, noticeAccepted: true },
  });
  await seller.api.call('POST /storage-requests', {
    key: randomUUID(),
    body: { items: [{ productId, size: '260', quantity: 2 }] },
  });
  const post = {
    photoUrls: [await uploadPhoto(buyer, '#B74D00')],
    caption: '첫 "착샷" \\ 👟\n#코트',
    productIds: [productId],
    termsAccepted: true as const,
  };
  await buyer.api.call('POST /posts', { key: randomUUID(), body: post });
  await server.sweep();
  return {
    productId,
    batchId: batch.id,
    emails: { seller: seller.email, buyer: buyer.email, staff: staff.email },
  };
}

/** What the people of `fillStore` see of it. The bank file and the signed photo need the store's secret. */
export async function readBack(
  server: TestServer,
  { productId, batchId, emails }: Awaited<ReturnType<typeof fillStore>>,
) {
  const signIn = async (email: string): Promise<Client> =>
    clientOf(
      server.url,
      await server.guest.call('POST /auth/login', { body: { email, password: TEST_PASSWORD } }),
    );
  const [seller, buyer, staff] = [
    await signIn(emails.seller),
    await signIn(emails.buyer),
    await signIn(emails.staff),
  ];
  const { items: trades } = await buyer.call('GET /trades');
  const { items: posts } = await buyer.call('GET /posts', { query: { feed: 'newest' } });
  const photoUrls = [
    ...trades.flatMap(({ inspection }) => inspection?.photoUrls ?? []),
    ...posts.flatMap((post) => post.photoUrls),
  ];
  return {
    problems: await auditBooks(server.ctx),
    ledger: (
      await sql`select account, sum(amount) from ledger_entries group by 1 order by 1`.execute(server.ctx.db)
    ).rows,
    trades,
    posts,
    photoSizes: await Promise.all(
      photoUrls.map(async (url) => (await server.guest.download('GET /media/:id', linkOf(url))).byteLength),
    ),
    quotes: (await buyer.call('GET /products/:id', { params: { id: productId } })).quotes,
    found: (await buyer.call('GET /products', { query: { q: '코트 로우' } })).items.map(({ id }) => id),
    bids: (await buyer.call('GET /me/bids')).items,
    units: (await seller.call('GET /storage-units')).items,
    inbox: (await seller.call('GET /notifications')).items,
    bankFile: Buffer.from(
      await staff.download('GET /staff/payout-batches/:id/file', { params: { id: batchId } }),
    ).toString(),
  };
}

function linkOf(url: string) {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  return { params: { id: pathname.slice('/media/'.length) }, query: Object.fromEntries(searchParams) };
}
