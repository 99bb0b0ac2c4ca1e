import type { SearchQuery } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import {
  type CursorKeys,
  KEY,
  type Page,
  type PageRequest,
  readCursor,
  toPage,
} from '../../../platform/db/page.ts';
import { type Match, toCandidate } from './card.ts';
import { toMeters } from './distance.ts';
import { filtersOf } from './filters.ts';
import { isPersonal, suitabilityTest } from './suits.ts';
import { walk } from './walk.ts';

/** Read beyond the page, so that an unsuitable posting costs no second query. */
const SPARE_ROWS = 1;
/** After the last of these a page is given short, so that no search holds a request up. */
const FURTHER_READS = [50, 150, 800];

const CURSOR: CursorKeys<Match> = {
  keys: [
    { type: KEY.number, of: (match) => match.rank },
    { type: KEY.instant, of: (match) => match.posting.startsAt },
    { type: KEY.id, of: (match) => match.posting.id },
  ],
};

export async function findPostings(
  context: Context<WorkerActor>,
  search: SearchQuery & PageRequest,
): Promise<Page<Match>> {
  const order = search.order ?? (search.lat === undefined ? 'start' : 'distance');
  const filters = await filtersOf(context, search);

  async function readMatches(request: PageRequest): Promise<Page<Match>> {
    const [afterRank, afterStart, afterId] = request.cursor
      ? (readCursor(request.cursor, CURSOR) as [number, Date, string])
      : [];
    const after = { afterRank, afterStart: afterStart?.toISOString(), afterId };
    const rows = await walk(context, order, { ...filters, ...after, rows: request.limit + 1 });
    const matches = rows.map(({ rank, chord, facts, details }) => ({
      rank,
      posting: toCandidate(facts),
      distanceMeters: chord === null ? undefined : toMeters(chord),
      facts,
      details,
    }));
    return toPage(matches, CURSOR, request);
  }
  if (!isPersonal(search)) return readMatches(search);

  const [suits, first] = await Promise.all([
    suitabilityTest(context, search),
    readMatches({ cursor: search.cursor, limit: search.limit + SPARE_ROWS }),
  ]);
  const suitable = ({ items }: Page<Match>) => items.filter((match) => suits(match.posting));
  const items = suitable(first);
  let { nextCursor } = first;
  for (const limit of FURTHER_READS) {
    if (!nextCursor || items.length >= search.limit) break;
    const further = await readMatches({ cursor: nextCursor, limit });
    items.push(...suitable(further));
    ({ nextCursor } = further);
  }
  return items.length > search.limit ? toPage(items, CURSOR, search) : { items, nextCursor };
}
