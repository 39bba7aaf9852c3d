import { Id } from '@hanjeong/contract';
import {
  FACT_KEYS,
  FACT_NAMES,
  millimetres,
  ONE_SIZE,
  PRODUCT_LIMITS as LIMITS,
  type DateOrder,
  type FactKey,
} from '@hanjeong/rules';
import { brandNamed } from '../brand-book.ts';
import { hasHangul } from '../search/words.ts';
import {
  quoted,
  readCategory,
  readList,
  readModelNumbers,
  readMoment,
  readText,
  readWon,
  RowProblem,
} from '../table-file/cells.ts';
import type { Cells, FieldSpec } from '../table-file/read-table.ts';

const field = (ko: string, en: string, headers = ''): FieldSpec => ({
  label: { ko, en },
  headers: headers.split(', ').filter(Boolean),
});

const FACT_HEADERS: Partial<Record<FactKey, string>> = {
  colourway: 'colorway, colour, color, 컬러, 컬러웨이, 색깔, 대표 색상',
  material: '재질',
  pieces: 'piece count, parts, num parts, 피스, 피스 수, 조각 수',
  theme: 'series, 테마',
  capacity: 'storage, 수용 인원',
};

export const PRODUCT_FIELDS = {
  id: field('상품 ID', 'Product ID'),
  brand: field('브랜드', 'Brand', 'brand name, 브랜드명, 브랜드 이름, maker, manufacturer, 제조사, 메이커'),
  brandKo: field('브랜드 한글명', 'Brand (Korean)', '한글 브랜드, 브랜드 한글, brand name ko'),
  brandEn: field('브랜드 영문명', 'Brand (English)', '영문 브랜드, 브랜드 영문, brand name en'),
  name: field(
    '상품명',
    'Name',
    'product name, 제품명, 상품 이름, 제품 이름, 품명, 이름, item name, set name, title, product, 상품',
  ),
  nameKo: field(
    '한글명',
    'Korean name',
    '한글 상품명, 상품명 한글, 국문명, 한글 이름, name korean, name kr, translated name',
  ),
  nameEn: field(
    '영문명',
    'English name',
    '영문 상품명, 상품명 영문, 영어명, 영문 이름, 영어 이름, name english',
  ),
  modelNumber: field(
    '모델번호',
    'Model number',
    'model numbers, model no, model code, style code, style number, style id, 스타일 코드, 품번, item number, item no, set number, set num, 제품 번호, 제품 코드, 상품 코드, product code, sku, 모델 코드, model, 모델, 모델명',
  ),
  category: field('카테고리', 'Category', '분류, 상품 분류, 종류, 대분류'),
  releasePrice: {
    ...field(
      '발매가',
      'Release price',
      '발매 가격, 출시가, 출시 가격, retail price, 정가, 소비자가, retail, msrp',
    ),
    won: true,
  },
  currency: field('통화', 'Currency', '화폐'),
  releaseDate: field(
    '발매일',
    'Release date',
    '발매 일자, 발매 날짜, 출시일, 출시 일자, released, release day, launch date',
  ),
  sizes: field('사이즈', 'Sizes', 'size, size run, 사이즈 목록, 치수'),
  aliases: field('별칭', 'Aliases', 'alias, nickname, 별명, 검색어, keywords'),
  collaborators: field('협업 브랜드', 'Collaborators', 'collaboration, collab, 협업, 콜라보'),
  photos: field('사진', 'Photos', 'photo, images, image, image file, 이미지, 사진 파일, 이미지 파일'),
  ...(Object.fromEntries(
    FACT_KEYS.map((key) => [key, field(FACT_NAMES[key].ko, FACT_NAMES[key].en, FACT_HEADERS[key])]),
  ) as Record<FactKey, FieldSpec>),
} satisfies Record<string, FieldSpec>;
export type ProductField = keyof typeof PRODUCT_FIELDS;

const optional = <T>(cell: string | undefined, read: (cell: string) => T) =>
  cell === undefined ? undefined : read(cell);

/** A lone `name` is Korean if it has Hangul, or if the row has another English name. */
export function readNames(cells: Cells<'name' | 'nameKo' | 'nameEn'>, maxLength: number) {
  const [name, ko, en] = [cells.name, cells.nameKo, cells.nameEn].map(
    (cell) => cell && readText(cell, maxLength),
  );
  const isKorean = !!name && (hasHangul(name) || (!!en && !ko && en !== name));
  return { nameKo: ko ?? (isKorean ? name : undefined), nameEn: en ?? (isKorean ? undefined : name) };
}

/** A list, or a range in mm such as `220-300`. A slash is kept in `1/6` and `S/M`. */
function readSizes(cell: string): string[] {
  const [from = 0, to = 0] = /^(\d{2,3}) ?[-~] ?(\d{3}) ?(?:mm)?$/.exec(cell)?.slice(1).map(Number) ?? [];
  if (from >= 70 && to > from && to <= 400) return millimetres(from, to);
  if (/^(one ?size|free|os|프리|단일|원 ?사이즈)$/i.test(cell)) return [ONE_SIZE];
  const isRun =
    /^\d{3}([\s/]+\d{3})+$/.test(cell) ||
    /^[^\s/,;]+( ?\/ ?[^\s/,;]+){2,}$/.test(cell) ||
    /^(\d?X*[SML] )+\d?X*[SML]$/.test(cell);
  const sizes = readList(cell, isRun ? /[\s/]+/ : /[,;]/, LIMITS.sizes, LIMITS.size);
  if (sizes.length > 0) return sizes;
  throw new RowProblem(`${quoted(cell)}: 사이즈가 없어요`, `${quoted(cell)} names no size`);
}

/** What one row says of a product. What it leaves out is undefined. */
export function readProductRow(cells: Cells<ProductField>, dateOrder?: DateOrder) {
  const { currency, releasePrice } = cells;
  if (releasePrice && currency && !/^(krw|won|원|원화|₩)$/i.test(currency))
    throw new RowProblem(
      `${quoted(currency)}: 원화가 아니에요. 환율은 적용하지 않아요`,
      `The currency ${quoted(currency)} is not won, and prices are never converted`,
    );
  const brand = readNames(
    { name: cells.brand, nameKo: cells.brandKo, nameEn: cells.brandEn },
    LIMITS.brandName,
  );
  const facts: Record<string, string> = {};
  for (const key of FACT_KEYS) if (cells[key]) facts[key] = readText(cells[key], LIMITS.fact);
  return {
    // Another system's row numbers often sit under the same header.
    id: optional(cells.id, (cell) => Id.safeParse(cell.toLowerCase()).data),
    brand: (brand.nameKo ?? brand.nameEn) ? brand : undefined,
    ...readNames(cells, LIMITS.name),
    modelNumbers: optional(cells.modelNumber, readModelNumbers),
    category: optional(cells.category, readCategory),
    releasePrice: optional(releasePrice, readWon),
    releaseDate: optional(cells.releaseDate, (cell) => readMoment(cell, dateOrder).day),
    sizes: optional(cells.sizes, readSizes),
    aliases: optional(cells.aliases, (cell) => readList(cell, /[,;]/, LIMITS.aliases, LIMITS.alias)),
    collaborators: optional(cells.collaborators, (cell) =>
      readList(cell, /[,;]/, LIMITS.collaborators, LIMITS.brandName).map(brandNamed),
    ),
    photos: optional(cells.photos, (cell) => readList(cell, /[,;]/, LIMITS.photos, 2000)),
    facts,
  };
}

export type ProductRow = ReturnType<typeof readProductRow>;
