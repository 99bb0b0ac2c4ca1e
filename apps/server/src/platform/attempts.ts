import { addMs, MINUTE_MS } from '@single-shift/rules';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from './context.ts';
import { failed } from './problem.ts';
import { digest } from './secrets.ts';

// Counts are in the database, so that every process shares them. They are no part of any write,
// since an attempt must still count when its request is refused.

const WINDOW_MS = 15 * MINUTE_MS;

/** What is counted, such as a purpose and an email. Only its hash is stored. */
export type Tally = (string | null)[];

const keyOf = (tally: Tally): string => digest(JSON.stringify(tally));

/** What an address is counted as. One IPv6 subscriber has a whole /64 to choose from. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.range() === 'loopback' ? 'loopback' : parsed.toByteArray().slice(0, 8).join('.');
}

export function countAttempt({ db, now }: Context, tally: Tally, windowMs = WINDOW_MS) {
  const resetsAt = addMs(now, windowMs);
  const isRunning = sql`attempt_counts.resets_at > ${now}`;
  return db
    .insertInto('attemptCounts')
    .values({ key: keyOf(tally), attempts: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attempts: sql`case when ${isRunning} then attempt_counts.attempts + 1 else 1 end`,
        resetsAt: sql`case when ${isRunning} then attempt_counts.resets_at else ${resetsAt} end`,
      }),
    )
    .returning(['attempts', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

export async function spendAttempt(
  context: Context,
  tally: Tally,
  allowed: number,
  windowMs?: number,
) {
  const { attempts, resetsAt } = await countAttempt(context, tally, windowMs);
  if (attempts <= allowed) return;
  const retryAfterSeconds = Math.ceil((resetsAt.getTime() - context.now.getTime()) / 1000);
  throw failed({ code: 'too_many_attempts', retryAfterSeconds });
}

export async function attemptsSoFar({ db, now }: Context, tally: Tally): Promise<number> {
  const count = await db
    .selectFrom('attemptCounts')
    .select('attempts')
    .where('key', '=', keyOf(tally))
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return count?.attempts ?? 0;
}

export async function forgiveAttempts({ db }: Pick<Context, 'db'>, tallies: Tally[]) {
  await db.deleteFrom('attemptCounts').where('key', 'in', tallies.map(keyOf)).execute();
}

export const forgetOldAttempts = ({ db, now }: Context) =>
  db.deleteFrom('attemptCounts').where('resetsAt', '<=', now).execute();
