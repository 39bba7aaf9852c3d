import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { ImportOptions } from '@hanjeong/contract';
import { IMPORT_LIMITS, SIZE_RUNS } from '@hanjeong/rules';
import { HANJEONG } from '@hanjeong/testing';
import iconv from 'iconv-lite';
import { sql } from 'kysely';
import papa from 'papaparse';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import writeXlsx from 'write-excel-file/node';
import { formWith, refusalOf, scratchStore, startTestServer } from '../../testing/index.ts';
import { zipOf } from '../../testing/zip.ts';
import { productImporter, runImport } from '../index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { api } = await server.staff('editor');

function upload(file: Uint8Array | string, query: ImportOptions = {}, photos?: Buffer) {
  const form = formWith(file);
  if (photos) form.append('photos', new Blob([photos as BlobPart]), 'photos.zip');
  return api.call('POST /staff/products/import', { form, query });
}
const find = async (q: string) => (await api.call('GET /staff/products', { query: { q } })).items;
const picture = (background: string) =>
  sharp({ create: { width: 40, height: 40, channels: 3, background } })
    .png()
    .toBuffer();

describe('a file that leaves its encoding in doubt', () => {
  const saved = (name: string, encoding: string) =>
    iconv.encode(`brand,name,category\nHalden,${name},goods`, encoding);

  test.each([
    ['Men’s Tote', 'windows-1252'],
    ['Café Mug', 'windows-1252'],
    ['ÀÉ Cap', 'windows-1252'],
    ['Tote 똠', 'cp949'],
    ['Mug 컵', 'cp949'],
  ] as const)('is refused, and read once that is given: %s in %s', async (name, encoding) => {
    const file = saved(name, encoding);
    expect(await refusalOf(upload(file, { dryRun: true }))).toMatchObject({ code: 'file_encoding', line: 2 });
    expect((await upload(file, { dryRun: true, encoding })).columns[1]?.sample).toBe(name);
  });

  test('is refused in another language’s encoding, in two at once, or in one that does not fit', async () => {
    const mixed = Buffer.concat([
      saved('할덴 러너', 'utf8'),
      iconv.encode('\nHalden,할덴 후드,goods', 'cp949'),
    ]);
    const refusals = [
      await refusalOf(upload(saved('空军一号低帮白色运动鞋男女同款经典休闲板鞋', 'gbk'))),
      await refusalOf(upload(mixed)),
      await refusalOf(upload(saved('Café Mug', 'windows-1252'), { encoding: 'cp949' })),
    ];
    expect(refusals).toMatchObject([2, 3, 2].map((line) => ({ code: 'file_encoding', line })));
  });
});

