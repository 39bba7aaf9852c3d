import { afterAll, expect, test } from 'vitest';
import { formWith, refusalOf, startTestServer } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { api } = await server.staff('editor');

const send = (lines: string[], query: { set?: string[]; dryRun?: boolean } = {}) =>
  api.call('POST /staff/releases/import', { form: formWith(lines.join('\n'), 'releases.csv'), query });
const on = async (day: string) =>
  (await server.guest.call('GET /releases', { query: { from: day, to: day } })).items;

test('rows match products by model number and closest name, add the rest, and import once', async () => {
  const modelNumbers = ['AB1234-001'];
  await server.product({ modelNumbers, nameKo: '노스필드 트레일 블랙' });
  const closest = await server.product({ modelNumbers, nameKo: '노스필드 코트 화이트' });
  const file = [
    '브랜드,상품명,모델번호,판매처,발매 방식,시작,마감,당첨 발표,링크',
    'Northfield,코트 화이트,ab1234 001,드롭룸,응모,2027-04-01 00:30,11:00,2027-04-02 14:00,https://example.com/a',
    'Larkspur,라크스퍼 러너,ZZ9-1,드롭룸,선착순,2027-03-31T18:00:00Z,,,',
    'Larkspur,라크스퍼 러너 재발매,ZZ9-1,공식몰,온라인,2027-04-01,,,',
    'Larkspur,라크스퍼 러너,ZZ9-1,공식 몰,온라인,2027-04-01,,,',
  ];
  const set = ['category=sneakers'];
  expect(await send(file, { set, dryRun: true })).toMatchObject({ added: 3, unchanged: 1 });
  expect(await on('2027-04-01')).toEqual([]);

  const report = await send(file, { set });
  expect(report).toMatchObject({ added: 3, updated: 0, unchanged: 1, refused: 0 });
  expect(report.notes.join('\n')).toMatch(/Row 2: of 2 products[^]*Row 5 repeats[^]*new to the catalog: 1/);
  const [raffle, firstCome, untimed] = await on('2027-04-01');
  expect(raffle).toMatchObject({
    productId: closest,
    drawType: 'raffle',
    startsAt: '2027-03-31T15:30:00.000Z',
    closesAt: '2027-04-01T02:00:00.000Z',
  });
  expect(firstCome).toMatchObject({
    drawType: 'first_come',
    startsAt: '2027-03-31T18:00:00.000Z',
    product: { name: '라크스퍼 러너' },
  });
  expect(untimed).toMatchObject({ startsAt: null, productId: firstCome?.productId });

  const before = await on('2027-04-01');
  expect(await send(file, { set })).toMatchObject({ added: 0, updated: 0, unchanged: 4 });
  expect(await on('2027-04-01')).toEqual(before);
});

test('a row with an id moves or cancels that release, and its watchers are told', async () => {
  await server.product({ modelNumbers: ['MV-100'] });
  await send([
    'model,store,type,date,time',
    'MV-100,A,online,2027-05-01,10:00',
    'MV-100,B,online,2027-05-01,11:00',
  ]);
  const [first, second] = (await on('2027-05-01')).map(({ id }) => id) as [string, string];
  const watcher = await server.member({ bare: true });
  await watcher.api.call('PUT /releases/:id/alert', { params: { id: first } });
  expect(await send(['id,start,status', `${first},2027-05-02 09:00,`, `${second},,취소`])).toMatchObject({
    added: 0,
    updated: 2,
  });
  await server.sweep('release notices');
  expect(await on('2027-05-02')).toMatchObject([
    { id: first, retailerName: 'A', moved: { day: '2027-05-01' } },
  ]);
  expect(await on('2027-05-01')).toMatchObject([{ id: second, status: 'cancelled' }]);
  expect((await watcher.api.call('GET /notifications', {})).items).toMatchObject([{ kind: 'release_moved' }]);
  expect((await send(['id,status', `${first},draft`, `${second},published`])).refused).toBe(2);
});

test('a bad row is refused with its number and cause, and leaves no product behind', async () => {
  const report = await send([
    'brand,name,model,category,retailer,draw type,start,closes,link',
    'Fernway,Tent One,FW-1,camping,A,raffle,2027-06-01 10:00,2027-06-01 09:00,',
    'Fernway,Tent Two,FW-2,camping,A,raffle,2027-06-01 10:00,,javascript:alert(1)',
    'Fernway,Tent Three,FW-3,camping,A,auction,2027-06-01 10:00,,',
    'Fernway,Tent Four,FW-4,,A,online,2027-06-01 10:00,,',
    'Fernway,Tent Five,FW-5,camping,A,online,2027-02-30 10:00,,',
    'Fernway,Tent Six,FW-6,camping,A,online,2027-06-01 10:00,,',
  ]);
  expect(report.added).toBe(1);
  expect(report.refusals.map(({ row, cause }) => `${row} ${cause}`).join('\n')).toMatch(
    /^2 .*closing time.*\n3 .*http or https.*\n4 .*not one of.*\n5 .*category.*\n6 .*not a date.*$/,
  );
  const tents = server.ctx.db.selectFrom('products').select('nameEn').where('category', '=', 'camping');
  expect(await tents.execute()).toEqual([{ nameEn: 'Tent Six' }]);
  expect(await refusalOf(send(['brand,name', 'Fernway,Tent']))).toMatchObject({ code: 'columns_missing' });
});
