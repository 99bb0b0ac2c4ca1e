import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { bearer, callerAt, ok } from '../../../../test/support/caller.ts';
import { BANK_ACCOUNT, PASSWORD } from '../../../../test/support/samples.ts';

test('the number is stored encrypted, and only its end is shown', async ({ app }) => {
  const worker = await app.addWorker();

  const saved = await worker.put('/me/bank-account', BANK_ACCOUNT);

  expect(saved.body.account).toMatchObject({
    bankName: '三菱ＵＦＪ',
    branchName: '本店',
    lastDigits: '321',
    holderName: 'ｻﾄｳ ﾊﾅｺ',
    needsApproval: false,
  });
  expect(
    saved.text + (await app.staff.get(`/staff/workers/${worker.id}/bank-account`)).text,
  ).not.toContain(BANK_ACCOUNT.number);
  const stored = await app.db.selectFrom('bankAccounts').selectAll().executeTakeFirstOrThrow();
  expect(
    JSON.stringify(stored) + Buffer.from(stored.sealedNumber).toString('latin1'),
  ).not.toContain(BANK_ACCOUNT.number);
});

test('an unknown code is saved, with no name to show for it', async ({ app }) => {
  const { account } = await ok(
    (await app.addWorker()).put('/me/bank-account', { ...BANK_ACCOUNT, bankCode: '9998' }),
  );
  expect(account).toMatchObject({ bankCode: '9998', bankName: null, branchName: null });
});

test('changing an account asks for the password, and tells the worker', async ({ app }) => {
  const worker = await app.addWorker();
  await ok(worker.put('/me/bank-account', BANK_ACCOUNT));
  const change = async (password?: string) =>
    (await worker.put('/me/bank-account', { ...BANK_ACCOUNT, number: '1', password })).body;

  expect(await change()).toMatchObject({ errors: [{ field: 'password', code: 'required' }] });
  expect(await change('a guess')).toMatchObject({
    errors: [{ field: 'password', code: 'wrong_password' }],
  });
  expect((await ok(worker.get('/me/bank-account'))).account.lastDigits).toBe('321');
  expect(await change(PASSWORD)).toMatchObject({ account: { lastDigits: '001' } });
  expect((await ok(worker.get('/notifications'))).items).toMatchObject([
    { type: 'bank_account_changed' },
  ]);
});

test('an account saved within 7 days of a reset needs approval', async ({ app }) => {
  const { id: workerId, email } = await app.addWorker();
  const { code } = await ok(app.staff.post('/staff/auth/reset-codes', { workerId }));
  const worker = callerAt(
    app.origin,
    bearer((await ok(app.visitor.post('/auth/reset', { email, code, password: PASSWORD }))).token),
  );
  const needsApprovalAt = async (time: string) => {
    app.setTime(time);
    return (await ok(worker.put('/me/bank-account', { ...BANK_ACCOUNT, password: PASSWORD })))
      .account.needsApproval;
  };

  expect([
    await needsApprovalAt('2027-01-13T08:59+09:00'),
    await needsApprovalAt('2027-01-13T09:00+09:00'),
  ]).toEqual([true, false]);
});

test.for([
  ['/banks', '三菱UFJ銀行', '0005'],
  ['/banks', 'みついすみとも', '0009'],
  ['/banks', 'ゆうちょ銀行', '9900'],
  ['/banks', 'Mizuho Bank', '0001'],
  ['/banks', '０００５', '0005'],
  ['/banks', '北海道信用金庫', '1001'],
  ['/banks/0005/branches', '本店', '001'],
  ['/banks/0001/branches', 'しぶや支店', '210'],
  ['/banks/9900/branches', '408', '408'],
])('%s finds %s first', async ([url, q = '', code], { app }) => {
  const { items } = await ok((await app.addWorker(null)).get(`${url}?q=${encodeURIComponent(q)}`));
  expect(items[0].code).toBe(code);
});
