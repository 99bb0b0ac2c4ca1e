import { addMs, MINUTE_MS } from '@single-shift/rules';
import { Pool } from 'undici';
import { expect } from 'vitest';
import { expoPush } from '../../src/adapters/expo-push.ts';
import { startWorkerSession } from '../../src/features/auth/sessions.ts';
import { type App, test as base } from '../support/app.ts';
import { bearer, type Caller, callerAt, ok } from '../support/caller.ts';
import { failedJobsOf, finishJobs } from '../support/jobs.ts';
import {
  newPushToken,
  PUSH_ACCESS_TOKEN,
  type PushStandIn,
  startPushService,
} from '../support/push-service.ts';
import { PASSWORD } from '../support/samples.ts';

const test = base.extend<{ expo: PushStandIn }>({
  async expo({ app }, provide) {
    await using expo = await startPushService();
    // A pool connects to its own origin alone, whatever address the SDK asks for.
    const httpAgent = new Pool(expo.origin);
    app.providers.pushService = expoPush({ accessToken: PUSH_ACCESS_TOKEN, httpAgent });
    await provide(expo);
    await httpAgent.close();
    await app.db.deleteFrom('phonePushes').execute();
  },
});

async function withToken<Phone extends Caller>(phone: Phone, pushToken = newPushToken()) {
  await ok(phone.put('/me/device-token', { token: pushToken }));
  return { ...phone, pushToken };
}

const anotherSession = async (app: App, worker: { id: string }) =>
  callerAt(app.origin, bearer(await startWorkerSession({ db: app.db, now: app.now() }, worker.id)));

/** As the app does it. Gives the titles that it showed. */
async function showLocally(caller: Caller) {
  const { toShow } = await ok(caller.get('/notifications'));
  if (toShow.length > 0)
    await ok(caller.post('/notifications/shown', { ids: toShow.map(({ id }) => id) }));
  return toShow.map(({ title }) => title);
}

async function confirm(app: App, worker) {
  const booking = await worker.book(await app.addPosting());
  await finishJobs(app);
  return booking;
}

async function sweepAfter(app: App, minutes: number) {
  app.setTime(addMs(app.now(), minutes * MINUTE_MS));
  await app.sweep();
  await finishJobs(app);
}

const storedToken = async (phone: Caller) => (await ok(phone.get('/me'))).pushToken;

const CONFIRMED = 'Your shift is confirmed';

test('a closed app hears of a cancellation, and does not show it again', async ({ app, expo }) => {
  const phone = await withToken(await app.addWorker());
  const { id } = await confirm(app, phone);

  await ok(
    app.staff.post(`/staff/applications/${id}/cancel`, { cause: 'employer', reason: '宴会の中止' }),
  );
  await finishJobs(app);

  const [notification] = (await ok(phone.get('/notifications'))).items;
  expect(expo.taken).toMatchObject([
    { title: CONFIRMED },
    {
      to: phone.pushToken,
      title: notification.title,
      body: expect.stringContaining('宴会の中止'),
      data: {
        id: notification.id,
        type: 'application_status',
        applicationId: id,
        status: 'cancelled',
      },
      priority: 'high',
      channelId: 'shifts',
      ttl: 86_400,
    },
  ]);
  expect(await showLocally(phone)).toEqual([]);
  expect(await showLocally(await anotherSession(app, phone))).toEqual([]);
});

test('a push is named as its platform needs, so that a repeat replaces it', async ({
  app,
  expo,
}) => {
  const worker = await app.addWorker();
  const tokens = { ios: newPushToken(), android: newPushToken() };
  for (const [platform, token] of Object.entries(tokens))
    await ok((await anotherSession(app, worker)).put('/me/device-token', { token, platform }));

  await confirm(app, worker);

  const [[ios], [android]] = Object.values(tokens).map(expo.takenFor);
  expect([ios.collapseId, android.tag, android.collapseId]).toEqual([
    ios.data.id,
    ios.data.id,
    undefined,
  ]);
});

test('a browser and a phone with no token still collect theirs', async ({ app, expo }) => {
  const [phone, tokenless] = [await withToken(await app.addWorker()), await app.addWorker()];
  const browser = await anotherSession(app, phone);

  await confirm(app, phone);
  await confirm(app, tokenless);

  expect(expo.taken).toMatchObject([{ to: phone.pushToken }]);
  expect(await showLocally(phone)).toEqual([]);
  expect([await showLocally(browser), await showLocally(browser)]).toEqual([[CONFIRMED], []]);
  expect(await showLocally(tokenless)).toEqual([CONFIRMED]);
});

test('pushes go in hundreds, and only the batch that failed is sent again', async ({
  app,
  expo,
}) => {
  const worker = await app.addWorker();
  const tokens = [];
  for (let count = 0; count < 130; count++)
    tokens.push((await withToken(await anotherSession(app, worker))).pushToken);
  expo.outages.push(503, 429);

  await confirm(app, worker);

  expect(expo.requestSizes).toEqual([30, 100]);
  expect(new Set(expo.taken.map(({ to }) => to))).toEqual(new Set(tokens));
});

test('in an outage an open app shows the push itself, and is then not sent it', async ({
  app,
  expo,
}) => {
  const open = await withToken(await app.addWorker());
  const closed = await withToken(await anotherSession(app, open));
  const browser = await anotherSession(app, open);
  expo.outages.push(...Array.from({ length: 20 }, () => 500));

  await open.book(await app.addPosting());
  await expect.poll(() => showLocally(open)).toEqual([CONFIRMED]);
  expo.outages.length = 0;
  await finishJobs(app);

  expect(expo.taken).toMatchObject([{ to: closed.pushToken }]);
  expect([await showLocally(open), await showLocally(closed)]).toEqual([[], []]);
  expect(await showLocally(browser)).toEqual([CONFIRMED]);
});

