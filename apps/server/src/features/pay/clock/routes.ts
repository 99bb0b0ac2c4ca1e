import { clockForm, manualClockForm } from '@single-shift/rules';
import { z } from 'zod';
import { idParams, route } from '../../../platform/http/route.ts';
import {
  applicationSchema,
  readOwnApplication,
  readStaffApplication,
  staffApplicationSchema,
} from '../../shifts/index.ts';
import { clockByHand, clockWithCode } from './clock.ts';
import { issueClockCode } from './code.ts';

export const clockRoutes = [
  route({
    method: 'POST',
    url: '/applications/:id/clock',
    summary: "Clock in or out with the posting's code",
    access: 'worker',
    params: idParams,
    body: clockForm,
    reply: applicationSchema,
    handle: async (context, { params, body }) =>
      readOwnApplication(context, await clockWithCode(context, params.id, body)),
  }),
  route({
    method: 'POST',
    url: '/staff/applications/:id/clock',
    summary: 'Clock a worker in or out by hand',
    access: 'coordinator',
    params: idParams,
    body: manualClockForm,
    reply: staffApplicationSchema,
    handle: async (context, { params, body }) =>
      readStaffApplication(context.db, await clockByHand(context, params.id, body)),
  }),
  route({
    method: 'POST',
    url: '/staff/postings/:id/clock-code',
    summary: "The posting's code for clocking in and out, which its QR code holds too",
    access: 'coordinator',
    params: idParams,
    reply: z.object({ code: z.string() }),
    handle: (context, { params }) => issueClockCode(context, params.id),
  }),
];
