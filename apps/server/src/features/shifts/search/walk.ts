import type { SearchOrder } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { prepare, prepareLookUp, type Values } from '../../../platform/db/prepared.ts';
import { openPostings, perShape, shapeOf } from './filters.ts';
import { narrowToVenues } from './narrow.ts';
import { pageOfIds, pageText, rowsOf, SHORT_WALK, WALK } from './walk-query.ts';

/** Searches that come together share a query, but only a few, so that they spread over the cores. */
const shortWalk = (order: SearchOrder) =>
  perShape((shape) =>
    prepareLookUp(
      WALK,
      (db, asked) => pageText(db, asked, pageOfIds(db, asked, order, shape, true)),
      { maxBatchSize: 4 },
    ),
  );

const fullWalk = (order: SearchOrder) =>
  perShape((shape) =>
    prepare(WALK, (db, asked) =>
      db.selectNoFrom(pageText(db, asked, pageOfIds(db, asked, order, shape, false)).as('page')),
    ),
  );

const SHORT_WALKS = { start: shortWalk('start'), distance: shortWalk('distance') };
const FULL_WALKS = {
  start: fullWalk('start'),
  pay: fullWalk('pay'),
  distance: fullWalk('distance'),
};

const beyondShortWalk = perShape((shape) =>
  prepare(WALK, (db, asked) =>
    openPostings(db, asked, shape)
      .select('id')
      .where(sql<boolean>`starts_at >= coalesce(${asked.afterStart}, ${asked.from})`)
      .orderBy('startsAt')
      .offset(sql.lit(SHORT_WALK.postings))
      .limit(sql.lit(1)),
  ),
);

/**
 * An ordinary filter fills its page on a short walk, whose plan is kept. A rare one would have to
 * walk on and on, so it gets a plan of its own, which can start from that filter's index.
 */
export async function walk(context: Context, order: SearchOrder, values: Values<typeof WALK>) {
  if (order !== 'pay' && !shapeOf(values).byVenue) {
    const rows = rowsOf(await SHORT_WALKS[order](values)(context, values));
    if (rows.length === values.rows) return rows;
    if (order === 'start' && (await beyondShortWalk(values).run(context, values)).length === 0)
      return rows;
  }
  const narrowed = order === 'distance' ? await narrowToVenues(context, values) : values;
  if (narrowed.venueIds?.length === 0) return [];
  const [found] = await FULL_WALKS[order](narrowed).planAndRun(context, narrowed);
  return rowsOf(found?.page);
}
