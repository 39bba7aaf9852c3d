import type { ReleaseEvent } from '@hanjeong/contract';
import type { KstDay } from '@hanjeong/rules';
import { createDeviceStore } from './device-store';

const MAX_WEEKS = 6;
/** About 1 MB, half of what Android stores in one entry. */
const MAX_RELEASES = 1_000;

/** The release weeks last looked at, latest first, for opening offline. */
export const useSeenWeeks = createDeviceStore<{ weeks: { monday: KstDay; items: ReleaseEvent[] }[] }>({
  name: 'release-weeks',
  belongsTo: 'account',
  initial: { weeks: [] },
});

export function rememberWeek(monday: KstDay, items: ReleaseEvent[]): void {
  const others = useSeenWeeks.getState().weeks.filter((week) => week.monday !== monday);
  let total = 0;
  const weeks = [{ monday, items }, ...others]
    .slice(0, MAX_WEEKS)
    .filter((week) => (total += week.items.length) <= MAX_RELEASES);
  void useSeenWeeks.setState({ weeks });
}
