import { addMs } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { keysOfPostings } from '../saved-searches/lookup-keys.ts';

/** A wave ends when no posting has opened for this long, or at the latest after the second. */
const LULL_MS = 5000;
const LONGEST_WAVE_MS = 120_000;

export const lockWaves = ({ db }: Tx) =>
  db.selectFrom('latestWave').select('wave').forUpdate().executeTakeFirstOrThrow();

const gathering = (db: Db) => db.selectFrom('openedPostings').where('wave', 'is', null);

async function hasWaveEnded({ db, now }: Tx): Promise<boolean> {
  // The trigger that adds these cannot read our clock. A time ahead is from a clock since set back.
  await db
    .updateTable('openedPostings')
    .set({ noticedAt: now })
    .where('wave', 'is', null)
    .where((opened) => opened('noticedAt', 'is', null).or('noticedAt', '>', now))
    .execute();
  const hasEnded = sql<boolean | null>`
    max(noticed_at) <= ${addMs(now, -LULL_MS)} or min(noticed_at) <= ${addMs(now, -LONGEST_WAVE_MS)}`;
  const wave = await gathering(db).select(hasEnded.as('hasEnded')).executeTakeFirstOrThrow();
  return wave.hasEnded === true;
}

/** Numbers the postings, and marks as due each worker with a search that one of them may match. */
async function closeWave({ db, now }: Tx, wave: number): Promise<void> {
  await db.updateTable('openedPostings').set({ wave }).where('wave', 'is', null).execute();
  const jobs = await db
    .selectFrom('openedPostings')
    .innerJoin('postings', 'postings.id', 'postingId')
    .innerJoin('venues', 'venues.id', 'venueId')
    .select(['venueId', 'postings.prefecture', 'area', 'category', 'searchText', 'hourlyYen'])
    .distinct()
    .where('wave', '=', wave)
    .execute();
  const bestYen = jobs.reduce((best, job) => Math.max(best, job.hourlyYen), 0);
  // `offset 0` keeps the planner from trading these probes for a scan of every search.
  await sql`
    insert into alert_states as state (worker_id, checked_wave, due_wave, rests_until)
    select distinct worker_id, ${wave - 1}::integer, ${wave}::integer, ${now}::timestamptz
    from unnest(${keysOfPostings(jobs)}::text[]) keys(key), lateral (
      select worker_id from saved_searches
      where lookup_key = key and min_hourly_yen <= ${bestYen} offset 0) searches
    on conflict (worker_id) do update set
      due_wave = excluded.due_wave,
      checked_wave = case when state.due_wave > state.checked_wave
        then state.checked_wave else excluded.checked_wave end`.execute(db);
}

export async function gatherWave(context: Context): Promise<void> {
  if (!(await gathering(context.db).select('postingId').limit(1).executeTakeFirst())) return;
  await write(context, 'alert.gather', async (tx) => {
    const wave = (await lockWaves(tx)).wave + 1;
    if (await hasWaveEnded(tx)) {
      await tx.db.updateTable('latestWave').set({ wave }).execute();
      await closeWave(tx, wave);
    }
    return String(wave);
  });
}

export const isDue = sql<boolean>`due_wave > checked_wave`;

export async function forgetSpentWaves({ db, now }: Context): Promise<void> {
  await sql`
    delete from opened_postings where wave <= coalesce(
      (select min(checked_wave) from alert_states where ${isDue}), wave)`.execute(db);
  await db
    .deleteFrom('alertStates')
    .where((state) => state.not(isDue))
    .where('restsUntil', '<=', now)
    .execute();
}
