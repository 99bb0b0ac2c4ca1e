import type { VenueInput } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { newId } from '../../../platform/ids.ts';
import { write } from '../../../platform/write.ts';
import { toVenueRow } from './venue-row.ts';

export const createVenue = (context: Context, venue: VenueInput) =>
  write(context, 'venue.create', async (tx) => {
    const id = newId();
    const row = await toVenueRow(tx, venue);
    await tx.db
      .insertInto('venues')
      .values({ id, ...row })
      .execute();
    return id;
  });
