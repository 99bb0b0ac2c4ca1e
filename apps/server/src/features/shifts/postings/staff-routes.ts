import { postingEditForm, postingForm } from '@single-shift/rules';
import { pageSchema } from '../../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../../platform/http/route.ts';
import { createPosting } from './create.ts';
import { editPosting } from './edit.ts';
import { closePosting, deleteDraft, publishPosting } from './publication.ts';
import {
  listStaffPostings,
  readStaffPosting,
  staffPostingQuery,
  staffPostingSchema,
} from './staff-view.ts';

const postingAction = {
  access: 'coordinator',
  params: idParams,
  reply: staffPostingSchema,
} as const;

export const staffPostingRoutes = [
  route({
    method: 'GET',
    url: '/staff/postings',
    summary: 'Postings by start time',
    access: 'staff',
    query: staffPostingQuery,
    reply: pageSchema(staffPostingSchema),
    handle: ({ db }, { query }) => listStaffPostings(db, query),
  }),
  route({
    method: 'GET',
    url: '/staff/postings/:id',
    summary: 'One posting',
    access: 'staff',
    params: idParams,
    reply: staffPostingSchema,
    handle: ({ db }, { params }) => readStaffPosting(db, params.id),
  }),
  route({
    method: 'POST',
    url: '/staff/postings',
    summary: 'Publish a posting, or save it as a draft',
    access: 'coordinator',
    body: postingForm,
    reply: staffPostingSchema,
    status: 201,
    handle: async (context, { body }) =>
      readStaffPosting(context.db, await createPosting(context, body)),
  }),
  route({
    ...postingAction,
    method: 'PUT',
    url: '/staff/postings/:id',
    summary: 'Edit a posting, telling the workers who hold it',
    body: postingEditForm,
    handle: async (context, { params, body }) =>
      readStaffPosting(context.db, await editPosting(context, params.id, body)),
  }),
  route({
    ...postingAction,
    method: 'POST',
    url: '/staff/postings/:id/publish',
    summary: 'Open a draft or a closed posting',
    handle: async (context, { params }) =>
      readStaffPosting(context.db, await publishPosting(context, params.id)),
  }),
  route({
    ...postingAction,
    method: 'POST',
    url: '/staff/postings/:id/close',
    summary: 'Stop taking applications',
    handle: async (context, { params }) =>
      readStaffPosting(context.db, await closePosting(context, params.id)),
  }),
  route({
    ...postingAction,
    method: 'DELETE',
    url: '/staff/postings/:id',
    summary: 'Delete a draft',
    reply: emptyReply,
    handle: (context, { params }) => deleteDraft(context, params.id).then(done),
  }),
];
