import { fields } from '@single-shift/rules';
import { z } from 'zod';
import type { Context, SignedIn, WorkerActor } from '../../platform/context.ts';
import type { Db } from '../../platform/db/tables.ts';
import { write } from '../../platform/write.ts';

export const deviceSchema = z.object({
  token: fields.requiredText(500),
  platform: z.enum(['ios', 'android']).optional(),
});

/** A token follows its phone: whoever signed in there last is the one it reaches. */
export const saveDeviceToken = (
  context: Context<SignedIn<WorkerActor>>,
  { token, platform }: z.output<typeof deviceSchema>,
) =>
  write(context, 'device_token.save', async ({ db, now }) => {
    const { id: workerId, sessionId } = context.actor;
    const holder = { workerId, sessionId, registeredAt: now, platform };
    await db.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
    await db
      .insertInto('deviceTokens')
      .values({ token, ...holder })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
      .execute();
    return workerId;
  });

export async function deviceTokenOf(db: Db, sessionId: string): Promise<string | null> {
  const device = await db
    .selectFrom('deviceTokens')
    .select('token')
    .where('sessionId', '=', sessionId)
    .executeTakeFirst();
  return device?.token ?? null;
}
