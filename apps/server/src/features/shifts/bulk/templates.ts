import type { TemplateInput } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import { KEY, type Order, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { newId } from '../../../platform/ids.ts';
import { invalidField, notFound } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { readPosting } from '../postings/view.ts';
import { detailsSchema } from './details.ts';

const keptDetails = detailsSchema.omit({ date: true, deadline: true, eventName: true });

export const templateSchema = z
  .object({ id: z.string(), name: z.string(), venueName: z.string(), details: keptDetails })
  .meta({ id: 'PostingTemplate' });

const selectTemplates = (db: Db) =>
  db
    .selectFrom('postingTemplates')
    .innerJoin('venues', 'venues.id', 'venueId')
    .selectAll('postingTemplates')
    .select('venues.name as venueName');

const BY_NAME: Order<{ name: string }> = {
  direction: 'asc',
  keys: [{ column: sql.ref('postingTemplates.name'), type: KEY.text, of: (row) => row.name }],
};

export const listTemplates = (db: Db, request: PageRequest) =>
  readPage(selectTemplates(db), BY_NAME, request);

export const readTemplate = (db: Db, id: string) =>
  selectTemplates(db).where('postingTemplates.id', '=', id).executeTakeFirstOrThrow(notFound);

export const saveTemplate = (context: Context, { name, postingId }: TemplateInput) =>
  write(context, 'posting_template.save', async ({ db }) => {
    const details = keptDetails.parse(await readPosting(db, postingId));
    const { id } = await db
      .insertInto('postingTemplates')
      .values({ id: newId(), name, venueId: details.venueId, details })
      .onConflict((conflict) => conflict.column('name').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => invalidField('name', { code: 'taken' }));
    return id;
  });

export const deleteTemplate = (context: Context, id: string) =>
  write(context, 'posting_template.delete', async ({ db }) => {
    await db
      .deleteFrom('postingTemplates')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    return id;
  });
