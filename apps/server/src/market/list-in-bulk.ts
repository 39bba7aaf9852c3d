import type { BulkAskResult } from '@hanjeong/contract';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { findAddress, holdAccount } from '../accounts/index.ts';
import { assertPayoutAccount } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import { once, type KeyedRequest } from '../platform/idempotency.ts';
import { Refusal } from '../platform/refusal.ts';
import { assertMaySell } from '../sellers/index.ts';
import { findUnits, listUnits } from '../storage/index.ts';
import { lockBooks, openBooks, requote } from './books.ts';
import { tellOvertaken } from './notices.ts';
import { crossingOf, type Crossing } from './open-orders.ts';
import { expiryIn, NEXT_TURN } from './write-orders.ts';

interface Item {
  storageUnitId: string;
  price: number;
}

interface Row extends Item {
  /** Null unless the unit is the seller's and its product is still traded. */
  bookId: number | null;
  ask: { id: string; price: number; claimed: boolean; expired: boolean } | null;
  crossing: Crossing | null;
}

async function readRows(ctx: Context, userId: string, items: Item[]): Promise<Row[]> {
  const now = ctx.clock.now();
  const crossing = crossingOf({ side: 'ask', userId, bookId: sql`book.id`, price: sql`item.price` }, now);
  const { rows } = await sql<Row>`
    select item.unit_id as storage_unit_id, item.price, book.id as book_id,
      (select json_build_object('id', id, 'price', price, 'claimed', claimed, 'expired', expires_at <= ${now})
        from orders where storage_unit_id = item.unit_id and status = 'active' and book_id = book.id) as ask,
      (select to_json(met) from (${crossing}) met) as crossing
    from unnest(${items.map((item) => item.storageUnitId)}::uuid[], ${items.map((item) => item.price)}::int[])
      with ordinality as item(unit_id, price, place)
    left join lateral (
      select books.id from storage_units unit
      join books using (product_id, size) join products on products.id = unit.product_id
      where unit.id = item.unit_id and unit.seller_id = ${userId} and archived_at is null limit 1) book on true
    order by place`.execute(ctx.db);
  return rows;
}

function outcomeOf({ bookId, ask, price, crossing }: Row): BulkAskResult['outcome'] {
  if (bookId === null || ask?.expired) return 'unavailable';
  if (ask?.claimed) return 'book_busy';
  if (crossing) return crossing.code;
  if (!ask) return 'listed';
  return ask.price === price ? 'unchanged' : 'repriced';
}

async function checkStorageSeller(ctx: Context, userId: string) {
  const seller = await ctx.db
    .selectFrom('sellers')
    .select('isStorageSeller')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!seller?.isStorageSeller) throw new Refusal('storage_sellers_only');
  await assertPayoutAccount(ctx, userId);
}

/** Lists or reprices many stored units with a fixed number of statements. A row that would cross is not sold. */
export async function listInBulk(
  ctx: Context,
  request: KeyedRequest,
  { items, expiresInDays }: { items: Item[]; expiresInDays: number },
): Promise<{ results: BulkAskResult[] }> {
  const { userId } = request;
  await checkStorageSeller(ctx, userId);
  const address = await findAddress(ctx, userId);
  if (!address) throw new Refusal('address_needed');
  const units = await findUnits(
    ctx,
    userId,
    items.map((item) => item.storageUnitId),
  );
  const bookIds = (await openBooks(ctx, units)).map(({ id }) => id);

  return once(ctx, request, async (ctx) => {
    await lockBooks(ctx, bookIds);
    await holdAccount(ctx, userId);
    await assertMaySell(ctx, userId);
    const rows = (await readRows(ctx, userId, items)).map((row) => ({ ...row, outcome: outcomeOf(row) }));
    const toList = rows.filter(({ outcome }) => outcome === 'listed');
    const listed = await listUnits(
      ctx,
      userId,
      toList.map((row) => row.storageUnitId),
    );
    const newAskIds = new Map(listed.map((unit) => [unit.id, newId()]));
    const results = rows.map(({ storageUnitId, outcome, ask, crossing, price, bookId }) => ({
      storageUnitId,
      outcome: outcome === 'listed' && !newAskIds.has(storageUnitId) ? ('unavailable' as const) : outcome,
      askId: ask?.id ?? newAskIds.get(storageUnitId) ?? null,
      bidPrice: crossing?.price ?? null,
      price,
      bookId,
    }));
    await sql`
      with item as (
        select * from json_to_recordset(${asJson(results)})
          as item("storageUnitId" uuid, outcome text, "askId" uuid, price int, "bookId" bigint)),
      repriced as (
        update orders set price = item.price, turn = ${NEXT_TURN} from item
        where outcome = 'repriced' and orders.id = "askId")
      insert into orders (id, side, user_id, book_id, product_id, size, price, address, storage_unit_id,
        expires_in_days, expires_at, created_at)
      select "askId", 'ask', ${userId}, books.id, product_id, size, price, ${asJson(address)}, "storageUnitId",
        ${expiresInDays}, ${expiryIn(ctx, expiresInDays).expiresAt}, ${ctx.clock.now()}
      from item join books on books.id = "bookId" where outcome = 'listed'`.execute(ctx.db);
    await tellOvertaken(ctx, 'ask', bookIds);
    await requote(ctx, bookIds);
    return { results: results.map(({ price, bookId, ...result }) => result) };
  });
}
