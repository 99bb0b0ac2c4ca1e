import { CLOCK_CODE_DIGITS } from '@single-shift/rules';
import { spendAttempt } from '../../../platform/attempts.ts';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { invalidField } from '../../../platform/problem.ts';
import { newDigits } from '../../../platform/secrets.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { readPublishedPosting } from '../../shifts/index.ts';

const TRIES_PER_WINDOW = 10;

/** The same code every time, so that a sheet printed last week still works. */
export async function issueClockCode(context: Context, postingId: string) {
  await write(context, 'posting.show_clock_code', async ({ db }) => {
    await readPublishedPosting(db, postingId);
    const code = newDigits(CLOCK_CODE_DIGITS);
    await db
      .insertInto('clockCodes')
      .values({ postingId, code })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return postingId;
  });
  return context.db
    .selectFrom('clockCodes')
    .select('code')
    .where('postingId', '=', postingId)
    .executeTakeFirstOrThrow();
}

/** Counted before the write, so that a wrong guess still counts when that rolls back. */
export const countCodeTry = (context: Context<WorkerActor>) =>
  spendAttempt(context, ['clock code', context.actor.id], TRIES_PER_WINDOW);

export async function checkClockCode({ db }: Tx, postingId: string, code: string): Promise<void> {
  await db
    .selectFrom('clockCodes')
    .select('postingId')
    .where((row) => row.and({ postingId, code }))
    .executeTakeFirstOrThrow(() => invalidField('code', { code: 'wrong_clock_code' }));
}
