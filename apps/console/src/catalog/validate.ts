import type { BrandInput, ProductInput } from '@hanjeong/contract';
import { say } from '../kit/language.ts';

/** A form's errors by the schema that the server will apply. */
export function errorsOf(
  schema: typeof ProductInput | typeof BrandInput,
  body: unknown,
): Record<string, string> {
  const issues = schema.safeParse(body).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path }) => [
      path[0] === 'facts' ? path.join('.') : String(path[0]),
      say('비었거나 허용 범위를 벗어났습니다.', 'This is missing, or outside its limits.'),
    ]),
  );
}

export const orNull = (text: string): string | null => text.trim() || null;
