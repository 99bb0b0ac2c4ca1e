import { severalApplicationsForm } from '@single-shift/rules';
import { z } from 'zod';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { postingSchema } from '../postings/view.ts';
import { applyForEach, applyResultSchema } from './apply-for-each.ts';
import { listOtherDates } from './list.ts';

export const otherDateRoutes = [
  route({
    method: 'GET',
    url: '/postings/:id/other-dates',
    summary: 'The postings with the same venue and title that are still open, soonest first',
    access: 'worker',
    params: idParams,
    query: pageQuery,
    reply: pageSchema(postingSchema),
    handle: (context, { params, query }) => listOtherDates(context, params.id, query),
  }),
  route({
    method: 'POST',
    url: '/applications/several',
    summary: 'Apply for several shifts, with a result for each',
    access: 'worker',
    body: severalApplicationsForm,
    reply: z.object({ results: z.array(applyResultSchema) }),
    handle: (context, { body }) => applyForEach(context, body.postingIds),
  }),
];
