import { formatNumber } from '../prices.ts';
import { refusalKind } from './kind.ts';

export const catalogRefusals = {
  file_too_large: refusalKind<{ limit: number; unit: 'MB' | 'MB unzipped' | 'rows' | 'columns' }>(
    413,
    ({ limit, unit }) =>
      `파일은 ${formatNumber(limit)}${{ MB: 'MB', 'MB unzipped': 'MB(압축 해제 기준)', rows: '행', columns: '열' }[unit]}까지 읽을 수 있어요. 나누어 올려 주세요.`,
    ({ limit, unit }) => `A file can have at most ${formatNumber(limit)} ${unit}. Split it.`,
  ),
  file_unreadable: refusalKind<{ format: string | null }>(
    422,
    ({ format }) =>
      `${format ? `${format} 파일은 읽을 수 없어요.` : '파일이 비었거나 손상되었어요.'} CSV, TSV, XLSX로 저장해 주세요.`,
    ({ format }) =>
      `${format ? `${format} files are not read.` : 'The file is empty or damaged.'} Save it as CSV, TSV or XLSX.`,
  ),
  file_encoding: refusalKind<{ line: number }>(
    422,
    ({ line }) =>
      `${line}번째 줄의 글자가 어떤 인코딩인지 확실하지 않아요. 인코딩을 고르거나(한국어 엑셀은 cp949, 영문 엑셀은 windows-1252) UTF-8 또는 XLSX로 저장해 주세요.`,
    ({ line }) =>
      `The encoding of the text in line ${line} is in doubt. Choose one (--encoding cp949 from Korean Excel, windows-1252 from Western Excel), or save the file as UTF-8 or XLSX.`,
  ),
  file_quote_open: refusalKind<{ row: number }>(
    422,
    ({ row }) => `${row}행의 따옴표가 닫히지 않아 그 뒤를 읽을 수 없어요.`,
    ({ row }) => `A quotation mark in row ${row} is never closed, so the rows after it cannot be read.`,
  ),
  columns_missing: refusalKind<{ fields: string[]; headers: string[] }>(
    422,
    ({ fields, headers }) =>
      `${fields.join(', ')} 열을 찾지 못했어요. 열을 지정하거나 값을 채워 주세요. 파일의 열: ${headers.join(', ')}`,
    ({ fields, headers }) =>
      `No column holds ${fields.join(', ')}. Name one with --map FIELD=COLUMN, or give a value with --set FIELD=VALUE. The file has: ${headers.join(', ')}`,
  ),
  column_not_won: refusalKind<{ column: string }>(
    422,
    ({ column }) => `'${column}' 열은 원화가 아니에요. 환율은 적용하지 않아요.`,
    ({ column }) => `The column "${column}" is not in won, and prices are never converted.`,
  ),
  photos_unreadable: refusalKind(
    422,
    '사진 폴더나 ZIP 파일을 열 수 없어요.',
    'The photos are not a readable folder or zip.',
  ),
  catalog_changed: refusalKind(
    409,
    '파일을 읽는 동안 카탈로그가 바뀌어 아무것도 반영하지 않았어요. 다시 실행해 주세요.',
    'The catalog changed while the file was being read, so nothing was imported. Run it again.',
  ),
  size_in_use: refusalKind<{ sizes: string[] }>(
    409,
    ({ sizes }) => `입찰이나 보관 상품이 있는 사이즈는 뺄 수 없어요: ${sizes.join(', ')}`,
    ({ sizes }) => `Sizes with open orders or stored units cannot be removed: ${sizes.join(', ')}`,
  ),
  product_exists: refusalKind<{ productId: string }>(
    409,
    '브랜드, 이름, 모델번호가 같은 상품이 이미 있어요.',
    'A product with this brand, name and model number already exists.',
  ),
  brand_exists: refusalKind(
    409,
    '같은 이름의 브랜드가 이미 있어요.',
    'A brand with this name already exists.',
  ),
  brand_in_use: refusalKind(
    409,
    '판매 중인 상품이 있는 브랜드는 숨길 수 없어요.',
    'A brand with products on sale cannot be archived.',
  ),
};
