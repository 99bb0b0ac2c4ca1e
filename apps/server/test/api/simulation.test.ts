import { expect, inject, test } from 'vitest';
import { simulate } from '../simulation/simulate.ts';
import { connectToCopyOf } from '../support/template.ts';

const RUN = { seed: 1, steps: 1500 };

test(
  `the product and the model agree for ${RUN.steps} steps of seed ${RUN.seed}`,
  { timeout: 300_000 },
  async () => {
    const outcomes = await simulate(await connectToCopyOf(inject('template')), RUN);

    expect(Object.keys(outcomes)).toEqual(
      expect.arrayContaining([
        'a write is broken off',
        'a retry is replayed',
        'a job runs twice',
        'an application expires',
        'apply: overlap',
        'cancel as worker: too_late_to_cancel',
        'correct: ok',
        'request payout: already_requested_today',
        'bank answers: failed',
      ]),
    );
  },
);
