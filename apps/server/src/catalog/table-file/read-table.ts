import type { ImportOptions } from '@hanjeong/contract';
import { IMPORT_LIMITS, type Bilingual } from '@hanjeong/rules';
import { invalidInput, Refusal } from '../../platform/refusal.ts';
import { BATCH, inTurns } from '../in-turns.ts';
import { FOREIGN_MONEY, labelKey } from './cells.ts';
import { HEADER_SEARCH_ROWS, readGrid, tooManyRows, type Grid } from './read-grid.ts';

export interface FieldSpec {
  label: Bilingual;
  /** Other headers for it, the most telling first. The field's own name and its labels always count. */
  headers?: string[];
  /** Refuses a column whose header names another currency. */
  won?: true;
}

export type Cells<Field extends string> = Partial<Record<Field, string>>;

export interface Table<Field extends string> {
  columns: { header: string; field: Field | null; sample: string }[];
  /** Fields that have a column or a set value. */
  given: Set<Field>;
  hasValues: (field: Field) => boolean;
  /** The next rows, which the table then lets go of. Empty cells, and those that say "none", are left out. */
  takeRows: () => { row: number; cells: Cells<Field>; overflows: boolean }[];
}

const NONE = /^([-–—]+|n\/a|#n\/a|null|없음|미정)$/i;
const NONE_IN_CAPITALS = /^(NA|NaN|None|TBD|TBA)$/;
const HEADER_REMARK =
  /[([]\s*(원|₩|krw|won|필수|선택|required|optional|mm|kst|[ymd]{2,4}[ymd ./-]+)\s*[)\]]|[\s_]krw$/gi;

const tidy = (cell: string) =>
  cell
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize('NFC');

function valueOf(cell = ''): string | undefined {
  const text = tidy(cell);
  if (!text || NONE.test(text) || NONE_IN_CAPITALS.test(text)) return undefined;
  // The two ways in which a spreadsheet is told to keep a cell as text.
  return text.replace(/^="(.*)"$/, '$1').replace(/^'(?='*[=+@-])/, '');
}

const TOTAL = /^((grand |sub ?)?total|sum|총? ?합 ?계|총계|소계):?$/i;

/** With a brand and a category set for the whole file, it would otherwise become a product. */
function isTotalRow(line: string[]): boolean {
  const at = line.findIndex((cell) => cell.trim());
  return (
    TOTAL.test(line[at]?.trim() ?? '') && line.slice(at + 1).every((cell) => /^[\d\s,.₩원-]*$/.test(cell))
  );
}

const headerKey = (header: string) => labelKey(header.normalize('NFC').replace(HEADER_REMARK, ''));

function readAssignments<Field extends string>(option: string, given: string[] = [], fields: Field[]) {
  return new Map(
    given.map((assignment) => {
      const [, name = '', value = ''] = /^([^=]*)=(.*)$/s.exec(assignment) ?? [];
      const field = fields.find((known) => labelKey(known) === labelKey(name));
      if (!field)
        throw invalidInput(option, `"${assignment}" must be one of ${fields.join(', ')}, then = and a value`);
      return [field, tidy(value)];
    }),
  );
}

/** The row with the most known headers; failing that, the first of the widest. */
function findHeader(grid: Grid, known: Set<string>) {
  let found = { index: -1, score: 0 };
  for (const [index, row = []] of grid.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const keys = new Set(row.slice(0, IMPORT_LIMITS.columns).map(headerKey).filter(Boolean));
    const score = [...keys].filter((key) => known.has(key)).length * IMPORT_LIMITS.columns + keys.size;
    if (score > found.score) found = { index, score };
  }
  return found;
}

export async function readTable<Field extends string>(
  bytes: Buffer,
  specs: Record<Field, FieldSpec>,
  options: ImportOptions,
): Promise<Table<Field>> {
  const fields = Object.keys(specs) as Field[];
  const set = readAssignments('set', options.set, fields);
  const map = readAssignments('map', options.map, fields);
  const keysOf = (field: Field) =>
    [field, ...Object.values(specs[field].label), ...(specs[field].headers ?? [])].map(headerKey);
  const known = new Set([...fields.flatMap(keysOf), ...[...map.values()].map(headerKey)]);

  const grid = await readGrid(bytes, (reading) => findHeader(reading, known).score, options.encoding);
  const headerIndex = findHeader(grid, known).index;
  const headers = grid[headerIndex]?.map(tidy);
  if (!headers) throw new Refusal('file_unreadable', { format: null });
  if (headers.findLastIndex(Boolean) >= IMPORT_LIMITS.columns)
    throw new Refusal('file_too_large', { limit: IMPORT_LIMITS.columns, unit: 'columns' });
  const keys = headers.map(headerKey);

  const fieldAt = new Map<number, Field>();
  for (const [field, header] of map) {
    if (!header) continue;
    const index = headers.includes(header) ? headers.indexOf(header) : keys.indexOf(headerKey(header));
    if (index < 0 || fieldAt.has(index))
      throw invalidInput('map', `"${header}" must be one of ${headers.join(', ')}, and be used once`);
    if (specs[field].won && FOREIGN_MONEY.test(header))
      throw new Refusal('column_not_won', { column: header });
    fieldAt.set(index, field);
  }
  for (const field of fields.filter((one) => !map.has(one))) {
    const index = keysOf(field)
      .map((wanted) => keys.findIndex((key, at) => key === wanted && !fieldAt.has(at)))
      .find((at) => at >= 0);
    if (index !== undefined) fieldAt.set(index, field);
  }

  const defaults = Object.fromEntries([...set].filter(([, value]) => value)) as Cells<Field>;
  const lines: { row: number; line: string[] }[] = [];
  await inTurns(grid, (line, index) => {
    const repeatsHeader = () => headers.every((header, at) => header === tidy(line[at] ?? ''));
    if (index > headerIndex && line.some((cell) => cell.trim()) && !repeatsHeader() && !isTotalRow(line))
      lines.push({ row: index + 1, line });
  });
  if (lines.length > IMPORT_LIMITS.rows) throw tooManyRows();
  const cellsOf = (line: string[]) => {
    const cells = { ...defaults };
    for (const [at, field] of fieldAt) {
      const value = valueOf(line[at]);
      if (value) cells[field] = value;
    }
    return cells;
  };

  const firstLines = lines.slice(0, 20).map(({ line }) => line);
  const columns = headers.map((header, at) => ({
    header,
    field: fieldAt.get(at) ?? null,
    sample:
      firstLines
        .map((line) => valueOf(line[at]))
        .find(Boolean)
        ?.slice(0, 80) ?? '',
  }));
  return {
    columns: columns.filter(({ header, sample }) => header || sample),
    given: new Set([...fieldAt.values(), ...(Object.keys(defaults) as Field[])]),
    hasValues(field) {
      const [at = -1] = [...fieldAt].find(([, held]) => held === field) ?? [];
      return field in defaults || (at >= 0 && lines.some(({ line }) => valueOf(line[at])));
    },
    takeRows: () =>
      lines.splice(0, BATCH).map(({ row, line }) => ({
        row,
        cells: cellsOf(line),
        overflows: line.slice(headers.length).some((cell) => cell.trim()),
      })),
  };
}
