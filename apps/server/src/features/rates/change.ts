import type { Day, MinimumWage, TaxTable } from '@single-shift/rules';
import type { Context } from '../../platform/context.ts';
import { type Tx, write } from '../../platform/write.ts';
import { readAgency } from '../agency/index.ts';
import { dropTaxTable, raiseToMinimum, storeTaxTable } from '../pay/index.ts';
import { dropMinimumWage, storeMinimumWage } from '../shifts/index.ts';

/** These tables have no ids, so the audit log names the agency as what was changed. */
const changeRates = (context: Context, action: string, change: (tx: Tx) => Promise<void>) =>
  write(context, action, async (tx) => {
    await change(tx);
    return (await readAgency(tx.db)).id;
  });

/** Saving it again finishes a top-up that was interrupted. */
export async function saveMinimumWage(context: Context, wage: MinimumWage): Promise<void> {
  await changeRates(context, 'minimum_wage.save', (tx) => storeMinimumWage(tx, wage));
  await raiseToMinimum({ ...context, idempotent: undefined }, wage);
}

export const removeMinimumWage = (context: Context, which: Omit<MinimumWage, 'hourlyYen'>) =>
  changeRates(context, 'minimum_wage.remove', (tx) => dropMinimumWage(tx, which));

export const saveTaxTable = (context: Context, table: TaxTable) =>
  changeRates(context, 'tax_table.save', (tx) => storeTaxTable(tx, table));

export const removeTaxTable = (context: Context, effectiveFrom: Day) =>
  changeRates(context, 'tax_table.remove', (tx) => dropTaxTable(tx, effectiveFrom));
