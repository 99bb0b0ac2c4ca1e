import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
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
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../../../platform/context.ts';
import { write } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';
import { attendanceRows, taxRows, venueRows, wageLedgerRows } from './queries.ts';

const ROWS_AT_ONCE = 1000;

type Cell = string | number | null;

const clockTime = (time: Date | null) => time && `${dayOf(time)} ${timeOf(time)}`;
const cellsOf = <Row>(row: Row, columns: readonly (keyof Row)[]) =>
  columns.map((column) => row[column] as Cell);

/** With a byte-order mark Excel reads UTF-8, and with an apostrophe it leaves a name that looks like a formula alone. */
async function* csvOf<Row>(
  rows: Row[],
  columns: readonly (keyof Row & SheetColumn)[],
  language: Language,
) {
  const options = {
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
  } as const;
  yield stringify([columns.map((column) => SHEET_COLUMN_LABELS[column][language])], {
    ...options,
    bom: true,
  });
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    yield stringify(
      rows.slice(first, first + ROWS_AT_ONCE).map((row) => cellsOf(row, columns)),
      options,
    );
    await setImmediate();
  }
}

const WHO = ['employerName', 'workerId', 'workerName'] as const;
const HOURS = ['workedMinutes', 'overtimeMinutes', 'nightMinutes'] as const;
const PAY = [...PAY_LINES, 'amountYen'] as const;

async function sheetOf({ db, language }: Context, month: Day, sheet: MonthlySheet) {
  switch (sheet) {
    case 'wage-ledger': {
      const period = `${month}〜${addDays(addMonths(month, 1), -1)}`;
      const rows = (await wageLedgerRows(db, month)).map((row) => ({
        ...row,
        period,
        sex: row.sex && GENDER_LABELS[row.sex][language],
        // Nobody can be booked on their one day off in a week.
        restDayMinutes: 0,
        netYen: row.amountYen - row.taxYen,
      }));
      return csvOf(
        rows,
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
        language,
      );
    }
    case 'attendance': {
      const rows = (await attendanceRows(db, month)).map((row) => ({
        ...row,
        checkIn: clockTime(row.checkIn),
        checkOut: clockTime(row.checkOut),
      }));
      return csvOf(
        rows,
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
        language,
      );
    }
    case 'tax':
      return csvOf(await taxRows(db, month), [...WHO, 'paidOn', 'taxableYen', 'taxYen'], language);
    case 'venues':
      return csvOf(
        await venueRows(db, month),
        ['employerName', 'venueName', 'shifts', 'workedMinutes', ...PAY],
        language,
      );
  }
}

export async function writeSheet(
  context: Context,
  month: Day,
  sheet: MonthlySheet,
): Promise<Readable> {
  await write(context, 'month.export', async ({ db }) => (await readAgency(db)).id);
  return Readable.from(await sheetOf(context, month, sheet));
}
