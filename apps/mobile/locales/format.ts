import { explain } from '@hanjeong/client';
import {
  DAY,
  dayIn,
  formatNumber,
  formatWon,
  HOUR,
  kstDay,
  kstTime,
  MINUTE,
  monthDayIn,
  nameIn,
  SECOND,
  weekdayIn,
  type KstDay,
  type Language,
} from '@hanjeong/rules';
import { serverNow } from '../services/server-time';
import { useLanguage } from '../stores/settings';
import { useCommonText } from './common';

/** An ISO moment, a Date, or a KST day. */
type When = string | Date;

const dayOf = (when: When): KstDay =>
  typeof when === 'string' && when.length === 10 ? when : kstDay(new Date(when));
const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

function formatsFor(language: Language) {
  const weekday = (when: When) => weekdayIn(language, dayOf(when));
  const time = (when: When) => kstTime(new Date(when));
  const date = (when: When) => dayOf(when).replaceAll('-', '.');
  const monthDay = (when: When) => monthDayIn(language, dayOf(when));
  const day = (when: When) => dayIn(language, dayOf(when));
  return {
    language,
    /** A missing price shows as a dash. */
    won: (amount: number | null | undefined) =>
      typeof amount === 'number' ? formatWon(amount, language) : '-',
    number: formatNumber,
    name: (named: { nameKo: string | null; nameEn: string | null }) => nameIn(language, named),
    error: (error: unknown) => explain(error, language),
    weekday,
    time,
    date,
    monthDay,
    day,
    dayAndTime: (when: When) => `${day(when)} ${time(when)}`,
    ago(when: When, now = serverNow()) {
      const past = now.getTime() - new Date(when).getTime();
      if (past < MINUTE) return useCommonText.now('justNow');
      if (past < HOUR) return useCommonText.now('minutesAgo', { count: Math.floor(past / MINUTE) });
      if (past < DAY) return useCommonText.now('hoursAgo', { count: Math.floor(past / HOUR) });
      return past < 7 * DAY ? useCommonText.now('daysAgo', { count: Math.floor(past / DAY) }) : date(when);
    },
    countdown(milliseconds: number) {
      const left = Math.max(0, milliseconds);
      const clock = [(left % DAY) / HOUR, (left % HOUR) / MINUTE, (left % MINUTE) / SECOND]
        .map(twoDigits)
        .join(':');
      return left < DAY ? clock : useCommonText.now('daysAndClock', { count: Math.floor(left / DAY), clock });
    },
  };
}

export const FORMATS = { ko: formatsFor('ko'), en: formatsFor('en') };

/** Money, names, errors and KST dates in the reader's language. */
export const useFormat = () => FORMATS[useLanguage()];
