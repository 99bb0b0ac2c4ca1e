import { DAY_MS } from '@single-shift/rules';
import {
  attemptsSoFar,
  countAttempt,
  forgiveAttempts,
  networkOf,
  spendAttempt,
  type Tally,
} from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';

const TRIES_FROM_ONE_ADDRESS = 10;
const TRIES_FROM_ALL_ADDRESSES = 50;

// A campus shares one address, so an address is never shut out. Once it has failed this often,
// each account gets fewer tries from it, and anyone who knows their password still gets in.
const SUSPECT_ADDRESS_FAILURES = 100;
const TRIES_FROM_SUSPECT_ADDRESS = 3;

const CODE_TRIES = 5;
const CODE_TRIES_IN_A_DAY = 20;

export interface Guess {
  purpose: 'worker sign-in' | 'staff sign-in' | 'reset';
  email: string;
  address: string;
  /** For the log, which holds no email: people type passwords there by mistake. */
  accountId?: string;
}

const talliesOf = ({ purpose, email, address }: Guess): [Tally, Tally] => [
  [purpose, email, networkOf(address)],
  [purpose, email],
];

export const forgiveGuesses = (context: Pick<Context, 'db'>, guess: Guess) =>
  forgiveAttempts(context, talliesOf(guess));

/** Runs the check of a guessable secret. It is counted first, so parallel guesses gain nothing. */
export async function throttled<Found>(
  context: Context,
  guess: Guess,
  check: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  const { purpose, address, accountId } = guess;
  const [fromHere, fromAnywhere] = talliesOf(guess);
  const failuresOfAddress = [networkOf(address)];
  const suspect = (await attemptsSoFar(context, failuresOfAddress)) >= SUSPECT_ADDRESS_FAILURES;
  await spendAttempt(
    context,
    fromHere,
    suspect ? TRIES_FROM_SUSPECT_ADDRESS : TRIES_FROM_ONE_ADDRESS,
  );
  await spendAttempt(context, fromAnywhere, TRIES_FROM_ALL_ADDRESSES);

  const found = await check();
  if (found) {
    context.log.info({ purpose, address, accountId }, 'secret accepted');
    await forgiveGuesses(context, guess);
  } else {
    context.log.warn({ purpose, address, accountId }, 'secret refused');
    await countAttempt(context, failuresOfAddress);
  }
  return found;
}

/**
 * Six digits allow few guesses. Only someone with the password can use them up, so the count goes
 * with the password, and a new one lets its owner back in.
 */
export async function throttledCode<Result>(
  context: Context,
  { id, passwordHash }: { id: string; passwordHash: string | null },
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const lately = ['codes', passwordHash];
  const today = ['codes in a day', passwordHash];
  await spendAttempt(context, lately, CODE_TRIES);
  await spendAttempt(context, today, CODE_TRIES_IN_A_DAY, DAY_MS);
  const result = await attempt().catch((error: unknown) => {
    context.log.warn({ purpose: 'staff code', address, accountId: id }, 'secret refused');
    throw error;
  });
  await forgiveAttempts(context, [lately, today]);
  return result;
}
