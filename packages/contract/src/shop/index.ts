import type { Endpoints } from '../endpoint.ts';

export const shopEndpoints = {} as const satisfies Endpoints;
