import { agencyCancellationForm, declineForm, documentsForm } from '@single-shift/rules';
import { pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { cancelAsAgency } from './cancel.ts';
import { markNoShow } from './conclude.ts';
import { confirm } from './confirm.ts';
import { decline } from './decline.ts';
import {
  listStaffApplications,
  readStaffApplication,
  staffApplicationQuery,
  staffApplicationSchema,
} from './staff-view.ts';

const decision = {
  method: 'POST',
  access: 'coordinator',
  params: idParams,
  reply: staffApplicationSchema,
} as const;

export const staffApplicationRoutes = [
  route({
    method: 'GET',
    url: '/staff/applications',
    summary: 'Applications with their workers: the most pressing or the newest first',
    access: 'staff',
    query: staffApplicationQuery,
    reply: pageSchema(staffApplicationSchema),
    handle: (context, { query }) => listStaffApplications(context, query),
  }),
  route({
    ...decision,
    url: '/staff/applications/:id/confirm',
    summary: 'Confirm an application, recording its documents and issuing its notice',
    body: documentsForm,
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await confirm(context, params.id, body)),
  }),
  route({
    ...decision,
    url: '/staff/applications/:id/decline',
    summary: 'Decline an application',
    body: declineForm,
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await decline(context, params.id, body.reason)),
  }),
  route({
    ...decision,
    url: '/staff/applications/:id/cancel',
    summary: "Cancel a booking. For the employer's own reasons, compensation is owed.",
    body: agencyCancellationForm,
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await cancelAsAgency(context, params.id, body)),
  }),
  route({
    ...decision,
    url: '/staff/applications/:id/no-show',
    summary: 'Record that a booked worker did not come',
    handle: async (context, { params }) =>
      readStaffApplication(context.db, await markNoShow(context, params.id)),
  }),
];
