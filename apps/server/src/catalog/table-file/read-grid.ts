import { IMPORT_LIMITS, SECOND, type TextEncoding } from '@hanjeong/rules';
import { fileTypeFromBuffer } from 'file-type';
import { Refusal } from '../../platform/refusal.ts';
import { countRows } from './count-rows.ts';
import { decodeText } from './decode-text.ts';
import { filesInZip } from './zip.ts';

export const MEGABYTE = 1024 * 1024;
export const HEADER_SEARCH_ROWS = 50;
const SEPARATORS = [',', '\t', ';', '|'];
const SAMPLE_BYTES = 64 * 1024;

export type Grid = string[][];

const unreadable = (format: string | null = null): never => {
  throw new Refusal('file_unreadable', { format });
};

export const tooManyRows = () => new Refusal('file_too_large', { limit: IMPORT_LIMITS.rows, unit: 'rows' });

const best = <T>(items: T[], score: (item: T) => number): T | undefined =>
  items.map((item) => ({ item, score: score(item) })).sort((one, other) => other.score - one.score)[0]?.item;

async function readSeparated(
  bytes: Buffer,
  fit: (grid: Grid) => number,
  encoding?: TextEncoding,
): Promise<Grid> {
  const { default: papa } = await import('papaparse');
  const text = (await decodeText(bytes, encoding)).replace(/\r\n?/g, '\n');
  if (/^\s*<(!doctype|html|\?xml|table)/i.test(text)) unreadable('HTML');
  if (text.slice(0, 100).split('\0').length > 5) unreadable();
  const start = text.slice(0, SAMPLE_BYTES);
  // A title above the header misleads Papa's own guess, so the separator that reveals a header wins.
  const delimiter = best(SEPARATORS, (one) =>
    fit(papa.parse<string[]>(start, { delimiter: one, newline: '\n' }).data),
  );
  const grid: Grid = [];
  let filled = 0;
  papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      if (errors.length > 0) throw new Refusal('file_quote_open', { row: grid.length + 1 });
      const isFilled = data.some(Boolean);
      if (isFilled && ++filled > IMPORT_LIMITS.rows + HEADER_SEARCH_ROWS) throw tooManyRows();
      // Empty rows keep their number without taking memory.
      if (isFilled) grid.push(data);
      else grid.length += 1;
    },
  });
  return grid;
}

/** A date cell holds a wall-clock time, which the library hands over as UTC and a rounding error short. */
const wallClock = (cell: Date) =>
  new Date(Math.round(cell.getTime() / SECOND) * SECOND)
    .toISOString()
    .slice(0, 19)
    .replace('T', ' ')
    .replace(' 00:00:00', '');

async function readWorkbook(bytes: Buffer, fit: (grid: Grid) => number): Promise<Grid> {
  const files = await filesInZip(bytes).catch(() => unreadable());
  if (files.reduce((sum, { size }) => sum + size, 0) > IMPORT_LIMITS.unzippedMegabytes * MEGABYTE)
    throw new Refusal('file_too_large', { limit: IMPORT_LIMITS.unzippedMegabytes, unit: 'MB unzipped' });
  const rows = await countRows(files).catch(() => unreadable());
  if (rows > IMPORT_LIMITS.rows + HEADER_SEARCH_ROWS) throw tooManyRows();
  const { default: readXlsx } = await import('read-excel-file/node');
  const grids = await readXlsx(bytes)
    .then((sheets) =>
      sheets.map(({ data }) =>
        data.map((row) =>
          row.map((cell: unknown) =>
            cell instanceof Date ? wallClock(cell) : String((cell as string | null) ?? ''),
          ),
        ),
      ),
    )
    .catch(() => unreadable());
  return best(grids, fit) ?? [];
}

/** The cells of a CSV, TSV or XLSX file. `fit` scores a reading, to choose among separators and among sheets. */
export async function readGrid(
  bytes: Buffer,
  fit: (grid: Grid) => number,
  encoding?: TextEncoding,
): Promise<Grid> {
  if (bytes.length > IMPORT_LIMITS.fileMegabytes * MEGABYTE)
    throw new Refusal('file_too_large', { limit: IMPORT_LIMITS.fileMegabytes, unit: 'MB' });
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type?.ext === 'xlsx' || type?.ext === 'xlsm' || type?.ext === 'zip') return readWorkbook(bytes, fit);
  // Text can start like a format with a short signature: UTF-16's mark reads as MP1 audio.
  if (type && /^(cfb|ods|numbers|docx|pdf|png|jpg|gz|7z)$/.test(type.ext))
    unreadable(type.ext === 'cfb' ? 'XLS' : type.ext.toUpperCase());
  return readSeparated(bytes, fit, encoding);
}
