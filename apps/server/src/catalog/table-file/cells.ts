import {
  CATEGORIES,
  CATEGORY_NAMES,
  DATE_ORDERS,
  PRODUCT_LIMITS,
  visibleLength,
  type Bilingual,
  type Category,
  type DateOrder,
} from '@hanjeong/rules';
import { Day } from '@hanjeong/contract';

/** Why one row of a file is refused. The other rows go on. */
export class RowProblem extends Error {
  readonly wording: Bilingual;

  constructor(ko: string, en: string) {
    super(en);
    this.wording = { ko, en };
  }
}

export const quoted = (cell: string): string => `"${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}"`;

/** Headers and choices are the same whatever their case, spacing and punctuation. */
export const labelKey = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}$€£¥]/gu, '');

export function readText(cell: string, maxLength: number): string {
  if (cell.length <= maxLength || (cell.length < maxLength * 16 && visibleLength(cell) <= maxLength))
    return cell;
  throw new RowProblem(
    `${quoted(cell)}: ${maxLength}자를 넘어요`,
    `${quoted(cell)} is over ${maxLength} characters`,
  );
}

/** Makes a reader for a cell that holds one of some choices, each with its spellings. */
export function choiceReader<Choice extends string>(spellings: Record<Choice, string[]>) {
  const choices = Object.keys(spellings) as Choice[];
  const byKey = new Map(
    choices.flatMap((choice) => [choice, ...spellings[choice]].map((word) => [labelKey(word), choice])),
  );
  return (cell: string): Choice => {
    const choice = byKey.get(labelKey(cell));
    if (choice) return choice;
    const known = choices.join(', ');
    throw new RowProblem(
      `${quoted(cell)}: ${known} 중 하나여야 해요`,
      `${quoted(cell)} is not one of ${known}`,
    );
  };
}

const CATEGORY_WORDS: Record<Category, string> = {
  sneakers: 'sneaker shoes shoe footwear 신발 운동화 슈즈',
  apparel: 'clothing clothes 옷 상의 하의 아우터',
  accessories: 'accessory bags watches 액세서리 악세서리 악세사리 잡화 가방 시계 지갑',
  console: 'gameconsole gameconsoles tech electronics 콘솔 게임 테크 전자기기',
  blocks: 'block blockset bricks lego 블럭 레고',
  figure: 'arttoy toys 피겨 아트토이 토이',
  camping: 'campinggear outdoor 캠핑용품 아웃도어',
  goods: 'merchandise merch 브랜드굿즈 라이프 리빙',
};

export const readCategory = choiceReader(
  Object.fromEntries(
    CATEGORIES.map((category) => [
      category,
      [...Object.values(CATEGORY_NAMES[category]), ...CATEGORY_WORDS[category].split(' ')],
    ]),
  ) as Record<Category, string[]>,
);

export const FOREIGN_MONEY =
  /[$€£¥￥円元]|달러|유로|엔화|파운드|(?<![a-z])(usd|eur|gbp|jpy|cny|cad|aud|hkd|chf|dollars?)(?![a-z])/i;

/** Below this, a number that does not say it is won is more likely dollars. */
export const LEAST_UNMARKED_WON = 5000;

