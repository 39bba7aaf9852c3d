import type { Endpoints } from '../endpoint.ts';

export const marketEndpoints = {} as const satisfies Endpoints;
