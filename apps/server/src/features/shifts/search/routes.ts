import { searchQuery } from '@single-shift/rules';
import { z } from 'zod';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route, WrittenJson } from '../../../platform/http/route.ts';
import { postingSchema, readPublishedPosting } from '../postings/view.ts';
import { toJson } from './card.ts';
import { countByDay, countByVenue, dayCountSchema, pinSchema } from './counts.ts';
import { findPostings } from './find.ts';

export const searchRoutes = [
  route({
    method: 'GET',
    url: '/postings',
    summary: 'Search the open postings, full ones included',
    access: 'worker',
    query: searchQuery.safeExtend(pageQuery.shape),
    reply: pageSchema(postingSchema),
    async handle(context, { query }) {
      const { items, nextCursor } = await findPostings(context, query);
      return new WrittenJson(
        `{"items":[${items.map(toJson).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`,
      );
    },
  }),
  route({
    method: 'GET',
    url: '/postings/days',
    summary: 'How many postings a search finds on each of up to 14 days, from `dateFrom` or today',
    access: 'worker',
    query: searchQuery,
    reply: z.object({ items: z.array(dayCountSchema) }),
    handle: async (context, { query }) => ({ items: await countByDay(context, query) }),
  }),
  route({
    method: 'GET',
    url: '/postings/pins',
    summary: 'Up to 100 venues at which a search finds postings, from the middle of its bounds',
    access: 'worker',
    query: searchQuery,
    reply: z.object({ items: z.array(pinSchema), more: z.boolean() }),
    handle: (context, { query }) => countByVenue(context, query),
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
