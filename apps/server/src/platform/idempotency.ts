import { addMs, DAY_MS } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Db } from './db/tables.ts';
import { failed } from './problem.ts';

export interface IdempotentRequest {
  callerId: string;
  key: string;
  /** Tells a retry from another request that reuses the key. */
  fingerprint: string;
}

const KEPT_DAYS = 30;

/** Claims the key until the transaction ends, and gives the result of a finished first try. */
export async function earlierResult(db: Db, request: IdempotentRequest) {
  const { callerId, key } = request;
  const { claimed } = await db
    .selectNoFrom(
      sql<boolean>`pg_try_advisory_xact_lock(hashtextextended(${callerId + key}, 0))`.as('claimed'),
    )
    .executeTakeFirstOrThrow();
  if (!claimed) throw failed({ code: 'request_in_progress' });

  const earlier = await db
    .selectFrom('idempotencyKeys')
    .select(['fingerprint', 'resultId'])
    .where('callerId', '=', callerId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier && earlier.fingerprint !== request.fingerprint) {
    throw failed({ code: 'idempotency_key_reused' });
  }
  return earlier?.resultId;
}

export async function rememberResult(
  db: Db,
  request: IdempotentRequest,
  resultId: string,
  now: Date,
) {
  await db
    .insertInto('idempotencyKeys')
    .values({ ...request, resultId, createdAt: now })
    .execute();
}

export const forgetOldKeys = ({ db, now }: { db: Db; now: Date }) =>
  db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', addMs(now, -KEPT_DAYS * DAY_MS))
    .execute();
