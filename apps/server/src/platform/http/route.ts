import type { Api, Operation } from '@hanjeong/contract';
import type { Language, StaffRole } from '@hanjeong/rules';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { KeyedRequest } from '../idempotency.ts';
import type { EncodedPage } from './encoded-page.ts';

export interface Caller {
  id: string;
  sessionId: string;
  roles: StaffRole[];
}

export interface Download {
  bytes: Uint8Array | string;
  /** Makes the browser save it under this name. */
  fileName?: string;
  cacheControl?: string;
}

type Parsed<Spec, Part extends string> =
  Spec extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

export interface Call<Spec> {
  ctx: Context;
  params: Parsed<Spec, 'params'>;
  query: Parsed<Spec, 'query'>;
  body: Parsed<Spec, 'body'>;
  user: Spec extends { access: 'public' }
    ? null
    : Spec extends { access: 'optional' }
      ? Caller | null
      : Caller;
  keyed: Spec extends { keyed: true } ? KeyedRequest : undefined;
  language: Language;
  request: FastifyRequest;
}

type Answer<Spec> = Spec extends { response: infer Schema }
  ? z.input<Schema> | (z.input<Schema> extends { nextCursor: unknown } ? EncodedPage : never)
  : Spec extends { download: string }
    ? Download
    : unknown;

export interface Route {
  operation: Operation;
  handle: (call: never) => unknown;
}

/**
 * Implements an endpoint of the contract, which gives it its access check, validation and OpenAPI entry.
 * A staff write that is not an upload runs in one transaction with its entry in the audit trail.
 */
export const route = <Op extends Operation>(
  operation: Op,
  handle: (call: Call<Api[Op]>) => Promise<Answer<Api[Op]>> | Answer<Api[Op]>,
): Route => ({ operation, handle });
