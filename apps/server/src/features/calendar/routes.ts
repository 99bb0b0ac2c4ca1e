import { z } from 'zod';
import { done, emptyReply, fileBytes, route } from '../../platform/http/route.ts';
import { hasFeed, issueFeed, renderFeed, revokeFeed } from './feed.ts';

const ownFeed = { url: '/me/calendar-feed', access: 'worker' } as const;

export const routes = [
  route({
    ...ownFeed,
    method: 'GET',
    summary: 'Whether the worker has a calendar feed',
    reply: z.object({ isOn: z.boolean() }),
    handle: async ({ db, actor }) => ({ isOn: await hasFeed(db, actor.id) }),
  }),
  route({
    ...ownFeed,
    method: 'PUT',
    summary: 'Make a private feed of confirmed shifts, ending any earlier one',
    reply: z.object({ path: z.string().describe('On this server. It is shown only this once.') }),
    handle: async (context) => ({ path: `/calendar/${await issueFeed(context)}/shifts.ics` }),
  }),
  route({
    ...ownFeed,
    method: 'DELETE',
    summary: 'Revoke the feed',
    reply: emptyReply,
    handle: (context) => revokeFeed(context).then(done),
  }),
  route({
    method: 'GET',
    url: '/calendar/:token/shifts.ics',
    summary: 'A feed in iCalendar format. Its address is its secret.',
    access: 'public',
    params: z.object({ token: z.string().max(100) }),
    reply: fileBytes,
    replyType: 'text/calendar; charset=utf-8',
    handle: async (context, { params }) => Buffer.from(await renderFeed(context, params.token)),
  }),
];
