import type { Endpoints } from '../endpoint.ts';

export const paymentEndpoints = {} as const satisfies Endpoints;