describe('one sample, however it is saved', () => {
  const header = ['브랜드', '상품명', '모델번호', '카테고리', '발매가', '발매일', '비고'];
  const rows = [
    ['Halden', '(W) 할덴 러너, "똠방" 그린', 'HD-100/HD-101', 'sneakers', '139000', '2023-06-15', '재입고'],
    ['Halden', '할덴 x 모루 후드', '', 'apparel', '', '', ''],
    ['모루', '모루 캠프 체어', '00731', 'camping', '89500', '2024-01-02', ''],
  ];
  const csv = (table: string[][], delimiter = ',') => papa.unparse(table, { delimiter });
  const plain = csv([header, ...rows]);
  const respelled = (changes: Record<string, string>) =>
    csv([header, ...rows.map((row) => row.map((cell) => changes[cell] ?? cell))]);
  const workbook = () => {
    const typed = (cell: string) =>
      /^[1-9]\d+$/.test(cell) ? Number(cell) : /^\d{4}-/.test(cell) ? new Date(cell) : cell || null;
    const sheets = [
      { sheet: '안내', data: [['다음 시트를 보세요']] },
      {
        sheet: '상품',
        data: [['상품 목록'], [], header, ...rows.map((row) => row.map(typed))],
        dateFormat: 'yyyy/mm/dd',
      },
    ];
    return writeXlsx(sheets).toBuffer();
  };
  const forms: Record<string, () => Uint8Array | string | Promise<Uint8Array>> = {
    'UTF-8 with a mark': () => `\ufeff${plain}`,
    CP949: () => iconv.encode(plain, 'cp949'),
    'UTF-16 tabs, as Excel saves': () =>
      iconv.encode(csv([header, ...rows], '\t'), 'utf16le', { addBOM: true }),
    'UTF-16 big-endian': () => iconv.encode(plain, 'utf16be', { addBOM: true }),
    'decomposed Hangul': () => plain.normalize('NFD'),
    semicolons: () => `sep=;\n${csv([header, ...rows], ';')}`,
    bars: () => csv([header, ...rows], '|'),
    'old Mac line ends': () => plain.replaceAll('\r\n', '\r'),
    'a title and empty rows': () =>
      `상품 목록, 2027년\n\n,,,\n${plain.replaceAll('\r\n', '\n\n,,,,,,\n')}\n\n`,
    'a row of totals': () => `${plain}\r\n,합계,,,"228,500원",,`,
    'English headers in another order': () =>
      csv(
        [
          [
            'BRAND',
            'Product Name',
            'model_number',
            'Category',
            'Release Price (KRW)',
            'release date',
            'Note',
          ],
          ...rows,
        ].map((row) => row.toReversed()),
      ),
    'stray spaces': () =>
      csv([header, ...rows].map((row) => row.map((cell) => ` ${cell.replace(' ', '  ')}\u00a0`))),
    'Korean spellings': () =>
      respelled({
        '139000': '139,000원',
        '89500': '₩89,500',
        '2023-06-15': '2023.6.15',
        '2024-01-02': '2024/01/02',
        '': '-',
        sneakers: '신발',
        apparel: '의류',
      }),
    'XLSX with a cover sheet': workbook,
  };

  test('a dry run writes nothing, and the import then gives the products', async () => {
    expect(await upload(plain, { dryRun: true })).toMatchObject({ dryRun: true, added: 3 });
    expect(await find('')).toEqual([]);
    const report = await upload(plain);
    expect(report).toMatchObject({ added: 3, updated: 0, unchanged: 0, refused: 0 });
    expect(report.columns.filter(({ field }) => !field)).toEqual([
      { header: '비고', field: null, sample: '재입고' },
    ]);
    expect((await find('')).toReversed()).toMatchObject([
      {
        nameKo: rows[0]?.[1],
        modelNumbers: ['HD-100', 'HD-101'],
        releasePrice: 139_000,
        releaseDate: '2023-06-15',
        sizes: SIZE_RUNS.women,
      },
      {
        collaborators: [{ name: '모루' }],
        modelNumbers: [],
        releasePrice: null,
        releaseDate: null,
        sizes: SIZE_RUNS.letters,
      },
      { brand: { nameKo: '모루' }, modelNumbers: ['00731'], releasePrice: 89_500, sizes: ['ONE SIZE'] },
    ]);
  });

  test.each(Object.entries(forms))('%s', async (_, save) => {
    const expected = await find('');
    // Blanked first, so that a cell that is skipped shows as well as one that is misread.
    await server.ctx.db
      .updateTable('products')
      .set({ releasePrice: null, releaseDate: null, category: 'goods' })
      .execute();
    expect(await upload(await save())).toMatchObject({ added: 0, updated: 3, refused: 0 });
    expect(await find('')).toEqual(expected);
    expect(await upload(await save())).toMatchObject({ added: 0, updated: 0, unchanged: 3 });
  });
});

test('a partial file changes what it has and blanks nothing', async () => {
  await upload(
    'brand,name,model,category,release price,sizes,colour\nOrrin,Orrin Trail,OT-1,sneakers,120000,250-260,Moss',
  );
  expect(
    await upload('brand,name,release date,release price\nORRIN,orrin  trail,2025-03-01,-'),
  ).toMatchObject({ updated: 1 });
  expect(await find('orrin')).toMatchObject([
    {
      nameEn: 'Orrin Trail',
      modelNumbers: ['OT-1'],
      releasePrice: 120_000,
      releaseDate: '2025-03-01',
      sizes: ['250', '255', '260'],
      facts: { colourway: 'Moss' },
    },
  ]);
  await upload('brand,name,model,category\nOrrin,Orrin Trail,OT-2,sneakers');
  expect((await upload('brand,name,release price\nOrrin,Orrin Trail,99000')).refusals[0]?.cause).toMatch(
    'Several products',
  );
});

