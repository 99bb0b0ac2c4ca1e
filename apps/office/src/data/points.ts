import { unwrap } from '@single-shift/api-client';
import type { ExchangeStatus, QuizInput, VideoInput } from '@single-shift/rules';
import { api, byId, once, sending } from './api.ts';
import { FRESH, usePaged } from './use-paged.ts';

export const useExchanges = (status: ExchangeStatus) =>
  usePaged(
    ['exchanges', status],
    (cursor) => api.GET('/staff/exchanges', { params: { query: { status, cursor } } }),
    FRESH,
  );

export const fulfilExchange = (id: string, body: { code: string }) =>
  unwrap(api.POST('/staff/exchanges/{id}/fulfil', { ...byId(id), body }));

export const failExchange = (id: string, body: { reason: string }) =>
  unwrap(api.POST('/staff/exchanges/{id}/fail', { ...byId(id), body }));

export const useVideos = () =>
  usePaged(['videos'], (cursor) => api.GET('/staff/videos', { params: { query: { cursor } } }));

export const uploadVideo = ({ video, ...query }: VideoInput & { video: File }, key: string) =>
  unwrap(api.POST('/staff/videos', { params: { query }, ...sending(video), ...once(key) }));

export const retireVideo = (id: string) => unwrap(api.POST('/staff/videos/{id}/retire', byId(id)));

export const useQuizzes = (past: boolean) =>
  usePaged(['quizzes', past], (cursor) =>
    api.GET('/staff/quizzes', { params: { query: { past, cursor, limit: 40 } } }),
  );

export const scheduleQuiz = (body: QuizInput, key: string) =>
  unwrap(api.POST('/staff/quizzes', { body, ...once(key) }));

export const replaceQuiz = (id: string, body: QuizInput, key: string) =>
  unwrap(api.POST('/staff/quizzes/{id}/replace', { ...byId(id), body, ...once(key) }));

export const deleteQuiz = (id: string) => unwrap(api.DELETE('/staff/quizzes/{id}', byId(id)));
