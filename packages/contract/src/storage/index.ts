import { holidayEndpoints } from './holidays.ts';
import { unitEndpoints } from './units.ts';

export * from './units.ts';

export const storageEndpoints = { ...unitEndpoints, ...holidayEndpoints };
