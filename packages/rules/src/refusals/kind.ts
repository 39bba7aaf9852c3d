import type { Language } from '../language.ts';

export interface RefusalKind<Data> {
  status: number;
  word: (language: Language, data: Data) => string;
}

type Wording<Data> = string | ((data: Data) => string);

/** Declares a refusal: its HTTP status, and its wording for people in Korean and English. */
export function refusalKind<Data extends object = Record<never, never>>(
  status: number,
  ko: Wording<Data>,
  en: Wording<Data>,
): RefusalKind<Data> {
  return {
    status,
    word(language, data) {
      const wording = language === 'ko' ? ko : en;
      return typeof wording === 'string' ? wording : wording(data);
    },
  };
}
