import { fields, foldName, normalisePhone, type Profile } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import type { z } from 'zod';
import { KEY, newestFirst, type Order, pageQuery, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { notFound } from '../../platform/problem.ts';
import type { Tx } from '../../platform/write.ts';

export const directoryQuery = pageQuery.extend({
  q: fields
    .freeText(100)
    .optional()
    .describe('The start of a name, its kana, a phone number or an email.'),
});

export async function indexWorker({ db }: Tx, worker: Profile & { id: string; email: string }) {
  const { id: workerId, familyName, givenName, kana, phone, email } = worker;
  const names = [familyName + givenName, givenName, kana, ...kana.split(' ').slice(1)];
  const keys = new Set([...names, phone, email].map(foldName));
  await db.deleteFrom('workerSearchKeys').where('workerId', '=', workerId).execute();
  await db
    .insertInto('workerSearchKeys')
    .values([...keys].map((key) => ({ workerId, key })))
    .execute();
}

const selectWorkers = (db: Db) =>
  db
    .selectFrom('workers')
    .innerJoin('accounts', 'accounts.id', 'workers.id')
    .selectAll('workers')
    .select(['accounts.email', 'accounts.createdAt']);

const BY_MATCH: Order<{ id: string; key: string }> = {
  direction: 'asc',
  keys: [
    { column: sql.ref('hit.key'), type: KEY.text, of: (row) => row.key },
    { column: sql.ref('hit.workerId'), type: KEY.id, of: (row) => row.id },
  ],
};

/** As a range, which the index serves and in which no character of the text is special. */
const startsWith = (key: Expression<string>, prefix: string) =>
  sql<boolean>`${key} >= ${prefix} and ${key} < ${`${prefix}\u{10ffff}`}`;

export function listWorkers(db: Db, { q, ...request }: z.output<typeof directoryQuery>) {
  if (!q)
    return readPage(
      selectWorkers(db).where('deleted', '=', false),
      newestFirst('workers.id'),
      request,
    );

  const digits = normalisePhone(q);
  const prefix = /^\d+$/.test(digits) ? digits : foldName(q);
  const hits = selectWorkers(db)
    .innerJoin('workerSearchKeys as hit', 'hit.workerId', 'workers.id')
    .select('hit.key')
    .where(startsWith(sql.ref('hit.key'), prefix))
    // Someone whom two keys match is listed under the first.
    .where('hit.key', '=', (outer) =>
      outer
        .selectFrom('workerSearchKeys as own')
        .select((own) => own.fn.min('own.key').as('key'))
        .whereRef('own.workerId', '=', 'hit.workerId')
        .where(startsWith(sql.ref('own.key'), prefix)),
    );
  return readPage(hits, BY_MATCH, request);
}

export const readWorker = (db: Db, id: string) =>
  selectWorkers(db).where('workers.id', '=', id).executeTakeFirstOrThrow(notFound);
