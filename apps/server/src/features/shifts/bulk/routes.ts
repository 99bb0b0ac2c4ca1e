import { copyForm, templateForm } from '@single-shift/rules';
import { asOnePage, pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../../platform/http/route.ts';
import { copyPosting, copySchema } from './copy.ts';
import {
  deleteTemplate,
  listTemplates,
  readTemplate,
  saveTemplate,
  templateSchema,
} from './templates.ts';

export const bulkRoutes = [
  route({
    method: 'POST',
    url: '/staff/postings/:id/copies',
    summary: 'Copy a posting, or its whole event, to other dates: to all of them or to none',
    access: 'coordinator',
    params: idParams,
    body: copyForm,
    reply: pageSchema(copySchema),
    status: 201,
    handle: (context, { params, body }) => copyPosting(context, params.id, body).then(asOnePage),
  }),
  route({
    method: 'GET',
    url: '/staff/posting-templates',
    summary: 'Templates by name',
    access: 'coordinator',
    query: pageQuery,
    reply: pageSchema(templateSchema),
    handle: ({ db }, { query }) => listTemplates(db, query),
  }),
  route({
    method: 'POST',
    url: '/staff/posting-templates',
    summary: "Keep a posting's details as a template. With a date added, they make a new posting.",
    access: 'coordinator',
    body: templateForm,
    reply: templateSchema,
    status: 201,
    handle: async (context, { body }) =>
      readTemplate(context.db, await saveTemplate(context, body)),
  }),
  route({
    method: 'DELETE',
    url: '/staff/posting-templates/:id',
    summary: 'Delete a template',
    access: 'coordinator',
    params: idParams,
    reply: emptyReply,
    handle: (context, { params }) => deleteTemplate(context, params.id).then(done),
  }),
];
