import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SIZE_RUNS } from '@hanjeong/rules';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../testing/index.ts';
import { productImporter, runImport } from './index.ts';
import { exportProducts } from './upkeep/export-catalog.ts';

const folder = process.env.REAL_DATA_DIR ?? '';
const read = (name: string) => readFileSync(join(folder, name));

/** Each file's right result assumes an empty store. */
function onEmptyStore(file: string, ...set: string[]) {
  let started: Promise<TestServer> | undefined;
  afterAll(async () => (await started)?.stop());
  const server = () => (started ??= startTestServer());
  return {
    server,
    load: async (bytes = read(file)) => runImport((await server()).ctx, productImporter, bytes, { set }),
    firstTen: async (q: string) =>
      (await (await server()).guest.call('GET /products', { query: { q, limit: 10 } })).items,
  };
}

describe.skipIf(!folder)('sneakers-kr.csv', () => {
  const { server, load, firstTen } = onEmptyStore('sneakers-kr.csv', 'category=sneakers');

  test('imports as 9,318 products of 79 brands, and again as no change', async () => {
    expect(await load()).toMatchObject({ added: 9318, updated: 0, unchanged: 1, refused: 0 });
    expect(await load()).toMatchObject({ added: 0, updated: 0, unchanged: 9319, refused: 0 });
    const { guest, ctx } = await server();
    expect((await guest.call('GET /brands')).total).toBe(79);
    const products = await ctx.db.selectFrom('products').selectAll().execute();
    expect(products.filter(({ releasePrice }) => releasePrice === null)).toHaveLength(675);
    expect(products.some(({ modelNumbers }) => modelNumbers.length === 2)).toBe(true);
    const runs = {
      '(W)': 'women',
      '(GS)': 'youth',
      '(J)': 'youth',
      '(PS)': 'kids',
      '(키즈)': 'kids',
      '(TD)': 'toddler',
    } as const;
    for (const [prefix, run] of Object.entries(runs))
      expect(products.find(({ nameKo }) => nameKo?.startsWith(prefix))?.sizes).toEqual(SIZE_RUNS[run]);
    const { bytes } = await exportProducts(ctx);
    expect(await load(Buffer.from(bytes))).toMatchObject({
      added: 0,
      updated: 0,
      unchanged: 9318,
      refused: 0,
    });
  });

  test('95% of the queries, and 90% of each kind, have their product in the first 10', async () => {
    const kinds = new Map<string, boolean[]>();
    for (const line of read('search-queries.tsv').toString().trim().split(/\r?\n/).slice(1)) {
      const [kind = '', query = '', product] = line.split('\t');
      const hit = (await firstTen(query)).some(({ name }) => name === product);
      if (!hit) console.info(`Missed (${kind}): ${query}`);
      kinds.set(kind, [...(kinds.get(kind) ?? []), hit]);
    }
    const rate = (hits: boolean[]) => hits.filter(Boolean).length / hits.length;
    console.info(
      Array.from(kinds, ([kind, hits]) => `${kind} ${hits.filter(Boolean).length}/${hits.length}`).join(', '),
    );
    expect(rate([...kinds.values()].flat())).toBeGreaterThanOrEqual(0.95);
    for (const [kind, hits] of kinds) expect(rate(hits), kind).toBeGreaterThanOrEqual(0.9);
  });
});

describe.skipIf(!folder)('all-categories-kr.csv', () => {
  const { server, load, firstTen } = onEmptyStore('all-categories-kr.csv');

  test('imports as 1,048 products without release prices, 95% of them found by their English name', async () => {
    expect(await load()).toMatchObject({ added: 1048, updated: 0, refused: 0 });
    expect(await load()).toMatchObject({ added: 0, updated: 0, unchanged: 1154 });
    const products = await (await server()).ctx.db.selectFrom('products').selectAll().execute();
    expect(new Set(products.map(({ category }) => category)).size).toBe(8);
    expect(products.filter(({ releasePrice }) => releasePrice !== null)).toEqual([]);
    let hits = 0;
    for (const { id, nameEn } of products)
      if ((await firstTen(nameEn ?? '')).some((item) => item.id === id)) hits += 1;
    console.info(`By English name: ${hits}/${products.length}`);
    expect(hits / products.length).toBeGreaterThanOrEqual(0.95);
  });
});

describe.skipIf(!folder)('block-sets.csv', () => {
  const { server, load } = onEmptyStore('block-sets.csv', 'brand=LEGO', 'category=blocks');

  test('imports as 6,168 products, and no dollar or pound price is read as won', async () => {
    expect(await load()).toMatchObject({ added: 6168, updated: 0, unchanged: 4, refused: 0 });
    expect(await load()).toMatchObject({ added: 0, updated: 0, unchanged: 6172 });
    const products = await (
      await server()
    ).ctx.db
      .selectFrom('products')
      .select(['releasePrice', 'facts'])
      .execute();
    expect(products.filter(({ releasePrice }) => releasePrice !== null)).toEqual([]);
    expect(products.filter(({ facts }) => facts.pieces === 'NA')).toEqual([]);
    expect(products.filter(({ facts }) => facts.pieces).length).toBeGreaterThan(6000);
  });
});
