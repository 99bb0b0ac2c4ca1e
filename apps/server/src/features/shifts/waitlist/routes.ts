import { asOnePage, pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../../platform/http/route.ts';
import { joinLine, leaveLine } from './line.ts';
import { listOwnPlaces, listWaiters, ownPlaceSchema, readOwnPlace, waiterSchema } from './view.ts';

export const waitlistRoutes = [
  route({
    method: 'POST',
    url: '/postings/:id/waitlist',
    summary: 'Wait for a slot on a full posting. An offer is taken by applying.',
    access: 'worker',
    params: idParams,
    reply: ownPlaceSchema,
    status: 201,
    handle: async (context, { params }) =>
      readOwnPlace(context, await joinLine(context, params.id)),
  }),
  route({
    method: 'DELETE',
    url: '/postings/:id/waitlist',
    summary: 'Leave the line, or pass an offer on',
    access: 'worker',
    params: idParams,
    reply: emptyReply,
    handle: (context, { params }) => leaveLine(context, params.id).then(done),
  }),
  route({
    method: 'GET',
    url: '/waitlist',
    summary: "The worker's places and offers, whole",
    access: 'worker',
    reply: pageSchema(ownPlaceSchema),
    handle: (context) => listOwnPlaces(context).then(asOnePage),
  }),
  route({
    method: 'GET',
    url: '/staff/postings/:id/waitlist',
    summary: "A posting's line, in order",
    access: 'staff',
    params: idParams,
    query: pageQuery,
    reply: pageSchema(waiterSchema),
    handle: ({ db }, { params, query }) => listWaiters(db, params.id, query),
  }),
];
