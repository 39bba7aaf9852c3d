import { formatWon, nameIn } from '@hanjeong/rules';
import { sql } from 'kysely';
import { notice, notificationKind, notify } from '../notifications/index.ts';
import { inTransaction, type Context } from '../platform/context.ts';

const BATCH = 500;

interface Reached {
  nameKo: string | null;
  nameEn: string | null;
  size: string;
  price: number;
}

const targetReached = notificationKind<Reached>({
  kind: 'wish_target_reached',
  type: 'match',
  link: (productId) => `/products/${productId}`,
  word: {
    ko: (ask) => [
      '관심 상품이 목표가에 도달했어요',
      `${nameIn('ko', ask)} (${ask.size}) 상품이 ${formatWon(ask.price, 'ko')}에 나왔어요.`,
    ],
    en: (ask) => [
      'A wish reached your target price',
      `${nameIn('en', ask)} (${ask.size}) is listed at ${formatWon(ask.price, 'en')}.`,
    ],
  },
});

async function announceBatch(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  // The listing rules most wishes out cheaply. The order itself is then read, since one's own ask is no offer.
  const { rows } = await sql<Reached & { userId: string; productId: string }>`
    with reached as (
      select wishes.id, offer.size, offer.price
      from wishes
      join product_listings listing on listing.product_id = wishes.product_id and listing.lowest_ask <= wishes.target_price
      cross join lateral (
        select orders.size, orders.price
        from books join orders on orders.book_id = books.id
        where books.product_id = wishes.product_id and books.size = coalesce(wishes.size, books.size)
          and side = 'ask' and status = 'active' and not claimed and expires_at > ${now}
          and rank <= wishes.target_price and orders.user_id <> wishes.user_id
        order by rank, turn limit 1) offer
      where target_price is not null and target_reached_at is null
      limit ${BATCH} for update of wishes skip locked)
    update wishes set target_reached_at = ${now}
    from reached, products
    where wishes.id = reached.id and products.id = wishes.product_id
    returning user_id, product_id, name_ko, name_en, reached.size, reached.price`.execute(ctx.db);
  await notify(
    ctx,
    rows.map(({ userId, productId, ...data }) => notice(targetReached, { userId, refId: productId, data })),
  );
  return rows.length;
}

export async function announceReachedTargets(ctx: Context): Promise<void> {
  while ((await inTransaction(ctx, announceBatch)) === BATCH);
}
