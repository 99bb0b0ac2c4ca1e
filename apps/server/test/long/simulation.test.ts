import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { PLANTED_BUGS } from '../simulation/planted-bugs.ts';

const FOLDER = path.join(import.meta.dirname, '../simulation');
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 8);

const RARE_OUTCOMES = [
  '"send transfer" fails',
  'a bank file is failed',
  'a change is never answered',
  "a change moves another shift's overtime",
  'a close leaves a worker over',
  'a worker cancels at exactly 24 hours',
  'an offer is taken',
  'an offer lapses',
  'an overpayment is recovered',
  'apply: minor_daily_hours',
  'apply: visa_hours',
  'correct: month_closed',
  'delete account: ok',
  'edit posting: edit_breaks_booking',
  'enter tax: ok',
  'resolve dispute: earnings_in_other_payout',
  'staff cannot fail what the bank has paid',
  'tax is refunded',
  'the bank contradicts an answer',
  'void bank file: ok',
];

const simulate = (args: string[], PLANTED_BUG = '') =>
  promisify(execFile)(
    process.execPath,
    [...(PLANTED_BUG ? ['--import=./plant.ts'] : []), 'main.ts', ...args],
    { cwd: FOLDER, env: { ...process.env, PLANTED_BUG }, maxBuffer: Infinity },
  );

test(
  `seeds 1 to ${SEEDS} agree with the model, and bring about the rare outcomes`,
  { timeout: 0 },
  async () => {
    const { stdout } = await simulate([`--seeds=${SEEDS}`]);

    const runs = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    expect(runs).toHaveLength(SEEDS);
    expect(RARE_OUTCOMES.filter((rare) => !runs.some(({ outcomes }) => outcomes[rare]))).toEqual(
      [],
    );
  },
);

test.for(PLANTED_BUGS)('it catches a planted bug: $name', async ({ name, caughtAs }) => {
  let finding = '';
  for (let seed = 1; seed <= SEEDS && !finding; seed++) {
    finding = await simulate([`--seed=${seed}`], name).then(
      () => '',
      ({ stderr }) => stderr,
    );
  }

  console.log(`${name}: ${/Seed \d.*/.exec(finding)?.[0]}`);
  expect(finding).toContain(caughtAs);
});
