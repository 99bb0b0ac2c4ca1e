import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { inTurns } from './in-turns.ts';

// With an apostrophe before it, Excel leaves text that looks like a formula alone.
const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
} as const;

async function* lines<Row>(header: string[], rows: Row[], cellsOf: (row: Row) => unknown[]) {
  // Excel reads UTF-8 only after a byte-order mark.
  yield stringify([header], { ...OPTIONS, bom: true });
  for await (const some of inTurns(rows)) yield stringify(some.map(cellsOf), OPTIONS);
}

export const csvForExcel = <Row>(...table: Parameters<typeof lines<Row>>): Readable =>
  Readable.from(lines(...table));
