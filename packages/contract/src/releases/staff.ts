import { DRAW_TYPES, isWebLink, MAX_RETAILER_NAME, RELEASE_STATUSES } from '@hanjeong/rules';
import { z } from 'zod';
import { IMPORT_REFUSALS, ImportQuery, ImportReport } from '../catalog/index.ts';
import { ById, Day, Id, Moment, MomentInput, page, PageQuery, text, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { ReleaseEvent } from './release-event.ts';

const EDITORS = ['editor'] as const;
const optionalMoment = MomentInput.nullable().default(null);

export const ReleaseInput = z.object({
  productId: Id,
  retailerName: text(1, MAX_RETAILER_NAME),
  drawType: z.enum(DRAW_TYPES),
  /** Needed only while there is no start time. */
  day: Day.optional(),
  startsAt: optionalMoment,
  closesAt: optionalMoment,
  resultsAt: optionalMoment,
  url: z.string().trim().refine(isWebLink, 'must be an http or https link').nullable().default(null),
  banner: z.boolean().default(false),
  /** A draft stays hidden. With `publishAt`, it does until then. */
  draft: z.boolean().default(false),
  publishAt: optionalMoment,
});
export type ReleaseInput = z.output<typeof ReleaseInput>;

export const StaffRelease = ReleaseEvent.extend({
  banner: z.boolean(),
  publishAt: Moment.nullable(),
  revision: z.int(),
});
export type StaffRelease = Wire<typeof StaffRelease>;

export const staffReleaseEndpoints = {
  'GET /staff/releases': {
    summary: 'Releases from a day on, drafts included',
    access: EDITORS,
    query: PageQuery.extend({
      from: Day,
      status: z.enum(RELEASE_STATUSES).optional(),
      productId: Id.optional(),
    }),
    response: page(StaffRelease),
  },
  'POST /staff/releases': {
    summary: 'Create a release',
    access: EDITORS,
    body: ReleaseInput,
    response: StaffRelease,
    refusals: ['release_times', 'release_repeated'],
  },
  'POST /staff/releases/import': {
    summary: 'Import releases from a CSV, TSV or XLSX file',
    access: EDITORS,
    upload: true,
    query: ImportQuery,
    response: ImportReport,
    refusals: IMPORT_REFUSALS,
  },
  'PUT /staff/releases/:id': {
    summary: 'Edit, move or publish a release. With `revision`, an edit made meanwhile is not overwritten',
    access: EDITORS,
    params: ById,
    body: ReleaseInput.extend({ revision: z.int().optional() }),
    response: StaffRelease,
    refusals: ['release_times', 'release_repeated', 'wrong_state'],
  },
  'POST /staff/releases/:id/cancel': {
    summary: 'Cancel a published release',
    access: EDITORS,
    params: ById,
    response: StaffRelease,
    refusals: ['wrong_state'],
  },
  'DELETE /staff/releases/:id': {
    summary: 'Delete a draft',
    access: EDITORS,
    params: ById,
    refusals: ['wrong_state'],
  },
} as const satisfies Endpoints;
