import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { MINOR } from '../../../../test/support/lawful.ts';
import { PASSWORD, PROFILE } from '../../../../test/support/samples.ts';

async function fullPosting(app, waiting, more = {}) {
  const posting = await app.addPosting({ slots: 1, ...more });
  const holder = await app.addWorker();
  const { id } = await ok(holder.apply(posting));
  const line = [];
  for (let count = 0; count < waiting; count++) {
    line.push(await app.addWorker());
    await ok(line.at(-1).post(`/postings/${posting.id}/waitlist`));
  }
  const places = () =>
    Promise.all(line.map(async (worker) => (await ok(worker.get('/waitlist'))).items[0]?.place));
  return {
    posting,
    holder,
    line,
    places,
    free: () => ok(holder.post(`/applications/${id}/withdraw`)),
  };
}

test('a freed slot is held for the first in line, and no passer-by gets it', async ({ app }) => {
  const { posting, line, places, free } = await fullPosting(app, 2);
  const passerBy = await app.addWorker();
  expect(await places()).toEqual([1, 2]);

  await free();
  expect((await passerBy.apply(posting)).body.code).toBe('full');
  await expect.poll(places).toEqual([0, 1]);

  expect((await line[1].apply(posting)).body.code).toBe('full');
  expect((await line[0].apply(await app.addPosting())).body.code).toBe('overlap');
  expect(await ok(line[0].apply(posting))).toMatchObject({
    status: 'applied',
    posting: { filled: 1 },
  });
  expect(await places()).toEqual([undefined, 1]);
});

test('an offer lasts an hour or until the morning, then passes on, and at last to anyone', async ({
  app,
}) => {
  const { posting, line, places, free } = await fullPosting(app, 2);
  app.setTime('2027-01-06T20:00+09:00');
  await free();
  await expect.poll(places).toEqual([0, 1]);

  app.setTime('2027-01-06T21:00+09:00');
  expect((await line[0].apply(posting)).body.code).toBe('full');
  await app.sweep();
  await expect.poll(places).toEqual([undefined, 0]);
  app.setTime('2027-01-07T08:59+09:00');
  await app.sweep();
  expect(await places()).toEqual([undefined, 0]);

  await ok(line[1].delete(`/postings/${posting.id}/waitlist`));
  expect((await (await app.addWorker()).apply(posting)).status).toBe(201);
});

test('an offer lapses on time also for someone who has applied before', async ({ app }) => {
  const { posting, holder, free } = await fullPosting(app, 0);
  await free();
  const other = await app.addWorker();
  const { id } = await ok(other.apply(posting));
  await ok(holder.post(`/postings/${posting.id}/waitlist`));
  await ok(other.post(`/applications/${id}/withdraw`));
  await expect.poll(async () => (await ok(holder.get('/waitlist'))).items[0].place).toBe(0);

  app.setTime('2027-01-06T10:00+09:00');

  expect((await holder.apply(posting)).body.code).toBe('full');
});

test('someone who can no longer take it is passed, and keeps their place', async ({ app }) => {
  const { line, places, free } = await fullPosting(app, 2);
  await ok(line[0].apply(await app.addPosting()));
  await free();
  await expect.poll(places).toEqual([1, 0]);
});

test('an added slot goes to the line, an edit judges offers anew, and closing ends them', async ({
  app,
}) => {
  const { posting, line, places } = await fullPosting(app, 2, { date: '2027-01-20' });
  await ok(line[0].put('/me/profile', { ...PROFILE, ...MINOR }));

  await ok(app.editPosting(posting.id, { slots: 2 }));
  await expect.poll(places).toEqual([0, 1]);
  await ok(app.editPosting(posting.id, { startTime: '18:00', endTime: '23:00' }));
  await expect.poll(places).toEqual([1, 0]);

  expect((await ok(app.staff.post(`/staff/postings/${posting.id}/close`))).filled).toBe(1);
  expect((await ok(line[1].get('/schedule'))).heldTimes).toEqual([]);
});

test('only a full posting has a line, for those who could work it, and a deletion leaves it', async ({
  app,
}) => {
  const { posting, holder, line, places, free } = await fullPosting(app, 1, { adultsOnly: true });
  const join = async (worker, { id } = posting) =>
    (await worker.post(`/postings/${id}/waitlist`)).body;

  expect((await join(line[0])).place).toBe(1);
  expect((await join(holder)).code).toBe('already_applied');
  expect((await join(await app.addWorker(MINOR))).code).toBe('adults_only');
  expect((await join(line[0], await app.addPosting())).code).toBe('not_full');

  await free();
  await expect.poll(places).toEqual([0]);
  await ok(line[0].delete('/me', { password: PASSWORD }));
  expect((await ok(app.staff.get(`/staff/postings/${posting.id}`))).filled).toBe(0);
});
