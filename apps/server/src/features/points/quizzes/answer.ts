import { dayOf } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { invalidField, notFound, refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockOwnPoints } from '../ledger.ts';
import { reward } from '../reward.ts';

export const answerQuiz = (context: Context<WorkerActor>, quizId: string, choiceIndex: number) =>
  write(context, 'quiz.answer', async (tx) => {
    const workerId = context.actor.id;
    await lockOwnPoints(tx, workerId);
    const quiz = await tx.db
      .selectFrom('quizzes')
      .selectAll()
      .where('id', '=', quizId)
      .forKeyShare()
      .executeTakeFirstOrThrow(notFound);
    if (quiz.date !== dayOf(tx.now)) throw refused({ code: 'not_todays_quiz' });
    if (choiceIndex >= quiz.choices.length) {
      throw invalidField('choiceIndex', { code: 'too_large', maximum: quiz.choices.length - 1 });
    }
    await tx.db
      .insertInto('quizAnswers')
      .values({ quizId, workerId, choiceIndex })
      .onConflict((conflict) => conflict.doNothing())
      .returning('quizId')
      .executeTakeFirstOrThrow(() => refused({ code: 'quiz_answered' }));
    if (choiceIndex === quiz.answerIndex) await reward(tx, workerId, 'quiz', quiz);
    return quizId;
  });
