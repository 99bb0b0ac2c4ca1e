import { expect } from 'vitest';
import { test } from '../../../../test/support/app.ts';
import { ok } from '../../../../test/support/caller.ts';
import { QUIZ } from '../../../../test/support/samples.ts';

const schedule = (app, date, quiz = {}) =>
  app.staff.post('/staff/quizzes', { ...QUIZ, date, ...quiz });
const answer = (worker, quiz, choiceIndex) =>
  worker.post(`/quizzes/${quiz.id}/answer`, { choiceIndex });

test('there is one try, and the answer stays on the server until then', async ({ app }) => {
  const [right, wrong] = [await app.addWorker(), await app.addWorker()];
  const quiz = await ok(schedule(app, '2027-01-06'));

  expect((await right.get('/points/today')).text).not.toMatch(/answerIndex|能にちなんだ/);
  expect((await answer(right, quiz, 3)).status).toBe(422);
  expect(await ok(answer(right, quiz, 1))).toMatchObject({
    balance: 10,
    quiz: { result: { earnedPoints: 10, explanation: QUIZ.explanation } },
  });
  expect(await ok(answer(wrong, quiz, 0))).toMatchObject({
    balance: 0,
    quiz: { result: { choiceIndex: 0, answerIndex: 1 } },
  });
  expect((await answer(wrong, quiz, 1)).body.code).toBe('quiz_answered');
  expect((await app.staff.delete(`/staff/quizzes/${quiz.id}`)).body.code).toBe('quiz_in_use');
});

test("a quiz is open for its own day in Japan, and can be replaced until it's answered", async ({
  app,
}) => {
  const worker = await app.addWorker();
  const draft = await ok(schedule(app, '2027-01-08'));
  const body = { ...QUIZ, date: '2027-01-08', points: 5 };
  const quiz = await ok(app.staff.post(`/staff/quizzes/${draft.id}/replace`, body));

  app.setTime('2027-01-07T23:59+09:00');
  expect((await answer(worker, quiz, 1)).body.code).toBe('not_todays_quiz');
  app.setTime('2027-01-08T00:00+09:00');
  expect((await answer(worker, draft, 1)).status).toBe(404);
  expect((await answer(worker, quiz, 1)).body.balance).toBe(5);
});

test.for([
  ['2027-01-05', {}, 'date', 'in_past'],
  ['2027-02-01', { choices: ['一つ'], answerIndex: 0 }, 'choices', 'too_few'],
  ['2027-02-01', { answerIndex: 3 }, 'answerIndex', 'invalid'],
  ['2027-02-01', { points: 51 }, 'points', 'too_large'],
])('%s with %o is refused', async ([date, quiz, field, code], { app }) => {
  expect((await schedule(app, date, quiz)).body.errors).toMatchObject([{ field, code }]);
});

test('a day has one quiz', async ({ app }) => {
  await ok(schedule(app, '2027-03-01'));
  expect((await schedule(app, '2027-03-01')).body.errors).toMatchObject([{ code: 'has_quiz' }]);
});
