import { say } from '../kit/language.ts';
import type { ConsolePage } from '../kit/page.ts';
import { ReportQueue } from './report-queue.tsx';
import { WordFilter } from './word-filter.tsx';

export const moderationPages: ConsolePage[] = [
  { path: '/moderation', title: say('신고 처리', 'Reports'), roles: ['moderator'], Component: ReportQueue },
  { path: '/word-filter', title: say('금칙어', 'Word filter'), roles: ['moderator'], Component: WordFilter },
];
