import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

/**
 * Stands before a server's pages and can pass them off as those of a new release, since Playwright
 * cannot intercept a browser's check for a new service worker.
 */
export async function startReleaseProxy(upstream: string) {
  let title: string | undefined;

  async function relay(request: http.IncomingMessage, response: http.ServerResponse) {
    const reply = await fetch(new URL(request.url!, upstream));
    const type = reply.headers.get('content-type') ?? '';
    response.writeHead(reply.status, {
      'content-type': type,
      'cache-control': reply.headers.get('cache-control') ?? 'no-store',
    });
    if (title && type.includes('html')) {
      response.end((await reply.text()).replace(/(?<=<title>)[^<]*/, title));
    } else if (title && request.url!.endsWith('/service-worker.js')) {
      response.end((await reply.text()).replace(/(?<="index.html",revision:")\w+/, title));
    } else {
      response.end(await reply.bytes());
    }
  }

  const proxy = http.createServer((request, response) => {
    relay(request, response).catch(() => response.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** From now on the app's page has this title, and the service worker knows that it changed. */
    release(newTitle: string) {
      title = newTitle;
    },
    [Symbol.dispose]() {
      proxy.close().closeAllConnections();
    },
  };
}
