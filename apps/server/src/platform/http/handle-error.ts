import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Replay, storedBodyIn } from '../idempotency.ts';
import { invalidInput, Refusal } from '../refusal.ts';
import { languageOf } from './mount-route.ts';

/** Connection, shutdown, resource and deadlock errors of PostgreSQL, and socket errors. A retry may succeed. */
const PASSING_FAULT = /^(08|53|57P|40001|40P01|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
const LOST_CONNECTION = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error as Refusal;
  if (error.validation) {
    const problems = error.validation.slice(0, 10).map(({ instancePath, message }) => ({
      field: instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body'),
      problem: message ?? 'is not valid',
    }));
    return new Refusal('invalid_input', { problems });
  }
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode && error.statusCode < 500) return invalidInput('request', error.message);
  return new Refusal(
    PASSING_FAULT.test(error.code) || LOST_CONNECTION.test(error.message) ? 'unavailable' : 'server_error',
  );
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof Replay)
    return void reply.code(error.status).send(storedBodyIn(languageOf(request), error));
  const refusal = toRefusal(error);
  if (refusal.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  if ('retryAfterSeconds' in refusal.data) reply.header('retry-after', refusal.data.retryAfterSeconds);
  void reply
    .code(refusal.status)
    .type('application/json')
    .send(refusal.toBody(languageOf(request)));
}
