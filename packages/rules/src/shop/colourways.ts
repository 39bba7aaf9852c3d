const COLOUR_WORDS = new Set(
  `white black grey gray charcoal silver gold cream ivory sail beige sand tan wheat brown mocha khaki olive green
  forest mint teal blue navy royal sky indigo purple lavender violet pink red burgundy orange yellow multi
  화이트 블랙 그레이 차콜 실버 골드 크림 아이보리 세일 베이지 샌드 탄 위트 브라운 모카 카키 올리브 그린
  포레스트 민트 틸 블루 네이비 로얄 스카이 인디고 퍼플 라벤더 바이올렛 핑크 레드 버건디 오렌지 옐로우 멀티`.split(
    /\s+/,
  ),
);

export interface NamedModel {
  name: string;
  brandName: string;
  modelNumber: string | null;
}

const wordsOf = (text: string) =>
  text
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** The words before a name's first colour, less the brand's own, which may be colours too. */
function modelWords({ name, brandName }: NamedModel): string[] {
  const brandWords = wordsOf(brandName);
  const words = wordsOf(name).filter((word) => !brandWords.includes(word));
  const firstColour = words.findIndex((word) => COLOUR_WORDS.has(word));
  return words.slice(0, Math.max(0, firstColour));
}

/** Makers of shoes and clothes write a style, a hyphen and a colour code: `DD1391-100`. */
const styleOf = ({ modelNumber }: NamedModel) => /^(\w{5,})-\d{2,4}$/.exec(modelNumber ?? '')?.[1];

/** Whether two products of one brand and category are the same model in different colours. */
export function isSameModel(one: NamedModel, other: NamedModel): boolean {
  if (styleOf(one) && styleOf(one) === styleOf(other)) return true;
  const [shorter = [], longer = []] = [modelWords(one), modelWords(other)].sort(
    (a, b) => a.length - b.length,
  );
  // One more word may qualify the colour, as in "University Blue".
  const spare = shorter.length > 1 ? 1 : 0;
  return (
    shorter.length > 0 &&
    longer.length - shorter.length <= spare &&
    shorter.every((word, at) => word === longer[at])
  );
}
