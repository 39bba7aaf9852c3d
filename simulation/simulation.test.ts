import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { onPostgres, startTestServer } from '../apps/server/src/testing/index.ts';
import { audit } from './auditor.ts';
import { viewProduct } from './browsing.ts';
import { simulate } from './simulate.ts';
import { takeOrder } from './trading.ts';
import { World } from './world.ts';

const one = (table, condition = 'true') => `ctid = (select ctid from ${table} where ${condition} limit 1)`;

async function repeatedly(action) {
  for (let count = 0; count < 50; count += 1) await action();
}

describe.skipIf(!onPostgres)('a simulated market', () => {
  let world;
  beforeAll(async () => {
    world = new World(await startTestServer(), 1);
    await world.populate(60, 3);
    await simulate(world, 6_000);
  });
  afterAll(async () => {
    await world.close();
    await world.server.stop();
  });

  test('has met declines, timeouts, cancellations, stored sales and payouts, and its books hold', async () => {
    expect([...world.tally.keys()]).toEqual(
      expect.arrayContaining(
        ['ok', 'payment_declined', 'in_progress', 'price_changed'].map(
          (outcome) => `POST /trades ${outcome}`,
        ),
      ),
    );
    const causes = await world.rows(
      'select distinct cancel_cause from trades where cancel_cause is not null',
    );
    expect(causes).toHaveLength(3);
    expect(
      await world.rows(
        `select from trades join payouts on trade_id = trades.id where storage_unit_id is not null and payouts.status = 'paid'`,
      ),
    ).not.toEqual([]);
    expect(await audit(world.database, world.server.clock.now())).toEqual({});
  });

  test.each([
    [
      'entries sum to zero',
      `insert into ledger_entries select key, 'stray', 1, ref_id, posted_at from ledger_entries limit 1`,
    ],
    [
      'the ledger agrees with the gateway',
      `update sandbox_payments set amount = amount + 1 where ${one('sandbox_payments', "state = 'charged'")}`,
    ],
    [
      'the ledger agrees with the bank transfers',
      `update transfers set amount = amount + 1 where status = 'paid'`,
    ],
    ['the ledger agrees with what sellers are owed and owe', `update seller_balances set owed = owed + 1`],
    [
      'every charge has a trade or a refund',
      `insert into sandbox_payments values ('stray', 'approves', 'charged', 1000, '{}', 'epoch')`,
    ],
    [
      'an order sells at most once',
      `update orders set status = 'expired' where ${one('orders', "status = 'matched'")}`,
    ],
    [
      'a unit sells at most once',
      `update trades set storage_unit_id = (select id from storage_units limit 1)`,
    ],
    ['no book is crossed', `update orders set price = 99000000 where side = 'bid'`],
    ['quotes equal the book', `update books set lowest_ask = 1000 where ${one('books')}`],
    [
      'a trade is charged its price and shipping, and refunded as the terms say',
      `update sandbox_payments set refunds = '{}'`,
    ],
    [
      'a trade’s fees follow the terms',
      `update trades set seller_fee = seller_fee + 100 where ${one('trades')}`,
    ],
    [
      'a trade’s payout, escrow and loss add up',
      `update payouts set amount = amount + 100 where ${one('payouts')}`,
    ],
    [
      'no hold outlives its bid',
      `update orders set status = 'cancelled' where side = 'bid' and status = 'active'`,
    ],
    ['a deleted member has nothing open', `update users set deleted_at = created_at`],
    ['an archived product has no open order', `update products set archived_at = 'epoch'`],
    ['a post counts its likes and visible comments', `delete from post_likes where ${one('post_likes')}`],
    [
      'nobody follows across a block',
      `insert into blocks select followee_id, follower_id from follows limit 1`,
    ],
    ['a release counts its alerts', `delete from release_alerts where ${one('release_alerts')}`],
  ])('the auditor notices a planted fault in: %s', async (promise, fault) => {
    await world.rows('begin');
    const broken = await world
      .rows(fault)
      .then(() => audit(world.database, world.server.clock.now()))
      .finally(() => world.rows('rollback'));
    expect(Object.keys(broken)).toContain(promise);
  });

  test('a product page with a stale price is noticed', async () => {
    await world.rows(`update books set lowest_ask = 1000, quotes_expire_at = null`);
    await expect(repeatedly(() => viewProduct(world))).rejects.toThrow('A stale quote');
  });

  test('the auditor notices a server that takes the dearest ask first', async () => {
    await world.rows('alter table orders alter rank drop expression');
    await world.rows('update orders set rank = -rank');
    await expect(repeatedly(() => takeOrder(world, 'ask'))).rejects.toThrow('Not the best eligible order');
  });
});
