import type { ReleaseEvent } from '@hanjeong/contract';
import { addDays, MINUTE, type KstDay } from '@hanjeong/rules';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../../services/api';
import { useHydrated } from '../../stores/device-store';
import { rememberWeek, useSeenWeeks } from '../../stores/seen-weeks';

/** Day counts and filters need the whole week, which is nearly always one page. */
async function readWeek(from: KstDay, signal: AbortSignal) {
  const items: ReleaseEvent[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.call('GET /releases', { query: { from, to: addDays(from, 6), cursor }, signal });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { items };
}

/** A week's releases: the server's, or until they come, those last seen on this device. */
export function useWeek(monday: KstDay) {
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: ['GET /releases', monday],
    queryFn: ({ signal }) => readWeek(monday, signal),
    enabled: isFocused,
    // Changes to releases are pushed; this keeps prices and alert counts fresh.
    refetchInterval: MINUTE,
  });
  const seen = useSeenWeeks(({ weeks }) => weeks.find((week) => week.monday === monday)?.items);
  const canRemember = useHydrated(useSeenWeeks);
  useEffect(() => {
    if (data && canRemember) rememberWeek(monday, data.items);
  }, [monday, data, canRemember]);
  return { data: data?.items ?? seen, error, refetch };
}
