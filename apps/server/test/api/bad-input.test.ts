import { expect } from 'vitest';
import { test } from '../support/app.ts';
import { ok } from '../support/caller.ts';
import { PROFILE } from '../support/samples.ts';

test("each bad field is named, in the caller's language, and nothing is saved", async ({ app }) => {
  const worker = await app.addWorker(null);
  const save = (language: string) =>
    worker.put(
      '/me/profile',
      { ...PROFILE, familyName: ' ', phone: '12345' },
      { 'accept-language': language },
    );

  const { status, headers, body } = await save('en-GB,ja;q=0.5');

  expect([status, headers.get('content-type')]).toEqual([
    422,
    'application/problem+json; charset=utf-8',
  ]);
  expect(body.errors).toEqual([
    { field: 'familyName', code: 'required', message: 'Family name is required.' },
    {
      field: 'phone',
      code: 'not_phone',
      message: 'Phone number must be a Japanese number of 10 or 11 digits.',
    },
  ]);
  expect((await save('ja-JP')).body.errors[0].message).toBe('姓を入力してください。');
  expect((await ok(worker.get('/me'))).hasProfile).toBe(false);
});

test.for([
  ['a NUL', { givenName: 'a\0b' }, 'unprintable'],
  ['half a surrogate pair', { givenName: '\ud842' }, 'unprintable'],
  ['a long text', { givenName: '花'.repeat(51) }, 'too_long'],
  ['the wrong type', { givenName: { $ne: null } }, 'invalid'],
  ['a day that never was', { birthDate: '1995-02-30' }, 'not_date'],
] as const)('%s is refused', async ([, fields, code], { app }) => {
  const { body } = await (await app.addWorker()).put('/me/profile', { ...PROFILE, ...fields });
  expect(body.errors).toMatchObject([{ field: Object.keys(fields)[0], code }]);
});

test("users' text comes back as it went in", async ({ app }) => {
  const text = `'); drop table postings; -- <b>"𠮷"</b> \\ {a,b} $1 NULL`;
  const posting = await app.addPosting({ title: text, duties: [text, 'NULL'] });
  const worker = await app.addWorker();
  await worker.book(posting);

  expect(posting).toMatchObject({ title: text, duties: [text, 'NULL'] });
  expect((await ok(worker.get('/notifications'))).items[0].body).toContain(text);
});

test('a request that cannot be read gets a problem too', async ({ app }) => {
  const signIn = async (body: string, headers = {}) =>
    (await app.visitor.post('/auth/signin', body, headers)).body;

  expect(await signIn('{"email":')).toMatchObject({ status: 400, code: 'malformed_request' });
  expect(await signIn('email=a', { 'content-type': 'text/plain' })).toMatchObject({
    status: 400,
    code: 'malformed_request',
  });
  expect(await signIn('[]')).toMatchObject({ status: 422, code: 'invalid_input' });
  expect(await signIn(`"${'x'.repeat(200_000)}"`)).toMatchObject({
    status: 413,
    code: 'body_too_large',
    limitKilobytes: 128,
  });
  expect((await app.staff.get('/staff/postings/%zz')).body).toMatchObject({ status: 400 });
  expect((await app.staff.get('/staff/postings/7')).body).toMatchObject({
    status: 404,
    code: 'not_found',
  });
  expect((await app.visitor.get('/nowhere')).body).toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('a NUL in a clock code, and a fraction in a cursor, are named as bad input', async ({
  app,
}) => {
  const worker = await app.addWorker();
  const { id, postingId } = await worker.book(await app.addPosting({ date: '2027-01-06' }));
  const cursor = Buffer.from('[0.5]').toString('base64url');

  const clocked = await worker.post(`/applications/${id}/clock`, { direction: 'in', code: '12\0' });
  const listed = await app.staff.get(`/staff/postings/${postingId}/waitlist?cursor=${cursor}`);

  expect(clocked.body.errors).toMatchObject([{ field: 'code', code: 'unprintable' }]);
  expect(listed.body.errors).toMatchObject([{ field: 'cursor', code: 'invalid' }]);
});
