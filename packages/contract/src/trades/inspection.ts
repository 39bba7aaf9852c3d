import { CHECKS, MAX_INSPECTION_PHOTOS, MAX_REASON_LENGTH } from '@hanjeong/rules';
import { z } from 'zod';
import { Id, Moment, text, type Wire } from '../common.ts';
import { PhotoUrl } from '../media.ts';

const Checklist = z.partialRecord(z.enum(CHECKS), z.boolean());

export const Verdict = z.object({
  result: z.enum(['pass', 'fail']),
  checklist: Checklist.default({}),
  reason: text(0, MAX_REASON_LENGTH).optional(),
  photoUrls: z.array(PhotoUrl).max(MAX_INSPECTION_PHOTOS).default([]),
});
export type Verdict = z.output<typeof Verdict>;

export const Inspection = z.object({
  id: Id,
  result: z.enum(['pass', 'fail']),
  checklist: Checklist,
  reason: z.string().nullable(),
  /** Signed links, which work for at least 30 minutes. */
  photoUrls: z.array(z.string()),
  inspectedAt: Moment,
});
export type Inspection = Wire<typeof Inspection>;
