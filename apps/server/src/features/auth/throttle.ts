import { addMs, DAY_MS, MINUTE_MS } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { failed } from '../../platform/problem.ts';
import { digest } from '../../platform/secrets.ts';

const WINDOW_MS = 15 * MINUTE_MS;
const TRIES_FROM_ONE_ADDRESS = 10;
const TRIES_FROM_ALL_ADDRESSES = 50;

// A campus shares one address, so an address is never shut out. Once it has failed this often,
// each account gets fewer tries from it, and anyone who knows their password still gets in.
const SUSPECT_ADDRESS_FAILURES = 100;
const TRIES_FROM_SUSPECT_ADDRESS = 3;

const CODE_TRIES = 5;
const CODE_TRIES_IN_A_DAY = 20;

const keyOf = (...parts: unknown[]): string => digest(JSON.stringify(parts));

/** Not part of any write: an attempt must still count when its request is refused. */
function countAttempt({ db, now }: Context, key: string, windowMs = WINDOW_MS) {
  const resetsAt = addMs(now, windowMs);
  const isRunning = sql`attempt_counts.resets_at > ${now}`;
  return db
    .insertInto('attemptCounts')
    .values({ key, attempts: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attempts: sql`case when ${isRunning} then attempt_counts.attempts + 1 else 1 end`,
        resetsAt: sql`case when ${isRunning} then attempt_counts.resets_at else ${resetsAt} end`,
      }),
    )
    .returning(['attempts', 'resetsAt'])
    .executeTakeFirstOrThrow();
}

async function spendTry(context: Context, key: string, allowed: number, windowMs?: number) {
  const { attempts, resetsAt } = await countAttempt(context, key, windowMs);
  if (attempts <= allowed) return;
  const retryAfterSeconds = Math.ceil((resetsAt.getTime() - context.now.getTime()) / 1000);
  throw failed({ code: 'too_many_attempts', retryAfterSeconds });
}

export const limitRequests = (context: Context, purpose: string, email: string, allowed: number) =>
  spendTry(context, keyOf(purpose, email), allowed);

export interface Guess {
  purpose: 'worker sign-in' | 'staff sign-in' | 'reset';
  email: string;
  address: string;
}

async function isSuspect({ db, now }: Context, address: string): Promise<boolean> {
  const count = await db
    .selectFrom('attemptCounts')
    .select('attempts')
    .where('key', '=', keyOf(address))
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return (count?.attempts ?? 0) >= SUSPECT_ADDRESS_FAILURES;
}

const accountKeys = ({ purpose, email, address }: Guess) =>
  [keyOf(purpose, email, address), keyOf(purpose, email)] as const;

export async function forgiveGuesses({ db }: Pick<Context, 'db'>, guess: Guess): Promise<void> {
  await db.deleteFrom('attemptCounts').where('key', 'in', accountKeys(guess)).execute();
}

/** Runs the check of a guessable secret. It is counted first, so parallel guesses gain nothing. */
export async function throttled<Found>(
  context: Context,
  guess: Guess,
  check: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const [fromHere, fromAnywhere] = accountKeys(guess);
  const suspect = await isSuspect(context, guess.address);
  await spendTry(context, fromHere, suspect ? TRIES_FROM_SUSPECT_ADDRESS : TRIES_FROM_ONE_ADDRESS);
  await spendTry(context, fromAnywhere, TRIES_FROM_ALL_ADDRESSES);

  const found = await check();
  if (found) await forgiveGuesses(context, guess);
  else await countAttempt(context, keyOf(guess.address));
  return found;
}

/**
 * Six digits allow few guesses. Only someone with the password can use them up, so the count goes
 * with the password, and a new one lets its owner back in.
 */
export async function throttledCode<Result>(
  context: Context,
  { passwordHash }: { passwordHash: string | null },
  attempt: () => Promise<Result>,
): Promise<Result> {
  const [lately, today] = [keyOf('codes', passwordHash), keyOf('codes in a day', passwordHash)];
  await spendTry(context, lately, CODE_TRIES);
  await spendTry(context, today, CODE_TRIES_IN_A_DAY, DAY_MS);
  const result = await attempt();
  await context.db.deleteFrom('attemptCounts').where('key', 'in', [lately, today]).execute();
  return result;
}

export const forgetOldAttempts = ({ db, now }: Context) =>
  db.deleteFrom('attemptCounts').where('resetsAt', '<=', now).execute();
