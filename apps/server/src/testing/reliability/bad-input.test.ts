import { once } from 'node:events';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startSession } from '../../accounts/index.ts';
import { auditBooks } from '../../operations/index.ts';
import { startTestServer } from '../index.ts';
import { memberWithBelongings } from './belongings.ts';
import { documentedRequests, sendSample, valuesFor } from './sample-requests.ts';

const SEED = Number(process.env.SEED ?? 1);
const SAMPLES = Number(process.env.SAMPLES ?? 20);

const server = await startTestServer();
afterAll(server.stop);

test('odd input to any route gets an answer or a refusal, never a 500', async () => {
  const { owner, ids, idFor } = await memberWithBelongings(server);
  const admin = await server.staff();
  const known = {
    size: ['270'],
    price: [150_000, 250_000],
    email: ['a@example.com'],
    phone: ['010-1234-5678'],
    postcode: ['04524'],
    number: ['123456789012'],
    storageUnitId: [ids['storage-units']],
    brandId: [ids.brands],
  };
  const faults = new Map();
  let accepted = 0;
  for (const [operation, schema] of await documentedRequests(server.url)) {
    const { accessToken } = await startSession(
      server.ctx,
      (operation.includes('/staff/') ? admin : owner).id,
    );
    const realValues = (field) =>
      field === 'id'
        ? [idFor(operation)]
        : (known[field] ?? (/Ids?$/.test(field) ? [ids.products] : undefined));
    for (const sample of fc.sample(valuesFor(schema, realValues), { seed: SEED, numRuns: SAMPLES })) {
      // Node closes the connection on a URL past its header limit.
      const response = await sendSample(server.url, operation, sample, accessToken).catch(
        () => new Response(null, { status: 431 }),
      );
      await response.arrayBuffer();
      if (response.ok) accepted += 1;
      if (response.status >= 500) faults.set(operation, JSON.stringify(sample).replace(/(.)\1{50,}/g, '$1…'));
    }
  }
  expect(Object.fromEntries(faults)).toEqual({});
  expect(accepted).toBeGreaterThan(50 * SAMPLES);
  expect(await auditBooks(server.ctx)).toEqual([]);
}, 600_000);

test.each([
  ['a body over 256 kB', 'POST /auth/login', { body: { email: 'x'.repeat(300_000) } }, 413],
  ['a page of 101', 'GET /products', { query: { limit: 101 } }, 400],
  ['a search of 1,000 characters', 'GET /products', { query: { q: 'a'.repeat(1_000) } }, 400],
  [
    'a body nested 2,000 deep',
    'POST /auth/login',
    { body: JSON.parse('['.repeat(2_000) + ']'.repeat(2_000)) },
    400,
  ],
])('%s is refused', async (_, operation, request, status) => {
  expect((await sendSample(server.url, operation, request)).status).toBe(status);
});

async function connected() {
  const socket = server.socket();
  socket.io.reconnection(false);
  await once(socket, 'connect');
  return socket;
}

test('a socket that sends a message over 4 kB, or floods, is dropped', async () => {
  const [large, flooding] = [await connected(), await connected()];
  large.emit('watch', { productId: 'x'.repeat(5_000) });
  for (let count = 0; count < 250; count += 1) flooding.emit('watch', count);
  await expect.poll(() => [large.connected, flooding.connected]).toEqual([false, false]);
});
