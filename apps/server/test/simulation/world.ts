import assert from 'node:assert/strict';
import { originatorForm, venueForm } from '@single-shift/rules';
import { sql } from 'kysely';
import { addApiToken } from '../../src/features/auth/index.ts';
import { saveOriginator } from '../../src/features/month-end/bank-file/originator.ts';
import { createVenue } from '../../src/features/shifts/index.ts';
import { contextFor } from '../../src/platform/context.ts';
import type { Connection } from '../../src/platform/db/connection.ts';
import { createLog } from '../../src/platform/log.ts';
import { Problem } from '../../src/platform/problem.ts';
import { assembleSystem } from '../../src/system.ts';
import { diceFor } from '../support/dice.ts';
import { ORIGINATOR } from '../support/month-end.ts';
import { VENUE } from '../support/samples.ts';
import { QUIET_CONFIG } from '../support/template.ts';
import { DAY, HOUR, midnightOf, openBooks, Refusals } from './model/books.ts';
import { createOutside, Outage } from './outside.ts';

const FIRST_DAY = '2027-01-01';

export const instantOf = (minute) => new Date((minute - 9 * HOUR) * 60_000);

/** A database that breaks off before one of its statements. */
function breakingAt(db, statement) {
  let statements = 0;
  return db.withPlugin({
    transformQuery({ node }) {
      if (++statements === statement) throw new Outage('database');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
}

async function outcomeInProduct(inProduct) {
  try {
    return { code: 'ok', result: await inProduct() };
  } catch (error) {
    if (error instanceof Problem) return { code: error.facts.code };
    if (error instanceof Outage) return { code: 'broken off' };
    throw error;
  }
}

function outcomesInModel(act) {
  try {
    act();
    return ['ok'];
  } catch (error) {
    if (error instanceof Refusals) return error.codes;
    throw error;
  }
}

async function foundAgency(operator) {
  const { db } = operator;
  await addApiToken(operator, { name: 'Simulation', role: 'admin' });
  await saveOriginator(operator, originatorForm.parse(ORIGINATOR));
  for (const employerName of ['甲社', '乙社', '丙社']) {
    await createVenue(operator, venueForm.parse({ ...VENUE, name: employerName, employerName }));
  }
  return {
    admin: await db.selectFrom('staff').select(['id', 'role']).executeTakeFirstOrThrow(),
    venues: await db.selectFrom('venues').select(['id', 'employerId']).orderBy('id').execute(),
    taxBands: await db
      .selectFrom('taxBands')
      .selectAll()
      .where('effectiveFrom', '=', FIRST_DAY)
      .orderBy('fromYen')
      .execute(),
  };
}

/** The real system and the model side by side, on one clock and with one seed. */
export async function openWorld(connection: Connection, seed: number) {
  const dice = diceFor(seed);
  const outside = createOutside();
  let books = { now: midnightOf(FIRST_DAY) + dice.between(0, 420) * DAY };
  const system = await assembleSystem(
    // Scrubbing rewrites whole tables, and changes nothing that a query can see.
    { ...connection, scrub: async () => undefined },
    {
      config: { ...QUIET_CONFIG, payoutFeeYen: dice.pick([0, 110]) },
      clock: () => instantOf(books.now),
      log: createLog('error'),
      providers: outside.providers,
    },
  );
  const { services } = system;
  const { db, config } = services;

  // A job still commits with its write, but the seed decides when it runs, and how often.
  await services.jobs.stop();
  await sql`create table simulated_jobs (name text, subject_id text)`.execute(db);
  services.jobs.add = (transaction, { name, subjectId }) =>
    transaction.insertInto('simulatedJobs').values({ name, subjectId }).execute();

  const as = (actor) => contextFor(services, actor);
  const { admin, venues, taxBands } = await foundAgency(as({ kind: 'operator' }));
  books = openBooks(books.now, config.payoutFeeYen, taxBands);
  let keys = 0;

  /** Has someone do a thing in the product and in the model, which must answer alike. */
  async function attempt(actor, inProduct, inModel) {
    const context = as(actor);
    const isRetried = dice.chance(0.05);
    if (isRetried) context.idempotent = { callerId: actor.id, key: `${keys++}`, fingerprint: '' };
    else if (dice.chance(0.05)) context.db = breakingAt(db, dice.between(1, 25));

    const { code, result } = await outcomeInProduct(() => inProduct(context));
    if (code === 'broken off') {
      books.count('a write is broken off');
      return code;
    }
    const expected = outcomesInModel(() => inModel(result));
    assert(expected.includes(code), `The product says ${code}, the model ${expected.join(' or ')}`);
    if (isRetried && code === 'ok') {
      const again = await outcomeInProduct(() => inProduct(context));
      assert.deepEqual(again, { code, result }, 'A retry is not answered as its first try was');
      books.count('a retry is replayed');
    }
    return code;
  }

  return {
    system,
    db,
    dice,
    books,
    outside,
    venues,
    /** Committed, and not yet run to their end. */
    jobs: [],
    as,
    staff: { kind: 'staff', ...admin },
    asWorker: ({ id }, inProduct, inModel) => attempt({ kind: 'worker', id }, inProduct, inModel),
    asStaff: (inProduct, inModel) => attempt({ kind: 'staff', ...admin }, inProduct, inModel),
    /** Mostly one that suits, so that things move on, and now and then one that may not. */
    choose(items, suits = (_item) => true) {
      return dice.pick(dice.chance(0.9) ? items.filter(suits) : items.slice(-40));
    },
  };
}
