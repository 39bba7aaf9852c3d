import type { Bilingual } from '../language.ts';
import type { TimesProblem } from '../releases/timing.ts';
import { refusalKind } from './kind.ts';

const TIMES_PROBLEMS: Record<TimesProblem, Bilingual> = {
  day_differs: { ko: '시작 시각이 발매일과 다른 날이에요.', en: 'The start is not on the release day.' },
  no_start: {
    ko: '마감이나 발표 시각을 넣으려면 시작 시각이 필요해요.',
    en: 'A closing or result time needs a start time.',
  },
  closes_early: { ko: '마감은 시작보다 늦어야 해요.', en: 'The closing time must be after the start.' },
  results_early: {
    ko: '당첨 발표는 시작이나 마감보다 이를 수 없어요.',
    en: 'Results cannot come before the start or the closing time.',
  },
};

export const releaseRefusals = {
  release_over: refusalKind(409, '이미 끝났거나 취소된 발매예요.', 'This release is over or was cancelled.'),
  raffle_not_open: refusalKind(
    409,
    '응모가 시작된 래플만 기록할 수 있어요.',
    'Only a raffle that has opened can be marked.',
  ),
  release_times: refusalKind<{ problem: TimesProblem }>(
    422,
    ({ problem }) => TIMES_PROBLEMS[problem].ko,
    ({ problem }) => TIMES_PROBLEMS[problem].en,
  ),
  release_repeated: refusalKind(
    409,
    '같은 상품, 판매처, 시작 시각의 발매가 이미 있어요.',
    'A release of this product at this retailer already starts then.',
  ),
};
