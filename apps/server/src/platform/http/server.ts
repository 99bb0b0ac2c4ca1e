import cookie from '@fastify/cookie';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import type { Services } from '../context.ts';
import type { Feature } from '../feature.ts';
import { notFound } from '../problem.ts';
import type { FindCaller } from './access.ts';
import { sendProblem } from './problem-reply.ts';
import { documentRoutes, serveReference } from './reference.ts';
import { registerRoute } from './register-route.ts';
import { logRequests, requestIdOf } from './request-log.ts';
import { acceptAnyBytes, applyZodSchemas } from './schemas.ts';
import { API_HEADERS, pageHeaders } from './security-headers.ts';
import { serveWebApps } from './web-apps.ts';

const SLOWEST_UPLOAD_MS = 10 * 60_000;
const BODY_LIMIT_BYTES = 128 * 1024;

/** Closing drops only the connections that are idle just then, and waits for the rest to time out. */
function hangUpWhenStopping(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}

/** The routes are added when the server is made ready, so a caller can still add hooks. */
export function createHttpServer(
  services: Services,
  features: Feature[],
  findCaller: FindCaller,
): FastifyInstance {
  const { config } = services;
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = fastify({
    loggerInstance,
    // A search's address holds the worker's position.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: requestIdOf,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: SLOWEST_UPLOAD_MS,
    trustProxy: config.trustedProxies,
    frameworkErrors: (error, request, reply) =>
      sendProblem(error, request, reply.headers(API_HEADERS)),
    // A request that arrives on an open connection while we stop is still served.
    return503OnClosing: false,
  });
  app.decorateRequest('actor');
  logRequests(app);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) =>
    sendProblem(notFound(), request, reply.headers(API_HEADERS)),
  );
  applyZodSchemas(app);
  hangUpWhenStopping(app);

  app.register(cookie);
  documentRoutes(app);

  for (const { name, routes = [] } of features) {
    for (const route of routes) {
      app.register(async (scope) => {
        if (route.uploadMegabytes) acceptAnyBytes(scope);
        registerRoute(scope, { services, findCaller }, name, route);
      });
    }
  }
  app.register(async (pages) => {
    pages.addHook('onRequest', pageHeaders(config));
    pages.addHook('onRoute', (page) => {
      page.schema = { ...page.schema, hide: true };
    });
    await serveReference(pages);
    await serveWebApps(pages);
  });
  return app;
}
