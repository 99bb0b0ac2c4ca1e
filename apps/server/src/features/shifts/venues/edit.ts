import { searchTextOf, venueEditForm } from '@single-shift/rules';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { revisePostings } from '../applications/revise.ts';
import { toVenueRow } from './venue-row.ts';

/** A venue's name and address are terms of its bookings, so its workers hear of a change. */
export const editVenue = (
  context: Context,
  id: string,
  { version, ...venue }: z.output<typeof venueEditForm>,
) =>
  write(context, 'venue.edit', async (tx) => {
    const postings = tx.db.selectFrom('postings').select('id').where('venueId', '=', id);
    const upcoming = await postings.where('startsAt', '>', tx.now).execute();

    await revisePostings(
      tx,
      upcoming.map((posting) => posting.id),
      async () => {
        const before = await tx.db
          .selectFrom('venues')
          .select(['prefecture', 'employerId', 'version'])
          .where('id', '=', id)
          .forUpdate()
          .executeTakeFirstOrThrow(notFound);
        if (version !== undefined && version !== before.version)
          throw refused({ code: 'edited_elsewhere' });
        const row = await toVenueRow(tx, venue);
        // The minimum wage and the contract's other party hang on these two.
        const isAnotherVenue =
          row.prefecture !== before.prefecture || row.employerId !== before.employerId;
        if (isAnotherVenue && (await postings.limit(1).executeTakeFirst())) {
          throw refused({ code: 'venue_in_use' });
        }
        await tx.db
          .updateTable('venues')
          .set({ ...row, version: before.version + 1 })
          .where('id', '=', id)
          .execute();
        await tx.db
          .updateTable('postings')
          .set({ searchText: sql`split_part(search_text, ' ', 1) || ${searchTextOf('', venue)}` })
          .where('venueId', '=', id)
          .where('startsAt', '>', tx.now)
          .execute();
      },
    );
    return id;
  });
