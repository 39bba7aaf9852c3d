import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { refusalOf, startTestServer } from '../../testing/index.ts';
import { addProducts, type NewProduct } from '../index.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const brand = { nameKo: '노스필드', nameEn: 'Northfield' };
const shoe = (nameKo: string, nameEn?: string, more: Partial<NewProduct> = {}): NewProduct => ({
  brand,
  category: 'sneakers',
  nameKo,
  nameEn,
  ...more,
});
const TARGET = '노스필드 덩크 로우 그린 애플';
await addProducts(server.ctx, [
  shoe(TARGET, 'Northfield Dunk Low Green Apple', {
    modelNumbers: ['DD1391-100', 'NF 77'],
    aliases: ['청사과'],
  }),
  shoe('노스필드 덩크 로우 그린 애플 스페셜 박스 2024', 'Northfield Dunk Low Green Apple Special Box 2024'),
  shoe('노스필드 덩크 하이 옐로우', 'Northfield Dunk High Yellow', { modelNumbers: ['DD1391-101'] }),
  shoe('노스필드 덩크 로우 레트로 블랙'),
  shoe('노스필드 코트', undefined, { facts: { colourway: 'Sail/White' } }),
  shoe('노스필드 코트 1 화이트', "Northfield Court 1 Café L'Été"),
  shoe('노스필드 코트 11 화이트', 'Northfield SkyRunner 11'),
  shoe('트레일 990v6 그레이', undefined, { brand: { nameEn: 'New Balance' } }),
]);

const search = (q: string, verbatim?: boolean) =>
  server.guest.call('GET /products', { query: { q, verbatim } });
const names = async (q: string) => (await search(q)).items.map(({ name }) => name);

test.each([
  ['Korean', '덩크 로우 그린 애플'],
  ['English', 'dunk low green apple'],
  ['a mix in another order', 'apple 로우 NORTHFIELD 덩크'],
  ['no spaces', '덩크로우그린애플'],
  ['no spaces in English', 'dunklowgreenapple'],
  ['no spaces and another order', '그린애플덩크로우'],
  ['too many spaces', '덩 크 로 우 애플'],
  ['initials', 'ㄷㅋ ㄹㅇ ㄱㄹ ㅇㅍ'],
  ['a lone last consonant', '그린 애플 덩ㅋ'],
  ['a last syllable not yet closed', '덩크 그린 애프'],
  ['a consonant not yet moved on', '덩크 그린 앺'],
  ['half an English word', 'dunk green app'],
  ['decomposed Hangul', '그린 애플'.normalize('NFD')],
  ['a model number', 'dd1391-100'],
  ['a model number run together', 'DD1391100'],
  ['a model number spaced anyhow', 'dd 13 91 100'],
  ['a full-width model number', 'ＤＤ１３９１－１００'],
  ['its second model number', 'nf77'],
  ["the product's alias", '청사과'],
])('a product is found by %s, uncorrected', async (_, q) => {
  const { items, correctedQuery } = await search(q);
  expect([items[0]?.name, correctedQuery]).toEqual([TARGET, null]);
});

test.each([
  ['덩크 그린 에플', '덩크 그린 애플'],
  ['노수필드 그린에플', '노스필드 그린 애플'],
  ['dnuk green aple', 'dunk green apple'],
  ['덩크 그린 애플 급처', '덩크 그린 애플'],
  ['ejdzm dovmf', '덩크 애플'],
  ['Ejdzm dovmf', '덩크 애플'],
  ['여ㅜㅏ 애플', 'dunk 애플'],
  ['ejdzmappledovmf', '덩크 apple 애플'],
  ['여ㅜㅏㅁㅔㅔㅣㄷ', 'dunk apple'],
  ['ㅇㅇ1391-100', 'dd 1391-100'],
])('%s is corrected to %s, and says so', async (q, corrected) => {
  const { items, correctedQuery } = await search(q);
  expect([items[0]?.name, correctedQuery]).toEqual([TARGET, corrected]);
  expect((await search(q, true)).total).toBe(0);
});

test('whole words rank above parts of words, and numbers match whole', async () => {
  expect((await names('덩크 로우')).at(-1)).toBe('노스필드 덩크 하이 옐로우');
  expect(await names('코트 1')).toEqual(['노스필드 코트 1 화이트']);
  expect((await names('코트 화이트')).at(-1)).toBe('노스필드 코트');
  expect(await names('cafe lete')).toEqual(['노스필드 코트 1 화이트']);
  expect(await names('sky runner')).toEqual(['노스필드 코트 11 화이트']);
});

test('the starter aliases cross languages and nicknames', async () => {
  expect(await names('범고래')).toEqual(['노스필드 덩크 로우 레트로 블랙']);
  expect(await names('dunk black')).toEqual(['노스필드 덩크 로우 레트로 블랙']);
  expect(await names('뉴발 990 회색')).toEqual(['트레일 990v6 그레이']);
});

test('staff see what found nothing, and an alias that they add works at once', async () => {
  const { api } = await server.staff('editor');
  for (const q of ['병아리 신발', '병아리신발']) expect(await names(q)).toEqual([]);
  const [missed] = (await api.call('GET /staff/demand', { query: { kind: 'search' } })).items;
  expect(missed).toMatchObject({ text: '병아리 신발', count: 2 });
  const params = await api.call('POST /staff/aliases', { body: { words: ['하이 옐로우', '병아리 신발'] } });
  expect(await names('병아리신발')).toEqual(['노스필드 덩크 하이 옐로우']);
  await api.call('PUT /staff/aliases/:id', { params, body: { words: ['코트 11', '병아리 신발'] } });
  expect(await names('병아리신발')).toEqual(['노스필드 코트 11 화이트']);
  expect((await api.call('GET /staff/aliases', { query: { q: '병아리' } })).items).toHaveLength(1);
  await api.call('DELETE /staff/aliases/:id', { params });
  expect(await names('병아리신발')).toEqual([]);
  expect(await refusalOf(api.call('POST /staff/aliases', { body: { words: ['&', 'x'] } }))).toMatchObject({
    code: 'invalid_input',
  });
});

test('suggestions offer brands and products for what is typed so far', async () => {
  const { brands, products } = await server.guest.call('GET /search-suggestions', { query: { q: '노슾' } });
  expect(brands).toMatchObject([{ name: '노스필드' }]);
  expect(products).toHaveLength(7);
});

test('any text gets an answer', async () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom(
      '덩크',
      'ㄳ',
      'ㅘ',
      '닭',
      "'",
      ':*',
      '&|!(',
      '\\',
      '%',
      ' ',
      'İ',
      'ŉ',
      '𠀀𠀁',
      '1',
      'hkhk',
      'ㅏㅏ',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 8 }), async (pieces) => {
      expect((await search(pieces.join(''))).total).toBeGreaterThanOrEqual(0);
    }),
    { seed: 3, numRuns: 150 },
  );
  for (const q of ['가'.repeat(200), 'qk '.repeat(66), '노수필드 '.repeat(16)])
    expect((await search(q)).items).toBeDefined();
});
