import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { ImportOptions, ImportReport } from '@hanjeong/contract';
import { DATE_ORDERS, formatNumber, IMPORT_LIMITS, TEXT_ENCODINGS } from '@hanjeong/rules';
import { Option } from 'commander';
import type { CommandLine } from '../../platform/module.ts';
import { OperatorError } from '../../platform/operator-error.ts';
import { Refusal } from '../../platform/refusal.ts';
import { photosInZip } from './import-upload.ts';
import { MEGABYTE } from './read-grid.ts';
import { runImport, type Importer } from './run-import.ts';
import type { PackedFile } from './zip.ts';

const LINES_PRINTED = 30;

const cannotRead = (path: string) => (error: NodeJS.ErrnoException) => {
  throw error.code ? new OperatorError(`Cannot read ${path} (${error.code}).`) : error;
};

async function readWithin(path: string, limit: number): Promise<Buffer> {
  if ((await stat(path)).size > limit * MEGABYTE) throw new Refusal('file_too_large', { limit, unit: 'MB' });
  return readFile(path);
}

async function openPhotos(path: string): Promise<PackedFile[]> {
  if (!(await stat(path)).isDirectory())
    return photosInZip(await readWithin(path, IMPORT_LIMITS.photoZipMegabytes));
  const files: PackedFile[] = [];
  for (const name of await readdir(path, { recursive: true })) {
    const facts = await stat(join(path, name));
    if (facts.isFile()) files.push({ name, size: facts.size, read: () => readFile(join(path, name)) });
  }
  return files;
}

function printReport({ dryRun, added, updated, unchanged, refused, refusals, notes, columns }: ImportReport) {
  const read = columns.filter(({ field }) => field).map(({ header, field }) => `${header} → ${field}`);
  const ignored = columns.filter(({ field }) => !field).map(({ header }) => header || '(no header)');
  const some = (lines: string[], total: number) =>
    total > LINES_PRINTED
      ? [...lines.slice(0, LINES_PRINTED), `…and ${total - LINES_PRINTED} more; --json lists them`]
      : lines;
  const lines = [
    `Columns read: ${read.join(', ')}`,
    `Columns ignored: ${ignored.join(', ') || 'none'}`,
    ...some(notes, notes.length),
    ...some(
      refusals.map(({ row, cause }) => `Row ${row} refused: ${cause}`),
      refused,
    ),
    `${dryRun ? 'Dry run, nothing written: ' : ''}${added} added, ${updated} updated, ${unchanged} unchanged, ${refused} refused`,
  ];
  console.log(lines.join('\n'));
}

function showProgress(done: number, total: number) {
  const ending = process.stderr.isTTY && done < total ? '\r' : '\n';
  process.stderr.write(`Writing ${formatNumber(done)} of ${formatNumber(total)}${ending}`);
}

/** Adds `hanjeong import NAME FILE`. */
export function addImportCommand<Field extends string>(
  { importCommand, withStore }: CommandLine,
  name: string,
  importer: Importer<Field>,
): void {
  const collect = (value: string, earlier: string[] = []) => [...earlier, value];
  const command = importCommand
    .command(name)
    .description(`add and update ${name}`)
    .argument('<file>', 'CSV, TSV or XLSX')
    .option('--set <FIELD=VALUE>', 'a value for rows that have none; repeatable', collect)
    .option(
      '--map <FIELD=COLUMN>',
      'read a field from this column, or from none if empty; repeatable',
      collect,
    )
    .addOption(new Option('--date-order <order>', 'how to read dates such as 01/02/24').choices(DATE_ORDERS))
    .addOption(
      new Option('--encoding <name>', 'of a text file that leaves it in doubt').choices(TEXT_ENCODINGS),
    )
    .option('--dry-run', 'report without writing')
    .option('--json', 'print the report as JSON')
    .addHelpText('after', `\nFields: ${Object.keys(importer.fields).join(', ')}`);
  if (importer.takesPhotos)
    command.option('--photos <path>', 'a folder or zip of photos, matched by file name');
  command.action(async (path: string, options: ImportOptions & { photos?: string; json?: boolean }) => {
    const bytes = await readWithin(path, IMPORT_LIMITS.fileMegabytes).catch(cannotRead(path));
    const photos = options.photos ? await openPhotos(options.photos).catch(cannotRead(options.photos)) : [];
    await withStore(async (ctx) => {
      const report = await runImport(ctx, importer, bytes, { ...options, photos, onProgress: showProgress });
      if (options.json) console.log(JSON.stringify(report));
      else printReport(report);
    });
  });
}