/** `139000`, `139,000원`, `₩139,000` or `13.9만원`. Zero is no price. */
export function readWon(cell: string): number | undefined {
  const unspaced = cell.normalize('NFKC').replace(/\s/g, '');
  // Korean Windows draws the backslash as ₩.
  const bare = unspaced.replace(/krw|won|[원₩\\]/gi, '');
  const [, tenThousands, thousands = '0'] = /^(\d+(?:\.\d+)?)만(?:(\d)천)?$/.exec(bare) ?? [];
  const digits = /^(\d+|\d{1,3}(?:[,.'’]\d{3})+)(?:[.,]00?)?$/.exec(bare)?.[1]?.replace(/\D/g, '');
  const amount = tenThousands
    ? Math.round(Number(tenThousands) * 1e4 + Number(thousands) * 1e3)
    : Number(digits);
  if (amount === 0) return undefined;
  const saysWon = bare !== unspaced;
  if (
    FOREIGN_MONEY.test(cell) ||
    /^[\d,]+[.,]\d\d?$/.test(digits ? '' : bare) ||
    (amount < LEAST_UNMARKED_WON && !saysWon)
  )
    throw new RowProblem(
      `${quoted(cell)}: 원화 금액으로 보이지 않아요. 환율은 적용하지 않으니 139,000원처럼 써 주세요`,
      `${quoted(cell)} does not look like won, and prices are never converted. Write it like 139,000원`,
    );
  if (amount <= PRODUCT_LIMITS.releasePrice) return amount;
  throw new RowProblem(`${quoted(cell)}: 금액으로 읽을 수 없어요`, `${quoted(cell)} is not a price`);
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY =
  /\(?[월화수목금토일]요일\)?|\([월화수목금토일]\)|\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b\)?/gi;
const TIME =
  /(?:^|[\sT])(오전|오후)?\s*(\d{1,2})(?::(\d\d)(?::(\d\d)(?:\.\d+)?)?|시(?:\s*(\d{1,2})분)?)\s*([ap]m)?\s*(Z|UTC|KST|[+-]\d\d:?\d\d)?$/i;

function dayOf(year = '', month = '', day = ''): string[] {
  if (year.length !== 2 && year.length !== 4) return [];
  const century = year.length === 4 ? '' : Number(year) < 70 ? '20' : '19';
  const text = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return Day.safeParse(text).success ? [text] : [];
}

/** Every day that the text could mean. */
function possibleDays(text: string, order?: DateOrder): string[] {
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
    text.split(/(?:[\s./,년월일-]|(?<=\d)(?:st|nd|rd|th))+/).filter(Boolean);
  if (parts.length !== 3) return [];
  const named = parts.findIndex((part) => MONTHS.includes(part.slice(0, 3).toLowerCase()));
  if (named >= 0) {
    const month = String(MONTHS.indexOf(parts[named]?.slice(0, 3).toLowerCase() ?? '') + 1);
    const [first = '', second] = parts.toSpliced(named, 1);
    return first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first);
  }
  const yearLeads = parts[0]?.length === 4 || text.includes('년');
  const orders = yearLeads ? ['ymd'] : order ? [order] : DATE_ORDERS;
  return [...new Set(orders.flatMap((one) => dayOf(...[...'ymd'].map((unit) => parts[one.indexOf(unit)]))))];
}

/** A date, with or without a time. A time is KST unless it states an offset. `day` is the date as written. */
export function readMoment(cell: string, order?: DateOrder): { day: string; at: Date | null } {
  const text = cell.slice(0, 80).normalize('NFKC').replace(WEEKDAY, ' ').trim();
  const time = TIME.exec(text);
  const [day, otherDay] = possibleDays(text.slice(0, time?.index).trim(), order);
  const unreadable = () =>
    new RowProblem(
      `${quoted(cell)}: 날짜로 읽을 수 없어요. 2023-06-15처럼 써 주세요`,
      `${quoted(cell)} is not a date. Write it like 2023-06-15`,
    );
  if (!day) throw unreadable();
  if (otherDay)
    throw new RowProblem(
      `${quoted(cell)}: ${day}인지 ${otherDay}인지 알 수 없어요. 날짜 순서를 지정해 주세요`,
      `${quoted(cell)} is ambiguous: ${day} or ${otherDay}. Give --date-order, or write the year first in full`,
    );
  if (!time) return { day, at: null };
  const [
    ,
    koreanHalf,
    hour,
    clockMinute,
    second = '00',
    koreanMinute = '0',
    half = koreanHalf,
    zone = 'KST',
  ] = time;
  const hours = half ? (Number(hour) % 12) + (/오후|pm/i.test(half) ? 12 : 0) : Number(hour);
  const offset = /kst/i.test(zone) ? '+09:00' : /z|utc/i.test(zone) ? 'Z' : zone.replace(/:?(\d\d)$/, ':$1');
  const minute = (clockMinute ?? koreanMinute).padStart(2, '0');
  const at = new Date(`${day}T${String(hours).padStart(2, '0')}:${minute}:${second}${offset}`);
  if (Number.isNaN(at.getTime())) throw unreadable();
  return { day, at };
}

/** A bar separates whenever there is one, so that items may hold the other separators. */
export function readList(cell: string, separators: RegExp, maxItems: number, maxLength: number): string[] {
  const pieces = cell.split(cell.includes('|') ? '|' : separators).map((piece) => piece.trim());
  const items = [...new Set(pieces)].filter(Boolean).map((item) => readText(item, maxLength));
  if (items.length <= maxItems) return items;
  throw new RowProblem(
    `${quoted(cell)}: ${maxItems}개를 넘어요`,
    `${quoted(cell)} has more than ${maxItems} items`,
  );
}

/** A slash separates two numbers, but not a region suffix such as `MX12KH/A`. */
export function readModelNumbers(cell: string): string[] {
  if (/^\d[.,]\d+E\+\d+$/.test(cell))
    throw new RowProblem(
      `${quoted(cell)}: 스프레드시트가 모델번호를 반올림했어요. 열 서식을 텍스트로 바꿔 주세요`,
      `${quoted(cell)} is a model number that a spreadsheet rounded. Format the column as text`,
    );
  return readList(cell, /[,;]|\/(?=\s*[^\s/]{3})/, PRODUCT_LIMITS.modelNumbers, PRODUCT_LIMITS.modelNumber);
}
