import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';

test('one thread holds messages, late notices and announcements', async ({ app }) => {
  const posting = await app.addPosting();
  const [worker, applicant] = [await app.addWorker(), await app.addWorker()];
  const { id } = await worker.book(posting);
  await ok(applicant.apply(posting));
  const thread = `/applications/${id}/messages`;
  const unread = async () => (await ok(app.staff.get('/staff/messages'))).items;
  app.setTime('2027-01-09T09:00+09:00');

  await ok(worker.post(thread, { body: '靴は黒ですか' }));
  await ok(worker.post(`/applications/${id}/late`, { minutes: 10 }));
  const [question] = await unread();
  await ok(worker.post(thread, { body: 'もう一つ' }));
  await ok(app.staff.post(`/staff${thread}/read`, { upToId: question.id }));
  await ok(app.staff.post(`/staff${thread}`, { body: '黒です' }));
  await ok(app.staff.post(`/staff/postings/${posting.id}/announcements`, { body: '入口はB2です' }));

  expect(await unread()).toMatchObject([{ body: 'もう一つ', application: { id } }]);
  const { items } = await ok(worker.get(thread));
  expect(items.map(({ kind }) => kind)).toEqual(['announcement', 'text', 'text', 'late', 'text']);
  expect((await ok(worker.get('/notifications'))).items[0].body).toContain('入口はB2です');
  expect((await ok(applicant.get('/notifications'))).items).toEqual([]);
  expect((await ok(worker.get(`/applications/${id}`))).unreadMessages).toBe(2);
  await ok(worker.post(`${thread}/read`, { upToId: items[0].id }));
  expect((await ok(worker.get(`/applications/${id}`))).unreadMessages).toBe(0);
  expect(await unread()).toHaveLength(1);
});
