import { MAX_SAVED_SEARCHES, type SavedFilters } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { newId } from '../../../platform/ids.ts';
import { invalidField, notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { lockWorker } from '../../workers/index.ts';
import { keyOfSearch } from './lookup-keys.ts';

export const toSavedSearchRow = (workerId: string, filters: SavedFilters) => ({
  id: newId(),
  workerId,
  filters,
  lookupKey: keyOfSearch(filters),
  minHourlyYen: filters.minHourlyYen ?? 0,
});

/** Saving the same search again gives the first. */
export const saveSearch = (context: Context<WorkerActor>, filters: SavedFilters) =>
  write(context, 'search.save', async (tx) => {
    const { id: workerId } = await lockWorker(tx, context.actor.id);
    const saved = await tx.db
      .selectFrom('savedSearches')
      .select((search) => ['id', search('filters', '=', search.val(filters)).as('isSame')])
      .where('workerId', '=', workerId)
      .execute();
    const same = saved.find((search) => search.isSame);
    if (same) return same.id;
    if (saved.length >= MAX_SAVED_SEARCHES) {
      throw refused({ code: 'too_many_saved', maximum: MAX_SAVED_SEARCHES });
    }
    if (filters.venueId) {
      await tx.db
        .selectFrom('venues')
        .select('id')
        .where('id', '=', filters.venueId)
        .executeTakeFirstOrThrow(() => invalidField('venueId', { code: 'unknown' }));
    }
    const row = toSavedSearchRow(workerId, filters);
    await tx.db.insertInto('savedSearches').values(row).execute();
    return row.id;
  });

export const deleteSavedSearch = (context: Context<WorkerActor>, id: string) =>
  write(context, 'search.delete', async ({ db }) => {
    await db
      .deleteFrom('savedSearches')
      .where((search) => search.and({ id, workerId: context.actor.id }))
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    return id;
  });

export async function eraseSavedSearches({ db }: Tx, workerId: string): Promise<void> {
  await db.deleteFrom('savedSearches').where('workerId', '=', workerId).execute();
  await db.deleteFrom('alertStates').where('workerId', '=', workerId).execute();
}
