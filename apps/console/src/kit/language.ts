import { formatWon, kstDay, kstTime, nameIn, type KstDay, type Language } from '@hanjeong/rules';

const STORED = 'console/language';

/** Fixed for the life of the page, so `say` works anywhere, also at the top level of a file. */
export const language: Language = (localStorage.getItem(STORED) ?? navigator.language).startsWith('ko')
  ? 'ko'
  : 'en';

export function switchLanguage(): void {
  localStorage.setItem(STORED, language === 'ko' ? 'en' : 'ko');
  location.reload();
}

export const say = (ko: string, en: string): string => (language === 'ko' ? ko : en);

export const won = (amount: number | null): string => (amount === null ? '-' : formatWon(amount, language));
export const nameOf = (named: { nameKo: string | null; nameEn: string | null }): string =>
  nameIn(language, named);

/** With dots, as in the app: a line would break at a hyphen. */
export const date = (day: KstDay): string => day.replaceAll('-', '.');

/** In KST. */
export const dateTime = (moment: string | null): string =>
  moment ? `${date(kstDay(new Date(moment)))}\u00A0${kstTime(new Date(moment))}` : '-';
