import { fields } from '@single-shift/rules';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { invalidField } from '../problem.ts';

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional().describe('The `nextCursor` of the page before.'),
  limit: fields.wholeNumber(1, 100).default(20),
});
export type PageRequest = z.output<typeof pageQuery>;

export const FIRST_PAGE: PageRequest = pageQuery.parse({});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** What a cursor may hold for each kind of column. Cursors come from clients. */
export const KEY = {
  id: fields.id,
  instant: fields.instant,
  day: fields.day,
  number: z.number(),
  integer: z.int32(),
  text: fields.freeText(300),
};

interface CursorKey<Row> {
  type: z.ZodType;
  of: (row: Row) => unknown;
}

export interface CursorKeys<Row> {
  keys: CursorKey<Row>[];
}

/** A total order for a list. A page resumes after a row, so page 200 costs what page 1 does. */
export interface Order<Row> {
  direction: 'asc' | 'desc';
  keys: (CursorKey<Row> & { column: Expression<unknown> })[];
}

const byId =
  (direction: 'asc' | 'desc') =>
  (idColumn: string): Order<{ id: string }> => ({
    direction,
    keys: [{ column: sql.ref(idColumn), type: KEY.id, of: (row) => row.id }],
  });

// Ids sort by age.
export const newestFirst = byId('desc');
export const oldestFirst = byId('asc');

/** By a time, with the id to settle ties. */
export const byInstant = <Column extends string>(
  table: string,
  column: Column,
  direction: 'asc' | 'desc' = 'asc',
): Order<{ id: string } & Record<Column, Date>> => ({
  direction,
  keys: [
    { column: sql.ref(`${table}.${column}`), type: KEY.instant, of: (row) => row[column] },
    { column: sql.ref(`${table}.id`), type: KEY.id, of: (row) => row.id },
  ],
});

export function readCursor<Row>(cursor: string, order: CursorKeys<Row>): unknown[] {
  try {
    const values = z
      .array(z.unknown())
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    return order.keys.map((key, index) => key.type.parse(values[index]));
  } catch {
    throw invalidField('cursor', { code: 'invalid' });
  }
}

const inOrder = <DB, TB extends keyof DB, Selected, Row>(
  query: SelectQueryBuilder<DB, TB, Selected>,
  { keys, direction }: Order<Row>,
) => keys.reduce<typeof query>((ordered, key) => ordered.orderBy(key.column, direction), query);

/** Narrows a query to one page, and one row more to learn whether another page follows. */
function limitToPage<DB, TB extends keyof DB, Selected, Row>(
  query: SelectQueryBuilder<DB, TB, Selected>,
  order: Order<Row>,
  { cursor, limit }: PageRequest,
): SelectQueryBuilder<DB, TB, Selected> {
  const page = inOrder(query, order).limit(limit + 1);
  if (!cursor) return page;

  const columns = order.keys.map((key) => key.column);
  const beyond = order.direction === 'asc' ? sql`>` : sql`<`;
  const values = readCursor(cursor, order);
  return page.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(values)})`);
}

export function toPage<Row>(
  rows: Row[],
  order: CursorKeys<NoInfer<Row>>,
  { limit }: PageRequest,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit && items.at(-1);
  if (!last) return { items, nextCursor: null };
  const values = order.keys.map((key) => key.of(last));
  return { items, nextCursor: Buffer.from(JSON.stringify(values)).toString('base64url') };
}

export async function readPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  order: Order<NoInfer<Row>>,
  request: PageRequest,
): Promise<Page<Row>> {
  const rows: Row[] = await limitToPage(query, order, request).execute();
  return toPage(rows, order, request);
}

/** For a list that is short enough to give whole. */
export const asOnePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const mapPage = <Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> => ({
  ...page,
  items: page.items.map(toItem),
});

/** Every item of a list, for an export. */
export async function readAll<Item>(
  read: (request: PageRequest) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: 500 });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
