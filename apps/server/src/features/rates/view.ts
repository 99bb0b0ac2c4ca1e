import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { listTaxTables } from '../pay/index.ts';

export const ratesSchema = z
  .object({
    minimumWages: z.array(
      z.object({ prefecture: z.string(), effectiveFrom: z.string(), hourlyYen: z.int() }),
    ),
    taxTables: z.array(
      z.object({
        effectiveFrom: z.string(),
        bands: z.array(z.object({ fromYen: z.int(), taxYen: z.int(), excessPercent: z.number() })),
      }),
    ),
  })
  .meta({ id: 'Rates' });

export const readRates = async ({ db }: Context) => ({
  minimumWages: await db
    .selectFrom('minimumWages')
    .selectAll()
    .orderBy('prefecture')
    .orderBy('effectiveFrom', 'desc')
    .execute(),
  taxTables: await listTaxTables(db),
});
