import type { ReleaseEvent } from '@hanjeong/contract';
import type { useFormat } from '../../locales/format';

const KST_OFFSET_MINUTES = -540;
const twoDigits = (value: number) => String(value).padStart(2, '0');

export const isKstAt = (moment: string): boolean =>
  new Date(moment).getTimezoneOffset() === KST_OFFSET_MINUTES;

/** A moment on the phone's own wall clock, or null where that is Korea's. */
export function phoneTime(format: ReturnType<typeof useFormat>, moment: string | null): string | null {
  if (!moment || isKstAt(moment)) return null;
  const date = new Date(moment);
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(twoDigits).join('-');
  return `${format.day(day)} ${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** The start in KST, or only the day while no time is announced. */
export function startInKorea(
  format: ReturnType<typeof useFormat>,
  { day, startsAt }: Pick<ReleaseEvent, 'day' | 'startsAt'>,
): string {
  if (!startsAt) return format.day(day);
  return `${format.dayAndTime(startsAt)}${isKstAt(startsAt) ? '' : ' KST'}`;
}
