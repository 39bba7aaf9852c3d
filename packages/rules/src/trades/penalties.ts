import { after, DAY } from '../time.ts';

export const BAN_POINTS = 3;
export const BAN_DAYS = 30;

export interface Standing {
  penaltyPoints: number;
  bannedUntil: Date | null;
}

function applyBan({ penaltyPoints, bannedUntil }: Standing, from: Date): Standing {
  if (penaltyPoints < BAN_POINTS) return { penaltyPoints, bannedUntil: null };
  return { penaltyPoints, bannedUntil: bannedUntil ?? after(from, BAN_DAYS * DAY) };
}

/** A served ban takes its points off. Three more, earned meanwhile, start the next one where it ended. */
export function standingAt(standing: Standing, now: Date): Standing {
  const { penaltyPoints, bannedUntil } = standing;
  if (!bannedUntil || bannedUntil > now) return standing;
  const served = { penaltyPoints: Math.max(0, penaltyPoints - BAN_POINTS), bannedUntil: null };
  return standingAt(applyBan(served, bannedUntil), now);
}

export function addPoints(standing: Standing, points: number, now: Date): Standing {
  const { penaltyPoints, bannedUntil } = standingAt(standing, now);
  return applyBan({ penaltyPoints: Math.max(0, penaltyPoints + points), bannedUntil }, now);
}
