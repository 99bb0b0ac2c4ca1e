import { disputeForm, reasonForm } from '@single-shift/rules';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../../platform/http/route.ts';
import { earningSchema, readEarning } from '../earnings/list.ts';
import { disputeHours, refuseDispute, upholdDispute } from './dispute.ts';
import { listOpenDisputes, openDisputeSchema } from './view.ts';

const answer = {
  method: 'POST',
  access: 'coordinator',
  params: idParams,
  reply: emptyReply,
} as const;

export const disputeRoutes = [
  route({
    method: 'POST',
    url: '/applications/:id/dispute',
    summary: 'Say that the recorded hours are wrong, and what they were',
    access: 'worker',
    params: idParams,
    body: disputeForm,
    reply: earningSchema,
    status: 201,
    handle: async (context, { params, body }) =>
      readEarning(context, context.actor.id, await disputeHours(context, params.id, body)),
  }),
  route({
    method: 'GET',
    url: '/staff/disputes',
    summary: 'Disputes of hours that wait for an answer, oldest first',
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(openDisputeSchema),
    handle: ({ db }, { query }) => listOpenDisputes(db, query),
  }),
  route({
    ...answer,
    url: '/staff/disputes/:id/uphold',
    summary: "Correct the hours to the worker's, posting the difference",
    handle: (context, { params }) => upholdDispute(context, params.id).then(done),
  }),
  route({
    ...answer,
    url: '/staff/disputes/:id/refuse',
    summary: 'Keep the recorded hours, telling the worker why',
    body: reasonForm,
    handle: (context, { params, body }) =>
      refuseDispute(context, params.id, body.reason).then(done),
  }),
];
