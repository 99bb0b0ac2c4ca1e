import { setImmediate as letRequestsRun } from 'node:timers/promises';
import {
  addMs,
  ALERT_REST_MINUTES,
  dayOf,
  fitsFreeTime,
  isQuietHour,
  matcherOf,
  MAX_POSTINGS_IN_ALERT,
  MINUTE_MS,
  NO_FREE_TIME_SET,
  refusalToApply,
  type SavedFilters,
} from '@single-shift/rules';
import { type NotNull, sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db, Tables } from '../../../platform/db/tables.ts';
import { write } from '../../../platform/write.ts';
import { type Notice, notifyEach } from '../../notifications/index.ts';
import { lookUpCommitments } from '../../schedule/index.ts';
import { barsApplyingAgain, shiftSummary } from '../../shifts/index.ts';
import { selectFacts, withStatus } from '../posting-facts.ts';
import { isDue, lockWaves } from './waves.ts';

const BATCH_SIZE = 100;
/** The rest follow in later sweeps, so that stopping the server never waits long. */
const WORKERS_PER_SWEEP = 3000;

async function readOpened(db: Db, afterWave: number, upToWave: number) {
  const rows = await selectFacts(db)
    .innerJoin('openedPostings', 'postingId', 'postings.id')
    .select(['wave', 'venues.name as venueName'])
    .where((opened) => opened.between('wave', afterWave + 1, upToWave))
    .$narrowType<{ wave: NotNull }>()
    .execute();
  return rows.map(withStatus);
}
type Opened = Awaited<ReturnType<typeof readOpened>>[number];
type Commitments = NonNullable<Awaited<ReturnType<typeof lookUpCommitments>>>;

/** Nobody is alerted to a shift that they could not apply for. */
function interestOf(searches: { filters: SavedFilters }[], commitments: Commitments, now: Date) {
  const freeTime = commitments.freeTime ?? NO_FREE_TIME_SET;
  const tests = searches.map(({ filters }) => ({ filters, matches: matcherOf(filters) }));
  return (posting: Opened): boolean =>
    tests.some(
      ({ filters, matches }) =>
        matches(posting) && (!filters.fitsFreeTime || fitsFreeTime(freeTime, posting)),
    ) && !refusalToApply({ ...commitments, posting }, now);
}

async function draftAlerts(context: Context, due: Tables['alertStates'][], opened: Opened[]) {
  const { db, now } = context;
  const workerIds = due.map((state) => state.workerId);
  const [searches, bars, commitments] = await Promise.all([
    db
      .selectFrom('savedSearches')
      .select(['workerId', 'filters'])
      .where(isAnyOf('workerId', workerIds))
      .execute(),
    db
      .selectFrom('applications')
      .innerJoin('openedPostings', 'openedPostings.postingId', 'applications.postingId')
      .select(['workerId', 'applications.postingId'])
      .where(isAnyOf('workerId', workerIds))
      .where(barsApplyingAgain)
      .execute(),
    // These look-ups share one query.
    Promise.all(workerIds.map((id) => lookUpCommitments(context, id, dayOf(now)))),
  ]);
  const searchesOf = Map.groupBy(searches, (search) => search.workerId);

  const alerts = new Map<string, Notice>();
  for (const [index, { workerId, checkedWave }] of due.entries()) {
    if (!commitments[index]) continue;
    const interests = interestOf(searchesOf.get(workerId) ?? [], commitments[index], now);
    const barredIds = bars.filter((bar) => bar.workerId === workerId).map((bar) => bar.postingId);
    const matches = opened
      .values()
      .filter((posting) => posting.wave > checkedWave && interests(posting))
      .filter((posting) => !barredIds.includes(posting.id))
      .take(MAX_POSTINGS_IN_ALERT)
      .toArray();
    if (matches[0]) {
      const postingIds = matches.map((posting) => posting.id);
      alerts.set(workerId, { type: 'match', postingIds, shift: shiftSummary(matches[0]) });
    }
    await letRequestsRun();
  }
  return alerts;
}

/** A worker's place commits with their alert, so a crash or a second process repeats nobody's. */
const deliver = (
  context: Context,
  workerIds: string[],
  alerts: Map<string, Notice>,
  checkedWave: number,
) =>
  write(context, 'alert.send', async (tx) => {
    await lockWaves(tx);
    const restsUntil = sql<Date>`case when ${isAnyOf('workerId', [...alerts.keys()])}
      then ${addMs(tx.now, ALERT_REST_MINUTES * MINUTE_MS)} else rests_until end`;
    const claimed = await tx.db
      .updateTable('alertStates')
      .set({ checkedWave, restsUntil })
      .where(isAnyOf('workerId', workerIds))
      .where('checkedWave', '<', checkedWave)
      .where('restsUntil', '<=', tx.now)
      .returning('workerId')
      .execute();
    const ours = new Set(claimed.map((state) => state.workerId));
    await notifyEach(tx, new Map([...alerts].filter(([workerId]) => ours.has(workerId))));
    return String(checkedWave);
  });

/** What opens at night waits for the morning. */
export async function sendAlerts(context: Context): Promise<void> {
  const { db, now } = context;
  if (isQuietHour(now)) return;
  const due = await db
    .selectFrom('alertStates')
    .selectAll()
    .where(isDue)
    .where('restsUntil', '<=', now)
    .orderBy('restsUntil')
    .limit(WORKERS_PER_SWEEP)
    .execute();
  if (due.length === 0) return;

  const upToWave = Math.max(...due.map((state) => state.dueWave));
  const opened = await readOpened(db, Math.min(...due.map((state) => state.checkedWave)), upToWave);
  for (let start = 0; start < due.length; start += BATCH_SIZE) {
    const batch = due.slice(start, start + BATCH_SIZE);
    const workerIds = batch.map((state) => state.workerId);
    await deliver(context, workerIds, await draftAlerts(context, batch, opened), upToWave);
  }
}
