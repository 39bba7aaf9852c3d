import type { Endpoints } from '../endpoint.ts';

export const releaseEndpoints = {} as const satisfies Endpoints;
