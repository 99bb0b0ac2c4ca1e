import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { addLine, type Limits, type Line, type Sheet, Unreadable } from './sheet.ts';

const MINUTE_MS = 60_000;
/** A cell with only a time counts from its workbook's day zero, which is later on an old Mac. */
const DAY_ZEROS = [Date.UTC(1904, 0, 1), Date.UTC(1899, 11, 30)];

/** A cell as someone would type it, so that a workbook and a CSV file are read alike from here on. */
function textOf(cell: unknown): string {
  // Excel shows 15 digits, and so hides what binary fractions leave in the result of a formula.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (typeof cell === 'string' || typeof cell === 'boolean') return String(cell);
  if (!(cell instanceof Date)) return '';
  if (Number.isNaN(cell.getTime())) return '#####';

  const ms = Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS;
  const dayZero = cell.getUTCFullYear() <= 1904 && DAY_ZEROS.find((zero) => zero <= ms);
  if (!dayZero)
    return new Date(ms).toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
  const minutes = (ms - dayZero) / MINUTE_MS;
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** No part grows past the size that it declares, so the limit holds before anything is unpacked. */
function unpack(bytes: Uint8Array, { unpackedMegabytes: megabytes }: Limits) {
  let unpackedBytes = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > megabytes * 1024 * 1024)
        throw new Unreadable({ code: 'unpacks_too_large', megabytes });
      return true;
    },
  });
}

/** The library reads `#N/A` as an empty cell, by which a failed look-up of an allowance would be ¥0. */
function withErrorsAsText(part: Uint8Array): Uint8Array {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  if (!xml.includes(' t="e"')) return part;
  return Buffer.from(xml.toString().replace(/ t="e"(?=[^<>]{0,200}>)/g, ' t="str"'));
}

export async function readSheets(bytes: Uint8Array, limits: Limits): Promise<Sheet[]> {
  const parts = Object.entries(unpack(bytes, limits)).map(
    ([name, part]) => [name, withErrorsAsText(part)] as const,
  );
  const sheets = await readExcelFile(zipSync(Object.fromEntries(parts), { level: 0 }).buffer);
  return sheets.map(({ sheet: name, data }) => {
    const lines: Line[] = [];
    data.forEach((cells, index) =>
      addLine(lines, { row: index + 1, cells: cells.map(textOf) }, limits),
    );
    return { name, lines };
  });
}
