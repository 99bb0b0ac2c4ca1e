// The model is an agency's books in plain objects. It shares no code with the product.

/** Time is counted in minutes on Japan's clocks. */
export const HOUR = 60;
export const DAY = 24 * HOUR;

const written = (minute) => new Date(minute * 60_000).toISOString();
export const dateAt = (minute) => written(minute).slice(0, 10);
export const timeAt = (minute) => written(minute).slice(11, 16);
export const midnightOf = (date) => Date.parse(date) / 60_000;
export const monthOf = (date) => date.slice(0, 7);

export const sum = (items, field) => items.reduce((total, item) => total + (item[field] ?? 0), 0);

export function openBooks(now, feeYen, taxBands) {
  const outcomes: Record<string, number> = {};
  return {
    now,
    feeYen,
    taxBands,
    workers: [],
    postings: [],
    applications: [],
    payouts: [],
    exchanges: [],
    bankFiles: [],
    /** Each month that payroll has touched is `running`, `closed` or `reopened`. */
    months: new Map(),
    outcomes,
    count(outcome) {
      outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    },
  };
}

/** Holds every reason that applies. The product may give any one of them. */
export class Refusals extends Error {
  codes: string[];
  constructor(codes) {
    super(codes.join(' or '));
    this.codes = codes;
  }
}

export function refuseIf(reasons) {
  const codes = Object.keys(reasons).filter((code) => reasons[code]);
  if (codes.length > 0) throw new Refusals(codes);
}
