import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { ok } from '../../../test/support/caller.ts';
import { ORIGINATOR, readZengin } from '../../../test/support/month-end.ts';
import {
  addPayableWorker,
  payStatuses,
  requestPayout,
  settle,
  work,
} from '../../../test/support/pay.ts';
import { BANK_ACCOUNT, PASSWORD } from '../../../test/support/samples.ts';

/** Each test has a month of 2027 to itself, and acts on the 3rd of the next. */
async function monthOf(app, number) {
  const month = `2027-0${number}`;
  app.setTime(`2027-0${number + 1}-03T12:00+09:00`);
  await ok(app.staff.put('/staff/originator', ORIGINATOR));
  const read = () => ok(app.staff.get(`/staff/months/${month}`));
  const step = (name, body) => app.staff.post(`/staff/months/${month}/${name}`, body);
  const download = async ({ id }, lineEnd) =>
    readZengin(await ok(app.staff.get(`/staff/bank-files/${id}/file`)), lineEnd);
  async function close() {
    await ok(step('close'));
    await app.sweep();
    return (await read()).files[0];
  }
  const leftOvers = async () =>
    (await ok(app.staff.get(`/staff/months/${month}/left-overs`))).items;
  const sheet = async (name) =>
    (await app.staff.get(`/staff/months/${month}/sheets/${name}.csv?language=en`)).text;
  return {
    read,
    step,
    close,
    download,
    leftOvers,
    sheet,
    on: (day) => ({ date: `${month}-${day}` }),
  };
}
const act = (app, file, action, body) =>
  app.staff.post(`/staff/bank-files/${file.id}/${action}`, body);

test('the close names what blocks it', async ({ app }) => {
  const booking = await (await app.addWorker()).book(await app.addPosting());
  app.setTime('2027-01-31T23:59+09:00');

  expect((await ok(app.staff.get('/staff/months/2027-01'))).blocks).toMatchObject({
    isNotOver: true,
    lacksOriginator: true,
    unapproved: [{ postingId: booking.postingId, bookings: 1 }],
  });
  const { step } = await monthOf(app, 1);
  expect((await step('close')).body.code).toBe('close_blocked');
  await ok(app.staff.post(`/staff/applications/${booking.id}/no-show`));
  expect((await step('close')).status).toBe(200);
  await app.sweep();
});

test('it files what is owed, less tax, and leaves out what was paid early or is under way', async ({
  app,
}) => {
  const { on, close, download, sheet } = await monthOf(app, 2);
  const worker = await addPayableWorker(
    app,
    { holderKana: 'きょう だい' },
    { familyName: '=SUM(A1)', gender: 'female' },
  );
  const early = await addPayableWorker(app);
  await work(app, early, on('10'));
  await ok(requestPayout(early));
  await work(app, worker, { ...on('27'), hourlyYen: 2400, transportYen: 500 });
  await work(app, worker, { ...on('28'), dailyPayOk: false });
  await work(app, worker, { date: '2027-03-01' });

  const file = await close();

  expect(await download(file)).toEqual({
    kind: '21',
    client: '0000012345',
    name: 'ﾋﾄﾋﾊｲｾﾞﾝ(ｶ',
    day: '0315',
    account: '11111111',
    transfers: [
      {
        bank: '0005',
        bankName: 'ﾐﾂﾋﾞｼﾕ-ｴﾌｼﾞｴｲ',
        branch: '001',
        type: '1',
        number: '7654321',
        holder: 'ｷﾖｳ ﾀﾞｲ',
        yen: 19_428,
      },
    ],
    totalYen: 19_428,
  });
  expect((await ok(requestPayout(worker))).amountYen).toBe(7000);
  const ledger = await sheet('wage-ledger');
  expect(ledger).toMatch(/^\ufeffEmployer,Worker ID,Name,Sex,/);
  expect(ledger).toContain(
    "'=SUM(A1) 花子,Female,2027-02-01〜2027-02-28,2,600,0,0,0,19000,0,0,0,0,500,19500,72,19428\r\n",
  );
  expect(await sheet('attendance')).toContain('2027-02-27 10:00,2027-02-27 15:00,0,300,0,0,12500');
  expect(await sheet('venues')).toContain('ホテル白波,1,300,12000');

  expect((await act(app, file, 'paid')).body.code).toBe('before_transfer_day');
  app.setTime('2027-04-01T12:00+09:00');
  await ok(act(app, file, 'paid'));
  await app.sweep();
  expect((await app.staff.get('/staff/months/2027-03/sheets/tax.csv')).text).toContain(
    '2027-03-15,19000,72',
  );
  expect((await ok(worker.get('/statements'))).items).toMatchObject([
    { year: 2027, workDays: 2, taxableYen: 19_000, taxYen: 72 },
  ]);
});

