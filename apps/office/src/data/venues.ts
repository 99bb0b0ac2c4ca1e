import { unwrap } from '@single-shift/api-client';
import type { VenueInput } from '@single-shift/rules';
import { api, byId, once } from './api.ts';
import { usePaged } from './use-paged.ts';

export const useVenues = (q: string | undefined) =>
  usePaged(['venues', q], (cursor) =>
    api.GET('/staff/venues', { params: { query: { q, cursor } } }),
  );

export const createVenue = (body: VenueInput, key: string) =>
  unwrap(api.POST('/staff/venues', { body, ...once(key) }));

export const editVenue = (id: string, body: VenueInput & { version?: number }) =>
  unwrap(api.PUT('/staff/venues/{id}', { ...byId(id), body }));
