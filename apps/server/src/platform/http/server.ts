import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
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
import { serveWebApps } from './web-apps.ts';

const BODY_LIMIT_BYTES = 128 * 1024;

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
    trustProxy: config.trustedProxies,
    frameworkErrors: sendProblem,
  });
  app.decorateRequest('actor');
  logRequests(app);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler((request, reply) => sendProblem(notFound(), request, reply));
  applyZodSchemas(app);

  app.register(cookie);
  app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The web build reads a photo that it has just taken from a blob address.
        connectSrc: ["'self'", 'blob:'],
        imgSrc: ["'self'", 'data:', 'blob:', new URL(config.mapTiles.url).origin],
        // It would break a demo opened over plain HTTP from a phone on the same network.
        upgradeInsecureRequests: null,
      },
    },
    // Under `no-referrer` a browser hides the `Origin` that the cross-site guard reads.
    referrerPolicy: { policy: 'strict-origin' },
  });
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
    pages.addHook('onRoute', (page) => {
      page.config = { ...page.config, access: 'public' };
      page.schema = { ...page.schema, hide: true };
    });
    await serveReference(pages);
    await serveWebApps(pages);
  });
  return app;
}
