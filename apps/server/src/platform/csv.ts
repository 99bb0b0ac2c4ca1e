import { stringify } from 'csv-stringify/sync';

// With an apostrophe before it, Excel leaves text that looks like a formula alone.
const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
} as const;

export async function csvForExcel(
  header: string[],
  batches: AsyncIterable<unknown[][]> | unknown[][][],
): Promise<Buffer> {
  // Excel reads UTF-8 only after a byte-order mark.
  const parts = [Buffer.from(stringify([header], { ...OPTIONS, bom: true }))];
  for await (const rows of batches) parts.push(Buffer.from(stringify(rows, OPTIONS)));
  return Buffer.concat(parts);
}
