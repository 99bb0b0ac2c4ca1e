import type { Context } from '../../../platform/context.ts';
import { byInstant, mapPage, type PageRequest, readPage } from '../../../platform/db/page.ts';
import { readPublishedPosting, selectPostings, toPosting } from '../postings/view.ts';

/** The same job is the same title at the same venue. Full dates are listed too. */
export async function listOtherDates({ db, now }: Context, id: string, request: PageRequest) {
  const { venueId, title } = await readPublishedPosting(db, id);
  const others = selectPostings(db)
    .where((posting) => posting.and({ venueId, title, publication: 'open' }))
    .where('postings.id', '<>', id)
    .where('deadline', '>', now)
    // Implied by the deadline, but this is what lets the index skip the venue's past.
    .where('startsAt', '>', now);
  return mapPage(await readPage(others, byInstant('postings', 'startsAt'), request), toPosting);
}
