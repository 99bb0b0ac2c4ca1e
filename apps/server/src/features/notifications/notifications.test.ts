import { expect, vi } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { allPages, ok, signedIn } from '../../../test/support/caller.ts';
import { PASSWORD } from '../../../test/support/samples.ts';

test('a push waits for the app until the app has shown it', async ({ app }) => {
  const worker = await app.addWorker();
  const { id } = await worker.book(await app.addPosting());
  const toShow = async () => (await ok(worker.get('/notifications'))).toShow;

  await expect
    .poll(toShow)
    .toMatchObject([{ type: 'application_status', applicationId: id, status: 'confirmed' }]);
  await ok(worker.post('/notifications/shown', { ids: [(await toShow())[0].id] }));

  expect(await ok(worker.get('/notifications'))).toMatchObject({ toShow: [], unreadCount: 1 });
});

test("a confirmation is mailed in the worker's language, and the inbox follows the reader's", async ({
  app,
}) => {
  const worker = await app.addWorker();
  await ok(worker.patch('/me/preferences', { language: 'ja' }));
  await worker.book(await app.addPosting());

  await expect
    .poll(async () => (await ok(app.staff.get('/staff/outbox'))).items)
    .toContainEqual(
      expect.objectContaining({
        to: worker.email,
        subject: 'シフトが確定しました',
        body: '1/9(土) 10:00–15:00\n披露宴サービススタッフ · ホテル白波\n\nSingle Shift',
      }),
    );
  expect((await ok(worker.get('/notifications'))).items[0].title).toBe('Your shift is confirmed');
});

test('a failed delivery blocks nothing, and is tried again', async ({ app }) => {
  const worker = await app.addWorker();
  await ok(worker.put('/me/device-token', { token: 'phone-1' }));
  const push = vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(undefined);
  const mail = vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue(undefined);
  app.providers.notifier = { send: async ([sent]) => sent.workerId === worker.id && push(sent) };
  app.providers.mailer = {
    reachesAddressee: true,
    send: async (to) => to === worker.email && mail(),
  };

  const { id } = await worker.book(await app.addPosting());

  expect((await ok(worker.get('/notifications'))).items).toHaveLength(1);
  await expect.poll(() => [push.mock.calls.length, mail.mock.calls.length]).toEqual([2, 2]);
  const [{ deviceTokens, payload }] = push.mock.lastCall ?? [];
  expect(deviceTokens).toEqual(['phone-1']);
  expect(payload).toEqual({
    type: 'application_status',
    applicationId: id,
    status: 'confirmed',
    postingId: expect.any(String),
  });
});

test('the shift toggle silences the push, never the inbox', async ({ app }) => {
  const [quiet, eager] = [await app.addWorker(), await app.addWorker()];
  await ok(quiet.patch('/me/preferences', { pushShift: false }));
  const posting = await app.addPosting();
  await quiet.book(posting);
  await eager.book(posting);

  // Jobs run in order, so the earlier one has run once the later has.
  await expect.poll(async () => (await ok(eager.get('/notifications'))).toShow).toHaveLength(1);
  expect(await ok(quiet.get('/notifications'))).toMatchObject({
    items: [{ status: 'confirmed' }],
    toShow: [],
  });
});

test('notifications made in the same instant are all paged, and read up to a number', async ({
  app,
}) => {
  const [worker, posting] = [await app.addWorker(), await app.addPosting()];
  await worker.book(posting);
  for (const hourlyYen of [1410, 1420, 1430, 1440])
    await ok(app.editPosting(posting.id, { hourlyYen }));

  await ok(worker.post('/notifications/read', { upToSequence: 3 }));
  await ok(worker.post('/notifications/read', { upToSequence: 1 }));

  const inbox = await allPages(worker, '/notifications?limit=2');
  expect(inbox.map(({ sequence, read }) => [sequence, read])).toEqual([
    [5, false],
    [4, false],
    [3, true],
    [2, true],
    [1, true],
  ]);
  await ok(worker.post('/notifications/read', { upToSequence: 99 }));
  expect((await ok(worker.get('/notifications'))).unreadCount).toBe(0);
});

test('a device token follows the phone, and ends with its session', async ({ app }) => {
  const [first, second] = [await app.addWorker(), await app.addWorker()];
  await ok(first.put('/me/device-token', { token: 'shared-phone' }));
  await ok(second.put('/me/device-token', { token: 'shared-phone' }));
  expect([(await ok(first.get('/me'))).pushToken, (await ok(second.get('/me'))).pushToken]).toEqual(
    [null, 'shared-phone'],
  );

  await ok(second.post('/auth/signout'));

  const again = await signedIn(app.origin, { email: second.email, password: PASSWORD });
  expect((await ok(again.get('/me'))).pushToken).toBeNull();
  expect(
    await app.db
      .selectFrom('deviceTokens')
      .select('token')
      .where('workerId', '=', second.id)
      .execute(),
  ).toEqual([]);
});
