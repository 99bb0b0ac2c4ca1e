import { expect } from 'vitest';
import { realDelivery } from '../../src/cli/real-delivery.ts';
import { readConfig } from '../../src/platform/config.ts';
import { PermanentFailure } from '../../src/platform/failed-jobs.ts';
import { type App, test as base } from '../support/app.ts';
import { ok } from '../support/caller.ts';
import { makeCertificate, makeTrustedCertificate } from '../support/certificate.ts';
import { failedJobsOf, finishJobs } from '../support/jobs.ts';
import { MAIL_FROM, type MailServer, startMailServer } from '../support/mail-server.ts';

const test = base.extend<{ smtp: MailServer }>({
  async smtp({ app }, provide) {
    await using smtp = await startMailServer(await makeTrustedCertificate());
    Object.assign(app.providers, await realDelivery(readConfig(smtp.settings), app.db));
    await provide(smtp);
  },
});

async function sendThrough(app: App, url: string) {
  const { mailer } = await realDelivery(readConfig({ SMTP_URL: url, MAIL_FROM }), app.db);
  return mailer.send('hanako@example.com', '件名', '本文', 'id');
}

const reset = (app: App, email: string, code: string) =>
  app.visitor.post('/auth/reset', { email, code, password: 'a new password' });

async function runMailJobAgain(app: App, worker, { mailed = false } = {}) {
  await finishJobs(app);
  const [{ id }] = (await ok(worker.get('/notifications'))).items;
  await app.db.updateTable('notifications').set({ mailed }).where('id', '=', id).execute();
  await app.system.services.jobs.add(app.db, { name: 'mail', subjectId: id });
  await finishJobs(app);
}

test('a confirmation arrives in Japanese, over TLS, and not in the outbox', async ({
  app,
  smtp,
}) => {
  const worker = await app.addWorker();
  await ok(worker.patch('/me/preferences', { language: 'ja' }));
  await worker.book(await app.addPosting({ title: '𠮷田家・髙橋家の披露宴〜①' }));
  await finishJobs(app);

  expect(smtp.mails).toMatchObject([
    {
      recipients: [worker.email],
      from: { value: [{ name: 'Single Shift', address: MAIL_FROM }] },
      subject: 'シフトが確定しました',
      secure: true,
    },
  ]);
  expect(smtp.mails[0].text.trim()).toBe(
    '1/9(土) 10:00–15:00\n𠮷田家・髙橋家の披露宴〜① · ホテル白波\n\nSingle Shift',
  );
  expect(smtp.mails[0].raw).toMatch(/^\p{ASCII}+$/u);
  expect((await app.staff.get('/staff/outbox')).text).not.toContain(worker.email);
});

test('text adds no header, recipient or command', async ({ app, smtp }) => {
  const agency = await ok(app.visitor.get('/agency'));
  const name = '白波", <other@example.com>';
  await ok(app.staff.put('/staff/agency', { ...agency, name }));
  const body = 'one\r\n.\r\nRCPT TO:<other@example.com>\n.\n<b>two</b>';

  await app.providers.mailer.send('a@example.com', 'Hi\r\nBcc: other@example.com', body, 'id');
  await ok(app.staff.put('/staff/agency', agency));

  expect(smtp.mails).toMatchObject([
    {
      recipients: ['a@example.com'],
      from: { value: [{ name, address: MAIL_FROM }] },
      subject: 'Hi Bcc: other@example.com',
      html: false,
    },
  ]);
  expect(smtp.mails[0].headers.has('bcc')).toBe(false);
  expect(smtp.mails[0].text.trim()).toBe(body.replaceAll('\r', ''));
});

test('a mail that is put off is tried again, and arrives once', async ({ app, smtp }) => {
  const worker = await app.addWorker();
  smtp.refusals.set(worker.email, [451, 421]);
  await worker.book(await app.addPosting());
  await finishJobs(app);

  expect(smtp.logins).toHaveLength(3);
  expect(smtp.mails).toHaveLength(1);
  expect(await failedJobsOf(app, worker)).toEqual([]);
});

