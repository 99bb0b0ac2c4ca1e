import { absenceNoticeForm, lateNoticeForm } from '@single-shift/rules';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../../platform/http/route.ts';
import { applicationSchema } from '../applications/view.ts';
import { readOwnApplication } from '../applications/worker-view.ts';
import { sendDayNotice } from './send.ts';
import { listUnseen, markSeen, staffDayNoticeSchema } from './unseen.ts';

const notice = {
  method: 'POST',
  access: 'worker',
  params: idParams,
  reply: applicationSchema,
} as const;

export const dayNoticeRoutes = [
  route({
    ...notice,
    url: '/applications/:id/late',
    summary: 'Tell the office that the worker is running late',
    body: lateNoticeForm,
    handle: async (context, { params, body }) =>
      readOwnApplication(
        context,
        await sendDayNotice(context, params.id, { kind: 'late', ...body }),
      ),
  }),
  route({
    ...notice,
    url: '/applications/:id/absence',
    summary: 'Tell the office, inside 24 hours, that the worker cannot come',
    body: absenceNoticeForm,
    handle: async (context, { params, body }) =>
      readOwnApplication(
        context,
        await sendDayNotice(context, params.id, { kind: 'absence', minutes: null, ...body }),
      ),
  }),
  route({
    method: 'GET',
    url: '/staff/day-notices',
    summary: 'Late and absence notices that nobody has seen, newest first',
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(staffDayNoticeSchema),
    handle: ({ db }, { query }) => listUnseen(db, query),
  }),
  route({
    method: 'POST',
    url: '/staff/day-notices/:id/seen',
    summary: 'Mark a notice as seen, which its worker can tell',
    access: 'coordinator',
    params: idParams,
    reply: emptyReply,
    handle: (context, { params }) => markSeen(context, params.id).then(done),
  }),
];
