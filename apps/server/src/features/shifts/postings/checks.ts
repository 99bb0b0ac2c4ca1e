import { dayOf, type PostingInput, spanOf } from '@single-shift/rules';
import { invalidField } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';

// The checks of a posting that need the clock or the database. The rest are in its form.

export function checkStartIsAhead(posting: PostingInput, now: Date): void {
  if (spanOf(posting).startsAt > now) return;
  throw invalidField(posting.date < dayOf(now) ? 'date' : 'startTime', { code: 'in_past' });
}

export function checkDeadlineIsAhead(posting: PostingInput, now: Date): void {
  if (posting.deadline <= now) throw invalidField('deadline', { code: 'in_past' });
}

export async function checkMinimumWage({ db }: Tx, posting: PostingInput & { prefecture: string }) {
  const minimum = await db
    .selectFrom('minimumWages')
    .select('hourlyYen')
    .where('prefecture', '=', posting.prefecture)
    .where('effectiveFrom', '<=', posting.date)
    .orderBy('effectiveFrom', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!minimum || posting.hourlyYen >= minimum.hourlyYen) return;
  throw invalidField(posting.dailyWageYen === null ? 'hourlyYen' : 'dailyWageYen', {
    code: 'below_minimum_wage',
    minimum: minimum.hourlyYen,
  });
}