test('a mail that is refused for good goes to staff at once, without its address', async ({
  app,
  smtp,
}) => {
  const worker = await app.addWorker();
  smtp.refusals.set(worker.email, [550]);
  await worker.book(await app.addPosting());
  await finishJobs(app);

  const [job] = await failedJobsOf(app, worker);
  expect(job).toMatchObject({ name: 'mail', tries: 1, givenUp: true });
  expect(job.reason).toMatch(/^SMTP: [^@]*550 <…> is refused$/);
  expect(smtp.mails).toEqual([]);
});

test('after a crash, only a mail that was not recorded is repeated, under its id', async ({
  app,
  smtp,
}) => {
  const worker = await app.addWorker();
  await worker.book(await app.addPosting());
  await runMailJobAgain(app, worker, { mailed: true });
  expect(smtp.mails).toHaveLength(1);

  await runMailJobAgain(app, worker);
  expect(smtp.mails[1].messageId).toBe(smtp.mails[0].messageId);
});

test('such a repeat adds nothing to the outbox', async ({ app }) => {
  const worker = await app.addWorker();
  await worker.book(await app.addPosting());
  await runMailJobAgain(app, worker);

  const { items } = await ok(app.staff.get('/staff/outbox'));
  expect(items.filter(({ to }) => to === worker.email)).toHaveLength(1);
});

test('the mailed code resets the password', async ({ app, smtp }) => {
  const { email } = await app.addWorker();
  expect(await ok(app.visitor.get('/agency'))).toMatchObject({ resetByMail: true });

  await ok(app.visitor.post('/auth/reset-request', { email }));
  await finishJobs(app);

  const [code] = /\d{8}/.exec(smtp.mailsTo(email)[0].text);
  expect((await reset(app, email, code)).status).toBe(200);
});

test('a code given by phone outlives the tries of a mail that is late', async ({ app, smtp }) => {
  const { id: workerId, email } = await app.addWorker();
  smtp.refusals.set(email, [451, 451, 451]);
  await ok(app.visitor.post('/auth/reset-request', { email }));
  await expect.poll(() => smtp.logins).not.toEqual([]);

  const { code } = await ok(app.staff.post('/staff/auth/reset-codes', { workerId }));
  await finishJobs(app);

  expect((await reset(app, email, code)).status).toBe(200);
});

test('a code can be asked for by mail after one was given by phone', async ({ app, smtp }) => {
  const { id: workerId, email } = await app.addWorker();
  await ok(app.staff.post('/staff/auth/reset-codes', { workerId }));

  await ok(app.visitor.post('/auth/reset-request', { email }));
  await finishJobs(app);

  expect(smtp.mailsTo(email)).toHaveLength(1);
});

test('the password goes to no server that lacks TLS or a trusted certificate', async ({ app }) => {
  await using plain = await startMailServer();
  await using stranger = await startMailServer(await makeCertificate());

  await expect(sendThrough(app, plain.address)).rejects.toThrow(/STARTTLS/);
  await expect(sendThrough(app, stranger.address)).rejects.toThrow(/certificate/);
  expect([...plain.logins, ...stranger.logins]).toEqual([]);

  await sendThrough(app, `${plain.address}?ignoreTLS=true`);
  expect(plain.mails).toHaveLength(1);
});

test('smtps works, and a wrong password does not give the mail up', async ({ app }) => {
  await using smtps = await startMailServer({ ...(await makeTrustedCertificate()), secure: true });
  await sendThrough(app, smtps.address);
  const error = await sendThrough(app, smtps.address.replace('word', 'w0rd')).catch((each) => each);

  expect(smtps.mails).toMatchObject([{ subject: '件名', secure: true }]);
  expect(error.message).toContain('535');
  expect(error).not.toBeInstanceOf(PermanentFailure);
});

test('a bad mail setting is named, and the demo sends no mail', () => {
  const SMTP_URL = 'smtp://127.0.0.1:1';
  expect(() => readConfig({ SMTP_URL })).toThrow(/^Bad setting MAIL_FROM/);
  expect(() => readConfig({ SMTP_URL: '127.0.0.1:1', MAIL_FROM })).toThrow(/^Bad setting SMTP_URL/);
  expect(readConfig({ SMTP_URL, MAIL_FROM }, { demo: true }).smtp).toBeUndefined();
});
