import type { Bilingual } from '../language.ts';

/** By the institution codes that Korean bank transfers use. */
export const BANKS = {
  '004': { ko: 'KB국민은행', en: 'KB Kookmin Bank' },
  '088': { ko: '신한은행', en: 'Shinhan Bank' },
  '020': { ko: '우리은행', en: 'Woori Bank' },
  '081': { ko: '하나은행', en: 'Hana Bank' },
  '011': { ko: 'NH농협은행', en: 'NH NongHyup Bank' },
  '012': { ko: '지역농축협', en: 'NongHyup local co-op' },
  '003': { ko: 'IBK기업은행', en: 'Industrial Bank of Korea' },
  '090': { ko: '카카오뱅크', en: 'KakaoBank' },
  '092': { ko: '토스뱅크', en: 'Toss Bank' },
  '089': { ko: '케이뱅크', en: 'Kbank' },
  '023': { ko: 'SC제일은행', en: 'SC Bank Korea' },
  '027': { ko: '한국씨티은행', en: 'Citibank Korea' },
  '002': { ko: 'KDB산업은행', en: 'Korea Development Bank' },
  '007': { ko: '수협은행', en: 'Suhyup Bank' },
  '031': { ko: 'iM뱅크', en: 'iM Bank' },
  '032': { ko: '부산은행', en: 'Busan Bank' },
  '039': { ko: '경남은행', en: 'Kyongnam Bank' },
  '034': { ko: '광주은행', en: 'Kwangju Bank' },
  '037': { ko: '전북은행', en: 'Jeonbuk Bank' },
  '035': { ko: '제주은행', en: 'Jeju Bank' },
  '045': { ko: '새마을금고', en: 'MG Community Credit' },
  '048': { ko: '신협', en: 'Credit Union' },
  '071': { ko: '우체국', en: 'Korea Post' },
} as const satisfies Record<string, Bilingual>;
export type BankCode = keyof typeof BANKS;
export const BANK_CODES = Object.keys(BANKS) as BankCode[];

export const MAX_HOLDER_NAME_LENGTH = 40;

export const cleanAccountNumber = (typed: string): string => typed.replace(/[\s-]/g, '');

export const isAccountNumber = (typed: string): boolean => /^\d{9,16}$/.test(cleanAccountNumber(typed));

export const maskAccountNumber = (digits: string): string => digits.slice(-4).padStart(digits.length, '*');
