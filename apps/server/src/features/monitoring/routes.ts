import { pageQuery, pageSchema } from '../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../platform/http/route.ts';
import { dismissJob, failedJobSchema, listFailedJobs, retryJob } from './failed-jobs.ts';

export const routes = [
  route({
    method: 'GET',
    url: '/staff/failed-jobs',
    summary: 'Background work that keeps failing or has been given up, newest first',
    access: 'admin',
    query: pageQuery,
    reply: pageSchema(failedJobSchema),
    handle: ({ db }, { query }) => listFailedJobs(db, query),
  }),
  route({
    method: 'POST',
    url: '/staff/failed-jobs/:id/retry',
    summary: 'Run a failed job again now',
    access: 'admin',
    params: idParams,
    reply: emptyReply,
    handle: (context, { params }) => retryJob(context, params.id).then(done),
  }),
  route({
    method: 'POST',
    url: '/staff/failed-jobs/:id/dismiss',
    summary: 'Take a failed job off the list',
    access: 'admin',
    params: idParams,
    reply: emptyReply,
    handle: (context, { params }) => dismissJob(context, params.id).then(done),
  }),
];
