import type { ImportOptions, ImportReport } from '@hanjeong/contract';
import type { Bilingual, DateOrder, Language } from '@hanjeong/rules';
import type { Context } from '../../platform/context.ts';
import { Refusal } from '../../platform/refusal.ts';
import { inTurns } from '../in-turns.ts';
import { RowProblem } from './cells.ts';
import { readTable, type Cells, type FieldSpec } from './read-table.ts';
import type { PackedFile } from './zip.ts';

const REFUSALS_LISTED = 1000;
const NOTES_LISTED = 200;

export interface ReadRow<T> {
  row: number;
  value: T;
}

export interface ImportJob<Field extends string> {
  /** Nothing may be written. */
  dryRun: boolean;
  dateOrder?: DateOrder;
  photos: PackedFile[];
  /** Whether any row that is still unread gives this field. */
  hasValues: (field: Field) => boolean;
  /** Reads every row, once. One whose reader throws a RowProblem is refused and left out. */
  readBatches: <T>(read: (cells: Cells<Field>) => T) => AsyncIterable<ReadRow<T>[]>;
  /** The same, all at once. */
  readRows: <T>(read: (cells: Cells<Field>) => T) => Promise<ReadRow<T>[]>;
  refuse: (row: number, cause: Bilingual) => void;
  note: (note: Bilingual) => void;
  onProgress?: (done: number, total: number) => void;
}

export interface Importer<Field extends string> {
  fields: Record<Field, FieldSpec>;
  /** The file needs one field of each group. */
  required: Field[][];
  takesPhotos?: true;
  /** Writes everything in one transaction, or nothing. */
  apply(ctx: Context, job: ImportJob<Field>): Promise<Pick<ImportReport, 'added' | 'updated' | 'unchanged'>>;
}

interface RunOptions extends ImportOptions, Partial<Pick<ImportJob<string>, 'photos' | 'onProgress'>> {
  language?: Language;
  /** Reports missing columns, so that they can be chosen, and does not refuse. */
  preview?: boolean;
}

export async function runImport<Field extends string>(
  ctx: Context,
  importer: Importer<Field>,
  bytes: Buffer,
  options: RunOptions = {},
): Promise<ImportReport> {
  const { dryRun = false, language = 'en', photos = [], dateOrder, onProgress } = options;
  const { columns, given, hasValues, takeRows } = await readTable(bytes, importer.fields, options);
  const missingFields = importer.required.flatMap((group) =>
    group.some((field) => given.has(field)) ? [] : group.slice(0, 1),
  );
  if (missingFields.length > 0 && !options.preview)
    throw new Refusal('columns_missing', {
      fields: missingFields,
      headers: columns.map(({ header }) => header.slice(0, 40)),
    });

  const causes = new Map<number, string>();
  const notes = new Set<string>();
  const refuse = (row: number, cause: Bilingual) => void causes.set(row, cause[language]);
  const job: ImportJob<Field> = {
    dryRun,
    dateOrder,
    photos,
    onProgress,
    refuse,
    note: (note) => void (notes.size < NOTES_LISTED && notes.add(note[language])),
    hasValues,
    async readRows<T>(read: (cells: Cells<Field>) => T) {
      const values: ReadRow<T>[] = [];
      for await (const batch of job.readBatches(read)) values.push(...batch);
      return values;
    },
    async *readBatches<T>(read: (cells: Cells<Field>) => T) {
      for (let rows = takeRows(); rows.length > 0; rows = takeRows()) {
        const values: ReadRow<T>[] = [];
        await inTurns(rows, ({ row, cells, overflows }) => {
          try {
            if (overflows)
              throw new RowProblem(
                '머리글보다 칸이 많아요. 쉼표가 든 값은 따옴표로 감싸 주세요',
                'It has more cells than the header. Put values that hold a separator in quotes',
              );
            if (Object.values<string | undefined>(cells).some((cell) => cell?.includes('\ufffd')))
              throw new RowProblem(
                '깨진 글자가 있어요. UTF-8로 다시 저장해 주세요',
                'It has broken characters. Save it again as UTF-8',
              );
            values.push({ row, value: read(cells) });
          } catch (error) {
            if (!(error instanceof RowProblem)) throw error;
            refuse(row, error.wording);
          }
        });
        yield values;
      }
    },
  };
  const counts =
    missingFields.length > 0 ? { added: 0, updated: 0, unchanged: 0 } : await importer.apply(ctx, job);
  return {
    dryRun,
    ...counts,
    refused: causes.size,
    refusals: Array.from(causes, ([row, cause]) => ({ row, cause }))
      .sort((one, other) => one.row - other.row)
      .slice(0, REFUSALS_LISTED),
    notes: [...notes],
    columns,
    fields: Object.entries<FieldSpec>(importer.fields).map(([field, { label }]) => ({
      field,
      label: label[language],
    })),
    missingFields,
  };
}
