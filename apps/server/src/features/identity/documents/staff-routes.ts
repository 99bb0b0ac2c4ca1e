import { reasonForm } from '@single-shift/rules';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { fileBytes, idParams, route } from '../../../platform/http/route.ts';
import { viewPhoto } from './photos.ts';
import { rejectIdentity, verifyIdentity } from './review.ts';
import { identitySchema, listSubmissions, readIdentity, submissionSchema } from './view.ts';
import { photoParams } from './worker-routes.ts';

const review = { access: 'coordinator', params: idParams, reply: identitySchema } as const;

export const staffDocumentRoutes = [
  route({
    method: 'GET',
    url: '/staff/identity',
    summary: 'ID documents that wait for review, oldest first',
    access: 'coordinator',
    query: pageQuery,
    reply: pageSchema(submissionSchema),
    handle: ({ db }, { query }) => listSubmissions(db, query),
  }),
  route({
    ...review,
    method: 'GET',
    url: '/staff/identity/:id',
    summary: "Where a worker's identity check stands",
    handle: ({ db }, { params }) => readIdentity(db, params.id),
  }),
  route({
    method: 'GET',
    url: '/staff/identity/:id/photos/:side',
    summary: 'A submitted photo. Every view is audited.',
    access: 'coordinator',
    params: photoParams,
    reply: fileBytes,
    replyType: 'image/jpeg',
    handle: (context, { params }) => viewPhoto(context, params.id, params.side),
  }),
  route({
    ...review,
    method: 'POST',
    url: '/staff/identity/:id/verify',
    summary: "Verify a worker's identity, approve their bank account and delete the photos",
    handle: async (context, { params }) =>
      readIdentity(context.db, await verifyIdentity(context, params.id)),
  }),
  route({
    ...review,
    method: 'POST',
    url: '/staff/identity/:id/reject',
    summary: 'Reject the submission and delete its photos',
    body: reasonForm,
    handle: async (context, { params, body }) =>
      readIdentity(context.db, await rejectIdentity(context, params.id, body.reason)),
  }),
];
