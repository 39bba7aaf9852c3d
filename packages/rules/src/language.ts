export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Bilingual<T = string> = Record<Language, T>;

/** A product's or brand's name for a reader. Either name may be missing. */
export function nameIn(language: Language, named: { nameKo: string | null; nameEn: string | null }): string {
  return (language === 'ko' ? (named.nameKo ?? named.nameEn) : (named.nameEn ?? named.nameKo)) ?? '';
}
