import { unwrap } from '@single-shift/api-client';
import { api, byId, once } from './api.ts';
import { LIVE, usePaged } from './use-paged.ts';

export const useUnreadMessages = () =>
  usePaged(
    ['unread-messages'],
    (cursor) => api.GET('/staff/messages', { params: { query: { cursor } } }),
    LIVE,
  );

export const useThread = (id: string) =>
  usePaged(
    ['thread', id],
    (cursor) =>
      api.GET('/staff/applications/{id}/messages', { params: { path: { id }, query: { cursor } } }),
    LIVE,
  );

export const sendMessage = (id: string, body: { body: string }, key: string) =>
  unwrap(api.POST('/staff/applications/{id}/messages', { ...byId(id), body, ...once(key) }));

export const markThreadRead = (id: string, upToId: string) =>
  unwrap(api.POST('/staff/applications/{id}/messages/read', { ...byId(id), body: { upToId } }));

export const announceToCrew = (id: string, body: { body: string }, key: string) =>
  unwrap(api.POST('/staff/postings/{id}/announcements', { ...byId(id), body, ...once(key) }));
