import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { type App, test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import { failedJobsOf, finishJobs } from '../../../test/support/jobs.ts';
import { PermanentFailure } from '../../platform/failed-jobs.ts';

async function bookWhileMailFails(app: App, error = new Error('The mail server is away')) {
  const worker = await app.addWorker();
  const send = vi.fn().mockRejectedValue(error);
  app.providers.mailer = { reachesAddressee: true, send };
  await worker.book(await app.addPosting());
  return { worker, send, mend: () => send.mockReset().mockResolvedValue(undefined) };
}

test('a job that ran out of tries stays listed, and a retry runs it once', async ({ app }) => {
  const { worker, send, mend } = await bookWhileMailFails(app);
  await finishJobs(app);
  // As the queue does after a week.
  await sql`delete from pgboss.job`.execute(app.db);

  const [job] = await failedJobsOf(app, worker);
  expect(job).toMatchObject({
    name: 'mail',
    reason: 'The mail server is away',
    tries: 36,
    givenUp: true,
  });
  expect(await ok(app.staff.get('/staff/attention'))).toMatchObject({ failedJobs: 1 });

  mend();
  const retry = async () => (await app.staff.post(`/staff/failed-jobs/${job.id}/retry`)).status;
  expect([await retry(), await retry()]).toEqual([200, 404]);
  await finishJobs(app);

  expect(send).toHaveBeenCalledOnce();
  expect(await failedJobsOf(app, worker)).toEqual([]);
  expect((await ok(app.staff.get(`/staff/audit?subjectId=${job.subjectId}`))).items).toMatchObject([
    { action: 'job.retry' },
  ]);
});

test('a job is listed while it is still tried, and leaves when it succeeds', async ({ app }) => {
  const { worker, send } = await bookWhileMailFails(app);
  const seenAtEachTry = [];
  send.mockImplementation(async () => {
    seenAtEachTry.push(await failedJobsOf(app, worker));
    if (send.mock.calls.length < 4) throw new Error('Still away');
  });
  await finishJobs(app);

  expect(seenAtEachTry.slice(-2)).toMatchObject([[], [{ reason: 'Still away', givenUp: false }]]);
  expect(await failedJobsOf(app, worker)).toEqual([]);
});

test('retrying a job that is still being tried does not run it twice', async ({ app }) => {
  const { worker, send, mend } = await bookWhileMailFails(app);
  // From the twentieth try on, the next is half an hour away or more.
  await expect
    .poll(async () => {
      await sql`update pgboss.job set retry_count = 20, start_after = now()
        where state = 'retry' and retry_count < 20`.execute(app.db);
      return failedJobsOf(app, worker);
    })
    .toMatchObject([{ tries: 22, givenUp: false }]);

  mend();
  const [{ id }] = await failedJobsOf(app, worker);
  await ok(app.staff.post(`/staff/failed-jobs/${id}/retry`));
  await finishJobs(app);

  expect(send).toHaveBeenCalledOnce();
});

test('a dismissed job is not run, and the audit log says who dismissed it', async ({ app }) => {
  const { worker, send, mend } = await bookWhileMailFails(
    app,
    new PermanentFailure('No such user'),
  );
  await finishJobs(app);
  const [{ id, subjectId }] = await failedJobsOf(app, worker);

  mend();
  await ok(app.staff.post(`/staff/failed-jobs/${id}/dismiss`));
  await finishJobs(app);

  expect(send).not.toHaveBeenCalled();
  expect(await failedJobsOf(app, worker)).toEqual([]);
  expect((await ok(app.staff.get(`/staff/audit?subjectId=${subjectId}`))).items).toMatchObject([
    { action: 'job.dismiss', staffName: 'admin' },
  ]);
});
