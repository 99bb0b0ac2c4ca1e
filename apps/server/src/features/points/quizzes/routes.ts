import { quizForm } from '@single-shift/rules';
import { z } from 'zod';
import { pageSchema } from '../../../platform/db/page.ts';
import { done, emptyReply, idParams, route } from '../../../platform/http/route.ts';
import { readToday, todaySchema } from '../today.ts';
import { answerQuiz } from './answer.ts';
import { deleteQuiz, replaceQuiz, scheduleQuiz } from './schedule.ts';
import { listQuizzes, quizQuery, quizSchema, readQuiz } from './view.ts';

const staffQuizSchema = quizSchema.meta({ id: 'Quiz' });

export const quizRoutes = [
  route({
    method: 'POST',
    url: '/quizzes/:id/answer',
    summary: "Take the one try at today's quiz",
    access: 'worker',
    params: idParams,
    body: z.object({ choiceIndex: z.int().min(0) }),
    reply: todaySchema,
    handle: (context, { params, body }) =>
      answerQuiz(context, params.id, body.choiceIndex).then(() => readToday(context)),
  }),
  route({
    method: 'GET',
    url: '/staff/quizzes',
    summary: 'Quizzes from today on, with their answers',
    access: 'staff',
    query: quizQuery,
    reply: pageSchema(staffQuizSchema),
    handle: (context, { query }) => listQuizzes(context, query),
  }),
  route({
    method: 'POST',
    url: '/staff/quizzes',
    summary: "Schedule a day's quiz",
    access: 'coordinator',
    body: quizForm,
    reply: staffQuizSchema,
    status: 201,
    handle: async (context, { body }) => readQuiz(context.db, await scheduleQuiz(context, body)),
  }),
  route({
    method: 'POST',
    url: '/staff/quizzes/:id/replace',
    summary: 'Replace a quiz that nobody has answered',
    access: 'coordinator',
    params: idParams,
    body: quizForm,
    reply: staffQuizSchema,
    handle: async (context, { params, body }) =>
      readQuiz(context.db, await replaceQuiz(context, params.id, body)),
  }),
  route({
    method: 'DELETE',
    url: '/staff/quizzes/:id',
    summary: 'Delete a quiz that nobody has answered',
    access: 'coordinator',
    params: idParams,
    reply: emptyReply,
    handle: (context, { params }) => deleteQuiz(context, params.id).then(done),
  }),
];
