import { expect } from 'vitest';
import { z } from 'zod';
import { findCaller } from '../../src/features/auth/index.ts';
import { idParams, route } from '../../src/platform/http/route.ts';
import { createHttpServer } from '../../src/platform/http/server.ts';
import { accessFaults } from '../support/access-walk.ts';
import { test } from '../support/app.ts';

test('every route declares who may call it, and keeps everyone else out', async ({ app }) => {
  expect(await accessFaults(app, app.system.createHttpServer())).toEqual([]);
});

test('the walk catches each kind of planted fault', async ({ app }) => {
  const careless = { method: 'GET', summary: 'Planted', reply: z.unknown() } as const;
  const applications = app.db.selectFrom('applications').selectAll();
  const routes = [
    route({ ...careless, url: '/open', access: 'public', handle: async () => ({}) }),
    route({ ...careless, url: '/staff/soft', access: 'worker', handle: async () => ({}) }),
    route({
      ...careless,
      url: '/everyones',
      access: 'worker',
      handle: () => applications.execute(),
    }),
    route({
      ...careless,
      url: '/anyones/:id',
      access: 'worker',
      params: idParams,
      handle: (_context, { params }) => applications.where('id', '=', params.id).execute(),
    }),
  ];
  const http = createHttpServer(app.system.services, [{ name: 'planted', routes }], findCaller);
  http.register(async (scope) => scope.get('/undeclared', async () => ({})));

  expect(await accessFaults(app, http)).toEqual([
    'GET /open is public',
    'GET /staff/soft lets in a worker',
    "GET /everyones shows another worker's data",
    'GET /anyones/:id lets in another worker',
    'GET /undeclared declares no access',
  ]);
});
