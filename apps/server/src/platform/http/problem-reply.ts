import { STATUS_CODES } from 'node:http';
import { describeInputError, languageOf } from '@single-shift/words';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { faultBehind } from '../outages.ts';
import { failed, Problem } from '../problem.ts';
import { REQUEST_ID_HEADER } from './request-log.ts';

export const problemSchema = z
  .looseObject({
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable. The figures behind it stand beside it.'),
    detail: z.string().describe('For people, in the language of `Accept-Language`.'),
    errors: z
      .array(z.looseObject({ field: z.string(), code: z.string(), message: z.string() }))
      .optional(),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem.' });

function toProblem(error: FastifyError | Problem, request: FastifyRequest): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500 } = error;
  const { url, bodyLimit } = request.routeOptions;
  if (statusCode === 413)
    return failed({ code: 'body_too_large', limitKilobytes: bodyLimit / 1024 });
  if (statusCode < 500) return failed({ code: 'malformed_request' });

  // The route's pattern, since the address itself may hold a worker's position.
  request.log.error({ err: error, method: request.method, route: url }, 'request failed');
  return failed(faultBehind(error));
}

function logDenial({ log, method, routeOptions, ip, actor }: FastifyRequest, code: string): void {
  const accountId = actor && 'id' in actor ? actor.id : undefined;
  log.warn({ code, method, route: routeOptions.url, address: ip, accountId }, 'request denied');
}

export function sendProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, facts, describe, inputErrors } = toProblem(error, request);
  if (status === 403 || status === 429) logDenial(request, facts.code);
  const language = languageOf(request.headers['accept-language']);
  const errors = inputErrors.map((inputError) => ({
    ...inputError,
    message: describeInputError(inputError, language),
  }));

  if ('retryAfterSeconds' in facts) reply.header('retry-after', facts.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .status(status)
    .header(REQUEST_ID_HEADER, request.id)
    .type('application/problem+json')
    .send({
      title: STATUS_CODES[status],
      status,
      ...facts,
      detail: describe(language),
      ...(errors.length > 0 && { errors }),
    });
}
