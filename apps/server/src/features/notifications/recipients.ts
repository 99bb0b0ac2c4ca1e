import type { Language, preferencesForm } from '@single-shift/rules';
import type { z } from 'zod';
import type { Context, WorkerActor } from '../../platform/context.ts';
import type { Db } from '../../platform/db/tables.ts';
import { type Tx, write } from '../../platform/write.ts';

export async function addRecipient(
  { db }: Tx,
  workerId: string,
  language: Language,
): Promise<void> {
  await db.insertInto('recipients').values({ workerId, language }).execute();
}

export const readPreferences = (db: Db, workerId: string) =>
  db
    .selectFrom('recipients')
    .select(['language', 'prefecture', 'pushPromo', 'pushShift', 'locationAllowed'])
    .where('workerId', '=', workerId)
    .executeTakeFirstOrThrow();

export const savePreferences = (
  context: Context<WorkerActor>,
  changes: z.output<typeof preferencesForm>,
) =>
  write(context, 'preferences.update', async ({ db }) => {
    const workerId = context.actor.id;
    // Naming the key keeps the statement valid when nothing else changes.
    await db
      .updateTable('recipients')
      .set({ workerId, ...changes })
      .where('workerId', '=', workerId)
      .execute();
    return workerId;
  });
