import { unwrap } from '@single-shift/api-client';
import { api, byId, problemOf } from './api.ts';
import { FRESH, usePaged } from './use-paged.ts';

export const useFailedJobs = () =>
  usePaged(
    ['failed-jobs'],
    (cursor) => api.GET('/staff/failed-jobs', { params: { query: { cursor } } }),
    FRESH,
  );

/** A job may have succeeded by itself since the list was fetched. */
function unlessGone(error: unknown): void {
  if (problemOf(error)?.code !== 'not_found') throw error;
}

export async function retryJobs(jobs: { id: string }[]): Promise<void> {
  for (const { id } of jobs) {
    await unwrap(api.POST('/staff/failed-jobs/{id}/retry', byId(id))).catch(unlessGone);
  }
}

export const dismissJob = (id: string) =>
  unwrap(api.POST('/staff/failed-jobs/{id}/dismiss', byId(id))).catch(unlessGone);
