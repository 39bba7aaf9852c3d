import type { Endpoints } from '../endpoint.ts';

export const storageEndpoints = {} as const satisfies Endpoints;
