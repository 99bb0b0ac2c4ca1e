import { dayOf, type QuizInput } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { newId } from '../../../platform/ids.ts';
import { invalidField, notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';

async function insertQuiz({ db, now }: Tx, quiz: QuizInput): Promise<string> {
  const id = newId();
  if (quiz.date < dayOf(now)) throw invalidField('date', { code: 'in_past' });
  await db
    .insertInto('quizzes')
    .values({ id, ...quiz })
    .onConflict((conflict) => conflict.column('date').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => invalidField('date', { code: 'has_quiz' }));
  return id;
}

async function removeUnanswered({ db }: Tx, id: string): Promise<string> {
  await db
    .selectFrom('quizzes')
    .select('id')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(notFound);
  const answers = db.selectFrom('quizAnswers').select('quizId').where('quizId', '=', id);
  if (await answers.limit(1).executeTakeFirst()) throw refused({ code: 'quiz_in_use' });
  await db.deleteFrom('quizzes').where('id', '=', id).execute();
  return id;
}

export const scheduleQuiz = (context: Context, quiz: QuizInput) =>
  write(context, 'quiz.schedule', (tx) => insertQuiz(tx, quiz));

/** The new one has a new id, so that nobody is marked on choices which they did not see. */
export const replaceQuiz = (context: Context, id: string, quiz: QuizInput) =>
  write(context, 'quiz.replace', async (tx) => {
    await removeUnanswered(tx, id);
    return insertQuiz(tx, quiz);
  });

export const deleteQuiz = (context: Context, id: string) =>
  write(context, 'quiz.delete', (tx) => removeUnanswered(tx, id));
