import { LANGUAGES, LEDGER_SEXES, MONTHLY_SHEETS } from '@single-shift/rules';
import { z } from 'zod';
import { asOnePage, pageQuery, pageSchema } from '../../../platform/db/page.ts';
import {
  done,
  emptyReply,
  fileBytes,
  idParams,
  route,
  saveAs,
} from '../../../platform/http/route.ts';
import { monthParams } from '../close/routes.ts';
import { writeSheet } from './csv.ts';
import { listWithoutSex, recordSex } from './ledger-sex.ts';
import { listStatements, statementSchema } from './statements.ts';

export const sheetRoutes = [
  route({
    method: 'GET',
    url: '/staff/months/:month/sheets/:sheet.csv',
    summary: "A month's wage ledger, attendance, tax withheld or totals by venue",
    access: 'payroll',
    params: monthParams.extend({ sheet: z.enum(MONTHLY_SHEETS) }),
    query: z.object({ language: z.enum(LANGUAGES).default('ja') }),
    reply: fileBytes,
    replyType: 'text/csv; charset=utf-8',
    async handle(context, { params: { month, sheet }, query, http }) {
      const csv = await writeSheet({ ...context, ...query }, month, sheet);
      saveAs(http, `${sheet}-${month.slice(0, 7)}.csv`);
      return csv;
    },
  }),
  route({
    method: 'GET',
    url: '/staff/months/:month/without-sex',
    summary: 'Workers whose sex the wage ledger cannot yet state',
    access: 'payroll',
    params: monthParams,
    query: pageQuery,
    reply: pageSchema(z.object({ id: z.string(), name: z.string() })),
    handle: ({ db }, { params, query }) => listWithoutSex(db, params.month, query),
  }),
  route({
    method: 'PUT',
    url: '/staff/workers/:id/ledger-sex',
    summary: "Record a worker's sex for the wage ledger. Their profile stays as they wrote it.",
    access: 'payroll',
    params: idParams,
    body: z.object({ sex: z.enum(LEDGER_SEXES) }),
    reply: emptyReply,
    handle: (context, { params, body }) => recordSex(context, params.id, body.sex).then(done),
  }),
  route({
    method: 'GET',
    url: '/statements',
    summary: "The worker's pay and tax by year and employer",
    access: 'worker',
    reply: pageSchema(statementSchema),
    handle: ({ db, actor }) => listStatements(db, actor.id).then(asOnePage),
  }),
];
