import type { FastifyReply, FastifyRequest } from 'fastify';
import helmet from 'helmet';
import type { Config } from '../config.ts';

const [SELF, NONE] = ["'self'", "'none'"];

/** What the API answers is never a page, so it is allowed nothing, in far fewer headers. */
export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': `default-src ${NONE};frame-ancestors ${NONE}`,
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

/** Built once: Fastify's own plugin builds the policy again for every request. */
export function pageHeaders({ mapTiles }: Config) {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The web build reads a photo that it has just taken from a blob address.
        connectSrc: [SELF, 'blob:'],
        imgSrc: [SELF, 'data:', 'blob:', new URL(mapTiles.url).origin],
        // React Native Web and Mantine write their styles as they run.
        styleSrc: [SELF, "'unsafe-inline'"],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
        objectSrc: [NONE],
      },
    },
    // Under `no-referrer` a browser hides the `Origin` that the cross-site guard reads.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
  return (request: FastifyRequest, reply: FastifyReply, next: () => void) =>
    setHeaders(request.raw, reply.raw, next);
}
