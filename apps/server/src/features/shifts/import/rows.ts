import {
  foldName,
  IMPORT_FIELDS,
  type InputError,
  inputErrorOf,
  type Language,
  postingForm,
  type PostingInput,
} from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { isAnyOf } from '../../../platform/db/expressions.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { NO_ID } from '../../../platform/ids.ts';
import { mapInTurns } from '../../../platform/in-turns.ts';
import { digest } from '../../../platform/secrets.ts';
import { contentOf } from '../bulk/details.ts';
import { type Cells, readCell } from './cells.ts';
import type { Line } from './file/sheet.ts';
import type { Table } from './table.ts';

export interface Row {
  line: Line;
  /** Absent if a cell could not be read. */
  read?: { posting: PostingInput; venueName: string };
  errors: InputError[];
}

async function venueFinder(db: Db, { columns, body }: Table) {
  const index = columns.findIndex(({ field }) => field === 'venue');
  const names = new Set(body.map(({ cells }) => cells[index] ?? ''));
  const venues = await db
    .selectFrom('venues')
    .select(['id', 'name', 'foldedName'])
    .where(isAnyOf('foldedName', [...names].filter((name) => !name.includes('\0')).map(foldName)))
    .execute();
  const venuesOf = Map.groupBy(venues, (venue) => venue.foldedName);
  return (name: string) => {
    const alike = venuesOf.get(foldName(name)) ?? [];
    const exact = alike.filter((venue) => venue.name === name);
    return exact.length > 0 ? exact : alike;
  };
}

type FindVenues = Awaited<ReturnType<typeof venueFinder>>;

function readPosting(cells: Cells, findVenues: FindVenues, language: Language): Omit<Row, 'line'> {
  const errors: InputError[] = [];
  const [venue, namesake] = findVenues(cells.venue ?? '');
  if (!venue) errors.push({ field: 'venue', code: cells.venue ? 'unknown_venue' : 'required' });
  if (namesake) errors.push({ field: 'venue', code: 'ambiguous_venue' });

  // The form runs even after an error, so that one preview shows all that is wrong with the row.
  const values: Record<string, unknown> = { venueId: venue?.id ?? NO_ID, breakMinutes: 0 };
  for (const field of IMPORT_FIELDS) {
    const reading = readCell(field, cells, language);
    if ('problem' in reading) errors.push({ field, ...reading.problem });
    else if (reading.value !== undefined) values[field] = reading.value;
  }
  const { data, error } = postingForm.safeParse(values, { reportInput: true });
  const named = new Set(errors.map(({ field }) => field));
  errors.push(...(error?.issues ?? []).map(inputErrorOf).filter(({ field }) => !named.has(field)));
  if (!data || !venue || errors.length > 0) return { errors };

  const { draft: _draft, ...posting } = data;
  return { read: { posting, venueName: venue.name }, errors };
}

/** Reads each line of a table with the form that a single posting goes through. */
export async function readRows({ db, language }: Context, table: Table): Promise<Row[]> {
  const findVenues = await venueFinder(db, table);
  const firstRowOf = new Map<string, number>();

  return mapInTurns(table.body, (line): Row => {
    if (line.cells.slice(table.header.cells.length).some(Boolean)) {
      return { line, errors: [{ field: '', code: 'extra_cells' }] };
    }
    const cells: Cells = {};
    for (const [index, { field }] of table.columns.entries())
      if (field) cells[field] = line.cells[index];
    const { read, errors } = readPosting(cells, findVenues, language);
    if (!read) return { line, errors };

    const content = digest(contentOf(read.posting));
    const firstRow = firstRowOf.get(content);
    if (firstRow) return { line, errors: [{ field: '', code: 'repeated_row', firstRow }] };
    firstRowOf.set(content, line.row);
    return { line, read, errors };
  });
}
