import type { Readable } from 'node:stream';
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
import type { Context } from '../../../platform/context.ts';
import { csvForExcel } from '../../../platform/csv.ts';
import { write } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';
import { attendanceRows, taxRows, venueRows, wageLedgerRows } from './queries.ts';

const clockTime = (time: Date | null) => time && `${dayOf(time)} ${timeOf(time)}`;

const csvOf = <Row>(
  rows: Row[],
  columns: readonly (keyof Row & SheetColumn)[],
  language: Language,
) =>
  csvForExcel(
    columns.map((column) => SHEET_COLUMN_LABELS[column][language]),
    rows,
    (row) => columns.map((column) => row[column]),
  );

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
  return sheetOf(context, month, sheet);
}
