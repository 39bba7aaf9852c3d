import { useEffect, useState } from 'react';
import { useConnection } from '../stores/connection';

/** Deadlines and countdowns follow the server's clock, since a phone's may be wrong. */
export const serverNow = (): Date => new Date(Date.now() + useConnection.getState().clockOffset);

/** The server's time, renewed every `everyMs`. Use it in the smallest part that shows it. */
export function useNow(everyMs = 1_000): Date {
  const offset = useConnection(({ clockOffset }) => clockOffset);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return new Date(phoneTime + offset);
}
