import fs from 'node:fs';
import { type Application, createApiClient, type paths, unwrap } from '@single-shift/api-client';
import { addDays, addMs, dayOf, HOUR_MS, type StaffRole, timeOf } from '@single-shift/rules';
import {
  BANK_ACCOUNT,
  PASSWORD,
  PHOTO_FILE,
  POSTING,
  PROFILE,
  uniqueEmail,
  VENUE,
  VIDEO_FILE,
} from '../../apps/server/test/support/samples.ts';

type BodyOf<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Partial<Body>
  : never;

export type Agency = ReturnType<typeof agencyAt>;

/** A day in Japan, counted from today. */
export const inDays = (days: number) => addDays(dayOf(new Date()), days);

/** The date and times of a three-hour shift that starts so many hours from now. */
export function startingIn(hours: number) {
  const start = addMs(new Date(), hours * HOUR_MS);
  return {
    date: dayOf(start),
    startTime: timeOf(start),
    endTime: timeOf(addMs(start, 3 * HOUR_MS)),
  };
}

/** Two days ago, paying ¥8,400. */
export const PAST_WEDDING = { date: inDays(-2), endTime: '17:00', breakMinutes: 60 };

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
      return unwrap(api.POST('/staff/applications/{id}/confirm', { params: { path }, body: {} }));
    }
    /** Submits an ID, and saves a bank account. */
    async function submitId() {
      const body = { docType: 'passport' } as const;
      const { urls } = await unwrap(own.POST('/identity/uploads', { body }));
      for (const url of Object.values(urls)) {
        await fetch(url, {
          method: 'PUT',
          headers: { authorization: `Bearer ${token}` },
          body: fs.readFileSync(PHOTO_FILE),
        });
      }
      await unwrap(own.POST('/identity', { body }));
      await unwrap(own.PUT('/me/bank-account', { body: BANK_ACCOUNT }));
    }
    async function verify() {
      await submitId();
      await unwrap(api.POST('/staff/identity/{id}/verify', { params: { path: { id } } }));
    }
    const givePoints = (delta: number) =>
      unwrap(
        api.POST('/staff/workers/{id}/points', {
          params: { path: { id } },
          body: { delta, reason: 'お礼' },
        }),
      );
    return { id, ...credentials, token, api: own, apply, book, submitId, verify, givePoints };
  }

  async function addStaff(role: StaffRole) {
    const credentials = { email: uniqueEmail(), password: PASSWORD };
    const staff = await unwrap(
      api.POST('/staff/accounts', { body: { name: '小林 恵', role, ...credentials } }),
    );
    return { ...staff, ...credentials };
  }

  function approveAsPlanned({ id, posting }: Application) {
    const body = {
      checkIn: posting.startsAt,
      checkOut: posting.endsAt,
      breakMinutes: posting.breakMinutes,
    };
    return unwrap(api.POST('/staff/applications/{id}/approve', { params: { path: { id } }, body }));
  }

  const addVideo = (title: string) =>
    unwrap(
      api.POST('/staff/videos', {
        params: { query: { title, points: 10 } },
        body: VIDEO_FILE,
        bodySerializer: (file) => fs.readFileSync(file),
      }),
    );

  return { api, addVideo, approveAsPlanned, addVenue, addPosting, addWorker, addStaff };
}
