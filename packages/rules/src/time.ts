export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const KST_OFFSET = 9 * HOUR;

/** A calendar day in Korea, as YYYY-MM-DD. */
export type KstDay = string;

export const after = (start: Date, milliseconds: number): Date => new Date(start.getTime() + milliseconds);

export const kstDay = (moment: Date): KstDay => after(moment, KST_OFFSET).toISOString().slice(0, 10);

/** HH:mm on a Korean wall clock. */
export const kstTime = (moment: Date): string => after(moment, KST_OFFSET).toISOString().slice(11, 16);

export const startOfKstDay = (day: KstDay): Date => new Date(`${day}T00:00:00+09:00`);

export const addDays = (day: KstDay, days: number): KstDay => kstDay(after(startOfKstDay(day), days * DAY));

/** 0 is Sunday. */
export const weekdayOf = (day: KstDay): number => new Date(`${day}T00:00:00Z`).getUTCDay();
