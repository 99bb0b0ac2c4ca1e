import { LANGUAGES } from '@single-shift/rules';
import { z } from 'zod';
import type { Context, SignedIn, WorkerActor } from '../../platform/context.ts';
import { readAccount } from '../auth/index.ts';
import { deviceTokenOf, readPreferences } from '../notifications/index.ts';
import { findProfile, profileSchema } from '../workers/index.ts';

const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.date(),
  language: z.enum(LANGUAGES),
  prefecture: z.string().nullable(),
  pushToken: z.string().nullable(),
  pushPromo: z.boolean(),
  pushShift: z.boolean(),
  locationAllowed: z.boolean(),
});

export const meSchema = z
  .discriminatedUnion('hasProfile', [
    accountSchema.extend({ hasProfile: z.literal(false), idStatus: z.literal('none') }),
    accountSchema.extend({
      hasProfile: z.literal(true),
      ...profileSchema.omit({ deleted: true }).shape,
    }),
  ])
  .meta({ id: 'Me' });

export async function readMe({
  db,
  actor,
}: Context<SignedIn<WorkerActor>>): Promise<z.input<typeof meSchema>> {
  const [account, preferences, pushToken, profile] = await Promise.all([
    readAccount(db, actor.id),
    readPreferences(db, actor.id),
    deviceTokenOf(db, actor.sessionId),
    findProfile(db, actor.id),
  ]);
  const me = { ...account, ...preferences, pushToken };
  return profile
    ? { ...me, hasProfile: true, ...profile }
    : { ...me, hasProfile: false, idStatus: 'none' };
}
