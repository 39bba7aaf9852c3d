export const PRODUCT_SORTS = ['popular', 'lowest_ask', 'highest_bid', 'newest'] as const;
export type ProductSort = (typeof PRODUCT_SORTS)[number];

export const MAX_QUERY_LENGTH = 200;
export const MAX_REQUEST_LENGTH = 200;

export const PRODUCT_LIMITS = {
  name: 200,
  brandName: 80,
  modelNumber: 80,
  modelNumbers: 10,
  alias: 60,
  aliases: 20,
  collaborators: 5,
  size: 40,
  sizes: 100,
  fact: 200,
  photos: 10,
  releasePrice: 1_000_000_000,
} as const;

export const IMPORT_LIMITS = {
  rows: 300_000,
  columns: 200,
  fileMegabytes: 100,
  unzippedMegabytes: 400,
  photoZipMegabytes: 200,
  photoMegabytes: 30,
} as const;

/** The order of year, month and day in a file's dates. */
export const DATE_ORDERS = ['ymd', 'mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const TEXT_ENCODINGS = ['utf-8', 'cp949', 'windows-1252', 'utf-16'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];
