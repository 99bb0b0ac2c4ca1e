import { expect } from 'vitest';
import { z } from 'zod';
import { findCaller } from '../../src/features/auth/index.ts';
import { idParams, route } from '../../src/platform/http/route.ts';
import { createHttpServer } from '../../src/platform/http/server.ts';
import { accessFaults } from '../support/access-walk.ts';
import { test } from '../support/app.ts';

const NOT_WORKERS = ['visitor', 'coordinator', 'payroll', 'admin'];

test('every route lets in just those whom the role matrix names', async ({ app }) => {
  expect(await accessFaults(app, app.system.createHttpServer())).toEqual([]);
});

test('the walk catches each kind of planted fault', async ({ app }) => {
  const careless = { method: 'GET', summary: 'Planted', reply: z.unknown() } as const;
  const applications = app.db.selectFrom('applications').selectAll();
  const routes = [
    route({ ...careless, url: '/open', access: 'public', handle: async () => ({}) }),
    route({ ...careless, url: '/staff/identity/soft', access: 'staff', handle: async () => ({}) }),
    route({ ...careless, url: '/staff/strict', access: 'coordinator', handle: async () => ({}) }),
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
    ...NOT_WORKERS.map((who) => `GET /open lets in ${who}`),
    'GET /staff/identity/soft lets in payroll',
    'GET /staff/strict keeps out payroll',
    "GET /everyones shows another worker's data",
    'GET /anyones/:id lets in another worker',
    ...NOT_WORKERS.map((who) => `GET /undeclared lets in ${who}`),
  ]);
});
