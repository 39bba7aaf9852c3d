import type { Language } from './language.ts';
import { weekdayOf, type KstDay } from './time.ts';

// Hermes has only part of Intl, so dates are put together here.
const WEEKDAYS = { ko: [...'일월화수목금토'], en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] };
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

export const weekdayIn = (language: Language, day: KstDay): string =>
  WEEKDAYS[language][weekdayOf(day)] ?? '';

/** "3월 10일" or "Mar 10". */
export function monthDayIn(language: Language, day: KstDay): string {
  const [, month = 1, date] = day.split('-').map(Number);
  return language === 'ko' ? `${month}월 ${date}일` : `${MONTHS[month - 1]} ${date}`;
}

/** "3월 10일 (수)" or "Wed, Mar 10". */
export function dayIn(language: Language, day: KstDay): string {
  const [date, weekday] = [monthDayIn(language, day), weekdayIn(language, day)];
  return language === 'ko' ? `${date} (${weekday})` : `${weekday}, ${date}`;
}
