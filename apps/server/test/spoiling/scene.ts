import fs from 'node:fs';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { App } from '../support/app.ts';
import { bearer, ok } from '../support/caller.ts';
import { ORIGINATOR } from '../support/month-end.ts';
import {
  addPayableWorker,
  hoursOn,
  putPhoto,
  requestPayout,
  settle,
  submitId,
  work,
} from '../support/pay.ts';
import { exchange, givePoints, sendVideo } from '../support/points.ts';
import * as samples from '../support/samples.ts';
import { addApiToken } from '../../src/features/auth/index.ts';
import { contextFor } from '../../src/platform/context.ts';

const { PASSWORD, QUIZ, TRAINING, uniqueEmail } = samples;
const [WORKED_ON, TODAY, AHEAD] = ['2027-01-05', '2027-01-06', '2027-01-09'];
const HOURS = hoursOn(WORKED_ON, '10:00', '15:30');
const PHOTO = fs.readFileSync(samples.PHOTO_FILE);
const SHEET =
  Buffer.from(`title,venue,category,date,start time,end time,break minutes,hourly pay,slots
配膳,迎賓館,bridal,${AHEAD},10:00,15:00,0,1400,3`);

/** What a field of each name takes, where its schema alone does not tell. */
const VALUES = {
  ...samples.VENUE,
  ...samples.PROFILE,
  ...samples.POSTING,
  ...samples.BANK_ACCOUNT,
  ...ORIGINATOR,
  ...TRAINING,
  ...QUIZ,
  ...HOURS,
  password: PASSWORD,
  newPassword: 'another long passphrase',
  email: uniqueEmail(),
  code: '0005',
  month: '2026-12',
  docType: 'passport',
  workDate: '2026-12-28',
  consented: true,
  south: 35,
  north: 36,
  west: 139,
  east: 140,
  bands: [{ fromYen: 0, taxYen: 0, excessPercent: 0 }],
  date: AHEAD,
  'date-time': `${AHEAD}T08:00`,
};

async function twoDaysAgo(app: App, act) {
  const now = app.now();
  app.setTime('2027-01-04T09:00+09:00');
  return act().finally(() => app.setTime(now));
}

async function addShifts(app: App, worker) {
  await work(app, worker, { date: '2026-12-20', dailyPayOk: false });
  const worked = await work(app, worker, { date: '2027-01-04' });
  const disputed = { ...hoursOn('2027-01-04', '10:00', '16:00'), reason: '残業' };
  await ok(worker.post(`/applications/${worked.id}/dispute`, disputed));
  await ok(worker.post(`/applications/${worked.id}/reports`, { kind: 'injury', body: 'けが' }));
  await work(app, worker, { date: WORKED_ON });

  const today = await worker.book(await app.addPosting({ date: TODAY }));
  await ok(worker.post(`/applications/${today.id}/late`, { minutes: 5 }));
  await ok(worker.post(`/applications/${today.id}/messages`, { body: '質問' }));
  await worker.book(await app.addPosting({ date: '2027-01-12' }));
  await ok(worker.apply(await app.addPosting({ date: '2027-01-13' })));
  return today;
}

async function addOthers(app: App) {
  const paid = await addPayableWorker(app);
  await work(app, paid, { date: '2027-01-03' });
  await ok(app.staff.post(`/staff/payouts/${(await ok(requestPayout(paid))).id}/start`));
  await (await work(app, paid, { date: '2027-01-04' })).correct('10:00', '16:00');
  await ok(
    app.staff.post(`/staff/workers/${paid.id}/cash-payments`, {}, { 'idempotency-key': 'cash' }),
  );

  const reviewed = await app.addWorker();
  await submitId(reviewed);
  await twoDaysAgo(app, async () => reviewed.book(await app.addPosting({ date: WORKED_ON })));
  return reviewed.book(await app.addPosting({ date: '2027-01-14', slots: 1 }));
}

