import { headCountForm, postingCancellationForm } from '@single-shift/rules';
import { pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { cancelPosting, cutHeadCount, holderSchema, listHolders } from './cancel.ts';
import { readStaffPosting, staffPostingSchema } from './staff-view.ts';

const cancellation = {
  method: 'POST',
  access: 'coordinator',
  params: idParams,
  reply: staffPostingSchema,
} as const;

export const cancelRoutes = [
  route({
    method: 'GET',
    url: '/staff/postings/:id/holders',
    summary: 'Everyone who holds a posting, with what cancelling them would cost',
    access: 'staff',
    params: idParams,
    reply: pageSchema(holderSchema),
    handle: async ({ db }, { params }) => ({
      items: await listHolders(db, params.id),
      nextCursor: null,
    }),
  }),
  route({
    ...cancellation,
    url: '/staff/postings/:id/cancel',
    summary: 'Close a posting, and cancel or decline everyone on it',
    body: postingCancellationForm,
    handle: async (context, { params, body }) =>
      readStaffPosting(context.db, await cancelPosting(context, params.id, body)),
  }),
  route({
    ...cancellation,
    url: '/staff/postings/:id/cut',
    summary: 'Cut the head count, letting the named workers go',
    body: headCountForm,
    handle: async (context, { params, body }) =>
      readStaffPosting(context.db, await cutHeadCount(context, params.id, body)),
  }),
];
