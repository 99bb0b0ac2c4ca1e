import { headCountForm, postingCancellationForm } from '@single-shift/rules';
import { asOnePage, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { cancelPosting, cutHeadCount } from './cancel.ts';
import { holderSchema, listHolders } from './holders.ts';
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
    handle: ({ db }, { params }) => listHolders(db, params.id).then(asOnePage),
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
