import { cleanText, visibleLength } from '../text.ts';

export const NICKNAME_LENGTH = { min: 2, max: 20 };
export const PASSWORD_LENGTH = { min: 8, max: 128 };

/** An admin may do whatever the other roles may. */
export const STAFF_ROLES = ['admin', 'inspector', 'operations', 'finance', 'editor', 'moderator'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const holdsRole = (held: readonly StaffRole[], accepted: readonly StaffRole[]): boolean =>
  held.some((role) => role === 'admin' || accepted.includes(role));

export function isNickname(typed: string): boolean {
  const length = visibleLength(cleanText(typed));
  // Invisible characters would let one nickname pass for another.
  const hidesSomething = /[\p{Cc}\p{Cf}\u115F\u1160\u3164\uFFA0]/u.test(typed);
  return length >= NICKNAME_LENGTH.min && length <= NICKNAME_LENGTH.max && !hidesSomething;
}

export const isPassword = (typed: string): boolean =>
  typed.length >= PASSWORD_LENGTH.min && typed.length <= PASSWORD_LENGTH.max;

export const isEmail = (typed: string): boolean =>
  typed.length <= 254 && /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/.test(typed.trim());
