import { expect } from 'vitest';
import { test } from '../../../test/support/app.ts';
import { bearer, callerAt, ok } from '../../../test/support/caller.ts';
import { PASSWORD } from '../../../test/support/samples.ts';

test('a new password needs the old one, and signs out every other phone', async ({ app }) => {
  const worker = await app.addWorker();
  const signIn = (password) => app.visitor.post('/auth/signin', { email: worker.email, password });
  const other = callerAt(app.origin, bearer((await ok(signIn(PASSWORD))).token));
  const change = (password) =>
    worker.post('/auth/password', { password, newPassword: 'a new secret' });

  expect((await change('a guess')).body.errors).toMatchObject([{ code: 'wrong_password' }]);
  await ok(change(PASSWORD));

  const replies = [await other.get('/me'), await signIn(PASSWORD), await signIn('a new secret')];
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 200]);
  expect((await ok(worker.get('/notifications'))).items).toMatchObject([
    { type: 'password_changed' },
  ]);
});

test('a password that is replaced while it is being checked changes nothing', async ({ app }) => {
  const worker = await app.addWorker();

  const replies = await Promise.all(
    ['the first secret', 'the second secret'].map((newPassword) =>
      worker.post('/auth/password', { password: PASSWORD, newPassword }),
    ),
  );

  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 422]));
});
