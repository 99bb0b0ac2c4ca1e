import {
  foldName,
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  type ImportField,
  type InputError,
  type Language,
  LANGUAGES,
  REQUIRED_IMPORT_FIELDS,
} from '@single-shift/rules';
import { fieldName, importHeader } from '@single-shift/words';
import { invalidField } from '../../../platform/problem.ts';
import { type Line, LINES_TO_HEADER, type Sheet } from './file/sheet.ts';

/** `column` is the header as the file has it, and `value` the cell. Both are empty for a whole row. */
export type CellError = InputError & { row: number; column: string; value: string };

export interface Column {
  header: string;
  field: ImportField | null;
}

/** What the sender says about a file that does not explain itself. */
export interface Hints {
  sheet?: string;
  map: Column[];
}

const MOST_COLUMNS = 500;

/** `開始時間`, `時給（円）` and `Start_Time *` are the headers that they look like. */
const foldHeader = (header: string): string =>
  foldName(header)
    .replace(/[([【](円|分|名|人|必須|任意|¥|yen|jpy|min|minutes)[)\]】]|[_ー*※:]/g, '')
    .replace(/(時間|時刻|名)$/, '');

const KNOWN_COLUMNS: Column[] = IMPORT_FIELDS.flatMap((field) =>
  [field, ...LANGUAGES.map((language) => fieldName(field, language))].map((header) => ({
    header,
    field,
  })),
);

const fieldCount = ({ columns }: { columns: Column[] }) =>
  new Set(columns.flatMap(({ field }) => field ?? [])).size;
const filledCells = ({ cells }: Line) => cells.filter(Boolean);

/** The header is the line that names the most fields or, if none names two, the first of the widest. */
function tableIn({ name, lines }: Sheet, fieldOf: Map<string, ImportField | null>) {
  const candidates = lines.slice(0, LINES_TO_HEADER).map((header) => ({
    header,
    columns: header.cells
      .slice(0, MOST_COLUMNS)
      .map((text) => ({ header: text, field: fieldOf.get(foldHeader(text)) ?? null })),
  }));
  const named = candidates.filter((candidate) => fieldCount(candidate) > 1);
  const [best] =
    named.length > 0
      ? named.toSorted((a, b) => fieldCount(b) - fieldCount(a))
      : candidates.toSorted((a, b) => filledCells(b.header).length - filledCells(a.header).length);
  if (!best) return [];
  const body = lines.filter((line) => line.row > best.header.row && !isAside(line, best.header));
  return body.length > 0 ? [{ ...best, sheet: name, body }] : [];
}

/** The template's example, a footnote, a total, or the header again at the top of a printed page. */
function isAside(line: Line, header: Line): boolean {
  const [first = '', ...others] = filledCells(line);
  return (
    /^[(（](例|example)[)）]/i.test(first) ||
    (others.length === 0 && /^([※#]|(注|備考|note|source)[:：])/i.test(first)) ||
    (others.length < 5 && /^([合小総]?\s*計|(sub|grand )?total)[:：]?$/i.test(first)) ||
    header.cells.every((cell, index) => cell === line.cells[index])
  );
}

function columnErrors(columns: Column[], row: number, language: Language): CellError[] {
  const columnsOf = Map.groupBy(columns, (column) => column.field);
  const missing = REQUIRED_IMPORT_FIELDS.filter(
    (field) => !columnsOf.has(field) && !(field === 'hourlyYen' && columnsOf.has('dailyWageYen')),
  );
  return [
    ...missing.map((field) => ({
      code: 'missing_column' as const,
      field,
      column: importHeader(field, language),
    })),
    ...[...columnsOf].flatMap(([field, [, second]]) =>
      field && second ? { code: 'repeated_column' as const, field, column: second.header } : [],
    ),
  ].map((error) => ({ ...error, row, value: '' }));
}

/** Finds the table of postings among a file's sheets, and what each of its columns holds. */
export function findTable(sheets: Sheet[], hints: Hints, language: Language) {
  const fieldOf = new Map(
    [...KNOWN_COLUMNS, ...hints.map].map(({ header, field }) => [foldHeader(header), field]),
  );
  const tables = sheets.flatMap((sheet) => tableIn(sheet, fieldOf));
  if (tables.length === 0) {
    const isOneLump = sheets[0]?.lines[0]?.cells.length === 1;
    throw invalidField('file', { code: isOneLump ? 'not_a_spreadsheet' : 'no_rows' });
  }

  const offered = tables.filter(({ sheet }) => sheet === (hints.sheet ?? sheet));
  const [table] = offered.toSorted((a, b) => fieldCount(b) - fieldCount(a));
  if (!table) throw invalidField('sheet', { code: 'unknown' });
  if (table.body.length > IMPORT_LIMITS.rows) {
    throw invalidField('file', { code: 'too_many_rows', maximum: IMPORT_LIMITS.rows });
  }

  const { row } = table.header;
  const errors = columnErrors(table.columns, row, language);
  const complete = offered.filter(
    ({ columns }) => columnErrors(columns, row, language).length === 0,
  );
  if (complete.length > 1) {
    const names = complete.map(({ sheet }) => sheet);
    errors.push({
      code: 'several_sheets',
      sheets: names,
      field: 'sheet',
      row,
      column: '',
      value: '',
    });
  }
  return { ...table, sheets: tables.map(({ sheet }) => sheet), errors };
}

export type Table = ReturnType<typeof findTable>;
