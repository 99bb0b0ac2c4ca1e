import { IMPORT_FIELDS, type InputError } from '@single-shift/rules';
import { z } from 'zod';
import { mapInTurns } from '../../../platform/in-turns.ts';
import type { Plan } from '../bulk/batch.ts';
import { detailsSchema, differencesBetween } from '../bulk/details.ts';
import type { Row } from './rows.ts';
import type { CellError, Table } from './table.ts';

const ERRORS_LISTED = 1000;

export const reportSchema = z
  .object({
    sheet: z.string().describe('The sheet that was read. A CSV file has one, with no name.'),
    sheets: z.array(z.string()),
    columns: z.array(z.object({ header: z.string(), field: z.enum(IMPORT_FIELDS).nullable() })),
    rows: z.array(
      detailsSchema.extend({
        row: z.int().describe('As a spreadsheet numbers it.'),
        venueName: z.string(),
        id: z.string().nullable().describe('The posting, once there is one.'),
        isNew: z.boolean().describe('False if the posting was there before, and so is left alone.'),
        differences: z
          .array(z.string())
          .describe('The fields in which that posting differs from the row.'),
      }),
    ),
    errors: z
      .array(
        z.looseObject({
          row: z.int(),
          column: z.string().describe('The header as the file has it. Empty for a whole row.'),
          field: z.string(),
          value: z.string(),
          code: z.string(),
          message: z.string(),
        }),
      )
      .describe(`The first ${ERRORS_LISTED}.`),
    errorCount: z.int(),
  })
  .meta({ id: 'PostingImport' });

function locate(error: InputError, { line }: Row, { columns }: Table): CellError {
  const [name] = error.field.split('.');
  const index = columns.findIndex(({ field }) => field === name);
  const value = line.cells[index]?.slice(0, 100) ?? '';
  return { ...error, row: line.row, column: columns[index]?.header ?? '', value };
}

export function errorsOf(table: Table, rows: Row[], plan: Plan) {
  const errors = [...table.errors];
  let errorCount = errors.length;
  for (const row of rows) {
    const refusal = row.read && plan.errors.get(row.read.posting);
    for (const error of refusal ? [refusal] : row.errors) {
      if (++errorCount <= ERRORS_LISTED) errors.push(locate(error, row, table));
    }
  }
  return { errors, errorCount };
}

/** Each posting as it was read, and what it is to those that are stored. */
export async function describeRows(rows: Row[], twins: Plan['twins'], batchId?: string) {
  const described = await mapInTurns(rows, ({ line, read }) => {
    if (!read) return [];
    const { posting, venueName } = read;
    const twin = twins.get(posting);
    const isNew = !twin || twin.batchId === batchId;
    const differences = isNew ? [] : differencesBetween(posting, twin);
    return { ...posting, row: line.row, venueName, id: twin?.id ?? null, isNew, differences };
  });
  return described.flat();
}
