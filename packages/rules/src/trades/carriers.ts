import type { Bilingual } from '../language.ts';

export const CARRIER_CODES = ['cj', 'epost', 'hanjin', 'lotte', 'logen', 'other'] as const;
export type CarrierCode = (typeof CARRIER_CODES)[number];

interface Carrier {
  name: Bilingual;
  usualLengths: number[];
  /** Followed by the number. */
  trackingPage: string | null;
}

export const CARRIERS: Record<CarrierCode, Carrier> = {
  cj: {
    name: { ko: 'CJ대한통운', en: 'CJ Logistics' },
    usualLengths: [10, 12],
    trackingPage: 'https://trace.cjlogistics.com/next/tracking.html?wblNo=',
  },
  epost: {
    name: { ko: '우체국택배', en: 'Korea Post' },
    usualLengths: [13],
    trackingPage: 'https://service.epost.go.kr/trace.RetrieveDomRigiTraceList.comm?sid1=',
  },
  hanjin: {
    name: { ko: '한진택배', en: 'Hanjin' },
    usualLengths: [10, 12],
    trackingPage:
      'https://www.hanjin.com/kor/CMS/DeliveryMgr/WaybillResult.do?mCode=MN038&schLang=KR&wblnumText2=',
  },
  lotte: {
    name: { ko: '롯데택배', en: 'Lotte' },
    usualLengths: [12],
    trackingPage: 'https://www.lotteglogis.com/home/reservation/tracking/linkView?InvNo=',
  },
  logen: {
    name: { ko: '로젠택배', en: 'Logen' },
    usualLengths: [11],
    trackingPage: 'https://www.ilogen.com/web/personal/trace/',
  },
  other: { name: { ko: '기타 택배', en: 'Other carrier' }, usualLengths: [], trackingPage: null },
};

export const cleanTrackingNumber = (typed: string): string => typed.replace(/[\s\p{Pd}]/gu, '').toUpperCase();

export const isTrackingNumber = (typed: string): boolean =>
  /^[A-Z\d]{1,40}$/.test(cleanTrackingNumber(typed));

/** Worth a warning, never a refusal: a false refusal would cost the seller a penalty. */
export function hasOddLength(carrier: CarrierCode, typed: string): boolean {
  const { usualLengths } = CARRIERS[carrier];
  return usualLengths.length > 0 && !usualLengths.includes(cleanTrackingNumber(typed).length);
}

export function trackingUrl(carrier: CarrierCode, number: string): string | null {
  const { trackingPage } = CARRIERS[carrier];
  return trackingPage && trackingPage + encodeURIComponent(number);
}
