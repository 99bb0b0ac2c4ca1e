import assert from 'node:assert/strict';
import { FEATURES } from '../../../src/system.ts';
import { cancelUnaccepted, expireUnanswered } from '../model/bookings.ts';
import { DAY, HOUR } from '../model/books.ts';
import { runClose, settleFile } from '../model/month-end.ts';
import { handToBank, hearFromBank } from '../model/payouts.ts';
import { lapseOffers, offerKeptSlots } from '../model/slots.ts';
import { HEALTH, Outage } from '../outside.ts';
import { always, step } from './step.ts';

const JOBS = FEATURES.flatMap((feature) => feature.jobs ?? []);
const SWEEPS = FEATURES.flatMap((feature) => feature.sweeps ?? []);
const JOBS_PER_STEP = 6;

/** Says whether the work ran to its end. It must not hide a provider's failure, or nothing would retry. */
async function finishes({ as, outside }, work, subjectId?: string) {
  const failuresBefore = outside.failures;
  try {
    await work.run(as({ kind: 'system' }), subjectId);
  } catch (error) {
    if (error instanceof Outage) return false;
    throw error;
  }
  assert.equal(outside.failures, failuresBefore, `"${work.name}" hid a provider's failure`);
  return true;
}

export async function runJobs(world, most) {
  const { db, dice, books, jobs } = world;
  const committed = await db.deleteFrom('simulatedJobs').returningAll().execute();
  const key = ({ name, subjectId }) => name + subjectId;
  jobs.push(...committed.sort((a, b) => (key(a) < key(b) ? -1 : 1)));

  for (let turn = 0; turn < most && jobs.length > 0; turn++) {
    const [job] = jobs.splice(dice.between(0, jobs.length - 1), 1);
    const work = JOBS.find(({ name }) => name === job.name);
    const isDone = await finishes(world, work, job.subjectId);
    if (job.name === 'offer slots') {
      offerKeptSlots(
        books,
        books.postings.find(({ id }) => id === job.subjectId),
      );
    }
    if (isDone && dice.chance(0.95)) continue;
    books.count(isDone ? 'a job runs twice' : `"${job.name}" fails`);
    jobs.push(job);
  }
  return 'ok';
}

/** What each sweep does in the model. The product's other sweeps must change nothing in it. */
const SWEEPS_IN_MODEL = {
  'pass on lapsed offers': [10, ({ books }) => lapseOffers(books)],
  'expire applications': [15, ({ books }) => expireUnanswered(books)],
  'cancel unaccepted changes': [15, ({ books }) => cancelUnaccepted(books)],
  'settle bank files': [8, ({ books }) => settleFile(books)],
  'exchange with the payout provider': [
    50,
    ({ books }, answers) => {
      handToBank(books);
      for (const { payoutId, status } of answers) hearFromBank(books, payoutId, status);
    },
  ],
  'run closes': [
    12,
    async ({ db, books }) => {
      const paydays = db.selectFrom('payouts').where('kind', '=', 'payday').orderBy('id');
      const made = await paydays.select(['id', 'workerId']).execute();
      runClose(books, (worker) => made.findLast(({ workerId }) => workerId === worker.id)?.id);
    },
  ],
};

async function runSweep(world, sweep) {
  const { health, answers } = world.outside;
  const heard = health.bank === 'down' ? [] : [...answers];
  const isDone = await finishes(world, sweep);
  await SWEEPS_IN_MODEL[sweep.name]?.[1](world, heard);
  return isDone ? 'ok' : 'failed';
}

const sweepSteps = [
  ...Object.entries(SWEEPS_IN_MODEL).map(([name, [weight]]) =>
    step(name, weight, () => SWEEPS.find((sweep) => sweep.name === name), runSweep),
  ),
  step(
    'another sweep',
    8,
    ({ dice }) => dice.pick(SWEEPS.filter(({ name }) => !SWEEPS_IN_MODEL[name])),
    runSweep,
  ),
];

const clockStep = (name, weight, minutes) =>
  step(name, weight, always, (world) => {
    world.books.now += minutes(world);
    return 'ok';
  });

export const backgroundSteps = [
  step('run jobs', 110, always, (world) => runJobs(world, JOBS_PER_STEP)),
  ...sweepSteps,

  step('provider', 20, always, ({ dice, outside: { health } }) => {
    const provider = dice.pick(Object.keys(health));
    health[provider] = dice.chance(0.7) ? 'up' : dice.pick(HEALTH);
    return health[provider];
  }),

  clockStep('minutes pass', 30, ({ dice }) => dice.between(1, 30)),
  clockStep('hours pass', 30, ({ dice }) => dice.between(HOUR, 12 * HOUR)),
  clockStep('midnight comes', 3, ({ dice, books }) => DAY - (books.now % DAY) - dice.between(0, 1)),
  clockStep('days pass', 1, ({ dice }) => dice.pick([2, 3, 5, 8, 13, 34]) * DAY),
  clockStep('clock is set back', 3, ({ dice }) => -dice.between(1, 5)),
];
