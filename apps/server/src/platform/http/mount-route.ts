import { endpoints, type Endpoint } from '@hanjeong/contract';
import { holdsRole, isFinalAnswer, type Language } from '@hanjeong/rules';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { v7 as newId } from 'uuid';
import { z } from 'zod';
import { inTransaction, type Context } from '../context.ts';
import { asJson } from '../database/tables.ts';
import { beginRequest, Replay, type KeyedRequest } from '../idempotency.ts';
import { Refusal } from '../refusal.ts';
import { digest } from '../secrets.ts';
import { EncodedPage } from './encoded-page.ts';
import type { Caller, Download, Route } from './route.ts';

export type Authenticate = (ctx: Context, accessToken: string) => Promise<Caller | undefined>;

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const KeyHeader = z.looseObject({ 'idempotency-key': z.string().regex(/^[\x21-\x7e]{1,200}$/) });
const RefusalBody = z.looseObject({ code: z.string(), message: z.string() }).meta({ id: 'Refusal' });

export const languageOf = (request: FastifyRequest): Language =>
  request.headers['accept-language']?.startsWith('ko') ? 'ko' : 'en';

function schemaOf({
  summary,
  access,
  params,
  query,
  body,
  response,
  refusals,
  keyed,
  upload,
  download,
}: Endpoint) {
  const who = typeof access === 'string' ? access : `staff (${access.join(', ')})`;
  return {
    summary,
    description: [
      `Access: ${who}.`,
      refusals && `Refusals: ${refusals.join(', ')}.`,
      download && `Answers with ${download}.`,
    ]
      .filter(Boolean)
      .join(' '),
    ...(access !== 'public' && { security: [{ bearer: [] }] }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(keyed && { headers: KeyHeader }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    response: { ...(response && { 200: response }), '4xx': RefusalBody },
  };
}

function sendFile(reply: FastifyReply, mediaType: string, { bytes, fileName, cacheControl }: Download) {
  if (fileName)
    reply.header('content-disposition', `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`);
  if (cacheControl) reply.header('cache-control', cacheControl);
  return reply.type(mediaType).send(bytes);
}

function keyedRequest(operation: string, request: FastifyRequest, userId: string): KeyedRequest {
  const fingerprint = digest(JSON.stringify([operation, request.params, request.body]));
  return { userId, key: String(request.headers['idempotency-key']), fingerprint };
}

async function recordStaffAction(
  ctx: Context,
  staffId: string,
  action: string,
  { params, body }: FastifyRequest,
  answer: unknown,
) {
  const subjectId = (params as { id?: string }).id ?? (answer as { id?: string } | undefined)?.id ?? null;
  await ctx.db
    .insertInto('staffActions')
    .values({
      id: newId(),
      staffId,
      action,
      subjectId,
      details: asJson({ ...(params as object), ...(body as object) }),
      createdAt: ctx.clock.now(),
    })
    .execute();
}

export function mountRoute(
  app: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate,
  { operation, handle }: Route,
): void {
  const endpoint: Endpoint = endpoints[operation];
  const { access } = endpoint;
  if (endpoint.sandboxOnly && ctx.mode === 'live') return;
  const [method = '', url = ''] = operation.split(' ');
  const isStaffWrite = typeof access !== 'string' && method !== 'GET';
  const isInTrail = isStaffWrite || (typeof access !== 'string' && endpoint.download !== undefined);

  async function checkAccess(request: FastifyRequest) {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    if (!token && access === 'optional') return;
    const caller = token ? await authenticate(ctx, token) : undefined;
    if (!caller) throw new Refusal('unauthenticated');
    if (typeof access !== 'string' && !holdsRole(caller.roles, access)) throw new Refusal('forbidden');
    request.caller = caller;
  }

  async function answer(request: FastifyRequest): Promise<unknown> {
    const { caller: user, params, query, body } = request;
    const keyed = endpoint.keyed && user ? keyedRequest(operation, request, user.id) : undefined;
    const run = async (ctx: Context) => {
      const result = await handle({
        ctx,
        params,
        query,
        body,
        user,
        keyed,
        language: languageOf(request),
        request,
      } as never);
      if (isInTrail && user) await recordStaffAction(ctx, user.id, operation, request, result);
      return result;
    };
    try {
      return await (isStaffWrite && !endpoint.upload ? inTransaction(ctx, run) : run(ctx));
    } catch (error) {
      // A final refusal becomes the key's answer, unless another copy of the request got there first.
      if (keyed && error instanceof Refusal && isFinalAnswer(error.status, error.code as string)) {
        await beginRequest(ctx, keyed, error as Refusal);
      }
      throw error;
    }
  }

  app.route({
    method,
    url,
    schema: schemaOf(endpoint),
    onRequest: access === 'public' ? [] : [checkAccess],
    async handler(request, reply) {
      reply.header('cache-control', 'no-store');
      const result = await answer(request).catch((error: unknown) => {
        if (error instanceof Replay && error.status === 200) return error.body;
        throw error;
      });
      if (result instanceof EncodedPage)
        return reply.type('application/json; charset=utf-8').send(result.bytes);
      if (endpoint.download) return sendFile(reply, endpoint.download, result as Download);
      return endpoint.response ? result : reply.code(204 as never).send();
    },
  });
}
