import { languageOf } from '@single-shift/words';
import type { FastifyInstance } from 'fastify';
import { type Actor, contextFor, type Services } from '../context.ts';
import { admit, type FindCaller } from './access.ts';
import { idempotentRequest, keyHeader } from './idempotency-key.ts';
import { problemSchema } from './problem-reply.ts';
import { callLimitOf, spendCall } from './rate-limit.ts';
import { securityFor } from './reference.ts';
import { type Route, WrittenJson } from './route.ts';
import { API_HEADERS } from './security-headers.ts';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor;
  }
}

export function registerRoute(
  app: FastifyInstance,
  { services, findCaller }: { services: Services; findCaller: FindCaller },
  tag: string,
  route: Route,
): void {
  const { method, url, summary, access, params, query, body, status = 200 } = route;
  const { uploadMegabytes, replyType, needsKey } = route;
  const callLimit = callLimitOf(route);
  const replySchema = replyType
    ? { content: { [replyType]: { schema: route.reply } } }
    : route.reply;
  app.route({
    method,
    url,
    bodyLimit: uploadMegabytes && uploadMegabytes * 1024 * 1024,
    schema: {
      summary,
      description: `Access: \`${access}\``,
      tags: [tag],
      security: securityFor(access),
      ...(uploadMegabytes && { consumes: ['application/octet-stream'] }),
      ...(needsKey && { headers: keyHeader }),
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { [status]: replySchema, default: problemSchema },
    },
    // Before the body is read, so that a stranger learns nothing from its validation.
    async onRequest(request, reply) {
      const visitor = contextFor(services, { kind: 'visitor' });
      // The app judges deadlines by this date, so it comes from the clock that the rules use.
      reply.headers(API_HEADERS).header('date', visitor.now.toUTCString());
      await admit(visitor, request, access, findCaller);
      if (callLimit)
        await spendCall(contextFor(services, request.actor), route, request.ip, callLimit);
    },
    async handler(request, reply) {
      const context = contextFor(services, request.actor);
      context.language = languageOf(request.headers['accept-language']);
      context.idempotent = idempotentRequest(request, request.actor);
      reply.status(status);
      if (replyType) reply.type(replyType);
      const result = await route.handle(context, {
        params: request.params,
        query: request.query,
        body: request.body,
        http: { request, reply },
      });
      if (!(result instanceof WrittenJson)) return result;
      reply.type('application/json; charset=utf-8');
      return result.bytes;
    },
  });
}
