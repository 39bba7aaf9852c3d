import type { ProductBrief } from '@hanjeong/contract';
import {
  dayIn,
  formatWon,
  kstDay,
  kstTime,
  nameIn,
  RETURN_SHIPPING_FEE,
  type Bilingual,
  type Language,
} from '@hanjeong/rules';
import { notice, notificationKind, notify } from '../notifications/index.ts';
import type { Context } from '../platform/context.ts';
import { emitTo, userRoom } from '../platform/live/sockets.ts';
import type { TradeRow } from './tables.ts';

interface Facts {
  nameKo: string | null;
  nameEn: string | null;
  size: string;
  price: number;
  refund: number | null;
  /** A KST day, a space and a time. */
  deadline: string | null;
  promisedDate: string | null;
  penalized: boolean;
}

function inWords(facts: Facts, language: Language) {
  const [dueDay, dueTime] = facts.deadline?.split(' ') ?? [];
  return {
    ...facts,
    deadline: dueDay && `${dayIn(language, dueDay)}${language === 'en' ? ' at' : ''} ${dueTime}`,
    promisedDate: facts.promisedDate && dayIn(language, facts.promisedDate),
    item: `${nameIn(language, facts)} (${facts.size})`,
    price: formatWon(facts.price, language),
    refund: formatWon(facts.refund ?? 0, language),
    returnFee: formatWon(RETURN_SHIPPING_FEE, language),
  };
}

type Wording = Bilingual<(facts: ReturnType<typeof inWords>) => [title: string, body: string]>;

function tradeNotice(
  kind: string,
  { type = 'trade', urgent, ko, en }: Wording & { type?: 'trade' | 'match'; urgent?: true },
) {
  return notificationKind<Facts>({
    kind,
    type,
    urgent,
    link: (tradeId) => `/trades/${tradeId}`,
    word: { ko: (facts) => ko(inWords(facts, 'ko')), en: (facts) => en(inWords(facts, 'en')) },
  });
}

const arrival: Bilingual<(promisedDate: string | null) => string> = {
  ko: (day) => (day ? `${day} 도착 예정이에요.` : '판매자가 48시간 안에 검수센터로 보내요.'),
  en: (day) => (day ? `It arrives on ${day}.` : 'The seller ships it for inspection within 48 hours.'),
};

