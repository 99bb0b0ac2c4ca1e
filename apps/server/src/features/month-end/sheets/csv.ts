import {
  addDays,
  addMonths,
  type Day,
  dayOf,
  type Language,
  type MonthlySheet,
  PAY_LINES,
  timeOf,
} from '@single-shift/rules';
import { GENDER_LABELS, SHEET_COLUMN_LABELS, type SheetColumn } from '@single-shift/words';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context.ts';
import { csvForExcel } from '../../../platform/csv.ts';
import { batchesOf } from '../../../platform/db/batches.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';
import { attendanceRows, taxRows, venueRows, wageLedgerRows } from './queries.ts';

const clockTime = (time: Date | null) => time && `${dayOf(time)} ${timeOf(time)}`;

const WHO = ['employerName', 'workerId', 'workerName'] as const;
const HOURS = ['workedMinutes', 'overtimeMinutes', 'nightMinutes'] as const;
const PAY = [...PAY_LINES, 'amountYen'] as const;

async function* cellsOf<Row, Shown>(
  rows: AsyncIterable<Row[]>,
  show: (row: Row) => Shown,
  columns: readonly (keyof Shown)[],
) {
  for await (const batch of rows)
    yield batch.map(show).map((row) => columns.map((column) => row[column]));
}

const asItIs = <Row>(row: Row): Row => row;

function sheetOf({ db }: Tx, month: Day, sheet: MonthlySheet, language: Language): Promise<Buffer> {
  const csvOf = <Row, Column extends SheetColumn>(
    query: { execute(): Promise<Row[]> },
    show: (row: Row) => Record<NoInfer<Column>, unknown>,
    columns: readonly Column[],
  ) =>
    csvForExcel(
      columns.map((column) => SHEET_COLUMN_LABELS[column][language]),
      cellsOf(batchesOf(db, sql<Row>`${query}`), show, columns),
    );

  switch (sheet) {
    case 'wage-ledger': {
      const period = `${month}〜${addDays(addMonths(month, 1), -1)}`;
      return csvOf(
        wageLedgerRows(db, month),
        (row) => ({
          ...row,
          period,
          sex: row.sex && GENDER_LABELS[row.sex][language],
          // Nobody can be booked on their one day off in a week.
          restDayMinutes: 0,
          netYen: row.amountYen - row.taxYen,
        }),
        [
          ...WHO,
          'sex',
          'period',
          'workDays',
          ...HOURS,
          'restDayMinutes',
          ...PAY,
          'taxYen',
          'netYen',
        ],
      );
    }
    case 'attendance': {
      return csvOf(
        attendanceRows(db, month),
        (row) => ({
          ...row,
          checkIn: clockTime(row.checkIn),
          checkOut: clockTime(row.checkOut),
        }),
        [
          'workDate',
          'venueName',
          'title',
          ...WHO,
          'checkIn',
          'checkOut',
          'breakMinutes',
          ...HOURS,
          'amountYen',
        ],
      );
    }
    case 'tax':
      return csvOf(taxRows(db, month), asItIs, [...WHO, 'paidOn', 'taxableYen', 'taxYen']);
    case 'venues':
      return csvOf(venueRows(db, month), asItIs, [
        'employerName',
        'venueName',
        'shifts',
        'workedMinutes',
        ...PAY,
      ]);
  }
}

export async function writeSheet(
  context: Context,
  month: Day,
  sheet: MonthlySheet,
): Promise<Buffer> {
  let file: Buffer = Buffer.of();
  await write(context, 'month.export', async (tx) => {
    file = await sheetOf(tx, month, sheet, context.language);
    return (await readAgency(tx.db)).id;
  });
  return file;
}
