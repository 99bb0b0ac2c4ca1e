import pino from 'pino';
import { expect } from 'vitest';
import { z } from 'zod';
import { findCaller } from '../../src/features/auth/index.ts';
import { route } from '../../src/platform/http/route.ts';
import { createHttpServer } from '../../src/platform/http/server.ts';
import { type App, test } from '../support/app.ts';

const PROXYS_ID = '0123456789abcdef0123456789abcdef';

const broken = route({
  method: 'GET',
  url: '/broken/:secret',
  summary: 'Planted',
  access: 'public',
  reply: z.unknown(),
  handle: () => Promise.reject(new Error('Planted')),
});

async function logOf(app: App, level: string, url: string, headers = {}) {
  const lines = [];
  const log = pino({ level }, { write: (line) => lines.push(JSON.parse(line)) });
  const features = [{ name: 'planted', routes: [broken] }];
  await using http = createHttpServer({ ...app.system.services, log }, features, findCaller);
  await http.ready();
  // The start warns when the web apps are not built.
  lines.length = 0;
  const reply = await http.inject({ url, headers });
  return { lines, reqId: reply.headers['x-request-id'] };
}

test("a failure's reply and its lines share an id, and no line holds the address", async ({
  app,
}) => {
  const { lines, reqId } = await logOf(app, 'info', '/broken/hidden?lat=35.123456');
  const unknown = await logOf(app, 'info', '/hidden?lat=35.123456');

  expect(reqId).toHaveLength(36);
  expect(lines).toMatchObject([
    { reqId, msg: 'request failed' },
    { reqId, method: 'GET', route: '/broken/:secret', status: 500 },
  ]);
  expect(unknown.lines).toMatchObject([{ status: 404 }]);
  expect(JSON.stringify([lines, unknown])).not.toMatch(/hidden|35\.123456/);
});

test("a proxy's id is kept and other text is not, and by default no request is logged", async ({
  app,
}) => {
  const withId = (id: string) => logOf(app, 'warn', '/nowhere', { 'x-request-id': id });

  expect(await withId(PROXYS_ID)).toEqual({ reqId: PROXYS_ID, lines: [] });
  expect((await withId('hanako@example.com was here')).reqId).toHaveLength(36);
});