const NOTICES = {
  bought: tradeNotice('trade_bought', {
    type: 'match',
    ko: (f) => ['구매가 체결됐어요', `${f.item} · ${f.price}. ${arrival.ko(f.promisedDate)}`],
    en: (f) => ['Your purchase is confirmed', `${f.item} at ${f.price}. ${arrival.en(f.promisedDate)}`],
  }),
  bidMatched: tradeNotice('bid_matched', {
    type: 'match',
    urgent: true,
    ko: (f) => [
      '구매 입찰이 체결됐어요',
      `${f.item} · ${f.price}. 카드로 결제됐어요. ${arrival.ko(f.promisedDate)}`,
    ],
    en: (f) => [
      'Your bid was matched',
      `${f.item} at ${f.price}. Your card was charged. ${arrival.en(f.promisedDate)}`,
    ],
  }),
  sold: tradeNotice('trade_sold', {
    type: 'match',
    urgent: true,
    ko: (f) => [
      '판매됐어요. 48시간 안에 발송해 주세요',
      `${f.item} · ${f.price}. ${f.deadline}까지 운송장을 입력해 주세요.`,
    ],
    en: (f) => [
      'Your item sold: ship within 48 hours',
      `${f.item} at ${f.price}. Enter tracking by ${f.deadline} KST.`,
    ],
  }),
  soldFromStorage: tradeNotice('trade_sold_from_storage', {
    type: 'match',
    ko: (f) => ['보관 상품이 판매됐어요', `${f.item} · ${f.price}. 창고에서 바로 발송하고 정산해 드려요.`],
    en: (f) => [
      'Your stored item sold',
      `${f.item} at ${f.price}. The warehouse ships it and you are paid out.`,
    ],
  }),
  reminder: tradeNotice('trade_ship_reminder', {
    urgent: true,
    ko: (f) => [
      '발송 기한이 다가와요',
      `${f.item}. ${f.deadline}까지 운송장을 입력하지 않으면 거래가 취소되고 페널티 1점이 부과돼요.`,
    ],
    en: (f) => [
      'Your shipping deadline is near',
      `${f.item}. Without tracking by ${f.deadline} KST the trade is cancelled and you get a penalty point.`,
    ],
  }),
  sellerShipped: tradeNotice('trade_seller_shipped', {
    ko: (f) => ['판매자가 발송했어요', `${f.item}. 검수센터로 이동 중이에요.`],
    en: (f) => ['The seller has shipped', `${f.item} is on its way to the inspection centre.`],
  }),
  received: tradeNotice('trade_received', {
    ko: (f) => ['검수센터에 도착했어요', `${f.item}. 검수를 시작해요.`],
    en: (f) => ['Arrived at the inspection centre', `${f.item} is being inspected.`],
  }),
  passedForBuyer: tradeNotice('trade_passed_buyer', {
    ko: (f) => ['검수에 합격했어요', `${f.item}. 곧 발송해 드려요.`],
    en: (f) => ['Passed inspection', `${f.item} ships to you soon.`],
  }),
  passedForSeller: tradeNotice('trade_passed_seller', {
    ko: (f) => ['검수에 합격했어요', `${f.item}. 판매 대금을 정산해 드려요.`],
    en: (f) => ['Passed inspection', `${f.item}. Your payout is on its way.`],
  }),
  failedForBuyer: tradeNotice('trade_failed_buyer', {
    urgent: true,
    ko: (f) => [
      '검수 불합격으로 전액 환불돼요',
      `${f.item}. ${f.refund}을 환불해 드려요. 사유와 사진을 확인해 보세요.`,
    ],
    en: (f) => [
      'Failed inspection: full refund',
      `${f.item}. You are refunded ${f.refund}. See the reason and photos.`,
    ],
  }),
  failedForSeller: tradeNotice('trade_failed_seller', {
    urgent: true,
    ko: (f) => [
      '검수에 불합격했어요',
      `${f.item}. 상품은 반송되고 반송비 ${f.returnFee}이 청구돼요. 사유와 사진을 확인해 보세요.`,
    ],
    en: (f) => [
      'Failed inspection',
      `${f.item} goes back to you, for ${f.returnFee}. See the reason and photos.`,
    ],
  }),
  shipped: tradeNotice('trade_shipped', {
    ko: (f) => ['배송을 시작했어요', `${f.item}. 운송장으로 위치를 확인할 수 있어요.`],
    en: (f) => ['Your order has shipped', `${f.item}. You can follow it with the carrier.`],
  }),
  delivered: tradeNotice('trade_delivered', {
    ko: (f) => ['배송이 완료됐어요', `${f.item} 상품이 도착했어요.`],
    en: (f) => ['Delivered', `${f.item} has arrived.`],
  }),
  returned: tradeNotice('trade_returned', {
    ko: (f) => ['상품을 반송했어요', `${f.item}. 운송장으로 위치를 확인할 수 있어요.`],
    en: (f) => ['Your item is on its way back', `${f.item}. You can follow it with the carrier.`],
  }),
  refunded: tradeNotice('trade_refunded', {
    ko: (f) => ['거래가 취소됐어요', `${f.item}. ${f.refund}을 환불해 드려요.`],
    en: (f) => ['Your purchase was cancelled', `${f.item}. You are refunded ${f.refund}.`],
  }),
  doNotShip: tradeNotice('trade_buyer_cancelled', {
    urgent: true,
    ko: (f) => ['구매자가 취소했어요. 발송하지 마세요', `${f.item}. 페널티는 없어요.`],
    en: (f) => ['The buyer cancelled: do not ship', `${f.item}. There is no penalty for you.`],
  }),
  missedDeadline: tradeNotice('trade_missed_deadline', {
    urgent: true,
    ko: (f) => [
      '발송 기한이 지나 거래가 취소됐어요',
      `${f.item}. 페널티 1점이 부과됐어요. 상품을 보내지 마세요.`,
    ],
    en: (f) => [
      'Cancelled: the shipping deadline passed',
      `${f.item}. You got a penalty point. Do not ship it.`,
    ],
  }),
  staffCancelled: tradeNotice('trade_staff_cancelled', {
    urgent: true,
    ko: (f) => [
      '판매가 취소됐어요',
      `${f.item}. ${f.penalized ? '페널티 1점이 부과됐어요. ' : ''}사유를 확인해 주세요.`,
    ],
    en: (f) => [
      'Your sale was cancelled',
      `${f.item}. ${f.penalized ? 'You got a penalty point. ' : ''}See the reason.`,
    ],
  }),
};

type NoticeName = keyof typeof NOTICES;

/** Tells both sides' open apps that the trade changed, and notifies the sides named. */
export async function announce(
  ctx: Context,
  trade: TradeRow & { product: ProductBrief },
  to: { buyer?: NoticeName; seller?: NoticeName } = {},
): Promise<void> {
  const { id, product, size, price, refund, promisedDate, penalized, sellerShipDeadline: due } = trade;
  const deadline = due && `${kstDay(due)} ${kstTime(due)}`;
  const data = {
    nameKo: product.nameKo,
    nameEn: product.nameEn,
    size,
    price,
    refund,
    deadline,
    promisedDate,
    penalized,
  };
  const sides = [
    { userId: trade.buyerId, name: to.buyer },
    { userId: trade.sellerId, name: to.seller },
  ];
  for (const { userId } of sides) emitTo(ctx, userRoom(userId), 'trade', { tradeId: id });
  await notify(
    ctx,
    sides.flatMap(({ userId, name }) => (name ? [notice(NOTICES[name], { userId, refId: id, data })] : [])),
  );
}
