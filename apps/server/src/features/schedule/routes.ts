import { dayOf, HELD_TIME_KINDS } from '@single-shift/rules';
import { z } from 'zod';
import { pageSchema } from '../../platform/db/page.ts';
import { route } from '../../platform/http/route.ts';
import { heldTimesFrom } from './held-times.ts';

const heldTimeSchema = z
  .object({
    kind: z.enum(HELD_TIME_KINDS),
    subjectId: z.string().describe('The posting or training session that holds it.'),
    date: z.string(),
    startsAt: z.date(),
    endsAt: z.date(),
    paidMinutes: z.int(),
  })
  .meta({ id: 'HeldTime' });

export const routes = [
  route({
    method: 'GET',
    url: '/schedule',
    summary: "The worker's held time from six days ago on, whole, to judge eligibility by",
    access: 'worker',
    reply: pageSchema(heldTimeSchema),
    handle: async ({ db, actor, now }) => ({
      items: await heldTimesFrom(db, actor.id, dayOf(now)),
      nextCursor: null,
    }),
  }),
];
