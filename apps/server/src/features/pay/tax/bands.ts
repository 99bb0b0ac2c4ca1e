import { type Day, dayOf, type TaxTable } from '@single-shift/rules';
import type { Db } from '../../../platform/db/tables.ts';
import { refused } from '../../../platform/problem.ts';
import type { Tx } from '../../../platform/write.ts';

/** `excessRate` is in thousandths of a percent. */
const RATE_PER_PERCENT = 1000;

export async function listTaxTables(db: Db): Promise<TaxTable[]> {
  const rows = await db
    .selectFrom('taxBands')
    .selectAll()
    .orderBy('effectiveFrom', 'desc')
    .orderBy('fromYen')
    .execute();
  return [...Map.groupBy(rows, (row) => row.effectiveFrom)].map(([effectiveFrom, bands]) => ({
    effectiveFrom,
    bands: bands.map((band) => ({ ...band, excessPercent: band.excessRate / RATE_PER_PERCENT })),
  }));
}

/** A table that has come into force explains tax that was withheld, so only a later one replaces it. */
export async function dropTaxTable({ db, now }: Tx, effectiveFrom: Day): Promise<void> {
  const dropped = await db
    .deleteFrom('taxBands')
    .where('effectiveFrom', '=', effectiveFrom)
    .returning('fromYen')
    .execute();
  if (dropped.length > 0 && effectiveFrom < dayOf(now)) throw refused({ code: 'table_in_force' });
}

export async function storeTaxTable(tx: Tx, { effectiveFrom, bands }: TaxTable): Promise<void> {
  await dropTaxTable(tx, effectiveFrom);
  const rows = bands.map(({ excessPercent, ...band }) => ({
    effectiveFrom,
    ...band,
    excessRate: Math.round(excessPercent * RATE_PER_PERCENT),
  }));
  await tx.db.insertInto('taxBands').values(rows).execute();
}

export const bandsOn = (db: Db, day: Day) =>
  db
    .selectFrom('taxBands')
    .select(['fromYen', 'taxYen', 'excessRate'])
    .where('effectiveFrom', '=', (query) =>
      query
        .selectFrom('taxBands')
        .select((bands) => bands.fn.max('effectiveFrom').as('latest'))
        .where('effectiveFrom', '<=', day),
    )
    .orderBy('fromYen')
    .execute();