test('a token that a ticket calls dead, or that is no token, is forgotten', async ({
  app,
  expo,
}) => {
  const dead = await withToken(await app.addWorker());
  const odd = await withToken(await anotherSession(app, dead), 'no token at all');
  const alive = await withToken(await anotherSession(app, dead));
  expo.ticketErrors.set(dead.pushToken, 'DeviceNotRegistered');

  await confirm(app, dead);

  expect(await Promise.all([dead, odd, alive].map(storedToken))).toEqual([
    null,
    null,
    alive.pushToken,
  ]);
  expect(await Promise.all([dead, odd, alive].map(showLocally))).toEqual([
    [CONFIRMED],
    [CONFIRMED],
    [],
  ]);
  expect(await failedJobsOf(app, dead)).toEqual([]);
});

test("another app's token does not silence the rest of its batch", async ({ app, expo }) => {
  const phone = await withToken(await app.addWorker());
  await withToken(await anotherSession(app, phone), newPushToken('theirs'));

  await confirm(app, phone);

  expect(expo.takenFor(phone.pushToken)).toHaveLength(1);
});

test('a receipt is read once, after 15 minutes, and can end a token', async ({ app, expo }) => {
  const gone = await withToken(await app.addWorker());
  const back = await withToken(await anotherSession(app, gone));
  const fine = await withToken(await anotherSession(app, gone));
  for (const { pushToken } of [gone, back])
    expo.receiptErrors.set(pushToken, 'DeviceNotRegistered');
  await confirm(app, gone);

  await sweepAfter(app, 14);
  expect(expo.receiptsAskedFor).toEqual([]);
  await withToken(back, back.pushToken);
  await sweepAfter(app, 1);
  await sweepAfter(app, 15);

  expect(expo.receiptsAskedFor).toHaveLength(3);
  expect(await Promise.all([gone, back, fine].map(storedToken))).toEqual([
    null,
    back.pushToken,
    fine.pushToken,
  ]);
  expect([await showLocally(back), await showLocally(fine)]).toEqual([[CONFIRMED], []]);
});

test('a receipt that never comes is asked for until a day is over', async ({ app, expo }) => {
  const phone = await withToken(await app.addWorker());
  expo.receiptErrors.set(phone.pushToken, null);
  await confirm(app, phone);

  for (const minutes of [15, 15, 24 * 60, 15]) await sweepAfter(app, minutes);

  expect(expo.receiptsAskedFor).toHaveLength(3);
  expect(expo.taken).toHaveLength(1);
});

test('a push that came too fast for a phone is sent again, unless it was read', async ({
  app,
  expo,
}) => {
  const phones = [await withToken(await app.addWorker()), await withToken(await app.addWorker())];
  for (const phone of phones) {
    expo.receiptErrors.set(phone.pushToken, 'MessageRateExceeded');
    await confirm(app, phone);
  }
  await ok(phones[1].post('/notifications/read', { upToSequence: 1 }));

  await sweepAfter(app, 15);
  await sweepAfter(app, 15);

  expect(phones.map(({ pushToken }) => expo.takenFor(pushToken).length)).toEqual([2, 1]);
});

test('bad credentials are shown to staff, without the token, for a retry', async ({
  app,
  expo,
}) => {
  const phone = await withToken(await app.addWorker());
  expo.receiptErrors.set(phone.pushToken, 'InvalidCredentials');
  await confirm(app, phone);
  await sweepAfter(app, 15);

  const [job] = await failedJobsOf(app, phone);
  expect(job).toMatchObject({
    givenUp: true,
    reason: 'Expo: InvalidCredentials. "ExponentPushToken[…]" did not get it',
  });
  await ok(app.staff.post(`/staff/failed-jobs/${job.id}/retry`));
  await finishJobs(app);

  expect(expo.taken).toHaveLength(2);
  expect(await showLocally(phone)).toEqual([]);
});

test('the longest promotion fits, makes no sound and lapses at 21:00', async ({ app, expo }) => {
  const phone = await withToken(await app.addWorker());
  await withToken(await app.addWorker());
  await ok(phone.patch('/me/preferences', { pushPromo: true }));
  app.setTime('2027-01-06T20:50+09:00');
  const promotion = { title: '祝'.repeat(60), body: '宴'.repeat(500) };

  await ok(app.staff.post('/staff/promotions', promotion));
  await sweepAfter(app, 0);

  expect(expo.taken).toMatchObject([{ to: phone.pushToken, ...promotion, ttl: 600 }]);
  expect(expo.taken[0].sound).toBeUndefined();
  await sweepAfter(app, 15);
  expect(await failedJobsOf(app, phone)).toEqual([]);

  await ok(phone.delete('/me', { password: PASSWORD }));
  expect(await app.db.selectFrom('phonePushes').select('id').execute()).toEqual([]);
});

test('nothing goes to a phone that signed out or switched shift pushes off', async ({
  app,
  expo,
}) => {
  const worker = await app.addWorker();
  await ok((await withToken(await anotherSession(app, worker))).post('/auth/signout'));
  const quiet = await withToken(await app.addWorker());
  await ok(quiet.patch('/me/preferences', { pushShift: false }));

  await confirm(app, worker);
  await confirm(app, quiet);

  expect(expo.taken).toEqual([]);
});