test('those it cannot pay are listed, and a later run takes only them', async ({ app }) => {
  const { on, close, download, leftOvers, step } = await monthOf(app, 3);
  const [ready, bankless, renamed] = [
    await addPayableWorker(app),
    await app.addWorker(),
    await app.addWorker(),
  ];
  await ok(renamed.put('/me/bank-account', { ...BANK_ACCOUNT, holderKana: 'ベツ ノヒト' }));
  for (const worker of [ready, bankless, renamed]) await work(app, worker, on('10'));

  expect((await download(await close())).transfers).toHaveLength(1);
  expect(await leftOvers()).toMatchObject([
    { reason: 'account' },
    { reason: 'no_account', amountYen: 7000 },
  ]);
  expect((await ok(bankless.get('/notifications'))).items[0].type).toBe('bank_account_needed');

  await ok(bankless.put('/me/bank-account', BANK_ACCOUNT));
  await ok(settle(app, await ok(step('transfers', { workerId: renamed.id })), 'approve-account'));
  expect((await download(await close())).totalYen).toBe(14_000);
  expect(await leftOvers()).toEqual([]);
});

test('a transfer goes in a second file only once the first is void or has failed', async ({
  app,
}) => {
  const { on, close, download, read } = await monthOf(app, 4);
  const workers = [await addPayableWorker(app), await addPayableWorker(app)];
  for (const worker of workers) await work(app, worker, on('10'));
  const first = await close();
  await close();
  expect((await read()).files).toHaveLength(1);

  await ok(act(app, first, 'void'));
  await ok(app.staff.put('/staff/originator', { ...ORIGINATOR, lineEnd: 'none' }));
  const second = await close();
  expect((await app.staff.get(`/staff/bank-files/${first.id}/file`)).body.code).toBe(
    'file_not_ready',
  );
  expect((await download(second, '')).totalYen).toBe(14_000);

  const [transfer] = (await ok(app.staff.get(`/staff/payouts?bankFileId=${second.id}`))).items;
  await ok(settle(app, transfer, 'paid'));
  expect((await act(app, second, 'void')).body.code).toBe('file_partly_paid');
  await ok(act(app, second, 'failed', { reason: '残高不足' }));
  await app.sweep();
  expect((await Promise.all(workers.map(payStatuses))).flat()).toEqual(['ready', 'paid']);
  expect((await download(await close(), '')).totalYen).toBe(7000);
});

test('a closed month is locked until reopened, and a stopped run can be run again', async ({
  app,
}) => {
  const { on, close, download, step } = await monthOf(app, 5);
  const shift = await work(app, await addPayableWorker(app), on('10'));
  await ok(step('close'));
  expect((await step('close')).body.code).toBe('close_running');
  expect(await ok(step('stop'))).toMatchObject({ status: 'stopped', workersDone: 0, files: [] });
  await close();

  expect((await shift.correct('10:00', '16:00')).body.code).toBe('month_closed');
  await ok(step('reopen'));
  await ok(shift.correct('10:00', '16:00'));
  expect((await download(await close())).totalYen).toBe(1400);
});

test("payroll records the sex that a profile leaves out, and a deletion keeps the ledger's", async ({
  app,
}) => {
  const { on, sheet } = await monthOf(app, 6);
  const [unsaid, leaver] = [
    await app.addWorker(),
    await addPayableWorker(app, {}, { gender: 'female' }),
  ];
  for (const worker of [unsaid, leaver]) await work(app, worker, on('10'));
  await ok(settle(app, await ok(requestPayout(leaver)), 'paid'));
  await ok(leaver.delete('/me', { password: PASSWORD }));

  expect((await ok(app.staff.get('/staff/months/2027-06/without-sex'))).items).toEqual([
    { id: unsaid.id, name: '佐藤 花子' },
  ]);
  await ok(app.staff.put(`/staff/workers/${unsaid.id}/ledger-sex`, { sex: 'male' }));

  expect((await sheet('wage-ledger')).match(/佐藤 花子,\w+/g)).toEqual([
    '佐藤 花子,Male',
    '佐藤 花子,Female',
  ]);
  expect((await ok(unsaid.get('/me'))).gender).toBeNull();
});
