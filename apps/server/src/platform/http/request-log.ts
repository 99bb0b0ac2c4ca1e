import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { FastifyInstance } from 'fastify';

export const REQUEST_ID_HEADER = 'x-request-id';

/** A proxy's own id is kept, so that its log and ours can be read together. */
export function requestIdOf({ headers }: IncomingMessage): string {
  const given = headers[REQUEST_ID_HEADER];
  return typeof given === 'string' && /^[\da-f-]{16,64}$/i.test(given) ? given : randomUUID();
}

/** Below `info` there is no hook at all, so a request pays nothing for it. */
export function logRequests(app: FastifyInstance): void {
  if (!['info', 'debug'].includes(app.log.level)) return;
  app.addHook('onResponse', (request, reply, next) => {
    request.log.info(
      {
        method: request.method,
        // The pattern, since the address may hold a position or a calendar's secret.
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    next();
  });
}
