import { addDays, kstDay, kstTime, weekdayOf, type KstDay } from './time.ts';

export type Holidays = ReadonlySet<KstDay>;

const SAME_DAY_CUTOFF = '23:59';

/** Couriers work on Saturday, so only Sundays and public holidays are off. */
export const isBusinessDay = (day: KstDay, holidays: Holidays): boolean =>
  weekdayOf(day) !== 0 && !holidays.has(day);

export function addBusinessDays(day: KstDay, count: number, holidays: Holidays): KstDay {
  let current = day;
  for (let left = count; left > 0;) {
    current = addDays(current, 1);
    if (isBusinessDay(current, holidays)) left -= 1;
  }
  return current;
}

export function fastDeliveryDates(
  paidAt: Date,
  holidays: Holidays,
): { shipsOn: KstDay; promisedDate: KstDay } {
  const today = kstDay(paidAt);
  const makesToday = isBusinessDay(today, holidays) && kstTime(paidAt) < SAME_DAY_CUTOFF;
  const shipsOn = makesToday ? today : addBusinessDays(today, 1, holidays);
  return { shipsOn, promisedDate: addBusinessDays(shipsOn, 1, holidays) };
}
