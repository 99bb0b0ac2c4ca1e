import { CsvError, parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import {
  addLine,
  type Limits,
  type Line,
  LINES_TO_HEADER,
  type Sheet,
  Unreadable,
} from './sheet.ts';

const DELIMITERS = [',', '\t', ';'];
const SAMPLE_LENGTH = 64 * 1024;

const LENIENT = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
};

/** The cells in the largest block of equally wide rows. Commas in prose or prices make no such block. */
function tableSize(sample: string, delimiter: string): number {
  const records = parse(sample, {
    ...LENIENT,
    delimiter,
    to: LINES_TO_HEADER,
    skip_records_with_error: true,
  });
  const blocks = Map.groupBy(records, (cells) => cells.length);
  return Math.max(0, ...[...blocks].map(([width, rows]) => (width - 1) * rows.length));
}

function delimiterOf(text: string) {
  const sizes = DELIMITERS.map((delimiter) => tableSize(text.slice(0, SAMPLE_LENGTH), delimiter));
  return DELIMITERS[sizes.indexOf(Math.max(...sizes))];
}

/** Excel saves a million empty rows under a table whose columns were once formatted whole. */
const withoutEmptyEnd = (text: string) => text.slice(0, text.search(/[^\s,;][\s,;]*$/) + 1);

export function readSheets(bytes: Uint8Array, limits: Limits): Sheet[] {
  const text = Encoding.convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  if (text.includes('\0')) throw new Unreadable({ code: 'not_a_spreadsheet' });

  const lines: Line[] = [];
  try {
    parse(withoutEmptyEnd(text), {
      ...LENIENT,
      delimiter: delimiterOf(text),
      on_record(cells, read) {
        addLine(lines, { row: read.records + read.empty_lines, cells }, limits);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError) || error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new Unreadable({ code: 'unclosed_quote', row });
  }
  return [{ name: '', lines }];
}