test('a refused row is named with its cause, and the others go in', async () => {
  const { added, refusals } = await upload(
    [
      'brand,name,category,release price,release date',
      'Pell,Pell Good,goods,15000,',
      '',
      'Pell,Pell Dollars,goods,$160,',
      'Pell,Pell Date,goods,,01/02/2024',
      'Pell,Pell Kind,furniture,,',
      'Pell,,goods,,',
      'Pell,Pell Comma,goods,139,000,2024-01-02',
      `Pell,${'long '.repeat(50)},goods,,`,
    ].join('\n'),
  );
  expect(added).toBe(1);
  expect(refusals.map(({ row, cause }) => `${row} ${cause}`)).toEqual(
    [
      /^4 .*not look like won/,
      /^5 .*ambiguous/,
      /^6 .*not one of sneakers/,
      /^7 .*needs a name/,
      /^8 .*more cells/,
      /^9 .*over 200/,
    ].map((pattern): unknown => expect.stringMatching(pattern)),
  );
});

test('columns can be mapped and values set, and a preview says what is missing', async () => {
  const file = 'Thing,Cost,USD\nQuill Mug,21000,15';
  expect(await refusalOf(upload(file))).toMatchObject({ code: 'columns_missing', fields: ['name', 'brand'] });
  expect(await upload(file, { dryRun: true })).toMatchObject({ missingFields: ['name', 'brand'] });
  const set = ['brand=Quill', 'category=goods'];
  expect(await refusalOf(upload(file, { set, map: ['name=Thing', 'releasePrice=USD'] }))).toMatchObject({
    code: 'column_not_won',
  });
  expect(await refusalOf(upload(file, { set: ['flavour=x'] }))).toMatchObject({ code: 'invalid_input' });
  await upload(file, { set, map: ['name=thing', 'releasePrice=Cost'] });
  expect(await find('quill')).toMatchObject([
    { nameEn: 'Quill Mug', releasePrice: 21_000, category: 'goods' },
  ]);
});

test('files that cannot be read are refused with the reason', async () => {
  const codeOf = async (file: Uint8Array | string) => (await refusalOf(upload(file))).code;
  expect(await codeOf('')).toBe('file_unreadable');
  expect(await refusalOf(upload(await picture('red')))).toMatchObject({
    code: 'file_unreadable',
    format: 'PNG',
  });
  expect(await codeOf((await writeXlsx([['name']]).toBuffer()).subarray(0, 600))).toBe('file_unreadable');
  expect(await refusalOf(upload('brand,name\nA,"open\nB,next'))).toMatchObject({
    code: 'file_quote_open',
    row: 2,
  });
  expect(await refusalOf(upload(`brand,name\n${'a,b\n'.repeat(IMPORT_LIMITS.rows + 100)}`))).toMatchObject({
    code: 'file_too_large',
    unit: 'rows',
  });
  const swollen = zipOf([{ name: 'xl/workbook.xml', bytes: Buffer.from('x'), statedSize: 2 ** 31 }]);
  expect(await refusalOf(upload(swollen))).toMatchObject({ code: 'file_too_large', unit: 'MB unzipped' });
  expect(await refusalOf(upload('brand,name\nA,B', {}, Buffer.from('not a zip')))).toMatchObject({
    code: 'photos_unreadable',
  });
});

test('an import that fails partway leaves nothing', async () => {
  const { db } = server.ctx;
  await sql`alter table products add constraint fails check (name_en <> 'Brittle 2400')`.execute(db);
  const file = `brand,name,category\n${Array.from({ length: 2500 }, (_, index) => `Brittle,Brittle ${index},goods`).join('\n')}`;
  await expect(runImport(server.ctx, productImporter, Buffer.from(file))).rejects.toThrow('fails');
  await sql`alter table products drop constraint fails`.execute(db);
  expect(await db.selectFrom('brands').select('id').where('nameEn', '=', 'Brittle').execute()).toEqual([]);
});

