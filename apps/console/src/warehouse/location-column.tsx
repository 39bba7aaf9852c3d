import type { ReactNode } from 'react';
import { say } from '../kit/language.ts';

/** A shelf code such as A-74 would otherwise break at its hyphen. */
export const LOCATION_COLUMN: [string, (unit: { location: string | null }) => ReactNode] = [
  say('위치', 'Location'),
  ({ location }) => <b style={{ whiteSpace: 'nowrap' }}>{location ?? '-'}</b>,
];
