import { releaseCalendarEndpoints } from './calendar.ts';
import { staffReleaseEndpoints } from './staff.ts';

export { Reminder } from './calendar.ts';
export { ReleaseEvent } from './release-event.ts';
export { ReleaseInput, StaffRelease } from './staff.ts';

export const releaseEndpoints = { ...releaseCalendarEndpoints, ...staffReleaseEndpoints };

declare module '../live.ts' {
  interface ClientEvents {
    /** Subscribes to `releases`. The reply comes once no later change can be missed. */
    watchReleases: (request: Record<string, never>, reply: () => void) => void;
  }
  interface ServerEvents {
    /** Staff published, edited, moved or cancelled releases. `retimed` means that reminders changed too. */
    releases: (change: { retimed: boolean }) => void;
    /** The signed-in user changed an alert or a raffle mark, on any device. */
    releaseChoice: (change: { releaseId: string }) => void;
  }
}
