import { CATEGORIES, fields, TRAINING_STATUSES } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../platform/context.ts';
import {
  byInstant,
  KEY,
  type Order,
  pageQuery,
  type PageRequest,
  readPage,
} from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import { notFound } from '../../platform/problem.ts';
import { profileSchema, withWorkers } from '../workers/index.ts';

export const sessionSchema = z
  .object({
    id: z.string(),
    category: z.enum(CATEGORIES),
    startsAt: z.date(),
    endsAt: z.date(),
    prefecture: z.string(),
    place: z.string(),
    notes: z.string(),
    capacity: z.int(),
    booked: z.int(),
    cancelled: z.boolean(),
  })
  .meta({ id: 'TrainingSession' });

export const ownSessionSchema = sessionSchema
  .extend({ status: z.enum(TRAINING_STATUSES).nullable().describe("The worker's own booking.") })
  .meta({ id: 'OwnTrainingSession' });

export const traineeSchema = z
  .object({ status: z.enum(TRAINING_STATUSES), worker: profileSchema })
  .meta({ id: 'Trainee' });

export const ownSessionQuery = pageQuery.extend({
  prefecture: fields.prefecture.optional(),
  category: z.enum(CATEGORIES).optional(),
  mine: fields.flag.optional().describe('Those booked or attended, latest first, past ones too.'),
});

export const staffSessionQuery = pageQuery.extend({ past: fields.flag.optional() });

const byStart = (direction: 'asc' | 'desc') => byInstant('trainingSessions', 'startsAt', direction);

export const readSession = (db: Db, id: string) =>
  db
    .selectFrom('trainingSessions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export function listSessions(
  { db, now }: Context,
  { past, ...request }: z.output<typeof staffSessionQuery>,
) {
  const sessions = db
    .selectFrom('trainingSessions')
    .selectAll()
    .where('startsAt', past ? '<=' : '>', now);
  return readPage(sessions, byStart(past ? 'desc' : 'asc'), request);
}

const selectWithOwnBooking = ({ db, actor }: Context<WorkerActor>) =>
  db
    .selectFrom('trainingSessions')
    .leftJoin('trainingBookings', (booking) =>
      booking.onRef('sessionId', '=', 'id').on('workerId', '=', actor.id),
    )
    .selectAll('trainingSessions')
    .select('status');

export const readOwnSession = (context: Context<WorkerActor>, id: string) =>
  selectWithOwnBooking(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export function listOwnSessions(
  context: Context<WorkerActor>,
  { prefecture, category, mine, ...request }: z.output<typeof ownSessionQuery>,
) {
  let sessions = selectWithOwnBooking(context).where('cancelled', '=', false);
  if (prefecture) sessions = sessions.where('prefecture', '=', prefecture);
  if (category) sessions = sessions.where('category', '=', category);
  return mine
    ? readPage(sessions.where('status', '<>', 'cancelled'), byStart('desc'), request)
    : readPage(sessions.where('startsAt', '>', context.now), byStart('asc'), request);
}

const BY_WORKER: Order<{ workerId: string }> = {
  direction: 'asc',
  keys: [{ column: sql.ref('workerId'), type: KEY.id, of: (row) => row.workerId }],
};

export async function listTrainees(db: Db, sessionId: string, request: PageRequest) {
  const bookings = db.selectFrom('trainingBookings').selectAll().where('sessionId', '=', sessionId);
  const page = await readPage(bookings, BY_WORKER, request);
  return withWorkers(db, page);
}
