// Runs seeds one after another: on the PostgreSQL of TEST_DATABASE_URL, or else in memory.
import { parseArgs } from 'node:util';
import { connectionTo, createPglite } from '../../src/platform/db/embedded.ts';
import { connectToPostgres } from '../../src/platform/db/postgres.ts';
import { createLog } from '../../src/platform/log.ts';
import { createDatabase } from '../support/postgres.ts';
import { simulate } from './simulate.ts';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '1' },
    steps: { type: 'string', default: '5000' },
    'compare-every': { type: 'string', default: '100' },
  },
});
const [first, steps, compareEvery] = [values.seed, values.steps, values['compare-every']].map(
  Number,
);

const connect = async () =>
  process.env.TEST_DATABASE_URL
    ? connectToPostgres(await createDatabase(), createLog('error'))
    : connectionTo(await createPglite({}));

for (let seed = first; seed < first + Number(values.seeds); seed++) {
  try {
    const outcomes = await simulate(await connect(), { seed, steps, compareEvery });
    console.log(JSON.stringify({ seed, steps, outcomes }));
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  }
}
