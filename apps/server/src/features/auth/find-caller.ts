import { addMs, DAY_MS, type StaffRole } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import { columnsOf, jsonOf } from '../../platform/db/expressions.ts';
import { prepareLookUp } from '../../platform/db/prepared.ts';
import type { FindCaller } from '../../platform/http/access.ts';
import { digest } from '../../platform/secrets.ts';
import { write } from '../../platform/write.ts';
import { WORKER_SESSION_MS } from './sessions.ts';

const WORKER_RENEWAL_MS = 60 * DAY_MS;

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
