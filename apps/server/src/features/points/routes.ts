import { pointAdjustmentForm } from '@single-shift/rules';
import { FIRST_PAGE, pageQuery } from '../../platform/db/page.ts';
import { idParams, route } from '../../platform/http/route.ts';
import { adjustPoints } from './adjust.ts';
import { readToday, todaySchema } from './today.ts';
import { pointsSchema, readPoints } from './view.ts';

export const balanceRoutes = [
  route({
    method: 'GET',
    url: '/points/today',
    summary: "Today's videos and quiz, and what they have earned",
    access: 'worker',
    reply: todaySchema,
    handle: readToday,
  }),
  route({
    method: 'GET',
    url: '/points',
    summary: 'The balance and its history, newest first',
    access: 'worker',
    query: pageQuery,
    reply: pointsSchema,
    handle: ({ db, actor }, { query }) => readPoints(db, actor.id, query),
  }),
  route({
    method: 'GET',
    url: '/staff/workers/:id/points',
    summary: "A worker's balance and its history",
    access: 'staff',
    params: idParams,
    query: pageQuery,
    reply: pointsSchema,
    handle: ({ db }, { params, query }) => readPoints(db, params.id, query),
  }),
  route({
    method: 'POST',
    url: '/staff/workers/:id/points',
    summary: "Adjust a worker's balance",
    access: 'coordinator',
    params: idParams,
    body: pointAdjustmentForm,
    reply: pointsSchema,
    status: 201,
    handle: async (context, { params, body }) =>
      readPoints(context.db, await adjustPoints(context, params.id, body), FIRST_PAGE),
  }),
];
