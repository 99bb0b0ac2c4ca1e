import { type Day, fields, yearAndMonth } from '@single-shift/rules';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { route } from '../../../platform/http/route.ts';
import { payoutSchema, readPayout } from '../../pay/index.ts';
import { prepareTransfer, reopenMonth, startClose, stopClose } from './control.ts';
import { leftOverSchema, listLeftOvers, monthSchema, readMonth } from './view.ts';

export const monthParams = z.object({ month: yearAndMonth.transform((month) => `${month}-01`) });

const ofMonth = { access: 'payroll', params: monthParams, reply: monthSchema } as const;

const step = (
  name: string,
  summary: string,
  take: (context: Context, month: Day) => Promise<unknown>,
) =>
  route({
    ...ofMonth,
    method: 'POST',
    url: `/staff/months/:month/${name}`,
    summary,
    handle: (context, { params }) =>
      take(context, params.month).then(() => readMonth(context, params.month)),
  });

export const closeRoutes = [
  route({
    ...ofMonth,
    method: 'GET',
    url: '/staff/months/:month',
    summary: "What blocks a month's close, its progress, and its bank files",
    handle: (context, { params }) => readMonth(context, params.month),
  }),
  step('close', 'Lock the month, and start paying what it still owes into a bank file', startClose),
  step('stop', 'Stop a run. Its file keeps those that it has reached.', stopClose),
  step('reopen', 'Unlock the month, so that hours can be corrected', reopenMonth),
  route({
    ...ofMonth,
    method: 'GET',
    url: '/staff/months/:month/left-overs',
    summary: 'Workers whom the close could not pay, and why',
    query: pageQuery,
    reply: pageSchema(leftOverSchema),
    handle: ({ db }, { params, query }) => listLeftOvers(db, params.month, query),
  }),
  route({
    ...ofMonth,
    method: 'POST',
    url: '/staff/months/:month/transfers',
    summary: "Prepare a left-over worker's transfer, so that its holds can be cleared",
    body: z.object({ workerId: fields.id }),
    reply: payoutSchema,
    status: 201,
    handle: async (context, { params, body }) =>
      readPayout(context.db, await prepareTransfer(context, params.month, body.workerId)),
  }),
];
