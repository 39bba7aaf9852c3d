import { after, DAY } from './time.ts';

export const FREE_STORAGE_DAYS = 30;
export const DAILY_STORAGE_FEE = 100;

export const freeUntil = (storedAt: Date): Date => after(storedAt, FREE_STORAGE_DAYS * DAY);

/** `until` is now, or the moment of the sale or return request that stopped the fee. */
export function storageCharge(storedAt: Date, until: Date) {
  const daysStored = Math.max(0, Math.floor((until.getTime() - storedAt.getTime()) / DAY));
  return {
    daysStored,
    freeDaysLeft: Math.max(0, FREE_STORAGE_DAYS - daysStored),
    accruedFee: Math.max(0, daysStored - FREE_STORAGE_DAYS) * DAILY_STORAGE_FEE,
  };
}
