import { DAILY_POINT_CAP, dayOf, sumOf } from '@single-shift/rules';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { readAgency } from '../agency/index.ts';
import { balanceOf } from './ledger.ts';
import { quizSchema } from './quizzes/view.ts';
import { rewardsOn } from './reward.ts';
import { selectVideos, videoSchema } from './videos/view.ts';

const earnedPoints = z.int().describe('What it has earned today, after the cap.');

export const todaySchema = z
  .object({
    balance: z.int(),
    earnedToday: z.int().describe(`Of the ${DAILY_POINT_CAP} that a day allows.`),
    videos: z.array(
      videoSchema
        .omit({ retired: true })
        .extend({ watchedToday: z.boolean(), earnedPoints })
        .meta({ id: 'OwnVideo' }),
    ),
    quiz: quizSchema
      .pick({ id: true, date: true, question: true, choices: true, points: true })
      .extend({
        result: quizSchema
          .pick({ answerIndex: true, explanation: true })
          .extend({ choiceIndex: z.int(), earnedPoints })
          .nullable()
          .describe("Null until the worker's one try."),
      })
      .meta({ id: 'OwnQuiz' })
      .nullable(),
  })
  .meta({ id: 'PointsToday' });

/** What a worker can earn today, and what they have. */
export async function readToday({ db, actor, now }: Context<WorkerActor>) {
  const today = dayOf(now);
  const [{ pointsEnabled }, balance, rewards, videos, quiz] = await Promise.all([
    readAgency(db),
    balanceOf(db, actor.id),
    rewardsOn(db, actor.id, today),
    selectVideos(db)
      .leftJoin('videoPlays', (play) =>
        play.onRef('videoId', '=', 'id').on('workerId', '=', actor.id),
      )
      .select('watchedOn')
      .where('retired', '=', false)
      .orderBy('id', 'desc')
      .execute(),
    db
      .selectFrom('quizzes')
      .leftJoin('quizAnswers', (answer) =>
        answer.onRef('quizId', '=', 'id').on('workerId', '=', actor.id),
      )
      .selectAll('quizzes')
      .select('choiceIndex')
      .where('date', '=', today)
      .executeTakeFirst(),
  ]);
  const standing = { balance, earnedToday: sumOf(rewards, (entry) => entry.delta) };
  if (!pointsEnabled) return { ...standing, videos: [], quiz: null };

  const withEarnings = <Reward extends { id: string }>(offer: Reward) => ({
    ...offer,
    earnedPoints: rewards.find(({ refId }) => refId === offer.id)?.delta ?? 0,
  });
  const choiceIndex = quiz?.choiceIndex ?? null;
  return {
    ...standing,
    videos: videos.map((video) => ({
      ...withEarnings(video),
      watchedToday: video.watchedOn === today,
    })),
    quiz: quiz
      ? { ...quiz, result: choiceIndex === null ? null : { ...withEarnings(quiz), choiceIndex } }
      : null,
  };
}
