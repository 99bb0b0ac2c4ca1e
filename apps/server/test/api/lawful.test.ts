import { addDays } from '@single-shift/rules';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/app.ts';
import { ok } from '../support/caller.ts';
import { offences } from '../support/inspector.ts';
import { cardUntil, MINOR, MINOR_DOCUMENTS, ON_VISA } from '../support/lawful.ts';
import { POSTING, PROFILE } from '../support/samples.ts';

const SEED = 20_270_106;
const STEPS = 900;

/** Birthdays and limits that all fall inside the fortnight around 1 April 2027. */
const PEOPLE = [
  { birthDate: '2011-04-01' },
  { birthDate: '2011-04-02' },
  { birthDate: '2009-04-03' },
  MINOR,
  ON_VISA,
  { ...MINOR, ...ON_VISA },
  { workStatus: 'other_visa' },
  {},
];

/** On both sides of Tokyo's minimum, for shifts of 4 and of 8 hours. */
const WAGES = [
  { hourlyYen: 1279 },
  { hourlyYen: 1280 },
  { dailyWageYen: 5120 },
  { dailyWageYen: 10_240 },
];

const day = fc.integer({ min: 0, max: 13 }).map((offset) => addDays('2027-03-28', offset));
const times = fc
  .record({
    date: day,
    adultsOnly: fc.constantFrom(false, false, false, false, true),
    hours: fc.constantFrom(
      ['09:00', '17:45', 45],
      ['09:00', '17:45', 45],
      ['08:00', '17:01', 60],
      ['05:00', '09:00', 0],
      ['04:59', '08:00', 0],
      ['18:00', '22:00', 0],
      ['18:00', '22:01', 0],
      ['21:00', '02:00', 0],
      ['10:00', '16:01', 0],
    ),
  })
  .map(({ hours: [startTime, endTime, breakMinutes], ...rest }) => ({
    ...rest,
    startTime,
    endTime,
    breakMinutes,
  }));

const step = fc.record({
  action: fc.constantFrom(
    'apply',
    'apply',
    'apply',
    'apply',
    'confirm',
    'confirm',
    'edit',
    'edit',
    'profile',
    'otherJob',
    'holiday',
  ),
  who: fc.nat(PEOPLE.length - 1),
  which: fc.nat(),
  times,
  day,
  hasPapers: fc.boolean(),
});

test(
  'no run of postings, edits, applications and confirmations leaves an unlawful booking',
  { timeout: 240_000 },
  async ({ app }) => {
    const venueId = (await app.addVenue()).id;
    const workers = [];
    for (const person of PEOPLE)
      workers.push({ ...(await app.addWorker(person)), applications: [] });
    const refusals = new Set();

    async function take({ action, who, which, hasPapers, ...given }) {
      const worker = workers[who];
      const own = worker.applications[which % worker.applications.length];
      if (action === 'otherJob')
        return worker.put('/me/other-jobs', { dates: [given.day], minutes: (which % 5) * 60 });
      if (action === 'profile')
        return worker.put('/me/profile', {
          ...PROFILE,
          ...PEOPLE[which % 3 ? who : which % PEOPLE.length],
          checkAgain: true,
        });
      if (action === 'holiday' && who === 4) {
        return app.staff.post(`/staff/workers/${worker.id}/school-holidays`, {
          firstDay: '2027-04-02',
          lastDay: given.day,
        });
      }
      if (own && action === 'edit') return app.editPosting(own.postingId, given.times);
      if (own && action === 'confirm') {
        const papers = { ...MINOR_DOCUMENTS, ...cardUntil(given.day), changedDetails: true };
        return app.staff.post(`/staff/applications/${own.id}/confirm`, hasPapers ? papers : {});
      }
      const posted = await app.staff.post('/staff/postings', {
        ...POSTING,
        venueId,
        ...given.times,
        ...WAGES[which % 16],
      });
      const applied = posted.status === 201 ? await worker.apply(posted.body) : posted;
      if (applied.status === 201) worker.applications.push(applied.body);
      return applied;
    }

    const steps = await fc.sample(step, { seed: SEED, numRuns: STEPS, unbiased: true });
    for (const [index, next] of steps.entries()) {
      const { status, body } = await take(next);
      expect(status).toBeLessThan(500);
      if (status >= 300) {
        refusals.add(body.code).add(body.reason?.code).add(body.errors?.[0].code);
        continue;
      }
      const worker = workers[next.who];
      const [me, applications, schedule] = await Promise.all(
        ['/me', '/applications?limit=100', '/schedule'].map((url) => ok(worker.get(url))),
      );
      expect(offences(me, applications.items, schedule), `seed ${SEED}, step ${index}`).toEqual([]);
    }

    // The run proves something only if it pressed against each limit.
    expect([...refusals]).toEqual(
      expect.arrayContaining([
        'below_minimum_wage',
        'break_too_short',
        'too_young',
        'adults_only',
        'minor_night_work',
        'minor_daily_hours',
        'minor_weekly_hours',
        'visa_hours',
        'holiday_daily_hours',
        'no_day_off',
        'documents_required',
        'card_expires',
        'edit_breaks_booking',
        'profile_breaks_booking',
      ]),
    );
  },
);

test('the inspector does find an offence', () => {
  const night = {
    status: 'confirmed',
    posting: {
      ...POSTING,
      date: '2027-01-09',
      startTime: '18:00',
      endTime: '22:01',
      dailyWageYen: 5120,
    },
  };
  expect(
    offences({ ...PROFILE, ...MINOR }, [night], { otherJobs: [], schoolHolidays: [] }),
  ).toEqual(['under the minimum on 2027-01-09', 'night on 2027-01-09', 'no papers on 2027-01-09']);
});
