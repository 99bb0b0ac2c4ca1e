import type { Bilingual } from './bilingual.ts';
import { PAYSLIP_LABELS } from './pay-labels.ts';

export const SHEET_COLUMN_LABELS = {
  ...PAYSLIP_LABELS,
  employerName: { ja: '雇用主', en: 'Employer' },
  venueName: { ja: '会場', en: 'Venue' },
  title: { ja: '求人', en: 'Posting' },
  workerId: { ja: 'ワーカーID', en: 'Worker ID' },
  workerName: { ja: '氏名', en: 'Name' },
  sex: { ja: '性別', en: 'Sex' },
  period: { ja: '賃金計算期間', en: 'Pay period' },
  workDate: { ja: '勤務日', en: 'Date' },
  workDays: { ja: '労働日数', en: 'Days worked' },
  shifts: { ja: '勤務回数', en: 'Shifts' },
  checkIn: { ja: '出勤', en: 'Check-in' },
  checkOut: { ja: '退勤', en: 'Check-out' },
  breakMinutes: { ja: '休憩（分）', en: 'Break (min)' },
  workedMinutes: { ja: '労働時間（分）', en: 'Worked (min)' },
  overtimeMinutes: { ja: '時間外労働（分）', en: 'Overtime (min)' },
  nightMinutes: { ja: '深夜労働（分）', en: 'Night (min)' },
  restDayMinutes: { ja: '休日労働（分）', en: 'Rest day (min)' },
  paidOn: { ja: '支払日', en: 'Paid on' },
  taxableYen: { ja: '課税支給額', en: 'Taxable pay' },
} satisfies Record<string, Bilingual>;
export type SheetColumn = keyof typeof SHEET_COLUMN_LABELS;
