import {
  dayOf,
  NO_FREE_TIME_SET,
  type PositionQuery,
  refusalToApply,
  suggestAmong,
  SUGGESTION_REASONS,
} from '@single-shift/rules';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { lookUpCommitments } from '../../schedule/index.ts';
import { postingSchema, withPostings } from '../../shifts/index.ts';
import { readBackground } from './background.ts';
import { readShortlist } from './shortlist.ts';

export const suggestionSchema = postingSchema
  .extend({ reasons: z.array(z.enum(SUGGESTION_REASONS)) })
  .meta({ id: 'Suggestion' });

/** Only shifts that the worker could apply for now. The position is used and forgotten. */
export async function suggestShifts(context: Context<WorkerActor>, { lat, lng }: PositionQuery) {
  const { db, actor, now } = context;
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const [commitments, background] = await Promise.all([
    lookUpCommitments(context, actor.id, dayOf(now)),
    readBackground(db, actor.id, position),
  ]);
  if (!commitments || !background) return [];

  const { prefecture, barredIds, ...liked } = background;
  const freeTime = commitments.freeTime ?? NO_FREE_TIME_SET;
  const knownVenueIds = [...new Set([...liked.favouriteVenueIds, ...liked.workedVenueIds])];
  const shortlist = await readShortlist(context, { position, prefecture, freeTime, knownVenueIds });
  const open = shortlist.filter(
    (posting) =>
      !barredIds.includes(posting.id) && !refusalToApply({ ...commitments, posting }, now),
  );
  const chosen = suggestAmong(open, { ...liked, freeTime }).map(({ posting, reasons }) => ({
    postingId: posting.id,
    distanceMeters: posting.distanceMeters,
    reasons,
  }));
  return (await withPostings(db, chosen)).map(({ posting, ...why }) => ({ ...posting, ...why }));
}
