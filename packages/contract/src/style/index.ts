import type { Endpoints } from '../endpoint.ts';

export const styleEndpoints = {} as const satisfies Endpoints;
