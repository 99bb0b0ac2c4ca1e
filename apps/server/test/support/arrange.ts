import { bearer, callerAt, ok } from './caller.ts';
import { PASSWORD, POSTING, PROFILE, uniqueEmail, VENUE } from './samples.ts';

/** Puts a server in a test's start state, through its API. Postings are on `date` unless told. */
export function arrangerAt(origin: string, adminToken: string, date: string) {
  const visitor = callerAt(origin);
  const staff = callerAt(origin, bearer(adminToken));

  const addVenue = (venue = {}) => ok(staff.post('/staff/venues', { ...VENUE, ...venue }));

  async function addPosting(posting: Record<string, unknown> = {}) {
    const venueId = posting.venueId ?? (await addVenue()).id;
    return ok(staff.post('/staff/postings', { ...POSTING, date, ...posting, venueId }));
  }

  async function editPosting(id: string, changes: object) {
    const current = await ok(staff.get(`/staff/postings/${id}`));
    return staff.put(`/staff/postings/${id}`, { ...current, deadline: null, ...changes });
  }

  /** With `null`, the worker has signed up and has no profile yet. */
  async function addWorker(profile: object | null = {}) {
    const email = uniqueEmail();
    const { token } = await ok(visitor.post('/auth/signup', { email, password: PASSWORD }));
    const worker = callerAt(origin, bearer(token));
    const { id } = await ok(
      profile ? worker.put('/me/profile', { ...PROFILE, ...profile }) : worker.get('/me'),
    );

    const apply = (posting: { id: string }) =>
      worker.post('/applications', { postingId: posting.id });
    async function book(posting: { id: string }, documents = {}) {
      const application = await ok(apply(posting));
      return ok(staff.post(`/staff/applications/${application.id}/confirm`, documents));
    }
    return { ...worker, id, email, token, apply, book };
  }

  return { origin, visitor, staff, addVenue, addPosting, editPosting, addWorker };
}
