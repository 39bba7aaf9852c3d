import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Id, Moment, page, PageQuery, text, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { StyleAuthor } from './people.ts';

const ReportSubject = z.enum(['post', 'comment', 'user']);
export type ReportSubject = Wire<typeof ReportSubject>;

const Reason = z.enum(REPORT_REASONS);
const CaseStatus = z.enum(['open', 'hidden', 'kept']);

/** Everything reported about one post, comment or user, whose id it shares. */
const ModerationCase = z.object({
  id: Id,
  subject: ReportSubject,
  status: CaseStatus,
  author: StyleAuthor,
  /** The caption, comment or bio as it is now. */
  text: z.string(),
  photoUrls: z.array(z.string()),
  reportCount: z.int(),
  latestReports: z.array(z.object({ reason: Reason, note: z.string() })),
  updatedAt: Moment,
});
export type ModerationCase = Wire<typeof ModerationCase>;

const BlockedWord = z.object({ id: Id, word: z.string() });
const access = ['moderator'] as const;

export const moderationEndpoints = {
  'POST /reports': {
    summary: 'Report a post, comment or user. A second report by the same member changes nothing',
    access: 'member',
    body: z.object({
      subject: ReportSubject,
      subjectId: Id,
      reason: Reason,
      note: text(0, MAX_REPORT_NOTE_LENGTH).default(''),
    }),
    refusals: ['not_for_oneself'],
  },
  'GET /staff/moderation': {
    summary: 'Reported content: open cases longest waiting first, decided ones latest first',
    access,
    query: PageQuery.extend({ status: CaseStatus.default('open') }),
    response: page(ModerationCase),
  },
  'PUT /staff/moderation/:id': {
    summary: 'Hide a post, comment or user, reported or not, or keep or restore it',
    access,
    params: ById,
    body: z.object({ subject: ReportSubject, hidden: z.boolean() }),
  },
  'GET /staff/blocked-words': {
    summary: 'The word filter',
    access,
    query: PageQuery,
    response: page(BlockedWord),
  },
  'POST /staff/blocked-words': {
    summary: 'Add a word that captions and comments may not hold',
    access,
    body: z.object({ word: text(1, 40) }),
    response: BlockedWord,
  },
  'DELETE /staff/blocked-words/:id': { summary: 'Remove a word from the filter', access, params: ById },
} as const satisfies Endpoints;