/** Overpaid once, absent once, paid into another's account, and past the daily tax table. */
async function addHardCase(app: App) {
  const worker = await addPayableWorker(app);
  const account = { ...samples.BANK_ACCOUNT, holderKana: 'タニン', password: PASSWORD };
  const overpaid = await work(app, worker, { date: '2026-10-20' });
  await ok(settle(app, await ok(requestPayout(worker)), 'paid'));
  await ok(overpaid.correct('10:00', '14:00'));
  for (const date of ['2026-11-15', '2026-12-10', VALUES.workDate])
    await work(app, worker, { date });
  await ok(worker.put('/me/bank-account', account));
  const missed = await twoDaysAgo(app, async () => {
    await ok(requestPayout(worker));
    return worker.book(await app.addPosting({ date: WORKED_ON }));
  });
  await ok(app.staff.post(`/staff/applications/${missed.id}/no-show`));
}

async function addNewcomer(app: App) {
  const newcomer = await app.addWorker();
  const { urls } = await ok(newcomer.post('/identity/uploads', { docType: 'passport' }));
  for (const url of Object.values(urls)) await ok(putPhoto(newcomer, url, PHOTO));
  return newcomer;
}

/** The newest ids of each table that has any. */
async function idsByTable({ db }: App) {
  const { rows } = await sql`select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' order by 1`.execute(
    db,
  );
  const ids = {};
  for (const { name } of rows) {
    const newest = await db.selectFrom(name).select('id').orderBy('id', 'desc').limit(20).execute();
    if (newest.length > 0) ids[name] = newest.map(({ id }) => id);
  }
  return ids;
}

/** An agency with something of every kind, so that each route has a real subject to act on. */
export async function setScene(app: App) {
  const { staff } = app;
  const worker = await addPayableWorker(app);
  const today = await addShifts(app, worker);
  const full = await addOthers(app);
  await ok(worker.post(`/postings/${full.postingId}/waitlist`));
  await addHardCase(app);
  await app.addVenue({ name: '迎賓館' });
  await ok(
    staff.put('/staff/rates/minimum-wages', { ...VALUES, effectiveFrom: AHEAD, hourlyYen: 1300 }),
  );
  await app.addPosting({ draft: true });
  const { id: postingId } = await app.addPosting();
  await ok(staff.post('/staff/posting-templates', { name: '披露宴', postingId }));
  await ok(worker.post('/saved-searches', { prefecture: '13' }));

  const addSession = (startsAt) => ok(staff.post('/staff/training', { ...TRAINING, startsAt }));
  await ok(worker.post(`/training/${(await addSession('2027-01-20T10:00')).id}/book`));
  await addSession('2027-01-21T10:00');
  await givePoints(staff, worker, 1000);
  await ok(exchange(worker));
  await ok(sendVideo(staff));
  for (const date of [TODAY, '2027-01-20'])
    await ok(staff.post('/staff/quizzes', { ...QUIZ, date }));
  await ok(
    staff.post(`/staff/workers/${worker.id}/school-holidays`, {
      firstDay: '2027-03-01',
      lastDay: '2027-03-31',
    }),
  );
  await ok(staff.put('/staff/originator', ORIGINATOR));
  await ok(staff.post('/staff/months/2026-12/close'));
  await app.sweep();

  const colleague = { name: '経理', role: 'payroll', email: uniqueEmail(), password: PASSWORD };
  await ok(staff.post('/staff/accounts', colleague));
  const { code } = await ok(staff.post(`/staff/postings/${today.postingId}/clock-code`));
  const { path } = await ok(worker.put('/me/calendar-feed'));
  const operator = contextFor(app.system.services, { kind: 'operator' });
  const callers = {
    public: [{}],
    worker: [worker, await addNewcomer(app)].map(({ token }) => bearer(token)),
    staff: [bearer(await addApiToken(operator, { name: 'Spoiler', role: 'admin' }))],
  };

  const unfinishedJobs = sql`select from pgboss.job where state < 'completed' and start_after <= now()`;
  await expect.poll(async () => (await unfinishedJobs.execute(app.db)).rows).toEqual([]);
  return {
    callers,
    ids: await idsByTable(app),
    files: [PHOTO, fs.readFileSync(samples.VIDEO_FILE), SHEET],
    /** Each is tried in turn, until a route accepts one. */
    valueSets: [
      VALUES,
      { ...VALUES, email: worker.email, code, token: path.split('/')[2], points: 500, minutes: 5 },
      { ...VALUES, email: colleague.email, code, month: '2026-11', ids: postingId },
    ],
  };
}
