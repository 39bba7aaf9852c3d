import type { Endpoints } from '../endpoint.ts';

export const homeEndpoints = {} as const satisfies Endpoints;
