/** Gives each row the record that it refers to, under `name`, with one query for them all. */
export async function attach<Row, Name extends string, Related extends { id: string }>(
  rows: Row[],
  name: Name,
  idOf: (row: Row) => string,
  load: (ids: string[]) => Promise<Related[]>,
): Promise<(Row & Record<Name, Related>)[]> {
  if (rows.length === 0) return [];
  const byId = new Map((await load(rows.map(idOf))).map((related) => [related.id, related]));
  return rows.map(
    (row) => ({ ...row, [name]: byId.get(idOf(row)) }) as Row & Record<Name, Related>,
  );
}
