import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject, validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import manifest from '../../../../../package.json' with { type: 'json' };
import type { Context } from '../context.ts';
import { invalidInput, Refusal } from '../refusal.ts';
import { serializerOf } from './encoded-page.ts';
import { handleError } from './handle-error.ts';
import { mountRoute, type Authenticate } from './mount-route.ts';
import type { Route } from './route.ts';
import { serveWebBuilds } from './web-builds.ts';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_BODY_DEPTH = 10;

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
function isStorable(value: unknown, depth = 0): boolean {
  if (typeof value === 'string') return !/[\0\p{Cs}]/u.test(value);
  if (typeof value !== 'object' || value === null) return true;
  return (
    depth < MAX_BODY_DEPTH &&
    Object.entries(value).every(([name, inner]) => isStorable(name) && isStorable(inner, depth + 1))
  );
}

export async function createHttp(
  ctx: Context,
  routes: Route[],
  authenticate: Authenticate,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: ctx.log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: ctx.settings.TRUSTED_PROXIES ?? false,
    routerOptions: { maxParamLength: 300 },
    frameworkErrors: handleError,
    forceCloseConnections: 'idle',
  }) as unknown as FastifyInstance;
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(({ schema }) => serializerOf(schema));
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('x-content-type-options', 'nosniff');
    done();
  });
  if (ctx.log.isLevelEnabled('debug')) {
    // The route's pattern is logged and not its URL, which may hold a token or a search.
    app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
      log.debug(
        { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
        'answered',
      );
      done();
    });
  }
  if (ctx.settings.METRICS_TOKEN)
    (await import('./metrics.ts')).serveMetrics(app, ctx.settings.METRICS_TOKEN);
  app.addHook('preValidation', ({ params, query, body }, _, done) => {
    done(
      isStorable([params, query, body])
        ? undefined
        : invalidInput('request', 'holds a NUL, a broken character or too much nesting'),
    );
  });

  // Sign-in is by bearer token and never by cookie, so another origin gains nothing by calling.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hanjeong', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  for (const route of routes) mountRoute(app, ctx, authenticate, route);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  await app.register(serveWebBuilds);
  return app;
}
