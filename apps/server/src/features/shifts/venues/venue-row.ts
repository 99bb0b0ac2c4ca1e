import { foldName, type VenueInput } from '@single-shift/rules';
import { newId } from '../../../platform/ids.ts';
import type { Tx } from '../../../platform/write.ts';

/** Tax is withheld per employer, so two typings of one name must be one employer. */
async function findOrMakeEmployer({ db }: Tx, name: string): Promise<string> {
  const foldedName = foldName(name);
  const { id } = await db
    .insertInto('employers')
    .values({ id: newId(), name, foldedName })
    .onConflict((conflict) => conflict.column('foldedName').doUpdateSet({ foldedName }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const toVenueRow = async (tx: Tx, { employerName, ...venue }: VenueInput) => ({
  ...venue,
  foldedName: foldName(venue.name),
  employerId: await findOrMakeEmployer(tx, employerName),
});
