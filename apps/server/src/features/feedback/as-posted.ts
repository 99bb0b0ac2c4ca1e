import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../platform/context.ts';
import type { Db } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';
import { refused } from '../../platform/problem.ts';
import { write } from '../../platform/write.ts';
import { lockApplication } from '../shifts/index.ts';

/** Answers count in fives, so that watching the figure move never shows what one person said. */
const GROUP_SIZE = 5;
const MOST_COUNTED = 100;

export const ratingSchema = z
  .object({
    rating: z
      .object({ answers: z.int(), asPosted: z.int() })
      .nullable()
      .describe('Null until five people have answered.'),
  })
  .meta({ id: 'VenueRating' });

/** The first answer stands, since changing it would show whose it was. */
export const answerAsPosted = (
  context: Context<WorkerActor>,
  applicationId: string,
  asPosted: boolean,
) =>
  write(context, 'feedback.answer', async (tx) => {
    const { status, endsAt, workerId, posting } = await lockApplication(tx, applicationId);
    const isWorked = status === 'completed' || (status === 'confirmed' && endsAt <= tx.now);
    if (!isWorked) throw refused({ code: 'wrong_status', currentStatus: status });
    await tx.db
      .insertInto('shiftFeedback')
      .values({ id: newId(), applicationId, workerId, venueId: posting.venueId, asPosted })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return applicationId;
  });

export async function readRating(db: Db, venueId: string) {
  const answers = db.selectFrom('shiftFeedback').where('venueId', '=', venueId);
  const counted = await answers
    .select(['workerId', 'asPosted'])
    .orderBy('id', 'desc')
    .offset(answers.select(sql<number>`count(*) % ${sql.lit(GROUP_SIZE)}`.as('spare')))
    .limit(MOST_COUNTED)
    .execute();
  if (new Set(counted.map((answer) => answer.workerId)).size < GROUP_SIZE) return { rating: null };
  return {
    rating: {
      answers: counted.length,
      asPosted: counted.filter((answer) => answer.asPosted).length,
    },
  };
}
