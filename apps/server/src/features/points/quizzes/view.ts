import { dayOf, fields } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { KEY, pageQuery, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';

export const quizSchema = z.object({
  id: z.string(),
  date: z.string(),
  question: z.string(),
  choices: z.array(z.string()),
  answerIndex: z.int(),
  points: z.int(),
  explanation: z.string(),
});

export const quizQuery = pageQuery.extend({
  past: fields.flag.optional().describe('Those before today, latest first.'),
});

const selectQuizzes = (db: Db) => db.selectFrom('quizzes').selectAll();

export const readQuiz = (db: Db, id: string) =>
  selectQuizzes(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const listQuizzes = (
  { db, now }: Context,
  { past, ...request }: z.output<typeof quizQuery>,
) =>
  readPage(
    selectQuizzes(db).where('date', past ? '<' : '>=', dayOf(now)),
    {
      direction: past ? 'desc' : 'asc',
      keys: [{ column: sql.ref('date'), type: KEY.day, of: (quiz) => quiz.date }],
    },
    request,
  );
