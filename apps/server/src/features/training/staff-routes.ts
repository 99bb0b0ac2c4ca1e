import { capacityForm, fields, reasonForm, trainingSessionForm } from '@single-shift/rules';
import { z } from 'zod';
import { pageQuery, pageSchema } from '../../platform/db/page.ts';
import { idParams, route } from '../../platform/http/route.ts';
import { recordAttendance } from './record-attendance.ts';
import { cancelSession, createSession, setCapacity } from './sessions.ts';
import {
  listSessions,
  listTrainees,
  readSession,
  sessionSchema,
  staffSessionQuery,
  traineeSchema,
} from './view.ts';

const sessionAction = {
  method: 'POST',
  access: 'coordinator',
  params: idParams,
  reply: sessionSchema,
} as const;

export const staffRoutes = [
  route({
    method: 'GET',
    url: '/staff/training',
    summary: 'Sessions to come, or with `past` those that have begun',
    access: 'staff',
    query: staffSessionQuery,
    reply: pageSchema(sessionSchema),
    handle: (context, { query }) => listSessions(context, query),
  }),
  route({
    method: 'GET',
    url: '/staff/training/:id',
    summary: 'One session',
    access: 'staff',
    params: idParams,
    reply: sessionSchema,
    handle: ({ db }, { params }) => readSession(db, params.id),
  }),
  route({
    method: 'GET',
    url: '/staff/training/:id/trainees',
    summary: 'Who booked a session, and who attended',
    access: 'staff',
    params: idParams,
    query: pageQuery,
    reply: pageSchema(traineeSchema),
    handle: ({ db }, { params, query }) => listTrainees(db, params.id, query),
  }),
  route({
    method: 'POST',
    url: '/staff/training',
    summary: 'Offer a session',
    access: 'coordinator',
    body: trainingSessionForm,
    reply: sessionSchema,
    status: 201,
    handle: async (context, { body }) =>
      readSession(context.db, await createSession(context, body)),
  }),
  route({
    ...sessionAction,
    url: '/staff/training/:id/capacity',
    summary: "Change a session's capacity",
    body: capacityForm,
    handle: async (context, { params, body }) =>
      readSession(context.db, await setCapacity(context, params.id, body.capacity)),
  }),
  route({
    ...sessionAction,
    url: '/staff/training/:id/cancel',
    summary: 'Cancel a session, telling those who booked it',
    body: reasonForm,
    handle: async (context, { params, body }) =>
      readSession(context.db, await cancelSession(context, params.id, body.reason)),
  }),
  route({
    ...sessionAction,
    url: '/staff/training/:id/attendance',
    summary: 'Record whether a worker attended',
    body: z.object({ workerId: fields.id, attended: z.boolean() }),
    handle: async (context, { params, body }) =>
      readSession(context.db, await recordAttendance(context, params.id, body)),
  }),
];