test('photos come from a zip by file name, once, and no URL is fetched', async () => {
  const file = `brand,name,model,category,photos\nSorrel,소렐 텐트,ST-1,camping,\nSorrel,소렐 랜턴,,camping,\nSorrel,소렐 컵,,camping,cup.png;${server.url}/cup-2.png`;
  const zip = zipOf([
    { name: 'shots/st1_2.png', bytes: await picture('blue') },
    { name: 'shots/ST-1.png', bytes: await picture('red') },
    { name: iconv.encode('소렐 랜턴.png', 'cp949'), bytes: await picture('green') },
    { name: 'cup.png', bytes: await picture('white') },
    { name: 'ST-1_3.jpg', bytes: Buffer.from('not a photo') },
    { name: 'stray.png', bytes: await picture('black') },
  ]);
  const { notes } = await upload(file, {}, zip);
  expect(notes.join('\n')).toMatch(
    /never fetched[^]*stray.png skipped[^]*ST-1_3.jpg skipped[^]*New photos: 4/,
  );
  const products = (await find('sorrel')).toReversed();
  expect(products.map(({ imageUrls }) => imageUrls.length)).toEqual([2, 1, 1]);
  const served = await fetch(server.url + (products[0]?.imageUrls[0] ?? ''));
  expect(served.headers.get('cache-control')).toMatch('public');
  expect((await sharp(Buffer.from(await served.arrayBuffer())).stats()).dominant.r).toBeGreaterThan(200);
  expect(await upload(file, {}, zip)).toMatchObject({ updated: 0, unchanged: 3 });
});

test('the export imports again unchanged, and a formula stays text', async () => {
  await server.product({
    nameKo: '=SUM(A1)',
    nameEn: "'=x",
    modelNumbers: ['AB/CDE'],
    sizes: ['220-230'],
    aliases: ['a, b'],
    releasePrice: 3000,
  });
  await server.product({ nameKo: '프리 캡', nameEn: 'NA', sizes: ['Free'], facts: { edition: '-' } });
  const before = await server.ctx.db.selectFrom('products').selectAll().orderBy('id').execute();
  const file = new Uint8Array(await api.download('GET /staff/products/export'));
  expect(Buffer.from(file).toString()).toContain(`"'=SUM(A1)"`);
  expect(await upload(file)).toMatchObject({ added: 0, updated: 0, unchanged: before.length, refused: 0 });

  const brands = Buffer.from(await api.download('GET /staff/brands/export')).toString();
  const importBrands = (text: string) => api.call('POST /staff/brands/import', { form: formWith(text) });
  expect(await importBrands(brands)).toMatchObject({ added: 0, updated: 0, refused: 0 });
  expect(await importBrands(brands.replace(',,Quill', ',퀼,Quill'))).toMatchObject({ updated: 1 });
  expect(await find('퀼')).toMatchObject([{ nameEn: 'Quill Mug' }]);
});

test('the command imports with a folder of photos, and exits 1 on a file that it cannot read', async () => {
  const [store, folder] = [await scratchStore(), await mkdtemp(join(tmpdir(), 'hanjeong-import-'))];
  await mkdir(join(folder, 'photos'));
  await writeFile(join(folder, 'photos', 'TB-1.png'), await picture('red'));
  await writeFile(join(folder, 'sets.csv'), 'Item_Number,Name,USD_MSRP\nTB-1,Harbour,59.99\nTB-2,,9.99\n');
  const run = (...given: string[]) =>
    promisify(execFile)(process.execPath, [HANJEONG, 'import', 'products', ...given], {
      env: { ...process.env, DATABASE_URL: '', ...store.settings },
    });
  try {
    const { stdout, stderr } = await run(
      join(folder, 'sets.csv'),
      '--set',
      'brand=Tinbrick',
      '--set',
      'category=blocks',
      '--photos',
      join(folder, 'photos'),
    );
    expect(stdout).toMatch(
      /ignored: USD_MSRP\nNew photos: 1\nRow 3 refused: .*\n1 added, 0 updated, 0 unchanged, 1 refused/,
    );
    expect(stderr).toMatch('Writing 1 of 1');
    await expect(run(join(folder, 'absent.csv'))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot read/) as unknown,
    });
  } finally {
    await store.remove();
    await rm(folder, { recursive: true });
  }
});
