import { z } from 'zod';
import { newestFirst, type PageRequest, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { newId } from '../../platform/ids.ts';

export const mailSchema = z
  .object({
    id: z.string(),
    to: z.string(),
    subject: z.string(),
    body: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Mail' });

export async function putInOutbox(
  db: Db,
  { to, ...mail }: Omit<z.output<typeof mailSchema>, 'id'>,
) {
  await db
    .insertInto('outbox')
    .values({ id: newId(), recipient: to, ...mail })
    .execute();
}

export const readOutbox = (db: Db, request: PageRequest) =>
  readPage(
    db.selectFrom('outbox').select(['id', 'recipient as to', 'subject', 'body', 'createdAt']),
    newestFirst('id'),
    request,
  );
