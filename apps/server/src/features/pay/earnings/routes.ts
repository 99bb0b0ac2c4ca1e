import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { earningSchema, listEarnings, readEarning } from './list.ts';
import { readSummary, summarySchema } from './summary.ts';

export const earningRoutes = [
  route({
    method: 'GET',
    url: '/earnings',
    summary: 'Completed shifts with their payslips, latest first',
    access: 'worker',
    query: pageQuery,
    reply: pageSchema(earningSchema),
    handle: (context, { query }) => listEarnings(context, context.actor.id, query),
  }),
  route({
    method: 'GET',
    url: '/earnings/summary',
    summary: 'What can be paid today, the next payday, and six months of pay',
    access: 'worker',
    reply: summarySchema,
    handle: (context) => readSummary(context, context.actor.id),
  }),
  route({
    method: 'GET',
    url: '/earnings/:id',
    summary: "One application's payslip",
    access: 'worker',
    params: idParams,
    reply: earningSchema,
    handle: (context, { params }) => readEarning(context, context.actor.id, params.id),
  }),
  route({
    method: 'GET',
    url: '/staff/workers/:id/earnings-summary',
    summary: 'What a worker is owed',
    access: 'staff',
    params: idParams,
    reply: summarySchema,
    handle: (context, { params }) => readSummary(context, params.id),
  }),
];
