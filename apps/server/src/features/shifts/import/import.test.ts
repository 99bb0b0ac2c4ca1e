import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test as base } from '../../../../test/support/app.ts';
import { allPages, ok } from '../../../../test/support/caller.ts';
import { ordersAt, sendFile } from '../../../../test/support/import.ts';

const test = base.extend({
  async hotel({ app }, provide) {
    const { id, name } = await app.addVenue({ name: randomUUID() });
    await provide({
      id,
      name,
      orders: (...rows) => ordersAt(name, ...rows),
      postings: () => allPages(app.staff, `/staff/postings?venueId=${id}&limit=100`),
    });
  },
});

test('a preview saves nothing, and the import makes what a single posting would be', async ({
  app,
  hotel,
}) => {
  const file = hotel.orders(
    { 交通費: '500' },
    { タイトル: '=クローク', 時給: '', 日給: '"¥9,000"' },
  );

  const preview = await ok(sendFile(app.staff, file, 'dryRun=true'));
  expect(preview.rows).toMatchObject([
    { row: 2, id: null, isNew: true },
    { row: 3, hourlyYen: 1500 },
  ]);
  expect((await sendFile(app.staff, file, 'dryrun=true')).status).toBe(422);
  expect(await hotel.postings()).toEqual([]);

  const { rows } = await ok(sendFile(app.staff, file));
  expect(await hotel.postings()).toMatchObject([
    {
      id: rows[0].id,
      status: 'open',
      estimatedYen: 8400,
      transportYen: 500,
      deadline: '2027-01-09T01:00:00.000Z',
    },
    { id: rows[1].id, title: '=クローク', estimatedYen: 9000 },
  ]);
  expect((await (await app.addWorker()).apply(rows[0])).status).toBe(201);
});

test('each error is named by its row and column, and one is enough to save nothing', async ({
  app,
  hotel,
}) => {
  await Promise.all([1, 2].map(() => app.addVenue({ name: '二つある会館' })));
  const faults = [
    ['会場', 'どこにもない', 'unknown_venue'],
    ['会場', '二つある会館', 'ambiguous_venue'],
    ['職種', 'ホテル', 'not_one_of'],
    ['勤務日', '1/9', 'no_year'],
    ['勤務日', '01/02/2027', 'ambiguous_date'],
    ['勤務日', '2027/1/9(日)', 'wrong_weekday'],
    ['勤務日', '2027/2/30', 'not_date'],
    ['勤務日', '2027/1/5', 'in_past'],
    ['開始', '9.30', 'not_time'],
    ['休憩', '1', 'ambiguous_duration'],
    ['休憩', '', 'break_too_short'],
    ['時給', '1000', 'below_minimum_wage'],
    ['交通費', '1.000', 'ambiguous_number'],
    ['交通費', '#N/A', 'formula_error'],
    ['募集人数', '', 'required'],
    ['日払いOK', '△', 'not_yes_or_no'],
    ['応募締切', '2027/1/10', 'after_start'],
  ];
  const file = hotel.orders({}, ...faults.map(([column, value]) => ({ [column]: value })), {});
  const expected = [
    ...faults.map(([column, value, code], index) => ({ row: index + 3, column, value, code })),
    {
      code: 'repeated_row',
      message: 'This repeats row 2. Delete one, or add their slots together.',
    },
  ];

  expect((await ok(sendFile(app.staff, file, 'dryRun=true'))).errors).toMatchObject(expected);
  expect((await sendFile(app.staff, file)).body).toMatchObject({
    status: 422,
    code: 'import_refused',
    errors: expected,
  });
  expect(await hotel.postings()).toEqual([]);
});

test('an unquoted comma does not shift the cells after it', async ({ app, hotel }) => {
  const { body } = await sendFile(app.staff, hotel.orders({ 交通費: '1,000' }));
  expect(body.errors).toMatchObject([{ row: 2, code: 'extra_cells' }]);
});

test('a deadline with no time lasts through its day, or to the start', async ({ app, hotel }) => {
  const { rows } = await ok(
    sendFile(app.staff, hotel.orders({ 応募締切: '2027/1/8' }, { 応募締切: '2027/1/9' })),
  );
  expect(rows.map(({ deadline }) => deadline)).toEqual([
    '2027-01-08T14:59:00.000Z',
    '2027-01-09T01:00:00.000Z',
  ]);
});

test('a file sent again makes no duplicates: at once, after an edit, or once its shifts are past', async ({
  app,
  hotel,
}) => {
  const file = hotel.orders(
    ...Array.from({ length: 300 }, (_, number) => ({ タイトル: `宴会 ${number}` })),
  );
  const replies = await Promise.all([1, 2, 3].map(() => ok(sendFile(app.staff, file))));
  expect(replies.flatMap(({ rows }) => rows).filter((row) => row.isNew)).toHaveLength(300);

  const [{ id }] = replies[0].rows;
  await ok(app.editPosting(id, { title: '直した', startTime: '11:00' }));
  app.setTime('2027-01-10T09:00+09:00');
  const { rows } = await ok(sendFile(app.staff, file));

  expect(rows[0]).toMatchObject({
    id,
    isNew: false,
    differences: ['title', 'startTime', 'deadline'],
  });
  expect(await hotel.postings()).toHaveLength(300);
});

test('a file that has grown adds only its new rows, even one that differs just in pay', async ({
  app,
  hotel,
}) => {
  await ok(sendFile(app.staff, hotel.orders({})));
  const { rows } = await ok(sendFile(app.staff, hotel.orders({ 時給: '1600' }, {}), 'draft=true'));

  expect(rows.map((row) => row.isNew)).toEqual([true, false]);
  expect(await hotel.postings()).toMatchObject([
    { hourlyYen: 1400, status: 'open' },
    { hourlyYen: 1600, status: 'draft' },
  ]);
});

test('a retry with the same key gets the same reply', async ({ app, hotel }) => {
  const send = () => ok(sendFile(app.staff, hotel.orders({}), '', { 'idempotency-key': 'import' }));
  expect(await send()).toEqual(await send());
});

test('unknown headers are mapped, and a second column for one field is left out', async ({
  app,
  hotel,
}) => {
  const file = hotel.orders({ slots: '9' }).replace('タイトル', '案件=名');

  expect((await ok(sendFile(app.staff, file, 'dryRun=true'))).errors).toMatchObject([
    { row: 1, column: 'title', code: 'missing_column' },
    { row: 1, column: 'slots', code: 'repeated_column' },
  ]);
  const { rows } = await ok(sendFile(app.staff, file, 'map=案件=名=title&map=募集人数='));
  expect(rows).toMatchObject([{ title: '披露宴サービス', slots: 9 }]);
  expect((await sendFile(app.staff, file, 'map=案件=名=heading')).status).toBe(422);
});

test.for(['ja', 'en'])(
  'the template in %s imports once it is filled in, without its example',
  async (language, { app, hotel }) => {
    const { text } = await app.staff.get(
      `/staff/postings/import/template.csv?language=${language}`,
    );
    const example = text.split('\r\n')[1].split(',');

    const { columns, rows } = await ok(
      sendFile(app.staff, text + ['本番', hotel.name, ...example.slice(2)].join()),
    );

    expect(columns.filter(({ field }) => !field)).toEqual([]);
    expect(rows).toMatchObject([{ title: '本番', slots: 20, dailyPayOk: true }]);
  },
);
