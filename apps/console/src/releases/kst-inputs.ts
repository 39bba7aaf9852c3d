import { kstDay, kstTime } from '@hanjeong/rules';

// Date and time inputs have no zone. Here they always mean KST, wherever the browser is.

export const timeInput = (moment: string | null | undefined): string =>
  moment ? kstTime(new Date(moment)) : '';

export const momentInput = (moment: string | null | undefined): string =>
  moment ? `${kstDay(new Date(moment))}T${timeInput(moment)}` : '';

export const momentOf = (input: string): string | null => (input ? `${input}:00+09:00` : null);

export const startOf = (day: string, time: string): string | null =>
  momentOf(day && time && `${day}T${time}`);
