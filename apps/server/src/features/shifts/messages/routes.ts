import { fields, messageForm } from '@single-shift/rules';
import { z } from 'zod';
import { FIRST_PAGE, pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { type Access, done, emptyReply, idParams, route } from '../../../platform/http/route.ts';
import { announce, markThreadRead, sendMessage } from './send.ts';
import { listUnread, messageSchema, readThread, unreadMessageSchema } from './view.ts';

/** A thread is the same from both its ends. */
const threadRoutes = (prefix: '' | '/staff', reader: Access, writer: Access) => [
  route({
    method: 'GET',
    url: `${prefix}/applications/:id/messages`,
    summary: "A booking's thread, newest first",
    access: reader,
    params: idParams,
    query: pageQuery,
    reply: pageSchema(messageSchema),
    handle: (context, { params, query }) => readThread(context, params.id, query),
  }),
  route({
    method: 'POST',
    url: `${prefix}/applications/:id/messages`,
    summary: "Write in a booking's thread",
    access: writer,
    params: idParams,
    body: messageForm,
    reply: pageSchema(messageSchema),
    status: 201,
    handle: async (context, { params, body }) =>
      readThread(context, await sendMessage(context, params.id, body.body), FIRST_PAGE),
  }),
  route({
    method: 'POST',
    url: `${prefix}/applications/:id/messages/read`,
    summary: "Mark the other side's messages read, up to one of them",
    access: writer,
    params: idParams,
    body: z.object({ upToId: fields.id }),
    reply: emptyReply,
    handle: (context, { params, body }) =>
      markThreadRead(context, params.id, body.upToId).then(done),
  }),
];

export const messageRoutes = [
  ...threadRoutes('', 'worker', 'worker'),
  ...threadRoutes('/staff', 'staff', 'coordinator'),
  route({
    method: 'GET',
    url: '/staff/messages',
    summary: "Workers' messages that nobody has read, newest first",
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(unreadMessageSchema),
    handle: ({ db }, { query }) => listUnread(db, query),
  }),
  route({
    method: 'POST',
    url: '/staff/postings/:id/announcements',
    summary: 'Write in the thread of everyone who is booked',
    access: 'coordinator',
    params: idParams,
    body: messageForm,
    reply: emptyReply,
    status: 201,
    handle: (context, { params, body }) => announce(context, params.id, body.body).then(done),
  }),
];
