import {
  addDays,
  fields,
  instantAt,
  SECTION_STATUSES,
  SECTIONS,
  TIME_HOLDING_STATUSES,
} from '@single-shift/rules';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { byInstant, newestFirst, pageQuery, readPage } from '../../../platform/db/page.ts';
import { notFound } from '../../../platform/problem.ts';
import { selectApplications, toApplications } from './view.ts';

export const ownApplicationQuery = pageQuery.extend({
  section: z.enum(SECTIONS).optional(),
  postingId: fields.id.optional(),
  dateFrom: fields.day.optional(),
  dateTo: fields.day
    .optional()
    .describe('With either date, only those that hold time: applied, confirmed or completed.'),
});

const ORDERS = {
  applied: byInstant('applications', 'startsAt'),
  confirmed: byInstant('applications', 'startsAt'),
  completed: byInstant('applications', 'startsAt', 'desc'),
  cancelled: byInstant('applications', 'updatedAt', 'desc'),
};

const selectOwn = ({ db, actor }: Context<WorkerActor>) =>
  selectApplications(db).where('workerId', '=', actor.id);

export async function listOwnApplications(
  context: Context<WorkerActor>,
  { section, postingId, dateFrom, dateTo, ...request }: z.output<typeof ownApplicationQuery>,
) {
  let own = selectOwn(context);
  if (section) own = own.where('status', 'in', SECTION_STATUSES[section]);
  if (postingId) own = own.where('postingId', '=', postingId);

  if (dateFrom) own = own.where('startsAt', '>=', instantAt(dateFrom));
  if (dateTo) own = own.where('startsAt', '<', instantAt(addDays(dateTo, 1)));
  if (dateFrom || dateTo) own = own.where('status', 'in', TIME_HOLDING_STATUSES);
  const page = await readPage(own, section ? ORDERS[section] : newestFirst('id'), request);
  return { ...page, items: await toApplications(context.db, page.items) };
}

export async function readOwnApplication(context: Context<WorkerActor>, id: string) {
  const [application] = await toApplications(
    context.db,
    await selectOwn(context).where('id', '=', id).execute(),
  );
  if (!application) throw notFound();
  return application;
}
