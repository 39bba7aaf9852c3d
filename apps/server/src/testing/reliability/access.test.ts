import { STAFF_ROLES } from '@hanjeong/rules';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startSession } from '../../accounts/index.ts';
import { startTestServer } from '../index.ts';
import { openMarket } from '../market.ts';
import { memberWithBelongings } from './belongings.ts';
import { documentedRequests, sendSample } from './sample-requests.ts';
import { WHO_MAY } from './who-may.ts';

const server = await startTestServer();
afterAll(server.stop);

const operations = [...(await documentedRequests(server.url)).keys()];
const ruleOf = new Map(
  Object.entries(WHO_MAY).flatMap(([who, listed]) => listed.map((operation) => [operation, who])),
);
const TRACKING = { carrier: 'cj', number: '123456789012' };
const ADDRESS = {
  recipient: '한정',
  phone: '010-1234-5678',
  postcode: '04524',
  line1: '서울 중구 예시로 2',
  line2: '',
};

/** Valid bodies for the owner's routes, so that a refusal is about who asks. */
const BODIES = {
  'PUT /addresses/:id': ADDRESS,
  'PUT /trades/:id/tracking': TRACKING,
  'PUT /storage-requests/:id/tracking': TRACKING,
  'PATCH /asks/:id': { price: 310_000 },
  'PATCH /bids/:id': { price: 90_000 },
  'POST /storage-units/:id/return': { amount: 3_000 },
  'PUT /posts/:id': { caption: 'Edited', productIds: [] },
};

async function attempt(operation, id, person) {
  // A fresh sign-in each time, because some routes end it.
  const token = person && (await startSession(server.ctx, person.id)).accessToken;
  const response = await sendSample(
    server.url,
    operation,
    { params: { id }, body: BODIES[operation] },
    token,
  );
  const text = await response.text();
  return response.ok ? 'ok' : JSON.parse(text).code;
}

test('the table names every route of the OpenAPI document, and no other', () => {
  expect([...ruleOf.keys()].sort()).toEqual(operations.toSorted());
});

test('guests, members and each staff role get past exactly the routes that the table gives them', async () => {
  const callers = [
    ['guest'],
    ['member', await server.member()],
    ...(await Promise.all(STAFF_ROLES.map(async (role) => [role, await server.staff(role)]))),
  ];
  const wrong = [];
  for (const operation of operations) {
    const rule = ruleOf.get(operation);
    for (const [name, person] of callers) {
      const mayPass =
        ['anyone', 'member', 'owner'].includes(rule) || name === 'admin' || rule.split(' ').includes(name);
      const expected =
        rule === 'anyone' ? 'passed' : !person ? 'unauthenticated' : mayPass ? 'passed' : 'forbidden';
      const code = await attempt(operation, crypto.randomUUID(), person);
      const outcome = ['unauthenticated', 'forbidden', 'server_error'].includes(code) ? code : 'passed';
      if (outcome !== expected) wrong.push(`${operation} as ${name}: ${outcome}`);
    }
  }
  expect(wrong).toEqual([]);
});

test('only its owner can read or change a thing, not a stranger and not an admin', async () => {
  const outsiders = [await server.member(), await server.staff()];
  const wrong = [];
  for (const operation of WHO_MAY.owner) {
    const { owner, idFor } = await memberWithBelongings(server);
    for (const outsider of outsiders) {
      const code = await attempt(operation, idFor(operation), outsider);
      // Removing a wish that one does not have succeeds, and removes nothing.
      if (operation === 'DELETE /me/wishes/:id')
        expect((await owner.api.call('GET /me/wishes')).items).toHaveLength(1);
      else if (!['not_found', 'forbidden', 'unit_unavailable'].includes(code))
        wrong.push(`${operation} as an outsider: ${code}`);
    }
    const code = await attempt(operation, idFor(operation), owner);
    if (code !== 'ok') wrong.push(`${operation} as its owner: ${code}`);
  }
  expect(wrong).toEqual([]);
});

test('nothing that a buyer or a seller can read names the other', async () => {
  const market = await openMarket(server);
  const sides = await Promise.all(
    ['판매자집', '구매자집'].map(async (line1) => {
      const member = await server.member();
      await member.api.call('POST /addresses', { body: { ...ADDRESS, line1, isDefault: true } });
      return { ...member, line1 };
    }),
  );
  const [seller, buyer] = sides;
  const ask = await market.ask(seller, 200_000);
  const trade = await market.buy(buyer, 200_000);
  await Promise.all([market.ask(seller, 300_000), market.bid(buyer, 100_000)]);

  for (const [reader, other] of [sides, sides.toReversed()]) {
    let seen = JSON.stringify(reader === buyer ? trade : ask);
    for (const operation of operations.filter((operation) => operation.startsWith('GET'))) {
      for (const id of [trade.id, ask.id, market.productId]) {
        for (const query of [{}, { role: 'seller' }])
          seen += await (
            await sendSample(server.url, operation, { params: { id }, query }, reader.tokens.accessToken)
          ).text();
      }
    }
    expect(seen).toContain(reader.line1);
    expect(
      [other.id, other.nickname, other.email, other.line1].filter((fact) => seen.includes(fact)),
    ).toEqual([]);
  }
});

test('live mode has no sandbox route, and logs no password, token, card or account number', async () => {
  const live = await startTestServer({ mode: 'live', settings: { LOG_LEVEL: 'debug' } });
  onTestFinished(live.stop);
  expect(
    [...(await documentedRequests(live.url)).keys()].filter((operation) =>
      /sandbox|test/.test(operation.replace('latest', '')),
    ),
  ).toEqual([]);
  expect((await fetch(`${live.url}/sandbox/accounts`, { method: 'POST' })).status).toBe(404);

  const body = { email: 'quiet@example.com', password: 'never in a log', nickname: 'quiet' };
  const tokens = await live.guest.call('POST /auth/signup', { body });
  await live.guest.call('POST /auth/refresh', { body: tokens });
  const send = (operation, body) => sendSample(live.url, operation, { body }, tokens.accessToken);
  // This server has no card adapter, so saving a card fails and is logged.
  expect((await send('POST /me/cards', { number: '4242424242424242', expiry: '12/49', cvc: '123' })).ok).toBe(
    false,
  );
  expect(
    (
      await send('PUT /me/payout-account', {
        bankCode: '004',
        accountNumber: '12345678901234',
        holderName: '한정',
      })
    ).ok,
  ).toBe(true);
  const log = live.logLines.join();
  expect(log).toContain('/me/payout-account');
  expect(
    [
      body.password,
      body.email,
      tokens.accessToken,
      tokens.refreshToken,
      '4242424242424242',
      '12345678901234',
    ].filter((secret) => log.includes(secret)),
  ).toEqual([]);
});
