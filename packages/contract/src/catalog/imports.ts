import { DATE_ORDERS, TEXT_ENCODINGS } from '@hanjeong/rules';
import { z } from 'zod';
import { Flag, repeated, type Wire } from '../common.ts';

const Assignments = repeated(z.string().max(500)).optional();

/** The query of every import. The table is the multipart field `file`. */
export const ImportQuery = z.object({
  /** `FIELD=VALUE`, for rows that have no value of their own. */
  set: Assignments,
  /** `FIELD=COLUMN`. An empty COLUMN leaves the field unread. */
  map: Assignments,
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** For a text file that leaves it in doubt. */
  encoding: z.enum(TEXT_ENCODINGS).optional(),
  dryRun: Flag.optional(),
});
export type ImportOptions = z.output<typeof ImportQuery>;

export const ImportReport = z.object({
  dryRun: z.boolean(),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  refused: z.int(),
  /** The first 1,000 refused rows, numbered as a spreadsheet numbers them. */
  refusals: z.array(z.object({ row: z.int(), cause: z.string() })),
  notes: z.array(z.string()),
  /** The file's columns. One with no field was ignored. */
  columns: z.array(z.object({ header: z.string(), field: z.string().nullable(), sample: z.string() })),
  /** Every field that this import knows. */
  fields: z.array(z.object({ field: z.string(), label: z.string() })),
  /** Required fields without a column. Only a dry run from the console reports them and does not refuse. */
  missingFields: z.array(z.string()),
});
export type ImportReport = Wire<typeof ImportReport>;

export const IMPORT_REFUSALS = [
  'file_too_large',
  'file_unreadable',
  'file_encoding',
  'file_quote_open',
  'columns_missing',
  'column_not_won',
] as const;
