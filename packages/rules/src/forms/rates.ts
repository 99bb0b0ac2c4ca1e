import { z } from 'zod';
import { readNumber } from '../typed-text.ts';
import { day, prefecture, typed, wholeNumber } from './fields.ts';
import { failing } from './input-error.ts';

export const minimumWageForm = z.object({
  prefecture,
  effectiveFrom: day,
  hourlyYen: wholeNumber(500, 5000),
});
export type MinimumWage = z.output<typeof minimumWageForm>;

/** A line as it is pasted from a spreadsheet, a CSV file or the agency's table. */
function readBand(line: string): unknown {
  const plain = line.normalize('NFKC').replace('%', '').trim();
  const [fromYen, taxYen, excessPercent = '0', ...rest] = plain.split(
    /\s/.test(plain) ? /,?\s+/ : ',',
  );
  return rest.length > 0 ? line : { fromYen, taxYen, excessPercent: readNumber(excessPercent) };
}

const band = z.object({
  fromYen: wholeNumber(0, 10_000_000),
  taxYen: wholeNumber(0, 10_000_000),
  excessPercent: z.number().min(0).max(100).describe('Of the pay above `fromYen`.'),
});

export const taxTableForm = z.object({
  effectiveFrom: day,
  bands: typed(
    (text) =>
      text
        .split('\n')
        .filter((line) => line.trim())
        .map(readBand),
    z.array(z.unknown()).min(1).max(1000),
  ).transform((lines, context) => {
    const bands: z.output<typeof band>[] = [];
    for (const [index, line] of lines.entries()) {
      const [next, last] = [band.safeParse(line).data, bands.at(-1)];
      const follows =
        next &&
        (last ? next.fromYen > last.fromYen && next.taxYen >= last.taxYen : next.fromYen === 0);
      if (!follows || next.taxYen > next.fromYen) {
        context.addIssue(failing({ code: 'not_a_tax_band', line: index + 1 }));
        return z.NEVER;
      }
      bands.push(next);
    }
    return bands;
  }),
});
export type TaxTable = z.output<typeof taxTableForm>;
