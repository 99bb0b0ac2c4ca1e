import { searchQuery } from '@single-shift/rules';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { searchPostings } from './search.ts';
import { postingSchema, readPublishedPosting } from './view.ts';

export const workerPostingRoutes = [
  route({
    method: 'GET',
    url: '/postings',
    summary: 'Search: soonest first, or nearest first from `lat` and `lng`',
    access: 'worker',
    query: searchQuery.safeExtend(pageQuery.shape),
    reply: pageSchema(postingSchema),
    handle: (context, { query }) => searchPostings(context, query),
  }),
  route({
    method: 'GET',
    url: '/postings/:id',
    summary: 'One posting',
    access: 'worker',
    params: idParams,
    reply: postingSchema,
    handle: ({ db }, { params }) => readPublishedPosting(db, params.id),
  }),
];
