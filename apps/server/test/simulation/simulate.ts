import type { Connection } from '../../src/platform/db/connection.ts';
import { checkNothingIsLeft, compare, runCheck } from './compare.ts';
import { dateAt, timeAt } from './model/books.ts';
import { attendanceSteps } from './steps/attendance.ts';
import { backgroundSteps, runJobs } from './steps/background.ts';
import { bookingSteps } from './steps/bookings.ts';
import { monthEndSteps } from './steps/month-end.ts';
import { payoutSteps } from './steps/payouts.ts';
import { join, MEMBERS, peopleSteps } from './steps/people.ts';
import { postingSteps } from './steps/postings.ts';
import { openWorld } from './world.ts';

const DECK = [
  ...peopleSteps,
  ...postingSteps,
  ...bookingSteps,
  ...attendanceSteps,
  ...payoutSteps,
  ...monthEndSteps,
  ...backgroundSteps,
].flatMap((step) => Array.from({ length: step.weight }, () => step));

const COMPARE_EVERY = 100;
const CHECK_EVERY = 500;
const STEPS_SHOWN = 10;

function draw(world) {
  for (;;) {
    const step = world.dice.pick(DECK);
    const subject = step.subject(world);
    if (subject) return { ...step, subject };
  }
}

async function windDown(world) {
  const { health } = world.outside;
  for (const provider of Object.keys(health)) health[provider] = 'up';
  await runJobs(world, Infinity);
  await compare(world);
  await runCheck(world);
  checkNothingIsLeft(world);
}

/** Runs an agency on an empty database, which it closes. Gives how often each outcome happened. */
export async function simulate(
  connection: Connection,
  { seed, steps, compareEvery = COMPARE_EVERY },
) {
  const world = await openWorld(connection, seed);
  const { books } = world;
  const story: string[] = [];
  try {
    for (let member = 0; member < MEMBERS; member++) await join(world);
    for (let turn = 1; turn <= steps; turn++) {
      const { name, subject, act } = draw(world);
      story.push(`${turn} ${dateAt(books.now)} ${timeAt(books.now)} ${name} ${subject.id ?? ''}`);
      books.count(`${name}: ${await act(world, subject)}`);
      if (turn % compareEvery === 0) await compare(world);
      if (turn % CHECK_EVERY === 0) await runCheck(world);
    }
    await windDown(world);
    return books.outcomes;
  } catch (cause) {
    const lastSteps = story.slice(-STEPS_SHOWN).join('\n');
    throw new Error(`Seed ${seed}, step ${story.length}: ${cause.message}\n${lastSteps}`, {
      cause,
    });
  } finally {
    await world.system.close();
  }
}
