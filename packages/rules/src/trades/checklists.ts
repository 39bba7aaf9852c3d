import type { Category } from '../categories.ts';
import type { Bilingual } from '../language.ts';

export const MAX_INSPECTION_PHOTOS = 10;

/** Stored with each inspection by key, so a key is never renamed. */
export const CHECK_NAMES = {
  identity: { ko: '상품·모델번호 일치', en: 'Product and model number match' },
  size: { ko: '사이즈 일치', en: 'Size matches' },
  authenticity: { ko: '정품 라벨·각인', en: 'Labels and marks are genuine' },
  unused: { ko: '사용 흔적 없음', en: 'No signs of use' },
  construction: { ko: '봉제·접착 상태', en: 'Stitching and bonding are sound' },
  fabric: { ko: '원단 오염·손상 없음', en: 'Fabric is clean and undamaged' },
  tags: { ko: '택 부착', en: 'Tags are attached' },
  hardware: { ko: '금속 장식·지퍼 상태', en: 'Hardware and zips are sound' },
  seal: { ko: '미개봉 봉인', en: 'Factory seal is intact' },
  serial: { ko: '일련번호 확인', en: 'Serial number is valid' },
  weight: { ko: '중량 일치', en: 'Weight matches' },
  contents: { ko: '구성품 누락 없음', en: 'Nothing is missing' },
  packaging: { ko: '박스·포장 상태', en: 'Box and packaging are sound' },
} as const satisfies Record<string, Bilingual>;
export type Check = keyof typeof CHECK_NAMES;
export const CHECKS = Object.keys(CHECK_NAMES) as Check[];

export const CHECKLISTS: Record<Category, readonly Check[]> = {
  sneakers: ['identity', 'size', 'authenticity', 'unused', 'construction', 'contents', 'packaging'],
  apparel: ['identity', 'size', 'authenticity', 'unused', 'fabric', 'tags'],
  accessories: ['identity', 'authenticity', 'unused', 'hardware', 'contents', 'packaging'],
  console: ['identity', 'authenticity', 'seal', 'serial', 'weight', 'packaging'],
  blocks: ['identity', 'authenticity', 'seal', 'weight', 'packaging'],
  figure: ['identity', 'authenticity', 'seal', 'contents', 'packaging'],
  camping: ['identity', 'authenticity', 'unused', 'fabric', 'contents', 'packaging'],
  goods: ['identity', 'authenticity', 'unused', 'contents', 'packaging'],
};

/** Whether each check was met. A check that was not made is left out. */
export type Checklist = Partial<Record<Check, boolean>>;

export const allChecksMet = (category: Category): Checklist =>
  Object.fromEntries(CHECKLISTS[category].map((check) => [check, true]));

export type VerdictProblem = 'unknown_check' | 'checks_unmet' | 'reason_missing' | 'photo_missing';

export const VERDICT_PROBLEMS: Record<VerdictProblem, Bilingual> = {
  unknown_check: {
    ko: '이 카테고리에 없는 검수 항목이 있어요.',
    en: 'A check does not belong to this category.',
  },
  checks_unmet: { ko: '합격하려면 모든 항목이 정상이어야 해요.', en: 'A pass needs every check to be met.' },
  reason_missing: { ko: '불합격 사유를 적어 주세요.', en: 'A fail needs a reason.' },
  photo_missing: { ko: '불합격에는 사진이 한 장 이상 필요해요.', en: 'A fail needs at least one photo.' },
};

export function verdictProblem(
  category: Category,
  verdict: { result: 'pass' | 'fail'; checklist: Checklist; reason?: string; photoUrls: string[] },
): VerdictProblem | null {
  const checks = CHECKLISTS[category];
  if (CHECKS.some((check) => check in verdict.checklist && !checks.includes(check))) return 'unknown_check';
  if (verdict.result === 'pass')
    return checks.every((check) => verdict.checklist[check]) ? null : 'checks_unmet';
  if (!verdict.reason?.trim()) return 'reason_missing';
  return verdict.photoUrls.length === 0 ? 'photo_missing' : null;
}
