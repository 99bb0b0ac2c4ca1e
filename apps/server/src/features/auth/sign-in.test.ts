import { describe, expect } from 'vitest';
import { type App, test } from '../../../test/support/app.ts';
import { atOnce, bearer, ok } from '../../../test/support/caller.ts';
import { PASSWORD, uniqueEmail } from '../../../test/support/samples.ts';

const signIn = (app: App, email: string, password: string, address = '192.0.2.1') =>
  app.visitor.post('/auth/signin', { email, password }, { 'x-forwarded-for': address });

test('an email is the same in any case, width or outer spacing', async ({ app }) => {
  const signUp = (email: string) => app.visitor.post('/auth/signup', { email, password: PASSWORD });
  expect((await signUp(' Hanako@Example.com ')).status).toBe(201);
  expect(await signUp('hanako@example.com')).toMatchObject({
    status: 409,
    body: { code: 'email_taken' },
  });

  const { token } = await ok(signIn(app, 'ＨＡＮＡＫＯ＠example.com', PASSWORD));

  expect(await ok(app.visitor.get('/me', bearer(token)))).toMatchObject({
    email: 'hanako@example.com',
  });
});

test('a wrong password and an unknown email are answered alike', async ({ app }) => {
  const wrong = await signIn(app, (await app.addWorker()).email, 'not the password');
  expect(wrong).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
  expect((await signIn(app, uniqueEmail(), PASSWORD)).text).toBe(wrong.text);
});

test('neither a password nor a token is stored as it is', async ({ app }) => {
  const { token } = await app.addWorker();
  const stored = JSON.stringify([
    await app.db.selectFrom('accounts').selectAll().execute(),
    await app.db.selectFrom('sessions').selectAll().execute(),
  ]);
  expect(stored).toContain('argon2id');
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(token);
});

test.for(['password123', 'ＱＷＥＲＴＹuiop', 'ああああああああ', 'Single-Shift 2027!'])(
  'the password %s is too easy to guess, wherever it is set',
  async (password, { app }) => {
    const worker = await app.addWorker();
    const { code } = await ok(app.staff.post('/staff/auth/reset-codes', { workerId: worker.id }));
    const account = { name: '小林', role: 'payroll', email: uniqueEmail(), password };

    const replies = [
      await app.visitor.post('/auth/signup', account),
      await worker.post('/auth/password', { password: PASSWORD, newPassword: password }),
      await app.visitor.post('/auth/reset', { email: worker.email, code, password }),
      await app.staff.post('/staff/accounts', account),
    ];

    for (const { body } of replies) expect(body.errors).toMatchObject([{ code: 'too_common' }]);
  },
);

describe('a session', () => {
  test('on a lost phone is ended by an admin', async ({ app }) => {
    const worker = await app.addWorker();
    await ok(app.staff.post(`/staff/workers/${worker.id}/signout`));
    expect((await worker.get('/me')).status).toBe(401);
  });

  test('ends at sign-out, alone or with all the others', async ({ app }) => {
    const worker = await app.addWorker();
    const [tablet, laptop] = await atOnce(2, async () =>
      bearer((await ok(signIn(app, worker.email, PASSWORD))).token),
    );

    await ok(worker.post('/auth/signout'));
    expect((await worker.get('/me')).status).toBe(401);
    await ok(app.visitor.post('/auth/signout-everywhere', {}, tablet));
    expect((await app.visitor.get('/me', laptop)).status).toBe(401);
  });

  test('expires after 90 days unless it is used', async ({ app }) => {
    const [regular, absent] = [await app.addWorker(), await app.addWorker()];
    app.setTime('2027-03-01T09:00+09:00');
    await ok(regular.get('/me'));

    app.setTime('2027-04-06T09:00+09:00');

    expect([(await regular.get('/me')).status, (await absent.get('/me')).status]).toEqual([
      200, 401,
    ]);
  });
});

describe('guessing', () => {
  test('is stopped after 10 tries, even at once, until the window has passed', async ({ app }) => {
    const { email } = await app.addWorker();

    const guesses = await atOnce(15, () => signIn(app, email, 'a guess'));

    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    const blocked = await signIn(app, email, PASSWORD);
    expect([blocked.status, blocked.headers.get('retry-after')]).toEqual([429, '900']);
    expect((await signIn(app, email, PASSWORD, '192.0.2.2')).status).toBe(200);
    app.setTime('2027-01-06T09:15+09:00');
    expect((await signIn(app, email, PASSWORD)).status).toBe(200);
  });

  test('at one account from many addresses is stopped after 50', async ({ app }) => {
    const { email } = await app.addWorker();
    const guesses = await atOnce(52, (index) =>
      signIn(app, email, 'a guess', `198.51.100.${index}`),
    );
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('from a campus slows its guessers, and locks nobody else out', async ({ app }) => {
    const campus = '203.0.113.7';
    const [student, target] = [await app.addWorker(), await app.addWorker()];
    await atOnce(100, () => signIn(app, uniqueEmail(), 'a guess', campus));

    const guesses = await atOnce(5, () => signIn(app, target.email, 'a guess', campus));

    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(3);
    expect((await signIn(app, student.email, PASSWORD, campus)).status).toBe(200);
  });
});
