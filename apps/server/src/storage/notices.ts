import { DAILY_STORAGE_FEE } from '@hanjeong/rules';
import { notificationKind } from '../notifications/index.ts';

const toInventory = { type: 'trade', link: () => '/storage' } as const;
const toUnit = { type: 'trade', link: (unitId: string) => `/storage/units/${unitId}` } as const;
const items = (count: number) => (count === 1 ? '1 item' : `${count} items`);

export const unitStored = notificationKind<{ label: string }>({
  ...toInventory,
  kind: 'unit_stored',
  word: {
    ko: ({ label }, count) => [
      '입고가 끝났어요',
      `${label}의 상품 ${count}개가 검수를 통과했어요. 가격을 정해 판매해 보세요.`,
    ],
    en: ({ label }, count) => [
      'Ready to list',
      `${items(count)} from ${label} passed inspection. Set a price to sell.`,
    ],
  },
});

export const unitRejected = notificationKind<{ label: string }>({
  ...toUnit,
  kind: 'unit_rejected',
  urgent: true,
  word: {
    ko: ({ label }) => [
      '보관 상품이 검수에 불합격했어요',
      `${label}의 상품 1개를 돌려보내 드려요. 사유와 사진을 확인해 주세요.`,
    ],
    en: ({ label }) => [
      'An item failed intake inspection',
      `One item from ${label} is coming back to you. See the reason and photos.`,
    ],
  },
});

export const unitMissing = notificationKind<{ label: string }>({
  ...toInventory,
  kind: 'unit_missing',
  word: {
    ko: ({ label }, count) => [
      '도착하지 않은 상품이 있어요',
      `${label}에 신청한 상품 ${count}개가 상자에 없었어요.`,
    ],
    en: ({ label }, count) => [
      'Missing from your parcel',
      `Parcel ${label} arrived without ${items(count)} that you announced.`,
    ],
  },
});

export const unitSentBack = notificationKind<{ number: string }>({
  ...toUnit,
  kind: 'unit_sent_back',
  word: {
    ko: ({ number }) => ['보관 상품을 발송했어요', `운송장 번호는 ${number}이에요.`],
    en: ({ number }) => ['Your item is on its way back', `Its tracking number is ${number}.`],
  },
});

export const freeStorageEnding = notificationKind<{ units: number }>({
  ...toInventory,
  kind: 'free_storage_ending',
  word: {
    ko: ({ units }) => [
      '무료 보관이 곧 끝나요',
      `상품 ${units}개의 무료 보관이 약 3일 남았어요. 이후에는 개당 하루 ${DAILY_STORAGE_FEE}원이에요.`,
    ],
    en: ({ units }) => [
      'Free storage ends soon',
      `About 3 days are left for ${items(units)}. After that each costs ₩${DAILY_STORAGE_FEE} a day.`,
    ],
  },
});

export const requestLapsed = notificationKind<{ label: string }>({
  ...toInventory,
  kind: 'storage_request_lapsed',
  word: {
    ko: ({ label }) => [
      '보관 신청이 만료되었어요',
      `7일 동안 운송장이 입력되지 않아 ${label} 신청을 닫았어요.`,
    ],
    en: ({ label }) => [
      'Your storage request lapsed',
      `${label} had no tracking number for 7 days, so it was closed.`,
    ],
  },
});
