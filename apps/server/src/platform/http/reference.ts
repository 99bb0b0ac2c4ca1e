import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import manifest from '../../../../../package.json' with { type: 'json' };
import type { Access } from './route.ts';
import { STAFF_COOKIE } from './staff-cookie.ts';

export function securityFor(access: Access): Record<string, string[]>[] {
  if (access === 'public') return [];
  return access === 'worker' ? [{ bearer: [] }] : [{ bearer: [] }, { staffCookie: [] }];
}

/** Only replies have names, so the input twin that the library makes of each goes unused. */
const withReplySchemas: typeof jsonSchemaTransformObject = (given) => {
  const document = jsonSchemaTransformObject(given);
  if (!('components' in document)) return document;
  const schemas = Object.entries(document.components?.schemas ?? {}).filter(
    ([name]) => !name.endsWith('Input'),
  );
  return Object.assign(document, {
    components: { ...document.components, schemas: Object.fromEntries(schemas) },
  });
};

/** Builds the OpenAPI document from the routes that are added after it. */
export function documentRoutes(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Single Shift API',
        version: manifest.version,
        description:
          'Days and times of day are Japan time. Errors are RFC 9457 problems with a stable ' +
          '`code`. A signed-in POST may carry an `Idempotency-Key`.',
      },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer' },
          staffCookie: { type: 'apiKey', in: 'cookie', name: STAFF_COOKIE },
        },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: withReplySchemas,
  });
}

export async function serveReference(app: FastifyInstance): Promise<void> {
  app.get('/openapi.json', () => app.swagger());
  await app.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Single Shift API' } });
}
