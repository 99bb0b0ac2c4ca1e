import type { IMPORT_LIMITS, ImportProblem } from '@single-shift/rules';

export type Limits = typeof IMPORT_LIMITS;

/** A row with something in it, and the number that a spreadsheet shows beside it. */
export interface Line {
  row: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  lines: Line[];
}

/** How far down a sheet its header may be. */
export const LINES_TO_HEADER = 50;

export class Unreadable extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(problem.code);
    this.problem = problem;
  }
}

/** Leaves out an empty row, and stops the reading as soon as there are surely too many. */
export function addLine(lines: Line[], { row, cells }: Line, limits: Limits): void {
  if (!cells.some((cell) => cell.trim())) return;
  if (lines.length >= limits.rows + LINES_TO_HEADER) {
    throw new Unreadable({ code: 'too_many_rows', maximum: limits.rows });
  }
  lines.push({
    row,
    cells: cells.map((cell) => cell.replace(/\r\n?/g, '\n').replaceAll('\u200b', '').trim()),
  });
}
