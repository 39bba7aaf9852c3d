import type { Bilingual } from '../language.ts';

export const MAX_POST_PHOTOS = 10;
export const MAX_POST_PRODUCTS = 5;
export const MAX_CAPTION_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 300;
export const MAX_REPORT_NOTE_LENGTH = 300;

/** How a product ran against its size label. */
export const FITS = ['small', 'true', 'large'] as const;
export type Fit = (typeof FITS)[number];

export const FIT_NAMES: Record<Fit, Bilingual> = {
  small: { ko: '작게 나옴', en: 'Runs small' },
  true: { ko: '정사이즈', en: 'True to size' },
  large: { ko: '크게 나옴', en: 'Runs large' },
};

export const REPORT_REASONS = ['spam', 'abuse', 'sexual', 'stolen', 'counterfeit', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_NAMES: Record<ReportReason, Bilingual> = {
  spam: { ko: '스팸·광고', en: 'Spam or advertising' },
  abuse: { ko: '욕설·괴롭힘·혐오', en: 'Abuse or hate' },
  sexual: { ko: '선정적·폭력적 내용', en: 'Sexual or violent content' },
  stolen: { ko: '사진 도용·사칭', en: 'Stolen photo or impersonation' },
  counterfeit: { ko: '가품·외부 거래 유도', en: 'Fakes or off-platform deals' },
  other: { ko: '기타', en: 'Something else' },
};
