import {
  formatWon,
  HOUR,
  after,
  nameIn,
  type Bilingual,
  type Language,
  type OrderCancelReason,
  type OrderSide,
} from '@hanjeong/rules';
import { sql } from 'kysely';
import { notice, notificationKind, notify } from '../notifications/index.ts';
import type { Context } from '../platform/context.ts';
import { among } from './books.ts';
import { bestOrder, isOpen, onSide } from './open-orders.ts';

/** How an order can end without its owner doing anything. */
export type Unasked = 'expired' | Exclude<OrderCancelReason, 'by_owner' | 'account_deleted'>;

export interface OrderNews {
  side: OrderSide;
  product: { nameKo: string | null; nameEn: string | null };
  size: string;
  price: number;
}

export const PRODUCT_NAMES = sql<OrderNews['product']>`
  (select json_build_object('nameKo', name_ko, 'nameEn', name_en) from products where id = orders.product_id)`;

const SIDE_KO = { ask: '판매 입찰', bid: '구매 입찰' };

const WHY: Record<Unasked, Bilingual> = {
  expired: {
    ko: '기한이 지났어요. 같은 조건으로 다시 올릴 수 있어요.',
    en: 'It ran out of time. You can place it again.',
  },
  card_declined: {
    ko: '카드 승인이 거절되었어요. 카드를 확인하고 다시 입찰해 주세요.',
    en: 'Your card was declined. Check it and bid again.',
  },
  seller_banned: {
    ko: '페널티가 쌓여 판매가 제한되었어요.',
    en: 'Your selling is suspended for penalty points.',
  },
  product_archived: { ko: '이 상품의 거래가 종료되었어요.', en: 'This product is no longer traded.' },
};

const item = (language: Language, { product, size }: OrderNews) => `${nameIn(language, product)} (${size})`;
const link = (_: string, { side }: OrderNews) => `/orders/${side}s`;

const ending = (kind: string, ko: string, en: string) =>
  notificationKind<OrderNews & { why: Unasked }>({
    kind,
    type: 'match',
    link,
    word: {
      ko: (order) => [
        `${SIDE_KO[order.side]}이 ${ko}되었어요`,
        `${item('ko', order)} ${formatWon(order.price, 'ko')}. ${WHY[order.why].ko}`,
      ],
      en: (order) => [
        `Your ${order.side} ${en}`,
        `${item('en', order)} at ${formatWon(order.price, 'en')}. ${WHY[order.why].en}`,
      ],
    },
  });

const orderExpired = ending('order_expired', '만료', 'expired');
const orderCancelled = ending('order_cancelled', '취소', 'was cancelled');

export const endedNotice = (
  { id, userId, side, product, size, price }: OrderNews & { id: string; userId: string },
  why: Unasked,
) =>
  notice(why === 'expired' ? orderExpired : orderCancelled, {
    userId,
    refId: id,
    data: { side, product, size, price, why },
  });

const overtaken = notificationKind<OrderNews & { best: number }>({
  kind: 'order_overtaken',
  type: 'match',
  link,
  word: {
    ko: (order) => [
      order.side === 'bid' ? '더 높은 구매 입찰이 들어왔어요' : '더 낮은 판매 입찰이 들어왔어요',
      `${item('ko', order)}: 지금 ${formatWon(order.best, 'ko')}, 내 입찰은 ${formatWon(order.price, 'ko')}이에요.`,
    ],
    en: (order) => [
      order.side === 'bid' ? 'You were outbid' : 'You were undercut',
      `${item('en', order)} is now at ${formatWon(order.best, 'en')}. Yours is ${formatWon(order.price, 'en')}.`,
    ],
  },
});

/** Tells those who led these books and no longer do, at most hourly per order. Call it before `requote`. */
export async function tellOvertaken(ctx: Context, side: OrderSide, bookIds: number[]): Promise<void> {
  const now = ctx.clock.now();
  const quotedRank = side === 'ask' ? sql`books.lowest_ask` : sql`-books.highest_bid`;
  const { rows } = await sql<OrderNews & { id: string; userId: string; bookId: number; best: number }>`
    with leads as materialized (
      select books.id as book_id, ${quotedRank} as old_rank, best.price,
        (select user_id from orders where id = best.id) as leader_id
      from books, lateral (${bestOrder(side, sql`books.id`, now)}) best
      where ${among(bookIds)} and best.rank < ${quotedRank}),
    told as (
      update orders set nudged_at = ${now} from leads
      where orders.book_id = leads.book_id and ${onSide(side)} and orders.rank = old_rank and ${isOpen(now)}
        and orders.user_id <> leader_id and (nudged_at is null or nudged_at <= ${after(now, -HOUR)})
      returning orders.id, orders.user_id, orders.book_id, side, size, orders.price, leads.price as best,
        ${PRODUCT_NAMES} as product)
    select distinct on (user_id, book_id) * from told`.execute(ctx.db);
  await notify(
    ctx,
    rows.map(({ id, userId, bookId, ...data }) =>
      notice(overtaken, { userId, refId: id, data, mergeKey: `overtaken:${side}:${bookId}` }),
    ),
  );
}
