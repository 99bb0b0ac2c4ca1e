import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { newestFirst, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import { applicationIdsOf } from '../applications/ids.ts';
import { staffApplicationSchema, withStaffApplications } from '../applications/staff-view.ts';

export const messageSchema = z
  .object({
    id: z.string(),
    applicationId: z.string(),
    kind: z.enum(['text', 'announcement', 'late', 'absence']),
    fromWorker: z.boolean(),
    body: z.string(),
    minutes: z.int().nullable(),
    read: z.boolean().describe('By the other side.'),
    createdAt: z.date(),
  })
  .meta({ id: 'Message' });

export const unreadMessageSchema = messageSchema
  .extend({ application: staffApplicationSchema })
  .meta({ id: 'UnreadMessage' });

const selectMessages = (db: Db) => db.selectFrom('messages').selectAll();

export const isForTheOffice = sql<boolean>`from_worker and not read`;

/** To a worker, another's thread does not exist. */
export async function readThread(
  { db, actor }: Context,
  applicationId: string,
  request: PageRequest,
) {
  const { workerId } = await db
    .selectFrom('applications')
    .select('workerId')
    .where('id', '=', applicationId)
    .executeTakeFirstOrThrow(notFound);
  if (actor.kind === 'worker' && actor.id !== workerId) throw notFound();
  return readPage(
    selectMessages(db).where('applicationId', '=', applicationId),
    newestFirst('id'),
    request,
  );
}

export function listOwnMessages({ db, actor }: Context<WorkerActor>, request: PageRequest) {
  const own = applicationIdsOf(db, actor.id);
  return readPage(selectMessages(db).where('applicationId', 'in', own), newestFirst('id'), request);
}

export const listUnread = async (db: Db, request: PageRequest) =>
  withStaffApplications(
    db,
    await readPage(selectMessages(db).where(isForTheOffice), newestFirst('id'), request),
  );
