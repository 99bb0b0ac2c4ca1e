import { reportForm } from '@single-shift/rules';
import { z } from 'zod';
import { pageSchema } from '../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../platform/http/route.ts';
import { answerAsPosted, ratingSchema, readRating } from './as-posted.ts';
import { ownFeedbackSchema, readOwnFeedback } from './own.ts';
import {
  listReports,
  markHandled,
  openReport,
  reportQuery,
  reportSchema,
  sendReport,
} from './reports.ts';

const byWorker = { access: 'worker', params: idParams, reply: ownFeedbackSchema } as const;

// Reports are for admins alone, since one may be about a coordinator.
export const routes = [
  route({
    ...byWorker,
    method: 'GET',
    url: '/applications/:id/feedback',
    summary: 'What the worker has said of a shift',
    handle: (context, { params }) => readOwnFeedback(context, params.id),
  }),
  route({
    ...byWorker,
    method: 'POST',
    url: '/applications/:id/feedback',
    summary: 'Say whether a shift was as posted. Staff never see a single answer.',
    body: z.object({ asPosted: z.boolean() }),
    handle: async (context, { params, body }) =>
      readOwnFeedback(context, await answerAsPosted(context, params.id, body.asPosted)),
  }),
  route({
    ...byWorker,
    method: 'POST',
    url: '/applications/:id/reports',
    summary: 'Report harassment or an injury, in private',
    body: reportForm,
    status: 201,
    handle: async (context, { params, body }) =>
      readOwnFeedback(context, await sendReport(context, params.id, body)),
  }),
  route({
    method: 'GET',
    url: '/venues/:id/rating',
    summary: "How many found a venue's shifts as posted",
    access: 'worker',
    params: idParams,
    reply: ratingSchema,
    handle: ({ db }, { params }) => readRating(db, params.id),
  }),
  route({
    method: 'GET',
    url: '/staff/reports',
    summary: 'Private reports without their text, newest first',
    access: 'admin',
    query: reportQuery,
    reply: pageSchema(reportSchema),
    handle: ({ db }, { query }) => listReports(db, query),
  }),
  route({
    method: 'GET',
    url: '/staff/reports/:id',
    summary: "A report's text. Every reading is audited.",
    access: 'admin',
    params: idParams,
    reply: z.object({ body: z.string() }),
    handle: (context, { params }) => openReport(context, params.id),
  }),
  route({
    method: 'POST',
    url: '/staff/reports/:id/handled',
    summary: 'Mark a report as dealt with, which its worker can tell',
    access: 'admin',
    params: idParams,
    reply: emptyReply,
    handle: (context, { params }) => markHandled(context, params.id).then(done),
  }),
];
