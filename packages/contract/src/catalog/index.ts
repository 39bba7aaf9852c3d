import type { Endpoints } from '../endpoint.ts';

export const catalogEndpoints = {} as const satisfies Endpoints;
