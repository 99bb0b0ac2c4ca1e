import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';

const titlesOf = async (app, query) =>
  (await ok(app.staff.get(`/staff/postings?${query}`))).items.map(({ title }) => title);

async function addWedding(app) {
  const wedding = { venueId: (await app.addVenue()).id, eventName: '山田家 披露宴' };
  const roles = [
    await app.addPosting({ ...wedding, title: 'サービス', deadline: '2027-01-08T18:00' }),
    await app.addPosting({ ...wedding, title: 'クローク', startTime: '11:00' }),
  ];
  const others = [
    await app.addPosting({ ...wedding, title: '翌日', date: '2027-01-10', startTime: '09:00' }),
    await app.addPosting({ ...wedding, title: '単独', eventName: '' }),
    await app.addPosting({ ...wedding, title: 'もう一つ', eventName: '' }),
    await app.addPosting({ title: '別の会場', eventName: wedding.eventName }),
  ];
  return { roles, others };
}

test('an event is the roles of one name, venue and day, with one list of applicants and one roster', async ({
  app,
}) => {
  const { roles, others } = await addWedding(app);
  for (const posting of [...roles, others[1]]) await (await app.addWorker()).book(posting);
  const count = async (url) => (await ok(app.staff.get(url))).items.length;

  expect(await titlesOf(app, `eventOf=${roles[1].id}`)).toEqual(['サービス', 'クローク']);
  expect(await titlesOf(app, `eventOf=${others[1].id}`)).toEqual(['単独']);
  expect(await count(`/staff/applications?eventOf=${roles[0].id}`)).toBe(2);
  expect(await count(`/staff/postings/${roles[0].id}/roster?wholeEvent=true`)).toBe(2);
  expect(await count(`/staff/postings/${roles[0].id}/roster`)).toBe(1);
  expect((await (await app.addWorker()).get(`/postings/${roles[0].id}`)).text).not.toContain(
    '山田家',
  );
});

test('copies start empty, keep their deadline as far ahead, and are not made twice', async ({
  app,
}) => {
  const [original] = (await addWedding(app)).roles;
  await (await app.addWorker()).book(original);
  const copy = async (order) =>
    (await ok(app.staff.post(`/staff/postings/${original.id}/copies`, order))).items;

  const [first] = await copy({ dates: ['2027/1/16'] });
  expect(await ok(app.staff.get(`/staff/postings/${first.id}`))).toMatchObject({
    status: 'open',
    filled: 0,
    duties: original.duties,
    deadline: '2027-01-15T09:00:00.000Z',
  });
  expect(
    await copy({ dates: ['2027-01-23', '2027-01-16', '2027-01-23'], wholeEvent: true }),
  ).toMatchObject([
    { id: first.id, isNew: false },
    { date: '2027-01-16', title: 'クローク', isNew: true },
    { date: '2027-01-23', title: 'サービス', isNew: true },
    { date: '2027-01-23', title: 'クローク', isNew: true },
  ]);
});

test('a date that breaks a rule is named, and no copy is made', async ({ app }) => {
  const { id, venueId } = await app.addPosting();
  const { body } = await app.staff.post(`/staff/postings/${id}/copies`, {
    dates: ['2027-01-16', '2027-01-02'],
  });

  expect(body).toMatchObject({
    code: 'copy_refused',
    detail: 'It cannot be copied to Sat 2 Jan. Date has already passed.',
  });
  expect(await titlesOf(app, `venueId=${venueId}`)).toHaveLength(1);
});

test('a template keeps a posting as it was, and makes a new one with only a date', async ({
  app,
}) => {
  const posting = await app.addPosting();
  const save = () =>
    app.staff.post('/staff/posting-templates', { name: '土曜の披露宴', postingId: posting.id });
  const list = async () => (await ok(app.staff.get('/staff/posting-templates'))).items;
  await ok(save());
  await ok(app.editPosting(posting.id, { hourlyYen: 2000 }));
  expect((await save()).body.errors).toMatchObject([{ field: 'name', code: 'taken' }]);

  const [{ id, details }] = await list();
  expect(
    await ok(app.staff.post('/staff/postings', { ...details, date: '2027-02-06' })),
  ).toMatchObject({
    venueId: posting.venueId,
    hourlyYen: 1400,
    whatToBring: posting.whatToBring,
  });
  await ok(app.staff.delete(`/staff/posting-templates/${id}`));
  expect(await list()).toEqual([]);
});
