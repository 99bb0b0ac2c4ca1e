import path from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../problem.ts';
import { sendProblem } from './problem-reply.ts';

const APPS = path.join(import.meta.dirname, '../../../..');
const BUILDS = {
  '/app': path.join(APPS, 'mobile/dist'),
  '/office': path.join(APPS, 'office/dist'),
};

/** Both bundlers put a hash of the content in the names of the files in these folders. */
const HASHED_FILE = /[/\\]dist[/\\](assets|_expo)[/\\]/;

export async function serveBuild(pages: FastifyInstance, root: string): Promise<void> {
  await pages.register(staticFiles, {
    root,
    redirect: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const isHashed = HASHED_FILE.test(file);
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  // The app's own router knows its pages. A missing script must not be answered with one.
  pages.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    if (wantsPage) reply.sendFile('index.html');
    else sendProblem(notFound(), request, reply);
  });
}

export async function serveWebApps(app: FastifyInstance): Promise<void> {
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  for (const [prefix, root] of Object.entries(BUILDS)) {
    await app.register((pages) => serveBuild(pages, root), { prefix });
  }
}
