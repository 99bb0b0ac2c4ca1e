import { createApiClient, type paths, unwrap } from '@single-shift/api-client';
import { addDays, dayOf, type StaffRole } from '@single-shift/rules';
import {
  PASSWORD,
  POSTING,
  PROFILE,
  uniqueEmail,
  VENUE,
} from '../../apps/server/test/support/samples.ts';

type BodyOf<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Partial<Body>
  : never;

export type Agency = ReturnType<typeof agencyAt>;

/** A day in Japan, counted from today. */
export const inDays = (days: number) => addDays(dayOf(new Date()), days);

/** Arranges a test's start state through the public API. */
export function agencyAt(origin: string, adminToken: string) {
  const clientFor = (token: string) =>
    createApiClient(origin, () => ({ authorization: `Bearer ${token}` }));
  const api = clientFor(adminToken);

  const addVenue = (venue: BodyOf<paths['/staff/venues']['post']> = {}) =>
    unwrap(api.POST('/staff/venues', { body: { ...VENUE, ...venue } }));

  async function addPosting(posting: BodyOf<paths['/staff/postings']['post']> = {}) {
    const venueId = posting.venueId ?? (await addVenue()).id;
    return unwrap(
      api.POST('/staff/postings', { body: { ...POSTING, date: inDays(3), ...posting, venueId } }),
    );
  }

  /** With `null`, the worker has signed up and has no profile yet. */
  async function addWorker(profile: BodyOf<paths['/me/profile']['put']> | null = {}) {
    const credentials = { email: uniqueEmail(), password: PASSWORD };
    const { token } = await unwrap(api.POST('/auth/signup', { body: credentials }));
    const own = clientFor(token);
    if (profile) await unwrap(own.PUT('/me/profile', { body: { ...PROFILE, ...profile } }));
    const { id } = await unwrap(own.GET('/me'));

    const apply = (postingId: string) => unwrap(own.POST('/applications', { body: { postingId } }));
    async function book(postingId: string) {
      const path = { id: (await apply(postingId)).id };
      return unwrap(api.POST('/staff/applications/{id}/confirm', { params: { path } }));
    }
    return { id, ...credentials, token, api: own, apply, book };
  }

  async function addStaff(role: StaffRole) {
    const credentials = { email: uniqueEmail(), password: PASSWORD };
    const staff = await unwrap(
      api.POST('/staff/accounts', { body: { name: '小林 恵', role, ...credentials } }),
    );
    return { ...staff, ...credentials };
  }

  return { api, addVenue, addPosting, addWorker, addStaff };
}
