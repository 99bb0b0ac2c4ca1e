import { attendanceForm, correctionForm, reasonForm } from '@single-shift/rules';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { readStaffApplication, staffApplicationSchema } from '../../shifts/index.ts';
import { payslipSchema, readPayslip } from '../earnings/payslips.ts';
import { approve } from './approve.ts';
import { breachSchema, listBreaches } from './breaches.ts';
import { recordConsent } from './consent.ts';
import { correct } from './correct.ts';
import { reverse } from './reverse.ts';
import { readRoster, rosterLineSchema, rosterQuery } from './roster.ts';

const record = {
  method: 'POST',
  access: 'coordinator',
  params: idParams,
  reply: payslipSchema,
} as const;

export const attendanceRoutes = [
  route({
    method: 'GET',
    url: '/staff/postings/:id/roster',
    summary: "A posting's booked workers, with their hours and pay",
    access: 'staff',
    params: idParams,
    query: rosterQuery,
    reply: pageSchema(rosterLineSchema),
    handle: (context, { params, query }) => readRoster(context, params.id, query),
  }),
  route({
    method: 'GET',
    url: '/staff/breaches',
    summary: 'Recorded times that broke a limit, and were paid in full',
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(breachSchema),
    handle: ({ db }, { query }) => listBreaches(db, query),
  }),
  route({
    ...record,
    url: '/staff/applications/:id/approve',
    summary: 'Record the hours worked and approve their pay',
    body: attendanceForm,
    handle: async (context, { params, body }) =>
      readPayslip(context.db, await approve(context, params.id, body)),
  }),
  route({
    ...record,
    url: '/staff/applications/:id/correct',
    summary: 'Re-enter the hours, posting the difference in pay',
    body: correctionForm,
    handle: async (context, { params, body }) =>
      readPayslip(context.db, await correct(context, params.id, body)),
  }),
  route({
    ...record,
    url: '/staff/applications/:id/recovery-consent',
    summary: "Record the worker's consent to recover an overpayment, and how it was given",
    body: reasonForm,
    handle: async (context, { params, body }) =>
      readPayslip(context.db, await recordConsent(context, params.id, body.reason)),
  }),
  route({
    ...record,
    url: '/staff/applications/:id/reverse',
    summary: 'Take back a wrong no-show or approval, leaving the booking confirmed',
    body: reasonForm,
    reply: staffApplicationSchema,
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await reverse(context, params.id, body.reason)),
  }),
];
