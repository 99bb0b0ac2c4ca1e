import { addMs, DAY_MS, HOUR_MS } from '@single-shift/rules';
import type { Context, SignedIn, StaffActor, WorkerActor } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { digest, newToken } from '../../platform/secrets.ts';
import { type Tx, write } from '../../platform/write.ts';

export const WORKER_SESSION_MS = 90 * DAY_MS;
export const STAFF_SESSION_MS = 12 * HOUR_MS;

type Owner = { workerId: string } | { staffId: string };

async function startSession({ db, now }: Tx, owner: Owner, lifetimeMs: number | null) {
  const token = newToken();
  const expiresAt = lifetimeMs === null ? null : addMs(now, lifetimeMs);
  await db
    .insertInto('sessions')
    .values({ id: newId(), tokenHash: digest(token), ...owner, createdAt: now, expiresAt })
    .execute();
  return token;
}

export const startWorkerSession = (tx: Tx, workerId: string) =>
  startSession(tx, { workerId }, WORKER_SESSION_MS);

export const startStaffSession = (tx: Tx, staffId: string) =>
  startSession(tx, { staffId }, STAFF_SESSION_MS);

export const startApiSession = (tx: Tx, staffId: string) => startSession(tx, { staffId }, null);

export async function endSessions({ db }: Tx, owner: Owner): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where((session) => session.and(owner))
    .execute();
}

export async function endOtherSessions({ db }: Tx, owner: Owner, keptId: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where((session) => session.and(owner))
    .where('id', '<>', keptId)
    .execute();
}

export const signOut = (context: Context<SignedIn<WorkerActor | StaffActor>>) =>
  write(context, 'session.end', async ({ db }) => {
    await db.deleteFrom('sessions').where('id', '=', context.actor.sessionId).execute();
    return context.actor.id;
  });

export const forgetExpiredSessions = ({ db, now }: Context) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
