import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { Problem } from '../../../platform/problem.ts';
import { apply } from '../applications/apply.ts';
import { applicationSchema } from '../applications/view.ts';
import { readOwnApplication } from '../applications/worker-view.ts';

export const applyResultSchema = z
  .object({
    postingId: z.string(),
    application: applicationSchema.optional(),
    refusal: z
      .looseObject({ code: z.string(), detail: z.string() })
      .optional()
      .describe('What `POST /applications` would have answered.'),
  })
  .meta({ id: 'ApplyResult' });

async function tryToApply(context: Context<WorkerActor>, postingId: string) {
  // A key for each date, so that a request cut off halfway can be sent again.
  const idempotent = context.idempotent && {
    ...context.idempotent,
    key: `${context.idempotent.key} ${postingId}`,
  };
  try {
    const id = await apply({ ...context, idempotent }, postingId);
    return { postingId, application: await readOwnApplication(context, id) };
  } catch (error) {
    if (!isAboutOneDate(error)) throw error;
    return { postingId, refusal: { ...error.facts, detail: error.describe(context.language) } };
  }
}

const isAboutOneDate = (error: unknown): error is Problem =>
  error instanceof Problem &&
  [404, 409].includes(error.status) &&
  error.facts.code !== 'request_in_progress';

/** Each is a write of its own, in the order given, so that one refusal costs no other date. */
export async function applyForEach(context: Context<WorkerActor>, postingIds: string[]) {
  const results = [];
  for (const postingId of new Set(postingIds)) results.push(await tryToApply(context, postingId));
  return { results };
}
