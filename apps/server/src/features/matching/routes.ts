import { fields, MAX_POSTINGS_IN_ALERT, positionQuery, savedSearchForm } from '@single-shift/rules';
import { z } from 'zod';
import { asOnePage, pageSchema } from '../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../platform/http/route.ts';
import { postingSchema, readPublishedPostings } from '../shifts/index.ts';
import { deleteSavedSearch, saveSearch } from './saved-searches/save.ts';
import { listSavedSearches, readSavedSearch, savedSearchSchema } from './saved-searches/view.ts';
import { suggestionSchema, suggestShifts } from './suggestions/suggest.ts';

const postingIds = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(fields.id).max(MAX_POSTINGS_IN_ALERT))
  .describe('With commas between them.');

export const routes = [
  route({
    method: 'GET',
    url: '/suggestions',
    summary: 'The shifts that suit the worker best, each with its reasons',
    access: 'worker',
    query: positionQuery,
    reply: pageSchema(suggestionSchema),
    handle: (context, { query }) => suggestShifts(context, query).then(asOnePage),
  }),
  route({
    method: 'GET',
    url: '/postings/several',
    summary: 'The postings that an alert names, soonest first',
    access: 'worker',
    query: z.object({ ids: postingIds }),
    reply: pageSchema(postingSchema),
    handle: ({ db }, { query }) => readPublishedPostings(db, query.ids).then(asOnePage),
  }),
  route({
    method: 'GET',
    url: '/saved-searches',
    summary: "The worker's saved searches and favourite venues, newest first",
    access: 'worker',
    reply: pageSchema(savedSearchSchema),
    handle: (context) => listSavedSearches(context).then(asOnePage),
  }),
  route({
    method: 'POST',
    url: '/saved-searches',
    summary:
      'Be alerted to a search, without its position or bounds. `venueId` alone is a favourite.',
    access: 'worker',
    body: savedSearchForm,
    reply: savedSearchSchema,
    status: 201,
    handle: async (context, { body }) => readSavedSearch(context, await saveSearch(context, body)),
  }),
  route({
    method: 'DELETE',
    url: '/saved-searches/:id',
    summary: 'Delete a saved search or a favourite venue',
    access: 'worker',
    params: idParams,
    reply: emptyReply,
    handle: (context, { params }) => deleteSavedSearch(context, params.id).then(done),
  }),
];
