import { Id } from '@hanjeong/contract';
import { isWebLink, kstDay, MAX_RETAILER_NAME, type DateOrder } from '@hanjeong/rules';
import {
  choiceReader,
  PRODUCT_FIELDS,
  quoted,
  readMoment,
  readProductRow,
  readText,
  RowProblem,
  type Cells,
  type FieldSpec,
} from '../../catalog/index.ts';

const field = (ko: string, en: string, headers = ''): FieldSpec => ({
  label: { ko, en },
  headers: headers.split(', ').filter(Boolean),
});

const { brand, name, nameKo, nameEn, modelNumber, category, releasePrice, currency, sizes } = PRODUCT_FIELDS;

export const RELEASE_FIELDS = {
  id: field('발매 ID', 'Release ID'),
  productId: PRODUCT_FIELDS.id,
  ...{ brand, name, nameKo, nameEn, modelNumber, category, releasePrice, currency, sizes },
  retailerName: field('판매처', 'Retailer', '발매처, 응모처, 매장, 스토어, store, shop'),
  drawType: field('발매 방식', 'Draw type', '방식, 판매 방식, 응모 방식, 유형, type, method'),
  day: field('발매일', 'Day', '날짜, 일자, 발매 일자, date, release date'),
  startsAt: field(
    '시작',
    'Start',
    '시작 일시, 시작 시각, 시작 시간, 응모 시작, 발매 일시, 발매 시간, 시간, starts, start time, opens, time',
  ),
  closesAt: field(
    '마감',
    'Closes',
    '마감 일시, 마감 시각, 마감 시간, 응모 마감, 종료, closing, end, ends, end time, deadline',
  ),
  resultsAt: field('당첨 발표', 'Results', '발표, 발표 일시, 당첨자 발표, 결과 발표, result, result time'),
  url: field('링크', 'Link', '주소, 응모 링크, 판매처 링크, retailer link'),
  status: field('상태', 'Status'),
} satisfies Record<string, FieldSpec>;
export type ReleaseField = keyof typeof RELEASE_FIELDS;

const readDrawType = choiceReader({
  first_come: ['선착순', '선착', '선착순 판매', '현장 선착순', 'fcfs', 'first come first served'],
  raffle: ['응모', '추첨', '래플', '드로우', '온라인 응모', 'draw', 'the draw', 'lottery'],
  online: ['온라인', '온라인 판매', '온라인 발매', 'web'],
});

const readStatus = choiceReader({
  published: ['공개', '게시'],
  draft: ['초안', '비공개'],
  cancelled: ['취소', '취소됨', 'canceled'],
});

const TIME_ALONE = /^(오전|오후)?\s*\d{1,2}(:\d\d|시)/;

const optional = <T>(cell: string | undefined, read: (cell: string) => T) =>
  cell === undefined ? undefined : read(cell);

function readLink(cell: string): string {
  if (isWebLink(cell)) return cell;
  throw new RowProblem(
    `${quoted(cell)}: http나 https 링크가 아니에요`,
    `${quoted(cell)} is not an http or https link`,
  );
}

function readTimes(cells: Cells<ReleaseField>, order?: DateOrder) {
  const dated = optional(cells.day, (cell) => readMoment(cell, order));
  // A time alone belongs to the release's day.
  const read = (cell: string, day?: string) =>
    readMoment(day && TIME_ALONE.test(cell) ? `${day} ${cell}` : cell, order);
  const opening = optional(cells.startsAt, (cell) => read(cell, dated?.day)) ?? dated;
  const start = opening && { day: opening.at ? kstDay(opening.at) : opening.day, startsAt: opening.at };
  const later = (cell: string) => {
    const { at } = read(cell, start?.day);
    if (at) return at;
    throw new RowProblem(`${quoted(cell)}: 시각도 필요해요`, `${quoted(cell)} needs a time of day`);
  };
  return { start, closesAt: optional(cells.closesAt, later), resultsAt: optional(cells.resultsAt, later) };
}

/** What one row says of a release. What it leaves out is undefined. */
export function readReleaseRow(cells: Cells<ReleaseField>, order?: DateOrder) {
  return {
    id: optional(cells.id, (cell) => Id.safeParse(cell.toLowerCase()).data),
    product: readProductRow({ ...cells, id: cells.productId }, order),
    retailerName: optional(cells.retailerName, (cell) => readText(cell, MAX_RETAILER_NAME)),
    drawType: optional(cells.drawType, readDrawType),
    ...readTimes(cells, order),
    url: optional(cells.url, readLink),
    status: optional(cells.status, readStatus),
  };
}

export type ImportedRelease = ReturnType<typeof readReleaseRow>;

export const lacks = (what: 'product' | 'release', missing: ReleaseField): RowProblem =>
  new RowProblem(
    `새 ${what === 'product' ? '상품' : '발매'}에는 ${RELEASE_FIELDS[missing].label.ko} 값이 필요해요`,
    `A new ${what} needs a value for ${missing}. Add a column, or --set ${missing}=…`,
  );
