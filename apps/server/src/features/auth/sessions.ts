import { addMs, DAY_MS, HOUR_MS, type StaffRole } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context, SignedIn, StaffActor, WorkerActor } from '../../platform/context.ts';
import { columnsOf, jsonOf } from '../../platform/db/expressions.ts';
import { prepareLookUp } from '../../platform/db/prepared.ts';
import type { FindCaller } from '../../platform/http/access.ts';
import { newId } from '../../platform/ids.ts';
import { digest, newToken } from '../../platform/secrets.ts';
import { type Tx, write } from '../../platform/write.ts';

const WORKER_SESSION_MS = 90 * DAY_MS;
const WORKER_RENEWAL_MS = 60 * DAY_MS;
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

/** Someone who keeps using the app must not be signed out on the morning of a shift. */
const renewSession = (context: Context, sessionId: string) =>
  write(context, 'session.renew', async ({ db, now }) => {
    await db
      .updateTable('sessions')
      .set({ expiresAt: addMs(now, WORKER_SESSION_MS) })
      .where('id', '=', sessionId)
      .execute();
    return sessionId;
  });

interface Session {
  sessionId: string;
  workerId: string | null;
  staffId: string | null;
  expiresAt: string | null;
  role: StaffRole | null;
  disabled: boolean | null;
}

const findSession = prepareLookUp({ tokenHash: 'text' }, (db, { tokenHash }) =>
  db
    .selectFrom('sessions')
    .leftJoin('staff', 'staff.id', 'sessions.staffId')
    .select(
      jsonOf<Session>({
        sessionId: sql.ref('sessions.id'),
        ...columnsOf('sessions', ['workerId', 'staffId', 'expiresAt']),
        ...columnsOf('staff', ['role', 'disabled']),
      }).as('session'),
    )
    .where('sessions.tokenHash', '=', tokenHash)
    .$asScalar(),
);

export const findCaller: FindCaller = async (context, token) => {
  const { now } = context;
  const session: Session | null = await findSession(context, { tokenHash: digest(token) });
  if (!session) return undefined;

  const { sessionId, workerId, staffId, role, disabled } = session;
  const expiresAt = session.expiresAt && new Date(session.expiresAt);
  if (disabled || (expiresAt && expiresAt <= now)) return undefined;
  if (staffId && role) return { kind: 'staff', id: staffId, role, sessionId };
  if (expiresAt && expiresAt < addMs(now, WORKER_RENEWAL_MS))
    await renewSession(context, sessionId);
  return workerId ? { kind: 'worker', id: workerId, sessionId } : undefined;
};

export const forgetExpiredSessions = ({ db, now }: Context) =>
  db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
