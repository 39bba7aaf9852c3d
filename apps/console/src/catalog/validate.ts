import type { BrandInput, ProductInput } from '@hanjeong/contract';
import { formatNumber, PRODUCT_LIMITS as LIMITS } from '@hanjeong/rules';
import { say } from '../kit/language.ts';

const nameRule = (length: number) =>
  say(
    `한글명이나 영문명을 ${length}자 이내로 입력하세요.`,
    `Give a Korean or an English name, of up to ${length} characters.`,
  );

const listRule = (count: number, length: number) =>
  say(
    `${count}개까지, 하나에 ${length}자 이내이며 | 는 쓸 수 없습니다.`,
    `Up to ${count}, each of up to ${length} characters and without |.`,
  );

/** What each field asks for, said when it is wrong. */
type FieldRules = Record<string, string | undefined>;

export const BRAND_RULES: FieldRules = {
  nameKo: nameRule(LIMITS.brandName),
  nameEn: nameRule(LIMITS.brandName),
};

export const PRODUCT_RULES: FieldRules = {
  nameKo: nameRule(LIMITS.name),
  nameEn: nameRule(LIMITS.name),
  brandId: say('브랜드를 선택하세요.', 'Choose a brand.'),
  aliases: listRule(LIMITS.aliases, LIMITS.alias),
  modelNumbers: listRule(LIMITS.modelNumbers, LIMITS.modelNumber),
  sizes: `${say('사이즈를 입력하거나 아래에서 고르세요.', 'Type the sizes, or choose a run below.')} ${listRule(LIMITS.sizes, LIMITS.size)}`,
  releasePrice: say(
    `1~${formatNumber(LIMITS.releasePrice)}원으로 입력하세요.`,
    `Enter 1 to ${formatNumber(LIMITS.releasePrice)} won.`,
  ),
  releaseDate: say('날짜를 확인하세요.', 'Check the date.'),
  facts: say(`${LIMITS.fact}자 이내로 입력하세요.`, `Use up to ${LIMITS.fact} characters.`),
};

/** A form's errors by the schema that the server will apply. */
export function errorsOf(
  schema: typeof ProductInput | typeof BrandInput,
  body: unknown,
  rules: FieldRules,
): Record<string, string> {
  const issues = schema.safeParse(body).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => {
      const field = String(path[0]);
      return [field === 'facts' ? path.join('.') : field, rules[field] ?? message];
    }),
  );
}

export const orNull = (text: string): string | null => text.trim() || null;
