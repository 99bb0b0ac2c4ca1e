import { savedFilters } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { notFound } from '../../../platform/problem.ts';

export const savedSearchSchema = z
  .object({ id: z.string(), filters: savedFilters, venueName: z.string().nullable() })
  .meta({ id: 'SavedSearch' });

const venueName = sql<string | null>`(
  select name from venues where venues.id = (filters ->> 'venueId')::uuid)`;

const selectOwn = ({ db, actor }: Context<WorkerActor>) =>
  db
    .selectFrom('savedSearches')
    .select(['id', 'filters', venueName.as('venueName')])
    .where('workerId', '=', actor.id);

export const listSavedSearches = (context: Context<WorkerActor>) =>
  selectOwn(context).orderBy('id', 'desc').execute();

export const readSavedSearch = (context: Context<WorkerActor>, id: string) =>
  selectOwn(context).where('id', '=', id).executeTakeFirstOrThrow(notFound);
