import {
  refusalStatus,
  wordRefusal,
  type Language,
  type RefusalCode,
  type RefusalData,
} from '@hanjeong/rules';

/** An expected "no" to a request. Anything else that is thrown is a bug. */
export class Refusal<Code extends RefusalCode = RefusalCode> extends Error {
  readonly data: RefusalData<Code>;

  constructor(
    readonly code: Code,
    ...[data]: Record<never, never> extends RefusalData<Code> ? [] : [RefusalData<Code>]
  ) {
    super(code);
    this.data = data ?? {};
    this.message = wordRefusal('en', code, this.data);
  }

  get status(): number {
    return refusalStatus(this.code);
  }

  toBody(language: Language = 'en') {
    return { ...this.data, code: this.code, message: wordRefusal(language, this.code, this.data) };
  }
}

export const invalidInput = (field: string, problem: string) =>
  new Refusal('invalid_input', { problems: [{ field, problem }] });

export function found<T>(row: T | null | undefined): T {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}
