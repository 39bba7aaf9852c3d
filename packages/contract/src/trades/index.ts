import type { Endpoints } from '../endpoint.ts';

export const tradeEndpoints = {} as const satisfies Endpoints;
