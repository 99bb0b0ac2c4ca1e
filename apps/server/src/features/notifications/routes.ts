import { fields } from '@single-shift/rules';
import { z } from 'zod';
import { pageQuery, pageSchema } from '../../platform/db/page.ts';
import { done, emptyReply, route } from '../../platform/http/route.ts';
import { deviceSchema, saveDeviceToken } from './device-tokens.ts';
import { inboxSchema, markRead, readInbox } from './inbox.ts';
import { mailSchema, readOutbox } from './outbox.ts';
import { markShown } from './push-queue.ts';

export const routes = [
  route({
    method: 'GET',
    url: '/notifications',
    summary: 'The inbox, newest first, and the pushes that wait to be shown',
    access: 'worker',
    query: pageQuery,
    reply: inboxSchema,
    handle: (context, { query }) => readInbox(context, query),
  }),
  route({
    method: 'POST',
    url: '/notifications/read',
    summary: 'Mark the inbox read up to a notification',
    access: 'worker',
    body: z.object({ upToSequence: z.int32().min(0) }),
    reply: emptyReply,
    handle: (context, { body }) => markRead(context, body.upToSequence).then(done),
  }),
  route({
    method: 'POST',
    url: '/notifications/shown',
    summary: 'Acknowledge pushes that the app has shown',
    access: 'worker',
    body: z.object({ ids: z.array(fields.id).min(1).max(100) }),
    reply: emptyReply,
    handle: (context, { body }) => markShown(context, body.ids).then(done),
  }),
  route({
    method: 'PUT',
    url: '/me/device-token',
    summary: "Register this phone's push token, until it signs out",
    access: 'worker',
    body: deviceSchema,
    reply: emptyReply,
    handle: (context, { body }) => saveDeviceToken(context, body).then(done),
  }),
  route({
    method: 'GET',
    url: '/staff/outbox',
    summary: 'Mail that the local mailer kept, newest first',
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(mailSchema),
    handle: ({ db }, { query }) => readOutbox(db, query),
  }),
];
